"""Fetches a bounded set of entries that may match a query, whatever the size of the index."""

from collections.abc import Iterable, Mapping, Sequence
from dataclasses import dataclass
from typing import NamedTuple

from sqlalchemy import Connection, column, text

from app.geo import Point
from app.search.index_keys import (
    CONTEXT_FIELD,
    LOCAL_CELL_DEG,
    MIN_KEY_LENGTH,
    NAME_FIELD,
    PROMINENT_KEY,
    REGIONAL_CELL_DEG,
    build_neighborhood_keys,
    build_word_key,
)
from app.search.query import ParsedQuery

# Further words slow a lookup more than they narrow it. Ranking still compares them.
MAX_LOOKUP_WORD_COUNT = 5
MAX_SCANNED_ROW_COUNT = 1000
MAX_CANDIDATES_PER_LOOKUP = 30


class Candidate(NamedTuple):
    place_id: str
    kind: str
    name: str
    address: str
    locality: str
    lat: float
    lng: float
    importance: float
    names: list[str]
    keywords: list[str]
    context: str
    house: tuple[float, float, str, str] | None
    """The fields of the `House` with the query's number, if the entry has one."""
    scanned_row_count: int
    """How many rows the lookup that found this entry read."""


# The inner ORDER BY approximates `ranking.py`. SQLAlchemy caches the metadata of declared columns.
FETCH_CANDIDATES = text("""
    SELECT DISTINCT ON (id)
        place_id, kind, name, address, locality, lat, lng, importance, names, keywords, context,
        houses -> CAST(:house_number AS text) AS house, scanned_row_count
    FROM unnest(CAST(string_to_array(:lookups, ',') AS tsquery[])) AS lookup, LATERAL (
        SELECT *, count(*) OVER () AS scanned_row_count FROM (
            SELECT * FROM search_entry
            WHERE keys @@ lookup AND version_id = :version_id
            LIMIT :max_scanned_row_count
        ) AS scanned
        ORDER BY
            0.35 * importance
            + 0.2 * CAST(CAST(:name AS text) = ANY(names) AS integer)
            + 0.15 * CAST(starts_with(names[1], :name) AS integer)
            + 0.15 * CAST(starts_with(names[1], :first_word) AS integer)
            - 0.004 * length(name)
            - 0.1 * (1 - 0.6 * importance)
                * coalesce(ln(1 + 55 * (point(lng * 0.6, lat) <-> point(:lng * 0.6, :lat))), 0)
            DESC
        LIMIT :max_candidate_count
    ) AS best
    ORDER BY id, scanned_row_count DESC
""").columns(*map(column, Candidate._fields))


@dataclass(frozen=True)
class CandidateSource:
    connection: Connection
    version_id: str
    query: ParsedQuery
    origin: Point | None

    def fetch_candidates(
        self, words: Sequence[str], corrections: Mapping[str, Sequence[str]]
    ) -> list[Candidate]:
        """Return entries that have the leading `words`, each as typed or in `corrections`."""
        words = words[:MAX_LOOKUP_WORD_COUNT]
        if len(words) > 1 and len(words[-1]) < MIN_KEY_LENGTH and words[-1].isalpha():
            words = words[:-1]
        conditions = _build_text_conditions([[word, *corrections.get(word, ())] for word in words])
        candidates = self._fetch_scoped_candidates(conditions)
        # A lookup with no scope is slow for exactly those words that match plenty nearby.
        if not self.origin or len(candidates) < MAX_CANDIDATES_PER_LOOKUP:
            candidates += self._run_lookups(conditions)
        return candidates

    def _fetch_scoped_candidates(self, conditions: Sequence[str]) -> list[Candidate]:
        """Return entries that are prominent or in the region around the origin."""
        if self.origin is None:
            return self._run_lookups(_restrict_conditions(conditions, [PROMINENT_KEY]))
        regional_keys = [PROMINENT_KEY, *build_neighborhood_keys(self.origin, REGIONAL_CELL_DEG)]
        candidates = self._run_lookups(_restrict_conditions(conditions, regional_keys))
        # A scan that reached its limit may have missed the nearest and the most important entries.
        if any(candidate.scanned_row_count == MAX_SCANNED_ROW_COUNT for candidate in candidates):
            local_keys = build_neighborhood_keys(self.origin, LOCAL_CELL_DEG)
            candidates += self._run_lookups(
                _restrict_conditions(conditions, local_keys)
                + _restrict_conditions(conditions, [PROMINENT_KEY])
            )
        return candidates

    def _run_lookups(self, lookups: Sequence[str]) -> list[Candidate]:
        article = "the " if self.query.starts_with_article else ""
        parameters = {
            "lookups": ",".join(lookups),  # psycopg would escape a list's elements in Python.
            "version_id": self.version_id,
            "name": article + " ".join(self.query.words),
            "first_word": article + self.query.words[0],
            "house_number": self.query.house_number,
            "lat": self.origin and self.origin.lat,
            "lng": self.origin and self.origin.lng,
            "max_scanned_row_count": MAX_SCANNED_ROW_COUNT,
            "max_candidate_count": MAX_CANDIDATES_PER_LOOKUP,
        }
        return [
            Candidate(*row) for row in self.connection.execute(FETCH_CANDIDATES, parameters).all()
        ]


def _build_text_conditions(spellings_by_word: Sequence[Sequence[str]]) -> list[str]:
    """Return tsquery texts for every word in the name, and for some words in the context.

    They are looked up separately so that the roads in Bristol cannot displace "Bristol Road".
    """
    in_name = [_join_word_keys(spellings, NAME_FIELD) for spellings in spellings_by_word]
    if len(in_name) == 1:
        return in_name
    in_any_field = [
        _join_word_keys(spellings, NAME_FIELD, CONTEXT_FIELD) for spellings in spellings_by_word
    ]
    starts_or_ends_in_name = f"({in_name[0]} | {in_name[-1]})"
    return [" & ".join(in_name), " & ".join([starts_or_ends_in_name, *in_any_field])]


def _restrict_conditions(conditions: Sequence[str], scope_keys: Iterable[str]) -> list[str]:
    scope = _join_keys(scope_keys)
    return [f"{condition} & {scope}" for condition in conditions]


def _join_word_keys(spellings: Sequence[str], *fields: str) -> str:
    # The singular finds "Tesco" from "tescos".
    singulars = [word.removesuffix("s") for word in spellings[:1] if len(word) > 3]
    return _join_keys(
        {build_word_key(field, word) for field in fields for word in (*spellings, *singulars)}
    )


def _join_keys(keys: Iterable[str]) -> str:
    """Keys come from `normalize_text` and `index_keys`, so none holds a tsquery operator."""
    return f"({' | '.join(sorted(keys))})"
