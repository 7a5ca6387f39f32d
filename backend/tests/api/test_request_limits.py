import asyncio
import json

import httpx
import pytest
from fastapi.testclient import TestClient

from app.main import create_app
from app.middleware.body_limits import DEFAULT_MAX_BODY_BYTES, MEBIBYTE
from tests.api_helpers import build_drive, build_place, get_error

JSON_HEADERS = {"Content-Type": "application/json"}


@pytest.fixture
def post_json_text(signed_in_client):
    return lambda path, content: signed_in_client.post(path, content=content, headers=JSON_HEADERS)


@pytest.mark.parametrize(
    ("path", "byte_count"),
    [
        ("/auth/email/request", DEFAULT_MAX_BODY_BYTES + 1),
        ("/drives", MEBIBYTE + 1),
        ("/route/import", 6 * MEBIBYTE),
    ],
)
def test_oversized_body_is_refused(post_json_text, path, byte_count):
    assert get_error(post_json_text(path, b" " * byte_count)) == (413, "request_too_large")


def test_oversized_chunked_body_is_refused(post_json_text):
    chunks = (b" " * DEFAULT_MAX_BODY_BYTES for _ in range(2))

    assert get_error(post_json_text("/places", chunks)) == (413, "request_too_large")


def test_stalled_body_is_refused(app, monkeypatch):
    monkeypatch.setattr("app.middleware.body_limits.BODY_IDLE_TIMEOUT_S", 0.01)

    async def generate_stalled_body():
        yield b"{"
        await asyncio.Event().wait()

    client = httpx.AsyncClient(transport=httpx.ASGITransport(app), base_url="http://testserver")
    response = asyncio.run(client.post("/places", content=generate_stalled_body()))

    assert get_error(response) == (408, "request_timeout")


def test_drive_with_longest_polyline_is_accepted(signed_in_client):
    drive = build_drive(practice_polyline="\\" * 400_000)

    assert signed_in_client.post("/drives", json=drive).status_code == 200


@pytest.mark.parametrize(
    "body",
    [
        pytest.param("[" * 400_000 + "]" * 400_000, id="deep"),
        pytest.param(json.dumps([[]] * 200_000), id="wide"),
        pytest.param(
            json.dumps(["\u2200", *[[]] * 1000], ensure_ascii=False).encode("utf-16"), id="UTF-16"
        ),
    ],
)
def test_json_with_too_many_values_is_refused(post_json_text, body):
    assert get_error(post_json_text("/drives", body)) == (400, "malformed_request")


def test_json_punctuation_inside_text_is_not_counted(signed_in_client):
    drive = build_drive(note='"[{,' * 125, practice_polyline="[{" * 1000)

    assert signed_in_client.post("/drives", json=drive).status_code == 200


@pytest.mark.parametrize("body", [b"", b"{", b"[]", b"null", b"\xff\xfe\xfd", b"9" * 5000], ids=len)
def test_malformed_json_is_refused(post_json_text, body):
    status_code, code = get_error(post_json_text("/places", body))

    assert (status_code, code) in {(400, "malformed_request"), (422, "invalid_request")}


@pytest.mark.parametrize(
    "latitude", [float("nan"), float("inf"), 90.1, 10**400], ids=["nan", "inf", "90.1", "huge"]
)
def test_invalid_coordinate_is_refused(post_json_text, latitude):
    response = post_json_text("/places", json.dumps(build_place(lat=latitude)))

    assert get_error(response) == (422, "invalid_request")


def test_validation_message_is_bounded(signed_in_client):
    body = {f"{index:0200d}": 1 for index in range(200)}

    assert len(signed_in_client.patch("/profile", json=body).content) < 1000


def test_unknown_field_with_lone_surrogate_is_refused(signed_in_client):
    response = signed_in_client.patch("/profile", content='{"\\ud83d": 1}', headers=JSON_HEADERS)

    assert get_error(response) == (422, "invalid_request")


def test_unknown_path_has_error_body(client):
    assert get_error(client.get("/unknown")) == (404, "not_found")


def test_flood_from_one_account_is_refused(signed_in_client, settings):
    settings.account_rate_limit = "3/minute"

    status_codes = [signed_in_client.get("/profile").status_code for _ in range(4)]

    assert status_codes == [200, 200, 200, 429]


def test_flood_does_not_affect_another_account(signed_in_client, settings, other_account):
    settings.account_rate_limit = "1/minute"
    signed_in_client.get("/profile")

    assert signed_in_client.get("/profile", headers=other_account.headers).status_code == 200


def test_request_beyond_concurrency_limit_is_refused(settings, account):
    settings.max_concurrent_requests = 1
    app = create_app(settings)

    @app.get("/nested")
    def send_nested_request():
        return client.get("/profile", headers=account.headers).status_code

    with TestClient(app) as client:
        assert client.get("/nested").json() == 503


def test_finished_request_is_not_counted_against_concurrency_limit(settings, account):
    settings.max_concurrent_requests = 1

    with TestClient(create_app(settings)) as client:
        client.get("/profile", headers=account.headers)

        assert client.get("/profile", headers=account.headers).status_code == 200
