"""Combines opening hours, the feed, staff overrides and show schedules into live data."""

from collections.abc import Collection, Iterable, Mapping
from datetime import date, datetime, timedelta

from sqlalchemy import ARRAY, String, any_, literal
from sqlalchemy.orm import load_only
from sqlmodel import select
from sqlmodel.ext.asyncio.session import AsyncSession

from marvento.catalogue.hours import get_opening_period, list_performance_starts
from marvento.catalogue.models import CATALOGUE_TOPIC, ParkDay, Poi
from marvento.catalogue.queries import list_park_days, select_visible_pois
from marvento.clock import Period, get_local_date, get_service_date, to_local, truncate_to_minute
from marvento.poi_live.models import (
    LIVE_TOPIC,
    CancelledPerformance,
    PoiOverride,
    PoiReading,
    PoiState,
    PoiStatus,
)
from marvento.poi_live.schemas import PoiLive
from marvento.snapshots import SnapshotSource

ParkDays = Mapping[tuple[str | None, date], ParkDay]

# Every feed batch rebuilds the snapshot, and decoding the other columns would dominate that.
LIVE_POI_FIELDS = ("park_id", "open_time", "close_time", "has_feed", "show_times")


async def load_poi_live(session: AsyncSession, now: datetime, _key: None = None) -> list[PoiLive]:
    columns = load_only(*(getattr(Poi, name) for name in LIVE_POI_FIELDS), raiseload=True)
    pois = (await session.exec(select_visible_pois().options(columns))).all()
    return await build_entries(session, pois, now)


async def build_entries(
    session: AsyncSession, pois: Collection[Poi], now: datetime
) -> list[PoiLive]:
    minute = truncate_to_minute(now)
    park_days = await load_current_park_days(session, now)
    readings = await load_readings(session, pois)
    overrides = await load_current_overrides(session, now)
    cancellations = await session.exec(
        select(CancelledPerformance).where(CancelledPerformance.starts_at >= minute)
    )
    cancelled = {(row.poi_id, row.starts_at) for row in cancellations}

    entries = []
    for poi in pois:
        day, period = find_current_period(poi, park_days, minute)
        is_within_hours = period is not None and minute in period
        state = resolve_state(
            poi, is_within_hours, readings.get(poi.id), overrides.get(poi.id), minute
        )
        starts = list_performance_starts(poi, day, period) if period else []
        entries.append(create_entry(state, starts, cancelled, minute))
    return entries


async def load_readings(session: AsyncSession, pois: Iterable[Poi]) -> dict[str, PoiReading]:
    """Return the readings of those `pois` that have a feed, by POI id."""
    poi_ids = literal([poi.id for poi in pois if poi.has_feed], ARRAY(String))
    readings = await session.exec(select(PoiReading).where(PoiReading.poi_id == any_(poi_ids)))
    return {reading.poi_id: reading for reading in readings}


async def load_current_overrides(session: AsyncSession, now: datetime) -> dict[str, PoiOverride]:
    """Return overrides by POI id. A closure holds until lifted; an open one ends with its day."""
    today = get_service_date(now)
    return {
        override.poi_id: override
        for override in await session.exec(select(PoiOverride))
        if override.status is not PoiStatus.OPEN or get_service_date(override.confirmed_at) >= today
    }


async def load_current_park_days(session: AsyncSession, now: datetime) -> ParkDays:
    """Return the hours of today and of yesterday, which may run past midnight."""
    today = get_local_date(now)
    park_days = await list_park_days(session, today - timedelta(days=1), today)
    return {(park_day.park_id, park_day.date): park_day for park_day in park_days}


def find_current_period(poi: Poi, park_days: ParkDays, now: datetime) -> tuple[date, Period | None]:
    """Return yesterday and its hours while they run past midnight, otherwise today and its."""
    today = get_local_date(now)
    yesterday = today - timedelta(days=1)
    period = get_opening_period(poi, yesterday, park_days.get((poi.park_id, yesterday)))
    if period and now in period:
        return yesterday, period
    return today, get_opening_period(poi, today, park_days.get((poi.park_id, today)))


def resolve_state(
    poi: Poi,
    is_within_hours: bool,
    reading: PoiReading | None,
    override: PoiOverride | None,
    now: datetime,
) -> PoiState:
    """Apply the order of precedence: opening hours, staff override, feed."""
    if not is_within_hours:
        return PoiState(poi_id=poi.id, status=PoiStatus.CLOSED, confirmed_at=now)
    if override and override.wait_minutes is not None:
        # A wait typed by staff ages like a reading. A status alone does not age.
        return override
    if override:
        return PoiState(poi_id=poi.id, status=override.status, confirmed_at=now)
    if reading and poi.has_feed:
        return reading
    return PoiState(poi_id=poi.id, status=PoiStatus.OPEN, confirmed_at=now)


def create_entry(
    state: PoiState,
    performance_starts: list[datetime],
    cancelled: Collection[tuple[str, datetime]],
    now: datetime,
) -> PoiLive:
    is_from_today = get_service_date(state.confirmed_at) >= get_service_date(now)
    has_wait = state.status is PoiStatus.OPEN and is_from_today
    return PoiLive(
        poi_id=state.poi_id,
        status=state.status,
        wait_minutes=state.wait_minutes if has_wait else None,
        next_show_times=[
            to_local(start).time()
            for start in performance_starts
            if start >= now and (state.poi_id, start) not in cancelled
        ],
        updated_at=state.confirmed_at,
    )


LIVE_SNAPSHOT: SnapshotSource[None, list[PoiLive]] = SnapshotSource(
    topics=(LIVE_TOPIC, CATALOGUE_TOPIC), load=load_poi_live
)
