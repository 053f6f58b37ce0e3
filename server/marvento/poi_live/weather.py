"""Closes and reopens a park's outdoor rides together."""

from datetime import datetime

from sqlalchemy.dialects.postgresql import insert
from sqlmodel import col, delete, select
from sqlmodel.ext.asyncio.session import AsyncSession

from marvento.catalogue.enums import PoiType
from marvento.catalogue.models import Poi
from marvento.database import notify_change
from marvento.poi_live.models import LIVE_TOPIC, PoiOverride, PoiStatus


async def close_for_weather(session: AsyncSession, park_id: str, now: datetime) -> int:
    """Return the number of rides closed.

    A ride that staff closed for another reason keeps that override, so that lifting the
    weather closure does not reopen it.
    """
    ride_ids = await session.exec(
        select(Poi.id)
        .filter_by(park_id=park_id, type=PoiType.ATTRACTION, is_indoor=False, is_archived=False)
        .order_by(Poi.id)
    )
    values = {"status": PoiStatus.WEATHER_CLOSED, "wait_minutes": None, "confirmed_at": now}
    rows = [{"poi_id": ride_id, **values} for ride_id in ride_ids]
    if not rows:
        return 0
    is_open = col(PoiOverride.status) == PoiStatus.OPEN
    closed_ids = await session.exec(
        insert(PoiOverride)
        .values(rows)
        .on_conflict_do_update(index_elements=["poi_id"], set_=values, where=is_open)
        .returning(col(PoiOverride.poi_id))
    )
    await notify_change(session, LIVE_TOPIC)
    return len(closed_ids.all())


async def lift_weather_closure(session: AsyncSession, park_id: str) -> int:
    """Remove every weather override in the park, and return their number."""
    result = await session.exec(
        delete(PoiOverride).where(
            col(PoiOverride.status) == PoiStatus.WEATHER_CLOSED,
            col(PoiOverride.poi_id).in_(select(Poi.id).where(Poi.park_id == park_id)),
        )
    )
    await notify_change(session, LIVE_TOPIC)
    return result.rowcount
