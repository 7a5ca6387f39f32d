"""Paths for a moving car: onward, with time to react, and off an excluded motorway."""

import heapq
from collections.abc import Iterator
from itertools import islice

import numpy as np

from app.road_data.codes import ManeuverCode, RoadRank, SegmentFlag, StressFlag
from app.road_data.graph import RoadGraph
from app.road_data.spatial_index import RoadPosition, get_offsets_m
from app.routing.path import RoadPath
from app.routing.path_search import PathSearch
from app.routing.stress_events import list_stress_events

REACTION_TIME_S = 8
# An exit to a service area or a depot leads nowhere, so the ones after it are tried.
MAX_MOTORWAY_EXIT_COUNT = 40
# Roads that leave the motorway within this distance of each other belong to one junction.
MOTORWAY_JUNCTION_LENGTH_M = 300


def find_onward_path(
    search: PathSearch, origin: RoadPosition, destination: RoadPosition, speed_mps: float
) -> RoadPath | None:
    """Return a path that continues along `origin.segment` and has no turn too soon to take."""
    graph = search.road_data.graph
    lead = list_committed_segments(graph, origin, speed_mps)
    if search.excludes_motorways:
        is_motorway = graph.segments.rank[lead] == RoadRank.MOTORWAY
        if entry := _find_forced_motorway_entry(graph, origin.segment):
            committed = max(lead, entry, key=len)
            return _leave_motorway(search, origin, committed, destination) or _leave_motorway(
                search, origin, entry, destination
            )
        lead = lead[: int(is_motorway.argmax())] if is_motorway.any() else lead
    path = _continue_path(search, origin, lead, destination)
    if len(lead) == 1 or (path is not None and not _has_u_turn(path)):
        return path
    # Where the road ahead is a dead end, an early turn is better than turning round.
    immediate_path = _continue_path(search, origin, lead[:1], destination)
    is_better = immediate_path is not None and (path is None or not _has_u_turn(immediate_path))
    return immediate_path if is_better else path


def list_committed_segments(graph: RoadGraph, origin: RoadPosition, speed_mps: float) -> list[int]:
    """Follow the road from `origin` until the next junction is far enough away to turn at.

    The result ends early where the driver has to slow down and choose, as at a T-junction.
    """
    segments = [origin.segment]
    distance_m = graph.segments.length_m[origin.segment] - origin.offset_m
    while distance_m < speed_mps * REACTION_TIME_S:
        onward_turns = [
            turn
            for turn in graph.list_legal_turns(segments[-1])
            if graph.turns.maneuver[turn] in (ManeuverCode.NONE, ManeuverCode.MERGE)
        ]
        if not onward_turns:
            break
        turn = min(onward_turns, key=lambda turn: abs(graph.turns.angle_deg[turn]))
        segment = int(graph.turns.to_segment[turn])
        if segment in segments:
            break
        segments.append(segment)
        distance_m += graph.segments.length_m[segment]
    return segments


def _continue_path(
    search: PathSearch, origin: RoadPosition, lead: list[int], destination: RoadPosition
) -> RoadPath | None:
    """Return a path from `origin` that begins with the segments of `lead`."""
    graph = search.road_data.graph
    if len(lead) == 1:
        return search.find_path(origin, destination, is_directed=True)
    end_offsets_m = get_offsets_m(graph, destination)
    for position, segment in enumerate(lead):
        end_offset_m = end_offsets_m.get(segment)
        if end_offset_m is not None and (position > 0 or end_offset_m >= origin.offset_m):
            return RoadPath(graph, np.array(lead[: position + 1]), origin.offset_m, end_offset_m)
    start = RoadPosition(lead[-1], graph.segments.length_m.item(lead[-1]) / 2)
    rest = search.find_path(start, destination, is_directed=True)
    if rest is None:
        return None
    path = rest.prepend_segments(lead[:-1], origin.offset_m)
    return path if path.is_legal() else None


def _find_forced_motorway_entry(graph: RoadGraph, segment: int) -> list[int]:
    """Return the run from `segment` onto a motorway if the driver has no other way, else []."""
    segments = [segment]
    while graph.segments.rank[segments[-1]] != RoadRank.MOTORWAY:
        turns = graph.list_legal_turns(segments[-1])
        if len(turns) != 1 or not graph.segments.flags[segments[-1]] & SegmentFlag.ONE_WAY:
            return []
        if (target := graph.turns.to_segment.item(turns[0])) in segments:
            return []
        segments.append(target)
    return segments


def _leave_motorway(
    search: PathSearch, origin: RoadPosition, lead: list[int], destination: RoadPosition
) -> RoadPath | None:
    """Return the best path through the first junction from which the destination is reachable."""
    exits = _iterate_motorway_exits(search.road_data.graph, lead)
    paths: list[RoadPath] = []
    max_distance_m = np.inf
    for distance_m, segments in islice(exits, MAX_MOTORWAY_EXIT_COUNT):
        if distance_m > max_distance_m:
            break
        if path := _continue_path(search, origin, segments, destination):
            paths.append(path)
            max_distance_m = min(max_distance_m, distance_m + MOTORWAY_JUNCTION_LENGTH_M)
    return min(
        paths,
        key=lambda path: (_has_u_turn(path), path.compute_duration_s(is_peak_period=False)),
        default=None,
    )


def _iterate_motorway_exits(graph: RoadGraph, lead: list[int]) -> Iterator[tuple[float, list[int]]]:
    """Yield, nearest first, each extension of `lead` that ends on its first other road."""
    is_motorway = graph.segments.rank[lead] == RoadRank.MOTORWAY
    exit_positions = np.flatnonzero(is_motorway[:-1] & ~is_motorway[1:]) + 1
    queue = [(0.0, lead[: exit_positions[0] + 1] if len(exit_positions) else lead)]
    visited: set[int] = set()
    while queue:
        distance_m, segments = heapq.heappop(queue)
        segment = segments[-1]
        if segment in visited:
            continue
        visited.add(segment)
        if graph.segments.rank[segment] != RoadRank.MOTORWAY:
            yield distance_m, segments
            continue
        end_distance_m = distance_m + graph.segments.length_m.item(segment)
        for turn in graph.list_legal_turns(segment):
            heapq.heappush(queue, (end_distance_m, [*segments, graph.turns.to_segment.item(turn)]))


def _has_u_turn(path: RoadPath) -> bool:
    return any(event.flag == StressFlag.U_TURN for event in list_stress_events(path))
