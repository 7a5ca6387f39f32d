"""Kept apart from `dev.api`, so that the worker starts without importing the routing code."""

from app.billing.gateway import Store
from app.services import Integrations
from dev.app_store_stand_in import AppStoreStandIn
from dev.apple_id_stand_in import AppleIdStandIn


def create_stand_in_integrations(
    apple_id: AppleIdStandIn, app_store: AppStoreStandIn
) -> Integrations:
    return Integrations(apple_id.create_client(), {Store.APP_STORE: app_store.create_gateway()})
