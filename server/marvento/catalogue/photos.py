"""Photos live in PostgreSQL, so that every worker serves them without shared storage."""

import asyncio
import hashlib
from collections.abc import Collection, Sequence
from dataclasses import asdict
from enum import StrEnum, auto

from sqlalchemy.dialects.postgresql import insert
from sqlmodel import col, select, update
from sqlmodel.ext.asyncio.session import AsyncSession

from marvento.catalogue.images import process_image
from marvento.catalogue.models import Photo
from marvento.errors import NotFoundError


class PhotoSize(StrEnum):
    FULL = auto()
    SMALL = auto()


def get_photo_path(photo_id: str) -> str:
    return f"/photos/{photo_id}.webp"


def list_photo_paths(photo_ids: Sequence[str]) -> list[str]:
    return [get_photo_path(photo_id) for photo_id in photo_ids]


def compute_photo_id(data: bytes) -> str:
    return hashlib.sha256(data).hexdigest()[:24]


async def store_photo(session: AsyncSession, data: bytes) -> str:
    """Store an uploaded image and return its id. Raises `InvalidPhotoError`."""
    photo_id = compute_photo_id(data)
    image = await asyncio.to_thread(process_image, data)
    statement = insert(Photo).values(id=photo_id, **asdict(image))
    await session.exec(
        statement.on_conflict_do_update(index_elements=["id"], set_={"unused_since": None})
    )
    return photo_id


async def retain_photos(session: AsyncSession, photo_ids: Collection[str]) -> set[str]:
    """Return the stored ones of `photo_ids`, which `photo_cleanup` then does not delete."""
    is_listed = col(Photo.id).in_(photo_ids)
    is_unused = col(Photo.unused_since).is_not(None)
    await session.exec(update(Photo).where(is_listed, is_unused).values(unused_since=None))
    return set(await session.exec(select(Photo.id).where(is_listed)))


async def get_photo_content(session: AsyncSession, photo_id: str, size: PhotoSize) -> bytes:
    column = Photo.thumbnail if size is PhotoSize.SMALL else Photo.content
    content = (await session.exec(select(column).where(Photo.id == photo_id))).first()
    if content is None:
        raise NotFoundError(f"Photo {photo_id!r} does not exist.")
    return content
