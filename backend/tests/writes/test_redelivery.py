"""An ordered queue of writes, any of which is delivered again at any later time."""

import random

from tests.api_helpers import build_drive, build_place

WRITE_COUNT = 200
REDELIVERY_PROBABILITY = 0.5


def generate_write(generator, labels_by_id, notes_by_id, text):
    """Return a request, and apply its effect to the expected state."""
    action = generator.choice(["create", "create", "update", "update", "delete"])
    if generator.random() < 0.5:
        if action == "create" or not labels_by_id:
            place = build_place(label=text)
            labels_by_id[place["id"]] = text
            return "POST", "/places", place
        place_id = generator.choice(list(labels_by_id))
        if action == "update":
            labels_by_id[place_id] = text
            return "PATCH", f"/places/{place_id}", {"label": text}
        del labels_by_id[place_id]
        return "DELETE", f"/places/{place_id}", None
    drive = build_drive(note=text)
    if action != "create" and notes_by_id:
        drive["id"] = generator.choice(list(notes_by_id))
        if action == "delete":
            del notes_by_id[drive["id"]]
            return "DELETE", f"/drives/{drive['id']}", None
    notes_by_id[drive["id"]] = text
    return "POST", "/drives", drive


def test_redelivered_writes_leave_state_unchanged(signed_in_client):
    generator = random.Random(1)
    labels_by_id, notes_by_id, writes = {}, {}, []

    def send_write(index):
        method, path, body = writes[index]
        headers = {"Idempotency-Key": str(index)}
        return signed_in_client.request(method, path, json=body, headers=headers)

    for index in range(WRITE_COUNT):
        writes.append(generate_write(generator, labels_by_id, notes_by_id, f"Write {index}"))
        send_write(index).raise_for_status()
        while generator.random() < REDELIVERY_PROBABILITY:
            assert send_write(generator.randint(0, index)).status_code in (200, 204, 404, 410)

    export = signed_in_client.get("/account/export").json()
    assert {place["id"]: place["label"] for place in export["places"]} == labels_by_id
    assert {drive["id"]: drive["note"] for drive in export["drives"]} == notes_by_id
