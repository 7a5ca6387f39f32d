"""Whether the roads that a level needs exist near a point. It does not promise a loop."""

import numpy as np

from app.practice.levels import LEVELS, ExposureLevel
from app.practice.preferences import PREFERENCES
from app.practice.road_rules import find_permitted_segments, find_required_segments
from app.practice.schemas import LevelAvailability
from app.road_data.codes import NodeFlag, SegmentFlag
from app.road_data.geometry import IndexArray
from app.road_data.graph import RoadGraph
from app.road_data.spatial_index import find_nearby_segments

# Less than this cannot make even the shortest loop.
MIN_PERMITTED_ROAD_M = 1_000


def list_availability(graph: RoadGraph, lat: float, lng: float) -> list[LevelAvailability]:
    availability = []
    for number, level in LEVELS.items():
        segments = find_nearby_segments(graph, lat, lng, PREFERENCES[number].search_radius_m)
        has_roads = has_required_roads(graph, level, segments)
        availability.append(LevelAvailability(level=number, has_roads_nearby=has_roads))
    return availability


def has_required_roads(graph: RoadGraph, level: ExposureLevel, segments: IndexArray) -> bool:
    """A loop stays in one strongly connected component, so one component must have them all."""
    table = graph.segments
    segments = segments[find_permitted_segments(graph, level, segments)]
    _, components = np.unique(graph.components.label[segments], return_inverse=True)
    flags = table.flags[segments]
    # A two-way road is two segments, and a loop drives one of them.
    lengths_m = table.length_m[segments] * np.where(flags & SegmentFlag.ONE_WAY, 1, 0.5)
    required_m = lengths_m * find_required_segments(graph, level, segments)
    is_roundabout = (flags & SegmentFlag.ROUNDABOUT != 0) | (
        graph.nodes.flags[table.to_node[segments]] & NodeFlag.MINI_ROUNDABOUT != 0
    )
    return bool(
        np.any(
            (np.bincount(components, lengths_m) >= MIN_PERMITTED_ROAD_M)
            & (np.bincount(components, required_m) >= level.required_road_m)
            & (np.bincount(components, is_roundabout) >= min(level.min_roundabouts, 1))
        )
    )
