"""Measures how much of a loop is driven twice."""

import numpy as np
from scipy.sparse import coo_array
from scipy.sparse.csgraph import connected_components

from app.practice.levels import ExposureLevel
from app.practice.road_rules import find_permitted_segments
from app.road_data.arrays import BoolArray
from app.road_data.spatial_index import find_nearby_segments
from app.routing.path import RoadPath

# How far beyond the stem another way in or out is looked for.
ALTERNATIVE_SEARCH_MARGIN_M = 2_000


def find_repeated_positions(path: RoadPath) -> BoolArray:
    """Return which positions are on an edge that the path has already driven, either way."""
    _, first_positions = np.unique(path.graph.segments.edge[path.segments], return_index=True)
    is_repeated = np.ones(len(path.segments), dtype=np.bool_)
    is_repeated[first_positions] = False
    if path.segments[0] == path.segments[-1]:
        # The loop ends on the part of its first segment that lies behind the start.
        is_repeated[-1] = False
    return is_repeated


def compute_repeated_share(path: RoadPath) -> float:
    return float(path.lengths_m[find_repeated_positions(path)].sum()) / path.distances_m[-1]


def compute_avoidable_repeated_share(path: RoadPath, level: ExposureLevel) -> float:
    """Return the repeated share of the loop without the only way in and out of its start."""
    is_access = _find_access_positions(path, level)
    repeated_m = path.lengths_m[find_repeated_positions(path) & ~is_access].sum()
    return float(repeated_m / max(path.lengths_m[~is_access].sum(), 1))


def _find_access_positions(path: RoadPath, level: ExposureLevel) -> BoolArray:
    """Return the positions on edges that every way out, on the level's roads, has to cross.

    Such an edge is a bridge of the undirected graph, and the loop drives it once each way.
    """
    graph, table = path.graph, path.graph.segments
    edges = table.edge[path.segments]
    stem_edges = np.unique(edges[find_repeated_positions(path)])
    lat, lng = graph.get_coordinate_at(path.segments.item(0), path.start_offset_m).tolist()
    radius_m = path.distances_m[-1] / 2 + ALTERNATIVE_SEARCH_MARGIN_M
    segments = find_nearby_segments(graph, lat, lng, radius_m)
    segments = segments[find_permitted_segments(graph, level, segments)]
    segments = segments[~np.isin(table.edge[segments], stem_edges)]
    path_nodes = np.append(table.from_node[path.segments], table.to_node[path.segments[-1]])
    nodes, indexes = np.unique(
        np.concatenate((table.from_node[segments], table.to_node[segments], path_nodes)),
        return_inverse=True,
    )
    sources, targets, path_indexes = np.split(indexes, [len(segments), 2 * len(segments)])
    adjacency = coo_array((np.ones(len(segments)), (sources, targets)), shape=(len(nodes),) * 2)
    labels = connected_components(adjacency, directed=False)[1][path_indexes]

    is_access = np.zeros(len(edges), dtype=np.bool_)
    for edge in stem_edges.tolist():
        positions = np.flatnonzero(edges == edge)
        outward, inward = positions.item(0) + 1, positions.item(-1) + 1
        near_labels = np.concatenate((labels[:outward], labels[inward:]))
        is_access[positions] = not np.isin(labels[outward:inward], near_labels).any()
    return is_access
