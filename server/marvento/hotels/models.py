import datetime as dt
from uuid import UUID

from sqlalchemy import ARRAY, CheckConstraint, Integer
from sqlmodel import Field, Relationship

from marvento.catalogue.models import Hotel, RoomType
from marvento.payments.models import Purchase
from marvento.tables import TableModel

JOINED = {"lazy": "joined", "innerjoin": True}


class RoomNight(TableModel, table=True):
    """The price and inventory of a room type for the night that starts on `date`."""

    __tablename__ = "room_nights"
    __table_args__ = (
        CheckConstraint("price_cents > 0", name="positive_price"),
        CheckConstraint("reserved_count BETWEEN 0 AND room_count", name="reserved_within_rooms"),
    )

    room_type_id: str = Field(foreign_key="room_types.id", primary_key=True)
    date: dt.date = Field(primary_key=True)
    price_cents: int
    room_count: int
    # The rooms of pending and paid bookings.
    reserved_count: int = 0


class HotelBooking(TableModel, table=True):
    __tablename__ = "hotel_bookings"
    __table_args__ = (CheckConstraint("check_out > check_in", name="date_order"),)

    id: UUID = Field(foreign_key="purchases.id", primary_key=True)
    hotel_id: str = Field(foreign_key="hotels.id")
    room_type_id: str = Field(foreign_key="room_types.id")
    check_in: dt.date = Field(index=True)
    check_out: dt.date = Field(index=True)
    adults: int
    children: int
    # Empty once the account is deleted.
    guest_name: str
    nightly_cents: list[int] = Field(sa_type=ARRAY(Integer))

    purchase: Purchase = Relationship(sa_relationship_kwargs=JOINED)
    hotel: Hotel = Relationship(sa_relationship_kwargs=JOINED)
    room_type: RoomType = Relationship(sa_relationship_kwargs=JOINED)
