"""The integer codes that the road graph's arrays hold.

Bit masks are `IntEnum`, not `IntFlag`, because `IntFlag` operators run in Python and the import
applies them to every turn.
"""

from enum import IntEnum


class RoadRank(IntEnum):
    """The road class, ordered by importance. Names match `RoadClass`."""

    SERVICE = 0
    RESIDENTIAL = 1
    UNCLASSIFIED = 2
    TERTIARY = 3
    SECONDARY = 4
    PRIMARY = 5
    TRUNK = 6
    MOTORWAY = 7


class SegmentFlag(IntEnum):
    LINK = 1 << 0
    ONE_WAY = 1 << 1
    ROUNDABOUT = 1 << 2
    SINGLE_TRACK = 1 << 3
    DUAL_CARRIAGEWAY = 1 << 4
    LIT = 1 << 5
    BUILT_UP = 1 << 6
    UNPAVED = 1 << 7
    PRIVATE = 1 << 8  # Includes access for residents or customers only, and timed closures.
    FORD = 1 << 9
    DRIVEWAY = 1 << 10  # Includes parking aisles, alleys and drive-throughs.


class NodeFlag(IntEnum):
    SIGNAL = 1 << 0
    MINI_ROUNDABOUT = 1 << 1
    BARRIER = 1 << 2
    GIVE_WAY = 1 << 3
    GATE = 1 << 4
    PRIVATE = 1 << 5
    FORD = 1 << 6


class StressFlag(IntEnum):
    """Names match `StressEventType`. One turn can carry several."""

    RIGHT_TURN_ACROSS_TRAFFIC = 1 << 0
    MAJOR_ROAD_CROSSING = 1 << 1
    MULTI_LANE_ROUNDABOUT = 1 << 2
    SLIP_ROAD_MERGE = 1 << 3
    SINGLE_TRACK_ROAD = 1 << 4
    U_TURN = 1 << 5


class ManeuverCode(IntEnum):
    """What a turn is announced as. Names match `ManeuverType`, apart from the first two."""

    NONE = 0
    ROUNDABOUT_EXIT = 1
    TURN = 2
    END_OF_ROAD = 3
    FORK = 4
    ROUNDABOUT = 5
    MINI_ROUNDABOUT = 6
    SLIP_ROAD = 7
    MERGE = 8
    MOTORWAY_JOIN = 9
    MOTORWAY_EXIT = 10
    U_TURN = 11


class DirectionCode(IntEnum):
    """Names match `TurnDirection`. Negative is left."""

    SHARP_LEFT = -3
    LEFT = -2
    SLIGHT_LEFT = -1
    STRAIGHT = 0
    SLIGHT_RIGHT = 1
    RIGHT = 2
    SHARP_RIGHT = 3
    U_TURN = 4


NO_SEGMENT = -1
NO_TEXT = 0
