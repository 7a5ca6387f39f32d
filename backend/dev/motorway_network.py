"""A fictional road network for development and tests, on an island that does not exist.

The bundled Isle of Wight extract has no motorway. This network lies in the English Channel,
over 30 km south of it, and every name, road number and postcode in it is invented.

    Westhaven === J1 ====== J2 ====== Larkfield Services ====== J3 === Eastcliff    M99
                  |  A999   |                                   |
              Alderwick --- Brackenford ---- Fernleigh ---- Cresthaven              A998
               /      |     /
         Elmstow --- Dunmere
"""

from pathlib import Path

from app.geo import Point
from dev.network_builder import (
    NetworkBuilder,
    Position,
    build_curve,
    build_irregular_polygon,
    convert_to_point,
    offset_to_left,
)
from dev.network_estates import Estate, add_estate
from dev.network_motorway import (
    EAST_TERMINUS,
    JUNCTION_1,
    JUNCTION_2,
    JUNCTION_3,
    SERVICES_POSITION,
    WEST_TERMINUS,
    add_motorway,
)

NETWORK_NAME = "Fictional Test Network"
ORIGIN = Point(lat=50.18, lng=-1.5)

ALDERWICK = (0, 0)
BRACKENFORD = (7000, 0)
CRESTHAVEN = (26500, -200)
DUNMERE = (2500, -4200)
ELMSTOW = (-3200, -3000)
FERNLEIGH = (16000, -1500)
NORTH_GATE, EAST_GATE, SOUTH_GATE, WEST_GATE = (150, 1350), (1500, 0), (0, -1350), (-1500, 50)
BYPASS_WEST, BYPASS_EAST = (1900, 1500), (6900, 1500)
LANE_NORTH, LANE_SOUTH = (4400, -350), (5200, -3000)

OAK_ESTATE = Estate((200, 190), ("Oak", "Ash", "Elm", "Beech", "Rowan"), 20, "Alderwick", "ZZ1 1")

START_POINT = convert_to_point(ORIGIN, build_curve(*OAK_ESTATE.get_row_junctions(2))[3])
"""On Elm Avenue, a 20 mph street in Alderwick."""
BRACKENFORD_POINT = convert_to_point(ORIGIN, (7150, -20))
CRESTHAVEN_POINT = convert_to_point(ORIGIN, (26650, -220))
"""Quickest from `START_POINT` by the M99, junctions 1 to 3; the A998 avoids the motorway."""
SERVICES_POINT = convert_to_point(ORIGIN, SERVICES_POSITION)
"""Reachable only by the eastbound M99."""

COUNTRY_ROADS = (
    ("A998", "Brackenford Road", 50,
     (EAST_GATE, (2900, 150), LANE_NORTH, (5900, 0), BRACKENFORD)),
    ("A998", "Old Coach Road", 50,
     ((8100, -150), (10000, -1100), (12500, -500), (15000, -1400))),
    ("A998", "Fernleigh Street", 30,
     ((15000, -1400), FERNLEIGH, (17000, -1600))),
    ("A998", "Coast Road", 40,
     ((17000, -1600), (19500, -2600), (22000, -900), (24500, -1100), CRESTHAVEN)),
    ("B9991", "Dunmere Road", 50,
     (SOUTH_GATE, (300, -2400), (1500, -3200), DUNMERE)),
    ("B9991", "Valley Road", 60,
     (DUNMERE, (3900, -4000), LANE_SOUTH, (6800, -1700), BRACKENFORD)),
    ("B9992", "Elmstow Road", 60,
     (DUNMERE, (600, -4700), (-1700, -4200), ELMSTOW)),
    ("B9992", "Heath Road", 40,
     (ELMSTOW, (-3500, -1700), (-2700, -400), WEST_GATE)),
    ("B9994", "Westhaven Road", 40,
     (WEST_GATE, (-2400, 900), (-2700, 3000), WEST_TERMINUS)),
    ("B9993", "Eastcliff Road", 40,
     ((27600, -150), (28500, 400), (28900, 1500), EAST_TERMINUS)),
)  # fmt: skip
SETTLEMENTS = (
    ("Alderwick", "town", ALDERWICK),
    ("Brackenford", "town", (7150, 20)),
    ("Cresthaven", "town", (26650, -180)),
    ("Dunmere", "village", (2560, -4260)),
    ("Elmstow", "village", ELMSTOW),
    ("Fernleigh", "village", FERNLEIGH),
    ("Westhaven", "village", (-2700, 3000)),
    ("Eastcliff", "village", (28900, 1500)),
    (NETWORK_NAME, "island", (12000, 1200)),
)
NAMED_PLACES = (
    ("Alderwick General Hospital", "amenity", "hospital", (-1050, 75)),
    ("Alderwick Driving Test Centre", "office", "government", (1150, -45)),
    ("Alderwick Primary School", "amenity", "school", (-35, -1000)),
    ("Market Square Car Park", "amenity", "parking", (-90, -30)),
    ("Harvest Supermarket", "shop", "supermarket", (140, 1050)),
    ("Brackenford Leisure Centre", "leisure", "sports_centre", (7035, -300)),
    ("Brackenford Filling Station", "amenity", "fuel", (6800, 35)),
    ("Cresthaven Garden Centre", "shop", "garden_centre", (26560, 900)),
    ("The Plough", "amenity", "pub", (16040, -1470)),
)
AREAS = (
    ({"natural": "coastline"}, (13000, -200), 48000, 18500),
    ({"natural": "water", "name": "Dunmere Water"}, (3600, -2100), 1700, 1000),
    ({"natural": "water", "name": "Larkfield Reservoir"}, (19500, 1400), 2800, 1300),
    ({"natural": "wood", "name": "Bracken Wood"}, (11000, 1500), 3400, 1700),
    ({"natural": "wood", "name": "Elmstow Copse"}, (-1300, -2500), 1400, 900),
    ({"natural": "wood"}, (4200, 2450), 2200, 600),
    ({"leisure": "park", "name": "Jubilee Park"}, (1090, 300), 300, 380),
    ({"leisure": "park", "name": "Alderwick Common"}, (-1090, -280), 300, 380),
)


def write_motorway_network(output_path: Path) -> None:
    """Write the network as OSM data, in the format that the suffix of `output_path` names."""
    builder = NetworkBuilder(ORIGIN)
    add_motorway(builder)
    _add_roundabouts(builder)
    _add_alderwick(builder)
    _add_bypass(builder)
    _add_eastern_towns(builder)
    _add_country_roads(builder)
    for name, place_type, position in SETTLEMENTS:
        builder.add_node(_get_label_position(position), {"place": place_type, "name": name})
    for name, key, value, position in NAMED_PLACES:
        builder.add_node(position, {key: value, "name": name})
    for tags, center, width_m, height_m in AREAS:
        builder.add_area(build_irregular_polygon(center, width_m, height_m), tags)
    builder.write_file(output_path, generator=f"Steadyway {NETWORK_NAME}")


def _get_label_position(position: Position) -> Position:
    """Keep a settlement's node apart from the road node at the same position."""
    return position[0] + 8, position[1] + 8


def _add_road(
    builder: NetworkBuilder, ref: str, name: str, limit_mph: int, *controls: Position
) -> list[Position]:
    """Add a two-way road whose class follows from `ref`; an empty `ref` makes it tertiary."""
    highway = {"A": "primary", "B": "secondary", "": "tertiary"}[ref[:1]]
    tags = {"highway": highway, "name": name, "maxspeed": f"{limit_mph} mph", "lanes": "2"}
    return builder.add_road(build_curve(*controls), tags | ({"ref": ref} if ref else {}))


def _add_roundabouts(builder: NetworkBuilder) -> None:
    for center in (NORTH_GATE, EAST_GATE, SOUTH_GATE, WEST_GATE, BRACKENFORD, CRESTHAVEN, DUNMERE):
        builder.add_roundabout(
            center, 20, {"highway": "secondary", "lanes": "1", "maxspeed": "30 mph"}
        )
    for center in (BYPASS_WEST, BYPASS_EAST):
        builder.add_roundabout(center, 38, {"highway": "trunk", "lanes": "2", "maxspeed": "40 mph"})


def _add_alderwick(builder: NetworkBuilder) -> None:
    builder.add_node(ALDERWICK, {"highway": "traffic_signals"})
    north = _add_road(builder, "", "North Street", 30, ALDERWICK, (20, 600), NORTH_GATE)
    east = _add_road(builder, "", "High Street", 30, ALDERWICK, (700, 30), EAST_GATE)
    south = _add_road(builder, "", "Church Street", 30, ALDERWICK, (30, -650), SOUTH_GATE)
    west = _add_road(builder, "", "Hospital Road", 30, ALDERWICK, (-700, -10), WEST_GATE)
    for name, start, bend, end in (
        ("Northern Way", NORTH_GATE, (1130, 1020), EAST_GATE),
        ("Eastern Way", EAST_GATE, (1100, -1020), SOUTH_GATE),
        ("Southern Way", SOUTH_GATE, (-1100, -1020), WEST_GATE),
        ("Western Way", WEST_GATE, (-1080, 1050), NORTH_GATE),
    ):
        _add_road(builder, "B9990", name, 40, start, bend, end)

    add_estate(builder, OAK_ESTATE, (north, east))
    for south_west, stems, limit_mph, sector, main_roads in (
        ((200, -770), ("Lark", "Wren", "Finch", "Heron", "Swift"), 30, "ZZ1 2", (east, south)),
        ((-780, -780), ("Iris", "Poppy", "Aster", "Tansy", "Lily"), 20, "ZZ1 3", (south, west)),
        ((-770, 180), ("Avon", "Trent", "Tamar", "Eden", "Wye"), 30, "ZZ1 4", (west, north)),
    ):
        add_estate(builder, Estate(south_west, stems, limit_mph, "Alderwick", sector), main_roads)

    _add_road(builder, "A997", "North Road", 40, NORTH_GATE, (330, 2100), JUNCTION_1.center)
    _add_road(builder, "A999", "Mill Road", 40, EAST_GATE, (1900, 600), BYPASS_WEST)
    _add_road(builder, "A999", "Link Road", 50, NORTH_GATE, (1000, 1680), BYPASS_WEST)


def _add_bypass(builder: NetworkBuilder) -> None:
    center_line = build_curve(BYPASS_WEST, (3400, 1750), (5200, 1300), BYPASS_EAST)
    tags = {
        "highway": "trunk",
        "ref": "A999",
        "name": "Brackenford Bypass",
        "oneway": "yes",
        "lanes": "2",
        "maxspeed": "70 mph",
        "maxspeed:type": "GB:nsl_dual",
    }
    approach_vertex_count = 8
    for direction in (center_line, center_line[::-1]):
        carriageway = offset_to_left(direction, 8)
        builder.add_road(carriageway[: 1 - approach_vertex_count], tags)
        builder.add_road(
            carriageway[-approach_vertex_count:], tags | {"turn:lanes": "left;through|right"}
        )


def _add_eastern_towns(builder: NetworkBuilder) -> None:
    _add_road(builder, "A996", "Moor Road", 50, BYPASS_EAST, (6880, 2200), JUNCTION_2.center)
    north = _add_road(builder, "A996", "Station Road", 30, BRACKENFORD, (7010, 700), BYPASS_EAST)
    east = _add_road(builder, "A998", "High Street", 30, BRACKENFORD, (7500, -20), (8100, -150))
    stems = ("Abbey", "Priory", "Manor", "Glebe", "Tithe")
    add_estate(builder, Estate((7190, 180), stems, 30, "Brackenford", "ZZ2 1"), (north, east))

    north = _add_road(
        builder, "A995", "Cliff Road", 40, CRESTHAVEN, (26520, 1200), JUNCTION_3.center
    )
    east = _add_road(builder, "B9993", "High Street", 30, CRESTHAVEN, (27000, -220), (27600, -150))
    stems = ("Anchor", "Beacon", "Harbour", "Compass", "Mariner")
    add_estate(builder, Estate((26700, -20), stems, 20, "Cresthaven", "ZZ3 1"), (north, east))


def _add_country_roads(builder: NetworkBuilder) -> None:
    for ref, name, limit_mph, controls in COUNTRY_ROADS:
        _add_road(builder, ref, name, limit_mph, *controls)
    builder.add_road(
        build_curve(LANE_NORTH, (4650, -1100), (4950, -1700), (4850, -2400), LANE_SOUTH),
        {"highway": "unclassified", "name": "Narrow Lane", "lanes": "1"},
    )
