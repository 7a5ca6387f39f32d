"""The one check that every practice loop passes before it is returned."""

from enum import StrEnum

from app.practice.levels import ExposureLevel, RequiredRoad
from app.practice.repetition import (
    compute_avoidable_repeated_share,
    compute_repeated_share,
    find_repeated_positions,
)
from app.practice.road_rules import (
    find_permitted_segments,
    find_permitted_turns,
    find_required_segments,
)
from app.road_data.codes import DirectionCode, ManeuverCode
from app.road_data.geometry import compute_distances_m
from app.routing.instructions import Instruction, list_instructions
from app.routing.line import trace_line
from app.routing.path import RoadPath

MAX_REPEATED_SHARE = 0.2
MAX_END_GAP_M = 20


class Violation(StrEnum):
    NOT_A_LOOP = "not_a_loop"
    ILLEGAL_TURN = "illegal_turn"
    EXCLUDED_ROAD = "excluded_road"
    EXCLUDED_TURN = "excluded_turn"
    TOO_SHORT = "too_short"
    TOO_LONG = "too_long"
    TOO_FEW_ROUNDABOUTS = "too_few_roundabouts"
    TOO_FEW_TURNS = "too_few_turns"
    TOO_LITTLE_REQUIRED_ROAD = "too_little_required_road"
    NO_MOTORWAY_JOIN_AND_EXIT = "no_motorway_join_and_exit"
    TOO_MUCH_REPETITION = "too_much_repetition"


def list_violations(path: RoadPath, level: ExposureLevel) -> list[Violation]:
    """Return the limits of `level` that the loop breaks.

    The duration must fit both in and out of peak hours, so a loop can be repeated at any time.
    """
    graph, line = path.graph, trace_line(path)
    instructions = list_instructions(path, line)
    has_u_turn = any(_is_u_turn(path, instruction) for instruction in instructions)
    roundabout_count = sum(instruction.roundabout is not None for instruction in instructions)
    is_required = find_required_segments(graph, level, path.segments)
    required_m = path.lengths_m[is_required & ~find_repeated_positions(path)].sum()
    checks = {
        Violation.NOT_A_LOOP: compute_distances_m(*line.coordinates[[0, -1]]) > MAX_END_GAP_M,
        Violation.ILLEGAL_TURN: not path.is_legal(),
        Violation.EXCLUDED_ROAD: not find_permitted_segments(graph, level, path.segments).all(),
        Violation.EXCLUDED_TURN: (
            has_u_turn or not find_permitted_turns(graph, level, path.turns).all()
        ),
        Violation.TOO_SHORT: path.compute_duration_s(is_peak_period=False) < level.min_duration_s,
        Violation.TOO_LONG: path.compute_duration_s(is_peak_period=True) > level.max_duration_s,
        Violation.TOO_FEW_ROUNDABOUTS: roundabout_count < level.min_roundabouts,
        Violation.TOO_FEW_TURNS: sum(map(_is_turn, instructions)) < level.min_turns,
        Violation.TOO_LITTLE_REQUIRED_ROAD: required_m < level.required_road_m,
        Violation.NO_MOTORWAY_JOIN_AND_EXIT: (
            level.required_road == RequiredRoad.MOTORWAY and not _has_join_and_exit(path)
        ),
    }
    violations = [violation for violation, is_broken in checks.items() if is_broken]
    # This check can cost a graph search, so only an otherwise valid loop gets it.
    if not violations and _has_too_much_repetition(path, level):
        return [Violation.TOO_MUCH_REPETITION]
    return violations


def _is_u_turn(path: RoadPath, instruction: Instruction) -> bool:
    """A full circuit of a roundabout counts, unless it leads to a motorway's other carriageway."""
    rejoins_motorway = instruction.roundabout and path.is_motorway[instruction.road_position]
    return instruction.direction == DirectionCode.U_TURN and not rejoins_motorway


def _is_turn(instruction: Instruction) -> bool:
    return abs(instruction.direction) >= DirectionCode.RIGHT


def _has_join_and_exit(path: RoadPath) -> bool:
    has_join = bool((path.is_motorway[1:] & ~path.is_motorway[:-1]).any())
    return has_join and ManeuverCode.MOTORWAY_EXIT in path.graph.turns.maneuver[path.turns]


def _has_too_much_repetition(path: RoadPath, level: ExposureLevel) -> bool:
    return (
        compute_repeated_share(path) > MAX_REPEATED_SHARE
        and compute_avoidable_repeated_share(path, level) > MAX_REPEATED_SHARE
    )
