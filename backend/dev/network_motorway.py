"""The fictional M99: two carriageways, three grade-separated junctions and a services area."""

from collections.abc import Sequence
from dataclasses import dataclass
from itertools import pairwise

from dev.network_builder import (
    NetworkBuilder,
    Position,
    build_curve,
    find_nearest_index,
    offset_to_left,
)


@dataclass(frozen=True)
class MotorwayJunction:
    number: int
    center: Position
    destination: str
    destination_ref: str


JUNCTION_1 = MotorwayJunction(1, (600, 2800), "Alderwick", "A997")
JUNCTION_2 = MotorwayJunction(2, (7000, 2900), "Brackenford;Dunmere", "A996")
JUNCTION_3 = MotorwayJunction(3, (26500, 2700), "Cresthaven", "A995")
JUNCTIONS = (JUNCTION_1, JUNCTION_2, JUNCTION_3)
WEST_TERMINUS = (-2600, 3600)
EAST_TERMINUS = (29000, 2200)
SERVICES_NAME = "Larkfield Services"

CENTER_LINE = build_curve(
    WEST_TERMINUS,
    (-1200, 3000),
    JUNCTION_1.center,
    (3600, 3300),
    JUNCTION_2.center,
    (11000, 3500),
    (16000, 4300),
    (21000, 3400),
    JUNCTION_3.center,
    EAST_TERMINUS,
)
CARRIAGEWAY_OFFSET_M = 10
RING_RADIUS_M = 80
# Lengths along the carriageway, in vertices of about 30 m.
SLIP_VERTEX_COUNT = 18
EXIT_APPROACH_VERTEX_COUNT = 10
SERVICES_VERTEX_COUNT = 4

SERVICES_INDEX = find_nearest_index(CENTER_LINE, (16000, 4300))
SERVICES_POSITION = offset_to_left(CENTER_LINE, 125)[SERVICES_INDEX]

MOTORWAY_TAGS = {
    "highway": "motorway",
    "ref": "M99",
    "oneway": "yes",
    "lanes": "3",
    "maxspeed": "70 mph",
}
SLIP_TAGS = {"highway": "motorway_link", "oneway": "yes", "lanes": "1", "maxspeed": "70 mph"}


def add_motorway(builder: NetworkBuilder) -> None:
    ring_tags = {"highway": "primary", "lanes": "2", "maxspeed": "40 mph"}
    for terminus in (WEST_TERMINUS, EAST_TERMINUS):
        builder.add_roundabout(terminus, 40, ring_tags)
    for junction in JUNCTIONS:
        builder.add_roundabout(junction.center, RING_RADIUS_M, ring_tags | {"layer": "1"})

    eastbound = offset_to_left(CENTER_LINE, CARRIAGEWAY_OFFSET_M)
    westbound = offset_to_left(CENTER_LINE[::-1], CARRIAGEWAY_OFFSET_M)
    _add_carriageway(builder, eastbound, "The East;Cresthaven")
    _add_carriageway(builder, westbound, "The West;Westhaven")
    _add_services(builder, eastbound)


def _add_carriageway(
    builder: NetworkBuilder, carriageway: Sequence[Position], destination: str
) -> None:
    approach_start_indexes = set()
    split_indexes = {0, len(carriageway) - 1}
    for junction in JUNCTIONS:
        index = find_nearest_index(carriageway, junction.center)
        exit_index = index - SLIP_VERTEX_COUNT
        approach_start_indexes.add(exit_index - EXIT_APPROACH_VERTEX_COUNT)
        split_indexes |= {exit_index, index + SLIP_VERTEX_COUNT}
        builder.add_node(
            carriageway[exit_index], {"highway": "motorway_junction", "ref": str(junction.number)}
        )
        builder.add_road(
            _build_slip_road(carriageway, exit_index, index, 45),
            SLIP_TAGS
            | {
                "lanes": "2",
                "turn:lanes": "left|through;right",
                "destination": junction.destination,
                "destination:ref": junction.destination_ref,
            },
        )
        builder.add_road(
            _build_slip_road(carriageway, index + SLIP_VERTEX_COUNT, index, 45)[::-1],
            SLIP_TAGS | {"destination": destination, "destination:ref": "M99"},
        )

    exit_lane_tags = {"turn:lanes": "slight_left;through|through|through"}
    for start, end in pairwise(sorted(split_indexes | approach_start_indexes)):
        lane_tags = exit_lane_tags if start in approach_start_indexes else {}
        builder.add_road(carriageway[start : end + 1], MOTORWAY_TAGS | lane_tags)


def _add_services(builder: NetworkBuilder, eastbound: Sequence[Position]) -> None:
    entrance_index = SERVICES_INDEX - SERVICES_VERTEX_COUNT
    exit_index = SERVICES_INDEX + SERVICES_VERTEX_COUNT
    off_slip = _build_slip_road(eastbound, entrance_index - SLIP_VERTEX_COUNT, entrance_index, 90)
    on_slip = _build_slip_road(eastbound, exit_index + SLIP_VERTEX_COUNT, exit_index, 90)[::-1]
    builder.add_node(
        off_slip[0], {"highway": "motorway_junction", "name": SERVICES_NAME, "noref": "yes"}
    )
    builder.add_road(off_slip, SLIP_TAGS | {"destination": SERVICES_NAME})
    builder.add_road(
        build_curve(off_slip[-1], offset_to_left(eastbound, 100)[SERVICES_INDEX], on_slip[0]),
        {"highway": "service", "oneway": "yes", "maxspeed": "20 mph"},
    )
    builder.add_road(on_slip, SLIP_TAGS | {"destination:ref": "M99"})
    builder.add_node(SERVICES_POSITION, {"highway": "services", "name": SERVICES_NAME})


def _build_slip_road(
    carriageway: Sequence[Position], start_index: int, end_index: int, end_offset_m: float
) -> list[Position]:
    """Return a curve that leaves `carriageway` at `start_index` and ends to its left."""
    return build_curve(
        carriageway[start_index],
        offset_to_left(carriageway, end_offset_m * 0.6)[(start_index + end_index) // 2],
        offset_to_left(carriageway, end_offset_m)[end_index],
    )
