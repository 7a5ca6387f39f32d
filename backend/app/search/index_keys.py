"""The keys of the inverted index.

An entry has a key for each prefix of each word, so that an unfinished word is an exact lookup,
and a key for each grid cell that holds it, so that one index scan filters by text and by area.
"""

import math
from collections.abc import Iterable
from functools import lru_cache

from app.geo import Point
from app.search.normalization import get_significant_words, get_word_variants, join_adjacent_words

NAME_FIELD = "n"
CONTEXT_FIELD = "c"
PROMINENT_KEY = "prominent"
MIN_PROMINENT_IMPORTANCE = 0.5

MIN_KEY_LENGTH = 2
# Longer keys would barely narrow a lookup, and ranking compares whole words anyway.
MAX_KEY_LENGTH = 6

# Cell heights, about 3 km and 27 km. At UK latitudes a cell is roughly square.
LOCAL_CELL_DEG = 0.03
REGIONAL_CELL_DEG = 0.24
CELL_ASPECT_RATIO = 1.7


def build_entry_keys(
    names: Iterable[str], context_words: Iterable[str], point: Point, importance: float
) -> set[str]:
    keys = {_build_cell_key(point, size_deg) for size_deg in (LOCAL_CELL_DEG, REGIONAL_CELL_DEG)}
    if importance >= MIN_PROMINENT_IMPORTANCE:
        keys.add(PROMINENT_KEY)
    for name in names:
        for word in name.split() + join_adjacent_words(get_significant_words(name)):
            keys |= _build_prefix_keys(NAME_FIELD, word)
    for word in context_words:
        keys |= _build_prefix_keys(CONTEXT_FIELD, word)
    return keys


def build_word_key(field: str, word: str) -> str:
    return f"{field}_{word[:MAX_KEY_LENGTH]}"


def build_neighborhood_keys(point: Point, cell_size_deg: float) -> list[str]:
    """Return the keys of the cell that holds `point` and of the eight around it."""
    offsets = (-1, 0, 1)
    return [
        _build_cell_key(point, cell_size_deg, row, column) for row in offsets for column in offsets
    ]


def _build_cell_key(
    point: Point, size_deg: float, row_offset: int = 0, column_offset: int = 0
) -> str:
    row = math.floor(point.lat / size_deg) + row_offset
    column = math.floor(point.lng / (size_deg * CELL_ASPECT_RATIO)) + column_offset
    return f"g{size_deg}_{row}_{column}"


@lru_cache(maxsize=65_536)
def _build_prefix_keys(field: str, word: str) -> frozenset[str]:
    # One digit is enough for the sector of a postcode, as in "PO30 5".
    min_length = 1 if word[0].isdigit() else MIN_KEY_LENGTH
    return frozenset(
        build_word_key(field, variant[:length])
        for variant in get_word_variants(word)
        for length in range(min_length, MAX_KEY_LENGTH + 1)
    )
