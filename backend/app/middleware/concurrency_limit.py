from starlette.types import ASGIApp, Receive, Scope, Send

from app.error_handlers import render_api_error
from app.errors import ServiceUnavailableError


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
