from collections.abc import Sequence
from datetime import datetime
from uuid import UUID

from sqlalchemy.dialects.postgresql import insert
from sqlmodel import col, delete, select
from sqlmodel.ext.asyncio.session import AsyncSession

from marvento.accounts.service import lock_user
from marvento.catalogue.models import Poi
from marvento.catalogue.queries import get_active
from marvento.favourites.models import Favourite


async def list_favourites(session: AsyncSession, user_id: UUID) -> Sequence[Favourite]:
    statement = (
        select(Favourite)
        .join(Poi)
        .where(Favourite.user_id == user_id, ~col(Poi.is_archived))
        .order_by(col(Favourite.added_at), col(Favourite.poi_id))
    )
    return (await session.exec(statement)).all()


async def add_favourite(session: AsyncSession, user_id: UUID, poi_id: str, now: datetime) -> None:
    await lock_user(session, user_id)
    await get_active(session, Poi, poi_id)
    statement = insert(Favourite).values(user_id=user_id, poi_id=poi_id, added_at=now)
    await session.exec(statement.on_conflict_do_nothing())


async def remove_favourite(session: AsyncSession, user_id: UUID, poi_id: str) -> None:
    await session.exec(delete(Favourite).filter_by(user_id=user_id, poi_id=poi_id))
