import logging

from fastapi import APIRouter
from fastapi.responses import StreamingResponse
from sqlmodel import col, delete

from app.account.export import build_export_without_drives, generate_export_json
from app.account.schemas import AccountExport
from app.auth.dependencies import PrincipalDep
from app.auth.email_codes import delete_code
from app.errors import ServiceUnavailableError
from app.profiles.models import Profile
from app.profiles.service import get_profile
from app.request_session import SessionDep
from app.services import ServicesDep
from app.task_queue import TaskName

logger = logging.getLogger(__name__)

router = APIRouter(prefix="/account", tags=["account"])


@router.get("/export", response_model=AccountExport)
def export_account(
    principal: PrincipalDep, session: SessionDep, services: ServicesDep
) -> StreamingResponse:
    export = build_export_without_drives(session, get_profile(session, principal.user_id))
    return StreamingResponse(
        generate_export_json(services.engine, export), media_type="application/json"
    )


@router.delete("", status_code=204)
def delete_account(principal: PrincipalDep, session: SessionDep, services: ServicesDep) -> None:
    """Delete every row of the account and revoke its tokens. A store subscription continues."""
    profile = get_profile(session, principal.user_id)
    if profile.email is not None:
        delete_code(session, services.settings, profile.email)
    session.exec(delete(Profile).where(col(Profile.id) == principal.user_id))
    session.commit()
    services.live_updates.publish_deletion(principal.user_id)
    if profile.apple_subject is not None:
        try:
            services.task_queue.enqueue(TaskName.REVOKE_APPLE_TOKENS)
        except ServiceUnavailableError:
            logger.warning("Apple token revocation is left to its scheduled run")
