"""Matches a line to a legal drive on the road graph, with a beam-pruned Viterbi search."""

import numpy as np

from app.map_matching.errors import LineOffRoadError, LineTooLongError
from app.map_matching.observations import (
    MAX_LINE_LENGTH_M,
    LineAccuracy,
    Observation,
    list_observations,
)
from app.map_matching.transitions import BEAM_WIDTH_M, State, TransitionSearch
from app.road_data.arrays import FloatArray
from app.road_data.graph import RoadGraph
from app.road_data.spatial_index import RoadPosition, find_road_positions
from app.routing.path import RoadPath

MAX_UNMATCHED_M = 1_500
MAX_CANDIDATE_COUNT = 16
MAX_SKIPPED_STATE_COUNT = 12
# An outlier is skipped at this cost plus a multiple of its gap, if reaching it would cost more.
SKIP_COST_M = 150
# A few fixes in a row can drift onto another road, but a sparse point was put there on purpose.
DENSE_SKIP_GAP_FACTOR = 2
SPARSE_SKIP_GAP_FACTOR = 4
# A shorter first or last piece is an end of the line that lies on a junction.
MIN_END_LENGTH_M = 1.0


def match_line(graph: RoadGraph, coordinates: FloatArray, accuracy: LineAccuracy) -> RoadPath:
    """Raises LineOffRoadError or LineTooLongError."""
    observations = list_observations(coordinates, accuracy)
    length_m = sum(observation.gap_m for observation in observations[1:])
    max_unmatched_m = min(accuracy.max_unmatched_share * length_m, MAX_UNMATCHED_M)
    if length_m > MAX_LINE_LENGTH_M:
        raise LineTooLongError(f"The line is longer than {MAX_LINE_LENGTH_M} m.")
    search = TransitionSearch(graph, accuracy.error_weight)
    states: list[State] = []
    # A recording often begins indoors, so the match may start late by skipping observations.
    prefix_cost_m = prefix_m = 0.0
    for index, observation in enumerate(observations):
        candidates = _find_candidates(graph, observation, accuracy)
        reached = search.advance_states(states, observation, candidates)
        if prefix_m <= max_unmatched_m:
            reached += search.create_initial_states(candidates, prefix_cost_m, prefix_m)
        states = _prune_states(reached, _skip_observation(states, observation, max_unmatched_m))
        prefix_cost_m += _compute_skip_cost_m(observation)
        prefix_m += observation.gap_m
        if not states and prefix_m > max_unmatched_m:
            share = index / len(observations)
            raise LineOffRoadError(f"No legal drive follows the line beyond {share:.0%} of it.")
    if not states:
        raise LineOffRoadError("No road is near the line.")
    return _build_path(graph, min(states, key=lambda state: state.cost_m))


def _find_candidates(
    graph: RoadGraph, observation: Observation, accuracy: LineAccuracy
) -> list[RoadPosition]:
    radius_m = accuracy.sparse_radius_m if observation.is_sparse else accuracy.radius_m
    positions = find_road_positions(graph, observation.lat, observation.lng, radius_m)
    return positions[:MAX_CANDIDATE_COUNT]


def _compute_skip_cost_m(observation: Observation) -> float:
    factor = SPARSE_SKIP_GAP_FACTOR if observation.is_sparse else DENSE_SKIP_GAP_FACTOR
    return SKIP_COST_M + factor * observation.gap_m


def _skip_observation(
    states: list[State], observation: Observation, max_unmatched_m: float
) -> list[State]:
    gap_m = observation.gap_m
    return [
        state._replace(
            cost_m=state.cost_m + _compute_skip_cost_m(observation),
            unmatched_m=state.unmatched_m + gap_m,
        )
        for state in states
        if state.unmatched_m + gap_m <= max_unmatched_m
    ]


def _prune_states(reached: list[State], skipped: list[State]) -> list[State]:
    """Keep the states that reached the observation, and those that may do better without it."""
    max_cost_m = min((state.cost_m for state in reached), default=np.inf) + BEAM_WIDTH_M
    skipped = sorted(skipped, key=lambda state: state.cost_m)[:MAX_SKIPPED_STATE_COUNT]
    return [state for state in reached + skipped if state.cost_m <= max_cost_m]


def _build_path(graph: RoadGraph, state: State) -> RoadPath:
    segments = list(state.driven.iterate_segments())[::-1]
    start_m, end_m = state.start_offset_m, state.offset_m
    if len(segments) == 1:
        start_m = min(start_m, end_m)
    path = RoadPath(graph, np.array(segments), start_m, end_m)
    return path.trim_start(MIN_END_LENGTH_M).trim_end(MIN_END_LENGTH_M)
