"""Ranks loops that are within their level's limits. A lower cost is a better loop."""

import numpy as np

from app.practice.loop_features import Feature
from app.practice.preferences import find_maneuvers
from app.practice.repetition import compute_repeated_share, find_repeated_positions
from app.road_data.arrays import FloatArray
from app.routing.path import RoadPath

ROUNDNESS_WEIGHT = 2.0
DURATION_WEIGHT = 0.9
REPETITION_WEIGHT = 4.0
SPUR_WEIGHT = 0.5
# Two legs that share less of a plateau than this meet in a detour round a block.
MIN_PLATEAU_SHARE = 0.08
CROSSING_COST = 0.2
# Manoeuvres closer together than this make a zigzag.
MIN_MANEUVER_SPACING_M = 100
CLOSE_MANEUVER_COST = 0.1
# A junction prompt needs this much road after the manoeuvre before it.
MIN_COACHED_APPROACH_M = 250
MIN_COACHED_JUNCTION_COUNT = 2
UNCOACHED_JUNCTION_COST = 1.0


def estimate_costs(
    features: FloatArray, plateau_durations_s: FloatArray, target_duration_s: float
) -> FloatArray:
    """Score every candidate by its summed features."""
    durations_s, lengths_m = features[:, Feature.DURATION_S], features[:, Feature.LENGTH_M]
    # 1 for a circle, and 0 for an out-and-back drive or a figure of eight.
    roundness = np.sqrt(4 * np.pi * np.abs(features[:, Feature.SIGNED_AREA_M2])) / lengths_m
    costs: FloatArray = (
        (features[:, Feature.WEIGHT_S] - durations_s) / target_duration_s
        - ROUNDNESS_WEIGHT * roundness
        + DURATION_WEIGHT * np.abs(durations_s / target_duration_s - 1)
        + REPETITION_WEIGHT * features[:, Feature.REPEATED_M] / lengths_m
        + SPUR_WEIGHT * np.maximum(1 - plateau_durations_s / durations_s / MIN_PLATEAU_SHARE, 0)
    )
    return costs


def compute_layout_cost(path: RoadPath) -> float:
    """Score what depends on the order of the roads, and so cannot be summed along a tree."""
    approaches_m = _list_approaches_m(path)
    close_maneuver_count = int(np.count_nonzero(approaches_m < MIN_MANEUVER_SPACING_M))
    coached_count = int(np.count_nonzero(approaches_m >= MIN_COACHED_APPROACH_M))
    return (
        REPETITION_WEIGHT * compute_repeated_share(path)
        + CROSSING_COST * _count_crossings(path)
        + CLOSE_MANEUVER_COST * close_maneuver_count
        + UNCOACHED_JUNCTION_COST * max(MIN_COACHED_JUNCTION_COUNT - coached_count, 0)
    )


def _list_approaches_m(path: RoadPath) -> FloatArray:
    """Return the distance to each manoeuvre from the one before it, or from the start."""
    positions = np.flatnonzero(find_maneuvers(path.graph, path.turns)) + 1
    return np.diff(np.take(path.distances_m, positions), prepend=0)


def _count_crossings(path: RoadPath) -> int:
    """Count the times that the path arrives by a new road at a junction that it has passed."""
    nodes = path.graph.segments.to_node[path.segments[:-1]][~find_repeated_positions(path)[:-1]]
    return len(nodes) - len(set(nodes.tolist()))
