"""Google Play subscriptions, through the Play Developer API's `purchases.subscriptionsv2`."""

import re
from dataclasses import dataclass
from datetime import datetime

import requests
from google.auth.exceptions import GoogleAuthError
from google.auth.transport.requests import AuthorizedSession
from google.oauth2.service_account import Credentials
from pydantic import AliasPath, BaseModel, ConfigDict, Field, ValidationError
from pydantic.alias_generators import to_camel

from app.billing.errors import InvalidProofError, StoreUnavailableError
from app.billing.gateway import SubscriptionStatus, parse_account_id, parse_product_id
from app.clock import get_current_time
from app.config import Settings

API_URL = "https://androidpublisher.googleapis.com/androidpublisher/v3"
API_SCOPE = "https://www.googleapis.com/auth/androidpublisher"
REQUEST_TIMEOUT_S = 5
# The token becomes a URL path segment, so it must hold no separator and not be a dot segment.
PURCHASE_TOKEN_PATTERN = re.compile(r"[\w-][\w.-]{0,1999}", re.ASCII)
UNKNOWN_TOKEN_STATUS_CODES = (400, 404, 410)
RENEWING_STATES = ("SUBSCRIPTION_STATE_ACTIVE", "SUBSCRIPTION_STATE_IN_GRACE_PERIOD")


class LineItem(BaseModel):
    model_config = ConfigDict(alias_generator=to_camel)

    product_id: str
    expiry_time: datetime | None = None


class SubscriptionPurchase(BaseModel):
    model_config = ConfigDict(alias_generator=to_camel)

    subscription_state: str
    acknowledgement_state: str | None = None
    line_items: list[LineItem] = Field(min_length=1)
    test_purchase: dict[str, object] | None = None
    account_id: str | None = Field(
        default=None,
        validation_alias=AliasPath("externalAccountIdentifiers", "obfuscatedExternalAccountId"),
    )

    @property
    def current_line_item(self) -> LineItem:
        """A deferred plan change adds an item that has no expiry time until it starts."""
        return max(
            self.line_items,
            key=lambda item: item.expiry_time.timestamp() if item.expiry_time else 0,
        )

    @property
    def is_active(self) -> bool:
        if self.subscription_state == "SUBSCRIPTION_STATE_CANCELED":
            expiry_time = self.current_line_item.expiry_time
            return expiry_time is not None and expiry_time > get_current_time()
        return self.subscription_state in RENEWING_STATES


@dataclass(frozen=True)
class GooglePlayGateway:
    """A reference is the purchase token."""

    http_session: requests.Session
    package_name: str
    accept_test_purchases: bool
    api_url: str = API_URL

    def resolve_proof(self, proof: str) -> str:
        if not PURCHASE_TOKEN_PATTERN.fullmatch(proof):
            raise InvalidProofError("proof is not a Google Play purchase token.")
        return proof

    def fetch_status(self, reference: str) -> SubscriptionStatus:
        purchase = self._fetch_purchase(reference)
        if purchase.test_purchase is not None and not self.accept_test_purchases:
            raise InvalidProofError("Test purchases are not accepted.")
        line_item = purchase.current_line_item
        product_id = parse_product_id(line_item.product_id)
        # Google refunds a purchase that is not acknowledged within three days.
        if purchase.is_active and purchase.acknowledgement_state == "ACKNOWLEDGEMENT_STATE_PENDING":
            self._acknowledge_purchase(product_id, reference)
        return SubscriptionStatus(
            product_id=product_id,
            is_active=purchase.is_active,
            expires_at=line_item.expiry_time,
            account_id=parse_account_id(purchase.account_id),
        )

    def _fetch_purchase(self, token: str) -> SubscriptionPurchase:
        response = self._send_request("GET", f"subscriptionsv2/tokens/{token}")
        if response.status_code in UNKNOWN_TOKEN_STATUS_CODES:
            raise InvalidProofError("Google Play does not know the purchase token.")
        if not response.ok:
            raise StoreUnavailableError(f"Google Play returned {response.status_code}.")
        try:
            return SubscriptionPurchase.model_validate_json(response.content)
        except ValidationError as error:
            raise StoreUnavailableError("Google Play's reply is malformed.") from error

    def _acknowledge_purchase(self, product_id: str, token: str) -> None:
        path = f"subscriptions/{product_id}/tokens/{token}:acknowledge"
        response = self._send_request("POST", path)
        if not response.ok:
            raise StoreUnavailableError(f"The acknowledgement returned {response.status_code}.")

    def _send_request(self, method: str, path: str) -> requests.Response:
        url = f"{self.api_url}/applications/{self.package_name}/purchases/{path}"
        try:
            return self.http_session.request(method, url, timeout=REQUEST_TIMEOUT_S)
        except (requests.RequestException, GoogleAuthError) as error:
            raise StoreUnavailableError("Google Play is unreachable.") from error


def create_google_play_gateway(settings: Settings) -> GooglePlayGateway | None:
    if settings.google_play_service_account_file is None:
        return None
    credentials = Credentials.from_service_account_file(  # type: ignore[no-untyped-call]
        settings.google_play_service_account_file, scopes=[API_SCOPE]
    )
    return GooglePlayGateway(
        http_session=AuthorizedSession(credentials),  # type: ignore[no-untyped-call]
        package_name=settings.app_bundle_id,
        accept_test_purchases=settings.accept_sandbox_purchases,
    )
