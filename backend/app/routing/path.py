"""A drive through the road graph, before it is described for the app."""

from dataclasses import dataclass
from functools import cached_property

import numpy as np

from app.road_data.arrays import BoolArray, FloatArray, IndexArray
from app.road_data.codes import RoadRank, SegmentFlag
from app.road_data.graph import RoadGraph


@dataclass(frozen=True, eq=False)
class RoadPath:
    """Consecutive segments, of which the first and the last may be driven only in part.

    A position is an index into `segments`. Turn `i` leads from position `i` to position `i + 1`.
    """

    graph: RoadGraph
    segments: IndexArray
    start_offset_m: float  # From the start of the first segment.
    end_offset_m: float  # From the start of the last segment.

    @cached_property
    def turns(self) -> IndexArray:
        return self.graph.get_turn_indexes(self.segments)

    @cached_property
    def two_step_u_turns(self) -> list[int]:
        """The first turn of each U-turn through a central reservation."""
        is_first_turn = self.graph.turns.u_turn_segment[self.turns[:-1]] == self.segments[2:]
        turns: list[int] = is_first_turn.nonzero()[0].tolist()
        return turns

    @cached_property
    def lengths_m(self) -> FloatArray:
        """The distance driven on each segment."""
        lengths_m = self.graph.segments.length_m[self.segments]
        lengths_m[-1] = min(self.end_offset_m, lengths_m.item(-1))
        lengths_m[0] = max(lengths_m.item(0) - self.start_offset_m, 0)
        return lengths_m

    @cached_property
    def distances_m(self) -> list[float]:
        """The distance driven before each position, then the total."""
        return [0.0, *self.lengths_m.cumsum().tolist()]

    @cached_property
    def is_motorway(self) -> BoolArray:
        is_motorway: BoolArray = self.graph.segments.rank[self.segments] == RoadRank.MOTORWAY
        return is_motorway

    @cached_property
    def is_single_track(self) -> BoolArray:
        flags = self.graph.segments.flags[self.segments]
        is_single_track: BoolArray = flags & SegmentFlag.SINGLE_TRACK != 0
        return is_single_track

    def get_durations_s(self, *, is_peak_period: bool) -> FloatArray:
        """Return the time on each segment, including the turn at its end."""
        return self._peak_durations_s if is_peak_period else self._off_peak_durations_s

    def compute_duration_s(self, *, is_peak_period: bool) -> float:
        return float(self.get_durations_s(is_peak_period=is_peak_period).sum())

    def is_legal(self) -> bool:
        return bool(self.graph.turns.is_legal[self.turns].all()) and not (
            self.graph.forbidden_sequences.occur_in(self.segments)
        )

    def trim_start(self, min_length_m: float) -> "RoadPath":
        """Drop the first segment if less than `min_length_m` of it is driven."""
        length_m = self.graph.segments.length_m.item(self.segments.item(0))
        if len(self.segments) == 1 or length_m - self.start_offset_m >= min_length_m:
            return self
        return RoadPath(self.graph, self.segments[1:], 0.0, self.end_offset_m)

    def trim_end(self, min_length_m: float) -> "RoadPath":
        """Drop the last segment if less than `min_length_m` of it is driven."""
        if len(self.segments) == 1 or self.end_offset_m >= min_length_m:
            return self
        end_offset_m = self.graph.segments.length_m.item(self.segments.item(-2))
        return RoadPath(self.graph, self.segments[:-1], self.start_offset_m, end_offset_m)

    def prepend_segments(self, segments: list[int], start_offset_m: float) -> "RoadPath":
        """Return this path reached by `segments`, starting at `start_offset_m` along the first."""
        joined = np.array([*segments, *self.segments], dtype=self.segments.dtype)
        return RoadPath(self.graph, joined, start_offset_m, self.end_offset_m)

    @cached_property
    def _off_peak_durations_s(self) -> FloatArray:
        return self._compute_durations_s(1.0)

    @cached_property
    def _peak_durations_s(self) -> FloatArray:
        return self._compute_durations_s(self.graph.segments.congestion_factor[self.segments])

    def _compute_durations_s(self, congestion_factors: FloatArray | float) -> FloatArray:
        table = self.graph.segments
        driven_fractions = self.lengths_m / table.length_m[self.segments]
        durations_s = table.duration_s[self.segments] * driven_fractions * congestion_factors
        durations_s[:-1] += self.graph.turns.duration_s[self.turns]
        return durations_s
