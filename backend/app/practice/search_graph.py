"""A part of the road graph as a line graph: a vertex is a segment and an arc is a turn."""

from dataclasses import dataclass
from functools import cached_property

import numpy as np
from scipy.sparse import csr_array
from scipy.sparse.csgraph import dijkstra

from app.road_data.arrays import (
    FloatArray,
    IndexArray,
    convert_counts_to_offsets,
)
from app.road_data.graph import RoadGraph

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


def _build_tree(
    matrix: csr_array, roots: IndexArray, arc_parents: IndexArray, arc_children: IndexArray
) -> Tree:
    costs, parents, _ = dijkstra(matrix, indices=roots, return_predecessors=True, min_only=True)
    tree_arcs = np.flatnonzero(parents[arc_children] == arc_parents)
    arcs = np.full(len(costs), NO_ARC)
    arcs[arc_children[tree_arcs]] = tree_arcs
    return Tree(costs, parents, arcs)
