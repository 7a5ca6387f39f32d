"""Describes a path's instructions as the API's steps."""

from itertools import pairwise

from app.geo import Point
from app.road_data.codes import NO_TEXT, DirectionCode, ManeuverCode, RoadRank, SegmentFlag
from app.road_data.geometry import compute_bearing_deg, compute_distance_m, normalize_angle_deg
from app.routing.instructions import Instruction, list_instructions
from app.routing.lanes import TURN_DIRECTIONS, build_lanes
from app.routing.line import Line
from app.routing.path import RoadPath
from app.routing.schemas import ManeuverType, RoadClass, Step, TurnDirection

ROAD_CLASSES = {rank.value: RoadClass[rank.name] for rank in RoadRank}
MANEUVER_TYPES = {
    code: ManeuverType[code.name] for code in ManeuverCode if code.name in ManeuverType.__members__
}
CONNECTOR_FLAGS = SegmentFlag.LINK | SegmentFlag.ROUNDABOUT
# An unnamed piece of road this short belongs to the junction, so the road beyond it is named.
MAX_UNNAMED_LENGTH_M = 60
# A destination nearer to the centre line than this, or nearly ahead or behind, is on neither side.
MIN_SIDE_DISTANCE_M = 4
MIN_SIDE_ANGLE_DEG = 30
MIN_MINI_ROUNDABOUT_ARM_COUNT = 3


def build_steps(
    path: RoadPath, line: Line, times_s: list[float], destination: Point | None
) -> list[Step]:
    """`times_s` is the time driven before each position, then the total."""
    end = len(path.segments)
    instructions = [
        Instruction(ManeuverCode.NONE, DirectionCode.STRAIGHT, 0, 0),
        *list_instructions(path, line),
        Instruction(ManeuverCode.NONE, DirectionCode.STRAIGHT, end, end - 1),
    ]
    steps = [
        _build_step(path, line, times_s, instruction, following.position)
        for instruction, following in pairwise([*instructions, instructions[-1]])
    ]
    steps[-1].direction = _get_destination_side(line, destination)
    return steps


def get_road_label(path: RoadPath, position: int, end: int) -> tuple[str | None, str | None]:
    """Return the name and ref of the road at `position`, or of the road that it leads to.

    A slip road or a ring is known by the road beyond it. Otherwise the search stops at `end`.
    """
    table, texts = path.graph.segments, path.graph.texts
    for index in range(position, len(path.segments)):
        segment = path.segments.item(index)
        if table.flags.item(segment) & CONNECTOR_FLAGS:
            continue
        name_id, ref_id = table.name_id.item(segment), table.ref_id.item(segment)
        length_m = path.distances_m[index + 1] - path.distances_m[position]
        is_named = name_id != NO_TEXT or ref_id != NO_TEXT
        if is_named or index + 1 >= end or length_m > MAX_UNNAMED_LENGTH_M:
            return texts.get_text(name_id), texts.get_text(ref_id)
    return None, None


def _build_step(
    path: RoadPath, line: Line, times_s: list[float], instruction: Instruction, end: int
) -> Step:
    graph, position = path.graph, instruction.position
    table, texts = graph.segments, graph.texts
    road = path.segments.item(instruction.road_position)
    road_name, road_ref = get_road_label(path, instruction.road_position, end)
    is_junction = instruction.code != ManeuverCode.NONE
    junction_ref, destinations, turn_lanes, arm_count = None, None, None, 0
    if is_junction:
        approach = path.segments.item(position - 1)
        node = table.to_node.item(approach)
        junction_ref = texts.get_text(graph.nodes.junction_ref_id.item(node))
        destinations = texts.get_text(table.destinations_id.item(road))
        turn_lanes = texts.get_text(table.turn_lanes_id.item(approach))
        arm_count = _count_arms(path, instruction, node)
    end_maneuver = ManeuverType.DEPART if position == 0 else ManeuverType.ARRIVE
    return Step(
        maneuver=MANEUVER_TYPES[instruction.code] if is_junction else end_maneuver,
        direction=TURN_DIRECTIONS[instruction.direction],
        location=line.get_location(position),
        start_idx=line.indexes[position],
        # Rounding the running totals makes the steps add up to the route.
        distance_m=round(path.distances_m[end]) - round(path.distances_m[position]),
        duration_s=round(times_s[end]) - round(times_s[position]),
        road_class=ROAD_CLASSES[table.rank.item(road)],
        road_name=road_name,
        road_ref=road_ref,
        junction_ref=junction_ref,
        destinations=_split_destinations(destinations) if destinations else [],
        arm_count=arm_count,
        roundabout=instruction.roundabout,
        lanes=build_lanes(turn_lanes, instruction.direction),
    )


def _split_destinations(destinations: str) -> list[str]:
    return [name.strip() for name in destinations.split(";") if name.strip()]


def _count_arms(path: RoadPath, instruction: Instruction, node: int) -> int:
    """Count a node's arms or, at a roundabout, the exits all the way round the ring."""
    graph = path.graph
    if instruction.code == ManeuverCode.MINI_ROUNDABOUT:
        # An arm that divides round a traffic island is two roads in the graph, but one exit.
        offsets = graph.nodes.segment_offsets
        return max(offsets.item(node + 1) - offsets.item(node), MIN_MINI_ROUNDABOUT_ARM_COUNT)
    first_segment = segment = path.segments.item(instruction.position)
    if not graph.segments.flags.item(segment) & SegmentFlag.ROUNDABOUT:
        return int(graph.nodes.arm_count.item(node))
    exit_count, visited = 0, set[int]()
    while segment not in visited:
        visited.add(segment)
        for turn in range(graph.turns.offsets.item(segment), graph.turns.offsets.item(segment + 1)):
            if graph.turns.maneuver.item(turn) == ManeuverCode.NONE:
                exit_count += graph.turns.exit_count.item(turn)
                segment = graph.turns.to_segment.item(turn)
                break
    is_closed = segment == first_segment
    exit_number = instruction.roundabout.exit_number if instruction.roundabout else 1
    return max(exit_count, exit_number, 2) if is_closed else exit_number + 1


def _get_destination_side(line: Line, destination: Point | None) -> TurnDirection:
    if destination is None:
        return TurnDirection.STRAIGHT
    end, target = line.coordinates[-1].tolist(), (destination.lat, destination.lng)
    end_m = line.distances_m.item(-1)
    if end_m < 1 or compute_distance_m(end, target) < MIN_SIDE_DISTANCE_M:
        return TurnDirection.STRAIGHT
    travel_bearing_deg = line.compute_bearing_deg(end_m - 10, end_m)
    angle_deg = normalize_angle_deg(compute_bearing_deg(end, target) - travel_bearing_deg)
    if not MIN_SIDE_ANGLE_DEG <= abs(angle_deg) <= 180 - MIN_SIDE_ANGLE_DEG:
        return TurnDirection.STRAIGHT
    return TurnDirection.RIGHT if angle_deg > 0 else TurnDirection.LEFT
