"""Valid request bodies. Keyword arguments override their fields."""

from uuid import uuid4


def build_place(**fields):
    return {
        "id": str(uuid4()),
        "label": "Home",
        "lat": 50.7012,
        "lng": -1.2934,
        "place_id": "street:1",
        "address": "High Street, Newport",
        **fields,
    }


def build_drive(**fields):
    return {
        "id": str(uuid4()),
        "started_at": "2026-05-04T09:00:00Z",
        "ended_at": "2026-05-04T09:20:00Z",
        "origin_lat": 50.7012,
        "origin_lng": -1.2934,
        "dest_lat": 50.7301,
        "dest_lng": -1.1623,
        "dest_label": "Ryde",
        "distance_m": 10_000,
        "duration_s": 1200,
        "motorway_m": 0,
        "motorway_segment_count": 0,
        "planned_distance_m": 10_000,
        "reroutes": 0,
        "prompts_played": 6,
        "exposure_level": None,
        "completed": True,
        "calm_rating_before": None,
        "calm_rating": None,
        "note": None,
        "avoid_motorways": False,
        "avoid_traffic": False,
        "practice_polyline": None,
        **fields,
    }


def get_error(response):
    """Return the status and the error code, to be compared in one assertion."""
    return response.status_code, response.json()["code"]
