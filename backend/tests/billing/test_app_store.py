from datetime import timedelta

import jwt
import pytest
from sqlmodel import select, update

from app.billing.gateway import ProductId, Store
from app.billing.models import Subscription
from app.clock import get_current_time
from app.task_queue import TaskName
from dev.certificate_chain import CertificateChain
from tests.api_helpers import get_error

OWNERSHIP_REFUSAL = (409, "purchase_owned_by_another_account")


@pytest.fixture
def integrations(apple_integrations):
    return apple_integrations


@pytest.fixture
def purchase(app_store, account):
    return app_store.create_purchase(ProductId.MONTHLY, account.profile.id)


@pytest.fixture
def proof(app_store, purchase):
    return app_store.sign_transaction(purchase)


@pytest.fixture
def verify_proof(client, account):
    return lambda proof, caller=account: client.post(
        "/billing/verify", json={"store": "app_store", "proof": proof}, headers=caller.headers
    )


@pytest.fixture
def is_premium(client, account):
    def is_premium(caller=account):
        return client.get("/profile", headers=caller.headers).json()["is_premium"]

    return is_premium


@pytest.fixture
def run_recheck(session, run_task):
    def run_recheck(time_since_verification=timedelta(days=1)):
        now = get_current_time()
        values = {"next_check_at": now, "verified_at": now - time_since_verification}
        session.exec(update(Subscription).values(values))
        session.commit()
        run_task(TaskName.RECHECK_SUBSCRIPTIONS)

    return run_recheck


def test_valid_proof_grants_premium(verify_proof, proof, is_premium):
    entitlement = verify_proof(proof).json()

    assert (entitlement["product_id"], is_premium()) == (ProductId.MONTHLY, True)


def test_entitlement_is_empty_without_purchase(signed_in_client):
    assert signed_in_client.get("/billing/entitlement").json() == {
        "is_premium": False,
        "store": None,
        "product_id": None,
        "expires_at": None,
    }


def test_restore_returns_same_entitlement(verify_proof, proof):
    assert verify_proof(proof).json() == verify_proof(proof).json()


def test_proof_from_another_chain_is_refused(verify_proof, proof):
    payload = jwt.decode(proof, options={"verify_signature": False})

    forged_proof = CertificateChain(seed=b"untrusted").sign_payload(payload)

    assert get_error(verify_proof(forged_proof)) == (400, "invalid_proof")


@pytest.mark.parametrize(
    "claims",
    [
        {"bundleId": "com.example.other"},
        {"environment": "Xcode"},
        {"originalTransactionId": "1"},
    ],
    ids=str,
)
def test_proof_with_invalid_claim_is_refused(verify_proof, app_store, purchase, claims):
    response = verify_proof(app_store.sign_transaction(purchase, **claims))

    assert get_error(response) == (400, "invalid_proof")


def test_malformed_proof_is_refused(verify_proof):
    assert get_error(verify_proof("not a proof")) == (400, "invalid_proof")


def test_expired_purchase_grants_nothing(verify_proof, app_store, purchase, proof):
    app_store.update_purchase(purchase, expires_at=get_current_time())

    assert verify_proof(proof).json()["is_premium"] is False


def test_proof_from_before_refund_grants_nothing(verify_proof, app_store, purchase, proof):
    app_store.update_purchase(purchase, is_refunded=True)

    assert verify_proof(proof).json()["is_premium"] is False


def test_proof_of_another_account_is_refused(verify_proof, proof, other_account):
    assert get_error(verify_proof(proof, other_account)) == OWNERSHIP_REFUSAL


def test_purchase_without_account_binds_to_first_account(verify_proof, app_store, other_account):
    proof = app_store.sign_transaction(app_store.create_purchase(ProductId.ANNUAL, None))
    verify_proof(proof).raise_for_status()

    assert get_error(verify_proof(proof, other_account)) == OWNERSHIP_REFUSAL


def test_purchase_of_deleted_account_can_be_restored(
    client, verify_proof, proof, account, other_account
):
    verify_proof(proof)
    client.delete("/account", headers=account.headers)

    assert verify_proof(proof, other_account).json()["is_premium"] is True


def test_subscribing_again_from_new_account_moves_premium(
    verify_proof, app_store, purchase, proof, is_premium, other_account
):
    verify_proof(proof)
    app_store.update_purchase(purchase, account_id=other_account.profile.id)

    verify_proof(proof, other_account)

    assert (is_premium(), is_premium(other_account)) == (False, True)


def test_store_outage_is_reported(verify_proof, app_store, proof):
    app_store.is_available = False

    assert get_error(verify_proof(proof)) == (503, "store_unavailable")


def test_verification_is_rate_limited(verify_proof, proof, settings):
    settings.billing_rate_limit = "1/minute"
    verify_proof(proof)

    assert get_error(verify_proof(proof)) == (429, "rate_limited")


def test_check_is_scheduled_at_expiry(session, verify_proof, app_store, purchase, proof):
    app_store.update_purchase(purchase, expires_at=get_current_time() + timedelta(hours=2))

    verify_proof(proof)

    subscription = session.exec(select(Subscription)).one()
    assert subscription.next_check_at == subscription.expires_at


def test_long_expired_purchase_is_not_checked_again(
    session, verify_proof, app_store, purchase, proof
):
    app_store.update_purchase(purchase, expires_at=get_current_time() - timedelta(days=61))

    verify_proof(proof)

    assert session.exec(select(Subscription)).one().next_check_at is None


@pytest.mark.parametrize(
    "changes", [{"is_refunded": True}, {"expires_at": get_current_time()}], ids=["refund", "expiry"]
)
def test_recheck_removes_ended_premium(
    verify_proof, app_store, purchase, proof, run_recheck, is_premium, changes
):
    verify_proof(proof)
    app_store.update_purchase(purchase, **changes)

    run_recheck()

    assert is_premium() is False


def test_recheck_continues_after_unexpected_error(
    verify_proof, app_store, purchase, proof, run_recheck, is_premium, other_account, session
):
    session.add(
        Subscription(
            store=Store.APP_STORE,
            reference="malformed",
            user_id=other_account.profile.id,
            product_id=ProductId.MONTHLY,
        )
    )
    session.commit()
    verify_proof(proof)
    app_store.update_purchase(purchase, is_refunded=True)

    run_recheck()

    assert is_premium() is False


def test_recheck_restores_premium_after_late_renewal(
    verify_proof, app_store, purchase, proof, run_recheck, is_premium
):
    app_store.update_purchase(purchase, expires_at=get_current_time())
    verify_proof(proof)
    app_store.update_purchase(purchase)

    run_recheck()

    assert is_premium() is True


@pytest.mark.parametrize(("outage_days", "expected_is_premium"), [(6, True), (8, False)])
def test_premium_lasts_seven_days_of_store_outage(
    verify_proof, app_store, proof, run_recheck, is_premium, outage_days, expected_is_premium
):
    verify_proof(proof)
    app_store.is_available = False

    run_recheck(timedelta(days=outage_days))

    assert is_premium() is expected_is_premium
