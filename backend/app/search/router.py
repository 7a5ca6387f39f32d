from typing import Annotated

from fastapi import APIRouter, Depends, Query

from app.auth.dependencies import get_current_profile
from app.database import SessionDep
from app.road_data.dependencies import RoadDataDep
from app.search import service
from app.search.schemas import PlacePrediction, PlaceSearchParameters

router = APIRouter(prefix="/places", tags=["search"], dependencies=[Depends(get_current_profile)])


@router.get("/search")
def search_places(
    parameters: Annotated[PlaceSearchParameters, Query()],
    road_data: RoadDataDep,
    session: SessionDep,
) -> list[PlacePrediction]:
    """List up to 10 places that match `q`, best first. `lat` and `lng` favour nearby places."""
    return service.search_places(session, road_data.version_id, parameters.q, parameters.origin)
