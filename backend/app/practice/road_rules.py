"""Which roads and turns a level permits, and which roads it must include."""

import numpy as np

from app.practice.levels import ExposureLevel, RequiredRoad
from app.road_data.arrays import BoolArray, IndexArray
from app.road_data.codes import NodeFlag, RoadRank, SegmentFlag, StressFlag
from app.road_data.graph import RoadGraph

EXCLUDED_SEGMENT_FLAGS = (
    SegmentFlag.SINGLE_TRACK
    | SegmentFlag.FORD
    | SegmentFlag.UNPAVED
    | SegmentFlag.PRIVATE
    | SegmentFlag.DRIVEWAY
)
EXCLUDED_NODE_FLAGS = NodeFlag.FORD | NodeFlag.GATE | NodeFlag.PRIVATE
ASSUMED_URBAN_LIMIT_MPH = 30
ASSUMED_RURAL_LIMIT_MPH = 60
MIN_MAJOR_ROAD_LIMIT_MPH = 40
MIN_FAST_DUAL_CARRIAGEWAY_LIMIT_MPH = 50


def estimate_limits_mph(graph: RoadGraph, segments: IndexArray) -> IndexArray:
    """Return the mapped limit, or an assumed one. An assumed limit is never shown to a driver."""
    table = graph.segments
    is_urban = (table.rank[segments] == RoadRank.RESIDENTIAL) | (
        table.flags[segments] & (SegmentFlag.LIT | SegmentFlag.BUILT_UP) != 0
    )
    assumed_mph = np.where(is_urban, ASSUMED_URBAN_LIMIT_MPH, ASSUMED_RURAL_LIMIT_MPH)
    mapped_mph = table.limit_mph[segments]
    return np.where(mapped_mph > 0, mapped_mph, assumed_mph)


def find_permitted_segments(
    graph: RoadGraph, level: ExposureLevel, segments: IndexArray
) -> BoolArray:
    is_permitted: BoolArray = graph.segments.rank[segments] > RoadRank.SERVICE
    is_permitted &= graph.segments.flags[segments] & EXCLUDED_SEGMENT_FLAGS == 0
    is_permitted &= estimate_limits_mph(graph, segments) <= level.max_limit_mph
    if not level.allow_dual_carriageway:
        is_permitted &= graph.segments.flags[segments] & SegmentFlag.DUAL_CARRIAGEWAY == 0
    if not level.allow_motorway:
        is_permitted &= graph.segments.rank[segments] != RoadRank.MOTORWAY
    return is_permitted


def find_permitted_turns(graph: RoadGraph, level: ExposureLevel, turns: IndexArray) -> BoolArray:
    excluded_flags = int(StressFlag.U_TURN)
    if not level.allow_multi_lane_roundabout:
        excluded_flags |= StressFlag.MULTI_LANE_ROUNDABOUT
    nodes = graph.segments.to_node[graph.turns.from_segment[turns]]
    is_permitted: BoolArray = (graph.turns.stress_flags[turns] & excluded_flags == 0) & (
        graph.nodes.flags[nodes] & EXCLUDED_NODE_FLAGS == 0
    )
    return is_permitted


def find_required_segments(
    graph: RoadGraph, level: ExposureLevel, segments: IndexArray
) -> BoolArray:
    """Return which segments count towards `level.required_road_m`."""
    ranks, flags = graph.segments.rank[segments], graph.segments.flags[segments]
    # An assumed 60 mph is an upper estimate, so on a minor road only a mapped limit counts.
    limits_mph = np.where(
        ranks >= RoadRank.SECONDARY,
        estimate_limits_mph(graph, segments),
        graph.segments.limit_mph[segments],
    )
    is_required: BoolArray
    match level.required_road:
        case RequiredRoad.MAJOR_ROAD:
            is_required = (ranks >= RoadRank.PRIMARY) | (limits_mph >= MIN_MAJOR_ROAD_LIMIT_MPH)
        case RequiredRoad.FAST_DUAL_CARRIAGEWAY:
            is_required = (flags & SegmentFlag.DUAL_CARRIAGEWAY != 0) & (
                limits_mph >= MIN_FAST_DUAL_CARRIAGEWAY_LIMIT_MPH
            )
        case RequiredRoad.MOTORWAY:
            is_required = ranks == RoadRank.MOTORWAY
        case None:
            is_required = np.zeros(len(segments), dtype=np.bool_)
    return is_required
