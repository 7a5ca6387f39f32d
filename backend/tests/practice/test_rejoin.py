from uuid import uuid4

import pytest

from app.auth.principal import Principal
from app.practice.levels import LEVELS
from app.practice.rejoin import find_rejoin_path
from app.practice.schemas import RejoinRouteRequest
from app.practice.service import rejoin_route
from app.profiles.schemas import LicenceType
from app.routing.polyline import encode_polyline
from app.routing.snapping import snap_point
from tests.lines import create_restricted_junction, get_coordinates, list_path_names, trace_path
from tests.road_networks import Network, get_point

EAST, NORTH, SOUTH = 90, 0, 180
# East along Bottom, north up Planned, west along Top and south down West.
LINE = ((-100, 0), (0, 0), (0, 300), (-500, 300), (-500, 50))
HOME_LINE = ((4300, 400), (4300, 800))


def create_grid(**near_tags):
    """Beyond Planned, the streets Near and Far also join Bottom to Top."""
    network = Network()
    cross_streets_m = {"West": -500, "Planned": 0, "Near": 200, "Far": 600}
    for name, north_m in {"Bottom": 0, "Top": 300}.items():
        positions = [(east_m, north_m) for east_m in sorted([*cross_streets_m.values(), 100])]
        network.add_way("residential", *positions, name=name)
    for name, east_m in cross_streets_m.items():
        tags = near_tags if name == "Near" else {}
        network.add_way("residential", (east_m, 0), (east_m, 300), name=name, **tags)
    return network.add_way("residential", (100, 0), (100, -60), name="Close")


@pytest.fixture(scope="module")
def grid(import_network):
    return import_network(create_grid())


@pytest.fixture(scope="module")
def fast_grid(import_network):
    return import_network(create_grid(maxspeed="40 mph"))


def rejoin_line(road_data, position, heading_deg, speed_mps=5, level=LEVELS[1], line=LINE):
    origin = snap_point(road_data.graph, get_point(position), heading_deg)
    return find_rejoin_path(trace_path(road_data, *line), origin, speed_mps, level)


@pytest.mark.parametrize("level", [LEVELS[1], None], ids=["practice", "imported"])
def test_missed_turn_rejoins_ahead_without_a_u_turn(grid, level):
    path = rejoin_line(grid, (30, 0), EAST, level=level)

    assert list_path_names(path) == ["Bottom", "Near", "Top", "West"]


def test_path_runs_to_the_end_of_the_line(grid):
    path = rejoin_line(grid, (30, 0), EAST)

    assert path.distances_m[-1] == pytest.approx(170 + 300 + 700 + 250, abs=2)


def test_turn_under_eight_seconds_away_is_skipped(grid):
    assert list_path_names(rejoin_line(grid, (160, 0), EAST, speed_mps=12))[1] == "Far"


def test_parked_car_may_set_off_either_way(grid):
    path = rejoin_line(grid, (30, 0), None, speed_mps=None)

    assert list_path_names(path) == ["Bottom", "Planned", "Top", "West"]


def test_detour_avoids_a_road_above_the_level(fast_grid):
    assert list_path_names(rejoin_line(fast_grid, (30, 0), EAST))[1] == "Far"


def test_detour_uses_that_road_at_a_level_that_permits_it(fast_grid):
    assert list_path_names(rejoin_line(fast_grid, (30, 0), EAST, level=LEVELS[2]))[1] == "Near"


def test_driver_on_an_excluded_road_is_guided_off_it(fast_grid):
    assert list_path_names(rejoin_line(fast_grid, (200, 100), NORTH)) == ["Near", "Top", "West"]


def test_driver_in_a_close_turns_round_at_its_end(grid):
    path = rejoin_line(grid, (100, -40), SOUTH)

    assert list_path_names(path) == ["Close", "Bottom", "Planned", "Top", "West"]


def test_short_cut_to_the_end_of_a_loop_is_not_taken(grid):
    loop = ((-300, 0), (600, 0), (600, 300), (-500, 300), (-500, 0), (-400, 0))

    path = rejoin_line(grid, (0, 60), NORTH, line=loop)

    assert "Far" in list_path_names(path)


def test_driver_who_passed_the_end_is_brought_round_to_it(grid):
    path = rejoin_line(grid, (-100, 0), EAST, line=((-400, 0), (-300, 0)))

    assert list_path_names(path) == ["Bottom", "Planned", "Top", "West", "Bottom"]


def test_driver_short_of_the_end_drives_straight_to_it(grid):
    path = rejoin_line(grid, (-450, 0), EAST, line=((-400, 0), (-300, 0)))

    assert path.distances_m[-1] == pytest.approx(150, abs=2)


@pytest.mark.parametrize(
    ("position", "heading_deg", "expected"),
    [((100, 0), EAST, ["From", "Detour", "To"]), ((500, -250), NORTH, ["Other", "Via", "To"])],
)
def test_restriction_forbids_a_sequence_but_not_its_parts(
    import_network, position, heading_deg, expected
):
    road_data = import_network(create_restricted_junction())

    path = rejoin_line(road_data, position, heading_deg, level=None, line=((400, 100), (50, 100)))

    assert list_path_names(path) == expected


@pytest.fixture(scope="module")
def motorway_beside_lane(import_network):
    """The second exit is the quicker way to Home, but the first also leads there."""
    network = Network().add_way("motorway", (0, 0), (1000, 0), (4000, 0), (5000, 0), name="M")
    network.add_way("motorway_link", (1000, 0), (1300, 200))
    network.add_way("motorway_link", (4000, 0), (4300, 200))
    network.add_way("residential", (1300, 200), (4300, 200), name="Lane")
    return import_network(network.add_way("residential", (4300, 200), (4300, 900), name="Home"))


@pytest.mark.parametrize("level", [LEVELS[4], None], ids=["practice", "imported"])
def test_driver_on_a_motorway_that_the_line_lacks_takes_the_first_exit(motorway_beside_lane, level):
    path = rejoin_line(motorway_beside_lane, (100, 0), EAST, level=level, line=HOME_LINE)

    assert "Lane" in list_path_names(path)


def test_learner_parked_beside_a_motorway_does_not_start_on_it(motorway_beside_lane):
    polyline = encode_polyline(get_coordinates(*HOME_LINE))
    request = RejoinRouteRequest(origin=get_point((2500, 60)), remaining_polyline=polyline, level=1)
    learner = Principal(uuid4(), uuid4(), LicenceType.PROVISIONAL, is_premium=False)

    assert rejoin_route(motorway_beside_lane.graph, request, learner).motorway_m == 0


def test_motorway_is_not_joined_even_as_the_only_way_back(import_network):
    network = Network().add_way("residential", (0, 0), (500, 0), oneway="yes")
    network.add_way("motorway", (500, 0), (2000, 0)).add_way("residential", (2000, 0), (3000, 0))

    path = rejoin_line(import_network(network), (100, 0), EAST, line=((2200, 0), (2800, 0)))

    assert path is None
