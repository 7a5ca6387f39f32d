"""Estimates how much longer each road takes in a peak period."""

from collections.abc import Mapping, Sequence

import numpy as np
from scipy.spatial import KDTree

from app.road_data.arrays import FloatArray
from app.road_data.codes import NodeFlag, RoadRank, SegmentFlag
from app.road_data.count_points import CountPoint
from app.road_data.geometry import convert_to_cartesian_m
from app.road_data.topology import Topology

# Peak delay as a fraction of the off-peak duration, indexed by RoadRank.
CLASS_DELAYS = np.array([0.0, 0.0, 0.0, 0.03, 0.06, 0.10, 0.12, 0.12])
BUILT_UP_MULTIPLIER = 2.0
MULTI_LANE_DELAY = 0.05
SIGNAL_DELAY_S = 10.0
MAX_DELAY = 1.0
# Daily flow per lane at which a counted road's peak delay reaches REFERENCE_DELAY.
REFERENCE_FLOW_PER_LANE = 12_000
REFERENCE_DELAY = 0.35
MOTORWAY_CAPACITY_RATIO = 1.7
MAX_COUNT_POINT_DISTANCE_M = 3_000


def estimate_congestion_factors(
    topology: Topology,
    durations_s: FloatArray,
    count_points: Sequence[CountPoint],
    text_ids: Mapping[str, int],
) -> FloatArray:
    """Return a factor of 1 or more for each edge, from a traffic count where there is one."""
    ranks, flags, lane_counts = (
        topology.attributes[name].max(axis=1) for name in ("rank", "flags", "lane_count")
    )
    delays = CLASS_DELAYS[ranks] * np.where(flags & SegmentFlag.BUILT_UP, BUILT_UP_MULTIPLIER, 1)
    delays += MULTI_LANE_DELAY * (lane_counts >= 2)
    delays += SIGNAL_DELAY_S * count_flagged_points(topology, NodeFlag.SIGNAL) / durations_s

    default_lane_counts = np.where(flags & SegmentFlag.DUAL_CARRIAGEWAY, 2, 1)
    # A count covers both directions.
    capacities = 2 * np.where(lane_counts, lane_counts, default_lane_counts).astype(np.float64)
    capacities *= np.where(ranks == RoadRank.MOTORWAY, MOTORWAY_CAPACITY_RATIO, 1)
    loads = _match_daily_flows(topology, count_points, text_ids) / capacities
    counted_delays = REFERENCE_DELAY * (loads / REFERENCE_FLOW_PER_LANE) ** 2
    return 1 + np.minimum(np.where(np.isnan(loads), delays, counted_delays), MAX_DELAY)


def count_flagged_points(topology: Topology, flag: NodeFlag) -> FloatArray:
    """Count each edge's points with `flag`. A node is shared with the next edge, so counts half."""
    counts = (topology.point_flags & flag != 0).astype(np.float64)
    counts[topology.get_end_points()] /= 2
    return np.add.reduceat(counts, topology.point_offsets[:-1])


def _match_daily_flows(
    topology: Topology, count_points: Sequence[CountPoint], text_ids: Mapping[str, int]
) -> FloatArray:
    """Return the flow at the nearest count point on the same numbered road, or NaN."""
    ref_ids = topology.attributes["ref_id"].max(axis=1)
    flows = np.full(len(ref_ids), np.nan)
    known_points = [point for point in count_points if point.road_ref in text_ids]
    if not known_points:
        return flows
    # A fourth coordinate puts different road numbers out of each other's reach.
    ref_scale_m = 2.0 * MAX_COUNT_POINT_DISTANCE_M
    point_positions = np.column_stack(
        (
            convert_to_cartesian_m(np.array([(point.lat, point.lng) for point in known_points])),
            [text_ids[point.road_ref] * ref_scale_m for point in known_points],
        )
    )
    edges = np.flatnonzero(ref_ids)
    midpoints = topology.interpolate_points(edges, topology.compute_lengths_m()[edges] / 2)
    _, nearest = KDTree(point_positions).query(
        np.column_stack((convert_to_cartesian_m(midpoints), ref_ids[edges] * ref_scale_m)),
        distance_upper_bound=MAX_COUNT_POINT_DISTANCE_M,
    )
    # A query with no neighbour returns the index one past the last point.
    flows[edges] = np.array([*(point.daily_flow for point in known_points), np.nan])[nearest]
    return flows
