from datetime import datetime

from pydantic import BaseModel

from app.billing.schemas import SubscriptionPublic
from app.drives.schemas import DrivePublic, ExposureCompletionPublic
from app.places.schemas import SavedPlacePublic
from app.profiles.schemas import ProfilePublic


class AccountExport(BaseModel):
    exported_at: datetime
    profile: ProfilePublic
    places: list[SavedPlacePublic]
    drives: list[DrivePublic]
    exposure_completions: list[ExposureCompletionPublic]
    subscriptions: list[SubscriptionPublic]
