import pytest

from tests.road_networks import (
    Network,
    create_crossroads,
    create_dual_carriageway,
    create_roundabout,
    list_event_types,
    list_maneuvers,
    plan_trip,
)

SOUTH, WEST, NORTH, EAST = (0, -300), (-300, 0), (0, 300), (300, 0)


@pytest.fixture(scope="module")
def dual_crossroads(import_network):
    network = create_dual_carriageway()
    network.add_way("tertiary", (0, -400), (0, -10), (0, 10), (0, 400), name="Side Road")
    network.add_way("trunk", (1000, 10), (1100, 0), (1000, -10), oneway="yes")
    return import_network(network)


@pytest.mark.parametrize(
    ("origin", "destination", "expected"),
    [
        (SOUTH, EAST, ["right_turn_across_traffic"]),
        (WEST, SOUTH, ["right_turn_across_traffic"]),
        (SOUTH, NORTH, ["major_road_crossing"]),
        (SOUTH, WEST, []),
        (WEST, NORTH, []),
        (WEST, EAST, []),
    ],
)
def test_priority_crossroads(crossroads, origin, destination, expected):
    assert list_event_types(plan_trip(crossroads, origin, destination)) == expected


def test_event_is_at_the_step_of_its_turn(crossroads):
    route = plan_trip(crossroads, SOUTH, EAST)

    [event], step = route.stress_events, route.steps[1]
    assert (event.polyline_idx, event.location) == (step.start_idx, step.location)
    assert event.road_name == "Main Road"


def test_right_turn_between_residential_roads_is_no_event(import_network):
    road_data = import_network(create_crossroads(main_highway="residential"))

    assert list_event_types(plan_trip(road_data, SOUTH, EAST)) == []


def test_right_turn_at_a_mini_roundabout_is_no_event(import_network):
    network = create_crossroads()
    network.add_node((0, 0), {"highway": "mini_roundabout"})

    assert list_event_types(plan_trip(import_network(network), SOUTH, EAST)) == []


@pytest.mark.parametrize(
    ("distance_m", "expected"), [(25, []), (35, ["right_turn_across_traffic"])]
)
def test_signal_controls_a_junction_within_30_m(import_network, distance_m, expected):
    network = Network().add_way("primary", (-500, 0), (0, 0), (500, 0))
    network.add_way("residential", (0, -500), (0, -distance_m), (0, 0))
    network.add_node((0, -distance_m), {"highway": "traffic_signals"})

    assert list_event_types(plan_trip(import_network(network), SOUTH, EAST)) == expected


def test_following_the_priority_road_round_a_right_bend_is_no_event(import_network):
    network = Network().add_way("primary", (0, -500), (0, 0), (500, 0), ref="A5")
    network.add_way("residential", (0, 0), (0, 500))

    assert list_event_types(plan_trip(import_network(network), SOUTH, EAST)) == []


def test_right_turn_off_a_one_way_road_is_no_event(import_network):
    network = Network().add_way("primary", (-500, 0), (0, 0), (500, 0), oneway="yes")
    network.add_way("residential", (0, 0), (0, -500))

    assert list_event_types(plan_trip(import_network(network), WEST, SOUTH)) == []


def test_give_way_lines_decide_which_of_two_equal_roads_has_priority(import_network):
    network = Network().add_way("tertiary", (-500, 0), (-8, 0), (0, 0), (8, 0), (500, 0))
    network.add_way("tertiary", (0, -500), (0, 0), (0, 500))
    for east_m in (-8, 8):
        network.add_node((east_m, 0), {"highway": "give_way"})
    road_data = import_network(network)

    assert list_event_types(plan_trip(road_data, WEST, EAST)) == ["major_road_crossing"]
    assert list_event_types(plan_trip(road_data, SOUTH, NORTH)) == []


@pytest.mark.parametrize(
    ("ring_tags", "expected"),
    [
        ({"highway": "secondary", "lanes": "2"}, ["multi_lane_roundabout"]),
        ({"highway": "primary"}, ["multi_lane_roundabout"]),
        ({"highway": "primary", "lanes": "1"}, []),
        ({"highway": "secondary"}, []),
    ],
)
def test_roundabout_is_multi_lane_by_its_lanes_or_else_its_class(
    import_network, ring_tags, expected
):
    road_data = import_network(create_roundabout(ring_tags))

    assert list_event_types(plan_trip(road_data, SOUTH, EAST)) == expected


@pytest.mark.parametrize(("limit", "expected"), [("50 mph", ["slip_road_merge"]), ("30 mph", [])])
def test_merge_is_an_event_on_a_fast_road(import_network, limit, expected):
    network = Network().add_way(
        "primary", (-500, 0), (0, 0), (500, 0), oneway="yes", maxspeed=limit
    )
    network.add_way("primary_link", (-400, 80), (0, 0), oneway="yes")

    assert list_event_types(plan_trip(import_network(network), (-300, 60), EAST)) == expected


def test_single_track_road_is_one_event_however_many_ways_it_has(import_network):
    network = Network().add_way("unclassified", (-500, 0), (-200, 0))
    network.add_way("unclassified", (-200, 0), (0, 0), lanes="1")
    network.add_way("unclassified", (0, 0), (500, 0), width="3")

    route = plan_trip(import_network(network), WEST, EAST)

    assert list_event_types(route) == ["single_track_road"]


@pytest.mark.parametrize(
    ("origin", "destination", "expected"),
    [
        (SOUTH, NORTH, ["major_road_crossing"]),
        (SOUTH, (500, 10), ["right_turn_across_traffic"]),
        ((-500, 10), SOUTH, ["right_turn_across_traffic"]),
    ],
)
def test_dual_carriageway_junction_is_one_event(dual_crossroads, origin, destination, expected):
    assert list_event_types(plan_trip(dual_crossroads, origin, destination)) == expected


def test_two_right_turns_through_a_gap_are_one_u_turn(import_network):
    network = create_dual_carriageway().add_way("trunk_link", (0, 10), (0, -10), oneway="yes")

    route = plan_trip(import_network(network), (-500, 10), (-500, -10))

    assert (list_maneuvers(route), list_event_types(route)) == (["u_turn u_turn"], ["u_turn"])


def test_u_turn_at_a_crossroads_is_not_planned(dual_crossroads):
    route = plan_trip(dual_crossroads, (-500, 10), (-500, -10))

    assert route.distance_m > 1500
