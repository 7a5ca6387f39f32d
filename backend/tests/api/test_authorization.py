"""Rules that hold for every operation in the OpenAPI document."""

from uuid import uuid4

import pytest

from app.main import create_api
from tests.api_helpers import build_drive, build_place, get_error

PUBLIC_OPERATIONS = {
    ("GET", "/health"),
    ("POST", "/auth/apple"),
    ("POST", "/auth/email/request"),
    ("POST", "/auth/email/verify"),
}
OPERATIONS = {
    (method.upper(), path)
    for path, path_item in create_api().openapi()["paths"].items()
    for method in path_item
}
PRIVATE_OPERATIONS = sorted(OPERATIONS - PUBLIC_OPERATIONS)

# The place and the drive share this id, so one value fills every path parameter.
ROW_ID = str(uuid4())
PRIVATE_TEXT = "Private"
BODIES_BY_OPERATION = {
    ("PATCH", "/profile"): {"avoid_motorways": True},
    ("POST", "/places"): build_place(id=ROW_ID),
    ("PATCH", "/places/{id}"): {"label": "Overwritten"},
    ("POST", "/drives"): build_drive(id=ROW_ID, exposure_level=2),
}


def send_request(client, method, path, headers=None):
    body = BODIES_BY_OPERATION.get((method, path))
    return client.request(method, path.format(id=ROW_ID), json=body, headers=headers)


def export_data(client, account):
    export = client.get("/account/export", headers=account.headers).json()
    del export["exported_at"]
    return export


@pytest.fixture
def owner(client, account):
    headers = account.headers | {"Idempotency-Key": "1"}
    place = build_place(id=ROW_ID, label=PRIVATE_TEXT)
    drive = build_drive(id=ROW_ID, note=PRIVATE_TEXT, exposure_level=1)
    client.post("/places", json=place, headers=headers).raise_for_status()
    client.post("/drives", json=drive, headers=headers).raise_for_status()
    return account


@pytest.mark.parametrize(("method", "path"), PRIVATE_OPERATIONS)
def test_operation_requires_token(client, method, path):
    assert get_error(send_request(client, method, path)) == (401, "unauthorized")


@pytest.mark.parametrize(("method", "path"), PRIVATE_OPERATIONS)
def test_operation_is_isolated_from_another_account(client, owner, other_account, method, path):
    initial_data = export_data(client, owner)

    response = send_request(client, method, path, other_account.headers)

    assert PRIVATE_TEXT not in response.text
    assert owner.profile.email not in response.text
    assert export_data(client, owner) == initial_data


@pytest.mark.usefixtures("owner")
@pytest.mark.parametrize(
    ("method", "path"), [operation for operation in PRIVATE_OPERATIONS if "{" in operation[1]]
)
def test_row_of_another_account_is_not_found(client, other_account, method, path):
    response = send_request(client, method, path, other_account.headers)

    assert get_error(response) == (404, "not_found")


@pytest.mark.usefixtures("owner")
def test_completions_of_another_account_are_not_listed(client, other_account):
    assert client.get("/exposure/completions", headers=other_account.headers).json() == []


@pytest.mark.usefixtures("owner")
def test_id_and_idempotency_key_of_another_account_can_be_reused(client, other_account):
    headers = other_account.headers | {"Idempotency-Key": "1"}

    response = send_request(client, "POST", "/drives", headers)

    assert response.json()["exposure_level"] == 2
