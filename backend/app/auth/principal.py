from dataclasses import dataclass
from uuid import UUID

from app.profiles.schemas import LicenceType


@dataclass(frozen=True)
class Principal:
    """The caller of a request, with the profile fields that authorise a route."""

    session_id: UUID
    user_id: UUID
    licence_type: LicenceType
    is_premium: bool
