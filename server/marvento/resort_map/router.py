from fastapi import APIRouter, Request, Response

from marvento.dependencies import get_context
from marvento.resort_map.schemas import ResortMap
from marvento.resort_map.service import MAP_SNAPSHOT

router = APIRouter(tags=["map"])


@router.get("/map", response_model=ResortMap)
async def get_map(request: Request) -> Response:
    """The resort's bounds, ground features and walkway graph."""
    return await get_context(request).snapshots.respond(request, MAP_SNAPSHOT, None)
