"""Parses what a driver has typed."""

import re
from dataclasses import dataclass

from app.search.index_keys import MIN_KEY_LENGTH
from app.search.normalization import STOP_WORDS, normalize_text

MAX_WORD_COUNT = 12

# A flat's number does not change where the drive ends, and "near me" is how results rank anyway.
_IGNORED_TEXT_PATTERN = re.compile(
    r"^(flat|apartment|apt|unit) (\d+[a-z]?|[a-z]) (?=.)| (near me|nearby|uk|united kingdom)$"
)
_SPACED_ROAD_NUMBER_PATTERN = re.compile(r"^((?:the )?[ab]) (?=\d)")
_LEADING_HOUSE_NUMBER_PATTERN = re.compile(r"(\d{1,4}[a-z]?)(?: \d{1,4}[a-z]?)? (?=[a-z])")


@dataclass(frozen=True)
class ParsedQuery:
    words: tuple[str, ...]
    """Without the house number. The last word may be unfinished."""
    house_number: str = ""
    starts_with_article: bool = False


def parse_query(query_text: str) -> ParsedQuery:
    text = _IGNORED_TEXT_PATTERN.sub("", normalize_text(query_text))
    text = _SPACED_ROAD_NUMBER_PATTERN.sub(r"\1", text)
    house_number = ""
    if match := _LEADING_HOUSE_NUMBER_PATTERN.match(text):
        house_number, text = match[1], text[match.end() :]
    typed_words = text.split()
    # The last word is kept even as a stop word: "the" may be the start of "theatre".
    words = [word for word in typed_words[:-1] if word not in STOP_WORDS] + typed_words[-1:]
    # In "the a", only the stop word is long enough to look up.
    if len("".join(words)) < MIN_KEY_LENGTH:
        return ParsedQuery(tuple(typed_words[-2:]), house_number)
    return ParsedQuery(tuple(words[:MAX_WORD_COUNT]), house_number, text.startswith("the "))
