"""Searches in which more entries match than one lookup returns."""

import pytest
import shapely

from app.geo import Point
from app.search.candidates import MAX_CANDIDATES_PER_LOOKUP, MAX_SCANNED_ROW_COUNT
from app.search.categories import CATEGORIES, STREET
from app.search.entries import Entry
from app.search.indexing import write_search_index
from app.search.service import search_places

ORIGIN = Point(lat=51.45, lng=-2.6)
CITY = CATEGORIES["place"]["city"]


def create_entry(name, category, east_deg):
    lng = ORIGIN.lng + east_deg
    return Entry(name, name, category, shapely.Point(), lat=ORIGIN.lat, lng=lng)


def create_streets(count, east_deg):
    return [create_entry(f"London Way {number}", STREET, east_deg) for number in range(count)]


@pytest.fixture
def find_names(engine, session):
    def find_names(entries, query_text):
        write_search_index(engine, entries, "candidates")
        places = search_places(session.connection(), "candidates", query_text, ORIGIN)
        return [place.name for place in places]

    return find_names


@pytest.mark.parametrize("street_count", [2 * MAX_CANDIDATES_PER_LOOKUP, MAX_SCANNED_ROW_COUNT])
def test_distant_city_is_found_among_many_nearer_streets(find_names, street_count):
    entries = [*create_streets(street_count, 0.01), create_entry("London", CITY, 2.5)]

    assert find_names(entries, "lond")[0] == "London"


def test_nearest_street_is_found_when_the_region_exceeds_the_scan_limit(find_names):
    entries = [*create_streets(MAX_SCANNED_ROW_COUNT, 0.3), create_entry("London Mews", STREET, 0)]

    assert find_names(entries, "lond")[0] == "London Mews"
