"""The upcoming bookings that a change to the catalogue leaves without what was booked."""

from collections.abc import AsyncIterator, Mapping, Sequence
from contextlib import asynccontextmanager
from datetime import date, datetime
from uuid import UUID

from fastapi import Request
from sqlalchemy import ColumnElement, any_, false, literal
from sqlmodel import col, func, select
from sqlmodel.ext.asyncio.session import AsyncSession

from marvento.catalogue.hours import get_opening_period
from marvento.catalogue.models import EditableRecord, Hotel, Park, ParkDay, Poi, RoomType
from marvento.catalogue.queries import list_active
from marvento.clock import Period, get_service_date
from marvento.dining.models import TableBooking, TableBookingStatus, TableService
from marvento.dining.service import list_bookings
from marvento.dining.slots import find_service_period
from marvento.hotels.models import HotelBooking
from marvento.payments.models import ACTIVE_STATUSES, Purchase
from marvento.staff.formatting import format_count
from marvento.tickets.models import TicketOrder

Condition = ColumnElement[bool]
ParkDays = Mapping[tuple[str, date], ParkDay]


class UnservedTablesError(Exception):
    def __init__(self, table_count: int) -> None:
        super().__init__(f"The update leaves {table_count} table bookings without a sitting.")
        self.table_count = table_count


async def describe_upcoming_bookings(
    session: AsyncSession, record: EditableRecord, now: datetime
) -> str:
    """Return text such as "2 stays and 1 table", which is empty if `record` has no bookings."""
    order_count = stay_count = table_count = 0
    match record:
        case Park():
            order_count = await _count_orders(session, now, record.id)
            table_count = await _count_tables(session, now, col(Poi.park_id) == record.id)
        case Hotel():
            stay_count = await _count_stays(session, now, col(HotelBooking.hotel_id) == record.id)
            table_count = await _count_tables(session, now, col(Poi.hotel_id) == record.id)
        case RoomType():
            is_of_room_type = col(HotelBooking.room_type_id) == record.id
            stay_count = await _count_stays(session, now, is_of_room_type)
        case Poi():
            table_count = await _count_tables(session, now, col(Poi.id) == record.id)
        case TableService():
            is_of_service = col(TableBooking.service_id) == record.id
            table_count = await _count_tables(session, now, is_of_service)
    counts = {"ticket order": order_count, "stay": stay_count, "table": table_count}
    return " and ".join(format_count(count, noun) for noun, count in counts.items() if count)


async def read_keep_bookings(request: Request) -> bool:
    """Return whether the user confirmed a change that affects upcoming bookings."""
    return "keep_bookings" in await request.form()


@asynccontextmanager
async def check_booked_tables(
    session: AsyncSession, restaurants: Condition, now: datetime, *, keep_bookings: bool
) -> AsyncIterator[None]:
    """Run the block in a savepoint, which is rolled back on any error.

    Without `keep_bookings`, raise `UnservedTablesError` if the block removes the sitting of an
    upcoming booking. `restaurants` is the condition on `Poi` that selects the bookings to check.
    """
    previous_ids = await _find_unserved_ids(session, restaurants, now)
    async with session.begin_nested():
        yield
        new_ids = await _find_unserved_ids(session, restaurants, now) - previous_ids
        if new_ids and not keep_bookings:
            raise UnservedTablesError(len(new_ids))


def match_restaurants(record: EditableRecord) -> Condition:
    """Return the condition on `Poi` for the restaurants whose sittings depend on `record`."""
    match record:
        case Poi():
            return col(Poi.id) == record.id
        case TableService():
            return col(Poi.id) == record.restaurant_id
        case _:
            return false()


async def _find_unserved_ids(
    session: AsyncSession, restaurants: Condition, now: datetime
) -> set[UUID]:
    is_of_restaurants = col(TableBooking.restaurant_id).in_(select(Poi.id).where(restaurants))
    bookings = await list_bookings(session, _match_upcoming_tables(now), is_of_restaurants)
    if not bookings:
        return set()
    services = await list_active(session, TableService)
    days = await session.exec(
        select(ParkDay)
        .where(col(ParkDay.date).in_({booking.service_date for booking in bookings}))
        .execution_options(populate_existing=True)
    )
    park_days = {(day.park_id, day.date): day for day in days}
    return {booking.id for booking in bookings if not _has_sitting(booking, services, park_days)}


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


def _match_upcoming_tables(now: datetime) -> Condition:
    return (
        (col(TableBooking.status) == TableBookingStatus.CONFIRMED)
        # Implied by `slot_start`, but lets the query use the index on `service_date`.
        & (col(TableBooking.service_date) >= get_service_date(now))
        & (col(TableBooking.slot_start) > now)
    )


async def _count_tables(session: AsyncSession, now: datetime, condition: Condition) -> int:
    statement = select(func.count()).join_from(TableBooking, Poi)
    return (await session.exec(statement.where(_match_upcoming_tables(now), condition))).one()


async def _count_orders(session: AsyncSession, now: datetime, park_id: str) -> int:
    is_upcoming = col(TicketOrder.visit_date) >= get_service_date(now)
    is_for_park = literal(park_id) == any_(col(TicketOrder.park_ids))
    return await _count_purchases(session, TicketOrder, is_upcoming & is_for_park)


async def _count_stays(session: AsyncSession, now: datetime, condition: Condition) -> int:
    is_unfinished = col(HotelBooking.check_out) > get_service_date(now)
    return await _count_purchases(session, HotelBooking, is_unfinished & condition)


async def _count_purchases(
    session: AsyncSession, model: type[TicketOrder | HotelBooking], condition: Condition
) -> int:
    statement = select(func.count()).join_from(model, Purchase)
    is_active = col(Purchase.status).in_(ACTIVE_STATUSES)
    return (await session.exec(statement.where(is_active, condition))).one()
