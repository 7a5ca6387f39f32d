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


def test_exit_that_bends_back_from_a_large_roundabout_is_on_the_right(import_network):
    network = Network()
    network.add_roundabout((0, 0), 60, {"highway": "secondary"})
    network.add_way("secondary", (0, -400), (0, 0))
    network.add_way("secondary", (0, 0), (0, 70), (300, -200))

    step = plan_trip(import_network(network), SOUTH, (270, -173)).steps[1]

    assert (step.direction, step.roundabout.exit_angle_deg) == ("right", 312)


def test_route_that_starts_on_the_ring_announces_its_exit(roundabout):
    route = plan_trip(roundabout, (-14, 14), EAST, heading_deg=45, speed_mps=0)

    assert list_maneuvers(route) == ["turn left"]


@pytest.mark.parametrize("destination", [(-14, 14), (0, 21)], ids=["on_ring", "at_its_edge"])
def test_trip_to_a_roundabout_ends_clear_of_it_on_the_announced_exit(roundabout, destination):
    route = plan_trip(roundabout, SOUTH, destination)

    end, expected = route.steps[-1].location, get_point((0, 45))
    assert (end.lat, end.lng) == pytest.approx((expected.lat, expected.lng), abs=2e-6)
    assert (route.steps[1].roundabout.exit_number, route.steps[1].direction) == (2, "straight")


def test_destination_left_behind_on_the_ring_has_no_side(roundabout):
    assert plan_trip(roundabout, SOUTH, (-9, 18)).steps[-1].direction == "straight"


def test_trip_to_a_roundabout_does_not_end_on_a_private_exit(import_network):
    road_data = import_network(create_roundabout(west_highway="service", access="private"))

    assert plan_trip(road_data, SOUTH, (-14, -14)).steps[-1].road_name == "North"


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


def test_mini_roundabout_counts_an_arm_with_a_traffic_island_once(import_network):
    network = Network().add_way("tertiary", (-400, 0), (0, 0), (400, 0))
    network.add_way("tertiary", (0, -400), (0, -30))
    network.add_way("tertiary", (0, -30), (-4, -15), (0, 0), oneway="yes")
    network.add_way("tertiary", (0, 0), (4, -15), (0, -30), oneway="yes")
    network.add_node((0, 0), MINI_ROUNDABOUT)

    assert plan_trip(import_network(network), WEST, EAST).steps[1].arm_count == 3


def test_two_mini_roundabouts_30_m_apart_are_two_steps(import_network):
    network = Network().add_way("tertiary", (-400, 0), (0, 0), (30, 0), (400, 0))
    for east_m, north_m in ((0, 200), (30, -200)):
        network.add_way("residential", (east_m, 0), (east_m, north_m))
        network.add_node((east_m, 0), MINI_ROUNDABOUT)

    route = plan_trip(import_network(network), WEST, EAST)

    assert list_maneuvers(route) == ["mini_roundabout straight"] * 2
    assert (route.roundabout_count, route.steps[1].distance_m) == (2, 30)
