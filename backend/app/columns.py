"""Column types that several tables share."""

from enum import StrEnum

from sqlalchemy import Enum


def create_enum_type(enum_class: type[StrEnum]) -> Enum:
    """Store an enum's values as text, so that adding a member needs no migration."""
    return Enum(
        enum_class,
        native_enum=False,
        length=32,
        values_callable=lambda members: [member.value for member in members],
    )
