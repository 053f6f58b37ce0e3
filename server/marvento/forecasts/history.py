"""Records the posted waits, and deletes those that training no longer reads."""

from datetime import date, datetime, timedelta

from sqlmodel import col, delete, select
from sqlmodel.ext.asyncio.session import AsyncSession

from marvento.clock import get_service_date, to_local
from marvento.context import AppContext
from marvento.forecasts.estimator import HISTORY_DAY_COUNT
from marvento.forecasts.intervals import INTERVAL_COUNT, locate_interval
from marvento.forecasts.models import WaitHistory
from marvento.poi_live.service import load_poi_live

MAX_READING_AGE = timedelta(minutes=10)


def get_first_retained_date(today: date) -> date:
    return today - timedelta(days=HISTORY_DAY_COUNT)


async def load_current_waits(session: AsyncSession, now: datetime) -> dict[str, int]:
    """Return the waits that visitors see, by POI id, except those of a silent feed."""
    return {
        entry.poi_id: entry.wait_minutes
        for entry in await load_poi_live(session, now)
        if entry.wait_minutes is not None and now - entry.updated_at <= MAX_READING_AGE
    }


async def record_waits(context: AppContext) -> None:
    """Store the current waits in the current interval, whose last recording wins."""
    now = context.services.clock.now()
    day, interval_index = locate_interval(to_local(now))
    async with context.database.begin() as session:
        current_waits = await load_current_waits(session, now)
        stored = await session.exec(select(WaitHistory).where(WaitHistory.date == day))
        rows = {row.poi_id: row for row in stored}
        for poi_id, wait_minutes in current_waits.items():
            row = rows.get(poi_id) or WaitHistory(
                poi_id=poi_id, date=day, wait_minutes=[None] * INTERVAL_COUNT
            )
            # A new list, because SQLAlchemy does not detect a change made in place.
            waits = list(row.wait_minutes)
            waits[interval_index] = wait_minutes
            row.wait_minutes = waits
            session.add(row)


async def delete_expired_waits(context: AppContext) -> None:
    first_date = get_first_retained_date(get_service_date(context.services.clock.now()))
    async with context.database.begin() as session:
        await session.exec(delete(WaitHistory).where(col(WaitHistory.date) < first_date))
