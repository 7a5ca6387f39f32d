"""Classifies the stress events of one turn."""

from app.road_data.codes import RoadRank, SegmentFlag, StressFlag
from app.road_data.junctions import MIN_TURN_ANGLE_DEG, Arm, Junction

MIN_FAST_ROAD_LIMIT_MPH = 50


def classify_stress(junction: Junction, source: Arm, target: Arm) -> int:
    """Return the turn's `StressFlag` bits."""
    flags = _classify_conflict(junction, source, target)
    if target.flags & SegmentFlag.SINGLE_TRACK and not source.flags & SegmentFlag.SINGLE_TRACK:
        flags |= StressFlag.SINGLE_TRACK_ROAD
    return flags


def _classify_conflict(junction: Junction, source: Arm, target: Arm) -> int:
    if junction.is_reversal(source, target):
        return StressFlag.U_TURN
    if junction.has_ring:
        is_entry = target.is_ring and not source.is_ring
        return StressFlag.MULTI_LANE_ROUNDABOUT if is_entry and _is_multi_lane(target) else 0
    if junction.is_signalled or junction.is_mini_roundabout:
        return 0
    if junction.find_merging_arm(source, target) and _is_fast_road(target):
        return StressFlag.SLIP_ROAD_MERGE
    if not junction.is_major:
        return 0
    is_right_turn = source.compute_angle_deg(target) >= MIN_TURN_ANGLE_DEG
    if junction.crosses_priority_road(source, target):
        if is_right_turn:
            return StressFlag.RIGHT_TURN_ACROSS_TRAFFIC
        return StressFlag.MAJOR_ROAD_CROSSING
    if is_right_turn and _crosses_priority_traffic(junction, source, target):
        return StressFlag.RIGHT_TURN_ACROSS_TRAFFIC
    return 0


def _crosses_priority_traffic(junction: Junction, source: Arm, target: Arm) -> bool:
    """Whether a right turn onto or off the priority road cuts across one of its lanes."""
    priority_arms = junction.priority_arms
    if (source in priority_arms) == (target in priority_arms):
        return False
    if target in priority_arms:
        return target.has_inbound or bool(junction.split_arms)
    angle_deg = source.compute_angle_deg(target)
    return any(
        arm.has_inbound and source.compute_angle_deg(arm) < angle_deg
        for arm in priority_arms
        if arm is not source
    )


def _is_multi_lane(ring: Arm) -> bool:
    return ring.lane_count >= 2 if ring.lane_count else ring.rank >= RoadRank.PRIMARY


def _is_fast_road(arm: Arm) -> bool:
    return arm.rank >= RoadRank.TRUNK or arm.limit_mph >= MIN_FAST_ROAD_LIMIT_MPH
