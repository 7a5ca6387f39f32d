"""Picks the best valid loop that differs from the loops that the driver has just seen."""

from collections.abc import Sequence
from itertools import pairwise
from typing import NamedTuple

import numpy as np

from app.practice.levels import ExposureLevel
from app.practice.validation import list_violations
from app.road_data.arrays import FloatArray
from app.road_data.geometry import compute_distances_m
from app.routing.line import trace_line
from app.routing.path import RoadPath
from app.routing.polyline import PRECISION

# Two consecutive points of a line, in driving order and in the polyline's integer units.
type Piece = tuple[tuple[int, int], tuple[int, int]]
type PieceLengths = dict[Piece, float]

MAX_COMMON_SHARE = 0.8


class Candidate(NamedTuple):
    cost: float
    path: RoadPath


def select_loop(
    candidates: list[Candidate], level: ExposureLevel, excluded_lines: Sequence[FloatArray]
) -> RoadPath | None:
    """Compare by geometry, since segment indexes change with each version of the road data."""
    excluded = [_measure_pieces_m(line) for line in excluded_lines]
    for _, path in sorted(candidates, key=lambda candidate: candidate.cost):
        if _differs_from_all(path, excluded) and not list_violations(path, level):
            return path
    return None


def _differs_from_all(path: RoadPath, others: list[PieceLengths]) -> bool:
    """Pieces are directed, because a loop driven the other way has different turns."""
    if not others:
        return True
    lengths_m = _measure_pieces_m(trace_line(path).coordinates)
    return all(_compute_common_share(lengths_m, other) <= MAX_COMMON_SHARE for other in others)


def _measure_pieces_m(coordinates: FloatArray) -> PieceLengths:
    points = map(tuple, np.rint(coordinates * 10**PRECISION).astype(np.int64).tolist())
    lengths_m = compute_distances_m(coordinates[:-1], coordinates[1:]).tolist()
    return dict(zip(pairwise(points), lengths_m, strict=True))


def _compute_common_share(first: PieceLengths, second: PieceLengths) -> float:
    common_m = sum(length_m for piece, length_m in first.items() if piece in second)
    return common_m / (sum(first.values()) + sum(second.values()) - common_m)
