"""Quantities that add up along a path, so that every candidate loop is measured at once."""

from enum import IntEnum

import numpy as np

from app.geo import Point
from app.practice.levels import ExposureLevel, RequiredRoad
from app.practice.preferences import compute_arc_weights_s, find_maneuvers
from app.practice.road_rules import find_required_segments
from app.practice.search_graph import SearchGraph
from app.road_data.arrays import FloatArray
from app.road_data.codes import DirectionCode, ManeuverCode
from app.road_data.geometry import compute_displacements_m

ROUNDABOUT_MANEUVERS = (ManeuverCode.ROUNDABOUT, ManeuverCode.MINI_ROUNDABOUT)


class Feature(IntEnum):
    """The columns of a feature array."""

    DURATION_S = 0
    PEAK_DURATION_S = 1
    WEIGHT_S = 2
    LENGTH_M = 3
    SIGNED_AREA_M2 = 4  # A term of the shoelace formula, so a loop's sum is the enclosed area.
    ROUNDABOUT_COUNT = 5
    TURN_COUNT = 6
    REQUIRED_ROAD_M = 7
    MOTORWAY_EXIT_COUNT = 8
    REPEATED_M = 9


def compute_arc_features(
    search_graph: SearchGraph, level: ExposureLevel, origin: Point
) -> FloatArray:
    """Return a row for each turn together with the segment that it enters."""
    graph, turns, segments = search_graph.graph, search_graph.arc_turns, search_graph.arc_segments
    table, maneuvers = graph.segments, graph.turns.maneuver[turns]
    durations_s, turn_durations_s = table.duration_s[segments], graph.turns.duration_s[turns]
    lengths_m = table.length_m[segments]
    is_turn = np.abs(graph.turns.direction[turns]) >= DirectionCode.RIGHT
    columns = {
        Feature.DURATION_S: durations_s + turn_durations_s,
        Feature.PEAK_DURATION_S: durations_s * table.congestion_factor[segments] + turn_durations_s,
        Feature.WEIGHT_S: compute_arc_weights_s(search_graph, level),
        Feature.LENGTH_M: lengths_m,
        Feature.SIGNED_AREA_M2: _compute_signed_areas_m2(search_graph, origin),
        Feature.ROUNDABOUT_COUNT: np.isin(maneuvers, ROUNDABOUT_MANEUVERS),
        Feature.TURN_COUNT: is_turn & find_maneuvers(graph, turns),
        Feature.REQUIRED_ROAD_M: lengths_m * find_required_segments(graph, level, segments),
        Feature.MOTORWAY_EXIT_COUNT: maneuvers == ManeuverCode.MOTORWAY_EXIT,
        Feature.REPEATED_M: np.zeros(len(turns)),
    }
    return np.column_stack([columns[feature] for feature in Feature])


def compute_shortfalls(features: FloatArray, level: ExposureLevel) -> FloatArray:
    """Return for each row the sum of the missing fractions of what `level` must include."""
    minimums = {
        Feature.ROUNDABOUT_COUNT: level.min_roundabouts,
        Feature.TURN_COUNT: level.min_turns,
        Feature.REQUIRED_ROAD_M: level.required_road_m,
        Feature.MOTORWAY_EXIT_COUNT: int(level.required_road == RequiredRoad.MOTORWAY),
    }
    shortfalls = np.zeros(len(features))
    for feature, minimum in minimums.items():
        if minimum > 0:
            shortfalls += np.maximum(1 - features[:, feature] / minimum, 0)
    return shortfalls


def _compute_signed_areas_m2(search_graph: SearchGraph, origin: Point) -> FloatArray:
    graph, segments = search_graph.graph, search_graph.arc_segments
    edges, offsets = graph.segments.edge[segments], graph.edges.point_offsets
    center = np.array([origin.lat, origin.lng])
    (first_north_m, first_east_m), (last_north_m, last_east_m) = (
        compute_displacements_m(center, graph.edges.coordinates[points])
        for points in (offsets[edges], offsets[edges + 1] - 1)
    )
    areas_m2 = (first_east_m * last_north_m - last_east_m * first_north_m) / 2
    return np.where(graph.segments.is_forward[segments], areas_m2, -areas_m2)
