from typing import Annotated
from uuid import UUID

from fastapi import Depends, Request

from marvento.catalogue.models import Park
from marvento.catalogue.queries import get_active
from marvento.dependencies import ContextDep, NowDep, SessionDep
from marvento.errors import ForbiddenError, UnauthorizedError
from marvento.schemas import Slug
from marvento.staff.models import StaffUser
from marvento.staff.sessions import SESSION_ID_KEY, find_session_user


async def require_staff_user(request: Request, context: ContextDep, now: NowDep) -> StaffUser:
    """Uses its own transaction, so that no connection is held while a body is uploaded."""
    if SESSION_ID_KEY not in request.session:
        raise UnauthorizedError("The request has no staff session cookie.")
    async with context.database.begin() as session:
        staff_user = await find_session_user(session, UUID(request.session[SESSION_ID_KEY]), now)
    if staff_user is None:
        raise UnauthorizedError("The staff session expired or was revoked.")
    request.state.staff_user = staff_user
    return staff_user


CurrentStaffUser = Annotated[StaffUser, Depends(require_staff_user)]


async def require_administrator(staff_user: CurrentStaffUser) -> None:
    if not staff_user.is_administrator:
        raise ForbiddenError("The route requires the administrator role.")


async def provide_park(park_id: Slug, session: SessionDep) -> Park:
    return await get_active(session, Park, park_id)


ParkDep = Annotated[Park, Depends(provide_park)]
