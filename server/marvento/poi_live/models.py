from datetime import datetime
from enum import StrEnum, auto

from sqlalchemy import CheckConstraint
from sqlmodel import Field

from marvento.tables import TableModel, create_enum_type

LIVE_TOPIC = "poi_live"
MAX_WAIT_MINUTES = 600


class PoiStatus(StrEnum):
    OPEN = auto()
    CLOSED = auto()
    TEMP_CLOSED = auto()
    WEATHER_CLOSED = auto()


class PoiState(TableModel):
    poi_id: str = Field(primary_key=True, foreign_key="pois.id")
    status: PoiStatus = Field(sa_type=create_enum_type(PoiStatus))
    wait_minutes: int | None = None
    confirmed_at: datetime


class PoiReading(PoiState, table=True):
    """The latest reading from the ride systems' feed."""

    __tablename__ = "poi_readings"
    __table_args__ = (CheckConstraint("wait_minutes >= 0", name="wait_not_negative"),)


class PoiOverride(PoiState, table=True):
    """A state set by staff, which takes precedence over the feed."""

    __tablename__ = "poi_overrides"
    __table_args__ = (CheckConstraint("wait_minutes >= 0", name="wait_not_negative"),)


class CancelledPerformance(TableModel, table=True):
    __tablename__ = "cancelled_performances"

    poi_id: str = Field(primary_key=True, foreign_key="pois.id")
    starts_at: datetime = Field(primary_key=True)
