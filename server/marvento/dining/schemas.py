from datetime import date, datetime
from typing import Annotated
from uuid import UUID

from pydantic import Field

from marvento.accounts.schemas import PersonName
from marvento.dining.models import MAX_PARTY_SIZE, Meal, TableBookingStatus
from marvento.schemas import ApiModel, BoundedDate, BoundedDatetime, Slug, Text

MAX_NOTES_LENGTH = 500

PartySize = Annotated[int, Field(ge=1, le=MAX_PARTY_SIZE)]


class TableSlotSearch(ApiModel):
    restaurant_id: Slug
    date: BoundedDate
    party_size: PartySize


class TableSlot(ApiModel):
    slot_start: datetime
    slot_end: datetime = Field(description="The end of the sitting.")
    meal: Meal
    is_available: bool


class TableBookingRequest(ApiModel):
    restaurant_id: Slug
    slot_start: BoundedDatetime
    party_size: Annotated[PartySize, Field(strict=True)]
    notes: Annotated[Text, Field(max_length=MAX_NOTES_LENGTH)] = ""
    guest_name: PersonName


class TableBooking(ApiModel):
    id: UUID
    reference: str
    user_id: UUID
    restaurant_id: str
    restaurant_name: str
    service_date: date = Field(description="A slot after midnight belongs to the previous date.")
    slot_start: datetime
    slot_end: datetime
    party_size: int
    guest_name: str
    notes: str
    status: TableBookingStatus
    is_cancelled_by_resort: bool
    cancellable_until: datetime
    created_at: datetime
