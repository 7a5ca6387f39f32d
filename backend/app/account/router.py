import logging

from fastapi import APIRouter
from sqlmodel import col, delete

from app.account.schemas import AccountExport
from app.auth.dependencies import CurrentProfileDep
from app.auth.email_codes import delete_code
from app.billing.schemas import SubscriptionPublic
from app.billing.service import list_subscriptions
from app.clock import get_current_time
from app.database import SessionDep
from app.drives.service import list_completions, list_drives
from app.errors import ServiceUnavailableError
from app.places.service import list_places
from app.profiles.models import Profile
from app.profiles.schemas import ProfilePublic
from app.services import ServicesDep
from app.task_queue import TaskName

logger = logging.getLogger(__name__)

router = APIRouter(prefix="/account", tags=["account"])


@router.get("/export")
def export_account(profile: CurrentProfileDep, session: SessionDep) -> AccountExport:
    return AccountExport(
        exported_at=get_current_time(),
        profile=ProfilePublic.model_validate(profile),
        places=list_places(session, profile.id),
        drives=list_drives(session, profile.id),
        exposure_completions=list_completions(session, profile.id),
        subscriptions=[
            SubscriptionPublic.model_validate(subscription)
            for subscription in list_subscriptions(session, profile.id)
        ],
    )


@router.delete("", status_code=204)
def delete_account(profile: CurrentProfileDep, session: SessionDep, services: ServicesDep) -> None:
    """Delete every row of the account and revoke its tokens. A store subscription continues."""
    if profile.email is not None:
        delete_code(session, services.settings, profile.email)
    session.exec(delete(Profile).where(col(Profile.id) == profile.id))
    session.commit()
    services.live_updates.publish_revocation(profile.id)
    if profile.apple_subject is not None:
        try:
            services.task_queue.enqueue(TaskName.REVOKE_APPLE_TOKENS)
        except ServiceUnavailableError:
            logger.warning("Apple token revocation is left to its scheduled run")
