import datetime as dt

from pydantic import Field

from marvento.schemas import ApiModel


class AttractionForecast(ApiModel):
    poi_id: str
    start_minute: int = Field(
        description="Start of the first 15-minute interval, in minutes from midnight of `date`."
    )
    wait_minutes: list[int] = Field(
        description="The expected wait of each 15-minute interval until the attraction closes."
    )


class WaitForecast(ApiModel):
    park_id: str
    date: dt.date
    attractions: list[AttractionForecast] = Field(
        description="Empty when the park is closed on `date`."
    )
