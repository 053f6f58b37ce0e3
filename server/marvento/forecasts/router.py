from typing import Annotated

from fastapi import APIRouter, Query, Request, Response

from marvento.dependencies import get_context
from marvento.forecasts.schemas import WaitForecast
from marvento.forecasts.service import ForecastKey, get_snapshot_source
from marvento.schemas import BoundedDate, Slug

router = APIRouter(tags=["forecasts"])


@router.get("/wait-forecasts", response_model=WaitForecast)
async def get_wait_forecast(
    request: Request, park_id: Annotated[Slug, Query(alias="parkId")], date: BoundedDate
) -> Response:
    """The expected wait per attraction per 15 minutes, for today or a future date."""
    context = get_context(request)
    source = get_snapshot_source(date, context.services.clock.now())
    return await context.snapshots.respond(request, source, ForecastKey(park_id, date))
