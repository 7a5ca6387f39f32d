from dataclasses import replace

import pytest

from app.road_data.weights import DATASETS
from app.routing.errors import NoRouteError, NoRouteWithoutMotorwaysError
from dev.motorway_network import CRESTHAVEN_POINT, SERVICES_POINT, START_POINT
from tests.road_networks import Network, list_maneuvers, plan_trip

WEST_END, EAST_END = (-400, -200), (15_400, -200)
ON_ENTRY_SLIP = (300, -50)


def create_motorway_with_two_exits():
    """The motorway takes about 10 minutes, and the lane beside it about 40."""
    motorway = {"ref": "M1;E 13", "maxspeed": "70 mph"}
    network = Network()
    network.add_way(
        "motorway", (-2000, 0), (600, 0), (7000, 0), (14_400, 0), (17_000, 0), **motorway
    )
    network.add_way("motorway_link", (0, -200), (0, -100), (600, 0), oneway="yes")
    for east_m, number, destination in ((7000, "2", "Midford"), (14_400, "3", "Easton; Airport")):
        network.add_node((east_m, 0), {"highway": "motorway_junction", "ref": number})
        slip = ((east_m, 0), (east_m + 600, -100), (east_m + 600, -200))
        network.add_way("motorway_link", *slip, oneway="yes", destination=destination)
    lane = ((-500, -200), (0, -200), (7600, -200), (15_000, -200), (15_500, -200))
    return network.add_way("unclassified", *lane, name="Old Road")


@pytest.fixture(scope="module")
def motorway(import_network):
    return import_network(create_motorway_with_two_exits())


def test_motorway_trip_joins_merges_and_exits(motorway):
    route = plan_trip(motorway, WEST_END, EAST_END)

    maneuvers = [step.maneuver for step in route.steps[1:-1]]
    assert maneuvers == ["motorway_join", "merge", "motorway_exit", "end_of_road"]


def test_join_has_the_signed_number_of_the_motorway(motorway):
    join = plan_trip(motorway, WEST_END, EAST_END).steps[1]

    assert (join.road_class, join.road_ref) == ("motorway", "M1")


def test_exit_has_the_junction_number_and_destinations(motorway):
    exit_step = plan_trip(motorway, WEST_END, EAST_END).steps[3]

    assert (exit_step.junction_ref, exit_step.destinations) == ("3", ["Easton", "Airport"])


def test_motorway_segment_includes_both_slip_roads(motorway):
    route = plan_trip(motorway, WEST_END, EAST_END)

    [segment] = route.motorway_segments
    assert segment.start_idx == route.steps[1].start_idx
    assert segment.end_idx == route.steps[4].start_idx
    assert route.motorway_m == sum(step.distance_m for step in route.steps[1:4])


@pytest.mark.parametrize("route_preference", ["fastest", "low_stress"])
def test_avoiding_holds_when_the_alternative_is_four_times_slower(motorway, route_preference):
    route = plan_trip(
        motorway, WEST_END, EAST_END, avoid_motorways=True, route_preference=route_preference
    )

    assert (route.motorway_m, route.motorway_segments) == (0, [])


def test_each_reply_obeys_its_own_toggle(road_data):
    routes = [
        plan_trip(road_data, START_POINT, CRESTHAVEN_POINT, avoid_motorways=avoid_motorways)
        for avoid_motorways in (False, True, False, True)
    ]

    assert [route.motorway_m > 0 for route in routes] == [True, False, True, False]


def test_point_beside_the_motorway_snaps_to_another_road_when_avoiding(motorway):
    route = plan_trip(motorway, (3000, 0), EAST_END, avoid_motorways=True)

    assert route.motorway_m == 0


def test_destination_reached_only_by_motorway_is_refused_when_avoiding(road_data):
    with pytest.raises(NoRouteWithoutMotorwaysError):
        plan_trip(road_data, START_POINT, SERVICES_POINT, avoid_motorways=True)


def test_motorway_returned_by_the_engine_never_reaches_the_reply(motorway):
    class EngineIgnoringExclusion:
        def find_segments(self, origin, destination, excludes_motorways):
            return motorway.engines[DATASETS[0]].find_segments(origin, destination, False)

    road_data = replace(motorway, engines=dict.fromkeys(DATASETS, EngineIgnoringExclusion()))

    with pytest.raises(NoRouteWithoutMotorwaysError):
        plan_trip(road_data, WEST_END, EAST_END, avoid_motorways=True)


def test_provisional_licence_excludes_motorways(motorway):
    assert plan_trip(motorway, WEST_END, EAST_END, licence_type="provisional").motorway_m == 0


def test_approved_instructor_lifts_the_provisional_exclusion(motorway):
    route = plan_trip(
        motorway, WEST_END, EAST_END, licence_type="provisional", has_approved_instructor=True
    )

    assert route.motorway_m > 0


@pytest.mark.parametrize("limits", [{"avoid_motorways": True}, {"licence_type": "provisional"}])
def test_driver_on_an_excluded_slip_road_leaves_at_the_first_exit(motorway, limits):
    route = plan_trip(motorway, ON_ENTRY_SLIP, EAST_END, heading_deg=80, speed_mps=20, **limits)

    assert [step.maneuver for step in route.steps[1:3]] == ["merge", "motorway_exit"]
    assert [step.junction_ref for step in route.steps if step.junction_ref] == ["2"]


def test_exit_too_close_to_take_is_skipped(motorway):
    route = plan_trip(
        motorway, (6900, 0), EAST_END, heading_deg=90, speed_mps=31, avoid_motorways=True
    )

    assert route.steps[1].junction_ref == "3"


def test_driver_on_a_road_that_leads_only_to_the_motorway_is_guided_through(import_network):
    network = create_motorway_with_two_exits()
    network.add_way("trunk_link", (-300, -120), (0, -100), oneway="yes")

    route = plan_trip(
        import_network(network), (-200, -113), EAST_END, heading_deg=86, avoid_motorways=True
    )

    assert [step.junction_ref for step in route.steps if step.junction_ref] == ["2"]


def test_driver_past_the_last_exit_gets_no_route(motorway):
    with pytest.raises(NoRouteError):
        plan_trip(motorway, (16_500, 0), WEST_END, heading_deg=90)


def test_route_stays_on_the_main_line_when_slip_roads_are_slightly_quicker(import_network):
    network = Network()
    main_line = ((0, 0), (1000, 0), (1500, -150), (2000, 0), (3000, 0))
    network.add_way("motorway", *main_line, maxspeed="70 mph")
    network.add_way("motorway_link", (1000, 0), (2000, 0), oneway="yes", maxspeed="70 mph")

    route = plan_trip(import_network(network), (100, 0), (2900, 0))

    assert list_maneuvers(route) == []


def test_roundabout_whose_exit_is_the_slip_road_stays_a_roundabout(road_data):
    steps = plan_trip(road_data, START_POINT, CRESTHAVEN_POINT).steps

    first_motorway_step = next(step for step in steps if step.road_class == "motorway")

    assert first_motorway_step.maneuver == "roundabout"
