"""Pure ASGI middleware, which costs far less per request than `BaseHTTPMiddleware`."""

from starlette.datastructures import Headers
from starlette.exceptions import HTTPException
from starlette.types import ASGIApp, Message, Receive, Scope, Send

from marvento.clock import Clock
from marvento.errors import PayloadTooLargeError

MAX_BODY_BYTES = 256 * 1024
MAX_STAFF_BODY_BYTES = 64 * 1024 * 1024
STAFF_PATH_PREFIX = "/staff/"


class ResponseHeadersMiddleware:
    """Adds `X-Server-Time`, and `Cache-Control: no-store` unless the route chose a policy."""

    def __init__(self, app: ASGIApp, clock: Clock) -> None:
        self.app = app
        self.clock = clock

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        async def send_with_headers(message: Message) -> None:
            if message["type"] == "http.response.start":
                server_time = self.clock.now().isoformat(timespec="milliseconds")
                headers = [
                    *message.get("headers", ()),
                    (b"x-server-time", server_time.encode()),
                    (b"x-content-type-options", b"nosniff"),
                ]
                if b"cache-control" not in dict(headers):
                    headers.append((b"cache-control", b"no-store"))
                message["headers"] = headers
            await send(message)

        await self.app(scope, receive, send_with_headers)


class BodySizeLimitMiddleware:
    """Refuses an oversized body as it is read. The staff console may upload photos.

    Starlette's own limiter answers in plain text instead of the API's error format.
    """

    def __init__(self, app: ASGIApp) -> None:
        self.app = app

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        if scope["type"] != "http" or scope["method"] == "GET":
            await self.app(scope, receive, send)
            return

        is_staff_path = scope["path"].startswith(STAFF_PATH_PREFIX)
        max_bytes = MAX_STAFF_BODY_BYTES if is_staff_path else MAX_BODY_BYTES
        content_length = Headers(scope=scope).get("content-length", "")
        declared_bytes = int(content_length) if content_length.isdecimal() else 0
        received_bytes = 0

        async def receive_within_limit() -> Message:
            nonlocal received_bytes
            message = await receive()
            received_bytes += len(message.get("body", b""))
            if max(declared_bytes, received_bytes) > max_bytes:
                # FastAPI replaces any other exception raised while parsing a body with a 400.
                raise HTTPException(
                    PayloadTooLargeError.status_code, f"Request body exceeds {max_bytes} bytes."
                )
            return message

        await self.app(scope, receive_within_limit, send)
