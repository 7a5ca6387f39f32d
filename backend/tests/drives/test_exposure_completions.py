from concurrent.futures import ThreadPoolExecutor

import pytest

from tests.api_helpers import build_drive


def list_completions(client):
    return client.get("/exposure/completions").json()


def test_drive_covering_eighty_percent_is_counted(signed_in_client):
    drive = build_drive(exposure_level=1, distance_m=8000, planned_distance_m=10_000)

    signed_in_client.post("/drives", json=drive)

    assert list_completions(signed_in_client) == [{"level": 1, "drive_id": drive["id"]}]


@pytest.mark.parametrize(
    "fields",
    [
        {"distance_m": 7999, "planned_distance_m": 10_000},
        {"planned_distance_m": 0},
        {"completed": False},
        {"exposure_level": None},
    ],
    ids=str,
)
def test_drive_is_not_counted(signed_in_client, fields):
    signed_in_client.post("/drives", json=build_drive(exposure_level=1) | fields).raise_for_status()

    assert list_completions(signed_in_client) == []


def test_concurrent_retries_are_counted_once(signed_in_client):
    def upsert_drive(drive):
        return signed_in_client.post("/drives", json=drive).status_code

    with ThreadPoolExecutor(8) as executor:
        status_codes = set(executor.map(upsert_drive, [build_drive(exposure_level=1)] * 8))

    assert (status_codes, len(list_completions(signed_in_client))) == ({200}, 1)


def test_deleting_drive_keeps_completion(signed_in_client):
    drive = build_drive(exposure_level=1)
    signed_in_client.post("/drives", json=drive)

    signed_in_client.delete(f"/drives/{drive['id']}")

    assert len(list_completions(signed_in_client)) == 1
