import pytest

from app.routing.errors import NoRouteError, OutsideCoverageError
from tests.road_networks import (
    Network,
    create_crossroads,
    create_parallel_roads,
    is_direct,
    list_event_types,
    list_road_names,
    plan_parallel_trip,
    plan_trip,
)

LOW_STRESS = {"route_preference": "low_stress"}


def add_lane_with_bypass(network, start_m, lane_length_m, bypass_offset_m):
    """Add a single-track lane along y = 0, and a B-road that bows north between its ends."""
    end_m = start_m + lane_length_m
    network.add_way("unclassified", (start_m, 0), (end_m, 0), name="Narrow Lane", lanes="1")
    bow = ((start_m, 0), (start_m, bypass_offset_m), (end_m, bypass_offset_m), (end_m, 0))
    network.add_way("secondary", *bow, name="Wide Road", maxspeed="30 mph")
    network.add_way("unclassified", (start_m - 200, 0), (start_m, 0))
    return network.add_way("unclassified", (end_m, 0), (end_m + 200, 0))


def test_low_stress_route_takes_a_ten_minute_b_road_over_a_six_minute_lane(import_network):
    road_data = import_network(add_lane_with_bypass(Network(), 0, 2500, 1950))

    fastest = plan_trip(road_data, (-5, 0), (2505, 0))
    low_stress = plan_trip(road_data, (-5, 0), (2505, 0), **LOW_STRESS)

    assert (round(fastest.duration_s / 60), list_event_types(fastest)) == (6, ["single_track_road"])
    assert (round(low_stress.duration_s / 60), list_road_names(low_stress)[1]) == (10, "Wide Road")


def test_low_stress_route_keeps_the_lane_when_the_detour_exceeds_the_limit(import_network):
    road_data = import_network(add_lane_with_bypass(Network(), 0, 2500, 2600))

    low_stress = plan_trip(road_data, (-100, 0), (2600, 0), **LOW_STRESS)

    assert list_event_types(low_stress) == ["single_track_road"]


def test_low_stress_route_takes_one_of_two_detours_when_both_exceed_the_limit(import_network):
    network = add_lane_with_bypass(Network(), 0, 1000, 1300)
    road_data = import_network(add_lane_with_bypass(network, 1400, 1000, 1400))

    fastest = plan_trip(road_data, (-100, 0), (2500, 0))
    low_stress = plan_trip(road_data, (-100, 0), (2500, 0), **LOW_STRESS)

    assert (len(fastest.stress_events), len(low_stress.stress_events)) == (2, 1)
    assert low_stress.duration_s - fastest.duration_s <= 300


def test_low_stress_route_turns_right_at_signals_instead_of_across_traffic(import_network):
    network = Network().add_way("primary", (-400, 0), (0, 0), (900, 0))
    network.add_way("tertiary", (0, -600), (0, -300), (0, 0), name="Direct Road")
    network.add_way("tertiary", (0, -300), (-200, -280), (-400, 0), name="Signal Road")
    network.add_way("primary", (-900, 0), (-400, 0))
    network.add_node((-400, 0), {"highway": "traffic_signals"})
    road_data = import_network(network)

    fastest = plan_trip(road_data, (0, -500), (800, 0))
    low_stress = plan_trip(road_data, (0, -500), (800, 0), **LOW_STRESS)

    assert list_event_types(fastest) == ["right_turn_across_traffic"]
    assert list_event_types(low_stress) == []


@pytest.mark.parametrize(
    "tags",
    [
        {"access": "destination"},
        {"motor_vehicle": "no"},
        {"motor_vehicle__conditional": "no @ (Mo-Fr 07:00-19:00)"},
        {"ford": "yes"},
        {"oneway": "-1"},
    ],
)
def test_restricted_road_is_not_used_as_a_shortcut(import_network, tags):
    assert not is_direct(plan_parallel_trip(import_network(create_parallel_roads(**tags))))


def test_destination_on_a_private_road_is_reached(import_network):
    road_data = import_network(create_parallel_roads(access="private"))

    assert plan_trip(road_data, (-100, 0), (1000, 0)).steps[-1].road_name == "Direct Road"


def test_bollard_blocks_a_road(import_network):
    network = create_parallel_roads()
    network.add_node((1000, 0), {"barrier": "bollard"})

    assert not is_direct(plan_parallel_trip(import_network(network)))


@pytest.mark.parametrize(
    ("tags", "via", "to_name", "expected"),
    [
        ({"restriction": "no_straight_on"}, (0, 0), "Direct Road", False),
        ({"restriction": "only_left_turn"}, (0, 0), "Back Road", False),
        (
            {"restriction:conditional": "no_straight_on @ (07:00-10:00)"},
            (0, 0),
            "Direct Road",
            False,
        ),
        ({"restriction": "no_straight_on"}, "Direct Road", "East Road", False),
        ({"restriction:hgv": "no_straight_on"}, (0, 0), "Direct Road", True),
        ({"restriction": "no_straight_on", "except": "psv;motorcar"}, (0, 0), "Direct Road", True),
    ],
)
def test_turn_restriction_is_obeyed_if_it_binds_cars(import_network, tags, via, to_name, expected):
    network = create_parallel_roads()
    network.add_restriction(tags, "West Road", via, to_name)

    assert is_direct(plan_parallel_trip(import_network(network))) == expected


def test_ferry_is_not_a_driving_route(import_network):
    network = (
        Network().add_way("primary", (0, 0), (500, 0)).add_way("primary", (3000, 0), (3500, 0))
    )
    network.add_road([(500, 0), (3000, 0)], {"route": "ferry", "motor_vehicle": "yes"})

    with pytest.raises(NoRouteError):
        plan_trip(import_network(network), (100, 0), (3400, 0))


def test_destination_by_an_isolated_car_park_snaps_to_a_connected_road(import_network):
    network = create_crossroads().add_way("service", (200, 60), (300, 60))

    route = plan_trip(import_network(network), (-400, 0), (250, 58))

    assert route.steps[-1].road_name == "Main Road"


def test_destination_490_m_from_a_road_is_covered(crossroads):
    assert plan_trip(crossroads, (-400, 0), (990, 0)).distance_m == pytest.approx(900, abs=2)


def test_destination_510_m_from_a_road_is_outside_coverage(crossroads):
    with pytest.raises(OutsideCoverageError):
        plan_trip(crossroads, (-400, 0), (1010, 0))
