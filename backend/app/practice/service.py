"""Builds, repeats, rejoins and imports routes that follow a fixed line."""

import secrets

from app.auth.principal import Principal
from app.billing.errors import PremiumRequiredError
from app.clock import get_current_time
from app.map_matching.errors import LineOffRoadError, LineTooLongError
from app.map_matching.matcher import match_line
from app.map_matching.observations import PLANNED_LINE, RECORDED_LINE
from app.practice.errors import (
    GpxEmptyError,
    GpxOffRoadError,
    GpxTooLongError,
    InstructorRequiredError,
    InvalidPolylineError,
    NoDifferentPracticeRouteError,
    PracticeRouteNotFoundError,
)
from app.practice.gpx import read_gpx
from app.practice.levels import LEVELS, ExposureLevel
from app.practice.loop_search import TRY_COUNT, find_loop
from app.practice.rejoin import find_rejoin_path
from app.practice.schemas import (
    ImportedRoute,
    PracticeRouteRequest,
    RejoinRouteRequest,
    RepeatRouteRequest,
)
from app.practice.validation import list_violations
from app.road_data.arrays import FloatArray
from app.road_data.graph import RoadGraph
from app.routing.errors import NoRouteError
from app.routing.licence import may_use_motorways
from app.routing.path import RoadPath
from app.routing.polyline import decode_polyline
from app.routing.route_builder import build_route
from app.routing.schemas import Route
from app.routing.service import DEFAULT_SPEED_MPS
from app.routing.snapping import snap_point

MIN_IMPORTED_LENGTH_M = 50


def plan_practice_route(
    graph: RoadGraph, request: PracticeRouteRequest, principal: Principal
) -> Route:
    level = _authorize_level(request, principal)
    # Raises OutsideCoverageError, which another start point nearby would not fix.
    snap_point(graph, request.origin)
    seed = secrets.randbits(31) if request.seed is None else request.seed
    previous_lines = [_decode_line(polyline) for polyline in request.previous_polylines]
    path = find_loop(graph, level, request.origin, seed, previous_lines)
    if path is None and previous_lines:
        raise NoDifferentPracticeRouteError(
            f"No loop differed from the last of previous_polylines in {TRY_COUNT} tries."
        )
    if path is None:
        raise PracticeRouteNotFoundError(
            f"No loop from origin met level {level.level} in {TRY_COUNT} tries."
        )
    return build_route(path, get_current_time())


def repeat_practice_route(
    graph: RoadGraph, request: RepeatRouteRequest, principal: Principal
) -> Route:
    """The roads may have changed since the loop was built, so it is validated again."""
    level = _authorize_level(request, principal)
    path = _match_polyline(graph, request.polyline)
    if path is None:
        raise PracticeRouteNotFoundError("polyline does not follow the current roads.")
    if violations := list_violations(path, level):
        raise PracticeRouteNotFoundError(
            f"polyline breaks level {level.level}: {', '.join(violations)}."
        )
    return build_route(path, get_current_time())


def rejoin_route(graph: RoadGraph, request: RejoinRouteRequest, principal: Principal) -> Route:
    """Premium is not checked: a subscription that lapses must not interrupt a drive."""
    line = _match_polyline(graph, request.remaining_polyline)
    if line is None:
        raise NoRouteError("remaining_polyline does not follow the current roads.")
    has_motorway = bool(line.is_motorway.any())
    if has_motorway:
        _authorize_motorway(principal, request.has_approved_instructor)
    origin = snap_point(graph, request.origin, request.heading_deg, allows_motorway=has_motorway)
    speed_mps = DEFAULT_SPEED_MPS if request.speed_mps is None else request.speed_mps
    path = find_rejoin_path(
        line,
        origin,
        speed_mps=None if request.heading_deg is None else speed_mps,
        level=None if request.level is None else LEVELS[request.level],
    )
    if path is None:
        raise NoRouteError("No road connects origin to remaining_polyline.")
    return build_route(path, get_current_time())


def import_gpx_route(
    graph: RoadGraph, content: bytes, principal: Principal, has_approved_instructor: bool
) -> ImportedRoute:
    line = read_gpx(content)
    try:
        path = match_line(graph, line.coordinates, RECORDED_LINE)
    except LineOffRoadError as error:
        raise GpxOffRoadError(str(error)) from None
    except LineTooLongError as error:
        raise GpxTooLongError(str(error)) from None
    if path.distances_m[-1] < MIN_IMPORTED_LENGTH_M:
        raise GpxEmptyError(f"The line covers less than {MIN_IMPORTED_LENGTH_M} m of road.")
    if path.is_motorway.any():
        _authorize_motorway(principal, has_approved_instructor)
    return ImportedRoute(name=line.name, route=build_route(path, get_current_time()))


def _authorize_level(
    request: PracticeRouteRequest | RepeatRouteRequest, principal: Principal
) -> ExposureLevel:
    level = LEVELS[request.level]
    if level.premium and not principal.is_premium:
        raise PremiumRequiredError(f"level {level.level} needs a premium subscription.")
    if level.allow_motorway:
        _authorize_motorway(principal, request.has_approved_instructor)
    return level


def _authorize_motorway(principal: Principal, has_approved_instructor: bool) -> None:
    if not may_use_motorways(principal.licence_type, has_approved_instructor):
        raise InstructorRequiredError(
            "A provisional licence needs has_approved_instructor for a route with a motorway."
        )


def _decode_line(polyline: str) -> FloatArray:
    try:
        return decode_polyline(polyline)
    except ValueError as error:
        raise InvalidPolylineError(f"{error}.") from None


def _match_polyline(graph: RoadGraph, polyline: str) -> RoadPath | None:
    try:
        return match_line(graph, _decode_line(polyline), PLANNED_LINE)
    except (LineOffRoadError, LineTooLongError):
        return None
