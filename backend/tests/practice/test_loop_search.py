import pytest

from app.geo import Point
from app.practice.availability import list_availability
from app.practice.levels import LEVELS
from app.practice.loop_search import find_loop
from app.routing.line import trace_line
from app.routing.route_builder import build_route
from benchmarks.practice_audit import LoopAuditor
from dev.motorway_network import START_POINT
from dev.start_points import ISLAND_EXTRACT_PATH, START_POINTS_BY_EXTRACT_NAME
from tests.lines import list_path_names
from tests.road_networks import OFF_PEAK_TIME, PEAK_TIME, Network, get_point

ISLAND_START = START_POINTS_BY_EXTRACT_NAME[ISLAND_EXTRACT_PATH.name]
VENTNOR_START = Point(lat=50.5964, lng=-1.2055)


@pytest.fixture(scope="module")
def auditor(road_data_extract_path):
    return LoopAuditor(road_data_extract_path)


@pytest.fixture(scope="module")
def island_auditor():
    return LoopAuditor(ISLAND_EXTRACT_PATH)


def create_estate(**south_tags):
    """One block, with a close, a private drive and a long single-track lane off it."""
    network = Network()
    corners = [(0, 0), (700, 0), (700, 700), (0, 700)]
    network.add_way("residential", (0, 0), (300, 0), (500, 0), (700, 0), name="South", **south_tags)
    for index, name in enumerate(("East", "North", "West"), start=1):
        network.add_way("residential", corners[index], corners[(index + 1) % 4], name=name)
    for east_m, north_m in corners:
        network.add_way("residential", (east_m, north_m), (east_m + (east_m - 350) / 7, north_m))
    network.add_way("residential", (300, 0), (300, -200), name="Close")
    network.add_way("service", (500, 0), (500, 150), name="Drive", access="private")
    return network.add_way("unclassified", (300, -200), (300, -1000), lanes="1")


@pytest.fixture(scope="module")
def estate(import_network):
    return import_network(create_estate())


@pytest.mark.parametrize("seed", range(3))
@pytest.mark.parametrize("level", LEVELS.values(), ids=LEVELS)
def test_loop_on_the_test_network_passes_the_audit(road_data, auditor, level, seed):
    path = find_loop(road_data.graph, level, START_POINT, seed)

    assert auditor.list_faults(build_route(path, PEAK_TIME), level) == []


@pytest.mark.parametrize("seed", range(3))
@pytest.mark.parametrize("number", [1, 2, 3])
def test_loop_on_the_island_passes_the_audit(island_road_data, island_auditor, number, seed):
    path = find_loop(island_road_data.graph, LEVELS[number], ISLAND_START, seed)

    assert island_auditor.list_faults(build_route(path, OFF_PEAK_TIME), LEVELS[number]) == []


@pytest.mark.parametrize("seed", range(10))
def test_level_1_has_two_junctions_with_room_for_a_prompt(island_road_data, seed):
    path = find_loop(island_road_data.graph, LEVELS[1], ISLAND_START, seed)

    approaches = build_route(path, OFF_PEAK_TIME).steps[:-2]

    assert sum(step.distance_m >= 250 for step in approaches) >= 2


def test_same_seed_gives_the_same_loop(road_data):
    first, second = (find_loop(road_data.graph, LEVELS[1], START_POINT, 7) for _ in range(2))

    assert first.segments.tolist() == second.segments.tolist()


def build_next_line(road_data, origin, *previous_lines):
    """The seed is fixed, so only `previous_lines` can change the result."""
    path = find_loop(road_data.graph, LEVELS[1], origin, 0, previous_lines)
    return None if path is None else trace_line(path).coordinates


def test_loop_differs_from_every_previous_loop(island_road_data):
    first = build_next_line(island_road_data, ISLAND_START)
    second = build_next_line(island_road_data, ISLAND_START, first)

    third = build_next_line(island_road_data, ISLAND_START, first, second)

    assert len({line.tobytes() for line in (first, second, third)}) == 3


def test_start_with_two_loops_alternates_between_them(estate):
    first = build_next_line(estate, get_point((100, 0)))
    second = build_next_line(estate, get_point((100, 0)), first)

    third = build_next_line(estate, get_point((100, 0)), first, second)

    assert third.tolist() == first.tolist() != second.tolist()


def test_start_with_one_loop_has_no_different_one(import_network):
    road_data = import_network(create_estate(oneway="yes"))
    first = build_next_line(road_data, get_point((100, 0)))

    assert build_next_line(road_data, get_point((100, 0)), first) is None


def list_available_levels(road_data, origin):
    availability = list_availability(road_data.graph, origin)
    return [entry.level for entry in availability if entry.has_roads_nearby]


def test_level_with_no_roundabout_within_its_round_trip_is_unavailable(island_road_data):
    assert list_available_levels(island_road_data, VENTNOR_START) == [1, 3]


def test_availability_accepts_a_point_rounded_away_from_the_streets(estate):
    assert list_available_levels(estate, get_point((350, 1400))) == [1]


@pytest.mark.parametrize("number", [4, 5])
def test_level_without_its_roads_has_no_loop(island_road_data, number):
    assert find_loop(island_road_data.graph, LEVELS[number], ISLAND_START, 0) is None


def test_start_in_a_close_leaves_and_returns_by_it(estate):
    names = list_path_names(find_loop(estate.graph, LEVELS[1], get_point((300, -150)), 0))

    assert (names[0], names[-1]) == ("Close", "Close")


def test_start_on_a_private_drive_moves_to_the_street(estate):
    path = find_loop(estate.graph, LEVELS[1], get_point((500, 120)), 0)

    assert set(list_path_names(path)) == {"South", "East", "North", "West"}


def test_start_far_from_any_permitted_road_has_no_loop(estate):
    assert find_loop(estate.graph, LEVELS[1], get_point((300, -950)), 0) is None
