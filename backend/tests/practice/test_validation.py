import pytest

from app.map_matching.matcher import match_line
from app.map_matching.observations import RECORDED_LINE
from app.practice.levels import LEVELS, RequiredRoad
from app.practice.validation import Violation, list_violations
from tests.lines import get_coordinates, trace_path
from tests.road_networks import Network, create_roundabout

LEVEL = LEVELS[1]
LONG_LEVEL = LEVEL.model_copy(update={"max_minutes": 30})
EXCLUDED_ROADS = {
    "40 mph": {"maxspeed": "40 mph"},
    "rural with no mapped limit": {"highway": "secondary"},
    "single track": {"lanes": "1"},
    "ford": {"ford": "yes"},
    "unpaved": {"surface": "gravel"},
    "private": {"access": "private"},
    "car park": {"highway": "service", "maxspeed": "20 mph"},
    "dual carriageway": {
        "highway": "primary",
        "oneway": "yes",
        "dual_carriageway": "yes",
        "maxspeed": "30 mph",
    },
}
PERMITTED_ROADS = {
    "residential": {},
    "lit with no mapped limit": {"highway": "secondary", "lit": "yes"},
}
TOP_ROADS = PERMITTED_ROADS | EXCLUDED_ROADS
BLOCK_SPACING_M = 3000
STEM_START = (400, -1400)


def list_block_positions(variant):
    """Return an anticlockwise lap of a 700 m block, from the middle of its south side."""
    west_m = list(TOP_ROADS).index(variant) * BLOCK_SPACING_M
    lap = [(400, 0), (700, 0), (700, 700), (0, 700), (0, 0), (400, 0)]
    return [(west_m + east_m, north_m) for east_m, north_m in lap]


def add_block(network, variant):
    start, south_east, north_east, north_west, south_west, _ = list_block_positions(variant)
    network.add_way("residential", north_west, south_west, start, south_east, north_east)
    network.add_road([north_east, north_west], {"highway": "residential"} | TOP_ROADS[variant])
    # Without a side street, a corner is a bend and not a turn.
    for east_m, north_m in (south_east, north_east, north_west, south_west):
        network.add_way("residential", (east_m, north_m), (east_m, north_m + (north_m - 350) / 7))


def create_blocks():
    network = Network()
    for variant in TOP_ROADS:
        add_block(network, variant)
    return network.add_way("residential", (400, 0), (400, -1500))


@pytest.fixture(scope="module")
def blocks(import_network):
    return import_network(create_blocks())


@pytest.fixture(scope="module")
def lap(blocks):
    return trace_path(blocks, *list_block_positions("residential"))


def trace_lap_from_stem(road_data):
    return trace_path(road_data, STEM_START, *list_block_positions("residential"), STEM_START)


@pytest.mark.parametrize("variant", PERMITTED_ROADS)
def test_lap_of_quiet_streets_meets_level_1(blocks, variant):
    assert list_violations(trace_path(blocks, *list_block_positions(variant)), LEVEL) == []


@pytest.mark.parametrize("variant", EXCLUDED_ROADS)
def test_excluded_road_breaks_level_1(blocks, variant):
    path = trace_path(blocks, *list_block_positions(variant))

    assert Violation.EXCLUDED_ROAD in list_violations(path, LEVEL)


@pytest.mark.parametrize(
    ("limits", "expected"),
    [
        ({"min_minutes": 10}, Violation.TOO_SHORT),
        ({"max_minutes": 6}, Violation.TOO_LONG),
        ({"min_turns": 5}, Violation.TOO_FEW_TURNS),
        ({"min_roundabouts": 1}, Violation.TOO_FEW_ROUNDABOUTS),
        (
            {"required_road": RequiredRoad.MAJOR_ROAD, "required_road_miles": 1},
            Violation.TOO_LITTLE_REQUIRED_ROAD,
        ),
        ({"required_road": RequiredRoad.MOTORWAY}, Violation.NO_MOTORWAY_JOIN_AND_EXIT),
    ],
)
def test_each_limit_is_reported_alone(lap, limits, expected):
    assert list_violations(lap, LEVEL.model_copy(update=limits)) == [expected]


def test_path_that_ends_elsewhere_is_not_a_loop(blocks):
    path = trace_path(blocks, *list_block_positions("residential")[:-1], (200, 0))

    assert list_violations(path, LEVEL) == [Violation.NOT_A_LOOP]


def test_u_turn_at_a_dead_end_is_excluded(blocks):
    start, corner, *rest = list_block_positions("residential")

    path = trace_path(blocks, start, corner, (700, -50), corner, *rest)

    assert list_violations(path, LEVEL) == [Violation.EXCLUDED_TURN]


@pytest.mark.parametrize(
    ("lanes", "number", "is_excluded"), [("2", 1, True), ("1", 1, False), ("2", 2, False)]
)
def test_multi_lane_roundabout_is_excluded_at_level_1(import_network, lanes, number, is_excluded):
    road_data = import_network(create_roundabout({"highway": "secondary", "lanes": lanes}))
    path = match_line(road_data.graph, get_coordinates((0, -300), (300, 0)), RECORDED_LINE)

    assert (Violation.EXCLUDED_TURN in list_violations(path, LEVELS[number])) is is_excluded


def test_two_laps_repeat_too_much(blocks):
    positions = list_block_positions("residential")

    path = trace_path(blocks, *positions, *positions[1:])

    assert list_violations(path, LONG_LEVEL) == [Violation.TOO_MUCH_REPETITION]


def test_only_way_in_and_out_may_be_driven_twice(blocks):
    assert list_violations(trace_lap_from_stem(blocks), LONG_LEVEL) == []


def test_stem_with_an_alternative_counts_as_driven_twice(import_network):
    network = create_blocks().add_way("residential", (400, -1500), (-300, -300), (0, 0))

    path = trace_lap_from_stem(import_network(network))

    assert list_violations(path, LONG_LEVEL) == [Violation.TOO_MUCH_REPETITION]
