"""The History cursor: the sort key of the last drive on a page."""

from datetime import datetime, timedelta
from typing import NamedTuple
from uuid import UUID

from app.drives.schemas import MAX_TIMESTAMP, MIN_TIMESTAMP, DrivePublic

MICROSECOND = timedelta(microseconds=1)


class SortKey(NamedTuple):
    started_at: datetime
    id: UUID


# Above the key of every drive, so the first page starts from it.
MAX_SORT_KEY = SortKey(MAX_TIMESTAMP, UUID(int=0))


def encode_cursor(drive: DrivePublic) -> str:
    return f"{(drive.started_at - MIN_TIMESTAMP) // MICROSECOND}_{drive.id.hex}"


def decode_cursor(cursor: str) -> SortKey:
    """Decode a cursor that `DriveListParameters` has validated."""
    microseconds, drive_id = cursor.split("_")
    return SortKey(MIN_TIMESTAMP + int(microseconds) * MICROSECOND, UUID(drive_id))
