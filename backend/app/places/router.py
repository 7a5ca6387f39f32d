from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Path

from app.auth.dependencies import PrincipalDep
from app.database import get_account_row
from app.live_updates.schemas import Resource
from app.places import service
from app.places.models import SavedPlace
from app.places.schemas import SavedPlaceCreate, SavedPlacePublic, SavedPlaceUpdate
from app.request_session import SessionDep
from app.writes.dependencies import AccountWriteDep

router = APIRouter(prefix="/places", tags=["places"])

SavedPlaceId = Annotated[UUID, Path(alias="id")]


@router.get("")
def list_places(principal: PrincipalDep, session: SessionDep) -> list[SavedPlacePublic]:
    """List the saved places, oldest first."""
    return service.list_places(session, principal.user_id)


@router.post("")
def create_place(fields: SavedPlaceCreate, write: AccountWriteDep) -> SavedPlacePublic:
    """An existing id returns that place unchanged. A deleted id is 410 `deleted`."""
    write.lock_account()
    write.reject_deleted_id(fields.id)
    place = service.create_place(write.session, write.user_id, fields)
    write.commit(Resource.PLACES)
    return SavedPlacePublic.model_validate(place)


@router.patch("/{id:uuid}")
def update_place(
    saved_place_id: SavedPlaceId, update: SavedPlaceUpdate, write: AccountWriteDep
) -> SavedPlacePublic:
    write.lock_account()
    place = get_account_row(write.session, SavedPlace, write.user_id, saved_place_id)
    if write.claim_idempotency_key():
        place.label = update.label
        write.commit(Resource.PLACES)
    return SavedPlacePublic.model_validate(place)


@router.delete("/{id:uuid}", status_code=204)
def delete_place(saved_place_id: SavedPlaceId, write: AccountWriteDep) -> None:
    write.lock_account()
    write.delete_row(SavedPlace, saved_place_id)
    write.commit(Resource.PLACES)
