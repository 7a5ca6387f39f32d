"""Housing estates for the fictional test network: looped streets, mini-roundabouts and houses."""

import math
from collections.abc import Sequence
from dataclasses import dataclass

import shapely

from dev.network_builder import (
    NetworkBuilder,
    Position,
    build_curve,
    find_nearest_index,
    offset_to_left,
)

GRID_SIZE = 5
BLOCK_LENGTH_M = 150
HOUSE_SETBACK_M = 18
HOUSE_HALF_WIDTH_M = 5
JUNCTION_CLEARANCE_M = 25
MINI_ROUNDABOUT_CELLS = ((2, 1), (2, 3))
ROW_SUFFIXES = ("Road", "Crescent", "Avenue", "Drive", "Gardens")
# The rows that each north-south street spans. Short ones end at T-junctions.
COLUMN_ROW_RANGES = (range(5), range(3), range(5), range(2, 5), range(5))


@dataclass(frozen=True)
class Estate:
    south_west: Position
    street_stems: Sequence[str]
    """One word for each of the `GRID_SIZE` rows; the columns reuse them."""
    limit_mph: int
    town: str
    postcode_sector: str

    def get_junction(self, column: int, row: int) -> Position:
        phase = sum(self.south_west)
        return (
            self.south_west[0] + column * BLOCK_LENGTH_M + 28 * math.sin(row * 1.2 + phase),
            self.south_west[1] + row * BLOCK_LENGTH_M + 24 * math.sin(column * 1.1 - phase),
        )

    def get_row_junctions(self, row: int) -> list[Position]:
        return [self.get_junction(column, row) for column in range(GRID_SIZE)]


def add_estate(
    builder: NetworkBuilder, estate: Estate, main_roads: Sequence[Sequence[Position]]
) -> None:
    """Add `estate` with one entrance from each of `main_roads`."""
    tags = {"highway": "residential", "maxspeed": f"{estate.limit_mph} mph", "lit": "yes"}
    for row, (stem, suffix) in enumerate(zip(estate.street_stems, ROW_SUFFIXES, strict=True)):
        junctions = estate.get_row_junctions(row)
        name = f"{stem} {suffix}"
        street = builder.add_road(build_curve(*junctions), tags | {"name": name})
        address_tags = {
            "addr:street": name,
            "addr:city": estate.town,
            "addr:postcode": f"{estate.postcode_sector}A{'ABDEF'[row]}",
        }
        _add_houses(builder, street, junctions, address_tags)

    for column, (stem, rows) in enumerate(zip(estate.street_stems, COLUMN_ROW_RANGES, strict=True)):
        junctions = [estate.get_junction(column, row) for row in rows]
        builder.add_road(build_curve(*junctions), tags | {"name": f"{stem} Way"})

    for cell in MINI_ROUNDABOUT_CELLS:
        builder.add_node(
            estate.get_junction(*cell), {"highway": "mini_roundabout", "direction": "clockwise"}
        )

    edge_midpoints = [estate.get_junction(*cell) for cell in ((2, 0), (0, 2), (4, 2), (2, 4))]
    for stem, main_road in zip(estate.street_stems, main_roads, strict=False):
        junction = main_road[find_nearest_index(main_road, estate.get_junction(2, 2))]
        entrance = edge_midpoints[find_nearest_index(edge_midpoints, junction)]
        builder.add_road(build_curve(junction, entrance), tags | {"name": f"{stem} Approach"})


def _add_houses(
    builder: NetworkBuilder,
    street: Sequence[Position],
    junctions: Sequence[Position],
    address_tags: dict[str, str],
) -> None:
    for first_number, setback_m in ((1, HOUSE_SETBACK_M), (2, -HOUSE_SETBACK_M)):
        centers = [
            center
            for vertex, center in zip(street, offset_to_left(street, setback_m), strict=True)
            if all(math.dist(vertex, junction) > JUNCTION_CLEARANCE_M for junction in junctions)
        ]
        for index, center in enumerate(centers):
            builder.add_area(
                shapely.box(*shapely.Point(center).buffer(HOUSE_HALF_WIDTH_M).bounds),
                {"building": "house", "addr:housenumber": str(first_number + 2 * index)}
                | address_tags,
            )
