"""Table services and table bookings. A service date runs from 05:00 to 05:00, resort time."""

import datetime as dt
from enum import StrEnum, auto
from uuid import UUID, uuid4

from sqlalchemy import ARRAY, CheckConstraint, Date, Index, UniqueConstraint, text
from sqlmodel import Field, Relationship

from marvento.catalogue.models import EditableRecord, Poi
from marvento.importing.fields import Weekday
from marvento.tables import TableModel, create_enum_type

SLOT_INTERVAL_MINUTES = 15
MAX_PARTY_SIZE = 12
CANCELLATION_NOTICE = dt.timedelta(hours=2)


class Meal(StrEnum):
    LUNCH = auto()
    DINNER = auto()


class TableBookingStatus(StrEnum):
    CONFIRMED = auto()
    CANCELLED = auto()
    NO_SHOW = auto()
    COMPLETED = auto()


# The statuses whose seats count against the capacity.
SEATED_STATUSES = (TableBookingStatus.CONFIRMED, TableBookingStatus.COMPLETED)


class TableService(EditableRecord, table=True):
    """A restaurant's lunch or dinner. Sittings start from `open_time` until before `close_time`."""

    __tablename__ = "table_services"
    __table_args__ = (
        CheckConstraint("seat_count > 0", name="seat_count_positive"),
        CheckConstraint("sitting_minutes > 0", name="sitting_minutes_positive"),
    )

    restaurant_id: str = Field(foreign_key="pois.id", index=True)
    meal: Meal = Field(sa_type=create_enum_type(Meal))
    open_time: dt.time
    close_time: dt.time
    seat_count: int
    sitting_minutes: int
    weekdays: list[Weekday] = Field(
        default_factory=lambda: list(Weekday), sa_type=ARRAY(create_enum_type(Weekday))
    )
    closed_dates: list[dt.date] = Field(default_factory=list, sa_type=ARRAY(Date))


class TableBooking(TableModel, table=True):
    __tablename__ = "table_bookings"
    __table_args__ = (
        CheckConstraint(f"party_size BETWEEN 1 AND {MAX_PARTY_SIZE}", name="party_size_range"),
        CheckConstraint("slot_start < slot_end", name="slot_order"),
        UniqueConstraint("user_id", "idempotency_key"),
        Index(
            "ix_table_bookings_sitting",
            "service_date",
            "restaurant_id",
            "slot_start",
            "slot_end",
            postgresql_include=["status", "party_size"],
        ),
        Index(
            "uq_table_bookings_one_per_day",
            "user_id",
            "restaurant_id",
            "service_date",
            unique=True,
            postgresql_where=text("status = 'confirmed'"),
        ),
    )

    id: UUID = Field(default_factory=uuid4, primary_key=True)
    reference: str = Field(unique=True)
    # None once the account is deleted.
    user_id: UUID | None = Field(foreign_key="users.id", ondelete="SET NULL")
    restaurant_id: str = Field(foreign_key="pois.id")
    service_id: str = Field(foreign_key="table_services.id")
    service_date: dt.date
    slot_start: dt.datetime
    slot_end: dt.datetime
    party_size: int
    guest_name: str
    notes: str
    status: TableBookingStatus = Field(
        default=TableBookingStatus.CONFIRMED, sa_type=create_enum_type(TableBookingStatus)
    )
    is_cancelled_by_resort: bool = False
    idempotency_key: str
    request_hash: str
    created_at: dt.datetime

    # A join would decode the restaurant's texts again for each booking of a list.
    restaurant: Poi = Relationship(sa_relationship_kwargs={"lazy": "selectin"})

    @property
    def cancellable_until(self) -> dt.datetime:
        return self.slot_start - CANCELLATION_NOTICE

    def is_cancellable(self, now: dt.datetime) -> bool:
        """Whether the visitor may cancel. Staff have no deadline."""
        return self.status == TableBookingStatus.CONFIRMED and now <= self.cancellable_until
