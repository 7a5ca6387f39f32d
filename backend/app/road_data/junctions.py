"""The layout of one junction: its arms, and which two of them form the priority road."""

from dataclasses import dataclass
from itertools import combinations

from app.road_data.codes import NO_SEGMENT, NO_TEXT, NodeFlag, RoadRank, SegmentFlag
from app.road_data.geometry import normalize_angle_deg

MIN_TURN_ANGLE_DEG = 40
MAX_MERGE_ANGLE_DEG = 60
MIN_U_TURN_ANGLE_DEG = 150
MAX_SPLIT_ANGLE_DEG = 100


@dataclass(slots=True, eq=False)
class Arm:
    """One road at a junction. Its bearing points away from the junction."""

    bearing_deg: float
    inbound_segment: int
    outbound_segment: int
    rank: int
    flags: int
    limit_mph: int
    lane_count: int
    name_id: int
    ref_id: int
    has_give_way: bool

    @property
    def has_inbound(self) -> bool:
        return self.inbound_segment != NO_SEGMENT

    @property
    def has_outbound(self) -> bool:
        return self.outbound_segment != NO_SEGMENT

    @property
    def is_one_way(self) -> bool:
        return bool(self.flags & SegmentFlag.ONE_WAY)

    @property
    def is_link(self) -> bool:
        return bool(self.flags & SegmentFlag.LINK)

    @property
    def is_ring(self) -> bool:
        return bool(self.flags & SegmentFlag.ROUNDABOUT)

    @property
    def importance(self) -> int:
        """Order roads by class. A slip road gives way to any classified road that it meets."""
        if self.is_link:
            return 2 * RoadRank.TERTIARY - 1
        # Drivers cannot tell an unclassified road from a residential one.
        return 2 * (RoadRank.RESIDENTIAL if self.rank == RoadRank.UNCLASSIFIED else self.rank)

    def is_same_road(self, other: "Arm") -> bool:
        if self.ref_id != NO_TEXT or other.ref_id != NO_TEXT:
            return self.ref_id == other.ref_id
        return self.name_id == other.name_id != NO_TEXT

    def compute_angle_deg(self, target: "Arm") -> float:
        """Return the turn from this arm into `target`. Negative is left; a reversal is 180."""
        return -normalize_angle_deg(self.bearing_deg + 180 - target.bearing_deg)


class Junction:
    def __init__(self, arms: list[Arm], node_flags: int) -> None:
        self.arms = arms
        self.is_signalled = bool(node_flags & NodeFlag.SIGNAL)
        self.is_barrier = bool(node_flags & NodeFlag.BARRIER)
        self.has_ring = any(arm.is_ring for arm in arms)
        self.is_mini_roundabout = bool(node_flags & NodeFlag.MINI_ROUNDABOUT) and not self.has_ring
        self.split_arms = _find_split_arms(arms)
        self.priority_arms = self.split_arms or _find_priority_arms(arms)
        self.is_major = min(arm.rank for arm in self.priority_arms) >= RoadRank.TERTIARY

    def list_other_arms(self, source: Arm, target: Arm) -> list[Arm]:
        return [arm for arm in self.arms if arm is not source and arm is not target]

    def is_reversal(self, source: Arm, target: Arm) -> bool:
        """Whether the turn goes back along the same road, or along its other carriageway."""
        if source is target:
            return True
        if not (source.is_one_way and target.is_one_way) or source.is_ring or target.is_ring:
            return False
        return (source in self.split_arms and target in self.split_arms) or (
            source.is_same_road(target)
            and abs(source.compute_angle_deg(target)) >= MIN_U_TURN_ANGLE_DEG
        )

    def crosses_priority_road(self, source: Arm, target: Arm) -> bool:
        """Whether the turn joins two side roads that lie on opposite sides of the priority road."""
        if source in self.priority_arms or target in self.priority_arms:
            return False
        angle_deg = source.compute_angle_deg(target)
        return len({source.compute_angle_deg(arm) < angle_deg for arm in self.priority_arms}) == 2

    def find_merging_arm(self, source: Arm, target: Arm) -> Arm | None:
        """Return the main line, if the turn is the end of a slip road that runs into it."""
        if not (source.is_link and source.is_one_way) or target.is_link or self.has_ring:
            return None
        if abs(source.compute_angle_deg(target)) > MAX_MERGE_ANGLE_DEG:
            return None
        main_lines = (
            arm
            for arm in self.list_other_arms(source, target)
            if arm.has_inbound
            and not arm.is_link
            and abs(arm.compute_angle_deg(target)) <= MAX_MERGE_ANGLE_DEG
        )
        return next(main_lines, None)


def _find_split_arms(arms: list[Arm]) -> tuple[Arm, ...]:
    """Find a two-way road that divides into two carriageways here, as at a traffic island."""
    one_way_arms = [arm for arm in arms if arm.is_one_way and not arm.is_ring]
    two_way_arms = [arm for arm in arms if not arm.is_one_way]
    if len(one_way_arms) != 2 or not two_way_arms:
        return ()
    first, second = one_way_arms
    stem = min(two_way_arms, key=lambda arm: abs(arm.compute_angle_deg(first)))
    is_split = (
        first.has_inbound != second.has_inbound
        and abs(normalize_angle_deg(first.bearing_deg - second.bearing_deg)) < MAX_SPLIT_ANGLE_DEG
        and all(abs(stem.compute_angle_deg(arm)) < MAX_MERGE_ANGLE_DEG for arm in one_way_arms)
        and first.rank == second.rank
        and all(arm.rank < first.rank for arm in two_way_arms if arm is not stem)
    )
    return (stem, first, second) if is_split else ()


def _find_priority_arms(arms: list[Arm]) -> tuple[Arm, ...]:
    if len(arms) <= 2:
        return tuple(arms)
    return max(combinations(arms, 2), key=lambda pair: _score_priority(*pair))


def _score_priority(first: Arm, second: Arm) -> tuple[float, ...]:
    """Rank a pair of arms as the through road. Earlier criteria decide first."""
    carries_traffic = (first.has_inbound and second.has_outbound) or (
        second.has_inbound and first.has_outbound
    )
    angle_deg = abs(first.compute_angle_deg(second))
    return (
        carries_traffic and angle_deg < MIN_U_TURN_ANGLE_DEG,
        min(first.rank, second.rank) > RoadRank.SERVICE,
        -(first.has_give_way + second.has_give_way),
        min(first.importance, second.importance),
        # A shared name outweighs a bend, but not a right-angle turn at a T-junction.
        60 * first.is_same_road(second) - angle_deg,
    )
