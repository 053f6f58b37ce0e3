"""Gives the sample four weeks of simulated waits, and trains the forecasts on them."""

from datetime import date, datetime, timedelta

from sqlalchemy.dialects.postgresql import insert
from sqlmodel import col, select
from sqlmodel.ext.asyncio.session import AsyncSession

from dev.wait_model import simulate_reading
from marvento.catalogue.hours import get_opening_period
from marvento.catalogue.models import Park, ParkDay, Poi
from marvento.catalogue.queries import list_active, list_visible_pois
from marvento.clock import SERVICE_DAY_START, combine_local, get_service_date, list_dates
from marvento.forecasts.intervals import INTERVAL_COUNT, INTERVAL_LENGTH, get_interval_range
from marvento.forecasts.models import WaitHistory
from marvento.forecasts.training import replace_models

HISTORY_LENGTH = timedelta(weeks=4)
# Each simulated reading fills this many intervals, which keeps the first start quick.
INTERVALS_PER_READING = 3


def simulate_day(ride: Poi, park: Park, day: date, now: datetime) -> list[int | None]:
    """Return the waits of `day` until `now`, with the park on its usual hours."""
    waits: list[int | None] = [None] * INTERVAL_COUNT
    usual_hours = ParkDay(
        park_id=park.id, date=day, open_time=park.open_time, close_time=park.close_time
    )
    hours = get_opening_period(ride, day, usual_hours)
    if hours is None or ride.typical_wait_minutes is None:
        return waits
    day_start = combine_local(day, SERVICE_DAY_START)
    for offset, index in enumerate(get_interval_range(day, hours)):
        instant = day_start + index * INTERVAL_LENGTH
        if instant >= now:
            break
        if offset % INTERVALS_PER_READING == 0:
            _, wait_minutes = simulate_reading(ride.id, ride.typical_wait_minutes, instant, hours)
        waits[index] = wait_minutes
    return waits


async def seed_wait_history(session: AsyncSession, now: datetime) -> None:
    today = get_service_date(now)
    recorded_dates = set(await session.exec(select(col(WaitHistory.date)).distinct()))
    rides = [poi for poi in await list_visible_pois(session) if poi.has_feed]
    rows = [
        {"poi_id": ride.id, "date": day, "wait_minutes": simulate_day(ride, park, day, now)}
        for park in await list_active(session, Park)
        for ride in rides
        if ride.park_id == park.id
        for day in list_dates(today - HISTORY_LENGTH, today)
        if day not in recorded_dates
    ]
    if rows:
        await session.exec(insert(WaitHistory), params=rows)
        await replace_models(session, now)
