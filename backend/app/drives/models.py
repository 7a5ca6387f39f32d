from datetime import datetime
from uuid import UUID

from sqlmodel import Field, Index, SQLModel


class Drive(SQLModel, table=True):
    """The key includes the account, so a client-generated id cannot reach another's row."""

    __table_args__ = (Index("ix_drive_history", "user_id", "started_at", "id"),)

    user_id: UUID = Field(foreign_key="profile.id", ondelete="CASCADE", primary_key=True)
    id: UUID = Field(primary_key=True)
    started_at: datetime
    ended_at: datetime
    origin_lat: float
    origin_lng: float
    dest_lat: float
    dest_lng: float
    dest_label: str
    distance_m: int
    duration_s: int
    motorway_m: int
    motorway_segment_count: int
    planned_distance_m: int
    reroutes: int
    prompts_played: int
    exposure_level: int | None
    completed: bool
    calm_rating_before: int | None
    calm_rating: int | None
    note: str | None
    avoid_motorways: bool
    avoid_traffic: bool
    practice_polyline: str | None


class ExposureCompletion(SQLModel, table=True):
    """`drive_id` is not a foreign key: a completion outlives the deletion of its drive."""

    __tablename__ = "exposure_completion"

    user_id: UUID = Field(foreign_key="profile.id", ondelete="CASCADE", primary_key=True)
    drive_id: UUID = Field(primary_key=True)
    level: int
