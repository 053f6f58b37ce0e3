import asyncio
import secrets
from contextlib import suppress
from typing import Annotated

from fastapi import APIRouter, Body, Depends, Request, Response, WebSocket
from fastapi.security import HTTPAuthorizationCredentials, HTTPBearer
from fastapi.websockets import WebSocketDisconnect
from pydantic import SkipValidation

from marvento.dependencies import NowDep, SessionDep, SettingsDep, get_context
from marvento.errors import UnauthorizedError
from marvento.poi_live.broadcaster import Subscription
from marvento.poi_live.feed import MAX_BATCH_SIZE, apply_feed_batch
from marvento.poi_live.schemas import FeedReading, FeedResult, PoiLive
from marvento.poi_live.service import LIVE_SNAPSHOT

router = APIRouter(tags=["poi-live"])
feed_bearer = HTTPBearer(scheme_name="FeedToken", auto_error=False)


async def require_feed_token(
    credentials: Annotated[HTTPAuthorizationCredentials | None, Depends(feed_bearer)],
    settings: SettingsDep,
) -> None:
    token = credentials.credentials if credentials else ""
    if not secrets.compare_digest(token.encode(), settings.feed_token.get_secret_value().encode()):
        raise UnauthorizedError("The bearer token is missing or is not FEED_TOKEN.")


@router.get("/poi-live", response_model=list[PoiLive])
async def list_poi_live(request: Request) -> Response:
    """The current state of every POI. WebSocket `/poi-live/stream` pushes its changes."""
    return await get_context(request).snapshots.respond(request, LIVE_SNAPSHOT, None)


@router.put("/poi-live", dependencies=[Depends(require_feed_token)])
async def update_poi_live(
    # The service validates each reading, so that a bad one does not refuse the batch.
    batch: Annotated[list[SkipValidation[FeedReading]], Body(max_length=MAX_BATCH_SIZE)],
    session: SessionDep,
    now: NowDep,
) -> FeedResult:
    """For ride systems. Invalid readings are reported, and the rest are applied."""
    return await apply_feed_batch(session, batch, now)


@router.websocket("/poi-live/stream")
async def stream_poi_live(websocket: WebSocket) -> None:
    """Returning closes the connection; a dropped client reconnects and gets the full state."""
    async with get_context(websocket).broadcaster.subscribe() as subscription:
        await websocket.accept()
        tasks = [
            asyncio.create_task(send_messages(websocket, subscription)),
            asyncio.create_task(wait_for_disconnect(websocket)),
            asyncio.create_task(subscription.overflowed.wait()),
        ]
        try:
            await asyncio.wait(tasks, return_when=asyncio.FIRST_COMPLETED)
        finally:
            for task in tasks:
                task.cancel()


async def send_messages(websocket: WebSocket, subscription: Subscription) -> None:
    with suppress(WebSocketDisconnect):
        while True:
            await websocket.send_text(await subscription.messages.get())


async def wait_for_disconnect(websocket: WebSocket) -> None:
    """Discard whatever the client sends."""
    while (await websocket.receive())["type"] != "websocket.disconnect":
        pass
