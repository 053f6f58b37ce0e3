"""Trains each park's model from the recorded waits, so that serving reads no history."""

import asyncio
from collections.abc import Sequence
from datetime import date, datetime

import numpy as np
from sqlmodel import col, delete, select
from sqlmodel.ext.asyncio.session import AsyncSession

from marvento.catalogue.models import Park, Poi
from marvento.catalogue.queries import list_active
from marvento.clock import get_service_date
from marvento.context import AppContext
from marvento.database import notify_change
from marvento.forecasts.estimator import FloatArray, train_model
from marvento.forecasts.history import get_first_retained_date
from marvento.forecasts.intervals import INTERVAL_COUNT
from marvento.forecasts.models import FORECAST_TOPIC, ForecastWeights, WaitHistory, WaitProfile

HistoryRow = tuple[str, date, Sequence[int | None]]


async def train_forecasts(context: AppContext) -> None:
    async with context.database.begin() as session:
        await replace_models(session, context.services.clock.now())


async def replace_models(session: AsyncSession, now: datetime) -> None:
    await session.exec(delete(WaitProfile))
    await session.exec(delete(ForecastWeights))
    for park in await list_active(session, Park):
        if rows := await list_complete_days(session, park.id, get_service_date(now)):
            session.add_all(await asyncio.to_thread(train_park, park.id, rows))
    await notify_change(session, FORECAST_TOPIC)


async def list_complete_days(
    session: AsyncSession, park_id: str, today: date
) -> Sequence[HistoryRow]:
    statement = (
        select(WaitHistory.poi_id, col(WaitHistory.date), WaitHistory.wait_minutes)
        .join(Poi)
        .where(
            Poi.park_id == park_id,
            col(WaitHistory.date) >= get_first_retained_date(today),
            col(WaitHistory.date) < today,
        )
    )
    return (await session.exec(statement)).all()


def train_park(park_id: str, rows: Sequence[HistoryRow]) -> list[ForecastWeights | WaitProfile]:
    poi_ids, dates, history = stack_history(rows)
    model = train_model(dates, history)
    profiles = [
        WaitProfile(poi_id=poi_id, weekday=weekday, wait_minutes=waits.tolist())
        for weekday, profile in enumerate(model.profiles)
        for poi_id, waits in zip(poi_ids, profile, strict=True)
        if np.isfinite(waits).all()
    ]
    return [ForecastWeights(park_id=park_id, weights=model.weights.tolist()), *profiles]


def stack_history(rows: Sequence[HistoryRow]) -> tuple[list[str], list[date], FloatArray]:
    """Return the sorted POI ids and dates of `rows`, and their dates x rides x intervals array."""
    poi_ids = sorted({poi_id for poi_id, _, _ in rows})
    dates = sorted({day for _, day, _ in rows})
    history = np.full((len(dates), len(poi_ids), INTERVAL_COUNT), np.nan)
    for poi_id, day, waits in rows:
        history[dates.index(day), poi_ids.index(poi_id)] = waits
    return poi_ids, dates, history
