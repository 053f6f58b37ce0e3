"""Deletes the photos that no record, active or archived, has used for `RETENTION_PERIOD`."""

from datetime import timedelta

from sqlalchemy import union
from sqlmodel import col, delete, func, select, update

from marvento.catalogue.models import Hotel, Park, Photo, Poi, Promotion, RoomType
from marvento.context import AppContext

# An unsaved form, or the stored catalogue of an app, may still refer to an unused photo.
RETENTION_PERIOD = timedelta(days=30)

USED_PHOTO_IDS = union(
    select(Promotion.photo_id),
    *(select(func.unnest(model.photo_ids)) for model in (Park, Hotel, RoomType, Poi)),
)


async def delete_unused_photos(context: AppContext) -> None:
    now = context.services.clock.now()
    is_used, unused_since = col(Photo.id).in_(USED_PHOTO_IDS), col(Photo.unused_since)
    async with context.database.begin() as session:
        await session.exec(
            update(Photo).where(is_used, unused_since.is_not(None)).values(unused_since=None)
        )
        await session.exec(
            update(Photo).where(~is_used, unused_since.is_(None)).values(unused_since=now)
        )
        await session.exec(delete(Photo).where(~is_used, unused_since < now - RETENTION_PERIOD))
