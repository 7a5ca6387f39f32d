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
