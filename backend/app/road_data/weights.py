"""What each routing dataset minimises. Weights are in seconds and never enter the ETA."""

from typing import NamedTuple

import numpy as np

from app.road_data.arrays import FloatArray, IndexArray
from app.road_data.codes import ManeuverCode, RoadRank, SegmentFlag, StressFlag
from app.road_data.graph import RoadGraph


class Dataset(NamedTuple):
    is_low_stress: bool
    avoids_traffic: bool

    @property
    def name(self) -> str:
        preference = "low_stress" if self.is_low_stress else "fastest"
        return f"{preference}_peak" if self.avoids_traffic else preference


DATASETS = [Dataset(low_stress, peak) for low_stress in (False, True) for peak in (False, True)]

# Every dataset.
FLAG_MULTIPLIERS = {
    SegmentFlag.DRIVEWAY: 2.0,
    SegmentFlag.PRIVATE: 2.0,
    SegmentFlag.UNPAVED: 2.0,
    SegmentFlag.SINGLE_TRACK: 1.2,
}
SERVICE_ROAD_MULTIPLIER = 2.0
PRIVATE_ROAD_ENTRY_WEIGHT_S = 1_500.0
FORD_ENTRY_WEIGHT_S = 600.0
U_TURN_WEIGHT_S = 240.0
# Keeps a route on the main line where the slip roads beside it are slightly quicker.
SLIP_ROAD_WEIGHT_S = 30.0
# Of two equally quick routes, the one with fewer instructions is easier to follow.
MANEUVER_WEIGHT_S = 3.0

# Low-stress datasets. The multipliers stop detours through estates, car parks and lanes.
STRESS_EVENT_WEIGHT_S = 220.0
LOW_STRESS_RANK_MULTIPLIERS = {
    RoadRank.SERVICE: 5.0,
    RoadRank.RESIDENTIAL: 2.0,
    RoadRank.UNCLASSIFIED: 1.2,
}
LOW_STRESS_SINGLE_TRACK_MULTIPLIER = 2.0

# Peak datasets: a second of typical queueing weighs this many seconds of free driving.
CONGESTION_MULTIPLIER = 3.0


def compute_segment_weights_s(
    graph: RoadGraph, dataset: Dataset, segments: IndexArray
) -> FloatArray:
    ranks, flags = graph.segments.rank[segments], graph.segments.flags[segments]
    weights_s = graph.segments.duration_s[segments]
    weights_s[ranks == RoadRank.SERVICE] *= SERVICE_ROAD_MULTIPLIER
    for flag, multiplier in FLAG_MULTIPLIERS.items():
        weights_s[flags & flag != 0] *= multiplier
    if dataset.is_low_stress:
        for rank, multiplier in LOW_STRESS_RANK_MULTIPLIERS.items():
            weights_s[ranks == rank] *= multiplier
        weights_s[flags & SegmentFlag.SINGLE_TRACK != 0] *= LOW_STRESS_SINGLE_TRACK_MULTIPLIER
    if dataset.avoids_traffic:
        weights_s *= 1 + CONGESTION_MULTIPLIER * (graph.segments.congestion_factor[segments] - 1)
    return weights_s


def compute_turn_weights_s(graph: RoadGraph, dataset: Dataset, turns: IndexArray) -> FloatArray:
    flags, maneuvers = graph.segments.flags, graph.turns.maneuver[turns]
    entered_flags = flags[graph.turns.to_segment[turns]] & ~flags[graph.turns.from_segment[turns]]
    stress_flags = graph.turns.stress_flags[turns]
    is_slip_road = (maneuvers == ManeuverCode.MOTORWAY_EXIT) | (maneuvers == ManeuverCode.MERGE)
    weights_s: FloatArray = (
        graph.turns.duration_s[turns]
        + MANEUVER_WEIGHT_S * (maneuvers != ManeuverCode.NONE)
        + SLIP_ROAD_WEIGHT_S * is_slip_road
        + PRIVATE_ROAD_ENTRY_WEIGHT_S * (entered_flags & SegmentFlag.PRIVATE != 0)
        + FORD_ENTRY_WEIGHT_S * (entered_flags & SegmentFlag.FORD != 0)
        + U_TURN_WEIGHT_S * (stress_flags & StressFlag.U_TURN != 0)
    )
    if dataset.is_low_stress:
        weights_s += STRESS_EVENT_WEIGHT_S * np.bitwise_count(stress_flags)
    return weights_s
