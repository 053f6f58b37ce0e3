"""Records who changed what, in the transaction of the change."""

from dataclasses import dataclass
from datetime import datetime
from typing import Annotated

from fastapi import Depends, Request, Response
from sqlmodel.ext.asyncio.session import AsyncSession

from marvento.dependencies import NowDep, SessionDep
from marvento.staff.dependencies import CurrentStaffUser
from marvento.staff.models import ChangeLogEntry
from marvento.staff.pages import redirect_to


@dataclass(frozen=True)
class ChangeLog:
    session: AsyncSession
    author: str
    now: datetime

    def record_change(self, description: str) -> None:
        """`description` is shown to staff. It must not contain a visitor's name or address."""
        self.session.add(
            ChangeLogEntry(author=self.author, description=description, created_at=self.now)
        )


async def provide_change_log(
    staff_user: CurrentStaffUser, session: SessionDep, now: NowDep
) -> ChangeLog:
    return ChangeLog(session, staff_user.email, now)


ChangeLogDep = Annotated[ChangeLog, Depends(provide_change_log, scope="function")]


def redirect_after_change(
    request: Request, change_log: ChangeLog, path: str, description: str
) -> Response:
    """Record `description`, and show it as the flash message at `path`."""
    change_log.record_change(description)
    return redirect_to(request, path, description)
