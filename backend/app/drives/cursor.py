"""The History cursor: the sort key of the last drive on a page."""

from datetime import datetime, timedelta
from uuid import UUID

from app.drives.schemas import MIN_TIMESTAMP, DrivePublic

MICROSECOND = timedelta(microseconds=1)


def encode_cursor(drive: DrivePublic) -> str:
    return f"{(drive.started_at - MIN_TIMESTAMP) // MICROSECOND}_{drive.id.hex}"


def decode_cursor(cursor: str) -> tuple[datetime, UUID]:
    """Decode a cursor that `DriveListParameters` has validated."""
    microseconds, drive_id = cursor.split("_")
    return MIN_TIMESTAMP + int(microseconds) * MICROSECOND, UUID(drive_id)
