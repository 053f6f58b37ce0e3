"""Keeps the sample's opening calendar and promotions current."""

from datetime import date, datetime, timedelta

from sqlalchemy import func
from sqlalchemy.dialects.postgresql import insert
from sqlmodel import select
from sqlmodel.ext.asyncio.session import AsyncSession

from marvento.catalogue.enums import ParkKind
from marvento.catalogue.models import Park, ParkDay, Promotion
from marvento.catalogue.queries import list_active
from marvento.clock import get_local_date, list_dates

CALENDAR_LENGTH = timedelta(days=365)
ALWAYS_OPEN_LENGTH = timedelta(days=14)
MONDAY, TUESDAY = 0, 1


def is_closed_day(kind: ParkKind, day: date) -> bool:
    if kind is ParkKind.WATER:
        return day.weekday() == MONDAY
    if kind is ParkKind.MOTOR:
        return day.weekday() == TUESDAY
    is_maintenance_day = day.weekday() == MONDAY and day.day <= 7
    return is_maintenance_day or (day.month, day.day) == (12, 25)


async def seed_calendar(session: AsyncSession, now: datetime) -> None:
    """Open every park for the next two weeks, and extend the calendar to a year ahead."""
    today = get_local_date(now)
    last_date = await session.scalar(select(func.max(ParkDay.date))) or date.min
    rows = [
        {
            "park_id": park.id,
            "date": day,
            "open_time": park.open_time,
            "close_time": park.close_time,
        }
        for park in await list_active(session, Park)
        for day in list_dates(today, today + CALENDAR_LENGTH)
        if day <= today + ALWAYS_OPEN_LENGTH
        or (day > last_date and not is_closed_day(park.kind, day))
    ]
    if rows:
        await session.exec(insert(ParkDay).on_conflict_do_nothing(), params=rows)


async def seed_promotion_dates(session: AsyncSession, now: datetime) -> None:
    """Give each promotion that staff have not edited its own period around today."""
    today = get_local_date(now)
    for promotion in await list_active(session, Promotion):
        if promotion.version == 1:
            promotion.valid_from = today - timedelta(weeks=1 + promotion.sort_order)
            promotion.valid_to = today + timedelta(weeks=4 + 3 * promotion.sort_order)
