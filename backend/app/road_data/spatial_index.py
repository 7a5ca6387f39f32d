"""Finds the roads near a point. A lookup reads only the grid cells around it."""

import math
from bisect import bisect_right
from itertools import batched
from typing import NamedTuple

import numpy as np

from app.road_data.arrays import IndexArray, expand_counts, sort_distinct
from app.road_data.codes import NO_SEGMENT
from app.road_data.geometry import METERS_PER_DEGREE, compute_distances_m
from app.road_data.graph import Edges, Grid, RoadGraph

# The distance in metres, the piece's first point, the fraction along it, and its bearing.
type Projection = tuple[float, int, float, float]

CELL_SIZE_DEG = 0.001
CELLS_PER_ROW = 1 << 20
# A straight piece is indexed by points this far apart, so a lookup reaches half as far again.
SAMPLE_SPACING_M = 40


class RoadPosition(NamedTuple):
    """The point of a segment that is nearest to a query point."""

    segment: int
    offset_m: float  # From the segment's start.
    distance_m: float = 0  # From the query point.
    bearing_deg: float = 0  # Of travel.


def build_grid(edges: Edges) -> Grid:
    pieces = np.delete(np.arange(len(edges.coordinates)), edges.point_offsets[1:] - 1)
    starts, ends = edges.coordinates[pieces], edges.coordinates[pieces + 1]
    counts = (compute_distances_m(starts, ends) // SAMPLE_SPACING_M).astype(np.int64) + 1
    groups, ranks = expand_counts(counts)
    fractions = ((ranks + 0.5) / counts[groups])[:, None]
    samples = starts[groups] + (ends - starts)[groups] * fractions
    rows, columns = np.floor(samples / CELL_SIZE_DEG).astype(np.int64).T
    cell_keys = rows * CELLS_PER_ROW + columns
    order = np.argsort(cell_keys, kind="stable")
    return Grid(cell_keys=cell_keys[order], points=pieces[groups][order].astype(np.int32))


def find_nearby_segments(graph: RoadGraph, lat: float, lng: float, radius_m: float) -> IndexArray:
    """Return, sorted, the segments that enter the square of half-width `radius_m` or pass near."""
    points = np.concatenate(_list_nearby_pieces(graph.grid, lat, lng, radius_m))
    points.sort()  # Sorted keys make the search below several times quicker.
    edges = sort_distinct(graph.edges.point_offsets.searchsorted(points, side="right") - 1)
    segments = graph.edges.segments.take(edges, axis=0).ravel()
    return np.sort(segments[segments != NO_SEGMENT])


def find_road_positions(
    graph: RoadGraph, lat: float, lng: float, radius_m: float
) -> list[RoadPosition]:
    """Return one position for each segment within `radius_m`, nearest first."""
    edges = graph.edges
    positions: list[RoadPosition] = []
    seen_edges: set[int] = set()
    for distance_m, point, fraction, bearing_deg in _project_point(graph, lat, lng, radius_m):
        edge = bisect_right(edges.point_offsets.data, point) - 1
        if edge in seen_edges:
            continue
        seen_edges.add(edge)
        start_m, end_m = edges.point_distances_m[point : point + 2].tolist()
        along_m = start_m + (end_m - start_m) * fraction
        end_points = (edges.point_offsets.item(edge), edges.point_offsets.item(edge + 1) - 1)
        for side, segment in enumerate(edges.segments[edge].tolist()):
            if segment != NO_SEGMENT:
                offset_m = abs(along_m - edges.point_distances_m.item(end_points[side]))
                travel_bearing_deg = (bearing_deg + 180 * side) % 360
                positions.append(RoadPosition(segment, offset_m, distance_m, travel_bearing_deg))
    return positions


def get_offsets_m(graph: RoadGraph, position: RoadPosition) -> dict[int, float]:
    """Return the position's offset along each segment of its edge, its own segment first."""
    offsets_m = {position.segment: position.offset_m}
    reverse_segment = graph.get_reverse_segment(position.segment)
    if reverse_segment != NO_SEGMENT:
        length_m = graph.segments.length_m.item(reverse_segment)
        offsets_m[reverse_segment] = max(length_m - position.offset_m, 0.0)
    return offsets_m


def _project_point(graph: RoadGraph, lat: float, lng: float, radius_m: float) -> list[Projection]:
    """Project onto each piece within `radius_m`, nearest first.

    A typical lookup has about 15 pieces, for which a loop is quicker than NumPy.
    """
    coordinates, lng_scale = graph.edges.coordinates, math.cos(math.radians(lat))
    projections: list[Projection] = []
    for row_points in _list_nearby_pieces(graph.grid, lat, lng, radius_m):
        for point in row_points.tolist():
            start, end = coordinates[point : point + 2].tolist()
            north, east = lat - start[0], (lng - start[1]) * lng_scale
            piece_north, piece_east = end[0] - start[0], (end[1] - start[1]) * lng_scale
            dot = north * piece_north + east * piece_east
            fraction = min(dot / (piece_north**2 + piece_east**2), 1) if dot > 0 else 0
            distance_deg = math.hypot(north - piece_north * fraction, east - piece_east * fraction)
            if (distance_m := distance_deg * METERS_PER_DEGREE) <= radius_m:
                bearing_deg = math.degrees(math.atan2(piece_east, piece_north))
                projections.append((distance_m, point, fraction, bearing_deg))
    return sorted(projections)


def _list_nearby_pieces(grid: Grid, lat: float, lng: float, radius_m: float) -> list[IndexArray]:
    """Return the first points of the pieces in each row of cells around the point."""
    lat_reach = (radius_m + SAMPLE_SPACING_M / 2) / METERS_PER_DEGREE
    lng_reach = min(lat_reach / max(math.cos(math.radians(lat)), 1e-6), 180)
    first_row, last_row, first_column, last_column = (
        math.floor(degrees / CELL_SIZE_DEG)
        for degrees in (lat - lat_reach, lat + lat_reach, lng - lng_reach, lng + lng_reach)
    )
    bound_keys = [
        row * CELLS_PER_ROW + column
        for row in range(first_row, last_row + 1)
        for column in (first_column, last_column + 1)
    ]
    bounds = grid.cell_keys.searchsorted(bound_keys).tolist()
    return [grid.points[start:end] for start, end in batched(bounds, 2)]
