"""Keeps the end of a trip off roundabouts, where a driver cannot stop or be left unguided."""

from app.road_data.codes import RoadRank, SegmentFlag
from app.road_data.graph import RoadGraph
from app.road_data.spatial_index import RoadPosition, get_offsets_m

ROUNDABOUT_CLEARANCE_M = 25


def move_off_roundabout(graph: RoadGraph, position: RoadPosition) -> RoadPosition:
    """Return `position`, or a point along the next exit if it is on a ring or at its edge."""
    if _is_ring(graph, position.segment):
        exit_segment = _find_next_exit(graph, position.segment)
    else:
        exit_segment = _find_adjoining_exit(graph, position)
    if exit_segment is None:
        return position
    length_m = graph.segments.length_m.item(exit_segment)
    return RoadPosition(exit_segment, min(ROUNDABOUT_CLEARANCE_M, length_m))


def _find_next_exit(graph: RoadGraph, ring_segment: int) -> int | None:
    """Follow the ring to the first public road that is not a motorway."""
    table = graph.segments
    visited: set[int] = set()
    while ring_segment not in visited:
        visited.add(ring_segment)
        for target in graph.turns.to_segment[graph.list_legal_turns(ring_segment)].tolist():
            is_public = not table.flags.item(target) & SegmentFlag.PRIVATE
            if _is_ring(graph, target):
                ring_segment = target
            elif is_public and table.rank.item(target) != RoadRank.MOTORWAY:
                return int(target)
    return None


def _find_adjoining_exit(graph: RoadGraph, position: RoadPosition) -> int | None:
    """Return the direction of the position's road that has just left a ring, if one has."""
    offsets = graph.nodes.segment_offsets
    for segment, offset_m in get_offsets_m(graph, position).items():
        if offset_m < ROUNDABOUT_CLEARANCE_M:
            node = graph.segments.from_node.item(segment)
            siblings = range(offsets.item(node), offsets.item(node + 1))
            if any(_is_ring(graph, sibling) for sibling in siblings):
                return segment
    return None


def _is_ring(graph: RoadGraph, segment: int) -> bool:
    return bool(graph.segments.flags.item(segment) & SegmentFlag.ROUNDABOUT)
