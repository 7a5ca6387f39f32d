"""Searches for a practice loop.

A loop has three legs: from the start to an anchor, from there to a via vertex, and back. For one
anchor, a shortest-path tree out of it and one into the start give a loop through every vertex.
"""

from collections.abc import Sequence
from dataclasses import dataclass

import numpy as np

from app.geo import Point
from app.practice.levels import ExposureLevel
from app.practice.loop_area import build_level_graph, find_loop_area
from app.practice.loop_features import Feature, compute_arc_features, compute_shortfalls
from app.practice.loop_scoring import compute_layout_cost, estimate_costs
from app.practice.loop_selection import Candidate, select_loop
from app.practice.preferences import PREFERENCES, compute_road_multipliers
from app.practice.search_graph import NO_ARC, SearchGraph, Tree
from app.road_data.arrays import FloatArray, IndexArray
from app.road_data.graph import RoadGraph
from app.routing.path import RoadPath
from app.routing.snapping import COVERAGE_RADIUS_M

TRY_COUNT = 5
# The origin's own street may be one that the level excludes.
MAX_START_DISTANCE_M = COVERAGE_RADIUS_M
# An anchor's work grows with the graph, so a large graph gets fewer of them.
MAX_VERTICES_PER_TRY = 70_000
MIN_ANCHOR_COUNT = 3
MAX_ANCHOR_COUNT = 12
CANDIDATES_PER_ANCHOR = 5
# Of the range between the level's shortest and longest duration.
TARGET_DURATION_RANGE = (0.1, 0.7)
ANCHOR_DURATION_SHARE_RANGE = (0.2, 0.45)
ANCHOR_SHORTFALL_WEIGHT = 6.0
ANCHOR_DURATION_WEIGHT = 12.0
ANCHOR_ROAD_WEIGHT = 2.0
ANCHOR_REUSE_COST = 3.0
REUSED_ROAD_MULTIPLIER = 6.0
# Standard deviations of what the seed varies: each road's log weight, and each loop's cost.
ROAD_WEIGHT_NOISE = 0.2
LOOP_COST_NOISE = 0.1


def find_loop(
    graph: RoadGraph,
    level: ExposureLevel,
    origin: Point,
    seed: int,
    previous_lines: Sequence[FloatArray] = (),
) -> RoadPath | None:
    """Return a loop that `list_violations` accepts. The same arguments give the same loop.

    It differs from the last of `previous_lines` and, where the streets allow, from all of them.
    """
    radius_m = PREFERENCES[level.level].search_radius_m
    area = find_loop_area(graph, level, origin, radius_m, MAX_START_DISTANCE_M)
    if area is None:
        return None
    search_graph = build_level_graph(graph, level, area.segments)
    search = LoopSearch(
        search_graph,
        level,
        area.start_offset_m_by_segment,
        start_vertices=search_graph.find_vertices(list(area.start_offset_m_by_segment)),
        arc_features=compute_arc_features(search_graph, level, origin),
        anchor_reuse_costs=np.zeros(len(search_graph.vertex_segments)),
        generator=np.random.default_rng(seed),
    )
    all_candidates: list[Candidate] = []
    for _ in range(TRY_COUNT):
        candidates = search.list_candidates()
        if loop := select_loop(candidates, level, previous_lines):
            return loop
        all_candidates += candidates
    if len(previous_lines) > 1:
        return select_loop(all_candidates, level, previous_lines[-1:])
    return None


@dataclass(frozen=True)
class LoopSearch:
    search_graph: SearchGraph
    level: ExposureLevel
    start_offset_m_by_segment: dict[int, float]
    start_vertices: IndexArray
    arc_features: FloatArray
    anchor_reuse_costs: FloatArray  # Raised along each first leg, so that anchors spread out.
    generator: np.random.Generator

    def list_candidates(self) -> list[Candidate]:
        """Run one try."""
        level = self.level
        weights_s = self._perturb_weights_s()
        target_duration_s = level.min_duration_s + self.generator.uniform(
            *TARGET_DURATION_RANGE
        ) * (level.max_duration_s - level.min_duration_s)
        outward = self.search_graph.search_from(self.start_vertices, weights_s)
        outward_features = outward.sum_along_paths(self.arc_features)
        anchor_costs = self._compute_anchor_costs(outward, outward_features, weights_s)
        duration_shares = outward_features[:, Feature.DURATION_S] / target_duration_s
        candidates: list[Candidate] = []
        anchor_count = MAX_VERTICES_PER_TRY // len(anchor_costs)
        for _ in range(min(max(anchor_count, MIN_ANCHOR_COUNT), MAX_ANCHOR_COUNT)):
            share = self.generator.uniform(*ANCHOR_DURATION_SHARE_RANGE)
            costs = anchor_costs + ANCHOR_DURATION_WEIGHT * np.abs(duration_shares - share)
            costs += self.anchor_reuse_costs - self.generator.gumbel(size=len(costs))
            anchor = int(costs.argmin())
            if np.isinf(costs[anchor]):
                break
            first_leg = outward.list_vertices_to_root(anchor)[::-1]
            self._discourage_anchors_beyond(outward, first_leg[len(first_leg) // 2])
            candidates += self._complete_loops(
                first_leg, outward_features[anchor], weights_s, target_duration_s
            )
        return candidates

    def _perturb_weights_s(self) -> FloatArray:
        """Scale each named road as a whole, which varies the loop without adding turns."""
        name_ids = self.search_graph.graph.segments.name_id[self.search_graph.arc_segments]
        factors = self.generator.lognormal(sigma=ROAD_WEIGHT_NOISE, size=1024)
        return self.arc_features[:, Feature.WEIGHT_S] * factors.take(name_ids, mode="wrap")

    def _compute_anchor_costs(
        self, outward: Tree, outward_features: FloatArray, weights_s: FloatArray
    ) -> FloatArray:
        """Favour anchors on the level's own roads, whose round trip has what it must include."""
        graph, segments = self.search_graph.graph, self.search_graph.vertex_segments
        inward = self.search_graph.search_to(self.start_vertices, weights_s)
        features = outward_features + inward.sum_along_paths(self.arc_features)
        is_feasible = (outward.arcs != NO_ARC) & (inward.arcs != NO_ARC)
        is_feasible &= features[:, Feature.PEAK_DURATION_S] <= self.level.max_duration_s
        costs = (
            ANCHOR_SHORTFALL_WEIGHT * compute_shortfalls(features, self.level)
            + ANCHOR_ROAD_WEIGHT * compute_road_multipliers(graph, self.level, segments)
            # With Gumbel noise, this makes the choice uniform by length and not by segment count.
            - np.log(graph.segments.length_m[segments])
        )
        return np.where(is_feasible, costs, np.inf)

    def _discourage_anchors_beyond(self, outward: Tree, vertex: int) -> None:
        arc_costs = ANCHOR_REUSE_COST * (self.search_graph.arc_targets == vertex)
        self.anchor_reuse_costs[:] += outward.sum_along_paths(arc_costs)

    def _complete_loops(
        self,
        first_leg: list[int],
        first_leg_features: FloatArray,
        weights_s: FloatArray,
        target_duration_s: float,
    ) -> list[Candidate]:
        search_graph, level = self.search_graph, self.level
        edges = search_graph.graph.segments.edge
        first_leg_edges = edges[search_graph.vertex_segments[first_leg[1:]]]
        is_reused = np.isin(edges[search_graph.arc_segments], first_leg_edges)
        weights_s = weights_s * np.where(is_reused, REUSED_ROAD_MULTIPLIER, 1)
        arc_features = self.arc_features.copy()
        arc_features[is_reused, Feature.REPEATED_M] = arc_features[is_reused, Feature.LENGTH_M]
        arc_features[is_reused, Feature.REQUIRED_ROAD_M] = 0

        onward = search_graph.search_from(np.array(first_leg[-1:]), weights_s)
        inward = search_graph.search_to(self.start_vertices, weights_s)
        vias, plateau_durations_s = self._list_plateaus(onward, inward)
        features = (
            first_leg_features
            + onward.sum_along_paths(arc_features)[vias]
            + inward.sum_along_paths(arc_features)[vias]
        )
        fits = (
            (features[:, Feature.DURATION_S] >= level.min_duration_s)
            & (features[:, Feature.PEAK_DURATION_S] <= level.max_duration_s)
            & (compute_shortfalls(features, level) == 0)
        )
        vias, features = vias[fits], features[fits]
        costs = estimate_costs(features, plateau_durations_s[fits], target_duration_s)
        costs += self.generator.normal(scale=LOOP_COST_NOISE, size=len(costs))
        candidates = []
        for index in costs.argsort()[:CANDIDATES_PER_ANCHOR].tolist():
            second_leg = onward.list_vertices_to_root(vias.item(index))[::-1]
            third_leg = inward.list_vertices_to_root(vias.item(index))
            path = self._build_path([*first_leg, *second_leg[1:], *third_leg[1:]])
            candidates.append(Candidate(costs.item(index) + compute_layout_cost(path), path))
        return candidates

    def _list_plateaus(self, onward: Tree, inward: Tree) -> tuple[IndexArray, FloatArray]:
        """Return the last vertex and the duration of each run of arcs that both trees share.

        All vertices of one plateau give the same loop, and a long plateau gives a direct one.
        """
        is_shared = (onward.arcs != NO_ARC) & (inward.arcs[onward.parents.clip(0)] == onward.arcs)
        plateaus = Tree(onward.costs, onward.parents, np.where(is_shared, onward.arcs, NO_ARC))
        is_last = np.isfinite(onward.costs + inward.costs)
        is_last[onward.parents[is_shared]] = False
        vias = np.flatnonzero(is_last)
        return vias, plateaus.sum_along_paths(self.arc_features[:, Feature.DURATION_S])[vias]

    def _build_path(self, vertices: list[int]) -> RoadPath:
        segments = self.search_graph.vertex_segments[vertices]
        start_offset_m, end_offset_m = (
            self.start_offset_m_by_segment[segments.item(position)] for position in (0, -1)
        )
        return RoadPath(self.search_graph.graph, segments, start_offset_m, end_offset_m)
