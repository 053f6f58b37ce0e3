"""Plays the ride systems, by sending the wait model's readings to `PUT /poi-live`."""

import asyncio
import logging
from datetime import datetime

import httpx
from sqlalchemy.exc import OperationalError
from sqlmodel import update
from sqlmodel.ext.asyncio.session import AsyncSession

from dev.wait_model import simulate_reading
from marvento.catalogue.hours import get_opening_period
from marvento.catalogue.queries import list_park_days, list_visible_pois
from marvento.clock import get_service_date
from marvento.context import AppContext
from marvento.database import notify_change
from marvento.poi_live.feed import save_readings
from marvento.poi_live.models import LIVE_TOPIC, PoiReading, PoiStatus
from marvento.poi_live.schemas import FeedReading

logger = logging.getLogger(__name__)

INTERVAL_SECONDS = 20
DEFAULT_TYPICAL_WAIT_MINUTES = 10


async def simulate_readings(session: AsyncSession, now: datetime) -> list[FeedReading]:
    day = get_service_date(now)
    park_days = {row.park_id: row for row in await list_park_days(session, day, day)}
    readings = []
    for poi in await list_visible_pois(session):
        if poi.has_feed:
            hours = get_opening_period(poi, day, park_days.get(poi.park_id or ""))
            typical_wait = poi.typical_wait_minutes or DEFAULT_TYPICAL_WAIT_MINUTES
            status, wait_minutes = simulate_reading(poi.id, typical_wait, now, hours)
            readings.append(FeedReading(poi_id=poi.id, status=status, wait_minutes=wait_minutes))
    return readings


async def seed_readings(session: AsyncSession, now: datetime) -> None:
    """Start with every ride open at its typical wait, so that tests find a known state."""
    readings = [
        FeedReading(poi_id=poi.id, status=PoiStatus.OPEN, wait_minutes=poi.typical_wait_minutes)
        for poi in await list_visible_pois(session)
        if poi.has_feed
    ]
    if readings:
        await save_readings(session, readings, now)


async def run_simulator(context: AppContext, api_url: str) -> None:
    headers = {"Authorization": f"Bearer {context.settings.feed_token.get_secret_value()}"}
    async with httpx.AsyncClient(base_url=api_url, headers=headers, trust_env=False) as client:
        while True:
            try:
                async with context.database.begin() as session:
                    readings = await simulate_readings(session, context.services.clock.now())
                batch = [reading.model_dump(mode="json") for reading in readings]
                (await client.put("/poi-live", json=batch)).raise_for_status()
            except (httpx.HTTPError, OperationalError) as error:
                logger.warning("The wait simulator could not send its batch: %r", error)
            await asyncio.sleep(INTERVAL_SECONDS)


async def keep_readings_confirmed(context: AppContext) -> None:
    """Stop the last readings from going stale while end-to-end tests drive the feed."""
    while True:
        await asyncio.sleep(INTERVAL_SECONDS)
        async with context.database.begin() as session:
            await session.exec(update(PoiReading).values(confirmed_at=context.services.clock.now()))
            await notify_change(session, LIVE_TOPIC)
