from datetime import datetime
from enum import StrEnum, auto
from typing import Annotated, Literal

from pydantic import BeforeValidator, Field

from marvento.poi_live.models import MAX_WAIT_MINUTES, PoiStatus
from marvento.schemas import ApiModel, LocalTime, Slug


def reject_boolean(value: object) -> object:
    if isinstance(value, bool):
        raise ValueError("expected a number, not a boolean")
    return value


WaitMinutes = Annotated[int, Field(ge=0, le=MAX_WAIT_MINUTES), BeforeValidator(reject_boolean)]


class PoiLive(ApiModel):
    poi_id: str
    status: PoiStatus
    wait_minutes: int | None = Field(description="Null unless open; an open ride may have none.")
    next_show_times: list[LocalTime] = Field(description="The service day's remaining starts.")
    updated_at: datetime = Field(description="When this state was last confirmed.")


class FeedReading(ApiModel):
    poi_id: Slug
    status: PoiStatus
    wait_minutes: WaitMinutes | None = None


class RejectionCode(StrEnum):
    INVALID_READING = auto()
    UNKNOWN_POI = auto()
    POI_HAS_NO_FEED = auto()


class RejectedReading(ApiModel):
    index: int = Field(description="The reading's position in the batch, from 0.")
    poi_id: str | None
    code: RejectionCode
    message: str


class FeedResult(ApiModel):
    applied_count: int
    rejected: list[RejectedReading]


class LiveMessage(ApiModel):
    type: Literal["live"] = "live"
    changes: list[PoiLive]


class CatalogueMessage(ApiModel):
    type: Literal["catalogue"] = "catalogue"
