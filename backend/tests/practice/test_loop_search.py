import pytest

from app.practice.levels import LEVELS
from app.practice.loop_search import find_loop
from app.routing.route_builder import build_route
from benchmarks.practice_audit import LoopAuditor
from dev.motorway_network import START_POINT
from dev.start_points import ISLAND_EXTRACT_PATH, START_POINTS_BY_EXTRACT_NAME
from tests.lines import list_path_names
from tests.road_networks import OFF_PEAK_TIME, PEAK_TIME, Network, get_point

ISLAND_START = START_POINTS_BY_EXTRACT_NAME[ISLAND_EXTRACT_PATH.name]


@pytest.fixture(scope="module")
def auditor(road_data_extract_path):
    return LoopAuditor(road_data_extract_path)


@pytest.fixture(scope="module")
def island_auditor():
    return LoopAuditor(ISLAND_EXTRACT_PATH)


@pytest.fixture(scope="module")
def estate(import_network):
    """One block, with a close, a private drive and a long single-track lane off it."""
    network = Network()
    corners = [(0, 0), (700, 0), (700, 700), (0, 700)]
    network.add_way("residential", (0, 0), (300, 0), (500, 0), (700, 0), name="South")
    for index, name in enumerate(("East", "North", "West"), start=1):
        network.add_way("residential", corners[index], corners[(index + 1) % 4], name=name)
    for east_m, north_m in corners:
        network.add_way("residential", (east_m, north_m), (east_m + (east_m - 350) / 7, north_m))
    network.add_way("residential", (300, 0), (300, -200), name="Close")
    network.add_way("service", (500, 0), (500, 150), name="Drive", access="private")
    return import_network(network.add_way("unclassified", (300, -200), (300, -1000), lanes="1"))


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


def test_consecutive_seeds_give_different_loops(island_road_data):
    paths = [find_loop(island_road_data.graph, LEVELS[1], ISLAND_START, seed) for seed in range(3)]

    assert len({tuple(path.segments) for path in paths}) == 3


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
