"""Leads a driver who has left a fixed line back onto it, and along it to its end."""

import numpy as np

from app.practice.levels import ExposureLevel
from app.practice.preferences import compute_arc_weights_s
from app.practice.road_rules import find_permitted_segments, find_permitted_turns
from app.practice.search_graph import SearchGraph, Tree
from app.practice.search_graph_builder import build_search_graph
from app.road_data.arrays import BoolArray, FloatArray, IndexArray
from app.road_data.codes import RoadRank, StressFlag
from app.road_data.geometry import compute_distances_m
from app.road_data.spatial_index import RoadPosition, find_nearby_segments, get_offsets_m
from app.road_data.weights import Dataset, compute_segment_weights_s, compute_turn_weights_s
from app.routing.path import RoadPath
from app.routing.reroute import list_committed_segments

SEARCH_RADII_M = (2_000, 8_000, 30_000)
# A second of the line left out costs this many seconds of detour.
SKIPPED_LINE_WEIGHT = 0.7
U_TURN_WEIGHT_S = 900.0
# Excluded roads stay in the search at a prohibitive weight, since the driver may be on one.
EXCLUDED_ENTRY_WEIGHT_S = 100_000.0
EXCLUDED_ROAD_MULTIPLIER = 50.0
# A turn sooner than the driver can react is taken only to avoid something worse.
EARLY_TURN_WEIGHT_S = 600.0
MAX_JOIN_CANDIDATE_COUNT = 20
LOW_STRESS_DATASET = Dataset(is_low_stress=True, avoids_traffic=False)


def find_rejoin_path(
    line: RoadPath, origin: RoadPosition, speed_mps: float | None, level: ExposureLevel | None
) -> RoadPath | None:
    """Return a path from `origin` to the end of `line`. It enters no motorway unless `line` does.

    With a `speed_mps`, it continues along `origin.segment`. Without, it may set off either way.
    """
    graph = line.graph
    offset_m_by_segment = {origin.segment: origin.offset_m}
    if speed_mps is None:
        offset_m_by_segment, lead = get_offsets_m(graph, origin), []
    else:
        lead = list_committed_segments(graph, origin, speed_mps)
    start_offset_m = offset_m_by_segment.get(line.segments.item(0), np.inf)
    if len(line.segments) == 1 and start_offset_m < line.end_offset_m:
        return RoadPath(graph, line.segments, start_offset_m, line.end_offset_m)

    center = graph.get_coordinate_at(origin.segment, origin.offset_m)
    for radius_m in SEARCH_RADII_M:
        search_graph = _build_rejoin_graph(line, center, radius_m)
        weights_s = _compute_weights_s(search_graph, line, level, lead)
        roots = search_graph.find_vertices(list(offset_m_by_segment))
        tree = search_graph.search_from(roots, weights_s)
        cost_s, path = _join_line(search_graph, tree, weights_s, line, offset_m_by_segment)
        boundary_costs_s = tree.costs[_find_boundary_vertices(search_graph, center, radius_m)]
        # A wider search can only help a poor result, and only if the boundary is cheaper to reach.
        if cost_s < U_TURN_WEIGHT_S or not (boundary_costs_s < cost_s).any():
            break
    return path


def _build_rejoin_graph(line: RoadPath, center: FloatArray, radius_m: float) -> SearchGraph:
    graph = line.graph
    ranks, allows_motorway = graph.segments.rank, line.is_motorway.any()

    def find_usable_turns(turns: IndexArray) -> BoolArray:
        is_from_motorway = ranks[graph.turns.from_segment[turns]] == RoadRank.MOTORWAY
        is_to_motorway = ranks[graph.turns.to_segment[turns]] == RoadRank.MOTORWAY
        is_usable: BoolArray = allows_motorway | is_from_motorway | ~is_to_motorway
        return is_usable

    segments = find_nearby_segments(graph, center.item(0), center.item(1), radius_m)
    return build_search_graph(graph, segments, find_usable_turns)


def _compute_weights_s(
    search_graph: SearchGraph, line: RoadPath, level: ExposureLevel | None, lead: list[int]
) -> FloatArray:
    graph, turns, segments = search_graph.graph, search_graph.arc_turns, search_graph.arc_segments
    sources = graph.turns.from_segment[turns]
    is_u_turn = graph.turns.stress_flags[turns] & StressFlag.U_TURN != 0
    if level is None:
        weights_s = compute_segment_weights_s(graph, LOW_STRESS_DATASET, segments)
        weights_s += compute_turn_weights_s(graph, LOW_STRESS_DATASET, turns)
        if not line.is_motorway.any():
            is_motorway = graph.segments.rank[segments] == RoadRank.MOTORWAY
            weights_s[is_motorway] *= EXCLUDED_ROAD_MULTIPLIER
    else:
        weights_s = compute_arc_weights_s(search_graph, level)
        is_excluded = ~find_permitted_segments(graph, level, segments)
        weights_s[is_excluded] *= EXCLUDED_ROAD_MULTIPLIER
        is_entry = is_excluded & find_permitted_segments(graph, level, sources)
        is_excluded_turn = ~find_permitted_turns(graph, level, turns) & ~is_u_turn
        weights_s[is_entry | is_excluded_turn] += EXCLUDED_ENTRY_WEIGHT_S
    weights_s[is_u_turn] += U_TURN_WEIGHT_S
    is_early_turn = np.isin(sources, lead[:-1]) & ~np.isin(segments, lead)
    weights_s[is_early_turn] += EARLY_TURN_WEIGHT_S
    return weights_s


def _find_boundary_vertices(
    search_graph: SearchGraph, center: FloatArray, radius_m: float
) -> BoolArray:
    edges = search_graph.graph.edges
    indexes = search_graph.graph.segments.edge[search_graph.vertex_segments]
    ends = edges.coordinates[[edges.point_offsets[indexes], edges.point_offsets[indexes + 1] - 1]]
    is_boundary: BoolArray = compute_distances_m(center, ends).max(axis=0) >= radius_m
    return is_boundary


def _join_line(
    search_graph: SearchGraph,
    tree: Tree,
    weights_s: FloatArray,
    line: RoadPath,
    offset_m_by_segment: dict[int, float],
) -> tuple[float, RoadPath | None]:
    """Return the cheapest way onto `line`, counting what it skips, followed by the rest of it."""
    graph = line.graph
    line_segments, first_positions = np.unique(line.segments, return_index=True)
    arcs = np.flatnonzero(np.isin(search_graph.arc_segments, line_segments))
    positions = first_positions[line_segments.searchsorted(search_graph.arc_segments[arcs])]
    durations_s = line.get_durations_s(is_peak_period=False)
    skipped_s = durations_s.cumsum() - durations_s
    costs_s = tree.costs[search_graph.arc_sources[arcs]] + weights_s[arcs]
    # An arc's weight includes the segment that it enters, which is not part of the detour.
    costs_s -= graph.segments.duration_s[search_graph.arc_segments[arcs]]
    costs_s += SKIPPED_LINE_WEIGHT * skipped_s[positions]
    for index in costs_s.argsort()[:MAX_JOIN_CANDIDATE_COUNT].tolist():
        if np.isinf(costs_s[index]):
            break
        vertices = tree.list_vertices_to_root(search_graph.arc_sources.item(arcs[index]))[::-1]
        segments = np.append(
            search_graph.vertex_segments[vertices], line.segments[positions[index] :]
        )
        path = RoadPath(graph, segments, offset_m_by_segment[segments.item(0)], line.end_offset_m)
        if path.is_legal():
            return costs_s.item(index), path
    return np.inf, None
