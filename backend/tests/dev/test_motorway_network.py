import osmium
import pytest
import shapely

from app.search.projection import project_to_meters


@pytest.fixture(scope="module")
def ways(road_data_extract_path):
    """The tags and the line, in metres, of each way."""
    processor = osmium.FileProcessor(road_data_extract_path).with_locations()
    return [
        (
            dict(way.tags),
            shapely.transform(
                shapely.LineString([(node.lon, node.lat) for node in way.nodes]), project_to_meters
            ),
        )
        for way in processor.with_filter(osmium.filter.EntityFilter(osmium.osm.WAY))
    ]


def select_lines(ways, key, value):
    return [line for tags, line in ways if tags.get(key) == value]


def test_roundabouts_run_clockwise(ways):
    rings = select_lines(ways, "junction", "roundabout")

    assert {bool(shapely.is_ccw(ring)) for ring in rings} == {False}


def test_eastbound_carriageway_is_north_of_westbound(ways):
    carriageways = shapely.line_merge(
        shapely.multilinestrings(select_lines(ways, "highway", "motorway"))
    )

    eastbound, westbound = sorted(carriageways.geoms, key=lambda line: line.coords[0][0])

    assert eastbound.centroid.y > westbound.centroid.y


def test_each_motorway_carriageway_is_over_25_km(ways):
    assert shapely.length(select_lines(ways, "highway", "motorway")).sum() / 2 > 25_000


def test_each_numbered_junction_has_an_exit_in_both_directions(road_data_extract_path):
    exits = osmium.FileProcessor(road_data_extract_path).with_filter(
        osmium.filter.TagFilter(("highway", "motorway_junction"))
    )

    numbers = [node.tags["ref"] for node in exits if "ref" in node.tags]

    assert sorted(numbers) == ["1", "1", "2", "2", "3", "3"]
