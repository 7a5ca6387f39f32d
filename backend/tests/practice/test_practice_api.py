import pytest

from app.practice.gpx import MAX_FILE_BYTES
from app.profiles.schemas import LicenceType
from app.road_data.geometry import compute_bearings_deg
from app.routing.polyline import decode_polyline, encode_polyline
from dev.motorway_network import CRESTHAVEN_POINT, START_POINT
from tests.api_helpers import get_error
from tests.lines import format_track

pytestmark = pytest.mark.usefixtures("served_road_data")

ORIGIN = START_POINT.model_dump()
OFF_ROAD_POINTS = [(45.0, 14.0), (45.01, 14.0)]


@pytest.fixture
def post_json(client):
    return lambda path, account, **body: client.post(path, json=body, headers=account.headers)


@pytest.fixture
def premium_account(create_account):
    return create_account(is_premium=True)


@pytest.fixture
def learner(create_account):
    return create_account(is_premium=True, licence_type=LicenceType.PROVISIONAL)


@pytest.fixture
def build_loop(post_json, premium_account):
    def build_loop(level):
        response = post_json("/route/practice", premium_account, level=level, origin=ORIGIN, seed=1)
        return response.raise_for_status().json()

    return build_loop


@pytest.fixture
def import_file(client):
    def import_file(account, text, **fields):
        files = {"file": ("route.gpx", text.encode())}
        return client.post("/route/import", files=files, data=fields, headers=account.headers)

    return import_file


def build_rejoin_body(driven_route, index, remaining_route, level):
    """Place a moving car at point `index` of `driven_route`."""
    points = decode_polyline(driven_route["polyline"])[index : index + 2]
    lat, lng = points.mean(axis=0).tolist()
    return {
        "origin": {"lat": lat, "lng": lng},
        "heading_deg": float(compute_bearings_deg(*points)),
        "speed_mps": 13,
        "remaining_polyline": remaining_route["polyline"],
        "level": level,
    }


def test_free_account_builds_level_1(post_json, account):
    route = post_json("/route/practice", account, level=1, origin=ORIGIN).json()

    assert 5 * 60 <= route["duration_s"] <= 12 * 60


@pytest.mark.parametrize("level", [2, 3, 4, 5])
def test_free_account_is_refused_a_premium_level(post_json, account, level):
    response = post_json("/route/practice", account, level=level, origin=ORIGIN)

    assert get_error(response) == (403, "premium_required")


def test_learner_is_refused_level_5_without_an_instructor(post_json, learner):
    response = post_json("/route/practice", learner, level=5, origin=ORIGIN)

    assert get_error(response) == (403, "instructor_required")


def test_learner_with_an_instructor_builds_level_5(post_json, learner):
    response = post_json(
        "/route/practice", learner, level=5, origin=ORIGIN, has_approved_instructor=True
    )

    assert response.json()["motorway_m"] >= 3219


def test_learner_builds_level_4_with_no_motorway(post_json, learner):
    assert post_json("/route/practice", learner, level=4, origin=ORIGIN).json()["motorway_m"] == 0


def test_origin_outside_the_data_is_refused(post_json, account):
    response = post_json("/route/practice", account, level=1, origin={"lat": 45, "lng": 14})

    assert get_error(response) == (422, "outside_coverage")


def test_start_with_no_loop_is_reported(post_json, premium_account):
    origin = CRESTHAVEN_POINT.model_dump()

    response = post_json("/route/practice", premium_account, level=4, origin=origin)

    assert get_error(response) == (422, "practice_route_not_found")


def test_loop_just_shown_is_not_returned_again(post_json, account, build_loop):
    polyline = build_loop(1)["polyline"]

    response = post_json(
        "/route/practice", account, level=1, origin=ORIGIN, seed=1, previous_polylines=[polyline]
    )

    assert response.json()["polyline"] != polyline


def test_start_with_no_other_loop_is_reported(post_json, premium_account, build_loop):
    body = {
        "origin": CRESTHAVEN_POINT.model_dump(),
        "previous_polylines": [build_loop(4)["polyline"]],
    }

    response = post_json("/route/practice", premium_account, level=4, **body)

    assert get_error(response) == (422, "no_different_practice_route")


def test_malformed_previous_polyline_is_refused(post_json, account):
    response = post_json(
        "/route/practice", account, level=1, origin=ORIGIN, previous_polylines=["not a polyline"]
    )

    assert get_error(response) == (422, "invalid_polyline")


@pytest.mark.parametrize("level", [1, 2, 3, 4, 5])
def test_repeat_returns_the_same_steps(post_json, premium_account, build_loop, level):
    loop = build_loop(level)

    route = post_json(
        "/route/practice/repeat", premium_account, level=level, polyline=loop["polyline"]
    ).json()

    assert [step["location"] for step in route["steps"][1:-1]] == [
        step["location"] for step in loop["steps"][1:-1]
    ]


@pytest.mark.parametrize(
    ("level", "expected"), [(1, (422, "practice_route_not_found")), (3, (403, "premium_required"))]
)
def test_free_account_cannot_repeat_a_premium_loop(post_json, account, build_loop, level, expected):
    polyline = build_loop(3)["polyline"]

    response = post_json("/route/practice/repeat", account, level=level, polyline=polyline)

    assert get_error(response) == expected


@pytest.mark.parametrize(
    ("polyline", "expected_code"),
    [("not a polyline", "invalid_polyline"), ("AAAA", "practice_route_not_found")],
)
def test_repeat_refuses_an_unusable_polyline(post_json, account, polyline, expected_code):
    response = post_json("/route/practice/repeat", account, level=1, polyline=polyline)

    assert get_error(response) == (422, expected_code)


@pytest.mark.parametrize(
    ("point", "expected"),
    [
        (ORIGIN, [True] * 5),
        (CRESTHAVEN_POINT.model_dump(), [True, True, True, False, True]),
        ({"lat": 45, "lng": 14}, [False] * 5),
    ],
)
def test_availability_follows_the_roads_nearby(signed_in_client, point, expected):
    levels = signed_in_client.get("/route/practice/availability", params=point).json()

    assert [level["has_roads_nearby"] for level in levels] == expected


def test_rejoin_is_not_refused_after_premium_lapses(post_json, account, build_loop):
    loop = build_loop(3)

    route = post_json("/route/rejoin", account, **build_rejoin_body(loop, 1, loop, level=3)).json()

    assert route["distance_m"] == pytest.approx(loop["distance_m"], abs=100)


def test_rejoin_leaves_an_excluded_motorway_at_the_first_exit(post_json, learner, build_loop):
    motorway_loop = build_loop(5)
    motorway = motorway_loop["motorway_segments"][0]
    body = build_rejoin_body(motorway_loop, motorway["start_idx"] + 5, build_loop(1), level=1)

    route = post_json("/route/rejoin", learner, **body).json()

    assert [segment["start_idx"] for segment in route["motorway_segments"]] == [0]
    assert route["motorway_m"] < 7000


def test_rejoin_refuses_a_learner_a_line_with_motorway(post_json, learner, build_loop):
    loop = build_loop(5)

    response = post_json("/route/rejoin", learner, **build_rejoin_body(loop, 1, loop, level=None))

    assert get_error(response) == (403, "instructor_required")


def test_rejoin_accepts_a_line_of_its_last_point_alone(post_json, account, build_loop):
    loop = build_loop(1)
    end = {"polyline": encode_polyline(decode_polyline(loop["polyline"])[-1:])}

    route = post_json("/route/rejoin", account, **build_rejoin_body(loop, 20, end, level=1)).json()

    assert route["steps"][-1]["location"] == pytest.approx(loop["steps"][-1]["location"], abs=1e-5)


def test_import_returns_the_named_route(import_file, account, build_loop):
    loop = build_loop(3)

    imported = import_file(account, format_track(decode_polyline(loop["polyline"]), "A")).json()

    assert imported["name"] == "A"
    assert imported["route"]["distance_m"] == pytest.approx(loop["distance_m"], abs=2)


@pytest.mark.parametrize(("has_approved_instructor", "expected"), [(False, 403), (True, 200)])
def test_import_applies_the_learner_rule(
    import_file, learner, build_loop, has_approved_instructor, expected
):
    text = format_track(decode_polyline(build_loop(5)["polyline"]))

    response = import_file(learner, text, has_approved_instructor=has_approved_instructor)

    assert response.status_code == expected


def test_import_of_a_parked_car_names_the_cause(import_file, account):
    points = [(START_POINT.lat + drift, START_POINT.lng) for drift in (0, 1e-5, -1e-5)]

    assert get_error(import_file(account, format_track(points))) == (422, "gpx_empty")


def test_import_off_the_roads_names_the_cause(import_file, account):
    assert get_error(import_file(account, format_track(OFF_ROAD_POINTS))) == (422, "gpx_off_road")


def test_import_over_the_size_limit_names_the_cause(import_file, account):
    assert get_error(import_file(account, " " * (MAX_FILE_BYTES + 1))) == (413, "gpx_too_large")
