from datetime import datetime
from uuid import UUID, uuid4

from sqlmodel import Field, SQLModel

from app.clock import get_current_time
from app.columns import create_enum_type
from app.profiles.schemas import FREE_VOICE_ID, LicenceType, PromptFrequency, VoiceId


class Profile(SQLModel, table=True):
    """An account. Every row that belongs to it is deleted with it, by cascade."""

    id: UUID = Field(default_factory=uuid4, primary_key=True)
    created_at: datetime = Field(default_factory=get_current_time)
    email: str | None = Field(default=None, unique=True)
    apple_subject: str | None = Field(default=None, unique=True)
    voice_id: VoiceId = Field(default=FREE_VOICE_ID, sa_type=create_enum_type(VoiceId))
    prompt_frequency: PromptFrequency = Field(
        default=PromptFrequency.NORMAL, sa_type=create_enum_type(PromptFrequency)
    )
    avoid_motorways: bool = False
    avoid_traffic: bool = False
    licence_type: LicenceType = Field(
        default=LicenceType.FULL, sa_type=create_enum_type(LicenceType)
    )
    is_premium: bool = False
    onboarding_done: bool = False
