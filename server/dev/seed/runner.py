from collections.abc import Awaitable, Callable
from datetime import datetime
from pathlib import Path

from sqlmodel.ext.asyncio.session import AsyncSession

from dev.seed.catalogue import seed_calendar, seed_promotion_dates
from dev.seed.forecasts import seed_wait_history
from dev.seed.sales import seed_park_capacity, seed_room_rates, seed_ticket_prices
from dev.seed.staff import seed_staff_users
from dev.wait_simulator import seed_readings
from marvento.catalogue.models import CATALOGUE_TOPIC, RESORT_ID, Resort
from marvento.database import notify_change
from marvento.importing.runner import import_directory

SAMPLE_DIRECTORY = Path(__file__).parent.parent / "sample_resort"

# These run on every start to keep dated data a year ahead, so each must be repeatable.
SEED_STEPS: list[Callable[[AsyncSession, datetime], Awaitable[None]]] = [
    seed_calendar,
    seed_promotion_dates,
    seed_ticket_prices,
    seed_park_capacity,
    seed_room_rates,
    seed_readings,
    seed_wait_history,
    seed_staff_users,
]


async def seed_database(session: AsyncSession, now: datetime) -> None:
    if await session.get(Resort, RESORT_ID) is None:
        await import_directory(session, SAMPLE_DIRECTORY, now)
    for step in SEED_STEPS:
        await step(session, now)
    await notify_change(session, CATALOGUE_TOPIC)
