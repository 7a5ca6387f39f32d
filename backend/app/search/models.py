"""Tables of the search index. Each row belongs to one version of the road data."""

from typing import NamedTuple

from sqlalchemy import BigInteger, Column, Index, Text
from sqlalchemy.dialects.postgresql import ARRAY, JSONB, TSVECTOR
from sqlmodel import Field, SQLModel


class House(NamedTuple):
    lat: float
    lng: float
    street: str
    postcode: str


class SearchEntry(SQLModel, table=True):
    __tablename__ = "search_entry"
    __table_args__ = (Index("ix_search_entry_keys", "keys", postgresql_using="gin"),)

    id: int | None = Field(default=None, primary_key=True, sa_type=BigInteger)
    version_id: str
    place_id: str
    kind: str
    name: str
    address: str
    locality: str
    lat: float
    lng: float
    importance: float
    names: list[str] = Field(sa_column=Column(ARRAY(Text), nullable=False))
    """The normalised name, then its aliases."""
    keywords: list[str] = Field(sa_column=Column(ARRAY(Text), nullable=False))
    context: str
    """Normalised words of the street, settlements and postcodes that locate the entry."""
    houses: dict[str, House] = Field(sa_column=Column(JSONB, nullable=False))
    """By house number, for a street or a postcode."""
    keys: str = Field(sa_column=Column(TSVECTOR, nullable=False))


class SearchTerm(SQLModel, table=True):
    """A word of the index, or the start of one, to which a mistyped word can be corrected."""

    __tablename__ = "search_term"
    __table_args__ = (
        Index(
            "ix_search_term_trigrams",
            "term",
            postgresql_using="gin",
            postgresql_ops={"term": "gin_trgm_ops"},
        ),
    )

    term: str = Field(primary_key=True)
    version_id: str = Field(primary_key=True)
