"""The long-lived objects that endpoints and tasks share."""

from collections.abc import Mapping
from concurrent.futures import ThreadPoolExecutor
from dataclasses import dataclass
from typing import Annotated

from fastapi import Depends
from fastapi.requests import HTTPConnection
from redis import Redis
from sqlalchemy import Engine

from app.auth.apple_id import AppleIdClient, create_apple_id_client
from app.billing.app_store import create_app_store_gateway
from app.billing.gateway import Store, StoreGateway
from app.billing.google_play import create_google_play_gateway
from app.config import Settings
from app.database import add_tcp_timeouts, create_database_engine, create_lookup_engine
from app.live_updates.publisher import LiveUpdatePublisher
from app.rate_limits import RateLimiter
from app.redis_client import create_redis_client
from app.task_queue import TaskQueue


@dataclass(frozen=True)
class Integrations:
    """Clients for Apple and Google. One that has no settings is absent."""

    apple_id: AppleIdClient | None
    store_gateways: Mapping[Store, StoreGateway]


@dataclass(frozen=True)
class Services:
    settings: Settings
    integrations: Integrations
    engine: Engine
    lookup_engine: Engine
    search_executor: ThreadPoolExecutor
    redis: Redis
    rate_limiter: RateLimiter
    live_updates: LiveUpdatePublisher
    task_queue: TaskQueue

    def close_connections(self) -> None:
        self.redis.close()
        self.engine.dispose()
        self.lookup_engine.dispose()


def create_integrations(settings: Settings) -> Integrations:
    gateways = {
        Store.APP_STORE: create_app_store_gateway(settings),
        Store.GOOGLE_PLAY: create_google_play_gateway(settings),
    }
    return Integrations(
        apple_id=create_apple_id_client(settings),
        store_gateways={store: gateway for store, gateway in gateways.items() if gateway},
    )


def create_services(settings: Settings, integrations: Integrations | None = None) -> Services:
    """Build the services without connecting, so that a process starts during an outage."""
    redis = create_redis_client(settings.redis_url)
    database_url = add_tcp_timeouts(settings.database_url)
    return Services(
        settings=settings,
        integrations=integrations or create_integrations(settings),
        engine=create_database_engine(database_url),
        # One connection for each thread of the default executor and of `search_executor`.
        lookup_engine=create_lookup_engine(database_url, 2 * settings.executor_thread_count),
        search_executor=ThreadPoolExecutor(settings.executor_thread_count),
        redis=redis,
        rate_limiter=RateLimiter(redis, settings.redis_key_prefix),
        live_updates=LiveUpdatePublisher(redis, settings.redis_key_prefix),
        task_queue=TaskQueue(settings),
    )


async def get_services(connection: HTTPConnection) -> Services:
    services: Services = connection.app.state.services
    return services


ServicesDep = Annotated[Services, Depends(get_services)]
