import pytest

from tests.api_helpers import build_drive, get_error


def list_drives(client):
    return client.get("/drives").json()["items"]


def test_drive_is_returned_as_saved(signed_in_client):
    drive = build_drive(calm_rating=4, note="Calmer today", practice_polyline="_p~iF~ps|U")

    signed_in_client.post("/drives", json=drive)

    assert signed_in_client.get(f"/drives/{drive['id']}").json() == drive


def test_upsert_replaces_drive(signed_in_client):
    drive = build_drive()
    signed_in_client.post("/drives", json=drive)

    signed_in_client.post("/drives", json=drive | {"calm_rating": 4})

    assert list_drives(signed_in_client) == [drive | {"calm_rating": 4}]


def test_late_duplicate_does_not_erase_rating(signed_in_client):
    drive = build_drive()
    signed_in_client.post("/drives", json=drive, headers={"Idempotency-Key": "1"})
    signed_in_client.post("/drives", json=drive | {"calm_rating": 4})

    response = signed_in_client.post("/drives", json=drive, headers={"Idempotency-Key": "1"})

    assert response.json()["calm_rating"] == 4


def test_late_duplicate_does_not_resurrect_drive(signed_in_client):
    drive = build_drive()
    signed_in_client.post("/drives", json=drive)
    signed_in_client.delete(f"/drives/{drive['id']}")

    response = signed_in_client.post("/drives", json=drive)

    assert (get_error(response), list_drives(signed_in_client)) == ((410, "deleted"), [])


def test_drives_are_listed_newest_first(signed_in_client):
    for day in (2, 3, 1):
        drive = build_drive(started_at=f"2026-05-0{day}T09:00:00+01:00", dest_label=str(day))
        signed_in_client.post("/drives", json=drive)

    assert [drive["dest_label"] for drive in list_drives(signed_in_client)] == ["3", "2", "1"]


def test_pages_cover_drives_with_equal_start_times_once(signed_in_client):
    for _ in range(4):
        signed_in_client.post("/drives", json=build_drive(started_at="2026-05-04T09:00:00.123Z"))

    first_page = signed_in_client.get("/drives", params={"limit": 2}).json()
    second_page = signed_in_client.get(
        "/drives", params={"limit": 2, "cursor": first_page["next_cursor"]}
    ).json()

    assert first_page["items"] + second_page["items"] == list_drives(signed_in_client)
    assert second_page["next_cursor"] is None


@pytest.mark.parametrize(
    ("note", "expected_note"),
    [
        pytest.param("😌" * 500, "😌" * 500, id="emoji"),
        pytest.param("e\u0301" * 500, "é" * 500, id="decomposed accents"),
        pytest.param(" \n", None, id="blank"),
    ],
)
def test_note_is_normalised(signed_in_client, note, expected_note):
    response = signed_in_client.post("/drives", json=build_drive(note=note))

    assert response.json()["note"] == expected_note


@pytest.mark.parametrize(
    ("field_name", "value"),
    [
        pytest.param("note", "😌" * 501, id="long note"),
        ("calm_rating", 6),
        ("distance_m", -1),
        ("distance_m", 2**31),
        ("exposure_level", 6),
        ("origin_lat", 91),
        ("started_at", "2026-05-04T09:00:00"),
        ("started_at", "0001-01-01T00:00:00+01:00"),
        ("practice_polyline", "abcd\x00"),
    ],
)
def test_invalid_field_is_named(signed_in_client, field_name, value):
    response = signed_in_client.post("/drives", json=build_drive(**{field_name: value}))

    assert get_error(response) == (422, "invalid_request")
    assert response.json()["message"].startswith(f"body.{field_name}: ")
