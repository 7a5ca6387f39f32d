"""The Gradual Exposure levels. The app reads a generated copy of the same JSON file."""

from enum import StrEnum
from pathlib import Path

from pydantic import BaseModel, ConfigDict, TypeAdapter

METERS_PER_MILE = 1609.344


class RequiredRoad(StrEnum):
    MAJOR_ROAD = "major_road"
    FAST_DUAL_CARRIAGEWAY = "fast_dual_carriageway"
    MOTORWAY = "motorway"


class ExposureLevel(BaseModel):
    model_config = ConfigDict(frozen=True, extra="forbid")

    level: int
    name: str
    min_minutes: int
    max_minutes: int
    max_limit_mph: int
    allow_dual_carriageway: bool
    allow_motorway: bool
    allow_multi_lane_roundabout: bool
    min_roundabouts: int
    min_turns: int
    required_road: RequiredRoad | None
    required_road_miles: float
    completions_to_unlock_next: int
    premium: bool

    @property
    def min_duration_s(self) -> int:
        return self.min_minutes * 60

    @property
    def max_duration_s(self) -> int:
        return self.max_minutes * 60

    @property
    def required_road_m(self) -> float:
        return self.required_road_miles * METERS_PER_MILE


LEVELS = {
    level.level: level
    for level in TypeAdapter(list[ExposureLevel]).validate_json(
        Path(__file__).with_name("exposure_levels.json").read_bytes()
    )
}
