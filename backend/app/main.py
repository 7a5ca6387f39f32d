"""The API application. Serve it with `uvicorn --factory app.main:create_production_app`."""

import asyncio
import gc
from collections.abc import AsyncIterator
from concurrent.futures import ThreadPoolExecutor
from contextlib import asynccontextmanager

from fastapi import FastAPI

from app import health
from app.account.router import router as account_router
from app.auth.router import router as auth_router
from app.billing.router import router as billing_router
from app.config import Settings
from app.drives.router import router as drives_router
from app.error_handlers import register_error_handlers
from app.errors import ErrorResponse
from app.live_updates.hub import LiveUpdateHub
from app.live_updates.router import router as live_updates_router
from app.logs import configure_logging
from app.middleware.access_log import AccessLogMiddleware
from app.middleware.body_limits import BodyLimitMiddleware
from app.middleware.concurrency_limit import ConcurrencyLimitMiddleware
from app.places.router import router as places_router
from app.practice.router import router as practice_router
from app.profiles.router import router as profiles_router
from app.road_data.store import RoadDataStore
from app.routing.router import router as routing_router
from app.search.router import router as search_router
from app.services import Integrations, create_services

# At the default, the objects of requests in progress trigger a collection every few requests.
GC_ALLOCATION_THRESHOLD = 5000


@asynccontextmanager
async def manage_resources(app: FastAPI) -> AsyncIterator[None]:
    # Authentication and routing run here, through `asyncio.to_thread`. In FastAPI's pool of
    # 40 threads, a backlog of them contends for the GIL and so lowers the throughput.
    executor = ThreadPoolExecutor(app.state.settings.executor_thread_count)
    asyncio.get_running_loop().set_default_executor(executor)
    yield
    await app.state.live_update_hub.close()
    app.state.services.close_connections()


def create_api() -> FastAPI:
    """Declare the routes. This needs no settings, so it can generate the OpenAPI document."""
    app = FastAPI(
        title="Steadyway API",
        version="1.0.0",
        lifespan=manage_resources,
        docs=None,
        redirect_slashes=False,
        # Spans and log records would carry URLs, request values and exception messages.
        telemetry={"tracing": False, "logs": False, "metrics": False},
        generate_unique_id_function=lambda route: route.name,
        responses={
            "4XX": {"model": ErrorResponse, "description": "The request was refused."},
            "5XX": {"model": ErrorResponse, "description": "The request can be retried."},
        },
    )
    register_error_handlers(app)
    app.include_router(health.router)
    app.include_router(auth_router)
    app.include_router(profiles_router)
    app.include_router(search_router)
    app.include_router(places_router)
    app.include_router(routing_router)
    app.include_router(practice_router)
    app.include_router(drives_router)
    app.include_router(billing_router)
    app.include_router(account_router)
    app.include_router(live_updates_router)
    return app


def create_app(settings: Settings, integrations: Integrations | None = None) -> FastAPI:
    app = create_api()
    app.state.settings = settings
    app.state.road_data_store = RoadDataStore(settings.road_data_directory)
    app.state.services = create_services(settings, integrations)
    app.state.live_update_hub = LiveUpdateHub(settings.redis_url, settings.redis_key_prefix)
    app.add_middleware(BodyLimitMiddleware)
    app.add_middleware(ConcurrencyLimitMiddleware, max_requests=settings.max_concurrent_requests)
    app.add_middleware(AccessLogMiddleware)
    return app


def create_production_app() -> FastAPI:
    settings = Settings()
    configure_logging(settings.log_level)
    app = create_app(settings)
    # Otherwise each full collection scans every imported module, and stalls all requests.
    gc.freeze()
    gc.set_threshold(GC_ALLOCATION_THRESHOLD)
    return app
