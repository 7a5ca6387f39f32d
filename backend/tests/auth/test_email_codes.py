from concurrent.futures import ThreadPoolExecutor
from datetime import timedelta

import pytest
from sqlmodel import select, update

from app.auth.dependencies import get_client_key
from app.auth.models import EmailCode
from app.clock import get_current_time
from app.task_queue import TaskName
from tests.api_helpers import get_error

EMAIL = "driver@example.com"


@pytest.fixture
def request_code(client, enqueued_tasks):
    def request_code(email=EMAIL):
        client.post("/auth/email/request", json={"email": email}).raise_for_status()
        return enqueued_tasks[-1][-1]

    return request_code


@pytest.fixture
def verify_code(client):
    return lambda code, email=EMAIL: client.post(
        "/auth/email/verify", json={"email": email, "code": code}
    )


def get_wrong_code(code):
    return f"{(int(code) + 1) % 1_000_000:06d}"


def expire_codes(session):
    session.exec(update(EmailCode).values(expires_at=get_current_time()))
    session.commit()


def test_verify_code_returns_token_for_new_account(client, request_code, verify_code):
    token = verify_code(request_code()).json()["token"]

    profile = client.get("/profile", headers={"Authorization": f"Bearer {token}"}).json()

    assert (profile["email"], profile["onboarding_done"]) == (EMAIL, False)


def test_verify_code_ignores_case_and_spaces_in_address(create_account, request_code, verify_code):
    account = create_account(email=EMAIL)

    response = verify_code(request_code("  Driver@Example.COM "), "DRIVER@example.com\n")

    assert response.json()["account_id"] == str(account.profile.id)


def test_verify_code_ignores_spaces_in_code(request_code, verify_code):
    code = request_code()

    assert verify_code(f" {code[:3]} {code[3:]}\n").status_code == 200


def test_verify_code_rejects_wrong_code(request_code, verify_code):
    assert get_error(verify_code(get_wrong_code(request_code()))) == (400, "invalid_code")


def test_verify_code_rejects_code_of_another_address(request_code, verify_code):
    assert verify_code(request_code(), "other@example.com").status_code == 400


def test_verify_code_rejects_used_code(request_code, verify_code):
    code = request_code()
    verify_code(code)

    assert get_error(verify_code(code)) == (400, "code_expired")


def test_verify_code_rejects_expired_code(session, request_code, verify_code):
    code = request_code()
    expire_codes(session)

    assert get_error(verify_code(code)) == (400, "code_expired")


def test_verify_code_accepts_fifth_attempt(request_code, verify_code):
    code = request_code()
    for _ in range(4):
        verify_code(get_wrong_code(code))

    assert verify_code(code).status_code == 200


def test_verify_code_rejects_correct_code_after_five_failures(request_code, verify_code):
    code = request_code()
    for _ in range(5):
        verify_code(get_wrong_code(code))

    assert get_error(verify_code(code)) == (400, "too_many_attempts")


def test_concurrent_verifications_succeed_once(request_code, verify_code):
    with ThreadPoolExecutor(8) as executor:
        responses = list(executor.map(verify_code, [request_code()] * 8))

    assert sorted(response.status_code for response in responses) == [200] + [400] * 7


def test_concurrent_guesses_get_five_attempts(request_code, verify_code):
    with ThreadPoolExecutor(12) as executor:
        responses = list(executor.map(verify_code, [get_wrong_code(request_code())] * 12))

    assert [response.json()["code"] for response in responses].count("invalid_code") == 5


def test_request_code_replaces_locked_code(request_code, verify_code):
    locked_code = request_code()
    for _ in range(5):
        verify_code(get_wrong_code(locked_code))

    assert verify_code(request_code()).status_code == 200


def test_codes_differ_between_requests(request_code):
    assert len({request_code() for _ in range(5)}) > 1


def test_code_expires_after_ten_minutes(session, request_code):
    start_time = get_current_time()
    request_code()

    issue_time = session.exec(select(EmailCode)).one().expires_at - timedelta(minutes=10)

    assert start_time <= issue_time <= get_current_time()


def test_code_and_address_are_stored_hashed(session, request_code):
    code = request_code()

    stored_values = session.exec(select(EmailCode)).one().model_dump().values()

    assert {code, EMAIL}.isdisjoint(stored_values)


def test_request_code_reply_is_same_for_existing_account(client, account):
    existing_response, unknown_response = (
        client.post("/auth/email/request", json={"email": email})
        for email in (account.profile.email, EMAIL)
    )

    assert existing_response.status_code == unknown_response.status_code == 202
    assert existing_response.content == unknown_response.content


@pytest.mark.parametrize(
    "email", ["", "driver", "a@b", "a@example.com\r\nBcc: b@example.com", "a\x00@example.com"]
)
def test_request_code_rejects_malformed_address(client, email):
    response = client.post("/auth/email/request", json={"email": email})

    assert get_error(response) == (422, "invalid_request")


def test_request_code_is_limited_per_address(client, request_code):
    for _ in range(5):
        request_code()

    response = client.post("/auth/email/request", json={"email": EMAIL.upper()})

    assert get_error(response) == (429, "rate_limited")
    assert 0 < int(response.headers["Retry-After"]) <= 15 * 60


def test_request_code_is_limited_per_client(client, settings, request_code):
    settings.sign_in_rate_limit = "2/minute"
    request_code("first@example.com")
    request_code("second@example.com")

    response = client.post("/auth/email/request", json={"email": "third@example.com"})

    assert get_error(response) == (429, "rate_limited")


@pytest.mark.parametrize(
    ("host", "expected_key"),
    [
        ("192.0.2.1", "192.0.2.1"),
        ("::ffff:192.0.2.1", "192.0.2.1"),
        ("2001:db8:1:2:3:4:5:6", "2001:db8:1:2::/64"),
    ],
)
def test_client_key_identifies_one_subscriber(host, expected_key):
    assert get_client_key(host) == expected_key


def test_purge_deletes_only_expired_codes(session, request_code, run_task):
    request_code("expired@example.com")
    expire_codes(session)
    request_code()

    run_task(TaskName.PURGE_EXPIRED_ROWS)

    assert session.exec(select(EmailCode)).one().expires_at > get_current_time()
