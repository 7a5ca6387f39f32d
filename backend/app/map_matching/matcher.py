"""Matches a line to a legal drive on the road graph, with a beam-pruned Viterbi search."""

import numpy as np

from app.map_matching.errors import LineOffRoadError
from app.map_matching.observations import (
    LineAccuracy,
    Observation,
    check_line_length,
    list_observations,
)
from app.map_matching.transitions import BEAM_WIDTH_M, State, Trail, TransitionSearch
from app.road_data.geometry import FloatArray
from app.road_data.graph import RoadGraph
from app.road_data.spatial_index import RoadPosition, find_road_positions
from app.routing.path import RoadPath

MIN_SPARSE_GAP_M = 200
MAX_CANDIDATE_COUNT = 16
MAX_STATE_COUNT = 24
# An outlier is skipped at this cost plus a multiple of its gap, if reaching it would cost more.
SKIP_COST_M = 150
SKIP_GAP_FACTOR = 4
# A shorter first or last piece is an end of the line that lies on a junction.
MIN_END_LENGTH_M = 1.0


def match_line(graph: RoadGraph, coordinates: FloatArray, accuracy: LineAccuracy) -> RoadPath:
    """Raises LineOffRoadError or LineTooLongError."""
    observations = list_observations(coordinates)
    check_line_length(observations)
    max_unmatched_m = accuracy.max_unmatched_share * sum(point.gap_m for point in observations)
    search = TransitionSearch(graph, accuracy.error_weight)
    states: list[State] = []
    for index, observation in enumerate(observations):
        candidates = _find_candidates(graph, observation, accuracy)
        if states:
            reached = search.advance_states(states, observation, candidates) if candidates else []
            states = _prune_states(reached, _skip_observation(states, observation, max_unmatched_m))
        elif candidates:
            states = search.create_initial_states(candidates)
            continue
        elif (max_unmatched_m := max_unmatched_m - observation.gap_m) > 0:
            continue
        if not states:
            share = index / len(observations)
            raise LineOffRoadError(f"No road follows the line at {share:.0%} of its points.")
    path = _build_path(graph, min(states, key=lambda state: state.cost_m)) if states else None
    if path is None or not path.is_legal():
        raise LineOffRoadError("No legal drive follows the line.")
    return path


def _find_candidates(
    graph: RoadGraph, observation: Observation, accuracy: LineAccuracy
) -> list[RoadPosition]:
    is_sparse = observation.gap_m >= MIN_SPARSE_GAP_M
    radius_m = accuracy.sparse_radius_m if is_sparse else accuracy.radius_m
    positions = find_road_positions(graph, observation.lat, observation.lng, radius_m)
    return positions[:MAX_CANDIDATE_COUNT]


def _skip_observation(
    states: list[State], observation: Observation, max_unmatched_m: float
) -> list[State]:
    gap_m = observation.gap_m
    return [
        state._replace(
            cost_m=state.cost_m + SKIP_COST_M + SKIP_GAP_FACTOR * gap_m,
            unmatched_m=state.unmatched_m + gap_m,
        )
        for state in states
        if state.unmatched_m + gap_m <= max_unmatched_m
    ]


def _prune_states(reached: list[State], skipped: list[State]) -> list[State]:
    """Keep the states that reached the observation, and those that may do better without it."""
    max_cost_m = min((state.cost_m for state in reached), default=np.inf) + BEAM_WIDTH_M
    skipped = sorted(
        (state for state in skipped if state.cost_m <= max_cost_m), key=lambda state: state.cost_m
    )
    return reached + skipped[: MAX_STATE_COUNT - len(reached)]


def _build_path(graph: RoadGraph, state: State) -> RoadPath | None:
    segments: list[int] = []
    trail: Trail | None = state.trail
    while trail is not None:
        segments.append(trail.segment)
        trail = trail.previous
    segments.reverse()
    lengths_m = graph.segments.length_m
    start_m, end_m = state.start_offset_m, state.offset_m
    if len(segments) > 1 and lengths_m.item(segments[0]) - start_m < MIN_END_LENGTH_M:
        segments, start_m = segments[1:], 0.0
    if len(segments) > 1 and end_m < MIN_END_LENGTH_M:
        segments, end_m = segments[:-1], lengths_m.item(segments[-2])
    if len(segments) == 1 and end_m <= start_m:
        return None
    return RoadPath(graph, np.array(segments), start_m, end_m)
