"""Measures, at import, how freely routes in this road data can detour.

Where hard junctions are dense, the same weights cost far more time than where they are sparse. The
mean extra time has a fixed limit, so each import finds the tolerance that meets it.
"""

from bisect import bisect_left
from collections.abc import Iterator

import numpy as np

from app.road_data.arrays import FloatArray
from app.road_data.geometry import compute_distances_m
from app.road_data.graph import RoadGraph
from app.road_data.spatial_index import RoadPosition
from app.road_data.store import RoadData
from app.road_data.weights import Dataset
from app.routing.detours import limit_extra_time
from app.routing.path import RoadPath
from app.routing.path_search import PathSearch

# The limit is 15% over a conventional router. The margin covers sampling error, and the little
# time that the fastest dataset itself spends on avoiding U-turns and car parks.
MAX_MEAN_EXTRA_TIME_RATIO = 0.12
TOLERANCES = [percent / 100 for percent in range(30, 101, 5)]
TRIP_COUNT = 800
TRIP_DISTANCES_M = (2_000, 30_000)
POSITION_COUNT = 5_000
# A smaller network has too few distinct trips for a mean to say anything.
MIN_ROAD_LENGTH_KM = 300


def calibrate_detour_tolerance(road_data: RoadData) -> float:
    """Return the highest tolerance whose mean extra time on seeded trips is within the limit."""
    if road_data.manifest.road_length_km < MIN_ROAD_LENGTH_KM:
        return TOLERANCES[-1]
    path_pairs = list(_iterate_path_pairs(road_data))

    def exceeds_limit(tolerance: float) -> bool:
        extra_time_ratio_sum = 0.0
        for low_stress, fastest in path_pairs:
            path = limit_extra_time(low_stress, fastest, is_peak_period=False, tolerance=tolerance)
            fastest_s = fastest.compute_duration_s(is_peak_period=False)
            extra_time_ratio_sum += path.compute_duration_s(is_peak_period=False) / fastest_s - 1
        return extra_time_ratio_sum > MAX_MEAN_EXTRA_TIME_RATIO * len(path_pairs)

    return TOLERANCES[max(bisect_left(TOLERANCES, True, key=exceeds_limit) - 1, 0)]


def draw_street_positions(
    graph: RoadGraph, count: int, generator: np.random.Generator
) -> tuple[list[RoadPosition], FloatArray]:
    """Return positions spread evenly along the public streets, and their coordinates."""
    weights = graph.segments.length_m * graph.segments.find_public_streets()
    segments = generator.choice(len(weights), count, p=weights / weights.sum())
    offsets_m = graph.segments.length_m[segments] * generator.uniform(0.1, 0.9, count)
    positions = [
        RoadPosition(segment, offset_m)
        for segment, offset_m in zip(segments.tolist(), offsets_m.tolist(), strict=True)
    ]
    return positions, np.array([graph.get_coordinate_at(p.segment, p.offset_m) for p in positions])


def _iterate_path_pairs(road_data: RoadData) -> Iterator[tuple[RoadPath, RoadPath]]:
    if not road_data.graph.segments.find_public_streets().any():
        return
    generator = np.random.default_rng(0)
    positions, coordinates = draw_street_positions(road_data.graph, POSITION_COUNT, generator)
    searches = [
        PathSearch(
            road_data, Dataset(is_low_stress, avoids_traffic=False), excludes_motorways=False
        )
        for is_low_stress in (True, False)
    ]
    min_distance_m, max_distance_m = TRIP_DISTANCES_M
    for origin, coordinate in zip(positions[:TRIP_COUNT], coordinates, strict=False):
        distances_m = compute_distances_m(coordinate, coordinates)
        in_range = np.flatnonzero((distances_m >= min_distance_m) & (distances_m <= max_distance_m))
        if len(in_range):
            destination = positions[generator.choice(in_range)]
            low_stress, fastest = (search.find_path(origin, destination) for search in searches)
            if low_stress and fastest:
                yield low_stress, fastest
