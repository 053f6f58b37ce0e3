from fastapi import APIRouter, Request, Response

from marvento.catalogue.photos import PhotoSize, get_photo_content
from marvento.catalogue.schemas import Catalogue
from marvento.catalogue.service import CATALOGUE_SNAPSHOT
from marvento.dependencies import SessionDep, get_context
from marvento.i18n import DEFAULT_LOCALE, Locale
from marvento.schemas import Slug

router = APIRouter(tags=["catalogue"])


@router.get("/catalogue", response_model=Catalogue)
async def get_catalogue(request: Request, locale: Locale = DEFAULT_LOCALE) -> Response:
    """Everything that staff publish, in one language. Supports `If-None-Match`."""
    return await get_context(request).snapshots.respond(request, CATALOGUE_SNAPSHOT, locale)


# Image views load photos by path, so the generated client needs no endpoint for them.
@router.get("/photos/{photo_id}.webp", include_in_schema=False)
async def get_photo(
    session: SessionDep, photo_id: Slug, size: PhotoSize = PhotoSize.FULL
) -> Response:
    return Response(
        await get_photo_content(session, photo_id, size),
        media_type="image/webp",
        headers={"Cache-Control": "public, max-age=31536000, immutable"},
    )
