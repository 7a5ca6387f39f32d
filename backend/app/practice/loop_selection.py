"""Picks the valid loops that are good enough, and unlike each other, to offer in turn."""

from typing import NamedTuple

import numpy as np

from app.practice.levels import ExposureLevel
from app.practice.validation import list_violations
from app.routing.path import RoadPath

MIN_CHOICE_COUNT = 3
MAX_CHOICE_COUNT = 6
# Beyond the minimum count, a loop may cost this much more than the best.
MAX_EXTRA_COST = 0.5
MAX_COMMON_SHARE = 0.8


class Candidate(NamedTuple):
    cost: float
    path: RoadPath


def select_loops(candidates: list[Candidate], level: ExposureLevel) -> list[RoadPath]:
    """Return the selection, best first."""
    selected: list[Candidate] = []
    for candidate in sorted(candidates, key=lambda candidate: candidate.cost):
        if len(selected) == MAX_CHOICE_COUNT or (
            len(selected) >= MIN_CHOICE_COUNT and candidate.cost > selected[0].cost + MAX_EXTRA_COST
        ):
            break
        is_new = all(_are_different(candidate.path, other.path) for other in selected)
        if is_new and not list_violations(candidate.path, level):
            selected.append(candidate)
    return [candidate.path for candidate in selected]


def _are_different(first: RoadPath, second: RoadPath) -> bool:
    """Compare directed segments: a loop driven the other way has different turns."""
    common_m = first.lengths_m[np.isin(first.segments, second.segments)].sum()
    combined_m = first.distances_m[-1] + second.distances_m[-1] - common_m
    return bool(common_m <= MAX_COMMON_SHARE * combined_m)
