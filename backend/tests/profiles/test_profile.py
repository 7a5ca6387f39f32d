import pytest

from tests.api_helpers import get_error


def test_new_profile_has_free_defaults(signed_in_client):
    profile = signed_in_client.get("/profile").json()

    assert (profile["voice_id"], profile["is_premium"]) == ("willow", False)


def test_update_changes_only_given_fields(signed_in_client):
    initial_profile = signed_in_client.get("/profile").json()
    changes = {"licence_type": "provisional", "avoid_traffic": True}

    signed_in_client.patch("/profile", json=changes | {"voice_id": None})

    assert signed_in_client.get("/profile").json() == initial_profile | changes


@pytest.mark.parametrize("body", [{"is_premium": True}, {"email": "other@example.com"}])
def test_update_rejects_server_owned_field(signed_in_client, body):
    assert get_error(signed_in_client.patch("/profile", json=body)) == (422, "invalid_request")


def test_free_driver_cannot_choose_premium_voice(signed_in_client):
    response = signed_in_client.patch("/profile", json={"voice_id": "glen"})

    assert get_error(response) == (403, "premium_required")


def test_subscriber_can_choose_premium_voice(client, create_account):
    headers = create_account(is_premium=True).headers

    response = client.patch("/profile", json={"voice_id": "glen"}, headers=headers)

    assert response.json()["voice_id"] == "glen"


def test_lapsed_subscriber_keeps_voice(client, create_account):
    headers = create_account(voice_id="glen").headers

    response = client.patch("/profile", json={"voice_id": "glen"}, headers=headers)

    assert response.json()["voice_id"] == "glen"


def test_late_duplicate_does_not_undo_later_update(signed_in_client):
    first_write = {"json": {"prompt_frequency": "low"}, "headers": {"Idempotency-Key": "1"}}
    signed_in_client.patch("/profile", **first_write)
    signed_in_client.patch("/profile", json={"prompt_frequency": "high"})

    response = signed_in_client.patch("/profile", **first_write)

    assert response.json()["prompt_frequency"] == "high"


def test_refused_write_does_not_consume_idempotency_key(signed_in_client):
    headers = {"Idempotency-Key": "1"}
    signed_in_client.patch("/profile", json={"voice_id": "glen"}, headers=headers)

    response = signed_in_client.patch("/profile", json={"avoid_traffic": True}, headers=headers)

    assert response.json()["avoid_traffic"] is True
