"""Requests and responses for routes that follow a fixed line: practice loops and GPX imports."""

from typing import Annotated

from pydantic import BaseModel, Field

from app.geo import Point
from app.routing.schemas import HeadingDegrees, Route, SpeedMps

MAX_PREVIOUS_LOOP_COUNT = 4

LevelNumber = Annotated[int, Field(ge=1, le=5)]
EncodedPolyline = Annotated[str, Field(min_length=4, max_length=400_000)]


class PracticeRouteRequest(BaseModel):
    level: LevelNumber
    origin: Point
    seed: int | None = Field(default=None, ge=0, lt=2**31, description="Random if absent.")
    previous_polylines: list[EncodedPolyline] = Field(
        default_factory=list,
        max_length=MAX_PREVIOUS_LOOP_COUNT,
        description="Loops already shown, oldest first. The result differs from at least the last.",
    )
    has_approved_instructor: bool = False


class RepeatRouteRequest(BaseModel):
    level: LevelNumber
    polyline: EncodedPolyline = Field(description="A practice route from an earlier response.")
    has_approved_instructor: bool = False


class RejoinRouteRequest(BaseModel):
    origin: Point
    heading_deg: HeadingDegrees | None = None
    speed_mps: SpeedMps | None = None
    remaining_polyline: EncodedPolyline = Field(description="The planned line not yet driven.")
    level: LevelNumber | None = Field(description="Null for an imported route.")
    has_approved_instructor: bool = False


class LevelAvailability(BaseModel):
    level: LevelNumber
    has_roads_nearby: bool


class ImportedRoute(BaseModel):
    name: str | None
    route: Route
