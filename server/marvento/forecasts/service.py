from datetime import date, datetime
from typing import NamedTuple

from sqlmodel.ext.asyncio.session import AsyncSession

from marvento.catalogue.models import CATALOGUE_TOPIC
from marvento.forecasts.schemas import WaitForecast
from marvento.snapshots import SnapshotSource


class ForecastKey(NamedTuple):
    park_id: str
    day: date


async def load_forecast(session: AsyncSession, now: datetime, key: ForecastKey) -> WaitForecast:
    return WaitForecast(park_id=key.park_id, date=key.day, attractions=[])


FORECAST_SNAPSHOT = SnapshotSource(topics=(CATALOGUE_TOPIC,), load=load_forecast)
