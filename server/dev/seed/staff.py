"""The test logins of the staff console. Their codes arrive in the development inbox."""

from datetime import datetime

from sqlmodel.ext.asyncio.session import AsyncSession

from marvento.staff.accounts import add_staff_user, list_staff_users
from marvento.staff.models import StaffRole

ROLES_BY_EMAIL = {
    "admin@marvento.example": StaffRole.ADMINISTRATOR,
    "operator@marvento.example": StaffRole.OPERATOR,
}


async def seed_staff_users(session: AsyncSession, now: datetime) -> None:
    if not await list_staff_users(session):
        for email, role in ROLES_BY_EMAIL.items():
            await add_staff_user(session, email, role, now)
