import pytest

from app.search.addresses import expand_house_numbers
from app.search.indexing import build_search_index, delete_search_indexes
from app.search.service import search_places


def list_names(session, version_id, query_text):
    places = search_places(session.connection(), version_id, query_text, None)
    return [place.name for place in places]


def test_version_holds_only_its_own_extracts(
    engine, session, search_version_id, road_data_extract_path
):
    build_search_index(engine, [road_data_extract_path], "motorway")

    assert list_names(session, "motorway", "larkfield services") == ["Larkfield Services"]
    assert list_names(session, search_version_id, "larkfield services") == []


def test_overlapping_extracts_list_each_place_once(engine, session, search_extract_path):
    build_search_index(engine, [search_extract_path, search_extract_path], "overlap")

    assert list_names(session, "overlap", "back lane") == ["Back Lane"]


def test_delete_search_indexes_keeps_only_retained_versions(
    engine, session, search_version_id, search_extract_path
):
    build_search_index(engine, [search_extract_path], "obsolete")

    delete_search_indexes(engine, [search_version_id])

    assert list_names(session, "obsolete", "back lane") == []
    assert list_names(session, search_version_id, "back lane") == ["Back Lane"]


def test_truncated_extract_leaves_the_index_unchanged(
    engine, session, search_version_id, search_extract_path, tmp_path
):
    truncated_path = tmp_path / "truncated.osm.pbf"
    truncated_path.write_bytes(search_extract_path.read_bytes()[:-50])

    with pytest.raises(RuntimeError, match="PBF"):
        build_search_index(engine, [truncated_path], search_version_id)

    assert list_names(session, search_version_id, "back lane") == ["Back Lane"]


def test_extract_without_roads_or_places_gives_an_empty_index(engine, session, tmp_path):
    extract_path = tmp_path / "empty.osm"
    extract_path.write_text('<osm version="0.6"/>')

    build_search_index(engine, [extract_path], "empty")

    assert list_names(session, "empty", "high street") == []


@pytest.mark.parametrize(
    ("tag_value", "expected_numbers"),
    [
        ("12A", ["12a"]),
        ("3;5", ["3", "5"]),
        ("2-6", ["2", "4", "6"]),
        ("1-4", ["1", "2", "3", "4"]),
        ("1-9999", ["1", "9999"]),
    ],
)
def test_house_number_tag_expands_to_each_number(tag_value, expected_numbers):
    assert expand_house_numbers(tag_value) == expected_numbers
