import pytest

from app.routing.errors import NoRouteError
from tests.road_networks import (
    Network,
    create_dual_carriageway,
    list_event_types,
    list_road_names,
    plan_trip,
)

DESTINATION = (-100, 200)
MPS_AT_45_MPH = 20.1


def create_grid(*side_road_positions_m):
    """Main Road runs east. Numbered side roads lead north from it to Top Road."""
    network = Network()
    junctions_m = (-500, *side_road_positions_m, 900)
    network.add_way("tertiary", *((east_m, 0) for east_m in junctions_m), name="Main Road")
    network.add_way("tertiary", *((east_m, 200) for east_m in junctions_m), name="Top Road")
    for number, east_m in enumerate(side_road_positions_m, 1):
        network.add_way("tertiary", (east_m, 0), (east_m, 200), name=f"Side {number}")
    return network


@pytest.fixture(scope="module")
def grid(import_network):
    return import_network(create_grid(40, 400))


@pytest.mark.parametrize("route_preference", ["fastest", "low_stress"])
def test_missed_turn_continues_to_the_next_one(grid, route_preference):
    route = plan_trip(
        grid, (100, 0), DESTINATION, heading_deg=90, route_preference=route_preference
    )

    assert list_road_names(route) == ["Main Road", "Side 2", "Top Road"]


def test_request_without_heading_may_start_in_either_direction(grid):
    assert list_road_names(plan_trip(grid, (100, 0), DESTINATION))[1] == "Side 1"


def test_turn_under_eight_seconds_away_is_skipped(grid):
    route = plan_trip(grid, (0, 0), DESTINATION, heading_deg=90, speed_mps=MPS_AT_45_MPH)

    assert list_road_names(route)[1] == "Side 2"


def test_near_turn_is_taken_at_a_crawl(grid):
    route = plan_trip(grid, (0, 0), DESTINATION, heading_deg=90, speed_mps=3)

    assert list_road_names(route)[1] == "Side 1"


def test_reroute_starts_at_the_driver(grid):
    route = plan_trip(grid, (0, 0), DESTINATION, heading_deg=90, speed_mps=MPS_AT_45_MPH)

    assert route.steps[0].distance_m == pytest.approx(400, abs=2)


def test_near_turn_is_taken_when_the_road_ahead_is_a_dead_end(grid):
    route = plan_trip(grid, (360, 0), DESTINATION, heading_deg=90, speed_mps=MPS_AT_45_MPH)

    assert list_road_names(route)[1] == "Side 2"


def test_destination_just_ahead_is_reached_directly(grid):
    route = plan_trip(grid, (0, 0), (70, 0), heading_deg=90, speed_mps=MPS_AT_45_MPH)

    assert route.distance_m == pytest.approx(70, abs=1)


def test_destination_just_behind_is_reached_round_the_block(grid):
    route = plan_trip(grid, (200, 0), (150, 0), heading_deg=90)

    assert list_road_names(route) == ["Main Road", "Side 2", "Top Road", "Side 1", "Main Road"]


def test_driver_who_turned_round_continues_the_new_way(grid):
    route = plan_trip(grid, (300, 0), (600, 200), heading_deg=270)

    assert list_road_names(route) == ["Main Road", "Side 1", "Top Road"]


def test_dead_end_is_left_by_an_announced_u_turn(grid):
    route = plan_trip(grid, (700, 0), DESTINATION, heading_deg=90)

    assert route.steps[1].maneuver == "u_turn"
    assert list_event_types(route)[0] == "u_turn"


def test_heading_chooses_the_road_under_a_flyover(import_network):
    network = Network()
    network.add_way("primary", (-500, 0), (500, 0), name="Flyover")
    network.add_way("residential", (0, -500), (0, 500), name="Underpass")
    network.add_way("residential", (0, 500), (500, 0), name="Link Street")

    route = plan_trip(import_network(network), (8, 2), (250, 250), heading_deg=0)

    assert route.steps[0].road_name == "Underpass"


def test_start_80_m_from_a_road_begins_on_that_road(grid):
    assert plan_trip(grid, (200, -80), DESTINATION).steps[0].road_name == "Main Road"


def test_moving_car_is_never_moved_to_the_opposite_carriageway(import_network):
    road_data = import_network(create_dual_carriageway().add_way("service", (0, -10), (0, -90)))

    with pytest.raises(NoRouteError):
        plan_trip(road_data, (500, 10), (200, -10), heading_deg=90)
