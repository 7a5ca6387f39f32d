import json

import pytest
import shapely
from shapely.geometry import shape

from app.geo import Point
from dev.map_features import write_map_features
from dev.motorway_network import START_POINT
from dev.network_builder import NetworkBuilder


def read_features(extract_path, output_directory):
    output_path = output_directory / "features.geojson"
    write_map_features([extract_path], output_path)
    return json.loads(output_path.read_text())["features"]


def get_land(features):
    return shapely.union_all(
        [
            shape(feature["geometry"])
            for feature in features
            if feature["properties"]["layer"] == "land"
        ]
    )


@pytest.fixture(scope="module")
def features(road_data_extract_path, tmp_path_factory):
    return read_features(road_data_extract_path, tmp_path_factory.mktemp("map_features"))


def test_every_layer_is_written(features):
    layers = {feature["properties"]["layer"] for feature in features}

    assert layers == {"land", "water", "green", "building", "road", "settlement"}


def test_road_has_its_class_name_and_ref(features):
    expected_properties = {
        "layer": "road",
        "road_class": "trunk",
        "name": "Brackenford Bypass",
        "ref": "A999",
    }

    assert expected_properties in [feature["properties"] for feature in features]


def test_coastline_encloses_the_land(features):
    assert shapely.contains_xy(get_land(features), START_POINT.lng, START_POINT.lat)


def test_inland_extract_has_land_under_its_roads(tmp_path):
    builder = NetworkBuilder(Point(lat=52.6, lng=-0.7))
    builder.add_road([(0, 0), (500, 100)], {"highway": "primary"})
    builder.write_file(tmp_path / "inland.osm.pbf", generator="test")

    features = read_features(tmp_path / "inland.osm.pbf", tmp_path)

    assert shapely.contains_xy(get_land(features), -0.7, 52.6)
