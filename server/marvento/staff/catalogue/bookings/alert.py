"""Tells Today whether affected bookings are waiting, without loading any booking."""

from datetime import date, datetime, timedelta

from sqlalchemy import any_, exists, literal, true
from sqlmodel import col, or_, select
from sqlmodel.ext.asyncio.session import AsyncSession

from marvento.catalogue.models import Hotel, Park, ParkDay, RoomType
from marvento.clock import get_service_date
from marvento.dining.models import TableBooking
from marvento.hotels.models import RoomNight
from marvento.payments.models import Purchase
from marvento.staff.catalogue.bookings.affected import IS_CANCELLABLE, match_upcoming_tables
from marvento.staff.catalogue.bookings.sittings import find_unserved_sittings
from marvento.tickets.models import ParkCapacity, TicketOrder


async def has_affected_bookings(session: AsyncSession, now: datetime) -> bool:
    today = get_service_date(now)
    return (
        await _has_affected_orders(session, today)
        or await _has_affected_stays(session, today)
        or await _has_affected_tables(session, now)
    )


async def _has_affected_orders(session: AsyncSession, today: date) -> bool:
    """The counters name the days to check. They also count used orders, which are not affected."""
    is_open = exists().where(
        col(ParkDay.park_id) == ParkCapacity.park_id, col(ParkDay.date) == ParkCapacity.date
    )
    closed_days = await session.exec(
        select(col(ParkCapacity.park_id), col(ParkCapacity.date))
        .join(Park)
        .where(ParkCapacity.date >= today, ParkCapacity.reserved_count > 0)
        .where(or_(col(Park.is_archived), ~is_open))
    )
    for park_id, day in closed_days:
        is_for_park = literal(park_id) == any_(col(TicketOrder.park_ids))
        statement = select(TicketOrder.id).join(Purchase).where(IS_CANCELLABLE, is_for_park)
        if await session.scalar(statement.where(TicketOrder.visit_date == day).limit(1)):
            return True
    return False


async def _has_affected_stays(session: AsyncSession, today: date) -> bool:
    statement = (
        select(RoomNight.room_type_id)
        .join(RoomType)
        .join(Hotel)
        .where(RoomNight.date >= today, RoomNight.reserved_count > 0)
        .where(or_(col(RoomType.is_archived), col(Hotel.is_archived)))
    )
    return await session.scalar(statement.limit(1)) is not None


async def _has_affected_tables(session: AsyncSession, now: datetime) -> bool:
    """Tables have no counters, so only those of today and tomorrow are checked."""
    is_due = col(TableBooking.service_date) <= get_service_date(now) + timedelta(days=1)
    return bool(await find_unserved_sittings(session, match_upcoming_tables(now, true()) & is_due))
