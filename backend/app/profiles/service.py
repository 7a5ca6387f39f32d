from uuid import UUID

from sqlmodel import Session

from app.auth.errors import AccountDeletedError
from app.billing.errors import PremiumRequiredError
from app.profiles.models import Profile
from app.profiles.schemas import FREE_VOICE_ID, ProfileUpdate


def get_profile(session: Session, user_id: UUID) -> Profile:
    profile = session.get(Profile, user_id)
    if profile is None:
        raise AccountDeletedError("The account has been deleted.")
    return profile


def apply_profile_update(profile: Profile, update: ProfileUpdate) -> None:
    # A lapsed subscriber may send back the voice that they already have.
    is_new_premium_voice = update.voice_id not in (None, FREE_VOICE_ID, profile.voice_id)
    if is_new_premium_voice and not profile.is_premium:
        raise PremiumRequiredError(f"voice_id {update.voice_id} requires a subscription.")
    profile.sqlmodel_update(update.model_dump(exclude_none=True))
