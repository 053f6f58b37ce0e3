"""What visitors see of each POI, together with where that state comes from."""

from dataclasses import dataclass
from datetime import datetime, timedelta

from sqlalchemy import ColumnElement
from sqlmodel.ext.asyncio.session import AsyncSession

from marvento.catalogue.hours import list_performance_starts
from marvento.catalogue.models import Poi
from marvento.catalogue.queries import select_visible_pois
from marvento.clock import to_local, truncate_to_minute
from marvento.poi_live.models import PoiOverride, PoiReading, PoiStatus
from marvento.poi_live.schemas import PoiLive
from marvento.poi_live.service import (
    build_entries,
    find_current_period,
    load_current_overrides,
    load_current_park_days,
    load_readings,
)

# The age at which the app greys out a wait.
STALE_AGE = timedelta(minutes=10)

STATUS_LABELS = {
    PoiStatus.OPEN: "Open",
    PoiStatus.TEMP_CLOSED: "Temporarily closed",
    PoiStatus.WEATHER_CLOSED: "Closed for weather",
    PoiStatus.CLOSED: "Closed",
}


@dataclass(frozen=True)
class Performance:
    starts_at: datetime
    is_cancelled: bool


@dataclass(frozen=True)
class BoardRow:
    poi: Poi
    live: PoiLive
    override: PoiOverride | None
    reading: PoiReading | None
    is_within_hours: bool
    is_feed_stale: bool
    upcoming_performances: list[Performance]

    @property
    def status_label(self) -> str:
        return STATUS_LABELS[self.live.status]

    @property
    def is_down(self) -> bool:
        return self.is_within_hours and self.live.status != PoiStatus.OPEN

    @property
    def has_weather_override(self) -> bool:
        return self.override is not None and self.override.status == PoiStatus.WEATHER_CLOSED


async def load_board(
    session: AsyncSession, now: datetime, *conditions: ColumnElement[bool]
) -> list[BoardRow]:
    """Return a row for each visible POI that matches `conditions`."""
    minute = truncate_to_minute(now)
    pois = (await session.exec(select_visible_pois().where(*conditions))).all()
    park_days = await load_current_park_days(session, now)
    overrides = await load_current_overrides(session, now)
    readings = await load_readings(session, pois)

    def create_row(poi: Poi, live: PoiLive) -> BoardRow:
        day, period = find_current_period(poi, park_days, minute)
        is_within_hours = period is not None and minute in period
        reading = readings.get(poi.id)
        has_recent_reading = reading is not None and now - reading.confirmed_at <= STALE_AGE
        starts = list_performance_starts(poi, day, period) if period else []
        return BoardRow(
            poi=poi,
            live=live,
            override=overrides.get(poi.id),
            reading=reading,
            is_within_hours=is_within_hours,
            is_feed_stale=poi.has_feed and is_within_hours and not has_recent_reading,
            upcoming_performances=[
                Performance(start, to_local(start).time() not in live.next_show_times)
                for start in starts
                if start >= minute
            ],
        )

    entries = await build_entries(session, pois, now)
    return [create_row(poi, live) for poi, live in zip(pois, entries, strict=True)]
