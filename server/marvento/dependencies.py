"""FastAPI dependencies. All are async, because a sync one costs a thread switch per request."""

from collections.abc import AsyncIterator
from datetime import datetime
from typing import Annotated

from fastapi import Depends
from fastapi.requests import HTTPConnection
from sqlmodel.ext.asyncio.session import AsyncSession

from marvento.config import Settings
from marvento.context import AppContext
from marvento.services import ServerServices


def get_context(connection: HTTPConnection) -> AppContext:
    """Hot routes call this directly, which skips dependency resolution."""
    context: AppContext = connection.app.state.context
    return context


async def provide_context(connection: HTTPConnection) -> AppContext:
    return get_context(connection)


async def provide_settings(connection: HTTPConnection) -> Settings:
    return get_context(connection).settings


async def provide_services(connection: HTTPConnection) -> ServerServices:
    return get_context(connection).services


async def provide_now(connection: HTTPConnection) -> datetime:
    return get_context(connection).services.clock.now()


async def provide_session(connection: HTTPConnection) -> AsyncIterator[AsyncSession]:
    async with get_context(connection).database.begin() as session:
        yield session


ContextDep = Annotated[AppContext, Depends(provide_context)]
SettingsDep = Annotated[Settings, Depends(provide_settings)]
ServicesDep = Annotated[ServerServices, Depends(provide_services)]
NowDep = Annotated[datetime, Depends(provide_now)]
# The "function" scope commits before the response is sent, so a failed commit is never a 200.
SessionDep = Annotated[AsyncSession, Depends(provide_session, scope="function")]
