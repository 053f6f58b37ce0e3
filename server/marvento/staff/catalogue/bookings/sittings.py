"""Finds the table bookings whose sitting a restaurant no longer offers."""

from collections.abc import AsyncIterator, Mapping, Sequence
from contextlib import asynccontextmanager
from datetime import date, datetime

from sqlalchemy import false
from sqlmodel import col, select
from sqlmodel.ext.asyncio.session import AsyncSession

from marvento.catalogue.hours import get_opening_period
from marvento.catalogue.models import EditableRecord, ParkDay, Poi
from marvento.catalogue.queries import list_active, select_visible_pois
from marvento.clock import Period
from marvento.dining.models import TableBooking, TableService
from marvento.dining.slots import find_service_period
from marvento.staff.catalogue.bookings.affected import (
    AffectedBookings,
    BookingAction,
    Condition,
    cancel_bookings,
    list_upcoming_tables,
)

ParkDays = Mapping[tuple[str, date], ParkDay]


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
    bookings = await list_upcoming_tables(session, now, restaurants)
    if not bookings:
        return []
    is_booked = col(Poi.id).in_({booking.restaurant_id for booking in bookings})
    visible_ids = {poi.id for poi in await session.exec(select_visible_pois().where(is_booked))}
    services = [
        service
        for service in await list_active(session, TableService)
        if service.restaurant_id in visible_ids
    ]
    days = await session.exec(
        select(ParkDay)
        .where(col(ParkDay.date).in_({booking.service_date for booking in bookings}))
        .execution_options(populate_existing=True)
    )
    park_days = {(day.park_id, day.date): day for day in days}
    return [booking for booking in bookings if not _has_sitting(booking, services, park_days)]


def _has_sitting(
    booking: TableBooking, services: Sequence[TableService], park_days: ParkDays
) -> bool:
    restaurant, day = booking.restaurant, booking.service_date
    sitting = Period(booking.slot_start, booking.slot_end)
    hours = get_opening_period(restaurant, day, park_days.get((restaurant.park_id or "", day)))
    if not restaurant.table_service or hours is None or hours.intersect(sitting) != sitting:
        return False
    own_services = (service for service in services if service.restaurant_id == restaurant.id)
    periods = (find_service_period(service, day) for service in own_services)
    return any(period is not None and sitting.start in period for period in periods)
