"""Keeps the low-stress path within the limit on extra time."""

from dataclasses import dataclass
from itertools import pairwise

import numpy as np

from app.road_data.geometry import FloatArray
from app.routing.path import RoadPath
from app.routing.stress_events import list_stress_events

MAX_EXTRA_TIME_RATIO = 0.5
MIN_EXTRA_TIME_ALLOWANCE_S = 300
# Durations are rounded in the response, and the limit must hold for the rounded values.
ROUNDING_MARGIN_S = 2


@dataclass(frozen=True)
class Detour:
    """A stretch where the two paths differ, as a range of positions in each."""

    fastest: slice
    low_stress: slice
    extra_time_s: float
    avoided_event_count: int


def limit_extra_time(low_stress: RoadPath, fastest: RoadPath, is_peak_period: bool) -> RoadPath:
    """Return `fastest` with as many of the detours of `low_stress` as the allowance pays for.

    Taking detours one by one keeps most of the benefit on a trip where all of them are too slow.
    """
    fastest_s = fastest.compute_duration_s(is_peak_period)
    allowance_s = max(MAX_EXTRA_TIME_RATIO * fastest_s, MIN_EXTRA_TIME_ALLOWANCE_S)
    allowance_s -= ROUNDING_MARGIN_S
    if low_stress.compute_duration_s(is_peak_period) <= fastest_s + allowance_s:
        return low_stress

    detours = _list_detours(low_stress, fastest, is_peak_period)
    useful_detours = (detour for detour in detours if detour.avoided_event_count > 0)
    chosen: list[Detour] = []
    path = fastest
    for detour in sorted(useful_detours, key=lambda d: d.extra_time_s / d.avoided_event_count):
        candidate = _splice_detours(low_stress, fastest, [*chosen, detour])
        extra_time_s = candidate.compute_duration_s(is_peak_period) - fastest_s
        if extra_time_s <= allowance_s and candidate.is_legal():
            chosen.append(detour)
            path = candidate
    return path


def _list_detours(low_stress: RoadPath, fastest: RoadPath, is_peak_period: bool) -> list[Detour]:
    fastest_positions = {segment: index for index, segment in enumerate(fastest.segments.tolist())}
    shared = [(-1, -1)]
    for position, segment in enumerate(low_stress.segments.tolist()):
        if fastest_positions.get(segment, -1) > shared[-1][0]:
            shared.append((fastest_positions[segment], position))
    shared.append((len(fastest.segments), len(low_stress.segments)))

    fastest_costs, low_stress_costs = (
        _compute_costs(path, is_peak_period) for path in (fastest, low_stress)
    )
    detours = []
    for (fastest_start, start), (fastest_end, end) in pairwise(shared):
        if fastest_end - fastest_start > 1 or end - start > 1:
            extra_time_s, extra_event_count = low_stress_costs[max(start, 0) : end].sum(
                axis=0
            ) - fastest_costs[max(fastest_start, 0) : fastest_end].sum(axis=0)
            ranges = (slice(fastest_start + 1, fastest_end), slice(start + 1, end))
            detours.append(Detour(*ranges, extra_time_s, -round(extra_event_count)))
    return detours


def _compute_costs(path: RoadPath, is_peak_period: bool) -> FloatArray:
    """Return rows of duration and event count, for each segment with the turn at its end."""
    turns = np.array([event.position - 1 for event in list_stress_events(path)], dtype=np.int64)
    event_counts = np.bincount(turns, minlength=len(path.segments))
    return np.column_stack((path.compute_durations_s(is_peak_period), event_counts))


def _splice_detours(low_stress: RoadPath, fastest: RoadPath, detours: list[Detour]) -> RoadPath:
    ordered = sorted(detours, key=lambda detour: detour.fastest.start)
    parts, position = [], 0
    for detour in ordered:
        parts.append(fastest.segments[position : detour.fastest.start])
        parts.append(low_stress.segments[detour.low_stress])
        position = detour.fastest.stop
    parts.append(fastest.segments[position:])
    first = low_stress if ordered[0].fastest.start == 0 else fastest
    last = low_stress if position == len(fastest.segments) else fastest
    return RoadPath(fastest.graph, np.concatenate(parts), first.start_offset_m, last.end_offset_m)
