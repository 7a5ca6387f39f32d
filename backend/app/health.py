"""The readiness check."""

from typing import Literal

from fastapi import APIRouter
from pydantic import BaseModel
from redis import RedisError
from sqlmodel import select

from app.errors import ServiceUnavailableError
from app.request_session import SessionDep
from app.road_data.dependencies import RoadDataDep
from app.services import ServicesDep

router = APIRouter(tags=["health"])


class Health(BaseModel):
    status: Literal["ok"]


@router.get("/health")
def get_health(session: SessionDep, services: ServicesDep, _road_data: RoadDataDep) -> Health:
    """Succeed once the database, Redis and the road data are ready."""
    session.exec(select(1))
    try:
        services.redis.ping()
    except RedisError as error:
        raise ServiceUnavailableError("Redis is unavailable.") from error
    return Health(status="ok")
