"""Lists a path's stress events as the driver meets them.

The graph classifies single turns. A junction on a dual carriageway is several nodes, so its turns
are combined here into one event.
"""

from functools import cache
from typing import NamedTuple

from app.road_data.codes import StressFlag
from app.road_data.junctions import MIN_TURN_ANGLE_DEG
from app.road_data.restrictions import MAX_CROSSOVER_LENGTH_M
from app.routing.path import RoadPath

# Within one junction, an event stands for any that follows it in this order.
CROSSING_FLAGS = (
    StressFlag.U_TURN,
    StressFlag.RIGHT_TURN_ACROSS_TRAFFIC,
    StressFlag.MAJOR_ROAD_CROSSING,
)


class PathStressEvent(NamedTuple):
    position: int  # Of the segment that the turn enters.
    flag: StressFlag


def list_stress_events(path: RoadPath) -> list[PathStressEvent]:
    flags = path.graph.turns.stress_flags[path.turns]
    for turn in path.two_step_u_turns:
        flags[turn] |= int(StressFlag.U_TURN)
    events: list[PathStressEvent] = []
    for turn in flags.nonzero()[0].tolist():
        for flag in _split_flags(flags.item(turn)):
            _add_event(path, events, PathStressEvent(turn + 1, _refine_flag(path, turn, flag)))
    return events


@cache
def _split_flags(flags: int) -> tuple[StressFlag, ...]:
    return tuple(flag for flag in StressFlag if flags & flag)


def _refine_flag(path: RoadPath, turn: int, flag: StressFlag) -> StressFlag:
    """Crossing one carriageway is part of a right turn when the turn is at the other."""
    if flag != StressFlag.MAJOR_ROAD_CROSSING:
        return flag
    for neighbor in (turn - 1, turn + 1):
        if (
            0 <= neighbor < len(path.turns)
            and path.lengths_m[max(turn, neighbor)] <= MAX_CROSSOVER_LENGTH_M
            and path.graph.turns.angle_deg[path.turns[neighbor]] >= MIN_TURN_ANGLE_DEG
        ):
            return StressFlag.RIGHT_TURN_ACROSS_TRAFFIC
    return flag


def _add_event(path: RoadPath, events: list[PathStressEvent], event: PathStressEvent) -> None:
    if events:
        previous = events[-1]
        gap_m = path.distances_m[event.position] - path.distances_m[previous.position]
        flags = (previous.flag, event.flag)
        if gap_m <= MAX_CROSSOVER_LENGTH_M and all(flag in CROSSING_FLAGS for flag in flags):
            events[-1] = previous._replace(flag=min(flags, key=CROSSING_FLAGS.index))
            return
    events.append(event)
