"""The interface that both app stores are used through."""

from dataclasses import dataclass
from datetime import datetime
from enum import StrEnum
from typing import Protocol
from uuid import UUID

from app.billing.errors import InvalidProofError


class Store(StrEnum):
    APP_STORE = "app_store"
    GOOGLE_PLAY = "google_play"


class ProductId(StrEnum):
    MONTHLY = "uk.steadyway.premium.monthly"
    ANNUAL = "uk.steadyway.premium.annual"


@dataclass(frozen=True)
class SubscriptionStatus:
    product_id: ProductId
    is_active: bool
    expires_at: datetime | None
    account_id: UUID | None
    """The account named at purchase. None for a purchase made outside the app."""


class StoreGateway(Protocol):
    """Both methods raise `InvalidProofError` or `StoreUnavailableError`."""

    def resolve_proof(self, proof: str) -> str:
        """Return the store's stable reference to the subscription that `proof` is for."""
        ...

    def fetch_status(self, reference: str) -> SubscriptionStatus: ...


def parse_product_id(value: str | None) -> ProductId:
    if value is None or value not in ProductId:
        raise InvalidProofError("proof is not for a Steadyway subscription.")
    return ProductId(value)


def parse_account_id(value: str | None) -> UUID | None:
    try:
        return UUID(value) if value else None
    except ValueError as error:
        raise InvalidProofError("The account id in proof is not a UUID.") from error
