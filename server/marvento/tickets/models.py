import datetime as dt
from collections.abc import Iterable
from enum import StrEnum
from uuid import UUID

from sqlalchemy import ARRAY, CheckConstraint, Index, String, UniqueConstraint
from sqlalchemy.dialects.postgresql import JSONB
from sqlmodel import Field, Relationship
from typing_extensions import TypedDict

from marvento.payments.models import Purchase
from marvento.tables import TableModel, create_enum_type


class TicketType(StrEnum):
    ADULT = "adult"
    CHILD = "child"
    SENIOR = "senior"


def get_combination_key(park_ids: Iterable[str]) -> str:
    """Return the key of a set of parks in `TicketPrice`, such as `circuito+laguna`."""
    return "+".join(sorted(set(park_ids)))


class TicketPrice(TableModel, table=True):
    """A combination of parks is on sale only on dates that have a row."""

    __tablename__ = "ticket_prices"
    __table_args__ = (
        CheckConstraint("LEAST(adult_cents, child_cents, senior_cents) > 0", name="positive"),
    )

    combination_key: str = Field(primary_key=True)
    date: dt.date = Field(primary_key=True)
    adult_cents: int
    child_cents: int
    senior_cents: int


class ParkCapacity(TableModel, table=True):
    __tablename__ = "park_capacities"
    __table_args__ = (
        CheckConstraint("reserved_count BETWEEN 0 AND capacity", name="reserved_within_capacity"),
    )

    park_id: str = Field(foreign_key="parks.id", primary_key=True)
    date: dt.date = Field(primary_key=True)
    capacity: int
    # The tickets of pending, paid and used orders.
    reserved_count: int = 0


class Admission(TableModel, table=True):
    """The first entry of a ticket into one of its parks."""

    __tablename__ = "admissions"
    __table_args__ = (
        Index("ix_admissions_admitted_at_covering", "admitted_at", postgresql_include=["park_id"]),
    )

    ticket_code: str = Field(foreign_key="tickets.code", primary_key=True)
    park_id: str = Field(foreign_key="parks.id", primary_key=True)
    admitted_at: dt.datetime


class Ticket(TableModel, table=True):
    __tablename__ = "tickets"
    __table_args__ = (UniqueConstraint("order_id", "position"),)

    code: str = Field(primary_key=True)
    order_id: UUID = Field(foreign_key="ticket_orders.id")
    position: int
    holder_type: TicketType = Field(sa_type=create_enum_type(TicketType))
    park_ids: list[str] = Field(sa_type=ARRAY(String))

    admissions: list[Admission] = Relationship(sa_relationship_kwargs={"lazy": "selectin"})

    @property
    def admitted_park_ids(self) -> list[str]:
        return sorted(admission.park_id for admission in self.admissions)


class StoredOrderLine(TypedDict):
    park_ids: list[str]
    ticket_type: TicketType
    qty: int
    unit_cents: int


class TicketOrder(TableModel, table=True):
    __tablename__ = "ticket_orders"

    id: UUID = Field(foreign_key="purchases.id", primary_key=True)
    visit_date: dt.date = Field(index=True)
    # Every park of `lines`.
    park_ids: list[str] = Field(sa_type=ARRAY(String))
    lines: list[StoredOrderLine] = Field(sa_type=JSONB)

    purchase: Purchase = Relationship(sa_relationship_kwargs={"lazy": "joined", "innerjoin": True})
    # Issued once, when the order is paid.
    tickets: list[Ticket] = Relationship(
        sa_relationship_kwargs={"lazy": "selectin", "order_by": "Ticket.position"}
    )
