"""Bounds the size, the structure and the arrival time of a request body."""

import asyncio
import re

from starlette.datastructures import Headers
from starlette.exceptions import HTTPException
from starlette.types import ASGIApp, Message, Receive, Scope, Send

from app.error_handlers import create_error_response

MEBIBYTE = 1024 * 1024
MULTIPART_OVERHEAD_BYTES = 64 * 1024
DEFAULT_MAX_BODY_BYTES = 64 * 1024
MAX_BODY_BYTES_BY_PATH = {
    # These carry an encoded polyline.
    "/drives": MEBIBYTE,
    "/route/practice": MEBIBYTE,
    "/route/practice/repeat": MEBIBYTE,
    "/route/rejoin": MEBIBYTE,
    "/route/import": 5 * MEBIBYTE + MULTIPART_OVERHEAD_BYTES,
}
BODY_IDLE_TIMEOUT_S = 15
# The largest request has about 25 values. Parsed JSON can take 30 times the memory of its text.
MAX_JSON_VALUE_COUNT = 256
# The closing quote is optional so that an unterminated string is scanned once.
JSON_STRING_PATTERN = re.compile(rb'"(?:[^"\\]++|\\.)*+"?', re.DOTALL)


def check_json_structure(body: bytes) -> None:
    """Bound the nesting and the value count before the body is parsed."""
    if b"\x00" in body:
        raise HTTPException(400, "A JSON body must be UTF-8 with no NUL byte.")
    structure = JSON_STRING_PATTERN.sub(b"", body)
    if sum(map(structure.count, (b"[", b"{", b","))) > MAX_JSON_VALUE_COUNT:
        raise HTTPException(400, f"A JSON body holds at most {MAX_JSON_VALUE_COUNT} values.")


def describe_size_limit(max_bytes: int) -> str:
    return f"The request body exceeds {max_bytes} bytes."


class BodyReader:
    """An ASGI `receive` that applies the limits as the body arrives."""

    def __init__(self, receive: Receive, max_bytes: int, *, is_json: bool) -> None:
        self._receive = receive
        self._max_bytes = max_bytes
        self._is_json = is_json
        self._json_chunks: list[bytes] = []
        self._received_bytes = 0
        self._is_complete = False

    async def __call__(self) -> Message:
        if self._is_complete:
            return await self._receive()
        try:
            async with asyncio.timeout(BODY_IDLE_TIMEOUT_S):
                message = await self._receive()
        except TimeoutError:
            raise HTTPException(408, f"No body arrived for {BODY_IDLE_TIMEOUT_S} s.") from None
        chunk = message.get("body", b"")
        self._is_complete = not message.get("more_body")
        self._received_bytes += len(chunk)
        if self._received_bytes > self._max_bytes:
            raise HTTPException(413, describe_size_limit(self._max_bytes))
        if self._is_json:
            self._json_chunks.append(chunk)
            if self._is_complete:
                check_json_structure(b"".join(self._json_chunks))
        return message


class BodyLimitMiddleware:
    """Used in place of FastAPI's `max_body_size`, whose 413 response is plain text."""

    def __init__(self, app: ASGIApp) -> None:
        self.app = app

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        if scope["type"] != "http":
            await self.app(scope, receive, send)
            return

        max_bytes = MAX_BODY_BYTES_BY_PATH.get(scope["path"], DEFAULT_MAX_BODY_BYTES)
        headers = Headers(scope=scope)
        content_length = headers.get("content-length", "")
        if content_length.isdecimal() and int(content_length) > max_bytes:
            response = create_error_response(
                413, "request_too_large", describe_size_limit(max_bytes)
            )
            await response(scope, receive, send)
            return

        is_multipart = headers.get("content-type", "").lower().startswith("multipart/")
        await self.app(scope, BodyReader(receive, max_bytes, is_json=not is_multipart), send)
