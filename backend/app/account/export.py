"""Writes an `AccountExport` a page of drives at a time, so memory does not grow with History."""

from collections.abc import Iterator
from typing import Any
from uuid import UUID

from pydantic_core import to_json
from sqlalchemy import Engine
from sqlmodel import Session

from app.account.schemas import AccountExport
from app.billing.schemas import SubscriptionPublic
from app.billing.service import list_subscriptions
from app.clock import get_current_time
from app.drives.cursor import MAX_SORT_KEY, SortKey
from app.drives.service import fetch_history_rows, list_completions
from app.places.service import list_places
from app.profiles.models import Profile
from app.profiles.schemas import ProfilePublic

DRIVE_PAGE_SIZE = 100


def build_export_without_drives(session: Session, profile: Profile) -> AccountExport:
    return AccountExport(
        exported_at=get_current_time(),
        profile=ProfilePublic.model_validate(profile),
        places=list_places(session, profile.id),
        drives=[],
        exposure_completions=list_completions(session, profile.id),
        subscriptions=[
            SubscriptionPublic.model_validate(subscription)
            for subscription in list_subscriptions(session, profile.id)
        ],
    )


def generate_drive_pages(engine: Engine, user_id: UUID) -> Iterator[list[dict[str, Any]]]:
    """No connection is held while the client reads a page."""
    before = MAX_SORT_KEY
    while True:
        with engine.connect() as connection:
            rows = fetch_history_rows(connection, user_id, DRIVE_PAGE_SIZE, before)
        if not rows:
            return
        yield rows
        before = SortKey(rows[-1]["started_at"], rows[-1]["id"])


def generate_export_json(engine: Engine, export: AccountExport) -> Iterator[bytes]:
    yield to_json(export, exclude={"drives"}).removesuffix(b"}") + b',"drives":['
    separator = b""
    for rows in generate_drive_pages(engine, export.profile.id):
        # The rows were validated when they were written, and doing so again doubles the time.
        yield separator + to_json(rows).removeprefix(b"[").removesuffix(b"]")
        separator = b","
    yield b"]}"
