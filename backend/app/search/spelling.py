"""Finds the indexed words that a mistyped word may have meant."""

from collections.abc import Iterable, Sequence
from string import ascii_lowercase

from rapidfuzz.distance import OSA
from sqlalchemy import Connection, column, text

from app.search.normalization import get_word_variants

MIN_ONE_TYPO_LENGTH = 3
MIN_TWO_TYPO_LENGTH = 8
MIN_CORRECTABLE_PREFIX_LENGTH = 5
MAX_CORRECTABLE_LENGTH = 24

FIND_EXACT_TERMS = text("""
    SELECT term FROM search_term
    WHERE version_id = :version_id AND term = ANY(string_to_array(:terms, ' '))
""").columns(column("term"))

# One typo can leave a short word no trigram in common with the original, so single edits are
# looked up exactly. Trigrams find the long words that are two edits away. The edits are sent
# as one string, because psycopg escapes the elements of a list one by one, in Python.
FIND_SIMILAR_TERMS = text("""
    SELECT term FROM search_term
    WHERE version_id = :version_id AND term = ANY(string_to_array(:edits, ' '))
    UNION
    SELECT similar_term.term
    FROM unnest(CAST(:long_words AS text[])) AS word, LATERAL (
        SELECT term FROM search_term
        WHERE version_id = :version_id AND term % word
        ORDER BY term <-> word LIMIT 20
    ) AS similar_term
""").columns(column("term"))


def list_vocabulary_terms(words: Iterable[str]) -> list[str]:
    variants = {variant for word in words if word.isalpha() for variant in get_word_variants(word)}
    prefixes = {
        variant[:length]
        for variant in variants
        for length in range(MIN_CORRECTABLE_PREFIX_LENGTH, len(variant))
    }
    return sorted(variants | prefixes)


def get_typo_limit(word: str) -> int:
    """Return how many edits `word` may be from its match. Numbers and postcodes allow none."""
    if not word.isalpha() or not MIN_ONE_TYPO_LENGTH <= len(word) <= MAX_CORRECTABLE_LENGTH:
        return 0
    return 2 if len(word) >= MIN_TWO_TYPO_LENGTH else 1


def find_corrections(
    connection: Connection, version_id: str, words: Sequence[str]
) -> dict[str, list[str]]:
    """Return, for each of `words`, the indexed terms within its typo limit."""
    edits = {edit for word in words if get_typo_limit(word) for edit in _list_single_edits(word)}
    parameters = {
        "version_id": version_id,
        "edits": " ".join(edits),
        "long_words": [word for word in words if get_typo_limit(word) > 1],
    }
    terms = connection.scalars(FIND_SIMILAR_TERMS, parameters).all()
    return {
        word: [term for term in terms if OSA.distance(word, term) <= get_typo_limit(word)]
        for word in words
    }


def find_indexed_terms(connection: Connection, version_id: str, terms: list[str]) -> set[str]:
    parameters = {"version_id": version_id, "terms": " ".join(terms)}
    return set(connection.scalars(FIND_EXACT_TERMS, parameters))


def _list_single_edits(word: str) -> list[str]:
    edits = []
    for index in range(len(word) + 1):
        head, tail = word[:index], word[index:]
        edits += [head + tail[1:], head + tail[1:2] + tail[:1] + tail[2:]]
        edits += [head + letter + rest for letter in ascii_lowercase for rest in (tail, tail[1:])]
    return edits
