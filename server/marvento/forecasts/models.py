"""Each array of waits has one element per interval of the service day; see `intervals`."""

import datetime as dt

from sqlalchemy import ARRAY, REAL, SmallInteger
from sqlalchemy.dialects.postgresql import JSONB
from sqlmodel import Field

from marvento.tables import TableModel

FORECAST_TOPIC = "forecasts"


class WaitHistory(TableModel, table=True):
    """A ride's posted waits on one service day; NULL where it was closed or had no reading."""

    __tablename__ = "wait_histories"

    poi_id: str = Field(primary_key=True, foreign_key="pois.id")
    date: dt.date = Field(primary_key=True, index=True)
    wait_minutes: list[int | None] = Field(sa_type=ARRAY(SmallInteger))


class WaitProfile(TableModel, table=True):
    """A ride's usual waits on a weekday (Monday is 0). A ride with little history has no row."""

    __tablename__ = "wait_profiles"

    poi_id: str = Field(primary_key=True, foreign_key="pois.id")
    weekday: int = Field(primary_key=True)
    wait_minutes: list[float] = Field(sa_type=ARRAY(REAL))


class ForecastWeights(TableModel, table=True):
    """`TrainedModel.weights` of a park."""

    __tablename__ = "forecast_weights"

    park_id: str = Field(primary_key=True, foreign_key="parks.id")
    weights: list[list[float]] = Field(sa_type=JSONB)
