from typing import Annotated

from fastapi import APIRouter, Path

from marvento.auth.dependencies import CurrentUser
from marvento.dependencies import NowDep, SessionDep
from marvento.favourites import service
from marvento.favourites.schemas import FavouriteEntry
from marvento.schemas import Slug

router = APIRouter(prefix="/favourites", tags=["favourites"])

PoiId = Annotated[Slug, Path(alias="poiId")]


@router.get("")
async def list_favourites(user: CurrentUser, session: SessionDep) -> list[FavouriteEntry]:
    """Oldest first, without archived POIs."""
    favourites = await service.list_favourites(session, user.id)
    return [FavouriteEntry.model_validate(favourite) for favourite in favourites]


@router.put("/{poiId}", status_code=204)
async def add_favourite(poi_id: PoiId, user: CurrentUser, session: SessionDep, now: NowDep) -> None:
    """Idempotent. Answers 404 for an unknown or archived POI."""
    await service.add_favourite(session, user.id, poi_id, now)


@router.delete("/{poiId}", status_code=204)
async def remove_favourite(poi_id: PoiId, user: CurrentUser, session: SessionDep) -> None:
    """Idempotent."""
    await service.remove_favourite(session, user.id, poi_id)
