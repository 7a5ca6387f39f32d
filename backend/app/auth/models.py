from datetime import datetime
from uuid import UUID, uuid4

from sqlmodel import Field, SQLModel

from app.clock import get_current_time


class EmailCode(SQLModel, table=True):
    """The one pending code of an address. Neither is stored in the clear."""

    __tablename__ = "email_code"

    email_digest: str = Field(primary_key=True)
    code_digest: str
    expires_at: datetime
    attempt_count: int = 0


class AuthSession(SQLModel, table=True):
    """A signed-in device. Deleting the row revokes its token."""

    __tablename__ = "auth_session"

    id: UUID = Field(default_factory=uuid4, primary_key=True)
    user_id: UUID = Field(foreign_key="profile.id", ondelete="CASCADE", index=True)
    created_at: datetime = Field(default_factory=get_current_time)
    expires_at: datetime


class AppleRefreshToken(SQLModel, table=True):
    """Kept only to be revoked. Deleting the account clears `user_id`, which queues that."""

    __tablename__ = "apple_refresh_token"

    id: UUID = Field(default_factory=uuid4, primary_key=True)
    user_id: UUID | None = Field(foreign_key="profile.id", ondelete="SET NULL", index=True)
    encrypted_token: bytes
