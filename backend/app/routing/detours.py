"""Decides which of the low-stress path's detours are worth their time on this trip."""

from dataclasses import dataclass
from itertools import pairwise

import numpy as np

from app.routing.path import RoadPath
from app.routing.stress_events import list_stress_events

# Each pair is a share of the fastest duration and a fixed time. The greater applies.
MAX_EXTRA_TIME_RATIO, MAX_EXTRA_TIME_S = 0.5, 300
EVENT_VALUE_RATIO, EVENT_VALUE_S = 0.25, 130
NEGLIGIBLE_EXTRA_TIME_S = 60
# Durations are rounded in the response, and the limit must hold for the rounded values.
ROUNDING_MARGIN_S = 2


@dataclass(frozen=True)
class Detour:
    """A stretch where the two paths differ, as a range of positions in each."""

    fastest: slice
    low_stress: slice
    extra_time_s: float
    benefit_s: float


@dataclass(frozen=True)
class RunningCosts:
    """The totals before each position of a path, then for the whole path."""

    duration_s: list[float]
    stress_s: list[float]

    def sum_range(self, start: int, end: int) -> tuple[float, float]:
        duration_s = self.duration_s[end] - self.duration_s[start]
        return duration_s, self.stress_s[end] - self.stress_s[start]


def limit_extra_time(
    low_stress: RoadPath, fastest: RoadPath, *, is_peak_period: bool, tolerance: float
) -> RoadPath:
    """Return `low_stress`, or else `fastest` with the detours whose benefit exceeds their time.

    The dataset has one weight for an event, but minutes matter more on a short trip than on a long
    one. Choosing detours one by one keeps most of the benefit where all of them are too slow.
    `tolerance`, at most 1, scales both the limit and the value of an event.
    """
    if np.array_equal(low_stress.segments, fastest.segments):
        return low_stress
    fastest_s = fastest.compute_duration_s(is_peak_period=is_peak_period)
    extra_time_s = low_stress.compute_duration_s(is_peak_period=is_peak_period) - fastest_s
    if extra_time_s <= tolerance * NEGLIGIBLE_EXTRA_TIME_S:
        return low_stress
    limit_s = max(MAX_EXTRA_TIME_RATIO * fastest_s, MAX_EXTRA_TIME_S) - ROUNDING_MARGIN_S
    allowance_s = tolerance * limit_s
    event_value_s = tolerance * max(EVENT_VALUE_RATIO * fastest_s, EVENT_VALUE_S)
    totals, fastest_totals = (
        _accumulate_costs(path, is_peak_period, event_value_s) for path in (low_stress, fastest)
    )
    if extra_time_s <= min(allowance_s, fastest_totals.stress_s[-1] - totals.stress_s[-1]):
        return low_stress

    detours = _list_detours(low_stress, fastest, totals, fastest_totals)
    beneficial = [detour for detour in detours if detour.extra_time_s <= detour.benefit_s]
    chosen: list[Detour] = []
    path = fastest
    for detour in sorted(beneficial, key=lambda d: d.extra_time_s / max(d.benefit_s, 1)):
        candidate = _splice_detours(low_stress, fastest, [*chosen, detour])
        duration_s = candidate.compute_duration_s(is_peak_period=is_peak_period)
        if duration_s <= fastest_s + allowance_s and candidate.is_legal():
            chosen.append(detour)
            path = candidate
    return path


def _list_detours(
    low_stress: RoadPath, fastest: RoadPath, totals: RunningCosts, fastest_totals: RunningCosts
) -> list[Detour]:
    fastest_positions = {segment: index for index, segment in enumerate(fastest.segments.tolist())}
    shared = [(-1, -1)]
    for position, segment in enumerate(low_stress.segments.tolist()):
        if fastest_positions.get(segment, -1) > shared[-1][0]:
            shared.append((fastest_positions[segment], position))
    shared.append((len(fastest.segments), len(low_stress.segments)))

    detours = []
    for (fastest_start, start), (fastest_end, end) in pairwise(shared):
        if fastest_end - fastest_start > 1 or end - start > 1:
            # The shared segment before a detour carries the turn into it.
            duration_s, stress_s = totals.sum_range(max(start, 0), end)
            fastest_s, fastest_stress_s = fastest_totals.sum_range(
                max(fastest_start, 0), fastest_end
            )
            ranges = (slice(fastest_start + 1, fastest_end), slice(start + 1, end))
            detours.append(Detour(*ranges, duration_s - fastest_s, fastest_stress_s - stress_s))
    return detours


def _accumulate_costs(path: RoadPath, is_peak_period: bool, event_value_s: float) -> RunningCosts:
    """Stress is the value of the events, plus the time spent on single-track roads."""
    durations_s = path.get_durations_s(is_peak_period=is_peak_period)
    stress_s = durations_s * path.is_single_track
    for event in list_stress_events(path):
        stress_s[event.position - 1] += event_value_s
    return RunningCosts([0, *durations_s.cumsum().tolist()], [0, *stress_s.cumsum().tolist()])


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
