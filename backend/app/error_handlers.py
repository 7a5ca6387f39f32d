"""Converts every failure to an `ErrorResponse`, without echoing the request's values."""

import logging
from collections.abc import Mapping

from fastapi import FastAPI, Request
from fastapi.exceptions import RequestValidationError
from fastapi.responses import JSONResponse
from sqlalchemy import exc as database_errors
from starlette.exceptions import HTTPException

from app.errors import ApiError, ErrorResponse, ServiceUnavailableError

logger = logging.getLogger(__name__)

MAX_REPORTED_FIELDS = 5
MAX_FIELD_PATH_LENGTH = 80
HTTP_ERROR_CODES = {
    400: "malformed_request",
    404: "not_found",
    405: "method_not_allowed",
    408: "request_timeout",
    413: "request_too_large",
}


def create_error_response(
    status_code: int, code: str, message: str, headers: Mapping[str, str] | None = None
) -> JSONResponse:
    # A field name taken from the request may hold a lone surrogate, which UTF-8 cannot encode.
    body = ErrorResponse(code=code, message=message.encode(errors="replace").decode())
    return JSONResponse(body.model_dump(), status_code, headers)


def render_api_error(error: ApiError) -> JSONResponse:
    return create_error_response(error.status_code, error.code, error.message, error.headers)


def describe_validation_error(error: RequestValidationError) -> str:
    return "; ".join(
        f"{'.'.join(map(str, detail['loc']))[:MAX_FIELD_PATH_LENGTH]}: {detail['msg']}"
        for detail in error.errors()[:MAX_REPORTED_FIELDS]
    )


def list_documented_methods(request: Request) -> list[str]:
    """Starlette's own `Allow` header covers only the first route that has the path."""
    path = getattr(request.scope.get("route"), "path_format", None)
    return [method.upper() for method in request.app.openapi()["paths"].get(path, ())]


def register_error_handlers(app: FastAPI) -> None:
    @app.exception_handler(ApiError)
    async def handle_api_error(_request: Request, error: ApiError) -> JSONResponse:
        if error.status_code >= 500:
            # Such a message describes a dependency, never the request.
            logger.warning("%s: %s", error.code, error.message)
        return render_api_error(error)

    @app.exception_handler(RequestValidationError)
    async def handle_validation_error(
        _request: Request, error: RequestValidationError
    ) -> JSONResponse:
        return create_error_response(422, "invalid_request", describe_validation_error(error))

    @app.exception_handler(HTTPException)
    async def handle_http_error(request: Request, error: HTTPException) -> JSONResponse:
        code = HTTP_ERROR_CODES.get(error.status_code, "http_error")
        headers = dict(error.headers or {})
        if error.status_code == 405 and (methods := list_documented_methods(request)):
            headers["Allow"] = ", ".join(methods)
        return create_error_response(error.status_code, code, error.detail, headers)

    @app.exception_handler(database_errors.OperationalError)
    @app.exception_handler(database_errors.TimeoutError)
    async def handle_database_outage(_request: Request, error: Exception) -> JSONResponse:
        logger.warning("Database unavailable: %s", error)
        return render_api_error(ServiceUnavailableError("The database is unavailable."))

    @app.exception_handler(Exception)
    async def handle_unexpected_error(_request: Request, _error: Exception) -> JSONResponse:
        # Starlette re-raises the error after this response, so uvicorn logs the traceback.
        return create_error_response(500, "internal_error", "The request failed unexpectedly.")
