"""A stand-in for the App Store. Its state is in Redis, so the API and the worker share it."""

import secrets
from datetime import datetime, timedelta
from uuid import UUID

from appstoreserverlibrary.api_client import APIError, APIException, AppStoreServerAPIClient
from appstoreserverlibrary.models.Environment import Environment
from appstoreserverlibrary.models.LastTransactionsItem import LastTransactionsItem
from appstoreserverlibrary.models.Status import Status
from appstoreserverlibrary.models.StatusResponse import StatusResponse
from appstoreserverlibrary.models.SubscriptionGroupIdentifierItem import (
    SubscriptionGroupIdentifierItem,
)
from appstoreserverlibrary.signed_data_verifier import SignedDataVerifier
from pydantic import BaseModel, Field

from app.billing.app_store import AppStoreEndpoint, AppStoreGateway
from app.billing.gateway import ProductId
from app.clock import get_current_time
from app.config import Settings
from app.redis_client import create_redis_client
from dev.certificate_chain import CertificateChain

ENVIRONMENT = Environment.SANDBOX
BILLING_PERIODS = {ProductId.MONTHLY: timedelta(days=30), ProductId.ANNUAL: timedelta(days=365)}


class Purchase(BaseModel):
    transaction_id: str = Field(default_factory=lambda: str(secrets.randbelow(10**16)))
    product_id: ProductId
    account_id: UUID | None
    expires_at: datetime
    is_refunded: bool = False

    @property
    def status(self) -> Status:
        if self.is_refunded:
            return Status.REVOKED
        return Status.ACTIVE if self.expires_at > get_current_time() else Status.EXPIRED


def create_api_exception(status_code: int, api_error: APIError) -> APIException:
    # mypy derives the signature from the attrs fields, not from the class's own initialiser.
    return APIException(status_code, api_error.value)  # type: ignore[call-arg, arg-type]


class AppStoreStandIn(AppStoreServerAPIClient):
    """Replaces only the API client. Its proofs go through Apple's real verifier."""

    def __init__(self, settings: Settings) -> None:
        # The parent's initialiser only loads credentials for Apple's servers.
        self.is_available = True
        self._bundle_id = settings.app_bundle_id
        self._chain = CertificateChain(seed=settings.token_secret.get_secret_value().encode())
        self._redis = create_redis_client(settings.redis_url)
        self._purchases_key = f"{settings.redis_key_prefix}:app-store-stand-in"

    def create_gateway(self) -> AppStoreGateway:
        verifier = SignedDataVerifier(
            root_certificates=[self._chain.root_certificate],
            enable_online_checks=False,
            environment=ENVIRONMENT,
            bundle_id=self._bundle_id,
        )
        return AppStoreGateway({ENVIRONMENT.value: AppStoreEndpoint(verifier, self)})

    def create_purchase(self, product_id: ProductId, account_id: UUID | None) -> Purchase:
        expires_at = get_current_time() + BILLING_PERIODS[product_id]
        purchase = Purchase(product_id=product_id, account_id=account_id, expires_at=expires_at)
        return self.update_purchase(purchase)

    def update_purchase(self, purchase: Purchase, **changes: object) -> Purchase:
        purchase = purchase.model_copy(update=changes)
        self._redis.hset(self._purchases_key, purchase.transaction_id, purchase.model_dump_json())
        return purchase

    def sign_transaction(self, purchase: Purchase, **claims: object) -> str:
        """Return the proof that StoreKit would give the app. `claims` override its fields."""
        default_claims: dict[str, object] = {
            "transactionId": purchase.transaction_id,
            "originalTransactionId": purchase.transaction_id,
            "bundleId": self._bundle_id,
            "productId": purchase.product_id.value,
            "type": "Auto-Renewable Subscription",
            "environment": ENVIRONMENT.value,
            "signedDate": int(get_current_time().timestamp() * 1000),
            "expiresDate": int(purchase.expires_at.timestamp() * 1000),
        }
        if purchase.account_id is not None:
            default_claims["appAccountToken"] = str(purchase.account_id)
        return self._chain.sign_payload(default_claims | claims)

    def get_all_subscription_statuses(
        self, any_transaction_id: str, status: list[Status] | None = None
    ) -> StatusResponse:
        if not self.is_available:
            raise create_api_exception(500, APIError.GENERAL_INTERNAL_RETRYABLE)
        purchase_json = self._redis.hget(self._purchases_key, any_transaction_id)
        if purchase_json is None:
            raise create_api_exception(404, APIError.TRANSACTION_ID_NOT_FOUND)
        purchase = Purchase.model_validate_json(purchase_json)
        item = LastTransactionsItem(
            status=purchase.status,
            originalTransactionId=purchase.transaction_id,
            signedTransactionInfo=self.sign_transaction(purchase),
        )
        return StatusResponse(data=[SubscriptionGroupIdentifierItem(lastTransactions=[item])])
