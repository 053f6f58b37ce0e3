"""Builds a park's forecast from its trained model and, for today, the day's waits."""

from collections.abc import Iterable, Sequence
from datetime import date, datetime
from typing import NamedTuple

import numpy as np
from sqlmodel import col, select
from sqlmodel.ext.asyncio.session import AsyncSession

from marvento.catalogue.enums import PoiType
from marvento.catalogue.hours import get_opening_period
from marvento.catalogue.models import CATALOGUE_TOPIC, Park, ParkDay, Poi
from marvento.catalogue.queries import get_active
from marvento.clock import get_service_date, to_local
from marvento.errors import InvalidInputError
from marvento.forecasts.estimator import (
    FloatArray,
    adjust_profile,
    create_default_weights,
    fill_with_typical_waits,
    round_waits,
)
from marvento.forecasts.history import load_current_waits
from marvento.forecasts.intervals import (
    INTERVAL_COUNT,
    get_interval_range,
    get_start_minute,
    locate_interval,
)
from marvento.forecasts.models import FORECAST_TOPIC, ForecastWeights, WaitHistory, WaitProfile
from marvento.forecasts.schemas import AttractionForecast, WaitForecast
from marvento.poi_live.models import LIVE_TOPIC
from marvento.snapshots import SnapshotSource


class ForecastKey(NamedTuple):
    park_id: str
    day: date


async def load_forecast(session: AsyncSession, now: datetime, key: ForecastKey) -> WaitForecast:
    await get_active(session, Park, key.park_id)
    park_day = await session.get(ParkDay, (key.park_id, key.day))
    if park_day is None:
        return WaitForecast(park_id=key.park_id, date=key.day, attractions=[])

    rides = await list_rides(session, key.park_id)
    waits = await load_profile(session, rides, key.day)
    today, current_index = locate_interval(to_local(now))
    if key.day == today:
        weights = await load_weights(session, key.park_id)
        waits_today = await load_waits_today(session, rides, now)
        waits = adjust_profile(waits, weights, waits_today, current_index)

    entries = (
        create_entry(ride, park_day, ride_waits)
        for ride, ride_waits in zip(rides, round_waits(waits), strict=True)
    )
    return WaitForecast(park_id=key.park_id, date=key.day, attractions=list(filter(None, entries)))


async def list_rides(session: AsyncSession, park_id: str) -> Sequence[Poi]:
    statement = select(Poi).where(
        Poi.park_id == park_id, Poi.type == PoiType.ATTRACTION, ~col(Poi.is_archived)
    )
    return (await session.exec(statement.order_by(col(Poi.id)))).all()


async def load_profile(session: AsyncSession, rides: Sequence[Poi], day: date) -> FloatArray:
    statement = select(WaitProfile.poi_id, WaitProfile.wait_minutes).where(
        col(WaitProfile.poi_id).in_([ride.id for ride in rides]),
        WaitProfile.weekday == day.weekday(),
    )
    typical_waits = np.array([ride.typical_wait_minutes for ride in rides], dtype=float)
    return fill_with_typical_waits(stack_waits(rides, await session.exec(statement)), typical_waits)


async def load_weights(session: AsyncSession, park_id: str) -> FloatArray:
    row = await session.get(ForecastWeights, park_id)
    return np.array(row.weights) if row else create_default_weights()


async def load_waits_today(
    session: AsyncSession, rides: Sequence[Poi], now: datetime
) -> FloatArray:
    """Return the recorded waits, with the live ones in the current interval."""
    today, current_index = locate_interval(to_local(now))
    statement = select(WaitHistory.poi_id, WaitHistory.wait_minutes).where(
        col(WaitHistory.poi_id).in_([ride.id for ride in rides]), WaitHistory.date == today
    )
    waits = stack_waits(rides, await session.exec(statement))
    current_waits = await load_current_waits(session, now)
    waits[:, current_index] = [current_waits.get(ride.id, np.nan) for ride in rides]
    return waits


def stack_waits(
    rides: Sequence[Poi], rows: Iterable[tuple[str, Sequence[float | None]]]
) -> FloatArray:
    waits_by_poi_id = dict(list(rows))
    unknown = [None] * INTERVAL_COUNT
    waits = [waits_by_poi_id.get(ride.id, unknown) for ride in rides]
    return np.array(waits, dtype=float).reshape(len(rides), INTERVAL_COUNT)


def create_entry(ride: Poi, park_day: ParkDay, waits: FloatArray) -> AttractionForecast | None:
    """Return None for a ride that stays closed, or has neither a profile nor a typical wait."""
    period = get_opening_period(ride, park_day.date, park_day)
    indexes = get_interval_range(park_day.date, period) if period else range(0)
    if not indexes or np.isnan(waits[indexes]).any():
        return None
    return AttractionForecast(
        poi_id=ride.id,
        start_minute=get_start_minute(indexes.start),
        wait_minutes=waits[indexes].astype(int).tolist(),
    )


TODAY_SNAPSHOT = SnapshotSource((CATALOGUE_TOPIC, FORECAST_TOPIC, LIVE_TOPIC), load_forecast)
FUTURE_SNAPSHOT = SnapshotSource((CATALOGUE_TOPIC, FORECAST_TOPIC), load_forecast)


def get_snapshot_source(day: date, now: datetime) -> SnapshotSource[ForecastKey, WaitForecast]:
    """Only today's forecast is rebuilt when a reading arrives."""
    today = get_service_date(now)
    if day < today:
        raise InvalidInputError(
            f"date must be {today} or later, not {day}.", field_errors={"date": "date_in_past"}
        )
    return TODAY_SNAPSHOT if day == today else FUTURE_SNAPSHOT
