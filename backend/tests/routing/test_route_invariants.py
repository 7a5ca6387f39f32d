"""Properties of every route, on seeded trips over the Isle of Wight's real roads."""

import numpy as np
import pytest

from app.geo import Point
from app.road_data.geometry import compute_distances_m
from app.routing.calibration import MAX_MEAN_EXTRA_TIME_RATIO, draw_street_positions
from app.routing.polyline import decode_polyline
from app.routing.schemas import RouteRequest
from app.routing.service import plan_path
from tests.road_networks import plan_trip

TRIP_COUNT = 150


@pytest.fixture(scope="module")
def trips(island_road_data):
    generator = np.random.default_rng(1)
    _, coordinates = draw_street_positions(island_road_data.graph, 2 * TRIP_COUNT, generator)
    points = [Point(lat=lat, lng=lng) for lat, lng in coordinates]
    return list(zip(points[::2], points[1::2], strict=True))


@pytest.fixture(scope="module")
def route_pairs(island_road_data, trips):
    """Pairs of (fastest, low_stress)."""
    return [
        [plan_trip(island_road_data, *trip, route_preference=p) for p in ("fastest", "low_stress")]
        for trip in trips
    ]


@pytest.fixture(scope="module")
def routes(route_pairs):
    return [route for pair in route_pairs for route in pair]


def test_polyline_has_the_length_of_the_route(routes):
    for route in routes:
        line = decode_polyline(route.polyline)
        length_m = compute_distances_m(line[:-1], line[1:]).sum()
        assert length_m == pytest.approx(route.distance_m, abs=2)


def test_steps_add_up_to_the_route(routes):
    for route in routes:
        assert sum(step.distance_m for step in route.steps) == route.distance_m
        assert sum(step.duration_s for step in route.steps) == route.duration_s


def test_steps_lie_on_the_polyline_in_order(routes):
    for route in routes:
        indexes = [step.start_idx for step in route.steps]
        locations = [(step.location.lat, step.location.lng) for step in route.steps]
        assert indexes == sorted(indexes)
        assert decode_polyline(route.polyline)[indexes] == pytest.approx(
            np.array(locations), abs=1e-6
        )


def test_low_stress_route_is_within_half_as_long_again_or_five_minutes(route_pairs):
    for fastest, low_stress in route_pairs:
        assert low_stress.duration_s - fastest.duration_s <= max(fastest.duration_s / 2, 300)


def test_calibration_holds_on_other_trips(route_pairs):
    ratios = [low_stress.duration_s / fastest.duration_s - 1 for fastest, low_stress in route_pairs]

    assert np.mean(ratios) <= MAX_MEAN_EXTRA_TIME_RATIO + 0.03


def test_low_stress_route_has_under_half_the_stress_events(route_pairs):
    event_counts = [[len(route.stress_events) for route in pair] for pair in route_pairs]

    fastest_count, low_stress_count = np.sum(event_counts, axis=0)

    assert low_stress_count < fastest_count / 2


def test_reroutes_make_only_legal_turns(island_road_data, trips):
    for index, (origin, destination) in enumerate(trips):
        request = RouteRequest(
            origin=origin,
            destination=destination,
            avoid_motorways=False,
            avoid_traffic=False,
            heading_deg=index * 37 % 360,
            speed_mps=index % 30,
        )
        path = plan_path(island_road_data, request, excludes_motorways=False, is_peak=False)
        assert path.is_legal()
