import pytest
from sqlmodel import SQLModel, func, select

from app.billing.gateway import ProductId
from tests.api_helpers import build_drive, build_place, get_error


@pytest.fixture
def integrations(apple_integrations):
    return apple_integrations


@pytest.fixture
def populated_client(signed_in_client, account, app_store):
    """A client whose account has a row in every table that an email account uses."""
    client = signed_in_client
    deleted_place = build_place()
    purchase = app_store.create_purchase(ProductId.MONTHLY, account.profile.id)
    proof = app_store.sign_transaction(purchase)
    drive = build_drive(exposure_level=1, note="Calmer today")
    for response in (
        client.post("/places", json=build_place()),
        client.post("/places", json=deleted_place),
        client.delete(f"/places/{deleted_place['id']}"),
        client.post("/drives", json=drive, headers={"Idempotency-Key": "1"}),
        client.post("/billing/verify", json={"store": "app_store", "proof": proof}),
        client.post("/auth/email/request", json={"email": account.profile.email}),
    ):
        response.raise_for_status()
    return client


def list_populated_tables(session):
    return {
        name
        for name, table in SQLModel.metadata.tables.items()
        if not name.startswith("search_")
        and session.exec(select(func.count()).select_from(table)).one()
    }


def test_export_holds_all_account_data(populated_client, account):
    export = populated_client.get("/account/export").json()

    assert export["profile"]["email"] == account.profile.email
    assert [place["label"] for place in export["places"]] == ["Home"]
    assert [drive["note"] for drive in export["drives"]] == ["Calmer today"]
    assert [completion["level"] for completion in export["exposure_completions"]] == [1]
    assert [row["product_id"] for row in export["subscriptions"]] == [ProductId.MONTHLY]


@pytest.mark.parametrize("drive_count", [0, 4, 5])
def test_export_holds_every_page_of_drives(signed_in_client, monkeypatch, drive_count):
    monkeypatch.setattr("app.account.export.DRIVE_PAGE_SIZE", 2)
    for _ in range(drive_count):
        signed_in_client.post("/drives", json=build_drive())

    drives = signed_in_client.get("/account/export").json()["drives"]

    assert drives == signed_in_client.get("/drives").json()["items"]
    assert len(drives) == drive_count


def test_deletion_removes_every_row(populated_client, session):
    assert len(list_populated_tables(session)) == 9

    populated_client.delete("/account")

    assert list_populated_tables(session) == set()


def test_deletion_revokes_token(signed_in_client):
    signed_in_client.delete("/account")

    assert get_error(signed_in_client.get("/profile")) == (401, "account_deleted")
