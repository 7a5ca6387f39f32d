import json
from concurrent.futures import ThreadPoolExecutor
from uuid import uuid4

import pytest

from app.places import service
from tests.api_helpers import build_place, get_error


@pytest.fixture
def place(signed_in_client):
    place = build_place()
    signed_in_client.post("/places", json=place).raise_for_status()
    return place


def list_labels(client):
    return [place["label"] for place in client.get("/places").json()]


def test_places_are_listed_oldest_first(signed_in_client):
    for label in ("Work", "Gym", "Home"):
        signed_in_client.post("/places", json=build_place(label=label))

    assert list_labels(signed_in_client) == ["Work", "Gym", "Home"]


def test_rename_changes_label(signed_in_client, place):
    signed_in_client.patch(f"/places/{place['id']}", json={"label": "Mum's; DROP TABLE %s"})

    assert list_labels(signed_in_client) == ["Mum's; DROP TABLE %s"]


def test_delete_removes_place(signed_in_client, place):
    signed_in_client.delete(f"/places/{place['id']}")

    assert list_labels(signed_in_client) == []


def test_repeated_delete_succeeds(signed_in_client, place):
    signed_in_client.delete(f"/places/{place['id']}")

    assert signed_in_client.delete(f"/places/{place['id']}").status_code == 204


def test_delete_of_unknown_id_is_not_found(signed_in_client):
    assert get_error(signed_in_client.delete(f"/places/{uuid4()}")) == (404, "not_found")


def test_concurrent_duplicates_create_one_place(signed_in_client):
    def create_place(place):
        return signed_in_client.post("/places", json=place).status_code

    with ThreadPoolExecutor(8) as executor:
        status_codes = set(executor.map(create_place, [build_place()] * 8))

    assert (status_codes, list_labels(signed_in_client)) == ({200}, ["Home"])


def test_late_duplicate_does_not_undo_rename(signed_in_client, place):
    signed_in_client.patch(f"/places/{place['id']}", json={"label": "Flat"})

    signed_in_client.post("/places", json=place)

    assert list_labels(signed_in_client) == ["Flat"]


def test_late_duplicate_does_not_resurrect_place(signed_in_client, place):
    signed_in_client.delete(f"/places/{place['id']}")

    response = signed_in_client.post("/places", json=place)

    assert (get_error(response), list_labels(signed_in_client)) == ((410, "deleted"), [])


@pytest.mark.usefixtures("place")
def test_place_count_is_limited(signed_in_client, monkeypatch):
    monkeypatch.setattr(service, "MAX_PLACES_PER_ACCOUNT", 1)

    response = signed_in_client.post("/places", json=build_place())

    assert get_error(response) == (409, "place_limit_reached")


@pytest.mark.parametrize(
    ("label", "expected_label"),
    [
        pytest.param("🚗" * 40, "🚗" * 40, id="emoji"),
        pytest.param("e\u0301" * 40, "é" * 40, id="decomposed accents"),
        pytest.param(f"\ufeff {'a' * 40}\u00a0\n", "a" * 40, id="surrounding whitespace"),
    ],
)
def test_label_of_forty_code_points_is_accepted(signed_in_client, label, expected_label):
    signed_in_client.post("/places", json=build_place(label=label))

    assert list_labels(signed_in_client) == [expected_label]


@pytest.mark.parametrize("label", ["", " \n", "🚗" * 41, "a\x00b", "\ud83d", 7], ids=ascii)
def test_invalid_label_is_refused(signed_in_client, label):
    response = signed_in_client.post(
        "/places",
        content=json.dumps(build_place(label=label)),
        headers={"Content-Type": "application/json"},
    )

    assert get_error(response) == (422, "invalid_request")
    assert response.json()["message"].startswith("body.label: ")
