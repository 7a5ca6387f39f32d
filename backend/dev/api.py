"""The production API, plus the stand-ins and the routes that the browser preview calls."""

import asyncio
from collections.abc import AsyncIterator
from contextlib import asynccontextmanager
from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Body, FastAPI
from fastapi.middleware.cors import CORSMiddleware
from fastapi.responses import FileResponse

from app.auth.schemas import AppleCredential
from app.billing.gateway import ProductId, Store
from app.billing.schemas import PurchaseProof
from app.errors import NotFoundError
from app.logs import configure_logging
from app.main import create_app
from app.road_data.dependencies import RoadDataDep
from dev.app_store_stand_in import AppStoreStandIn
from dev.apple_id_stand_in import AppleIdStandIn
from dev.integrations import create_stand_in_integrations
from dev.settings import LOOPBACK_HOST, DevSettings
from dev.smtp_catcher import SmtpCatcher
from dev.start_points import StartPoint, list_start_points

LOOPBACK_ORIGIN_PATTERN = r"http://(127\.0\.0\.1|localhost)(:\d+)?"


def create_dev_router(
    settings: DevSettings, apple_id: AppleIdStandIn, app_store: AppStoreStandIn
) -> APIRouter:
    catcher = SmtpCatcher()

    @asynccontextmanager
    async def run_smtp_catcher(_app: FastAPI) -> AsyncIterator[None]:
        loop = asyncio.get_running_loop()
        server = await loop.create_server(
            catcher.create_protocol, LOOPBACK_HOST, settings.smtp_port
        )
        yield
        server.close()

    router = APIRouter(prefix="/dev", include_in_schema=False, lifespan=run_smtp_catcher)

    @router.get("/emails/latest")
    async def get_latest_email(to: str | None = None) -> dict[str, str]:
        code = catcher.get_latest_code(to)
        if code is None:
            raise NotFoundError("No matching email has been received.")
        return {"code": code}

    @router.get("/map-features")
    async def get_map_features() -> FileResponse:
        return FileResponse(settings.map_features_path, media_type="application/geo+json")

    @router.get("/start-points")
    def get_start_points(road_data: RoadDataDep) -> list[StartPoint]:
        return list_start_points(road_data.manifest)

    @router.post("/store/purchases")
    def create_purchase(
        product_id: Annotated[ProductId, Body()], account_id: Annotated[UUID, Body()]
    ) -> PurchaseProof:
        purchase = app_store.create_purchase(product_id, account_id)
        return PurchaseProof(store=Store.APP_STORE, proof=app_store.sign_transaction(purchase))

    @router.post("/apple/identity")
    def create_apple_identity(
        nonce: Annotated[str, Body(min_length=1, max_length=256)],
        subject: Annotated[str, Body(pattern=r"^[!-~]{1,100}$")] = "preview-driver",
    ) -> AppleCredential:
        return apple_id.issue_credential(subject, nonce)

    return router


def create_dev_app() -> FastAPI:
    settings = DevSettings()
    configure_logging(settings.log_level)
    apple_id = AppleIdStandIn(settings.app_bundle_id)
    app_store = AppStoreStandIn(settings)
    app = create_app(settings, create_stand_in_integrations(apple_id, app_store))
    app.include_router(create_dev_router(settings, apple_id, app_store))
    app.add_middleware(
        CORSMiddleware,
        allow_origin_regex=LOOPBACK_ORIGIN_PATTERN,
        allow_methods=["*"],
        allow_headers=["*"],
        expose_headers=["Retry-After"],
    )
    return app
