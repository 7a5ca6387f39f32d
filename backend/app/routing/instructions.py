"""Combines a path's turns into the instructions that a driver hears."""

from dataclasses import dataclass

from app.road_data.codes import DirectionCode, ManeuverCode, SegmentFlag
from app.road_data.maneuvers import classify_direction
from app.road_data.restrictions import MAX_CROSSOVER_LENGTH_M
from app.routing.line import Line
from app.routing.path import RoadPath
from app.routing.schemas import Roundabout

# A shorter slip road is a filter lane, which drivers think of as the turn itself.
MAX_FILTER_LANE_LENGTH_M = 80
# Nodes this close together are one junction on the ground.
MAX_JUNCTION_WIDTH_M = 12
# Entries and exits flare to the left, so their bearings are measured between these distances.
FLARE_SPAN_M = (15, 60)
BEARING_SPAN_M = 20
MIN_EXIT_ANGLE_DEG = 30
JUNCTION_CODES = (ManeuverCode.TURN, ManeuverCode.END_OF_ROAD, ManeuverCode.FORK)


@dataclass(slots=True)
class Instruction:
    code: ManeuverCode
    direction: DirectionCode
    position: int  # Of the first segment after the manoeuvre starts.
    road_position: int  # Of the first segment after it ends.
    roundabout: Roundabout | None = None


def list_instructions(path: RoadPath, line: Line) -> list[Instruction]:
    table = path.graph.turns
    codes, directions = table.maneuver[path.turns], table.direction[path.turns]
    u_turns = path.two_step_u_turns
    for turn in u_turns:
        codes[turn] = ManeuverCode.U_TURN
    instructions: list[Instruction] = []
    for turn in codes.nonzero()[0].tolist():
        position = turn + 1
        if instructions and position <= instructions[-1].road_position:
            continue
        code, direction = ManeuverCode(codes.item(turn)), DirectionCode(directions.item(turn))
        instruction = Instruction(code, direction, position, position)
        if code in (ManeuverCode.ROUNDABOUT, ManeuverCode.MINI_ROUNDABOUT):
            _add_roundabout(path, line, instruction)
        elif code == ManeuverCode.ROUNDABOUT_EXIT:
            # The path started on the ring, so the driver has no entry to count exits from.
            instruction.code = ManeuverCode.TURN
        elif turn in u_turns:
            instruction.direction, instruction.road_position = DirectionCode.U_TURN, position + 1
        if not (instructions and _absorb_instruction(path, line, instructions[-1], instruction)):
            instructions.append(instruction)
    return instructions


def _add_roundabout(path: RoadPath, line: Line, instruction: Instruction) -> None:
    graph, entry = path.graph, instruction.position
    exit_position = entry
    while (
        exit_position < len(path.segments)
        and graph.segments.flags.item(path.segments.item(exit_position)) & SegmentFlag.ROUNDABOUT
    ):
        exit_position += 1
    exit_number = sum(graph.turns.exit_count[path.turns[entry - 1 : exit_position]].tolist())
    # An imported track can end on the ring. The next exit is then the one to aim for.
    exit_number += exit_position == len(path.segments)
    angle_deg = _compute_exit_angle_deg(path, line, entry, exit_position)
    instruction.road_position = min(exit_position, len(path.segments) - 1)
    instruction.direction = (
        DirectionCode.U_TURN if angle_deg > 340 else _classify_exit_direction(angle_deg)
    )
    instruction.roundabout = Roundabout(
        exit_number=exit_number, exit_angle_deg=angle_deg, exit_idx=line.indexes[exit_position]
    )


def _compute_exit_angle_deg(path: RoadPath, line: Line, entry: int, exit_position: int) -> int:
    entry_m, exit_m = path.distances_m[entry], path.distances_m[exit_position]
    if entry == exit_position:
        return max(path.graph.turns.angle_deg.item(path.turns[entry - 1]) + 180, MIN_EXIT_ANGLE_DEG)
    near_m, far_m = FLARE_SPAN_M
    # Near an end of the line, the chord shrinks towards the ring and may extend onto it.
    before_m = min(near_m, entry_m - 1)
    after_m = min(near_m, path.distances_m[-1] - exit_m - 1)
    turn_deg = line.compute_turn_deg(
        (entry_m - far_m, entry_m - before_m), (exit_m + after_m, exit_m + far_m)
    )
    return min(max(round(turn_deg) + 180, MIN_EXIT_ANGLE_DEG), 360)


def _classify_exit_direction(exit_angle_deg: int) -> DirectionCode:
    """Signs draw a roundabout's exits as left, ahead and right, so there is no slight turn."""
    turn_angle_deg = exit_angle_deg - 180
    if abs(turn_angle_deg) <= 40:
        return DirectionCode.STRAIGHT
    return DirectionCode.RIGHT if turn_angle_deg > 0 else DirectionCode.LEFT


def _absorb_instruction(
    path: RoadPath, line: Line, first: Instruction, second: Instruction
) -> bool:
    """Extend `first` to cover `second` if the driver sees one manoeuvre, and say whether it did."""
    start_m, end_m = path.distances_m[first.position], path.distances_m[second.position]
    gap_m = end_m - path.distances_m[first.road_position]
    if gap_m > MAX_FILTER_LANE_LENGTH_M:
        return False
    if first.roundabout is not None:
        is_absorbed = second.code == ManeuverCode.MOTORWAY_JOIN and gap_m <= MAX_CROSSOVER_LENGTH_M
        first.road_position = second.road_position if is_absorbed else first.road_position
        return is_absorbed
    if not _is_one_junction(first, second, gap_m) or end_m - start_m > MAX_FILTER_LANE_LENGTH_M:
        return False
    turn_deg = line.compute_turn_deg(
        (start_m - BEARING_SPAN_M, start_m), (end_m, end_m + BEARING_SPAN_M)
    )
    direction = classify_direction(turn_deg)
    if abs(turn_deg) > 180:
        return False  # This is a loop, not one junction.
    if first.code == ManeuverCode.SLIP_ROAD and direction == DirectionCode.STRAIGHT:
        return False
    if second.code == ManeuverCode.MOTORWAY_JOIN:
        first.code = ManeuverCode.MOTORWAY_JOIN
    elif first.code != ManeuverCode.END_OF_ROAD or direction == DirectionCode.STRAIGHT:
        first.code = ManeuverCode.TURN
    first.direction, first.road_position = direction, second.road_position
    return True


def _is_one_junction(first: Instruction, second: Instruction, gap_m: float) -> bool:
    if first.code == ManeuverCode.SLIP_ROAD:
        return second.code in (*JUNCTION_CODES, ManeuverCode.MERGE) and (
            first.direction * second.direction >= 0 or second.code == ManeuverCode.MERGE
        )
    if first.code not in JUNCTION_CODES or gap_m > MAX_CROSSOVER_LENGTH_M:
        return False
    if second.code == ManeuverCode.MERGE:
        return True
    is_crossing = DirectionCode.STRAIGHT in (first.direction, second.direction)
    is_flare = first.code == ManeuverCode.FORK and first.direction * second.direction > 0
    # Crossing a road and then turning left is two junctions, however close they are.
    is_left = min(first.direction, second.direction) < DirectionCode.SLIGHT_LEFT
    return second.code in (*JUNCTION_CODES, ManeuverCode.MOTORWAY_JOIN) and (
        (is_crossing and not is_left) or is_flare or gap_m <= MAX_JUNCTION_WIDTH_M
    )
