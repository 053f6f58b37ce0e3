"""What staff can change about live data."""

from collections.abc import Iterable
from datetime import datetime

from sqlalchemy.dialects.postgresql import insert
from sqlmodel import col, delete
from sqlmodel.ext.asyncio.session import AsyncSession

from marvento.catalogue.models import Poi
from marvento.catalogue.queries import get_active
from marvento.clock import to_local
from marvento.database import notify_change
from marvento.errors import InvalidInputError
from marvento.poi_live.models import (
    LIVE_TOPIC,
    MAX_WAIT_MINUTES,
    CancelledPerformance,
    PoiOverride,
    PoiStatus,
)


async def set_override(
    session: AsyncSession, poi_id: str, status: PoiStatus, wait_minutes: int | None, now: datetime
) -> None:
    await get_active(session, Poi, poi_id)
    if wait_minutes is not None and not 0 <= wait_minutes <= MAX_WAIT_MINUTES:
        raise InvalidInputError(
            f"wait_minutes must be between 0 and {MAX_WAIT_MINUTES}, not {wait_minutes}.",
            field_errors={"waitMinutes": "out_of_range"},
        )
    values = {
        "status": status,
        "wait_minutes": wait_minutes if status is PoiStatus.OPEN else None,
        "confirmed_at": now,
    }
    statement = insert(PoiOverride).values(poi_id=poi_id, **values)
    await session.exec(statement.on_conflict_do_update(index_elements=["poi_id"], set_=values))
    await notify_change(session, LIVE_TOPIC)


async def lift_overrides(session: AsyncSession, poi_ids: Iterable[str]) -> None:
    await session.exec(delete(PoiOverride).where(col(PoiOverride.poi_id).in_(list(poi_ids))))
    await notify_change(session, LIVE_TOPIC)


async def cancel_performance(session: AsyncSession, poi_id: str, starts_at: datetime) -> None:
    poi = await get_active(session, Poi, poi_id)
    if to_local(starts_at).time() not in poi.show_times:
        raise InvalidInputError(
            f"POI {poi_id!r} has no performance at {starts_at.isoformat()}.",
            code="unknown_performance",
        )
    statement = insert(CancelledPerformance).values(poi_id=poi_id, starts_at=starts_at)
    await session.exec(statement.on_conflict_do_nothing())
    await notify_change(session, LIVE_TOPIC)


async def restore_performance(session: AsyncSession, poi_id: str, starts_at: datetime) -> None:
    await session.exec(
        delete(CancelledPerformance).where(
            col(CancelledPerformance.poi_id) == poi_id,
            col(CancelledPerformance.starts_at) == starts_at,
        )
    )
    await notify_change(session, LIVE_TOPIC)
