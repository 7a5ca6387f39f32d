"""Spherical geometry over short distances. A coordinate array has `(lat, lng)` rows in degrees."""

import math
from bisect import bisect_left

import numpy as np

from app.road_data.arrays import FloatArray

type Coordinate = tuple[float, float]

EARTH_RADIUS_M = 6_371_009.0
METERS_PER_DEGREE = math.radians(EARTH_RADIUS_M)


def compute_displacements_m(starts: FloatArray, ends: FloatArray) -> tuple[FloatArray, FloatArray]:
    """Return the north and east components from each start to its end."""
    deltas = (ends - starts) * METERS_PER_DEGREE
    return deltas[..., 0], deltas[..., 1] * np.cos(np.radians(starts[..., 0]))


def compute_distances_m(starts: FloatArray, ends: FloatArray) -> FloatArray:
    north_m, east_m = compute_displacements_m(starts, ends)
    return np.hypot(north_m, east_m)


def compute_bearings_deg(starts: FloatArray, ends: FloatArray) -> FloatArray:
    north_m, east_m = compute_displacements_m(starts, ends)
    return np.degrees(np.arctan2(east_m, north_m)) % 360


def compute_distance_m(start: Coordinate, end: Coordinate) -> float:
    """Measure one pair, where NumPy's overhead would be most of the cost."""
    east_deg = (end[1] - start[1]) * math.cos(math.radians((start[0] + end[0]) / 2))
    return math.hypot(east_deg, end[0] - start[0]) * METERS_PER_DEGREE


def compute_bearing_deg(start: Coordinate, end: Coordinate) -> float:
    """`compute_bearings_deg` for one pair."""
    east_deg = (end[1] - start[1]) * math.cos(math.radians(start[0]))
    return math.degrees(math.atan2(east_deg, end[0] - start[0])) % 360


def normalize_angle_deg[T: (float, FloatArray)](angle_deg: T) -> T:
    """Wrap to [-180, 180). For a change of bearing, negative is left."""
    return (angle_deg + 180) % 360 - 180


def convert_to_cartesian_m(coordinates: FloatArray) -> FloatArray:
    """Return Earth-centred positions, whose Euclidean distances suit a k-d tree."""
    lat, lng = np.radians(coordinates).T
    unit_vectors = (np.cos(lat) * np.cos(lng), np.cos(lat) * np.sin(lng), np.sin(lat))
    return np.column_stack(unit_vectors) * EARTH_RADIUS_M


def interpolate_coordinates(
    coordinates: FloatArray, distances_m: FloatArray, targets_m: FloatArray
) -> FloatArray:
    """Return the positions at `targets_m` along a line with cumulative `distances_m`."""
    result = np.empty((len(targets_m), 2))
    result[:, 0] = np.interp(targets_m, distances_m, coordinates[:, 0])
    result[:, 1] = np.interp(targets_m, distances_m, coordinates[:, 1])
    return result


def interpolate_coordinate(
    coordinates: FloatArray, distances_m: FloatArray, target_m: float
) -> Coordinate:
    """`interpolate_coordinates` for one target."""
    index = bisect_left(distances_m.data, target_m, lo=1, hi=len(distances_m) - 1)
    start_m, end_m = distances_m.item(index - 1), distances_m.item(index)
    fraction = min(max((target_m - start_m) / (end_m - start_m), 0), 1) if end_m > start_m else 0
    (lat, lng), (end_lat, end_lng) = coordinates[index - 1 : index + 1].tolist()
    return lat + (end_lat - lat) * fraction, lng + (end_lng - lng) * fraction
