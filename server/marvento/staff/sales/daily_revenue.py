"""Revenue per calendar day. A job stores finished days, so payments lock no shared total."""

from datetime import date, datetime, timedelta

from sqlmodel import select
from sqlmodel.ext.asyncio.session import AsyncSession

from marvento.clock import get_local_date, list_dates
from marvento.context import AppContext
from marvento.staff.sales.ledger import create_calendar_period, sum_revenue
from marvento.staff.sales.models import DailyRevenue

RECENT_DAY_COUNT = 14
# A transaction that is dated before midnight can commit after it.
COMMIT_GRACE_PERIOD = timedelta(hours=1)


def list_recent_dates(today: date) -> list[date]:
    return list_dates(today - timedelta(days=RECENT_DAY_COUNT - 1), today)


async def list_recent_revenue(session: AsyncSession, today: date) -> list[DailyRevenue]:
    """Return the recent days in date order. A day that is not stored is summed from the ledger."""
    dates = list_recent_dates(today)
    # A row for `today` exists only if the clock was set back, and is then incomplete.
    statement = select(DailyRevenue).where(DailyRevenue.day >= dates[0], DailyRevenue.day < today)
    stored_by_date = {revenue.day: revenue for revenue in await session.exec(statement)}
    return [
        stored_by_date.get(day) or await sum_revenue(session, day, create_calendar_period(day))
        for day in dates
    ]


async def save_finished_days(session: AsyncSession, now: datetime) -> None:
    """Sum every finished recent day again, which also corrects a stored one."""
    for day in list_recent_dates(get_local_date(now)):
        period = create_calendar_period(day)
        if period.end + COMMIT_GRACE_PERIOD <= now:
            await session.merge(await sum_revenue(session, day, period))


async def store_daily_revenue(context: AppContext) -> None:
    async with context.database.begin() as session:
        await save_finished_days(session, context.services.clock.now())
