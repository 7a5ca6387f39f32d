"""The geometry of a path."""

from dataclasses import dataclass

import numpy as np

from app.geo import Point
from app.road_data.geometry import FloatArray, compute_bearings_deg, interpolate_coordinates
from app.routing.path import RoadPath


@dataclass(frozen=True)
class Line:
    coordinates: FloatArray
    distances_m: FloatArray
    indexes: list[int]  # Of the point where each path position starts, then of the last point.

    def get_location(self, position: int) -> Point:
        lat, lng = self.coordinates[self.indexes[position]].tolist()
        return Point(lat=lat, lng=lng)

    def compute_bearings_deg(self, *spans_m: tuple[float, float]) -> list[float]:
        """Return the bearing of each chord, given as two distances along the line."""
        ends = interpolate_coordinates(self.coordinates, self.distances_m, np.ravel(spans_m))
        bearings_deg: list[float] = compute_bearings_deg(ends[::2], ends[1::2]).tolist()
        return bearings_deg


def trace_line(path: RoadPath) -> Line:
    edges = path.graph.edges
    points, positions = path.graph.list_path_points(path.segments)
    is_new = np.ones(len(points), dtype=np.bool_)
    is_new[1:] = positions[1:] == positions[:-1]
    point_distances_m = edges.point_distances_m[points]
    piece_lengths_m = np.zeros(len(points))
    piece_lengths_m[1:] = np.abs(point_distances_m[1:] - point_distances_m[:-1])
    coordinates = edges.coordinates[points[is_new]]
    distances_m = piece_lengths_m[is_new].cumsum() - path.start_offset_m

    # Keep the points inside the path and one beyond each end, then move those two onto the ends.
    ends_m = np.array([0, path.distances_m[-1]])
    first = min(int(distances_m.searchsorted(0, side="right")), len(distances_m) - 1) - 1
    last = min(max(int(distances_m.searchsorted(ends_m[1])), first + 1), len(distances_m) - 1)
    coordinates[[first, last]] = interpolate_coordinates(coordinates, distances_m, ends_m).round(6)
    distances_m[[first, last]] = ends_m
    node_indexes = np.flatnonzero(~is_new) - np.arange(1, len(path.segments)) - first
    return Line(
        coordinates=coordinates[first : last + 1],
        distances_m=distances_m[first : last + 1],
        indexes=[0, *node_indexes.clip(0, last - first).tolist(), last - first],
    )
