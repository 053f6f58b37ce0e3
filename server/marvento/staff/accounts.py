"""Staff accounts. At least one administrator always remains."""

from datetime import datetime
from uuid import UUID

from sqlalchemy.dialects.postgresql import insert
from sqlmodel import col, select
from sqlmodel.ext.asyncio.session import AsyncSession

from marvento.errors import ConflictError, NotFoundError
from marvento.staff.models import StaffRole, StaffUser


class DuplicateStaffUserError(ConflictError):
    code = "duplicate_staff_user"


class LastAdministratorError(ConflictError):
    code = "last_administrator"


async def find_staff_user(session: AsyncSession, email: str) -> StaffUser | None:
    return (await session.exec(select(StaffUser).where(StaffUser.email == email))).one_or_none()


async def list_staff_users(session: AsyncSession) -> list[StaffUser]:
    return list(await session.exec(select(StaffUser).order_by(StaffUser.role, StaffUser.email)))


async def add_staff_user(session: AsyncSession, email: str, role: StaffRole, now: datetime) -> None:
    values = StaffUser(email=email, role=role, created_at=now).model_dump()
    statement = insert(StaffUser).values(values).on_conflict_do_nothing()
    if (await session.exec(statement.returning(col(StaffUser.id)))).first() is None:
        raise DuplicateStaffUserError(f"A staff user with email {email!r} already exists.")


async def change_role(session: AsyncSession, staff_user_id: UUID, role: StaffRole) -> StaffUser:
    if role != StaffRole.ADMINISTRATOR:
        await _require_another_administrator(session, staff_user_id)
    staff_user = await _lock_staff_user(session, staff_user_id)
    staff_user.role = role
    return staff_user


async def remove_staff_user(session: AsyncSession, staff_user_id: UUID) -> StaffUser:
    """Delete the account, which revokes its sessions."""
    await _require_another_administrator(session, staff_user_id)
    staff_user = await _lock_staff_user(session, staff_user_id)
    await session.delete(staff_user)
    return staff_user


async def _lock_staff_user(session: AsyncSession, staff_user_id: UUID) -> StaffUser:
    staff_user = await session.get(StaffUser, staff_user_id, with_for_update=True)
    if staff_user is None:
        raise NotFoundError(f"Staff user {staff_user_id} does not exist.")
    return staff_user


async def _require_another_administrator(session: AsyncSession, staff_user_id: UUID) -> None:
    """Locks every administrator, so that two cannot remove each other concurrently."""
    administrator_ids = await session.exec(
        select(StaffUser.id)
        .where(StaffUser.role == StaffRole.ADMINISTRATOR)
        .order_by(col(StaffUser.id))
        .with_for_update()
    )
    if set(administrator_ids) <= {staff_user_id}:
        raise LastAdministratorError(f"Staff user {staff_user_id} is the last administrator.")
