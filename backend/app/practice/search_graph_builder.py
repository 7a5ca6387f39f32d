"""Builds a search graph in which every path is legal.

A segment in the middle of a forbidden sequence gets a second vertex, which is reached only by that
sequence and lacks the arc that would complete it.
"""

from collections.abc import Callable

import numpy as np

from app.practice.search_graph import SearchGraph
from app.road_data.arrays import BoolArray, IndexArray, expand_counts
from app.road_data.codes import NO_SEGMENT
from app.road_data.graph import RoadGraph

type TurnFilter = Callable[[IndexArray], BoolArray]
type SegmentSequence = tuple[int, ...]


def build_search_graph(
    graph: RoadGraph, segments: IndexArray, find_permitted_turns: TurnFilter
) -> SearchGraph:
    """Join `segments`, which must be sorted, by their legal and permitted turns.

    U-turns through a central reservation are left out.
    """
    table = graph.turns
    sources, ranks = expand_counts(table.offsets[segments + 1] - table.offsets[segments])
    turns = table.offsets[segments][sources] + ranks
    is_kept = table.is_legal[turns] & np.isin(table.to_segment[turns], segments)
    is_kept &= find_permitted_turns(turns)
    turns = turns[is_kept]
    targets = segments.searchsorted(table.to_segment[turns]).astype(np.int32)
    line_graph = SearchGraph(graph, segments, sources[is_kept], targets, turns)
    return _exclude_sequences(line_graph, _list_forbidden_sequences(line_graph))


def _list_forbidden_sequences(line_graph: SearchGraph) -> set[SegmentSequence]:
    table, restrictions = line_graph.graph.turns, line_graph.graph.forbidden_sequences
    turns = line_graph.arc_turns[table.u_turn_segment[line_graph.arc_turns] != NO_SEGMENT]
    columns = (table.from_segment, table.to_segment, table.u_turn_segment)
    u_turns = zip(*(column[turns].tolist() for column in columns), strict=True)
    indexes = np.flatnonzero(np.isin(restrictions.first_segment, line_graph.vertex_segments))
    return {*u_turns, *(tuple(restrictions.get_sequence(index)) for index in indexes.tolist())}


def _exclude_sequences(line_graph: SearchGraph, sequences: set[SegmentSequence]) -> SearchGraph:
    """Add a vertex for each proper prefix of a sequence, as in an Aho-Corasick automaton."""
    segments = line_graph.vertex_segments
    known_segments = set(segments.tolist())
    sequences = {sequence for sequence in sequences if known_segments.issuperset(sequence)}
    prefixes = sorted({sequence[:end] for sequence in sequences for end in range(2, len(sequence))})
    vertex_by_prefix = {prefix: len(segments) + index for index, prefix in enumerate(prefixes)}
    arc_offsets = line_graph.arc_sources.searchsorted(np.arange(len(segments) + 1))

    def iterate_arcs(segment: int) -> range:
        vertex = segments.searchsorted(np.array(segment, dtype=segments.dtype))
        return range(arc_offsets.item(vertex), arc_offsets.item(vertex + 1))

    targets = line_graph.arc_targets.copy()
    copied_arcs: list[tuple[int, int, int]] = []
    for prefix, vertex in vertex_by_prefix.items():
        if len(prefix) == 2:
            for arc in iterate_arcs(prefix[0]):
                if line_graph.arc_segments.item(arc) == prefix[1]:
                    targets[arc] = vertex
        for arc in iterate_arcs(prefix[-1]):
            driven = (*prefix, line_graph.arc_segments.item(arc))
            suffixes = [driven[start:] for start in range(len(prefix))]
            if sequences.isdisjoint(suffixes):
                copies = (vertex_by_prefix[end] for end in suffixes if end in vertex_by_prefix)
                target = next(copies, line_graph.arc_targets.item(arc))
                copied_arcs.append((vertex, target, line_graph.arc_turns.item(arc)))
    new_sources, new_targets, new_turns = np.array(copied_arcs, dtype=np.int32).reshape(-1, 3).T
    return SearchGraph(
        line_graph.graph,
        np.append(segments, np.array([prefix[-1] for prefix in prefixes], dtype=segments.dtype)),
        np.append(line_graph.arc_sources, new_sources),
        np.append(targets, new_targets),
        np.append(line_graph.arc_turns, new_turns),
    )
