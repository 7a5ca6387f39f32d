"""What each level prefers among the roads that it permits. Weights are in seconds."""

from typing import NamedTuple

import numpy as np

from app.practice.levels import ExposureLevel
from app.practice.road_rules import find_required_segments
from app.practice.search_graph import SearchGraph
from app.road_data.arrays import BoolArray, FloatArray, IndexArray
from app.road_data.codes import ManeuverCode, RoadRank
from app.road_data.graph import RoadGraph


class Preferences(NamedTuple):
    search_radius_m: float
    stress_event_weight_s: float
    maneuver_weight_s: float
    rank_multipliers: dict[RoadRank, float]


QUIET_ROAD_MULTIPLIERS = {
    RoadRank.TERTIARY: 1.1,
    RoadRank.SECONDARY: 1.5,
    RoadRank.PRIMARY: 2.0,
    RoadRank.TRUNK: 2.5,
}
LOCAL_ROAD_MULTIPLIERS = {
    RoadRank.RESIDENTIAL: 1.5,
    RoadRank.UNCLASSIFIED: 1.3,
    RoadRank.PRIMARY: 1.2,
    RoadRank.TRUNK: 1.4,
}
THROUGH_ROAD_MULTIPLIERS = {
    RoadRank.RESIDENTIAL: 2.5,
    RoadRank.UNCLASSIFIED: 1.8,
    RoadRank.TERTIARY: 1.2,
}
PREFERENCES = {
    1: Preferences(3_000, 100, 22, QUIET_ROAD_MULTIPLIERS),
    2: Preferences(6_000, 100, 28, LOCAL_ROAD_MULTIPLIERS),
    3: Preferences(11_000, 15, 30, THROUGH_ROAD_MULTIPLIERS),
    4: Preferences(14_000, 5, 40, THROUGH_ROAD_MULTIPLIERS),
    5: Preferences(20_000, 5, 40, THROUGH_ROAD_MULTIPLIERS),
}
REQUIRED_ROAD_MULTIPLIER = 0.7


def find_maneuvers(graph: RoadGraph, turns: IndexArray) -> BoolArray:
    """Return which turns are announced. A roundabout's exit is announced with its entry."""
    maneuvers = graph.turns.maneuver[turns]
    is_announced: BoolArray = maneuvers != ManeuverCode.NONE
    return is_announced & (maneuvers != ManeuverCode.ROUNDABOUT_EXIT)


def compute_road_multipliers(
    graph: RoadGraph, level: ExposureLevel, segments: IndexArray
) -> FloatArray:
    rank_multipliers = PREFERENCES[level.level].rank_multipliers
    multipliers = np.array([rank_multipliers.get(rank, 1.0) for rank in RoadRank])
    is_required = find_required_segments(graph, level, segments)
    return multipliers[graph.segments.rank[segments]] * np.where(
        is_required, REQUIRED_ROAD_MULTIPLIER, 1
    )


def compute_arc_weights_s(search_graph: SearchGraph, level: ExposureLevel) -> FloatArray:
    """Return the weight of each turn together with the segment that it enters."""
    graph, turns, segments = search_graph.graph, search_graph.arc_turns, search_graph.arc_segments
    preferences = PREFERENCES[level.level]
    weights_s: FloatArray = (
        graph.segments.duration_s[segments] * compute_road_multipliers(graph, level, segments)
        + graph.turns.duration_s[turns]
        + preferences.maneuver_weight_s * find_maneuvers(graph, turns)
        + float(preferences.stress_event_weight_s) * (graph.turns.stress_flags[turns] != 0)
    )
    return weights_s
