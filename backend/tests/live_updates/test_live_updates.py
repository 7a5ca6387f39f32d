from contextlib import contextmanager

import pytest
from fastapi import WebSocketDisconnect
from fastapi.testclient import TestClient

from app.auth.sessions import create_session_token
from app.live_updates import hub, router
from app.live_updates.schemas import CloseCode
from app.main import create_app
from tests.api_helpers import build_drive, build_place


@contextmanager
def open_socket(client, token):
    with client.websocket_connect("/live-updates") as websocket:
        websocket.send_json({"token": token})
        assert websocket.receive_json() == {"type": "ready"}
        yield websocket


def receive_close_code(websocket):
    with pytest.raises(WebSocketDisconnect) as disconnect:
        websocket.receive_json()
    return disconnect.value.code


@pytest.mark.parametrize(
    ("method", "path", "body", "expected_resource"),
    [
        ("PATCH", "/profile", {"avoid_traffic": True}, "profile"),
        ("POST", "/places", build_place(), "places"),
        ("POST", "/drives", build_drive(), "drives"),
        ("POST", "/drives", build_drive(exposure_level=1), "completions"),
    ],
)
def test_write_is_announced(signed_in_client, account, method, path, body, expected_resource):
    with open_socket(signed_in_client, account.token) as websocket:
        signed_in_client.request(method, path, json=body)

        assert websocket.receive_json() == {"type": "changed", "resource": expected_resource}


def test_write_to_another_api_instance_is_announced(client, account, settings):
    with (
        TestClient(create_app(settings)) as other_instance,
        open_socket(client, account.token) as websocket,
    ):
        other_instance.post("/places", json=build_place(), headers=account.headers)

        assert websocket.receive_json()["resource"] == "places"


def test_write_of_another_account_is_not_announced(client, account, other_account):
    with open_socket(client, account.token) as websocket:
        client.post("/drives", json=build_drive(), headers=other_account.headers)
        client.post("/places", json=build_place(), headers=account.headers)

        assert websocket.receive_json()["resource"] == "places"


def test_sign_out_closes_socket(signed_in_client, account):
    with open_socket(signed_in_client, account.token) as websocket:
        signed_in_client.post("/auth/sign-out")

        assert receive_close_code(websocket) == CloseCode.UNAUTHORIZED


def test_account_deletion_closes_socket(signed_in_client, account):
    with open_socket(signed_in_client, account.token) as websocket:
        signed_in_client.delete("/account")

        assert receive_close_code(websocket) == CloseCode.ACCOUNT_DELETED


def test_token_of_deleted_account_closes_new_socket(signed_in_client, account):
    signed_in_client.delete("/account")

    with signed_in_client.websocket_connect("/live-updates") as websocket:
        websocket.send_json({"token": account.token})

        assert receive_close_code(websocket) == CloseCode.ACCOUNT_DELETED


def test_sign_out_keeps_socket_of_other_device(client, account, session, settings):
    other_token = create_session_token(session, settings, account.profile.id).token
    session.commit()

    with open_socket(client, account.token) as websocket:
        client.post("/auth/sign-out", headers={"Authorization": f"Bearer {other_token}"})
        client.post("/places", json=build_place(), headers=account.headers)

        assert websocket.receive_json()["resource"] == "places"


def test_oldest_socket_is_closed_past_account_limit(client, account, monkeypatch):
    monkeypatch.setattr(hub, "MAX_SUBSCRIBERS_PER_ACCOUNT", 1)

    with open_socket(client, account.token) as oldest_socket, open_socket(client, account.token):
        assert receive_close_code(oldest_socket) == CloseCode.TRY_AGAIN_LATER


def test_invalid_token_closes_socket(client):
    with client.websocket_connect("/live-updates") as websocket:
        websocket.send_json({"token": "invalid"})

        assert receive_close_code(websocket) == CloseCode.UNAUTHORIZED


@pytest.mark.parametrize("frame", [{"text": "{"}, {"text": "{}"}, {"bytes": b"{}"}], ids=str)
def test_malformed_first_message_closes_socket(client, frame):
    with client.websocket_connect("/live-updates") as websocket:
        websocket.send({"type": "websocket.receive", **frame})

        assert receive_close_code(websocket) == CloseCode.PROTOCOL_VIOLATION


def test_silent_client_is_disconnected(client, monkeypatch):
    monkeypatch.setattr(router, "AUTHENTICATION_TIMEOUT_S", 0.01)

    with client.websocket_connect("/live-updates") as websocket:
        assert receive_close_code(websocket) == CloseCode.PROTOCOL_VIOLATION


def test_redis_outage_closes_socket(redis_proxy, client, account):
    with open_socket(client, account.token) as websocket, redis_proxy.simulate_outage():
        assert receive_close_code(websocket) == CloseCode.TRY_AGAIN_LATER


def test_updates_resume_after_redis_outage(redis_proxy, signed_in_client, account):
    with open_socket(signed_in_client, account.token) as websocket, redis_proxy.simulate_outage():
        receive_close_code(websocket)

    with open_socket(signed_in_client, account.token) as websocket:
        signed_in_client.post("/places", json=build_place())

        assert websocket.receive_json()["resource"] == "places"
