"""A small invented map with three towns along one road, indexed once a run."""

import pytest
import shapely

from app.geo import Point
from app.search.indexing import build_search_index
from app.search.ranking import measure_distance_m
from app.search.service import search_places
from dev.network_builder import NetworkBuilder, convert_to_point

ORIGIN = Point(lat=50.7, lng=-1.3)
VERSION_ID = "small-map"


def add_street(builder, name, *positions, **tags):
    builder.add_road(positions, {"highway": "residential", "name": name, **tags})


def add_address(builder, position, number, street, postcode):
    builder.add_node(
        position, {"addr:housenumber": number, "addr:street": street, "addr:postcode": postcode}
    )


def add_newport(builder):
    builder.add_node((10, 10), {"place": "town", "name": "Newport"})
    builder.add_node((-1500, 20), {"place": "village", "name": "Carisbrooke"})
    add_street(builder, "High Street", (-300, 0), (0, 0))
    add_street(builder, "High Street", (0, 0), (300, 0))
    add_street(builder, "Newport Road", (-1600, 0), (-300, 0), ref="B3323")
    builder.add_road([(0, -400), (0, -900)], {"highway": "primary", "ref": "A3020"})
    add_street(builder, "Back Lane", (0, 40), (300, 40))
    add_street(builder, "St. John's Road", (0, 0), (0, -400))
    add_street(builder, "Hospital Road", (0, 0), (0, 1000))
    add_address(builder, (100, 28), "12", "High Street", "PO30 1AA")
    add_address(builder, (200, -10), "14A", "High Street", "PO30 1AA")
    add_address(builder, (250, -10), "20-24", "High Street", "PO30 1AB")
    add_address(builder, (20, -300), "3", "Alma Terrace", "PO30 2ZZ")
    builder.add_node((-100, 15), {"shop": "supermarket", "name": "Tesco"})
    builder.add_area(shapely.box(-120, 10, -90, 30), {"shop": "supermarket", "name": "Tesco"})
    builder.add_node(
        (-150, 15), {"shop": "clothes", "name": "Marks & Spencer", "short_name": "M&S"}
    )
    builder.add_node((-200, 15), {"amenity": "cafe", "name": "Café Môr"})
    builder.add_node((290, 15), {"amenity": "pub", "name": "The Hop Pole"})
    builder.add_node((-250, 15), {"amenity": "fuel"})
    builder.add_node(
        (-280, 15), {"amenity": "parking", "name": "Staff Car Park", "access": "private"}
    )


def add_hospital(builder):
    builder.add_area(
        shapely.box(20, 600, 520, 1000),
        {"amenity": "hospital", "name": "St Mary's Hospital", "addr:postcode": "PO30 5TG"},
    )
    builder.add_area(shapely.box(30, 610, 60, 640), {"amenity": "hospital", "name": "Appley Ward"})
    builder.add_area(shapely.box(400, 900, 500, 980), {"amenity": "parking"})
    builder.add_road([(0, 1000), (450, 940)], {"highway": "service"})
    builder.add_road([(270, 590), (270, 810)], {"highway": "service", "access": "private"})


def add_other_towns(builder):
    for name, east_m in (("Ryde", 10_000), ("Cowes", -20_000)):
        builder.add_node((east_m, 10), {"place": "town", "name": name})
        add_street(builder, "High Street", (east_m - 200, 0), (east_m + 200, 0))
    builder.add_road([(-20_000, 0), (-20_000, -500)], {"highway": "primary", "ref": "A3020"})
    builder.add_node((10_100, 15), {"shop": "supermarket", "name": "Tesco"})
    builder.add_node((14_000, 0), {"place": "village", "name": "Seaview"})
    add_street(builder, "Sea View Road", (13_900, 20), (14_100, 20))
    builder.add_road([(13_900, 100), (14_100, 100)], {"highway": "motorway", "ref": "M27"})
    builder.add_node((14_000, 90), {"tourism": "hotel", "name": "Harbour Hotel"})
    builder.add_node((14_000, 9000), {"amenity": "ferry_terminal", "name": "Santander"})
    add_street(builder, "Quay Gyratory", (10_000, 300), (10_100, 300), junction="circular")
    builder.add_node((10_020, 280), {"amenity": "pub", "name": "The Anchor"})
    add_street(builder, "Narrow Passage", (10_000, -300), (10_100, -300), maxwidth="1.5")
    builder.add_node((10_020, -280), {"amenity": "pub", "name": "The Bell"})
    add_street(builder, "Regent Street", (150_000, 90_000), (150_300, 90_000))
    add_address(builder, (150_100, 90_010), "1", "Regent Street", "W1B 4BS")


@pytest.fixture(scope="session")
def search_extract_path(tmp_path_factory):
    builder = NetworkBuilder(ORIGIN)
    add_newport(builder)
    add_hospital(builder)
    add_other_towns(builder)
    extract_path = tmp_path_factory.mktemp("search") / "small-map.osm.pbf"
    builder.write_file(extract_path, generator="test")
    return extract_path


@pytest.fixture(scope="module")
def search_version_id(engine, search_extract_path):
    build_search_index(engine, [search_extract_path], VERSION_ID)
    return VERSION_ID


@pytest.fixture
def find_places(session, search_version_id):
    """Return a function that searches from a position in metres east and north of Newport."""

    def find_places(query_text, position=(0, 0)):
        origin = position and convert_to_point(ORIGIN, position)
        return search_places(session.connection(), search_version_id, query_text, origin)

    return find_places


@pytest.fixture
def measure_offset_m():
    return lambda place, position: measure_distance_m(place, convert_to_point(ORIGIN, position))
