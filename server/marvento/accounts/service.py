from datetime import datetime
from uuid import UUID

from sqlalchemy import bindparam
from sqlalchemy.dialects.postgresql import insert
from sqlmodel import col, select
from sqlmodel.ext.asyncio.session import AsyncSession

from marvento.accounts.models import User
from marvento.accounts.schemas import ProfileUpdate
from marvento.errors import UnauthorizedError
from marvento.i18n import DEFAULT_LOCALE, Locale

# Built once, because every order runs it.
LOCK_USER = select(User.id).where(User.id == bindparam("user_id")).with_for_update(key_share=True)


async def upsert_user(
    session: AsyncSession, email: str, locale: Locale | None, now: datetime
) -> User:
    """Return the user of `email`, created if new. A `locale` of None keeps the stored one."""
    new_user = User(email=email, locale=locale or DEFAULT_LOCALE, created_at=now)
    statement = (
        insert(User)
        .values(new_user.model_dump())
        .on_conflict_do_update(
            index_elements=[User.email], set_={"locale": locale or col(User.locale)}
        )
    )
    user: User = (await session.exec(statement.returning(User))).scalar_one()
    return user


async def lock_user(session: AsyncSession, user_id: UUID) -> None:
    """Serialise this transaction with the user's other writes and with account deletion."""
    if (await session.exec(LOCK_USER, params={"user_id": user_id})).first() is None:
        raise UnauthorizedError(f"User id={user_id} was deleted.")


async def update_profile(session: AsyncSession, user: User, changes: ProfileUpdate) -> None:
    await lock_user(session, user.id)
    user.display_name = changes.display_name or user.display_name
    user.locale = changes.locale or user.locale
    if "phone" in changes.model_fields_set:
        user.phone = changes.phone or None
