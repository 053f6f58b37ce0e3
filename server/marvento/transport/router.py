from typing import Annotated

from fastapi import APIRouter, Depends, Query

from marvento.dependencies import SessionDep
from marvento.i18n import DEFAULT_LOCALE, Locale
from marvento.transport import service
from marvento.transport.gazetteer import Gazetteer, load_gazetteer
from marvento.transport.schemas import Origin, TransportOption, TransportQuery

router = APIRouter(tags=["transport"])

# A synchronous dependency runs in a thread, so the first load does not block the event loop.
GazetteerDep = Annotated[Gazetteer, Depends(load_gazetteer)]


@router.get("/origins")
async def search_origins(
    query: Annotated[str, Query(max_length=100)],
    gazetteer: GazetteerDep,
    locale: Locale = DEFAULT_LOCALE,
) -> list[Origin]:
    return service.find_origins(gazetteer, query, locale)


@router.post("/transport-options")
async def list_transport_options(
    query: TransportQuery,
    gazetteer: GazetteerDep,
    session: SessionDep,
    locale: Locale = DEFAULT_LOCALE,
) -> list[TransportOption]:
    """A POST, so that the position stays out of access logs. It stores nothing."""
    return await service.compute_transport_options(session, gazetteer, query, locale)
