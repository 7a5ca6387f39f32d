"""The error type that every endpoint raises, and the body that it becomes."""

from collections.abc import Mapping

from pydantic import BaseModel


class ErrorResponse(BaseModel):
    code: str
    message: str


class ApiError(Exception):
    """A refused request. Subclasses set `status_code` and `code`; the app maps `code` to text."""

    status_code: int
    code: str

    def __init__(self, message: str, headers: Mapping[str, str] | None = None) -> None:
        super().__init__(message)
        self.message = message
        self.headers = headers


class NotFoundError(ApiError):
    status_code = 404
    code = "not_found"


class ServiceUnavailableError(ApiError):
    """A dependency is down. The same request may succeed later."""

    status_code = 503
    code = "service_unavailable"

    def __init__(self, message: str) -> None:
        super().__init__(message, {"Retry-After": "2"})
