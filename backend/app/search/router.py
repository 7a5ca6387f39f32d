from typing import Annotated

from fastapi import APIRouter, Depends, Query
from fastapi.concurrency import run_in_threadpool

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

    # A sync endpoint would take a second trip to the thread pool, to validate its response.
    return await run_in_threadpool(run_search)
