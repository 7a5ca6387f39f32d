"""A part of the road graph, as a line graph in which every path is legal.

A vertex is a segment and an arc is a turn. A segment in the middle of a forbidden sequence also has
a copy, which is reached only by that sequence and lacks the arc that would complete it.
"""

from collections.abc import Callable
from dataclasses import dataclass
from functools import cached_property

import numpy as np
from scipy.sparse import csr_array
from scipy.sparse.csgraph import dijkstra

from app.road_data.codes import NO_SEGMENT
from app.road_data.geometry import (
    BoolArray,
    FloatArray,
    IndexArray,
    convert_counts_to_offsets,
    expand_counts,
)
from app.road_data.graph import RoadGraph

type TurnFilter = Callable[[IndexArray], BoolArray]
type Sequence = tuple[int, ...]

NO_ARC = -1


@dataclass(frozen=True)
class Tree:
    """Shortest paths between a set of roots and every vertex."""

    costs: FloatArray  # Infinite where there is no path.
    parents: IndexArray  # The next vertex towards a root; negative at a root or with no path.
    arcs: IndexArray  # The arc that joins a vertex to its parent, or NO_ARC.

    def list_vertices_to_root(self, vertex: int) -> list[int]:
        vertices = []
        while vertex >= 0:
            vertices.append(vertex)
            vertex = self.parents.item(vertex)
        return vertices

    def sum_along_paths(self, arc_values: FloatArray) -> FloatArray:
        """Sum the rows of `arc_values` along every vertex's path at once, by pointer doubling."""
        has_arc = self.arcs != NO_ARC
        # A root is its own ancestor and adds nothing. Single precision halves the memory traffic.
        ancestors = np.where(has_arc, self.parents, np.arange(len(has_arc)))
        totals = arc_values.take(self.arcs, axis=0).astype(np.float32)
        totals[~has_arc] = 0
        while has_arc.take(ancestors).any():
            totals += totals.take(ancestors, axis=0)
            ancestors = ancestors.take(ancestors)
        return totals.astype(np.float64)


@dataclass(frozen=True, eq=False)
class SearchGraph:
    graph: RoadGraph
    vertex_segments: IndexArray
    arc_sources: IndexArray  # Sorted.
    arc_targets: IndexArray
    arc_turns: IndexArray

    @cached_property
    def arc_segments(self) -> IndexArray:
        """The segment that each arc enters."""
        return self.vertex_segments[self.arc_targets]

    def find_vertices(self, segments: list[int]) -> IndexArray:
        """Return the vertices of `segments`, each before its copies."""
        return np.flatnonzero(np.isin(self.vertex_segments, segments))

    def build_matrix(self, arc_weights: FloatArray) -> csr_array:
        size = len(self.vertex_segments)
        return csr_array((arc_weights, self.arc_targets, self._arc_offsets), shape=(size, size))

    def search_from(self, roots: IndexArray, arc_weights: FloatArray) -> Tree:
        return _build_tree(
            self.build_matrix(arc_weights), roots, self.arc_sources, self.arc_targets
        )

    def search_to(self, roots: IndexArray, arc_weights: FloatArray) -> Tree:
        matrix = self.build_matrix(arc_weights).T.tocsr()
        return _build_tree(matrix, roots, self.arc_targets, self.arc_sources)

    @cached_property
    def _arc_offsets(self) -> IndexArray:
        counts = np.bincount(self.arc_sources, minlength=len(self.vertex_segments))
        return convert_counts_to_offsets(counts).astype(np.int32)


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


def _build_tree(
    matrix: csr_array, roots: IndexArray, arc_parents: IndexArray, arc_children: IndexArray
) -> Tree:
    costs, parents, _ = dijkstra(matrix, indices=roots, return_predecessors=True, min_only=True)
    tree_arcs = np.flatnonzero(parents[arc_children] == arc_parents)
    arcs = np.full(len(costs), NO_ARC)
    arcs[arc_children[tree_arcs]] = tree_arcs
    return Tree(costs, parents, arcs)


def _list_forbidden_sequences(line_graph: SearchGraph) -> set[Sequence]:
    table, restrictions = line_graph.graph.turns, line_graph.graph.forbidden_sequences
    turns = line_graph.arc_turns[table.u_turn_segment[line_graph.arc_turns] != NO_SEGMENT]
    columns = (table.from_segment, table.to_segment, table.u_turn_segment)
    u_turns = zip(*(column[turns].tolist() for column in columns), strict=True)
    indexes = np.flatnonzero(np.isin(restrictions.first_segment, line_graph.vertex_segments))
    return {*u_turns, *(tuple(restrictions.get_sequence(index)) for index in indexes.tolist())}


def _exclude_sequences(line_graph: SearchGraph, sequences: set[Sequence]) -> SearchGraph:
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
