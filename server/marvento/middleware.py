"""Pure ASGI middleware, which costs far less per request than `BaseHTTPMiddleware`."""

from starlette.datastructures import Headers
from starlette.exceptions import HTTPException
from starlette.types import ASGIApp, Message, Receive, Scope, Send

from marvento.context import AppContext
from marvento.errors import PayloadTooLargeError
from marvento.logs import request_id_var

MAX_BODY_BYTES = 256 * 1024
MAX_UPLOAD_BODY_BYTES = 64 * 1024 * 1024
UPLOAD_PATH_PREFIX = "/staff/catalogue/"

RawHeaders = list[tuple[bytes, bytes]]


def add_standard_headers(headers: RawHeaders, context: AppContext) -> RawHeaders:
    """Return `headers` and those of every reply; `no-store` unless the route chose a policy."""
    server_time = context.services.clock.now().isoformat(timespec="milliseconds")
    all_headers = [
        *headers,
        (b"x-server-time", server_time.encode()),
        (b"x-request-id", (request_id_var.get() or "").encode()),
        (b"x-content-type-options", b"nosniff"),
    ]
    if b"cache-control" not in dict(headers):
        all_headers.append((b"cache-control", b"no-store"))
    return all_headers


class ResponseHeadersMiddleware:
    def __init__(self, app: ASGIApp) -> None:
        self.app = app

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        context: AppContext = scope["app"].state.context

        async def send_with_headers(message: Message) -> None:
            if message["type"] == "http.response.start":
                message["headers"] = add_standard_headers(message.get("headers", []), context)
            await send(message)

        await self.app(scope, receive, send_with_headers)


class BodySizeLimitMiddleware:
    """Refuses an oversized body as it is read. Staff may upload photos to the catalogue.

    Starlette's own limiter answers in plain text instead of the API's error format.
    """

    def __init__(self, app: ASGIApp) -> None:
        self.app = app

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        if scope["type"] != "http" or scope["method"] == "GET":
            await self.app(scope, receive, send)
            return

        is_upload_path = scope["path"].startswith(UPLOAD_PATH_PREFIX)
        max_bytes = MAX_UPLOAD_BODY_BYTES if is_upload_path else MAX_BODY_BYTES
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
