from datetime import datetime
from uuid import UUID

from sqlmodel import Field, SQLModel

from app.clock import get_current_time


class SavedPlace(SQLModel, table=True):
    """The key includes the account, so a client-generated id cannot reach another's row."""

    __tablename__ = "saved_place"

    user_id: UUID = Field(foreign_key="profile.id", ondelete="CASCADE", primary_key=True)
    id: UUID = Field(primary_key=True)
    label: str
    lat: float
    lng: float
    place_id: str
    address: str
    created_at: datetime = Field(default_factory=get_current_time)
