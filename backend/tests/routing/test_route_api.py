import pytest

from app.geo import Point
from app.routing.snapping import snap_point
from dev.motorway_network import CRESTHAVEN_POINT, SERVICES_POINT, START_POINT

BODY = {
    "origin": START_POINT.model_dump(),
    "destination": CRESTHAVEN_POINT.model_dump(),
    "avoid_motorways": False,
    "avoid_traffic": False,
    "route_preference": "fastest",
}


def test_route_is_returned_with_steps_from_depart_to_arrive(served_road_data, signed_in_client):
    steps = signed_in_client.post("/route", json=BODY).json()["steps"]

    assert (steps[0]["maneuver"], steps[-1]["maneuver"]) == ("depart", "arrive")


def test_licence_type_comes_from_the_profile(served_road_data, client, create_account):
    learner = create_account(licence_type="provisional")

    response = client.post("/route", json=BODY, headers=learner.headers)

    assert response.json()["motorway_m"] == 0


@pytest.mark.parametrize(
    ("changes", "expected_code"),
    [
        ({"destination": {"lat": 48.85, "lng": 2.35}}, "outside_coverage"),
        ({"origin": {"lat": 90, "lng": -180}}, "outside_coverage"),
        (
            {"destination": SERVICES_POINT.model_dump(), "avoid_motorways": True},
            "no_route_without_motorways",
        ),
    ],
)
def test_unroutable_trip_has_its_error_code(
    served_road_data, signed_in_client, changes, expected_code
):
    response = signed_in_client.post("/route", json=BODY | changes)

    assert (response.status_code, response.json()["code"]) == (422, expected_code)


@pytest.mark.parametrize(
    "changes",
    [
        {"origin": {"lat": 91, "lng": 0}},
        {"heading_deg": -1},
        {"departure_time": "2027-01-11T08:00:00"},
        {"departure_time": "9999-12-31T23:59:59Z"},
        {"departure_time": "0001-01-01T00:00:00+10:00"},
    ],
)
def test_malformed_request_names_its_field(served_road_data, signed_in_client, changes):
    response = signed_in_client.post("/route", json=BODY | changes)

    assert response.status_code == 422
    assert next(iter(changes)) in response.json()["message"]


def test_route_is_unavailable_before_an_import(signed_in_client):
    response = signed_in_client.post("/route", json=BODY)

    assert (response.status_code, response.json()["code"]) == (503, "road_data_unavailable")


def test_coverage_center_is_on_a_road(served_road_data, signed_in_client):
    center = Point(**signed_in_client.get("/route/coverage").json()["center"])

    assert snap_point(served_road_data.graph, center).distance_m < 1


def test_coverage_names_the_largest_settlement(island_road_data):
    assert island_road_data.manifest.coverage.name == "Newport"
