import logging
from concurrent.futures import ThreadPoolExecutor

import pytest
from sqlalchemy import text

from app.search.indexing import build_search_index
from dev.motorway_network import CRESTHAVEN_POINT, START_POINT
from dev.processes import wait_until

COUNT_BLOCKED_SEARCHES = text(
    "SELECT count(*) FROM pg_locks WHERE relation = 'search_entry'::regclass AND NOT granted"
)


@pytest.fixture(scope="module", autouse=True)
def search_index(engine, road_data, road_data_extract_path):
    build_search_index(engine, [road_data_extract_path], road_data.version_id)


@pytest.fixture
def request_search(signed_in_client, served_road_data):
    return lambda **parameters: signed_in_client.get("/places/search", params=parameters)


def test_search_requires_a_token(client):
    assert client.get("/places/search", params={"q": "alderwick"}).status_code == 401


def test_search_lists_the_street_nearest_to_lat_and_lng_first(request_search):
    first = request_search(q="high street", **CRESTHAVEN_POINT.model_dump()).json()[0]

    assert (first["name"], first["address"], first["kind"]) == (
        "High Street",
        "Cresthaven",
        "street",
    )


def test_blocked_searches_do_not_delay_a_route(request_search, signed_in_client, settings, engine):
    search_count = settings.executor_thread_count
    body = {
        "origin": START_POINT.model_dump(),
        "destination": CRESTHAVEN_POINT.model_dump(),
        "avoid_motorways": False,
        "avoid_traffic": False,
    }
    with ThreadPoolExecutor(search_count + 1) as executor, engine.begin() as connection:
        connection.execute(text("LOCK TABLE search_entry"))
        for _ in range(search_count):
            executor.submit(request_search, q="alderwick")
        wait_until(lambda: connection.scalar(COUNT_BLOCKED_SEARCHES) == search_count)

        response = executor.submit(signed_in_client.post, "/route", json=body).result(timeout=10)

    assert response.status_code == 200


@pytest.mark.parametrize(
    "query", ["", " ", "a", "%", "_", "'", "\x00", "\U0001f697", "\\", "!(|):*"]
)
def test_query_without_words_gives_an_empty_list(request_search, query):
    response = request_search(q=query)

    assert (response.status_code, response.json()) == (200, [])


def test_oversized_query_is_refused_with_its_limit(request_search):
    response = request_search(q="x" * 10_000)

    assert response.status_code == 422
    assert "200 characters" in response.json()["message"]


@pytest.mark.parametrize("position", [{"lat": 50}, {"lat": 91, "lng": 0}, {"lat": "nan", "lng": 0}])
def test_incomplete_or_invalid_position_is_refused(request_search, position):
    assert request_search(q="alderwick", **position).status_code == 422


def test_query_text_is_not_logged(request_search, caplog):
    caplog.set_level(logging.DEBUG, logger="app")

    request_search(q="alderwick hospitl")

    assert "/places/search" in caplog.text
    assert "alderwick" not in caplog.text.lower()
