from datetime import datetime
from uuid import UUID

from sqlmodel import Field, SQLModel

from app.clock import get_current_time


class AppliedWrite(SQLModel, table=True):
    """The idempotency key of a committed write."""

    __tablename__ = "applied_write"

    user_id: UUID = Field(foreign_key="profile.id", ondelete="CASCADE", primary_key=True)
    idempotency_key: str = Field(primary_key=True)
    created_at: datetime = Field(default_factory=get_current_time, index=True)


class Tombstone(SQLModel, table=True):
    """The id of a deleted place or drive, which can never be created again."""

    user_id: UUID = Field(foreign_key="profile.id", ondelete="CASCADE", primary_key=True)
    row_id: UUID = Field(primary_key=True)
