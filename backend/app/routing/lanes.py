"""Lane guidance from the mapped `turn:lanes` arrows, and from nothing else."""

from app.road_data.codes import DirectionCode
from app.routing.schemas import Lane, TurnDirection

ARROW_DIRECTIONS = {
    "sharp_left": DirectionCode.SHARP_LEFT,
    "left": DirectionCode.LEFT,
    "slight_left": DirectionCode.SLIGHT_LEFT,
    "slight_right": DirectionCode.SLIGHT_RIGHT,
    "right": DirectionCode.RIGHT,
    "sharp_right": DirectionCode.SHARP_RIGHT,
    "reverse": DirectionCode.U_TURN,
}
TURN_DIRECTIONS = {code: TurnDirection[code.name] for code in DirectionCode}


def build_lanes(turn_lanes: str | None, direction: DirectionCode) -> list[Lane]:
    """Return no lanes unless the arrows show which of them make the manoeuvre."""
    if turn_lanes is None:
        return []
    # An unmarked or merging lane goes straight on.
    lanes = [
        sorted({ARROW_DIRECTIONS.get(a.strip(), DirectionCode.STRAIGHT) for a in lane.split(";")})
        for lane in turn_lanes.split("|")
    ]
    arrow = _match_arrow({arrow for lane in lanes for arrow in lane}, direction)
    if arrow is None:
        return []
    return [
        Lane(indications=[TURN_DIRECTIONS[code] for code in lane], is_valid=arrow in lane)
        for lane in lanes
    ]


def _match_arrow(arrows: set[DirectionCode], direction: DirectionCode) -> DirectionCode | None:
    if direction in arrows:
        return direction
    same_side_arrows = sorted(arrow for arrow in arrows if arrow * direction > 0)
    if same_side_arrows:
        return min(same_side_arrows, key=lambda arrow: abs(arrow - direction))
    # At a fork, the arrows may show one branch as straight on and the other as a turn.
    has_opposite_arrow = any(arrow * direction < 0 for arrow in arrows)
    if abs(direction) == 1 and has_opposite_arrow and DirectionCode.STRAIGHT in arrows:
        return DirectionCode.STRAIGHT
    return None
