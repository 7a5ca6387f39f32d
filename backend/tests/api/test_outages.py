import pytest

from dev.motorway_network import BRACKENFORD_POINT, START_POINT
from tests.api_helpers import build_place, get_error

UNAVAILABLE = (503, "service_unavailable")


def test_database_outage_is_reported_as_retryable(signed_in_client, simulate_database_outage):
    signed_in_client.get("/places")

    with simulate_database_outage():
        response = signed_in_client.get("/places")

    assert get_error(response) == UNAVAILABLE
    assert "Retry-After" in response.headers


def test_first_request_after_database_restart_succeeds(signed_in_client, simulate_database_outage):
    signed_in_client.get("/places")
    with simulate_database_outage():
        pass

    assert signed_in_client.get("/places").status_code == 200


def test_write_succeeds_during_redis_outage(redis_proxy, signed_in_client):
    with redis_proxy.simulate_outage():
        assert signed_in_client.post("/places", json=build_place()).status_code == 200


def test_flood_is_refused_during_redis_outage(redis_proxy, signed_in_client, settings):
    settings.account_rate_limit = "1/minute"

    with redis_proxy.simulate_outage():
        status_codes = [signed_in_client.get("/profile").status_code for _ in range(2)]

    assert status_codes == [200, 429]


def test_code_request_fails_during_redis_outage(redis_proxy, client):
    with redis_proxy.simulate_outage():
        response = client.post("/auth/email/request", json={"email": "driver@example.com"})

    assert get_error(response) == UNAVAILABLE


def test_first_code_request_after_redis_restart_succeeds(redis_proxy, client):
    client.post("/auth/email/request", json={"email": "driver@example.com"})
    with redis_proxy.simulate_outage():
        pass

    response = client.post("/auth/email/request", json={"email": "driver@example.com"})

    assert response.status_code == 202


@pytest.mark.usefixtures("redis_proxy", "served_road_data")
def test_route_succeeds_during_redis_outage(redis_proxy, signed_in_client):
    body = {
        "origin": START_POINT.model_dump(),
        "destination": BRACKENFORD_POINT.model_dump(),
        "avoid_motorways": False,
        "avoid_traffic": False,
    }

    with redis_proxy.simulate_outage():
        assert signed_in_client.post("/route", json=body).status_code == 200


@pytest.mark.usefixtures("served_road_data")
def test_health_succeeds_when_dependencies_are_ready(client):
    assert client.get("/health").json() == {"status": "ok"}


def test_health_fails_without_road_data(client):
    assert client.get("/health").status_code == 503


@pytest.mark.usefixtures("redis_proxy", "served_road_data")
def test_health_fails_during_redis_outage(redis_proxy, client):
    with redis_proxy.simulate_outage():
        assert get_error(client.get("/health")) == UNAVAILABLE
