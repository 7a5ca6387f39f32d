"""App Store subscriptions, through Apple's App Store Server Library."""

from collections.abc import Mapping
from dataclasses import dataclass
from datetime import UTC, datetime

from appstoreserverlibrary.api_client import APIError, APIException, AppStoreServerAPIClient
from appstoreserverlibrary.models.Environment import Environment
from appstoreserverlibrary.models.LastTransactionsItem import LastTransactionsItem
from appstoreserverlibrary.models.Status import Status
from appstoreserverlibrary.signed_data_verifier import (
    SignedDataVerifier,
    VerificationException,
    VerificationStatus,
)
from requests import RequestException

from app.billing.errors import InvalidProofError, StoreUnavailableError
from app.billing.gateway import SubscriptionStatus, parse_account_id, parse_product_id
from app.config import Settings

ENTITLED_STATUSES = (Status.ACTIVE, Status.BILLING_GRACE_PERIOD)
UNKNOWN_TRANSACTION_ERRORS = (
    APIError.ACCOUNT_NOT_FOUND,
    APIError.INVALID_TRANSACTION_ID,
    APIError.ORIGINAL_TRANSACTION_ID_NOT_FOUND,
    APIError.TRANSACTION_ID_NOT_FOUND,
)


@dataclass(frozen=True)
class AppStoreEndpoint:
    verifier: SignedDataVerifier
    api_client: AppStoreServerAPIClient


@dataclass(frozen=True)
class AppStoreGateway:
    """A reference is `<environment>:<original transaction id>`."""

    endpoints_by_environment: Mapping[str, AppStoreEndpoint]

    def resolve_proof(self, proof: str) -> str:
        for environment, endpoint in self.endpoints_by_environment.items():
            try:
                transaction = endpoint.verifier.verify_and_decode_signed_transaction(proof)
            except VerificationException as error:
                if error.status == VerificationStatus.INVALID_ENVIRONMENT:
                    continue
                if error.status == VerificationStatus.RETRYABLE_VERIFICATION_FAILURE:
                    raise StoreUnavailableError("Apple's OCSP service is unreachable.") from error
                raise InvalidProofError(f"proof failed with {error.status.name}.") from error
            return f"{environment}:{transaction.originalTransactionId}"
        raise InvalidProofError("proof is from an App Store environment that is not accepted.")

    def fetch_status(self, reference: str) -> SubscriptionStatus:
        """Ask Apple, because a signed transaction stays verifiable after a refund."""
        environment, transaction_id = reference.split(":")
        endpoint = self.endpoints_by_environment.get(environment)
        if endpoint is None:
            raise InvalidProofError(f"The {environment} environment is not accepted.")
        item = fetch_last_transaction(endpoint.api_client, transaction_id)
        try:
            transaction = endpoint.verifier.verify_and_decode_signed_transaction(
                item.signedTransactionInfo or ""
            )
        except VerificationException as error:
            raise StoreUnavailableError("The App Store's reply failed verification.") from error
        expires_ms = transaction.expiresDate
        return SubscriptionStatus(
            product_id=parse_product_id(transaction.productId),
            is_active=item.status in ENTITLED_STATUSES,
            expires_at=datetime.fromtimestamp(expires_ms / 1000, UTC) if expires_ms else None,
            account_id=parse_account_id(transaction.appAccountToken),
        )


def fetch_last_transaction(
    api_client: AppStoreServerAPIClient, transaction_id: str
) -> LastTransactionsItem:
    try:
        response = api_client.get_all_subscription_statuses(transaction_id)
    except APIException as error:
        if error.api_error in UNKNOWN_TRANSACTION_ERRORS:
            raise InvalidProofError("The App Store does not know the transaction.") from error
        raise StoreUnavailableError(f"The App Store returned {error.http_status_code}.") from error
    except RequestException as error:
        raise StoreUnavailableError("The App Store is unreachable.") from error
    for group in response.data or []:
        for item in group.lastTransactions or []:
            if item.originalTransactionId == transaction_id:
                return item
    raise InvalidProofError("The transaction is not for a subscription.")


def create_app_store_gateway(settings: Settings) -> AppStoreGateway | None:
    if not (
        settings.app_store_issuer_id
        and settings.app_store_key_id
        and settings.app_store_private_key_file
        and settings.app_store_root_certificate_file
    ):
        return None
    environments = [Environment.PRODUCTION]
    if settings.accept_sandbox_purchases:
        environments.append(Environment.SANDBOX)
    return AppStoreGateway(
        {
            environment.value: AppStoreEndpoint(
                SignedDataVerifier(
                    root_certificates=[settings.app_store_root_certificate_file.read_bytes()],
                    enable_online_checks=True,
                    environment=environment,
                    bundle_id=settings.app_bundle_id,
                    app_apple_id=settings.app_store_app_id,
                ),
                AppStoreServerAPIClient(
                    signing_key=settings.app_store_private_key_file.read_bytes(),
                    key_id=settings.app_store_key_id,
                    issuer_id=settings.app_store_issuer_id,
                    bundle_id=settings.app_bundle_id,
                    environment=environment,
                ),
            )
            for environment in environments
        }
    )
