"""Decides whether one turn is announced, and as what."""

from app.road_data.codes import DirectionCode, ManeuverCode, RoadRank
from app.road_data.junctions import MAX_MERGE_ANGLE_DEG, MIN_TURN_ANGLE_DEG, Arm, Junction

type Maneuver = tuple[ManeuverCode, DirectionCode]

NO_MANEUVER: Maneuver = (ManeuverCode.NONE, DirectionCode.STRAIGHT)
MAX_STRAIGHT_ANGLE_DEG = 20
MAX_SLIGHT_ANGLE_DEG = 45
MIN_SHARP_ANGLE_DEG = 135
# A branch this much further from straight ahead is not mistaken for the road ahead.
MIN_DISTINCT_ANGLE_DEG = 25


def classify_direction(angle_deg: float) -> DirectionCode:
    thresholds_deg = (MAX_STRAIGHT_ANGLE_DEG, MAX_SLIGHT_ANGLE_DEG, MIN_SHARP_ANGLE_DEG)
    magnitude = sum(abs(angle_deg) > threshold_deg for threshold_deg in thresholds_deg)
    return DirectionCode(magnitude if angle_deg > 0 else -magnitude)


def classify_maneuver(junction: Junction, source: Arm, target: Arm) -> Maneuver:
    direction = classify_direction(source.compute_angle_deg(target))
    if junction.is_mini_roundabout and len(junction.arms) > 1:
        return ManeuverCode.MINI_ROUNDABOUT, direction
    if source.is_ring:
        return NO_MANEUVER if target.is_ring else (ManeuverCode.ROUNDABOUT_EXIT, DirectionCode.LEFT)
    if junction.has_ring:
        return ManeuverCode.ROUNDABOUT, direction
    if junction.is_reversal(source, target):
        return ManeuverCode.U_TURN, DirectionCode.U_TURN
    return _classify_slip_road(junction, source, target) or _classify_turn(junction, source, target)


def count_roundabout_exits(junction: Junction, source: Arm, target: Arm) -> int:
    """Count the exits that a clockwise sweep from `source` passes, and `target` if it is one."""
    if not (junction.has_ring or junction.is_mini_roundabout):
        return 0
    angle_deg = source.compute_angle_deg(target)
    passed_count = sum(
        arm.has_outbound and not arm.is_ring and source.compute_angle_deg(arm) < angle_deg
        for arm in junction.list_other_arms(source, target)
    )
    return passed_count + (not target.is_ring)


def _classify_slip_road(junction: Junction, source: Arm, target: Arm) -> Maneuver | None:
    angle_deg = source.compute_angle_deg(target)
    is_from_motorway, is_to_motorway = (arm.rank == RoadRank.MOTORWAY for arm in (source, target))
    branches = [arm for arm in junction.list_other_arms(source, target) if arm.has_outbound]
    side = _get_side(source, target, branches)
    if is_to_motorway and not is_from_motorway:
        is_turn = abs(angle_deg) > MAX_SLIGHT_ANGLE_DEG
        return ManeuverCode.MOTORWAY_JOIN, classify_direction(angle_deg) if is_turn else side
    if is_from_motorway and not source.is_link and (target.is_link or not is_to_motorway):
        if branches and abs(angle_deg) <= 90:
            return ManeuverCode.MOTORWAY_EXIT, side
        return None
    if main_line := junction.find_merging_arm(source, target):
        is_on_right = source.compute_angle_deg(main_line) > 0
        merge_side = DirectionCode.SLIGHT_RIGHT if is_on_right else DirectionCode.SLIGHT_LEFT
        return ManeuverCode.MERGE, merge_side
    if is_to_motorway and source.is_link and not target.is_link and not branches:
        return ManeuverCode.MERGE, DirectionCode.STRAIGHT
    is_slip_road = target.is_link and target.is_one_way and not source.is_link
    has_main_line = any(not arm.is_link for arm in branches) and source in junction.priority_arms
    if is_slip_road and has_main_line and abs(angle_deg) <= MAX_MERGE_ANGLE_DEG:
        return ManeuverCode.SLIP_ROAD, side
    return None


def _classify_turn(junction: Junction, source: Arm, target: Arm) -> Maneuver:
    others = junction.list_other_arms(source, target)
    if not others or (source in junction.split_arms and target in junction.split_arms):
        return NO_MANEUVER
    angle_deg = source.compute_angle_deg(target)
    direction = classify_direction(angle_deg)
    is_through = source in junction.priority_arms and target in junction.priority_arms
    is_ahead = abs(angle_deg) < MIN_TURN_ANGLE_DEG
    if is_ahead and junction.is_major and junction.crosses_priority_road(source, target):
        return ManeuverCode.TURN, DirectionCode.STRAIGHT

    # Driveways and car parks are not a choice for a driver who stays on the street.
    is_on_street = min(source.rank, target.rank) > RoadRank.SERVICE
    streets = [arm for arm in others if arm.rank > RoadRank.SERVICE or not is_on_street]
    if not streets:
        return NO_MANEUVER
    ambiguous_arms = [
        arm for arm in streets if _is_ambiguous_branch(source, target, arm, is_through)
    ]
    if is_ahead:
        if ambiguous_arms:
            return ManeuverCode.FORK, _get_side(source, target, ambiguous_arms)
        if not junction.is_major or is_through:
            return NO_MANEUVER
        if source.importance < target.importance:
            return ManeuverCode.TURN, direction
        # Carrying straight on leaves the main road where that bends away.
        main_road = [arm for arm in streets if arm in junction.priority_arms and arm.has_outbound]
        if main_road and source.importance > target.importance:
            return ManeuverCode.FORK, _get_side(source, target, main_road)
        return NO_MANEUVER
    is_dominant = is_through and all(arm.importance < target.importance for arm in streets)
    if is_dominant and not ambiguous_arms and abs(angle_deg) <= MAX_MERGE_ANGLE_DEG:
        return NO_MANEUVER
    is_end_of_road = all(
        abs(source.compute_angle_deg(arm)) > MAX_SLIGHT_ANGLE_DEG for arm in (target, *others)
    ) and any(source.compute_angle_deg(arm) * angle_deg < 0 for arm in streets)
    if is_end_of_road and not is_dominant:
        return ManeuverCode.END_OF_ROAD, direction
    return ManeuverCode.TURN, direction


def _is_ambiguous_branch(source: Arm, target: Arm, branch: Arm, is_through: bool) -> bool:
    """Whether a driver who is told nothing could take `branch` for the road ahead."""
    branch_angle_deg = abs(source.compute_angle_deg(branch))
    if not branch.has_outbound or branch_angle_deg > MAX_MERGE_ANGLE_DEG:
        return False
    extra_angle_deg = branch_angle_deg - abs(source.compute_angle_deg(target))
    is_lesser_road = branch.importance < target.importance or (
        source.is_same_road(target) and not source.is_same_road(branch) and not source.is_one_way
    )
    if is_through and is_lesser_road:
        return extra_angle_deg < -MIN_DISTINCT_ANGLE_DEG and not branch.is_link
    return extra_angle_deg < MIN_DISTINCT_ANGLE_DEG or branch.rank > target.rank


def _get_side(source: Arm, target: Arm, branches: list[Arm]) -> DirectionCode:
    """Return the side on which `target` lies relative to the straightest of `branches`."""
    if not branches:
        return DirectionCode.STRAIGHT
    branch_angle_deg = min((source.compute_angle_deg(arm) for arm in branches), key=abs)
    is_left = source.compute_angle_deg(target) < branch_angle_deg
    return DirectionCode.SLIGHT_LEFT if is_left else DirectionCode.SLIGHT_RIGHT
