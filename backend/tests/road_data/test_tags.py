import pytest

from app.road_data import tags as osm_tags
from app.road_data.codes import NodeFlag, SegmentFlag


@pytest.mark.parametrize(
    ("tags", "expected"),
    [
        ({"maxspeed": "30 mph"}, 30),
        ({"maxspeed": "30MPH"}, 30),
        ({"maxspeed": "48"}, 30),
        ({"maxspeed": "GB:nsl_single"}, 60),
        ({"maxspeed": "national", "maxspeed:type": "GB:nsl_dual"}, 70),
        ({"maxspeed": "40 mph", "maxspeed:forward": "20 mph"}, 20),
        ({"maxspeed": "30"}, 0),
        ({"maxspeed": "signals", "maxspeed:type": "GB:motorway"}, 0),
        ({"maxspeed": "30 mph;40 mph"}, 0),
        ({}, 0),
    ],
)
def test_parse_limit_mph_gives_only_a_certain_limit(tags, expected):
    assert osm_tags.parse_limit_mph(tags, "forward") == expected


@pytest.mark.parametrize(
    ("ref", "expected"),
    [("E 15;A1(M)", "A1(M)"), ("A1 (M)", "A1(M)"), ("b 3323", "B3323"), ("C12", ""), ("U7", "")],
)
def test_parse_signed_ref_keeps_only_the_signed_number(ref, expected):
    assert osm_tags.parse_signed_ref({"ref": ref}) == expected


@pytest.mark.parametrize(
    ("tags", "expected"),
    [
        ({}, ["forward", "backward"]),
        ({"oneway": "-1"}, ["backward"]),
        ({"junction": "roundabout"}, ["forward"]),
        ({"highway": "motorway"}, ["forward"]),
        ({"access": "no", "motorcar": "yes"}, ["forward", "backward"]),
        ({"access": "yes", "motor_vehicle": "no"}, []),
        ({"motor_vehicle:backward": "no"}, ["forward"]),
    ],
)
def test_list_directions_follows_the_most_specific_tag(tags, expected):
    assert osm_tags.list_directions({"highway": "tertiary", **tags}) == expected


@pytest.mark.parametrize(
    ("tags", "expected"),
    [
        ({"lanes": "1"}, True),
        ({"width": "3.5 m"}, True),
        ({"width": "9'6\""}, True),
        ({"passing_places": "yes"}, True),
        ({"narrow": "yes"}, True),
        ({"width": "4"}, False),
        ({"width": "narrow"}, False),
    ],
)
def test_two_way_road_is_single_track_by_its_tags(tags, expected):
    flags = osm_tags.parse_segment_flags({"highway": "unclassified", **tags}, "forward", False)

    assert bool(flags & SegmentFlag.SINGLE_TRACK) == expected


@pytest.mark.parametrize(
    ("condition", "expected"),
    [
        ("no @ (Mo-Fr 08:15-09:15)", True),
        ("no @ (weight>7.5)", False),
        ("no @ (2024 Mar 04 20:00-06:00)", False),
    ],
)
def test_only_a_recurring_closure_restricts_a_road(condition, expected):
    tags = {"highway": "residential", "motor_vehicle:conditional": condition}

    assert (
        bool(osm_tags.parse_segment_flags(tags, "forward", False) & SegmentFlag.PRIVATE) == expected
    )


@pytest.mark.parametrize(
    ("tags", "expected"),
    [
        ({"barrier": "bollard"}, True),
        ({"barrier": "gate", "locked": "yes"}, True),
        ({"barrier": "height_restrictor", "maxheight": "1.8"}, True),
        ({"barrier": "bollard", "motor_vehicle": "yes"}, False),
        ({"barrier": "cattle_grid"}, False),
        ({"barrier": "kerb", "highway": "crossing"}, False),
    ],
)
def test_barrier_blocks_cars_by_its_tags(tags, expected):
    assert bool(osm_tags.parse_node_flags(tags) & NodeFlag.BARRIER) == expected
