from typing import Annotated

from fastapi import APIRouter, Depends, Form, UploadFile

from app.auth.dependencies import PrincipalDep
from app.geo import Latitude, Longitude, Point
from app.practice import service
from app.practice.availability import list_availability
from app.practice.schemas import (
    ImportedRoute,
    LevelAvailability,
    PracticeRouteRequest,
    RejoinRouteRequest,
    RepeatRouteRequest,
)
from app.road_data.dependencies import RoadDataDep
from app.routing.schemas import Route
from app.services import ServicesDep

router = APIRouter(prefix="/route", tags=["practice"])


def limit_practice_requests(principal: PrincipalDep, services: ServicesDep) -> None:
    """Apply the lower limit of the endpoints that search for or match a whole route."""
    services.rate_limiter.consume(
        services.settings.practice_rate_limit, f"practice:{principal.user_id}"
    )


RATE_LIMITED = [Depends(limit_practice_requests)]


@router.post("/practice", dependencies=RATE_LIMITED)
def create_practice_route(
    request: PracticeRouteRequest, principal: PrincipalDep, road_data: RoadDataDep
) -> Route:
    """Build a loop within a level's limits.

    Errors: `premium_required`, `instructor_required`, `outside_coverage`, `invalid_polyline`,
    `practice_route_not_found`, `no_different_practice_route`.
    """
    return service.plan_practice_route(road_data.graph, request, principal)


@router.post("/practice/repeat", dependencies=RATE_LIMITED)
def repeat_practice_route(
    request: RepeatRouteRequest, principal: PrincipalDep, road_data: RoadDataDep
) -> Route:
    """Rebuild an earlier loop, if it still meets its level.

    Errors: `premium_required`, `instructor_required`, `invalid_polyline`,
    `practice_route_not_found`.
    """
    return service.repeat_practice_route(road_data.graph, request, principal)


@router.get("/practice/availability", dependencies=RATE_LIMITED)
def list_level_availability(
    lat: Latitude, lng: Longitude, _principal: PrincipalDep, road_data: RoadDataDep
) -> list[LevelAvailability]:
    """Say for each level whether its roads are within a round trip of an approximate point."""
    return list_availability(road_data.graph, Point(lat=lat, lng=lng))


@router.post("/rejoin")
def rejoin_route(
    request: RejoinRouteRequest, principal: PrincipalDep, road_data: RoadDataDep
) -> Route:
    """Route back onto a practice loop or an imported route, and along it to its end.

    Errors: `instructor_required`, `invalid_polyline`, `outside_coverage`, `no_route`.
    """
    return service.rejoin_route(road_data.graph, request, principal)


@router.post("/import", dependencies=RATE_LIMITED)
def import_route(
    file: UploadFile,
    principal: PrincipalDep,
    road_data: RoadDataDep,
    has_approved_instructor: Annotated[bool, Form()] = False,
) -> ImportedRoute:
    """Match a GPX 1.0 or 1.1 track or route to the roads.

    Errors: `gpx_invalid`, `gpx_bad_encoding`, `gpx_empty`, `gpx_has_entities`, `gpx_too_large`,
    `gpx_too_many_points`, `gpx_too_long`, `gpx_off_road`, `instructor_required`.
    """
    return service.import_gpx_route(
        road_data.graph, file.file.read(), principal, has_approved_instructor
    )
