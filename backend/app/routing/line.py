"""The geometry of a path."""

import math
from dataclasses import dataclass
from itertools import pairwise, starmap

import numpy as np

from app.geo import Point
from app.road_data.arrays import FloatArray, IndexArray
from app.road_data.geometry import (
    compute_bearing_deg,
    interpolate_coordinate,
    interpolate_coordinates,
    normalize_angle_deg,
)
from app.routing.path import RoadPath

type Span = tuple[float, float]  # Two distances along a line.

MAX_UNAMBIGUOUS_TURN_DEG = 100
MAX_CHORD_LENGTH_M = 15


@dataclass(frozen=True)
class Line:
    coordinates: FloatArray
    distances_m: FloatArray
    indexes: list[int]  # Of the point where each path position starts, then of the last point.

    def get_location(self, position: int) -> Point:
        lat, lng = self.coordinates[self.indexes[position]].tolist()
        return Point(lat=lat, lng=lng)

    def compute_bearing_deg(self, start_m: float, end_m: float) -> float:
        """Return the bearing of the chord between two distances along the line."""
        return compute_bearing_deg(
            interpolate_coordinate(self.coordinates, self.distances_m, start_m),
            interpolate_coordinate(self.coordinates, self.distances_m, end_m),
        )

    def compute_turn_deg(self, approach_m: Span, departure_m: Span) -> float:
        """Return the change of bearing between two chords. Negative is left.

        It is not wrapped: a loop of 200° to the right is 200, although it leaves at -160.
        """
        start_deg = self.compute_bearing_deg(*approach_m)
        end_deg = self.compute_bearing_deg(*departure_m)
        turn_deg = normalize_angle_deg(end_deg - start_deg)
        if abs(turn_deg) <= MAX_UNAMBIGUOUS_TURN_DEG:
            return turn_deg
        # Following the line in short chords shows which way it went round.
        chord_count = math.ceil((departure_m[0] - approach_m[1]) / MAX_CHORD_LENGTH_M)
        marks_m = np.linspace(approach_m[1], departure_m[0], max(chord_count, 0) + 1)
        points = interpolate_coordinates(self.coordinates, self.distances_m, marks_m).tolist()
        bearings_deg = [start_deg, *starmap(compute_bearing_deg, pairwise(points)), end_deg]
        return sum(normalize_angle_deg(end - start) for start, end in pairwise(bearings_deg))


def trace_line(path: RoadPath) -> Line:
    coordinates, distances_m, node_indexes = _trace_whole_segments(path)
    distances_m -= path.start_offset_m

    # Keep the points inside the path and one beyond each end, then move those two onto the ends.
    length_m = path.distances_m[-1]
    first = min(int(distances_m.searchsorted(0.0, side="right")), len(distances_m) - 1) - 1
    last = min(max(int(distances_m.searchsorted(length_m)), first + 1), len(distances_m) - 1)
    ends = [interpolate_coordinate(coordinates, distances_m, end_m) for end_m in (0.0, length_m)]
    coordinates[first], coordinates[last] = ((round(lat, 6), round(lng, 6)) for lat, lng in ends)
    distances_m[first], distances_m[last] = 0, length_m
    inner_indexes = np.maximum(np.minimum(node_indexes, last) - first, 0)
    return Line(
        coordinates=coordinates[first : last + 1],
        distances_m=distances_m[first : last + 1],
        indexes=[0, *inner_indexes.tolist(), last - first],
    )


def _trace_whole_segments(path: RoadPath) -> tuple[FloatArray, FloatArray, IndexArray]:
    """Return the points, their distances from the first, and the index of each turn's point."""
    table, edges = path.graph.segments, path.graph.edges
    path_edges, is_forward = table.edge.take(path.segments), table.is_forward.take(path.segments)
    first_points = edges.point_offsets.take(path_edges)
    piece_counts = edges.point_offsets.take(path_edges + 1) - first_points - 1
    end_indexes = piece_counts.cumsum()

    # Pieces are numbered along the path. Point indexes rise with them, or fall on a reversed edge.
    steps = np.where(is_forward, 1, -1).repeat(piece_counts)
    origins = first_points + np.where(is_forward, piece_counts - end_indexes, end_indexes)
    starts = origins.repeat(piece_counts) + steps * np.arange(len(steps))
    ends = starts + steps

    coordinates = edges.coordinates.take(np.concatenate((starts[:1], ends)), axis=0)
    distances_m = np.zeros(len(coordinates))
    lengths_m = np.abs(edges.point_distances_m[ends] - edges.point_distances_m[starts])
    lengths_m.cumsum(out=distances_m[1:])
    return coordinates, distances_m, end_indexes[:-1]
