"""The WebSocket protocol, and the events that processes exchange through Redis."""

from enum import IntEnum, StrEnum
from typing import Annotated, Literal
from uuid import UUID

from pydantic import BaseModel, Field, TypeAdapter


class Resource(StrEnum):
    PROFILE = "profile"
    ENTITLEMENT = "entitlement"
    PLACES = "places"
    DRIVES = "drives"
    COMPLETIONS = "completions"


class CloseCode(IntEnum):
    PROTOCOL_VIOLATION = 1008
    TRY_AGAIN_LATER = 1013
    UNAUTHORIZED = 4401
    ACCOUNT_DELETED = 4410


class AuthenticationMessage(BaseModel):
    token: str = Field(max_length=2000)


class ChangeEvent(BaseModel):
    type: Literal["change"] = "change"
    user_id: UUID
    resources: list[Resource]


class RevocationEvent(BaseModel):
    type: Literal["revocation"] = "revocation"
    user_id: UUID
    session_id: UUID


class DeletionEvent(BaseModel):
    type: Literal["deletion"] = "deletion"
    user_id: UUID


AccountEvent = Annotated[ChangeEvent | RevocationEvent | DeletionEvent, Field(discriminator="type")]
ACCOUNT_EVENT_ADAPTER: TypeAdapter[AccountEvent] = TypeAdapter(AccountEvent)
