"""Finds the table bookings whose sitting a restaurant no longer offers."""

from collections.abc import AsyncIterator, Mapping, Sequence
from contextlib import asynccontextmanager
from datetime import date, datetime
from operator import attrgetter
from typing import NamedTuple

from sqlalchemy import false
from sqlmodel import col, select
from sqlmodel.ext.asyncio.session import AsyncSession

from marvento.catalogue.hours import get_opening_period
from marvento.catalogue.models import EditableRecord, ParkDay, Poi
from marvento.catalogue.queries import select_visible_pois
from marvento.clock import Period
from marvento.dining.models import TableBooking, TableService
from marvento.dining.service import list_bookings
from marvento.dining.slots import find_service_period
from marvento.staff.catalogue.bookings.affected import (
    AffectedBookings,
    BookingAction,
    Condition,
    cancel_bookings,
    match_upcoming_tables,
)

ParkDays = Mapping[tuple[str, date], ParkDay]


class BookedSitting(NamedTuple):
    """The columns of `TableBooking` that the bookings of one sitting share, in index order."""

    service_date: date
    restaurant_id: str
    slot_start: datetime
    slot_end: datetime


class UnservedTablesError(Exception):
    def __init__(self, tables: Sequence[TableBooking]) -> None:
        super().__init__(f"The update leaves {len(tables)} table bookings without a sitting.")
        self.tables = tables


@asynccontextmanager
async def check_booked_tables(
    session: AsyncSession, restaurants: Condition, now: datetime, action: BookingAction | None
) -> AsyncIterator[AffectedBookings]:
    """Run the block in a savepoint, then apply `action` to the tables that it left unserved.

    The yielded value lists them after the block. Without an `action`, any such table raises
    `UnservedTablesError`. `restaurants` is the condition on `Poi` that selects the tables to check.
    """
    previous_ids = {table.id for table in await list_unserved_tables(session, restaurants, now)}
    bookings = AffectedBookings()
    async with session.begin_nested():
        yield bookings
        tables = await list_unserved_tables(session, restaurants, now)
        bookings.tables.extend(table for table in tables if table.id not in previous_ids)
        if bookings and action is None:
            raise UnservedTablesError(bookings.tables)
    if action is BookingAction.CANCEL:
        await cancel_bookings(session, bookings, now)


def match_restaurants(record: EditableRecord) -> Condition:
    """Return the condition on `Poi` for the restaurants whose sittings depend on `record`."""
    match record:
        case Poi():
            return col(Poi.id) == record.id
        case TableService():
            return col(Poi.id) == record.restaurant_id
        case _:
            return false()


async def list_unserved_tables(
    session: AsyncSession, restaurants: Condition, now: datetime
) -> list[TableBooking]:
    """Checks each booked sitting once, and loads only the bookings of the affected days."""
    is_upcoming = match_upcoming_tables(now, restaurants)
    unserved = await find_unserved_sittings(session, is_upcoming)
    if not unserved:
        return []
    tables = await list_bookings(
        session,
        is_upcoming,
        col(TableBooking.restaurant_id).in_({sitting.restaurant_id for sitting in unserved}),
        col(TableBooking.service_date).in_({sitting.service_date for sitting in unserved}),
    )
    get_sitting = attrgetter(*BookedSitting._fields)
    return [table for table in tables if get_sitting(table) in unserved]


async def find_unserved_sittings(session: AsyncSession, tables: Condition) -> set[BookedSitting]:
    """`tables` is a condition on `TableBooking`."""
    columns = (getattr(TableBooking, name) for name in BookedSitting._fields)
    rows = await session.exec(select(*columns).where(tables).distinct())
    sittings = [BookedSitting(*row) for row in rows]
    if not sittings:
        return set()
    is_booked = col(Poi.id).in_({sitting.restaurant_id for sitting in sittings})
    visible = {poi.id: poi for poi in await session.exec(select_visible_pois().where(is_booked))}
    is_of_visible = col(TableService.restaurant_id).in_(visible)
    statement = select(TableService).where(is_of_visible, ~col(TableService.is_archived))
    services = (await session.exec(statement)).all()
    days = await session.exec(
        select(ParkDay)
        .where(col(ParkDay.date).in_({sitting.service_date for sitting in sittings}))
        .execution_options(populate_existing=True)
    )
    park_days = {(day.park_id, day.date): day for day in days}
    return {
        sitting
        for sitting in sittings
        if sitting.restaurant_id not in visible
        or not _has_sitting(visible[sitting.restaurant_id], sitting, services, park_days)
    }


def _has_sitting(
    restaurant: Poi, booked: BookedSitting, services: Sequence[TableService], park_days: ParkDays
) -> bool:
    day, sitting = booked.service_date, Period(booked.slot_start, booked.slot_end)
    hours = get_opening_period(restaurant, day, park_days.get((restaurant.park_id or "", day)))
    if not restaurant.table_service or hours is None or hours.intersect(sitting) != sitting:
        return False
    own_services = (service for service in services if service.restaurant_id == restaurant.id)
    periods = (find_service_period(service, day) for service in own_services)
    return any(period is not None and sitting.start in period for period in periods)
