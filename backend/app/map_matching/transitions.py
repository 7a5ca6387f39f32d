"""The cheapest legal drives from one observation's states to the next one's candidates.

Costs are in metres. A transition's cost does not depend on where it began, so one multi-source A*
search is a whole step of the Viterbi algorithm.
"""

import heapq
import math
from bisect import bisect_left, bisect_right
from collections.abc import Iterator
from itertools import count, islice
from typing import NamedTuple

from app.map_matching.errors import LineTooLongError
from app.map_matching.observations import Observation
from app.road_data.codes import ManeuverCode, RoadRank, SegmentFlag, StressFlag
from app.road_data.geometry import METERS_PER_DEGREE
from app.road_data.graph import RoadGraph
from app.road_data.spatial_index import RoadPosition

# States that cost this much more than the best are dropped.
BEAM_WIDTH_M = 250
# A transition may cost this much, plus a multiple of the straight distance.
MAX_DETOUR_M = 2_500
MAX_DETOUR_FACTOR = 4
# Noise can move a point backwards along its road.
BACKWARD_MULTIPLIER = 4
MANEUVER_COST_M = 10
U_TURN_COST_M = 120
# Between sparse points, these make the match follow through roads.
RANK_MULTIPLIERS: dict[int, float] = {
    RoadRank.SERVICE: 1.8,
    RoadRank.RESIDENTIAL: 1.3,
    RoadRank.UNCLASSIFIED: 1.15,
}
PRIVATE_ROAD_MULTIPLIER = 1.5
MAX_EXPANSION_COUNT = 200_000


class SegmentList(NamedTuple):
    """A linked list of the segments driven, last first."""

    segment: int
    previous: "SegmentList | None"

    def iterate_segments(self) -> Iterator[int]:
        node: SegmentList | None = self
        while node is not None:
            yield node.segment
            node = node.previous

    def ends_with(self, segments: list[int]) -> bool:
        return list(islice(self.iterate_segments(), len(segments))) == segments[::-1]


class State(NamedTuple):
    cost_m: float
    driven: SegmentList
    offset_m: float  # Along `driven.segment`.
    start_offset_m: float  # Along the first segment of `driven`.
    unmatched_m: float  # The length of line whose observations were skipped.


class Road(NamedTuple):
    """What the search reads of a segment, as Python numbers."""

    length_m: float
    multiplier: float
    end_lat: float
    end_lng: float
    successors: list[tuple[int, float]]  # Each legal next segment and the cost of the turn.


class TransitionSearch:
    def __init__(self, graph: RoadGraph, error_weight: float) -> None:
        self._graph = graph
        self._error_weight = error_weight
        self._roads: dict[int, Road] = {}
        # Filled as the first segment of each sequence is read.
        self._forbidden_approaches: dict[int, list[list[int]]] = {}
        self._expansion_count = 0

    def create_initial_states(
        self, candidates: list[RoadPosition], cost_m: float, unmatched_m: float
    ) -> list[State]:
        return [
            State(
                cost_m + self._error_weight * candidate.distance_m,
                SegmentList(candidate.segment, None),
                candidate.offset_m,
                candidate.offset_m,
                unmatched_m,
            )
            for candidate in candidates
        ]

    def advance_states(
        self, states: list[State], observation: Observation, candidates: list[RoadPosition]
    ) -> list[State]:
        """Return the cheapest state at each candidate that the beam reaches."""
        if not (states and candidates):
            return []
        pending = {candidate.segment: candidate for candidate in candidates}
        radius_m = candidates[-1].distance_m
        lng_scale = math.cos(math.radians(observation.lat))
        reached: dict[int, State] = {}
        queue: list[tuple[float, int, float, SegmentList, State]] = []
        sequence_numbers = count()
        max_cost_m = min(state.cost_m for state in states) + MAX_DETOUR_M
        max_cost_m += MAX_DETOUR_FACTOR * observation.gap_m

        def drive_segment(
            state: State, driven: SegmentList, offset_m: float, cost_m: float
        ) -> None:
            nonlocal max_cost_m
            road = self._get_road(driven.segment)
            if candidate := pending.get(driven.segment):
                advance_m = candidate.offset_m - offset_m
                total_m = cost_m + self._error_weight * candidate.distance_m
                total_m += road.multiplier * max(advance_m, -BACKWARD_MULTIPLIER * advance_m)
                if driven.segment not in reached or total_m < reached[driven.segment].cost_m:
                    reached[driven.segment] = State(
                        total_m, driven, candidate.offset_m, state.start_offset_m, state.unmatched_m
                    )
                    max_cost_m = min(max_cost_m, total_m + BEAM_WIDTH_M)
            cost_m += road.multiplier * (road.length_m - offset_m)
            remaining_m = METERS_PER_DEGREE * math.hypot(
                road.end_lat - observation.lat, (road.end_lng - observation.lng) * lng_scale
            )
            estimate_m = cost_m + max(remaining_m - radius_m, 0)
            heapq.heappush(queue, (estimate_m, next(sequence_numbers), cost_m, driven, state))

        for state in states:
            drive_segment(state, state.driven, state.offset_m, state.cost_m)
        expanded: set[int] = set()
        while queue and queue[0][0] <= max_cost_m:
            _, _, cost_m, driven, state = heapq.heappop(queue)
            if driven.segment in expanded:
                continue
            expanded.add(driven.segment)
            for segment, turn_cost_m in self._get_road(driven.segment).successors:
                approaches = self._forbidden_approaches.get(segment)
                if not (approaches and any(map(driven.ends_with, approaches))):
                    drive_segment(state, SegmentList(segment, driven), 0, cost_m + turn_cost_m)
        self._expansion_count += len(expanded)
        if self._expansion_count > MAX_EXPANSION_COUNT:
            raise LineTooLongError(f"Matching searched more than {MAX_EXPANSION_COUNT} segments.")
        return list(reached.values())

    def _get_road(self, segment: int) -> Road:
        if segment not in self._roads:
            self._roads[segment] = _read_road(self._graph, segment)
            restrictions = self._graph.forbidden_sequences
            start = bisect_left(restrictions.first_segment.data, segment)
            for index in range(
                start, bisect_right(restrictions.first_segment.data, segment, start)
            ):
                *approach, last_segment = restrictions.get_sequence(index)
                self._forbidden_approaches.setdefault(last_segment, []).append(approach)
        return self._roads[segment]


def _read_road(graph: RoadGraph, segment: int) -> Road:
    table, turns = graph.segments, graph.turns
    multiplier = RANK_MULTIPLIERS.get(table.rank.item(segment), 1.0)
    if table.flags.item(segment) & SegmentFlag.PRIVATE:
        multiplier *= PRIVATE_ROAD_MULTIPLIER
    successors: list[tuple[int, float]] = [
        (
            turns.to_segment.item(turn),
            MANEUVER_COST_M * (turns.maneuver.item(turn) != ManeuverCode.NONE)
            + U_TURN_COST_M * bool(turns.stress_flags.item(turn) & StressFlag.U_TURN),
        )
        for turn in graph.list_legal_turns(segment)
    ]
    end_lat, end_lng = graph.get_segment_geometry(segment)[0][-1].tolist()
    return Road(table.length_m.item(segment), multiplier, end_lat, end_lng, successors)
