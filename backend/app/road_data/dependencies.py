from typing import Annotated

from fastapi import Depends, Request

from app.road_data.store import RoadData, RoadDataStore


def get_road_data(request: Request) -> RoadData:
    store: RoadDataStore = request.app.state.road_data_store
    return store.get_current()


RoadDataDep = Annotated[RoadData, Depends(get_road_data)]
