import pytest

from tests.road_networks import (
    Network,
    create_dual_carriageway,
    list_maneuvers,
    list_road_names,
    plan_trip,
)


def test_t_junction_with_one_name_is_announced(import_network):
    network = Network()
    network.add_way("residential", (0, -300), (0, 0), name="Mill Road")
    network.add_way("residential", (-300, 0), (0, 0), (300, 0), name="Mill Road")

    route = plan_trip(import_network(network), (0, -200), (200, 0))

    assert list_maneuvers(route) == ["end_of_road right"]


def test_bend_with_a_name_change_is_silent(import_network):
    network = Network()
    network.add_way("residential", (0, -300), (0, 0), name="Mill Road")
    network.add_way("residential", (0, 0), (300, 0), name="Mill Lane")

    route = plan_trip(import_network(network), (0, -200), (200, 0))

    assert list_maneuvers(route) == []


def test_bend_at_a_driveway_is_silent(import_network):
    network = Network()
    network.add_way("residential", (0, -300), (0, 0), (300, 0), name="Mill Road")
    network.add_way("service", (0, 0), (0, 40), service="driveway")

    route = plan_trip(import_network(network), (0, -200), (200, 0))

    assert list_maneuvers(route) == []


def test_passing_side_roads_is_silent(crossroads):
    route = plan_trip(crossroads, (-400, 0), (400, 0))

    assert list_maneuvers(route) == []


def test_crossing_a_major_road_is_announced(crossroads):
    route = plan_trip(crossroads, (0, -400), (0, 400))

    assert list_maneuvers(route) == ["turn straight"]


def test_turn_names_the_road_entered_and_counts_the_arms(crossroads):
    turn = plan_trip(crossroads, (-400, 0), (0, 400)).steps[1]

    assert (turn.road_name, turn.road_class, turn.arm_count) == ("North Street", "residential", 4)


def test_step_covers_the_road_after_its_maneuver(crossroads):
    route = plan_trip(crossroads, (-400, 0), (0, 100))

    assert [step.distance_m for step in route.steps] == pytest.approx([400, 100, 0], abs=1)


@pytest.mark.parametrize(("north_m", "expected"), [(15, "left"), (-15, "right"), (0, "straight")])
def test_arrival_gives_the_side_of_the_destination(crossroads, north_m, expected):
    route = plan_trip(crossroads, (-400, 0), (400, north_m))

    assert route.steps[-1].direction == expected


def test_origin_on_a_junction_needs_no_turn(crossroads):
    route = plan_trip(crossroads, (0, 0), (0, 400))

    assert list_road_names(route) == ["North Street"]


def test_trip_to_the_same_point_has_only_depart_and_arrive(crossroads):
    route = plan_trip(crossroads, (100, 0), (100, 0))

    assert [step.maneuver for step in route.steps] == ["depart", "arrive"]


def test_equal_branches_are_a_fork(import_network):
    network = Network()
    network.add_way("tertiary", (0, -300), (0, 0), name="Stem Road")
    network.add_way("tertiary", (0, 0), (-90, 300), name="Left Road")
    network.add_way("tertiary", (0, 0), (90, 300), name="Right Road")

    route = plan_trip(import_network(network), (0, -200), (-60, 200))

    assert list_maneuvers(route) == ["fork slight_left"]


def test_loop_to_the_right_is_never_announced_as_a_left_turn(import_network):
    network = Network().add_way("primary", (-300, 0), (0, 0), (300, 50))
    network.add_way("primary", (0, 0), (20, -10), (40, -300))
    network.add_way("primary", (20, -10), (10, -11), (-10, -4), (-200, 150))

    route = plan_trip(import_network(network), (-200, 0), (-105, 73))

    assert ["right" in maneuver for maneuver in list_maneuvers(route)] == [True, True]


def test_traffic_island_beside_a_side_road_is_silent(import_network):
    network = Network()
    network.add_way("secondary", (0, -300), (0, 0), name="High Street")
    network.add_way("secondary", (0, 0), (-4, 10), (0, 20), name="High Street", oneway="yes")
    network.add_way("secondary", (0, 20), (4, 10), (0, 0), name="High Street", oneway="yes")
    network.add_way("secondary", (0, 20), (0, 300), name="High Street")
    network.add_way("residential", (0, 0), (200, 0), name="Side Street")

    route = plan_trip(import_network(network), (0, -200), (0, 200))

    assert list_maneuvers(route) == []


def test_filter_lane_is_one_turn(import_network):
    network = Network()
    network.add_way("primary", (-500, 0), (-30, 0), (0, 0), (500, 0), name="Main Road")
    network.add_way("primary", (0, -500), (0, 0), (0, 30), (0, 500), name="Cross Road")
    network.add_way("primary_link", (-30, 0), (-12, 6), (-6, 12), (0, 30), oneway="yes")
    network.add_node((0, 0), {"barrier": "bollard"})

    route = plan_trip(import_network(network), (-400, 0), (0, 400))

    assert list_maneuvers(route) == ["turn left"]


def test_right_turn_over_a_dual_carriageway_is_one_turn(import_network):
    network = create_dual_carriageway()
    network.add_way("tertiary", (0, -400), (0, -10), (0, 10), name="Side Road")

    route = plan_trip(import_network(network), (0, -300), (500, 10))

    assert list_maneuvers(route) == ["turn right"]


def test_lanes_mark_the_arrows_for_the_turn(import_network):
    network = Network()
    network.add_way("primary", (-500, 0), (0, 0), turn__lanes__forward="left;through|right")
    network.add_way("primary", (0, 0), (500, 0))
    network.add_way("tertiary", (0, 0), (0, -500))

    turn = plan_trip(import_network(network), (-400, 0), (0, -400)).steps[1]

    assert [(lane.indications, lane.is_valid) for lane in turn.lanes] == [
        (["left", "straight"], False),
        (["right"], True),
    ]


def test_unmapped_lanes_are_not_guessed(crossroads):
    turn = plan_trip(crossroads, (-400, 0), (0, -400)).steps[1]

    assert turn.lanes == []


def test_speed_limit_ends_where_the_mapped_limit_does(import_network):
    network = Network()
    network.add_way("primary", (0, 0), (500, 0), maxspeed="60 mph")
    network.add_way("primary", (500, 0), (1000, 0))

    route = plan_trip(import_network(network), (100, 0), (900, 0))

    # The line is the origin, a midpoint, the change of limit, a midpoint and the destination.
    assert [(limit.start_idx, limit.end_idx, limit.limit_mph) for limit in route.speed_limits] == [
        (0, 2, 60)
    ]
