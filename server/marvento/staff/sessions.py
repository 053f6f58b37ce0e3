"""Staff sessions: a signed cookie that is valid only while its `StaffSession` row exists."""

from datetime import datetime, timedelta
from uuid import UUID

from fastapi import Request
from sqlmodel import col, delete, select
from sqlmodel.ext.asyncio.session import AsyncSession

from marvento.staff.models import StaffSession, StaffUser

# Covers the longest shift, and ends before the next one starts on a shared device.
SESSION_LIFETIME = timedelta(hours=16)
SESSION_ID_KEY = "session_id"


async def start_session(
    session: AsyncSession, request: Request, staff_user: StaffUser, now: datetime
) -> None:
    """Replace the whole cookie, which also renews the CSRF token."""
    await session.exec(delete(StaffSession).where(col(StaffSession.expires_at) <= now))
    row = StaffSession(staff_user_id=staff_user.id, expires_at=now + SESSION_LIFETIME)
    session.add(row)
    staff_user.last_sign_in_at = now
    request.session.clear()
    request.session[SESSION_ID_KEY] = str(row.id)


async def find_session_user(
    session: AsyncSession, session_id: UUID, now: datetime
) -> StaffUser | None:
    statement = (
        select(StaffUser)
        .join(StaffSession)
        .where(StaffSession.id == session_id, StaffSession.expires_at > now)
    )
    return (await session.exec(statement)).one_or_none()


async def end_session(session: AsyncSession, request: Request) -> None:
    session_id = UUID(request.session[SESSION_ID_KEY])
    await session.exec(delete(StaffSession).where(col(StaffSession.id) == session_id))
    request.session.clear()
