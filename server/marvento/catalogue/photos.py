"""Photos live in PostgreSQL, so that every worker serves them without shared storage."""

import asyncio
import hashlib
from collections.abc import Sequence
from dataclasses import asdict
from enum import StrEnum, auto

from sqlalchemy.dialects.postgresql import insert
from sqlmodel import select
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
    await session.exec(insert(Photo).values(id=photo_id, **asdict(image)).on_conflict_do_nothing())
    return photo_id


async def get_photo_content(session: AsyncSession, photo_id: str, size: PhotoSize) -> bytes:
    column = Photo.thumbnail if size is PhotoSize.SMALL else Photo.content
    content = (await session.exec(select(column).where(Photo.id == photo_id))).first()
    if content is None:
        raise NotFoundError(f"Photo {photo_id!r} does not exist.")
    return content
