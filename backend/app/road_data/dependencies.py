from typing import Annotated

from fastapi import Depends, Request
from fastapi.concurrency import run_in_threadpool

from app.road_data.store import RoadData, RoadDataStore


async def get_road_data(request: Request) -> RoadData:
    store: RoadDataStore = request.app.state.road_data_store
    return store.get_if_loaded() or await run_in_threadpool(store.get_current)


RoadDataDep = Annotated[RoadData, Depends(get_road_data)]
