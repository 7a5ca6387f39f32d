"""Writes an `AccountExport` a page of drives at a time, so memory does not grow with History."""

from collections.abc import Iterator
from uuid import UUID

from sqlalchemy import Engine
from sqlmodel import Session

from app.account.schemas import AccountExport
from app.billing.schemas import SubscriptionPublic
from app.billing.service import list_subscriptions
from app.clock import get_current_time
from app.database import open_session
from app.drives.service import get_drive_page, list_completions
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


def generate_drives_json(engine: Engine, user_id: UUID) -> Iterator[str]:
    """Yield the elements of a JSON array. No connection is held while the client reads."""
    cursor = None
    while True:
        with open_session(engine) as session:
            page = get_drive_page(session, user_id, DRIVE_PAGE_SIZE, cursor)
        separator = "," if cursor and page.items else ""
        yield separator + ",".join(drive.model_dump_json() for drive in page.items)
        if page.next_cursor is None:
            return
        cursor = page.next_cursor


def generate_export_json(engine: Engine, export: AccountExport) -> Iterator[str]:
    yield export.model_dump_json(exclude={"drives"}).removesuffix("}") + ',"drives":['
    yield from generate_drives_json(engine, export.profile.id)
    yield "]}"
