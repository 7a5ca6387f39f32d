"""The roads that a level permits around an origin, and where a loop on them can start."""

from dataclasses import dataclass
from functools import partial

import numpy as np
from scipy.sparse.csgraph import connected_components

from app.geo import Point
from app.practice.levels import ExposureLevel
from app.practice.road_rules import (
    find_permitted_segments,
    find_permitted_turns,
    find_required_segments,
)
from app.practice.search_graph import SearchGraph
from app.practice.search_graph_builder import build_search_graph
from app.road_data.arrays import IndexArray, sort_distinct
from app.road_data.codes import NodeFlag, RoadRank, SegmentFlag
from app.road_data.graph import RoadGraph
from app.road_data.spatial_index import (
    RoadPosition,
    find_nearby_segments,
    find_road_positions,
    get_offsets_m,
)

# Further out, a loop keeps to through roads, which also bounds the search in a large city.
RESIDENTIAL_RADIUS_M = 4_000
# Most origins are beside a usable street, and a small search is much quicker.
START_SEARCH_RADII_M = (50, 150, 400)
# A start this far from a junction has an unambiguous first and last road.
START_MARGIN_M = 10
NO_STOPPING_FLAGS = SegmentFlag.ROUNDABOUT | SegmentFlag.LINK | SegmentFlag.DUAL_CARRIAGEWAY


@dataclass(frozen=True)
class LoopArea:
    segments: IndexArray  # Sorted.
    # The start is one point of one edge. A loop may leave and return in either direction.
    start_offset_m_by_segment: dict[int, float]


def find_loop_area(
    graph: RoadGraph,
    level: ExposureLevel,
    origin: Point,
    radius_m: float,
    max_start_distance_m: float,
) -> LoopArea | None:
    """Return the roads within a round trip of the start, or None if they cannot meet `level`."""
    segments = _list_permitted_segments(graph, level, origin, radius_m)
    if not _has_required_roads(graph, level, segments):
        return None
    search_graph = build_level_graph(graph, level, segments)
    start = _find_start(search_graph, level, origin, max_start_distance_m)
    if start is None:
        return None
    start_offset_m_by_segment = get_offsets_m(graph, start)
    segments = _list_round_trip_segments(search_graph, level, list(start_offset_m_by_segment))
    if not _has_required_roads(graph, level, segments):
        return None
    return LoopArea(segments, start_offset_m_by_segment)


def build_level_graph(graph: RoadGraph, level: ExposureLevel, segments: IndexArray) -> SearchGraph:
    return build_search_graph(graph, segments, partial(find_permitted_turns, graph, level))


def _list_permitted_segments(
    graph: RoadGraph, level: ExposureLevel, origin: Point, radius_m: float
) -> IndexArray:
    segments = find_nearby_segments(graph, origin.lat, origin.lng, radius_m)
    segments = segments[find_permitted_segments(graph, level, segments)]
    if radius_m > RESIDENTIAL_RADIUS_M:
        near_segments = find_nearby_segments(graph, origin.lat, origin.lng, RESIDENTIAL_RADIUS_M)
        is_through_road = graph.segments.rank[segments] > RoadRank.RESIDENTIAL
        segments = segments[is_through_road | np.isin(segments, near_segments)]
    return segments


def _has_required_roads(graph: RoadGraph, level: ExposureLevel, segments: IndexArray) -> bool:
    table = graph.segments
    required_segments = segments[find_required_segments(graph, level, segments)]
    # A two-way road is two segments, and it counts once.
    _, indexes = np.unique(table.edge[required_segments], return_index=True)
    required_m = table.length_m[required_segments[indexes]].sum()
    has_roundabout = np.any(table.flags[segments] & SegmentFlag.ROUNDABOUT) or np.any(
        graph.nodes.flags[table.to_node[segments]] & NodeFlag.MINI_ROUNDABOUT
    )
    return bool(
        len(segments) > 0
        and required_m >= level.required_road_m
        and (has_roundabout or level.min_roundabouts == 0)
    )


def _find_start(
    search_graph: SearchGraph, level: ExposureLevel, origin: Point, max_distance_m: float
) -> RoadPosition | None:
    """Return the nearest point from which enough road for a loop can be reached and left."""
    graph, segments = search_graph.graph, search_graph.vertex_segments
    if len(search_graph.arc_turns) == 0:
        return None
    unit_weights = np.ones(len(search_graph.arc_turns))
    _, labels = connected_components(search_graph.build_matrix(unit_weights), connection="strong")
    durations_s = np.bincount(labels, graph.segments.duration_s[segments])
    is_large = (durations_s >= level.min_duration_s / 2) & (np.bincount(labels) > 1)
    core_vertices = np.flatnonzero(is_large[labels])
    if len(core_vertices) == 0:
        return None
    can_depart = np.isfinite(search_graph.search_to(core_vertices, unit_weights).costs)
    can_arrive = np.isfinite(search_graph.search_from(core_vertices, unit_weights).costs)
    departure_edges = set(graph.segments.edge[segments[can_depart]].tolist())
    usable_edges = departure_edges.intersection(graph.segments.edge[segments[can_arrive]].tolist())
    for radius_m in (*START_SEARCH_RADII_M, max_distance_m):
        for position in find_road_positions(graph, origin.lat, origin.lng, radius_m):
            is_usable = graph.segments.edge.item(position.segment) in usable_edges
            if is_usable and not graph.segments.flags.item(position.segment) & NO_STOPPING_FLAGS:
                return _move_from_junctions(graph, position)
    return None


def _list_round_trip_segments(
    search_graph: SearchGraph, level: ExposureLevel, start_segments: list[int]
) -> IndexArray:
    """Return the segments that some round trip passes within the level's duration."""
    graph, roots = search_graph.graph, search_graph.find_vertices(start_segments)
    durations_s = graph.segments.duration_s[search_graph.arc_segments]
    durations_s += graph.turns.duration_s[search_graph.arc_turns]
    round_trips_s = (
        search_graph.search_from(roots, durations_s).costs
        + search_graph.search_to(roots, durations_s).costs
    )
    return sort_distinct(search_graph.vertex_segments[round_trips_s <= level.max_duration_s])


def _move_from_junctions(graph: RoadGraph, position: RoadPosition) -> RoadPosition:
    length_m = graph.segments.length_m.item(position.segment)
    margin_m = min(START_MARGIN_M, length_m / 2)
    offset_m = min(max(position.offset_m, margin_m), length_m - margin_m)
    return position._replace(offset_m=offset_m)
