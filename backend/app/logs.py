"""Logging that omits coordinates, search text, email addresses and notes.

Those reach logs through request URLs and exception messages, so neither is ever written.
"""

import copy
import logging
import re
import traceback
from collections.abc import Mapping

LOG_FORMAT = "%(asctime)s %(levelname)s %(name)s %(message)s"
QUERY_STRING_PATTERN = re.compile(r"\?[^\s\"]+")
REDACTED = "[redacted]"
# These log the whole body of a task message that they cannot handle.
QUEUE_LOGGER_NAMES = ("celery", "kombu")
# Celery passes these to its log calls already converted to text.
CELERY_PRIVATE_FIELDS = frozenset({"args", "kwargs", "exc", "traceback", "return_value"})


def describe_exception(error: BaseException) -> str:
    """Return the type, and for a database error its SQLSTATE, in place of the message."""
    sqlstate = getattr(error, "sqlstate", None)
    name = f"{type(error).__module__}.{type(error).__qualname__}"
    return f"{name} (SQLSTATE {sqlstate})" if sqlstate else name


def format_traceback(error: BaseException) -> str:
    """Return the frames of `error`, then those of its causes and of its group's members."""
    sections: list[str] = []
    visited_ids: set[int] = set()
    pending_errors = [error]
    while pending_errors:
        current = pending_errors.pop()
        if id(current) in visited_ids:
            continue
        visited_ids.add(id(current))
        frames = "".join(traceback.format_tb(current.__traceback__))
        sections.append(f"{describe_exception(current)}\n{frames}")
        if isinstance(current, BaseExceptionGroup):
            pending_errors.extend(current.exceptions)
        if (cause := current.__cause__ or current.__context__) is not None:
            pending_errors.append(cause)
    return "Caused by ".join(sections).rstrip()


def redact_argument(argument: object) -> object:
    return describe_exception(argument) if isinstance(argument, BaseException) else argument


def redact_queue_argument(argument: object) -> object:
    return (
        redact_argument(argument) if isinstance(argument, BaseException | int | float) else REDACTED
    )


class RedactingFormatter(logging.Formatter):
    def format(self, record: logging.LogRecord) -> str:
        record = copy.copy(record)
        record.msg = redact_argument(record.msg)
        if isinstance(record.args, Mapping):
            record.args = {
                name: REDACTED if name in CELERY_PRIVATE_FIELDS else redact_argument(value)
                for name, value in record.args.items()
            }
        elif record.args and record.name.startswith(QUEUE_LOGGER_NAMES):
            record.args = tuple(map(redact_queue_argument, record.args))
        elif record.args:
            record.args = tuple(map(redact_argument, record.args))
        error = record.exc_info[1] if record.exc_info else None
        record.exc_info = None
        record.exc_text = format_traceback(error) if error else None
        return QUERY_STRING_PATTERN.sub("", super().format(record))


def configure_logging(level: str) -> None:
    handler = logging.StreamHandler()
    handler.setFormatter(RedactingFormatter(LOG_FORMAT))
    # `level` applies to our loggers only: libraries log payloads and URLs at lower levels.
    logging.basicConfig(level=logging.WARNING, handlers=[handler], force=True)
    logging.getLogger("app").setLevel(level)
    for name in ("uvicorn", "uvicorn.error"):
        uvicorn_logger = logging.getLogger(name)
        uvicorn_logger.handlers.clear()
        uvicorn_logger.propagate = True
        uvicorn_logger.setLevel(max(logging.INFO, logging.getLevelNamesMapping()[level]))
    uvicorn_access_logger = logging.getLogger("uvicorn.access")
    uvicorn_access_logger.handlers.clear()
    uvicorn_access_logger.propagate = False
