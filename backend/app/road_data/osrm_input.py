"""Writes the road graph in the formats that OSRM's tools read.

OSRM gets the graph, not the extracts, so both agree on every road and turn. Its ids are graph
indexes: way `e + 1` is edge `e`, node `n + 1` is node `n`, and an edge's inner points follow.
"""

from collections.abc import Iterator
from itertools import pairwise
from pathlib import Path

import numpy as np
import osmium
from osmium.osm import mutable

from app.road_data.arrays import IndexArray
from app.road_data.codes import NO_SEGMENT, NodeFlag, RoadRank, SegmentFlag
from app.road_data.graph import RoadGraph
from app.road_data.weights import Dataset, compute_segment_weights_s, compute_turn_weights_s

BATCH_SIZE = 20_000
# OSRM stores a turn weight as a 16-bit count of tenths of a second.
MAX_TURN_WEIGHT_S = 3_200
# OSRM fuses consecutive ways that have the same name, and cannot weight the turn between them.
# These flags put a weight on that turn, so they are written as the name.
WEIGHTED_FLAGS = (
    SegmentFlag.SINGLE_TRACK | SegmentFlag.PRIVATE | SegmentFlag.FORD | SegmentFlag.ROUNDABOUT
)


def compute_osrm_node_ids(graph: RoadGraph) -> IndexArray:
    """Return the OSRM id of every point."""
    edges = graph.edges
    node_ids = np.arange(len(edges.coordinates)) + len(graph.nodes.flags) + 1
    node_ids[edges.point_offsets[:-1]] = edges.nodes[:, 0] + 1
    node_ids[edges.point_offsets[1:] - 1] = edges.nodes[:, 1] + 1
    return node_ids


def convert_to_segments(graph: RoadGraph, osrm_node_ids: IndexArray) -> IndexArray:
    """Return the segments that a route through `osrm_node_ids` drives."""
    edges, first_inner_id = graph.edges, len(graph.nodes.flags) + 1
    starts, ends = osrm_node_ids[:-1], osrm_node_ids[1:]
    # Only the first piece and those that leave a node begin a segment. OSRM may repeat a point.
    is_move = starts != ends
    is_first = starts < first_inner_id
    is_first[is_move.argmax()] = True
    pieces = (is_first & is_move).nonzero()[0]
    starts, ends = starts[pieces], ends[pieces]
    # Every piece has an inner point, which has the larger id and identifies the edge.
    inner_points = np.maximum(starts, ends) - first_inner_id
    edge_indexes = edges.point_offsets.searchsorted(inner_points) - 1
    first_node_ids = edges.nodes[:, 0][edge_indexes] + 1
    is_backward = starts != first_node_ids
    if len(starts) and (start := starts.item(0)) >= first_inner_id:
        end = ends.item(0)  # The route starts inside an edge.
        is_backward[0] = end == first_node_ids.item(0) or first_inner_id <= end < start
    segments: IndexArray = edges.segments.take(2 * edge_indexes + is_backward)
    return segments.astype(np.intp)  # NumPy converts a narrower index array at every use.


def write_network(graph: RoadGraph, node_ids: IndexArray, output_path: Path) -> None:
    with osmium.SimpleWriter(output_path) as writer:
        for node in _iterate_nodes(graph, node_ids):
            writer.add_node(node)
        for way in _iterate_ways(graph, node_ids):
            writer.add_way(way)
        for relation_id, sequence in enumerate(_iterate_forbidden_sequences(graph), start=1):
            writer.add_relation(_create_restriction(graph, relation_id, sequence))


def write_segment_weights(
    graph: RoadGraph, node_ids: IndexArray, dataset: Dataset, output_path: Path
) -> None:
    """Write rows of `from,to,km/h`, at the speed that makes a segment take its weight."""
    with output_path.open("w") as file:
        for segments in _iterate_batches(len(graph.segments.edge)):
            weights_s = compute_segment_weights_s(graph, dataset, segments)
            speeds_kmh = np.maximum(graph.segments.length_m[segments] / weights_s * 3.6, 0.001)
            suffixes = [f"{speed_kmh:.3f}\n" for speed_kmh in speeds_kmh.tolist()]
            points, positions = graph.list_path_points(segments)
            pieces = np.flatnonzero(positions[:-1] == positions[1:])
            columns = (node_ids[points[pieces]], node_ids[points[pieces + 1]], positions[pieces])
            rows = zip(*(column.tolist() for column in columns), strict=True)
            file.writelines(f"{start},{end},{suffixes[position]}" for start, end, position in rows)


def write_turn_weights(
    graph: RoadGraph, node_ids: IndexArray, dataset: Dataset, output_path: Path
) -> None:
    """Write rows of `from,via,to,seconds`."""
    segments, offsets = graph.segments, graph.edges.point_offsets
    inner_ids = (node_ids[offsets[segments.edge] + 1], node_ids[offsets[segments.edge + 1] - 2])
    second_ids = np.where(segments.is_forward, *inner_ids)
    penultimate_ids = np.where(~segments.is_forward, *inner_ids)
    with output_path.open("w") as file:
        for batch in _iterate_batches(len(graph.turns.is_legal)):
            turns = batch[graph.turns.is_legal[batch]]
            sources, targets = graph.turns.from_segment[turns], graph.turns.to_segment[turns]
            columns = (
                penultimate_ids[sources],
                segments.to_node[sources] + 1,
                second_ids[targets],
                np.minimum(compute_turn_weights_s(graph, dataset, turns), MAX_TURN_WEIGHT_S),
            )
            rows = zip(*(column.tolist() for column in columns), strict=True)
            file.writelines(f"{start},{via},{end},{s:.1f}\n" for start, via, end, s in rows)


def _iterate_batches(count: int) -> Iterator[IndexArray]:
    for start in range(0, count, BATCH_SIZE):
        yield np.arange(start, min(start + BATCH_SIZE, count))


def _iterate_nodes(graph: RoadGraph, node_ids: IndexArray) -> Iterator[mutable.Node]:
    unique_ids, points = np.unique(node_ids, return_index=True)
    barrier_ids = set((np.flatnonzero(graph.nodes.flags & NodeFlag.BARRIER) + 1).tolist())
    for batch in _iterate_batches(len(points)):
        coordinates = graph.edges.coordinates[points[batch]].tolist()
        for node_id, (lat, lng) in zip(unique_ids[batch].tolist(), coordinates, strict=True):
            tags = {"barrier": "bollard"} if node_id in barrier_ids else None
            yield mutable.Node(id=node_id, location=(lng, lat), tags=tags)


def _iterate_ways(graph: RoadGraph, node_ids: IndexArray) -> Iterator[mutable.Way]:
    for edge, (start, end) in enumerate(pairwise(graph.edges.point_offsets.data)):
        forward, backward = graph.edges.segments[edge].tolist()
        segment = max(forward, backward)
        tags = {
            "highway": RoadRank(graph.segments.rank.item(segment)).name.lower(),
            "name": str(graph.segments.flags.item(segment) & WEIGHTED_FLAGS),
            "oneway": "-1" if forward == NO_SEGMENT else "yes" if backward == NO_SEGMENT else "no",
        }
        yield mutable.Way(id=edge + 1, nodes=node_ids[start:end].tolist(), tags=tags)


def _iterate_forbidden_sequences(graph: RoadGraph) -> Iterator[list[int]]:
    turns, segments = graph.turns, graph.segments
    nodes = segments.to_node[turns.from_segment]
    is_reversal = segments.edge[turns.from_segment] == segments.edge[turns.to_segment]
    is_two_way = segments.flags & SegmentFlag.ONE_WAY == 0
    two_way_counts = np.bincount(segments.from_node[is_two_way], minlength=len(graph.nodes.flags))
    # OSRM itself refuses to pass a barrier, or to turn round where two-way roads meet.
    is_implied = (is_reversal & (two_way_counts[nodes] > 1)) | (
        ~is_reversal & (graph.nodes.flags[nodes] & NodeFlag.BARRIER != 0)
    )
    for turn in np.flatnonzero(~turns.is_legal & ~is_implied):
        yield [turns.from_segment.item(turn), turns.to_segment.item(turn)]
    for index in range(len(graph.forbidden_sequences.first_segment)):
        yield graph.forbidden_sequences.get_sequence(index)


def _create_restriction(
    graph: RoadGraph, relation_id: int, sequence: list[int]
) -> mutable.Relation:
    from_id, *via_ids, to_id = (graph.segments.edge[sequence] + 1).tolist()
    via_node = ("n", graph.segments.to_node.item(sequence[0]) + 1, "via")
    via_members = [("w", way_id, "via") for way_id in via_ids] or [via_node]
    return mutable.Relation(
        id=relation_id,
        members=[("w", from_id, "from"), *via_members, ("w", to_id, "to")],
        tags={"type": "restriction", "restriction": "no_straight_on"},
    )
