"""Requests and responses of the routing API. Every `*_idx` is an index into `Route.polyline`."""

from dataclasses import dataclass
from datetime import datetime
from enum import StrEnum
from typing import Annotated

from pydantic import AfterValidator, AwareDatetime, BaseModel, Field

from app.geo import Point

HeadingDegrees = Annotated[float, Field(ge=0, le=360, allow_inf_nan=False)]
SpeedMps = Annotated[float, Field(ge=0, le=100, allow_inf_nan=False)]
DEPARTURE_YEARS = range(1970, 2200)


def validate_departure_time(departure_time: datetime) -> datetime:
    """Refuse the years at which converting the time zone or adding a duration overflows."""
    if departure_time.year not in DEPARTURE_YEARS:
        raise ValueError(f"year must be from {DEPARTURE_YEARS[0]} to {DEPARTURE_YEARS[-1]}")
    return departure_time


DepartureTime = Annotated[AwareDatetime, AfterValidator(validate_departure_time)]


class RoutePreference(StrEnum):
    LOW_STRESS = "low_stress"
    FASTEST = "fastest"


class RoadClass(StrEnum):
    """The OSM highway class. A slip road has the class of the road that it serves."""

    MOTORWAY = "motorway"
    TRUNK = "trunk"
    PRIMARY = "primary"
    SECONDARY = "secondary"
    TERTIARY = "tertiary"
    UNCLASSIFIED = "unclassified"
    RESIDENTIAL = "residential"
    SERVICE = "service"


class ManeuverType(StrEnum):
    DEPART = "depart"
    TURN = "turn"
    END_OF_ROAD = "end_of_road"
    FORK = "fork"
    ROUNDABOUT = "roundabout"
    MINI_ROUNDABOUT = "mini_roundabout"
    SLIP_ROAD = "slip_road"
    MERGE = "merge"
    MOTORWAY_JOIN = "motorway_join"
    MOTORWAY_EXIT = "motorway_exit"
    U_TURN = "u_turn"
    ARRIVE = "arrive"


class TurnDirection(StrEnum):
    STRAIGHT = "straight"
    SLIGHT_LEFT = "slight_left"
    LEFT = "left"
    SHARP_LEFT = "sharp_left"
    SLIGHT_RIGHT = "slight_right"
    RIGHT = "right"
    SHARP_RIGHT = "sharp_right"
    U_TURN = "u_turn"


class StressEventType(StrEnum):
    RIGHT_TURN_ACROSS_TRAFFIC = "right_turn_across_traffic"
    MAJOR_ROAD_CROSSING = "major_road_crossing"
    MULTI_LANE_ROUNDABOUT = "multi_lane_roundabout"
    SLIP_ROAD_MERGE = "slip_road_merge"
    SINGLE_TRACK_ROAD = "single_track_road"
    U_TURN = "u_turn"


# A route has dozens of these parts, and a dataclass is built several times faster than a model.
@dataclass(slots=True)
class Roundabout:
    exit_number: int
    exit_angle_deg: Annotated[
        int,
        Field(
            description="Clockwise sweep from the entry: 90 is left, 180 straight ahead, 270 right."
        ),
    ]
    exit_idx: Annotated[int, Field(description="Where the route leaves the roundabout.")]


@dataclass(slots=True)
class Lane:
    indications: list[TurnDirection]
    is_valid: Annotated[
        bool, Field(description="Whether the manoeuvre can be made from this lane.")
    ]


@dataclass(slots=True)
class Step:
    """A manoeuvre at `location`, then the road up to the next step."""

    maneuver: ManeuverType
    direction: Annotated[TurnDirection, Field(description="For `arrive`, the destination's side.")]
    location: Point
    start_idx: int
    distance_m: int
    duration_s: int
    road_class: RoadClass
    road_name: str | None
    road_ref: Annotated[str | None, Field(description="The signed UK road number, such as A1(M).")]
    junction_ref: Annotated[str | None, Field(description="The motorway junction number.")]
    destinations: Annotated[list[str], Field(description="Signed destinations.")]
    arm_count: Annotated[
        int, Field(description="Roads that meet at the junction, including the approach.")
    ]
    roundabout: Roundabout | None
    lanes: Annotated[
        list[Lane], Field(description="Approach lanes from left to right; empty if unmapped.")
    ]


@dataclass(slots=True)
class MotorwaySegment:
    """A continuous run of motorway, including its entry and exit slip roads."""

    start_idx: int
    end_idx: int


@dataclass(slots=True)
class SpeedLimit:
    """A mapped limit. Stretches with no mapped limit have no entry."""

    start_idx: int
    end_idx: int
    limit_mph: int


@dataclass(slots=True)
class StressEvent:
    type: StressEventType
    location: Point
    polyline_idx: int
    road_name: str | None


class Route(BaseModel):
    polyline: str = Field(description="Encoded polyline, precision 6, full geometry.")
    distance_m: int
    duration_s: int
    eta: datetime
    steps: list[Step] = Field(description="Starts with `depart` and ends with `arrive`.")
    motorway_segments: list[MotorwaySegment]
    motorway_m: int
    junction_count: int
    roundabout_count: int
    speed_limits: list[SpeedLimit]
    stress_events: list[StressEvent]
    is_peak_period: bool = Field(description="Whether `duration_s` includes typical peak delay.")


class RouteRequest(BaseModel):
    origin: Point
    destination: Point
    avoid_motorways: bool
    avoid_traffic: bool
    route_preference: RoutePreference = RoutePreference.LOW_STRESS
    heading_deg: HeadingDegrees | None = Field(default=None, description="Set on a reroute.")
    speed_mps: SpeedMps | None = Field(default=None, description="Set on a reroute.")
    departure_time: DepartureTime | None = None
    has_approved_instructor: bool = Field(
        default=False, description="Lifts a provisional licence's motorway exclusion."
    )


class Coverage(BaseModel):
    """Where the road data is, for a driver whose position is unknown."""

    center: Point = Field(description="A point on a road in the largest settlement.")
    name: str | None
