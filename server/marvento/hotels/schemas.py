import datetime as dt
from collections.abc import Sequence
from enum import StrEnum
from typing import Annotated

from pydantic import Field

from marvento.accounts.schemas import PersonName
from marvento.payments.schemas import PurchaseRequest, PurchaseResponse
from marvento.schemas import ApiModel, BoundedDate, Slug


class Stay(ApiModel):
    check_in: BoundedDate
    check_out: BoundedDate
    adults: Annotated[int, Field(ge=1, le=4)]
    children: Annotated[int, Field(ge=0, le=3)] = 0


class RoomSearch(Stay):
    hotel_id: Slug


class HotelBookingRequest(RoomSearch, PurchaseRequest):
    room_type: Slug
    guest_name: PersonName


class NightPrice(ApiModel):
    date: dt.date
    price_cents: int


def list_night_prices(check_in: dt.date, nightly_cents: Sequence[int]) -> list[NightPrice]:
    return [
        NightPrice(date=check_in + dt.timedelta(days=offset), price_cents=price_cents)
        for offset, price_cents in enumerate(nightly_cents)
    ]


class RoomOffer(ApiModel):
    hotel_id: str
    room_type: str = Field(description="The id of a room type in the catalogue.")
    total_cents: int
    nights: list[NightPrice]
    remaining_count: int = Field(description="The rooms free on every night, capped at 10.")
    cancellable_until: dt.datetime | None = Field(
        description="The end of free cancellation; null if that has passed."
    )


class HotelBookingStatus(StrEnum):
    PENDING = "pending"
    CONFIRMED = "confirmed"
    FAILED = "failed"
    CANCELLED = "cancelled"


class HotelBooking(PurchaseResponse):
    status: HotelBookingStatus
    hotel_id: str
    hotel_name: str = Field(description="In the user's locale; outlives the catalogue entry.")
    room_type: str
    room_name: str
    check_in: dt.date
    check_out: dt.date
    check_in_at: dt.datetime
    check_out_at: dt.datetime
    adults: int
    children: int
    guest_name: str
    nights: list[NightPrice]
