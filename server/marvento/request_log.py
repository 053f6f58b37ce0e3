"""Gives each request an ID and logs its outcome."""

import logging
import random
import time
from functools import cache

from fastapi import FastAPI
from fastapi.routing import iter_route_contexts
from starlette.routing import Mount
from starlette.types import ASGIApp, Message, Receive, Scope, Send

from marvento.logs import request_id_var

logger = logging.getLogger(__name__)


class RequestLogMiddleware:
    def __init__(self, app: ASGIApp) -> None:
        self.app = app

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        if scope["type"] != "http":
            await self.app(scope, receive, send)
            return

        # Never reset: each request has its own task, in which Uvicorn logs an uncaught exception.
        request_id_var.set(f"{random.getrandbits(64):016x}")
        started_at = time.perf_counter()
        response_start: Message = {"status": 500}

        async def send_and_record(message: Message) -> None:
            nonlocal response_start
            if message["type"] == "http.response.start":
                response_start = message
            await send(message)

        try:
            await self.app(scope, receive, send_and_record)
        finally:
            level = choose_level(response_start)
            if logger.isEnabledFor(level):
                fields = {
                    "method": scope["method"],
                    "route": get_route_template(scope),
                    "status": response_start["status"],
                    "duration_ms": round(1000 * (time.perf_counter() - started_at), 1),
                }
                logger.log(level, "Request finished", extra={"fields": fields})


def choose_level(response_start: Message) -> int:
    """Snapshots and static files have an ETag; logging one costs as much as serving it."""
    if response_start["status"] >= 500:
        return logging.ERROR
    has_etag = b"etag" in dict(response_start.get("headers", ()))
    return logging.DEBUG if has_etag else logging.INFO


def get_route_template(scope: Scope) -> str | None:
    """Return a path such as `/pay/{reference}`, because URLs hold payment links and searches."""
    route = scope.get("route")
    mount_path: str = scope.get("root_path", "")
    if route is None or isinstance(route, Mount):
        return mount_path or None
    return f"{mount_path}{index_route_paths(scope['app']).get(id(route), route.path)}"


@cache
def index_route_paths(app: FastAPI) -> dict[int, str | None]:
    """Return paths by `id(route)`. `route.path` lacks the prefixes of the including routers."""
    return {id(route.original_route): route.path for route in iter_route_contexts(app.routes)}
