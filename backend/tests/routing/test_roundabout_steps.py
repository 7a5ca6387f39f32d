import pytest

from app.routing.polyline import decode_polyline
from tests.road_networks import (
    Network,
    create_crossroads,
    create_roundabout,
    get_point,
    list_maneuvers,
    plan_trip,
)

SOUTH, WEST, NORTH, EAST = (0, -300), (-300, 0), (0, 300), (300, 0)
MINI_ROUNDABOUT = {"highway": "mini_roundabout"}


@pytest.fixture(scope="module")
def roundabout(import_network):
    return import_network(create_roundabout())


@pytest.fixture(scope="module")
def mini_roundabout(import_network):
    network = create_crossroads()
    network.add_node((0, 0), MINI_ROUNDABOUT)
    return import_network(network)


@pytest.mark.parametrize(
    ("destination", "expected"),
    [(WEST, (1, 90, "left")), (NORTH, (2, 180, "straight")), (EAST, (3, 270, "right"))],
)
def test_exit_has_its_number_clockwise_angle_and_direction(roundabout, destination, expected):
    step = plan_trip(roundabout, SOUTH, destination).steps[1]

    assert (step.roundabout.exit_number, step.roundabout.exit_angle_deg, step.direction) == expected


def test_roundabout_is_one_step_named_after_its_exit(roundabout):
    route = plan_trip(roundabout, SOUTH, EAST)

    assert [(step.maneuver, step.road_name) for step in route.steps[1:-1]] == [
        ("roundabout", "East")
    ]


def test_roundabout_counts_its_arms(roundabout):
    assert plan_trip(roundabout, SOUTH, WEST).steps[1].arm_count == 4


def test_exit_index_is_where_the_route_leaves_the_ring(roundabout):
    route = plan_trip(roundabout, SOUTH, EAST)

    exit_coordinate = decode_polyline(route.polyline)[route.steps[1].roundabout.exit_idx]

    expected = get_point((20, 0))
    assert exit_coordinate == pytest.approx([expected.lat, expected.lng], abs=2e-6)


def test_full_circuit_is_the_last_exit(roundabout):
    step = plan_trip(roundabout, (0, -200), SOUTH, heading_deg=0).steps[1]

    assert (step.roundabout.exit_number, step.direction) == (4, "u_turn")


def test_route_that_starts_on_the_ring_announces_its_exit(roundabout):
    route = plan_trip(roundabout, (-14, 14), EAST, heading_deg=45, speed_mps=0)

    assert list_maneuvers(route) == ["turn left"]


def test_shop_entrance_counts_as_an_exit(import_network):
    network = create_roundabout(west_highway="service", access="customers")

    step = plan_trip(import_network(network), SOUTH, NORTH).steps[1]

    assert step.roundabout.exit_number == 2


def test_entry_only_arm_is_not_an_exit(import_network):
    network = create_roundabout(west_highway="service", oneway="yes")

    step = plan_trip(import_network(network), SOUTH, NORTH).steps[1]

    assert step.roundabout.exit_number == 1


def test_straight_over_a_mini_roundabout_is_announced_and_counted(mini_roundabout):
    route = plan_trip(mini_roundabout, WEST, EAST)

    assert list_maneuvers(route) == ["mini_roundabout straight"]
    assert (route.roundabout_count, route.junction_count) == (1, 0)


def test_mini_roundabout_has_an_exit_number_and_angle(mini_roundabout):
    details = plan_trip(mini_roundabout, SOUTH, EAST).steps[1].roundabout

    assert (details.exit_number, details.exit_angle_deg) == (3, 270)


def test_two_mini_roundabouts_30_m_apart_are_two_steps(import_network):
    network = Network().add_way("tertiary", (-400, 0), (0, 0), (30, 0), (400, 0))
    for east_m, north_m in ((0, 200), (30, -200)):
        network.add_way("residential", (east_m, 0), (east_m, north_m))
        network.add_node((east_m, 0), MINI_ROUNDABOUT)

    route = plan_trip(import_network(network), WEST, EAST)

    assert list_maneuvers(route) == ["mini_roundabout straight"] * 2
    assert (route.roundabout_count, route.steps[1].distance_m) == (2, 30)
