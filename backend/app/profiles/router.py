from fastapi import APIRouter

from app.auth.dependencies import PrincipalDep
from app.live_updates.schemas import Resource
from app.profiles import service
from app.profiles.schemas import ProfilePublic, ProfileUpdate
from app.request_session import SessionDep
from app.writes.dependencies import AccountWriteDep

router = APIRouter(prefix="/profile", tags=["profile"])


@router.get("")
def get_profile(principal: PrincipalDep, session: SessionDep) -> ProfilePublic:
    return ProfilePublic.model_validate(service.get_profile(session, principal.user_id))


@router.patch("")
def update_profile(update: ProfileUpdate, write: AccountWriteDep) -> ProfilePublic:
    """Choosing a premium voice without a subscription is 403 `premium_required`."""
    profile = write.lock_profile()
    if write.claim_idempotency_key():
        service.apply_profile_update(profile, update)
        write.commit(Resource.PROFILE)
    return ProfilePublic.model_validate(profile)
