import jwt
import pytest
from cryptography.hazmat.primitives.asymmetric import rsa
from sqlmodel import select

from app.auth.models import AppleRefreshToken
from app.task_queue import TaskName
from tests.api_helpers import get_error

SUBJECT = "001234.abcdef"
NONCE = "nonce"
REFUSAL = (401, "invalid_apple_credential")


@pytest.fixture
def integrations(apple_integrations):
    return apple_integrations


@pytest.fixture
def credential(apple_id):
    return apple_id.issue_credential(SUBJECT, NONCE)


@pytest.fixture
def sign_in(client):
    return lambda credential, **changes: client.post(
        "/auth/apple", json=credential.model_dump() | changes
    )


@pytest.fixture
def apple_account_headers(sign_in, credential):
    return {"Authorization": f"Bearer {sign_in(credential).json()['token']}"}


def test_sign_in_creates_account_without_email(client, apple_account_headers):
    assert client.get("/profile", headers=apple_account_headers).json()["email"] is None


def test_same_subject_reaches_same_account(sign_in, apple_id):
    first_response, second_response = (
        sign_in(apple_id.issue_credential(SUBJECT, NONCE)) for _ in range(2)
    )

    assert first_response.json()["account_id"] == second_response.json()["account_id"]


def test_different_subjects_reach_different_accounts(sign_in, apple_id):
    first_response, second_response = (
        sign_in(apple_id.issue_credential(subject, NONCE)) for subject in "ab"
    )

    assert first_response.json()["account_id"] != second_response.json()["account_id"]


@pytest.mark.parametrize(
    "claims", [{"aud": "com.example.other"}, {"iss": "https://example.com"}, {"exp": 1}]
)
def test_token_with_invalid_claim_is_refused(sign_in, apple_id, claims):
    assert get_error(sign_in(apple_id.issue_credential(SUBJECT, NONCE, **claims))) == REFUSAL


def test_token_signed_with_another_key_is_refused(sign_in, credential):
    token = jwt.decode_complete(credential.identity_token, options={"verify_signature": False})
    key = jwt.Key.load(rsa.generate_private_key(65537, 2048), "RS256")

    forged_token = jwt.encode(token["payload"], key, headers=token["header"])

    assert get_error(sign_in(credential, identity_token=forged_token)) == REFUSAL


def test_wrong_nonce_is_refused(sign_in, credential):
    assert get_error(sign_in(credential, nonce="another nonce")) == REFUSAL


def test_replayed_credential_is_refused(sign_in, credential):
    sign_in(credential)

    assert get_error(sign_in(credential)) == REFUSAL


def test_authorization_code_of_another_user_is_refused(sign_in, apple_id, credential):
    other_code = apple_id.issue_credential("another subject", NONCE).authorization_code

    assert get_error(sign_in(credential, authorization_code=other_code)) == REFUSAL


def test_apple_outage_is_reported(sign_in, apple_id, credential):
    apple_id.is_available = False

    assert get_error(sign_in(credential)) == (503, "apple_sign_in_unavailable")


def test_refused_client_secret_is_logged(sign_in, apple_id, credential, caplog):
    apple_id.forced_error_code = "invalid_client"

    sign_in(credential)

    assert "/auth/token returned invalid_client" in caplog.text


@pytest.mark.usefixtures("apple_account_headers")
def test_refresh_token_is_stored_encrypted(session, apple_id):
    (refresh_token,) = apple_id.live_refresh_tokens

    row = session.exec(select(AppleRefreshToken)).one()

    assert refresh_token.encode() not in row.encrypted_token


@pytest.mark.usefixtures("apple_account_headers")
def test_token_of_existing_account_is_not_revoked(apple_id, run_task):
    run_task(TaskName.REVOKE_APPLE_TOKENS)

    assert len(apple_id.live_refresh_tokens) == 1


def test_account_deletion_revokes_token(
    client, session, apple_id, apple_account_headers, enqueued_tasks, run_task
):
    client.delete("/account", headers=apple_account_headers)

    run_task(*enqueued_tasks.pop())

    assert apple_id.live_refresh_tokens == set()
    assert session.exec(select(AppleRefreshToken)).all() == []


def test_revocation_is_retried_after_apple_outage(
    client, apple_id, apple_account_headers, run_task
):
    client.delete("/account", headers=apple_account_headers)
    apple_id.is_available = False
    run_task(TaskName.REVOKE_APPLE_TOKENS)
    apple_id.is_available = True

    run_task(TaskName.REVOKE_APPLE_TOKENS)

    assert apple_id.live_refresh_tokens == set()


def test_token_is_kept_when_apple_refuses_revocation(
    client, session, apple_id, apple_account_headers, run_task
):
    client.delete("/account", headers=apple_account_headers)
    apple_id.forced_error_code = "invalid_grant"

    run_task(TaskName.REVOKE_APPLE_TOKENS)

    assert len(session.exec(select(AppleRefreshToken)).all()) == 1
