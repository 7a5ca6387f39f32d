from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Path, Query

from app.auth.dependencies import PrincipalDep
from app.database import get_account_row
from app.drives import service
from app.drives.models import Drive
from app.drives.schemas import (
    DriveListParameters,
    DrivePage,
    DrivePublic,
    DriveUpsert,
    ExposureCompletionPublic,
)
from app.live_updates.schemas import Resource
from app.request_session import SessionDep
from app.writes.dependencies import AccountWriteDep

router = APIRouter(tags=["drives"])

DriveId = Annotated[UUID, Path(alias="id")]


@router.get("/drives")
def list_drives(
    parameters: Annotated[DriveListParameters, Query()],
    principal: PrincipalDep,
    session: SessionDep,
) -> DrivePage:
    """List drives, newest first."""
    return service.get_drive_page(session, principal.user_id, parameters.limit, parameters.cursor)


@router.post("/drives")
def upsert_drive(fields: DriveUpsert, write: AccountWriteDep) -> DrivePublic:
    """Create or replace a drive. A deleted id is 410 `deleted`."""
    write.lock_account()
    write.reject_deleted_id(fields.id)
    if not write.claim_idempotency_key():
        return DrivePublic.model_validate(
            get_account_row(write.session, Drive, write.user_id, fields.id)
        )
    service.upsert_drive(write.session, write.user_id, fields)
    if service.record_completion(write.session, write.user_id, fields):
        write.commit(Resource.DRIVES, Resource.COMPLETIONS)
    else:
        write.commit(Resource.DRIVES)
    return DrivePublic.model_validate(fields)


@router.get("/drives/{id:uuid}")
def get_drive(drive_id: DriveId, principal: PrincipalDep, session: SessionDep) -> DrivePublic:
    return DrivePublic.model_validate(get_account_row(session, Drive, principal.user_id, drive_id))


@router.delete("/drives/{id:uuid}", status_code=204)
def delete_drive(drive_id: DriveId, write: AccountWriteDep) -> None:
    write.lock_account()
    write.delete_row(Drive, drive_id)
    write.commit(Resource.DRIVES)


@router.get("/exposure/completions")
def list_exposure_completions(
    principal: PrincipalDep, session: SessionDep
) -> list[ExposureCompletionPublic]:
    return service.list_completions(session, principal.user_id)
