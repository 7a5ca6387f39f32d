"""Middleware that bounds the memory that requests can take."""

from starlette.datastructures import Headers
from starlette.exceptions import HTTPException
from starlette.types import ASGIApp, Message, Receive, Scope, Send

from app.error_handlers import create_error_response, render_api_error
from app.errors import ServiceUnavailableError

MEBIBYTE = 1024 * 1024
MULTIPART_OVERHEAD_BYTES = 64 * 1024
DEFAULT_MAX_BODY_BYTES = 64 * 1024
MAX_BODY_BYTES_BY_PATH = {
    # These carry an encoded polyline.
    "/drives": MEBIBYTE,
    "/route/practice/repeat": MEBIBYTE,
    "/route/rejoin": MEBIBYTE,
    "/route/import": 5 * MEBIBYTE + MULTIPART_OVERHEAD_BYTES,
}


class BodySizeLimitMiddleware:
    """Used in place of FastAPI's `max_body_size`, whose 413 response is plain text."""

    def __init__(self, app: ASGIApp) -> None:
        self.app = app

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        if scope["type"] != "http":
            await self.app(scope, receive, send)
            return

        max_bytes = MAX_BODY_BYTES_BY_PATH.get(scope["path"], DEFAULT_MAX_BODY_BYTES)
        error_message = f"The request body exceeds {max_bytes} bytes."
        content_length = Headers(scope=scope).get("content-length", "")
        if content_length.isdecimal() and int(content_length) > max_bytes:
            response = create_error_response(413, "request_too_large", error_message)
            await response(scope, receive, send)
            return

        received_bytes = 0

        async def receive_within_limit() -> Message:
            nonlocal received_bytes
            message = await receive()
            received_bytes += len(message.get("body", b""))
            if received_bytes > max_bytes:
                raise HTTPException(413, error_message)
            return message

        await self.app(scope, receive_within_limit, send)


class ConcurrencyLimitMiddleware:
    """Sheds load with a 503. Unlike uvicorn's limit, it does not count idle connections."""

    def __init__(self, app: ASGIApp, max_requests: int) -> None:
        self.app = app
        self.max_requests = max_requests
        self.request_count = 0

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        if scope["type"] != "http":
            await self.app(scope, receive, send)
            return

        if self.request_count >= self.max_requests:
            error = ServiceUnavailableError(f"{self.max_requests} requests are in progress.")
            await render_api_error(error)(scope, receive, send)
            return

        self.request_count += 1
        try:
            await self.app(scope, receive, send)
        finally:
            self.request_count -= 1
