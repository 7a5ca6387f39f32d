"""Builds the API's complete `Route` along a path."""

from collections.abc import Iterator
from datetime import datetime, timedelta
from itertools import pairwise

from app.geo import Point
from app.road_data.arrays import BoolArray, IndexArray
from app.routing.line import Line, trace_line
from app.routing.path import RoadPath
from app.routing.polyline import encode_polyline
from app.routing.schemas import (
    ManeuverType,
    MotorwaySegment,
    Route,
    SpeedLimit,
    StressEvent,
    StressEventType,
)
from app.routing.steps import build_steps, get_road_label
from app.routing.stress_events import list_stress_events
from app.routing.traffic import is_peak_period

# A merge finishes a manoeuvre that its slip road has already counted.
NON_JUNCTION_MANEUVERS = (ManeuverType.DEPART, ManeuverType.ARRIVE, ManeuverType.MERGE)


def build_route(
    path: RoadPath, departure_time: datetime, destination: Point | None = None
) -> Route:
    """`destination` is the point that the driver asked for, and gives the side of arrival."""
    is_peak = is_peak_period(departure_time)
    line = trace_line(path)
    times_s = [0.0, *path.get_durations_s(is_peak_period=is_peak).cumsum().tolist()]
    steps = build_steps(path, line, times_s, destination)
    roundabout_count = sum(step.roundabout is not None for step in steps)
    maneuver_count = sum(step.maneuver not in NON_JUNCTION_MANEUVERS for step in steps)
    limits_mph = path.graph.segments.limit_mph[path.segments]
    return Route(
        polyline=encode_polyline(line.coordinates),
        distance_m=round(path.distances_m[-1]),
        duration_s=round(times_s[-1]),
        eta=departure_time + timedelta(seconds=round(times_s[-1])),
        steps=steps,
        motorway_segments=[
            MotorwaySegment(start_idx=start_idx, end_idx=end_idx)
            for start_idx, end_idx, _ in _iterate_runs(path.is_motorway, line)
        ],
        motorway_m=round(float(path.lengths_m.dot(path.is_motorway))),
        junction_count=maneuver_count - roundabout_count,
        roundabout_count=roundabout_count,
        speed_limits=[
            SpeedLimit(start_idx=start_idx, end_idx=end_idx, limit_mph=limit_mph)
            for start_idx, end_idx, limit_mph in _iterate_runs(limits_mph, line)
        ],
        stress_events=[
            StressEvent(
                type=StressEventType[flag.name],
                location=line.get_location(position),
                polyline_idx=line.indexes[position],
                road_name=_get_spoken_name(path, position),
            )
            for position, flag in list_stress_events(path)
        ],
        is_peak_period=is_peak,
    )


def _iterate_runs(values: IndexArray | BoolArray, line: Line) -> Iterator[tuple[int, int, int]]:
    """Yield the polyline range and value of each run of equal, non-zero per-segment values."""
    changes = (values[1:] != values[:-1]).nonzero()[0] + 1
    for start, end in pairwise([0, *changes.tolist(), len(values)]):
        if (value := values.item(start)) and line.indexes[start] < line.indexes[end]:
            yield line.indexes[start], line.indexes[end], value


def _get_spoken_name(path: RoadPath, position: int) -> str | None:
    road_name, road_ref = get_road_label(path, position, len(path.segments))
    return road_name or road_ref
