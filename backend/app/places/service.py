from uuid import UUID

from sqlmodel import Session, col, func, select

from app.database import fetch_dicts
from app.errors import ApiError
from app.places.models import SavedPlace
from app.places.schemas import SavedPlaceCreate, SavedPlacePublic

MAX_PLACES_PER_ACCOUNT = 1000


class PlaceLimitReachedError(ApiError):
    status_code = 409
    code = "place_limit_reached"


def list_places(session: Session, user_id: UUID) -> list[SavedPlacePublic]:
    statement = (
        select(SavedPlace)
        .where(SavedPlace.user_id == user_id)
        .order_by(col(SavedPlace.created_at), col(SavedPlace.id))
    )
    rows = fetch_dicts(session.connection().execute(statement))
    return [SavedPlacePublic.model_validate(row) for row in rows]


def create_place(session: Session, user_id: UUID, fields: SavedPlaceCreate) -> SavedPlace:
    """Return an existing place unchanged, so that a late duplicate cannot undo a rename."""
    if existing_place := session.get(SavedPlace, (user_id, fields.id)):
        return existing_place
    place_count = session.exec(select(func.count()).where(SavedPlace.user_id == user_id)).one()
    if place_count >= MAX_PLACES_PER_ACCOUNT:
        raise PlaceLimitReachedError(f"An account holds at most {MAX_PLACES_PER_ACCOUNT} places.")
    place = SavedPlace(user_id=user_id, **fields.model_dump())
    session.add(place)
    return place
