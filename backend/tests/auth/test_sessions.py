import secrets
from datetime import timedelta

import jwt
import pytest
from sqlmodel import select

from app.auth.models import AuthSession
from app.auth.sessions import create_session_token, load_signing_key
from app.clock import get_current_time
from app.task_queue import TaskName
from tests.api_helpers import get_error


@pytest.fixture
def get_profile(client):
    return lambda token: client.get("/profile", headers={"Authorization": f"Bearer {token}"})


@pytest.fixture
def claims(account):
    return jwt.decode(account.token, options={"verify_signature": False})


@pytest.fixture
def set_elapsed_days(monkeypatch):
    def set_elapsed_days(day_count):
        current_time = get_current_time() + timedelta(days=day_count)
        monkeypatch.setattr("app.auth.sessions.get_current_time", lambda: current_time)

    return set_elapsed_days


def test_token_signed_again_with_same_claims_is_accepted(get_profile, settings, claims):
    assert get_profile(jwt.encode(claims, load_signing_key(settings))).status_code == 200


def test_token_for_another_audience_is_refused(get_profile, settings, claims):
    token = jwt.encode(claims | {"aud": "another-api"}, load_signing_key(settings))

    assert get_error(get_profile(token)) == (401, "unauthorized")


def test_session_expires_after_a_year_without_use(get_profile, account, set_elapsed_days):
    get_profile(account.token).raise_for_status()

    set_elapsed_days(365)

    assert get_error(get_profile(account.token)) == (401, "unauthorized")


def test_session_in_use_outlasts_a_year(get_profile, account, set_elapsed_days):
    set_elapsed_days(300)
    get_profile(account.token).raise_for_status()

    set_elapsed_days(600)

    assert get_profile(account.token).status_code == 200


def test_exp_claim_does_not_end_a_current_session(get_profile, settings, claims):
    past_time = get_current_time() - timedelta(days=1)
    token = jwt.encode(claims | {"exp": past_time}, load_signing_key(settings))

    assert get_profile(token).status_code == 200


def test_recent_session_is_not_renewed(get_profile, account, set_elapsed_days, session):
    initial_expiry_time = session.exec(select(AuthSession.expires_at)).one()
    set_elapsed_days(6)

    get_profile(account.token).raise_for_status()

    assert session.exec(select(AuthSession.expires_at)).one() == initial_expiry_time


@pytest.mark.usefixtures("other_account")
def test_purge_deletes_only_idle_sessions(
    get_profile, account, set_elapsed_days, session, run_task
):
    set_elapsed_days(300)
    get_profile(account.token).raise_for_status()
    set_elapsed_days(400)

    run_task(TaskName.PURGE_EXPIRED_ROWS)

    assert session.exec(select(AuthSession.user_id)).all() == [account.profile.id]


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
