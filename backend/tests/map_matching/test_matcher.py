import numpy as np
import pytest

from app.map_matching import transitions
from app.map_matching.errors import LineOffRoadError, LineTooLongError
from app.map_matching.matcher import match_line
from app.map_matching.observations import RECORDED_LINE
from tests.lines import create_restricted_junction, get_coordinates, list_path_names, sample_line
from tests.road_networks import Network, create_dual_carriageway

DRIVE = ((100, 0), (1000, 0), (1000, 600), (1900, 600))
DRIVE_NAMES = ["South Road", "Middle Street", "North Road"]


def create_grid():
    network = Network()
    columns = {"West Street": 0, "Middle Street": 1000, "East Street": 2000}
    for name, north_m in {"South Road": 0, "North Road": 600}.items():
        positions = [(east_m, north_m) for east_m in (0, 500, 1000, 2000)]
        network.add_way("tertiary", *positions, name=name)
    for name, east_m in columns.items():
        network.add_way("residential", (east_m, 0), (east_m, 600), name=name)
    return network.add_way("residential", (500, 0), (500, -200), name="Close")


@pytest.fixture(scope="module")
def grid(import_network):
    return import_network(create_grid())


def match_positions(road_data, positions):
    return match_line(road_data.graph, get_coordinates(*positions), RECORDED_LINE)


@pytest.mark.parametrize("seed", range(5))
def test_noisy_track_follows_its_roads(grid, seed):
    positions = sample_line(*DRIVE, spacing_m=12)
    noise_m = np.random.default_rng(seed).normal(scale=10, size=positions.shape)

    assert list_path_names(match_positions(grid, positions + noise_m)) == DRIVE_NAMES


def test_sparse_points_placed_off_the_road_are_joined_by_roads(grid):
    path = match_positions(grid, [(100, 70), (1060, 300), (1900, 520)])

    assert list_path_names(path) == DRIVE_NAMES


def test_path_starts_and_ends_where_the_line_does(grid):
    assert match_positions(grid, sample_line(*DRIVE)).distances_m[-1] == pytest.approx(2400, abs=2)


@pytest.mark.parametrize(
    ("index", "position"), [(20, (500, 600)), (20, (0, 3e6)), (0, (0, -3e6)), (-1, (9000, 0))]
)
def test_single_wild_fix_is_ignored(grid, index, position):
    positions = sample_line(*DRIVE)
    positions[index] = position

    assert list_path_names(match_positions(grid, positions)) == DRIVE_NAMES


def test_drift_while_stopped_at_a_side_road_adds_no_detour(grid):
    drift = np.random.default_rng(0).normal((500, 0), 10, size=(90, 2))
    positions = [*sample_line((100, 0), (500, 0)), *drift, *sample_line((500, 0), (900, 0))]

    assert list_path_names(match_positions(grid, positions)) == ["South Road"]


def test_fixes_that_drift_along_a_side_road_add_no_detour(grid):
    drift = [(465, -35), (490, -70), (520, -100), (565, -90), (600, -60), (630, -30)]
    positions = [*sample_line((0, 0), (440, 0)), *drift, *sample_line((670, 0), (2000, 0))]

    assert list_path_names(match_positions(grid, positions)) == ["South Road"]


def test_drive_into_a_dead_end_and_back_is_kept(grid):
    positions = sample_line((100, 0), (500, 0), (500, -200), (500, 0), (900, 0))

    assert match_positions(grid, positions).distances_m[-1] == pytest.approx(1200, abs=2)


def test_start_in_an_unmapped_car_park_is_left_out(grid):
    assert list_path_names(match_positions(grid, sample_line((100, -150), *DRIVE))) == DRIVE_NAMES


def test_track_across_fields_is_off_road(grid):
    with pytest.raises(LineOffRoadError):
        match_positions(grid, sample_line((100, 0), (900, 0), (1900, 600)))


def test_track_outside_the_data_is_off_road(grid):
    with pytest.raises(LineOffRoadError):
        match_positions(grid, sample_line((0, 50_000), (2000, 50_000)))


def test_line_over_the_length_limit_is_refused(grid):
    with pytest.raises(LineTooLongError):
        match_positions(grid, [(0, 0), (2000, 600)] * 150)


def test_line_over_the_work_limit_is_refused(grid, monkeypatch):
    monkeypatch.setattr(transitions, "MAX_EXPANSION_COUNT", 10)

    with pytest.raises(LineTooLongError):
        match_positions(grid, [(0, 0), (2000, 600)] * 5)


def test_direction_of_travel_decides_between_carriageways(import_network):
    road_data = import_network(create_dual_carriageway().add_way("trunk", (1000, 10), (1000, -10)))

    path = match_positions(road_data, sample_line((900, 8), (-900, 8)))

    assert path.distances_m[-1] == pytest.approx(1800, abs=2)


def test_sparse_points_are_joined_without_a_restricted_sequence(import_network):
    road_data = import_network(create_restricted_junction())

    path = match_positions(road_data, [(0, 0), (400, 0), (100, 100), (0, 100)])

    assert list_path_names(path) == ["From", "Detour", "To"]
