import asyncio
from typing import Annotated

from fastapi import APIRouter, Depends, Query

from app.auth.dependencies import get_principal
from app.road_data.dependencies import RoadDataDep
from app.search import service
from app.search.schemas import PlacePrediction, PlaceSearchParameters
from app.services import ServicesDep

router = APIRouter(prefix="/places", tags=["search"], dependencies=[Depends(get_principal)])


@router.get("/search")
async def search_places(
    parameters: Annotated[PlaceSearchParameters, Query()],
    road_data: RoadDataDep,
    services: ServicesDep,
) -> list[PlacePrediction]:
    """List up to 10 places that match `q`, best first. `lat` and `lng` favour nearby places."""

    def run_search() -> list[PlacePrediction]:
        with services.lookup_engine.connect() as connection:
            return service.search_places(
                connection, road_data.version_id, parameters.q, parameters.origin
            )

    # In an executor of its own, so that slow searches cannot delay authentication or a reroute.
    return await asyncio.get_running_loop().run_in_executor(services.search_executor, run_search)
