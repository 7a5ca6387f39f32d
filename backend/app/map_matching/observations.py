"""Reduces a line to the points that the matcher has to pass."""

import math
from typing import NamedTuple

from app.map_matching.errors import LineTooLongError
from app.road_data.geometry import FloatArray, compute_distances_m, convert_to_cartesian_m

MAX_LINE_LENGTH_M = 500_000
MIN_SPACING_M = 30
# A longer line is thinned further, so that the work stays bounded.
MAX_OBSERVATION_COUNT = 3_000


class LineAccuracy(NamedTuple):
    radius_m: float  # How far a point may be from its road.
    sparse_radius_m: float  # The same for a point far from its neighbours, placed by hand.
    error_weight: float  # Metres of driving that equal one metre between a point and its road.
    max_unmatched_share: float


PLANNED_LINE = LineAccuracy(radius_m=5, sparse_radius_m=5, error_weight=50, max_unmatched_share=0)
RECORDED_LINE = LineAccuracy(
    radius_m=50, sparse_radius_m=150, error_weight=3, max_unmatched_share=0.1
)


class Observation(NamedTuple):
    lat: float
    lng: float
    gap_m: float  # From the observation before; for the first, to the second.


def list_observations(coordinates: FloatArray) -> list[Observation]:
    """Keep both ends, and each point that is far enough from the last one kept.

    This also removes the drift of a stationary receiver.
    """
    points = _thin_line(coordinates, MIN_SPACING_M)
    length_m = compute_distances_m(points[:-1], points[1:]).sum()
    if len(points) > MAX_OBSERVATION_COUNT:
        points = _thin_line(points, min(length_m, MAX_LINE_LENGTH_M) / MAX_OBSERVATION_COUNT)
    gaps_m = compute_distances_m(points[:-1], points[1:]).tolist()
    return [
        Observation(lat, lng, gap_m)
        for (lat, lng), gap_m in zip(points.tolist(), [gaps_m[0], *gaps_m], strict=True)
    ]


def check_line_length(observations: list[Observation]) -> None:
    if sum(observation.gap_m for observation in observations[1:]) > MAX_LINE_LENGTH_M:
        raise LineTooLongError(f"The line is longer than {MAX_LINE_LENGTH_M} m.")


def _thin_line(coordinates: FloatArray, spacing_m: float) -> FloatArray:
    positions_m = convert_to_cartesian_m(coordinates).tolist()
    indexes = [0]
    for index in range(1, len(positions_m) - 1):
        if math.dist(positions_m[index], positions_m[indexes[-1]]) >= spacing_m:
            indexes.append(index)
    return coordinates[[*indexes, -1]]
