from datetime import datetime
from enum import StrEnum
from uuid import UUID

from pydantic import BaseModel, ConfigDict, Field, StrictBool


class VoiceId(StrEnum):
    WILLOW = "willow"
    GLEN = "glen"
    MEADOW = "meadow"
    CEDAR = "cedar"


class PromptFrequency(StrEnum):
    LOW = "low"
    NORMAL = "normal"
    HIGH = "high"


class LicenceType(StrEnum):
    FULL = "full"
    PROVISIONAL = "provisional"


FREE_VOICE_ID = VoiceId.WILLOW


class ProfilePublic(BaseModel):
    model_config = ConfigDict(from_attributes=True)

    id: UUID
    created_at: datetime
    email: str | None = Field(description="Null for an account that signs in with Apple.")
    voice_id: VoiceId = Field(description="The choice, which is kept when Premium lapses.")
    prompt_frequency: PromptFrequency
    avoid_motorways: bool
    avoid_traffic: bool
    licence_type: LicenceType
    is_premium: bool
    onboarding_done: bool


class ProfileUpdate(BaseModel):
    """A field that is absent or null is left unchanged."""

    model_config = ConfigDict(extra="forbid")

    voice_id: VoiceId | None = None
    prompt_frequency: PromptFrequency | None = None
    avoid_motorways: StrictBool | None = None
    avoid_traffic: StrictBool | None = None
    licence_type: LicenceType | None = None
    onboarding_done: StrictBool | None = None
