"""The Google Play gateway against a local stand-in for Google's OAuth and Play endpoints."""

import dataclasses
import json
from threading import Thread

import pytest
from cryptography.hazmat.primitives.serialization import Encoding, NoEncryption, PrivateFormat
from werkzeug import Request, Response
from werkzeug.serving import make_server

from app.billing.gateway import ProductId, Store
from app.billing.google_play import create_google_play_gateway
from app.services import Integrations
from dev.apple_id_stand_in import get_signing_key
from tests.api_helpers import get_error

PURCHASE_TOKEN = "abc.AO-J1Oy_123"
PURCHASES_PATH = "/applications/uk.steadyway.app/purchases"
ACKNOWLEDGEMENT_PATH = f"/subscriptions/{ProductId.ANNUAL}/tokens/{PURCHASE_TOKEN}:acknowledge"
FUTURE_TIME = "2100-01-01T00:00:00.123456789Z"
PAST_TIME = "2020-01-01T00:00:00Z"


class GooglePlayStandIn:
    def __init__(self, account_id):
        self.is_available = True
        self.purchase = {
            "subscriptionState": "SUBSCRIPTION_STATE_ACTIVE",
            "acknowledgementState": "ACKNOWLEDGEMENT_STATE_PENDING",
            "externalAccountIdentifiers": {"obfuscatedExternalAccountId": str(account_id)},
            "lineItems": [{"productId": ProductId.ANNUAL, "expiryTime": FUTURE_TIME}],
        }

    def handle_request(self, request):
        if not self.is_available:
            return {}, 503
        if request.path == "/token":
            return {"access_token": "access-token", "expires_in": 3600}, 200
        if request.headers.get("Authorization") != "Bearer access-token":
            return {}, 401
        operation = f"{request.method} {request.path.removeprefix(PURCHASES_PATH)}"
        if operation == f"GET /subscriptionsv2/tokens/{PURCHASE_TOKEN}":
            return self.purchase, 200
        if operation == f"POST {ACKNOWLEDGEMENT_PATH}":
            self.purchase["acknowledgementState"] = "ACKNOWLEDGEMENT_STATE_ACKNOWLEDGED"
            return {}, 200
        return {}, 400


@pytest.fixture
def google_play(account):
    return GooglePlayStandIn(account.profile.id)


@pytest.fixture
def google_url(google_play):
    @Request.application
    def serve_request(request):
        body, status_code = google_play.handle_request(request)
        return Response(json.dumps(body), status_code, mimetype="application/json")

    server = make_server("127.0.0.1", 0, serve_request)
    Thread(target=server.serve_forever, args=(0.01,), daemon=True).start()
    yield f"http://127.0.0.1:{server.port}"
    server.shutdown()


@pytest.fixture
def integrations(settings, google_url, tmp_path):
    private_key = get_signing_key().private_bytes(Encoding.PEM, PrivateFormat.PKCS8, NoEncryption())
    service_account = {
        "client_email": "billing@example.com",
        "private_key": private_key.decode(),
        "token_uri": f"{google_url}/token",
    }
    settings.google_play_service_account_file = tmp_path / "service-account.json"
    settings.google_play_service_account_file.write_text(json.dumps(service_account))
    gateway = dataclasses.replace(create_google_play_gateway(settings), api_url=google_url)
    return Integrations(apple_id=None, store_gateways={Store.GOOGLE_PLAY: gateway})


@pytest.fixture
def verify_proof(client, account):
    return lambda proof=PURCHASE_TOKEN, caller=account: client.post(
        "/billing/verify", json={"store": "google_play", "proof": proof}, headers=caller.headers
    )


@pytest.mark.parametrize(
    ("state", "expiry_time", "expected_is_premium"),
    [
        ("ACTIVE", FUTURE_TIME, True),
        ("IN_GRACE_PERIOD", FUTURE_TIME, True),
        ("CANCELED", FUTURE_TIME, True),
        ("CANCELED", PAST_TIME, False),
        ("EXPIRED", PAST_TIME, False),
        ("ON_HOLD", PAST_TIME, False),
        ("PAUSED", FUTURE_TIME, False),
        ("PENDING", None, False),
        ("PENDING_PURCHASE_CANCELED", None, False),
    ],
)
def test_state_decides_premium(verify_proof, google_play, state, expiry_time, expected_is_premium):
    google_play.purchase["subscriptionState"] = f"SUBSCRIPTION_STATE_{state}"
    google_play.purchase["lineItems"][0]["expiryTime"] = expiry_time

    assert verify_proof().json()["is_premium"] is expected_is_premium


def test_active_purchase_is_acknowledged(verify_proof, google_play):
    verify_proof()

    assert google_play.purchase["acknowledgementState"] == "ACKNOWLEDGEMENT_STATE_ACKNOWLEDGED"


def test_pending_purchase_is_not_acknowledged(verify_proof, google_play):
    google_play.purchase["subscriptionState"] = "SUBSCRIPTION_STATE_PENDING"

    verify_proof()

    assert google_play.purchase["acknowledgementState"] == "ACKNOWLEDGEMENT_STATE_PENDING"


@pytest.mark.parametrize("proof", ["unknown", "..", f"x/../{PURCHASE_TOKEN}", "a?b"])
def test_invalid_token_is_refused(verify_proof, proof):
    assert get_error(verify_proof(proof)) == (400, "invalid_proof")


@pytest.mark.parametrize(
    "fields", [{"testPurchase": {}}, {"lineItems": [{"productId": "other"}]}], ids=str
)
def test_unaccepted_purchase_is_refused(verify_proof, google_play, fields):
    google_play.purchase |= fields

    assert get_error(verify_proof()) == (400, "invalid_proof")


def test_token_of_another_account_is_refused(verify_proof, other_account):
    response = verify_proof(caller=other_account)

    assert get_error(response) == (409, "purchase_owned_by_another_account")


def test_store_outage_is_reported(verify_proof, google_play):
    verify_proof()
    google_play.is_available = False

    assert get_error(verify_proof()) == (503, "store_unavailable")
