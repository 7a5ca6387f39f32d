"""Reduces names and queries to comparable words. Indexing and querying share these rules."""

import re
import unicodedata
from collections.abc import Sequence
from functools import lru_cache
from itertools import chain, pairwise

STOP_WORDS = frozenset({"the", "and", "of", "in", "at", "on", "near", "nearest"})

SYNONYM_GROUPS = (
    "street st", "saint st", "road rd", "avenue ave av", "lane ln", "drive dr", "doctor dr",
    "close cl", "crescent cres", "court ct", "place pl", "square sq", "terrace terr tce",
    "gardens gdns", "grove gr", "green grn", "park pk", "parade pde", "mount mt", "great gt",
    "upper upr", "lower lwr", "north nth", "south sth", "centre center ctr", "station stn",
    "roundabout rbt", "estate est", "industrial ind", "cottages cotts", "buildings bldgs",
    "first 1st", "second 2nd", "third 3rd", "cooperative coop",
)  # fmt: skip

_SYNONYM_SETS = [set(group.split()) for group in SYNONYM_GROUPS]
_VARIANTS_BY_WORD = {
    word: frozenset[str]().union(*(group for group in _SYNONYM_SETS if word in group))
    for word in chain(*_SYNONYM_SETS)
}
_OUTWARD_CODE = r"[a-z]{1,2}\d[a-z\d]?"
_INWARD_CODE = r"\d[a-z]{2}"
_POSTCODE_PATTERN = re.compile(rf"({_OUTWARD_CODE})(?: ({_INWARD_CODE}))?")
_UNSPACED_POSTCODE_PATTERN = re.compile(rf"\b({_OUTWARD_CODE})({_INWARD_CODE})\b")
# No postcode district starts with 0, so the second character of "P030" is the letter O.
_ZERO_FOR_LETTER_PATTERN = re.compile(r"\b([a-z])0(?=\d)")
_APOSTROPHE_PATTERN = re.compile("['`\u2018\u2019\u02bc\u00b4]")
_DIACRITIC_PATTERN = re.compile("[\u0300-\u036f]")
_WORD_PATTERN = re.compile(r"[a-z0-9]+")


@lru_cache(maxsize=65_536)
def normalize_text(text: str) -> str:
    """Return the words of `text` in lower-case ASCII letters and digits, one space apart."""
    text = unicodedata.normalize("NFKD", _APOSTROPHE_PATTERN.sub("", text)).casefold()
    text = _DIACRITIC_PATTERN.sub("", text).replace("&", " and ")
    text = _ZERO_FOR_LETTER_PATTERN.sub(r"\1o", " ".join(_WORD_PATTERN.findall(text)))
    return _UNSPACED_POSTCODE_PATTERN.sub(r"\1 \2", text)


@lru_cache(maxsize=65_536)
def format_postcode(text: str) -> str:
    """Return `text` as "PO30 5TG" or "PO30", or "" if it is neither a postcode nor a district."""
    match = _POSTCODE_PATTERN.fullmatch(normalize_text(text))
    return match[0].upper() if match else ""


def get_word_variants(word: str) -> frozenset[str]:
    """Return `word` with its abbreviations, or with what it abbreviates."""
    return _VARIANTS_BY_WORD.get(word) or frozenset({word})


def get_significant_words(name: str) -> list[str]:
    words = name.split()
    return [word for word in words if word not in STOP_WORDS] or words


def join_adjacent_words(words: Sequence[str]) -> list[str]:
    """Return each adjacent pair as one word, so that "seaview" finds "Sea View"."""
    return [first + second for first, second in pairwise(words)]
