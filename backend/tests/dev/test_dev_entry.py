import socket

import pytest

from app.auth.mail import send_sign_in_email
from app.billing.gateway import ProductId
from dev.api import create_dev_app
from dev.prerequisites import (
    MissingPrerequisiteError,
    require_database,
    require_free_port,
    require_redis,
)
from dev.processes import find_free_port
from dev.settings import DevSettings


@pytest.fixture
def app(settings, monkeypatch):
    settings.smtp_port = find_free_port()
    monkeypatch.setattr("dev.api.DevSettings", lambda: settings)
    monkeypatch.setattr("dev.api.configure_logging", lambda level: None)
    return create_dev_app()


def test_latest_email_returns_caught_code(client, settings):
    send_sign_in_email(settings, "driver@example.com", "012345")

    response = client.get("/dev/emails/latest", params={"to": "Driver@example.com"})

    assert response.json() == {"code": "012345"}


def test_latest_email_is_not_found_before_delivery(client):
    assert client.get("/dev/emails/latest").status_code == 404


def test_dev_purchase_is_accepted(signed_in_client, account):
    body = {"product_id": ProductId.ANNUAL, "account_id": str(account.profile.id)}
    proof = signed_in_client.post("/dev/store/purchases", json=body).json()

    assert signed_in_client.post("/billing/verify", json=proof).json()["is_premium"] is True


def test_dev_apple_identity_is_accepted(client):
    credential = client.post("/dev/apple/identity", json={"nonce": "nonce"}).json()

    assert client.post("/auth/apple", json=credential).status_code == 200


@pytest.mark.parametrize(
    ("origin", "is_allowed"), [("http://127.0.0.1:5173", True), ("https://example.com", False)]
)
def test_only_loopback_origin_is_allowed(client, origin, is_allowed):
    response = client.get("/dev/emails/latest", headers={"Origin": origin})

    assert ("Access-Control-Allow-Origin" in response.headers) is is_allowed


def test_servers_with_one_database_have_separate_task_queues(settings):
    key_prefixes = {
        DevSettings(token_secret=settings.token_secret, smtp_port=smtp_port).redis_key_prefix
        for smtp_port in (8025, 8026)
    }

    assert len(key_prefixes) == 2


def test_missing_database_is_named_in_one_line(tmp_path):
    with pytest.raises(MissingPrerequisiteError, match=r"\APostgreSQL is unavailable.*\Z"):
        require_database(f"postgresql:///steadyway?host={tmp_path}")


def test_missing_redis_is_named_in_one_line(tmp_path):
    with pytest.raises(MissingPrerequisiteError, match=r"\ARedis is unavailable.*\Z"):
        require_redis(f"unix://{tmp_path}/redis.sock")


def test_busy_port_names_its_variable():
    with (
        socket.create_server(("127.0.0.1", 0)) as server,
        pytest.raises(MissingPrerequisiteError, match="API_PORT"),
    ):
        require_free_port(server.getsockname()[1], "API_PORT")
