"""Turns OSM restrictions and two-step U-turns into forbidden runs of segments."""

from collections.abc import Iterable, Iterator, Sequence

import numpy as np

from app.road_data.arrays import IndexArray, convert_counts_to_offsets, expand_counts
from app.road_data.codes import NO_TEXT, RoadRank, SegmentFlag, StressFlag
from app.road_data.graph import ForbiddenSequences, Segments, Turns
from app.road_data.osm_reader import Restriction
from app.road_data.topology import Topology

type SegmentSequence = tuple[int, ...]

MAX_CROSSOVER_LENGTH_M = 40
MIN_CROSSOVER_ANGLE_DEG = 25
MIN_TWO_STEP_U_TURN_ANGLE_DEG = 145
MAX_VIA_SEGMENT_COUNT = 30


def apply_restrictions(
    restrictions: Sequence[Restriction], topology: Topology, segments: Segments, turns: Turns
) -> ForbiddenSequences:
    """Mark restricted turns as illegal in `turns`, and return the restrictions that span more."""
    resolver = _RestrictionResolver(topology, segments, turns)
    sequences: set[SegmentSequence] = set()
    for restriction in restrictions:
        for turn_indexes in resolver.list_forbidden_turns(restriction):
            if len(turn_indexes) == 1:
                turns.is_legal[turn_indexes] = False
            else:
                first_segment = int(turns.from_segment[turn_indexes[0]])
                sequences.add((first_segment, *turns.to_segment[turn_indexes].tolist()))
    _allow_forced_u_turns(segments, turns)
    sequences.update(_mark_two_step_u_turns(segments, turns))
    return _pack_sequences(sequences)


class _RestrictionResolver:
    def __init__(self, topology: Topology, segments: Segments, turns: Turns) -> None:
        self._turns = turns
        self._edges = segments.edge
        self._way_ids = topology.edge_way_ids[segments.edge]
        self._end_osm_ids = topology.node_osm_ids[segments.to_node]
        self._way_order = np.argsort(self._way_ids)
        self._sorted_way_ids = self._way_ids[self._way_order]

    def list_forbidden_turns(self, restriction: Restriction) -> list[list[int]]:
        """Return each forbidden run of turns. A restriction that fits no road gives none."""
        way_id = restriction.from_way_id
        start, end = self._sorted_way_ids.searchsorted([way_id, way_id + 1])
        matches = [
            match
            for segment in self._way_order[start:end]
            if restriction.via_node_id in (None, self._end_osm_ids[segment])
            for match in self._match_turns(restriction, segment, [])
        ]
        if not restriction.is_mandatory:
            return matches
        return [
            [*match[:index], other]
            for match in matches
            for index, turn in enumerate(match)
            for other in self._list_turns(self._turns.from_segment[turn])
            if all(candidate[: index + 1] != [*match[:index], other] for candidate in matches)
        ]

    def _match_turns(
        self, restriction: Restriction, segment: int, prefix: list[int]
    ) -> Iterator[list[int]]:
        for turn in self._list_turns(segment):
            target = self._turns.to_segment[turn]
            way_id, is_reversal = self._way_ids[target], self._edges[target] == self._edges[segment]
            if restriction.via_node_id is not None:
                # From a way to itself, "no" bans the U-turn and "only" keeps to the way.
                is_same_way = restriction.from_way_id == restriction.to_way_id
                is_match = not is_same_way or is_reversal != restriction.is_mandatory
                if way_id == restriction.to_way_id and is_match:
                    yield [turn]
            elif is_reversal or turn in prefix:
                continue
            elif prefix and way_id == restriction.to_way_id:
                yield [*prefix, turn]
            elif way_id in restriction.via_way_ids and len(prefix) < MAX_VIA_SEGMENT_COUNT:
                yield from self._match_turns(restriction, target, [*prefix, turn])

    def _list_turns(self, segment: int) -> range:
        return range(self._turns.offsets[segment], self._turns.offsets[segment + 1])


def _allow_forced_u_turns(segments: Segments, turns: Turns) -> None:
    """A road whose every exit is forbidden is a dead end, where a driver has to turn round."""
    exit_counts = np.bincount(turns.from_segment[turns.is_legal], minlength=len(segments.edge))
    is_reversal = segments.edge[turns.from_segment] == segments.edge[turns.to_segment]
    turns.is_legal[is_reversal & (exit_counts[turns.from_segment] == 0)] = True


def _mark_two_step_u_turns(segments: Segments, turns: Turns) -> Iterator[SegmentSequence]:
    """Record U-turns through a central reservation in `turns`, and yield those to forbid.

    OSRM weights single turns. Where one of the two right turns serves only the U-turn, it carries
    the stress flag. Where both also serve other traffic, no weight can single the U-turn out, so it
    is forbidden.
    """
    first_turns, second_turns = _find_two_step_u_turns(segments, turns)
    turns.u_turn_segment[first_turns] = turns.to_segment[second_turns]
    legal_sources = turns.from_segment[turns.is_legal]
    exit_counts = np.bincount(legal_sources, minlength=len(segments.edge))
    entry_counts = np.bincount(turns.to_segment[turns.is_legal], minlength=len(segments.edge))
    for first, second in zip(first_turns, second_turns, strict=True):
        crossover = int(turns.to_segment[first])
        if not (turns.is_legal[first] and turns.is_legal[second]):
            continue
        if exit_counts[crossover] == 1:
            turns.stress_flags[first] = StressFlag.U_TURN
        elif entry_counts[crossover] == 1:
            turns.stress_flags[second] = StressFlag.U_TURN
        else:
            yield int(turns.from_segment[first]), crossover, int(turns.to_segment[second])


def _find_two_step_u_turns(segments: Segments, turns: Turns) -> tuple[IndexArray, IndexArray]:
    kind = segments.flags & (SegmentFlag.ONE_WAY | SegmentFlag.ROUNDABOUT)
    is_carriageway = (kind == SegmentFlag.ONE_WAY) & (segments.rank > RoadRank.SERVICE)
    is_crossover = (segments.length_m <= MAX_CROSSOVER_LENGTH_M) & (
        segments.flags & SegmentFlag.ROUNDABOUT == 0
    )
    is_right_turn = (turns.angle_deg >= MIN_CROSSOVER_ANGLE_DEG) & (
        turns.stress_flags & StressFlag.U_TURN == 0
    )
    candidates = np.flatnonzero(
        is_right_turn & is_carriageway[turns.from_segment] & is_crossover[turns.to_segment]
    )
    crossovers = turns.to_segment[candidates]
    groups, ranks = expand_counts(np.diff(turns.offsets)[crossovers])
    first, second = candidates[groups], turns.offsets[crossovers][groups] + ranks
    sources, targets = turns.from_segment[first], turns.to_segment[second]
    is_same_road = (segments.name_id[sources] == segments.name_id[targets]) | (
        (segments.ref_id[sources] == segments.ref_id[targets])
        & (segments.ref_id[sources] != NO_TEXT)
    )
    is_u_turn = (
        is_right_turn[second]
        & is_carriageway[targets]
        & is_same_road
        & (turns.angle_deg[first] + turns.angle_deg[second] >= MIN_TWO_STEP_U_TURN_ANGLE_DEG)
    )
    return first[is_u_turn], second[is_u_turn]


def _pack_sequences(sequences: Iterable[SegmentSequence]) -> ForbiddenSequences:
    ordered = sorted(sequences)
    return ForbiddenSequences(
        first_segment=np.array([sequence[0] for sequence in ordered], dtype=np.int32),
        offsets=convert_counts_to_offsets(np.array([len(s) for s in ordered], dtype=np.int64)),
        segments=np.array([s for sequence in ordered for s in sequence], dtype=np.int32),
    )
