"""Reduces a line to the points that the matcher has to pass."""

import math
from typing import NamedTuple

import numpy as np

from app.road_data.arrays import FloatArray
from app.road_data.geometry import compute_distances_m, convert_to_cartesian_m

MAX_LINE_LENGTH_M = 500_000
# A longer line is thinned further, so that the work stays bounded.
MAX_OBSERVATION_COUNT = 3_000
MIN_SPARSE_GAP_M = 200
MIN_DENSE_POINT_COUNT = 20
MIN_SPIKE_LENGTH_M = 100
# An end has one neighbour, so only a much larger jump marks it as an error.
MIN_END_SPIKE_LENGTH_M = 3_000


class LineAccuracy(NamedTuple):
    spacing_m: float  # Points closer together than this are thinned.
    radius_m: float  # How far a point may be from its road.
    sparse_radius_m: float  # The same for a point far from its neighbours, placed by hand.
    error_weight: float  # Metres of driving that equal one metre between a point and its road.
    max_unmatched_share: float


# The geometry of an earlier route, which lies on the roads exactly.
PLANNED_LINE = LineAccuracy(
    spacing_m=12, radius_m=5, sparse_radius_m=5, error_weight=50, max_unmatched_share=0
)
RECORDED_LINE = LineAccuracy(
    spacing_m=30, radius_m=50, sparse_radius_m=150, error_weight=3, max_unmatched_share=0.1
)


class Observation(NamedTuple):
    lat: float
    lng: float
    gap_m: float  # From the observation before; for the first, to the second.

    @property
    def is_sparse(self) -> bool:
        return self.gap_m >= MIN_SPARSE_GAP_M


def list_observations(coordinates: FloatArray, accuracy: LineAccuracy) -> list[Observation]:
    """Keep both ends, and each point that is far enough from the last one kept.

    This also removes the drift of a stationary receiver.
    """
    if accuracy.max_unmatched_share > 0:
        coordinates = _remove_spikes(coordinates)
    points = _thin_line(coordinates, accuracy.spacing_m)
    length_m = compute_distances_m(points[:-1], points[1:]).sum()
    if len(points) > MAX_OBSERVATION_COUNT:
        points = _thin_line(points, min(length_m, MAX_LINE_LENGTH_M) / MAX_OBSERVATION_COUNT)
    gaps_m = compute_distances_m(points[:-1], points[1:]).tolist()
    return [
        Observation(lat, lng, gap_m)
        for (lat, lng), gap_m in zip(points.tolist(), [gaps_m[0], *gaps_m], strict=True)
    ]


def _remove_spikes(coordinates: FloatArray) -> FloatArray:
    """Drop single fixes far from both neighbours. In a sparse line, such a point is intended."""
    gaps_m = compute_distances_m(coordinates[:-1], coordinates[1:])
    if len(gaps_m) < MIN_DENSE_POINT_COUNT or np.median(gaps_m) >= MIN_SPIKE_LENGTH_M:
        return coordinates
    spike_lengths_m = np.minimum(gaps_m[:-1], gaps_m[1:])
    bypasses_m = compute_distances_m(coordinates[:-2], coordinates[2:])
    is_inner_spike = spike_lengths_m > np.maximum(2 * bypasses_m, MIN_SPIKE_LENGTH_M)
    is_first_spike, is_last_spike = gaps_m[[0, -1]] > MIN_END_SPIKE_LENGTH_M
    return coordinates[~np.array([is_first_spike, *is_inner_spike, is_last_spike])]


def _thin_line(coordinates: FloatArray, spacing_m: float) -> FloatArray:
    positions_m = convert_to_cartesian_m(coordinates).tolist()
    indexes = [0]
    for index in range(1, len(positions_m) - 1):
        if math.dist(positions_m[index], positions_m[indexes[-1]]) >= spacing_m:
            indexes.append(index)
    return coordinates[[*indexes, -1]]
