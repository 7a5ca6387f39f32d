import asyncio

from fastapi import APIRouter

from app.auth.dependencies import PrincipalDep
from app.road_data.dependencies import RoadDataDep
from app.routing.schemas import Coverage, Route, RouteRequest
from app.routing.service import plan_route

router = APIRouter(tags=["routing"])


@router.post("/route")
async def create_route(
    request: RouteRequest, principal: PrincipalDep, road_data: RoadDataDep
) -> Route:
    """Plan a drive. Errors: `outside_coverage`, `no_route`, `no_route_without_motorways`."""
    # Not a sync endpoint, so that it runs in the executor that `manage_resources` bounds.
    return await asyncio.to_thread(plan_route, road_data, request, principal.licence_type)


@router.get("/route/coverage")
def get_coverage(_principal: PrincipalDep, road_data: RoadDataDep) -> Coverage:
    return road_data.manifest.coverage
