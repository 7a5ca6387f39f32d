"""Whether the roads that a level needs exist near a point. It does not promise a loop."""

import numpy as np

from app.practice.levels import LEVELS, ExposureLevel
from app.practice.preferences import PREFERENCES
from app.practice.road_rules import find_permitted_segments, find_required_segments
from app.practice.schemas import LevelAvailability
from app.road_data.codes import NodeFlag, SegmentFlag
from app.road_data.graph import RoadGraph
from app.road_data.spatial_index import find_nearby_segments

# The shortest loop, of level 1, at 20 mph.
MIN_PERMITTED_ROAD_M = 2_500


def list_availability(graph: RoadGraph, lat: float, lng: float) -> list[LevelAvailability]:
    return [
        LevelAvailability(level=number, has_roads_nearby=_has_roads(graph, level, lat, lng))
        for number, level in LEVELS.items()
    ]


def _has_roads(graph: RoadGraph, level: ExposureLevel, lat: float, lng: float) -> bool:
    table = graph.segments
    segments = find_nearby_segments(graph, lat, lng, PREFERENCES[level.level].search_radius_m)
    segments = segments[find_permitted_segments(graph, level, segments)]
    # Each direction of a road is a segment of its own, so one direction has half the length.
    lengths_m = table.length_m[segments] / 2
    required_m = lengths_m[find_required_segments(graph, level, segments)].sum()
    has_roundabout = np.any(table.flags[segments] & SegmentFlag.ROUNDABOUT) or np.any(
        graph.nodes.flags[table.to_node[segments]] & NodeFlag.MINI_ROUNDABOUT
    )
    return bool(
        lengths_m.sum() >= MIN_PERMITTED_ROAD_M
        and required_m >= level.required_road_m
        and (has_roundabout or level.min_roundabouts == 0)
    )
