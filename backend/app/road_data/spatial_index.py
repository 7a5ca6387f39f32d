"""Finds the roads near a point. A lookup reads only the grid cells around it."""

import math
from typing import NamedTuple

import numpy as np

from app.road_data.codes import NO_SEGMENT
from app.road_data.geometry import (
    METERS_PER_DEGREE,
    FloatArray,
    IndexArray,
    compute_distances_m,
    expand_counts,
)
from app.road_data.graph import Edges, Grid, RoadGraph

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
    points = _find_nearby_pieces(graph.grid, lat, lng, radius_m)
    edges = np.unique(graph.edges.point_offsets.searchsorted(points, side="right") - 1)
    segments = graph.edges.segments[edges].ravel()
    return np.sort(segments[segments != NO_SEGMENT])


def find_road_positions(
    graph: RoadGraph, lat: float, lng: float, radius_m: float
) -> list[RoadPosition]:
    """Return one position for each segment within `radius_m`, nearest first."""
    edges = graph.edges
    points = _find_nearby_pieces(graph.grid, lat, lng, radius_m)
    scale = np.array([METERS_PER_DEGREE, METERS_PER_DEGREE * math.cos(math.radians(lat))])
    starts = edges.coordinates.take(points, axis=0)
    starts_m = (starts - (lat, lng)) * scale
    vectors_m = (edges.coordinates.take(points + 1, axis=0) - starts) * scale
    fractions, distances_m = project_origin(starts_m, vectors_m)
    order = distances_m.argsort(kind="stable")[: np.count_nonzero(distances_m <= radius_m)]
    points = points[order]
    pieces = zip(
        (edges.point_offsets.searchsorted(points, side="right") - 1).tolist(),
        points.tolist(),
        order.tolist(),
        strict=True,
    )
    positions: list[RoadPosition] = []
    seen_edges: set[int] = set()
    for edge, point, index in pieces:
        if edge in seen_edges:
            continue
        seen_edges.add(edge)
        start_m, end_m = edges.point_distances_m[point : point + 2].tolist()
        along_m = start_m + (end_m - start_m) * fractions.item(index)
        bearing_deg = math.degrees(math.atan2(vectors_m.item(index, 1), vectors_m.item(index, 0)))
        end_points = (edges.point_offsets.item(edge), edges.point_offsets.item(edge + 1) - 1)
        for side, segment in enumerate(edges.segments[edge].tolist()):
            if segment != NO_SEGMENT:
                offset_m = abs(along_m - edges.point_distances_m.item(end_points[side]))
                travel_bearing_deg = (bearing_deg + 180 * side) % 360
                positions.append(
                    RoadPosition(segment, offset_m, distances_m.item(index), travel_bearing_deg)
                )
    return positions


def project_origin(starts_m: FloatArray, vectors_m: FloatArray) -> tuple[FloatArray, FloatArray]:
    """Return how far along each planar piece its nearest point to (0, 0) is, and the distance."""
    squared_lengths = np.maximum(np.vecdot(vectors_m, vectors_m), 1e-12)
    fractions = np.minimum(np.maximum(-np.vecdot(starts_m, vectors_m) / squared_lengths, 0), 1)
    nearest_m = starts_m + vectors_m * fractions[:, None]
    return fractions, np.hypot(nearest_m[:, 0], nearest_m[:, 1])


def _find_nearby_pieces(grid: Grid, lat: float, lng: float, radius_m: float) -> IndexArray:
    lat_reach = (radius_m + SAMPLE_SPACING_M / 2) / METERS_PER_DEGREE
    lng_reach = min(lat_reach / max(math.cos(math.radians(lat)), 1e-6), 180)
    first_row, last_row, first_column, last_column = (
        math.floor(degrees / CELL_SIZE_DEG)
        for degrees in (lat - lat_reach, lat + lat_reach, lng - lng_reach, lng + lng_reach)
    )
    key_ranges = [
        (row * CELLS_PER_ROW + first_column, row * CELLS_PER_ROW + last_column + 1)
        for row in range(first_row, last_row + 1)
    ]
    bounds = grid.cell_keys.searchsorted(key_ranges).tolist()
    return np.concatenate([grid.points[start:end] for start, end in bounds], dtype=np.intp)
