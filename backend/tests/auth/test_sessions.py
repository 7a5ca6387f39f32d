import secrets
from datetime import UTC, datetime

import jwt
import pytest

from app.auth.sessions import create_session_token, load_signing_key
from tests.api_helpers import get_error


@pytest.fixture
def get_profile(client):
    return lambda token: client.get("/profile", headers={"Authorization": f"Bearer {token}"})


@pytest.fixture
def claims(account):
    return jwt.decode(account.token, options={"verify_signature": False})


def test_token_signed_again_with_same_claims_is_accepted(get_profile, settings, claims):
    assert get_profile(jwt.encode(claims, load_signing_key(settings))).status_code == 200


@pytest.mark.parametrize("changes", [{"exp": 1}, {"aud": "another-api"}])
def test_token_with_invalid_claim_is_refused(get_profile, settings, claims, changes):
    token = jwt.encode(claims | changes, load_signing_key(settings))

    assert get_error(get_profile(token)) == (401, "unauthorized")


def test_cached_token_is_refused_once_expired(get_profile, account, claims, monkeypatch):
    get_profile(account.token).raise_for_status()
    expiry_time = datetime.fromtimestamp(claims["exp"], UTC)

    monkeypatch.setattr("app.auth.sessions.get_current_time", lambda: expiry_time)

    assert get_error(get_profile(account.token)) == (401, "unauthorized")


def test_token_signed_with_another_key_is_refused(get_profile, claims):
    token = jwt.encode(claims, jwt.Key.from_secret(secrets.token_bytes(32), "HS256"))

    assert get_error(get_profile(token)) == (401, "unauthorized")


def test_unsigned_token_is_refused(get_profile, claims):
    assert get_profile(jwt.encode(claims, None, "none")).status_code == 401


def test_malformed_token_is_refused(get_profile):
    assert get_profile("not.a.token").status_code == 401


def test_sign_out_revokes_token(client, account, get_profile):
    client.post("/auth/sign-out", headers=account.headers)

    assert get_error(get_profile(account.token)) == (401, "unauthorized")


def test_sign_out_keeps_other_devices_signed_in(client, account, get_profile, session, settings):
    other_device_token = create_session_token(session, settings, account.profile.id).token
    session.commit()

    client.post("/auth/sign-out", headers=account.headers)

    assert get_profile(other_device_token).status_code == 200
