"""Records who changed what, in the transaction of the change."""

from collections.abc import Sequence
from dataclasses import dataclass
from datetime import datetime
from typing import Annotated

from fastapi import Depends, Request, Response
from sqlmodel import col, func, select
from sqlmodel.ext.asyncio.session import AsyncSession

from marvento.dependencies import NowDep, SessionDep
from marvento.staff.dependencies import CurrentStaffUser
from marvento.staff.models import ChangeLogEntry
from marvento.staff.pages import redirect_to

MAX_RECENT_CHANGE_COUNT = 10


@dataclass(frozen=True)
class ChangeLog:
    session: AsyncSession
    author: str
    now: datetime

    def record_change(self, description: str, resource_key: str | None = None) -> None:
        """`description` is shown to staff. It must not contain a visitor's name or address."""
        self.session.add(
            ChangeLogEntry(
                author=self.author,
                description=description,
                resource_key=resource_key,
                created_at=self.now,
            )
        )


async def provide_change_log(
    staff_user: CurrentStaffUser, session: SessionDep, now: NowDep
) -> ChangeLog:
    return ChangeLog(session, staff_user.email, now)


ChangeLogDep = Annotated[ChangeLog, Depends(provide_change_log, scope="function")]


def redirect_after_change(
    request: Request,
    change_log: ChangeLog,
    path: str,
    description: str,
    resource_key: str | None = None,
) -> Response:
    """Record `description`, and show it as the flash message at `path`."""
    change_log.record_change(description, resource_key)
    return redirect_to(request, path, description)


async def lock_resource(session: AsyncSession, resource_key: str) -> None:
    """Make other transactions that lock `resource_key` wait until this one ends."""
    await session.exec(select(func.pg_advisory_xact_lock(func.hashtextextended(resource_key, 0))))


async def list_recent_changes(session: AsyncSession, resource_key: str) -> Sequence[ChangeLogEntry]:
    """Return the last changes of `resource_key`, newest first."""
    statement = (
        select(ChangeLogEntry)
        .filter_by(resource_key=resource_key)
        .order_by(col(ChangeLogEntry.id).desc())
        .limit(MAX_RECENT_CHANGE_COUNT)
    )
    return (await session.exec(statement)).all()
