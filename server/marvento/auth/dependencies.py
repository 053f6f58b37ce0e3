from typing import Annotated
from uuid import UUID

from fastapi import Depends, Request
from fastapi.security import HTTPAuthorizationCredentials, HTTPBearer

from marvento.accounts.models import User
from marvento.auth.sessions import decode_session_id, get_session_user
from marvento.dependencies import SessionDep, SettingsDep
from marvento.errors import UnauthorizedError

bearer_scheme = HTTPBearer(scheme_name="SessionToken", auto_error=False)


async def provide_session_id(
    credentials: Annotated[HTTPAuthorizationCredentials | None, Depends(bearer_scheme)],
    settings: SettingsDep,
) -> UUID:
    if credentials is None:
        raise UnauthorizedError("The Authorization header has no Bearer token.")
    return decode_session_id(credentials.credentials, settings.secret_key)


CurrentSessionId = Annotated[UUID, Depends(provide_session_id)]


async def provide_current_user(session_id: CurrentSessionId, session: SessionDep) -> User:
    return await get_session_user(session, session_id)


async def provide_client_ip(request: Request) -> str:
    """Behind a proxy that Uvicorn trusts, this is the address from X-Forwarded-For."""
    return request.client.host if request.client else "unknown"


CurrentUser = Annotated[User, Depends(provide_current_user)]
ClientIp = Annotated[str, Depends(provide_client_ip)]
