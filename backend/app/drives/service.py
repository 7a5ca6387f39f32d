from typing import Any
from uuid import UUID

from sqlalchemy import Connection, bindparam
from sqlalchemy.dialects.postgresql import insert
from sqlmodel import Session, col, select, tuple_

from app.database import fetch_dicts
from app.drives.cursor import MAX_SORT_KEY, SortKey, decode_cursor, encode_cursor
from app.drives.models import Drive, ExposureCompletion
from app.drives.schemas import DrivePage, DrivePublic, DriveUpsert, ExposureCompletionPublic

MIN_COMPLETION_PERCENT = 80

LIST_HISTORY = (
    select(*(getattr(Drive, name) for name in DrivePublic.model_fields))
    .where(Drive.user_id == bindparam("user_id"))
    .where(
        tuple_(col(Drive.started_at), col(Drive.id))
        < tuple_(bindparam("started_at"), bindparam("id"))
    )
    .order_by(col(Drive.started_at).desc(), col(Drive.id).desc())
    .limit(bindparam("limit"))
)
INSERT_DRIVE = insert(Drive)
UPSERT_DRIVE = INSERT_DRIVE.on_conflict_do_update(
    index_elements=["user_id", "id"],
    set_={name: INSERT_DRIVE.excluded[name] for name in DriveUpsert.model_fields if name != "id"},
)
INSERT_COMPLETION = (
    insert(ExposureCompletion).on_conflict_do_nothing().returning(col(ExposureCompletion.drive_id))
)


def fetch_history_rows(
    connection: Connection, user_id: UUID, limit: int, before: SortKey
) -> list[dict[str, Any]]:
    """Return the fields of `DrivePublic` for the `limit` newest drives that sort below `before`."""
    parameters = {"user_id": user_id, "limit": limit, **before._asdict()}
    return fetch_dicts(connection.execute(LIST_HISTORY, parameters))


def get_drive_page(session: Session, user_id: UUID, limit: int, cursor: str | None) -> DrivePage:
    before = MAX_SORT_KEY if cursor is None else decode_cursor(cursor)
    rows = fetch_history_rows(session.connection(), user_id, limit + 1, before)
    drives = [DrivePublic.model_validate(row) for row in rows[:limit]]
    return DrivePage(
        items=drives, next_cursor=encode_cursor(drives[-1]) if len(rows) > limit else None
    )


def upsert_drive(session: Session, user_id: UUID, fields: DriveUpsert) -> None:
    session.connection().execute(UPSERT_DRIVE, {"user_id": user_id, **fields.model_dump()})


def record_completion(session: Session, user_id: UUID, drive: DriveUpsert) -> bool:
    """Count a qualifying practice drive once. Return whether it was counted by this call."""
    has_covered_route = (
        drive.planned_distance_m > 0
        and drive.distance_m * 100 >= drive.planned_distance_m * MIN_COMPLETION_PERCENT
    )
    if drive.exposure_level is None or not drive.completed or not has_covered_route:
        return False
    fields = {"user_id": user_id, "drive_id": drive.id, "level": drive.exposure_level}
    return session.connection().scalar(INSERT_COMPLETION, fields) is not None


def list_completions(session: Session, user_id: UUID) -> list[ExposureCompletionPublic]:
    statement = (
        select(ExposureCompletion)
        .where(ExposureCompletion.user_id == user_id)
        .order_by(col(ExposureCompletion.level), col(ExposureCompletion.drive_id))
    )
    rows = fetch_dicts(session.connection().execute(statement))
    return [ExposureCompletionPublic.model_validate(row) for row in rows]
