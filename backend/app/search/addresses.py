"""Parses and formats the parts of an address."""

import re
from collections.abc import Sequence
from functools import lru_cache

MAX_HOUSE_NUMBER_RANGE = 40
HOUSE_NUMBER_PATTERN = re.compile(r"\d+[a-z]?")
HOUSE_NUMBER_RANGE_PATTERN = re.compile(r"(\d+) ?- ?(\d+)")


def join_address_parts(*parts: str) -> str:
    return ", ".join(dict.fromkeys(filter(None, ", ".join(parts).split(", "))))


def format_street_address(house_numbers: str, street: str) -> str:
    """Shorten a list of numbers such as "52,54,56" to "52-56"."""
    first, *others = re.split(r" *[,;] *", house_numbers)
    house_number = "-".join([first, *others[-1:]])
    return street and f"{house_number} {street}".strip()


@lru_cache(maxsize=4096)
def expand_house_numbers(tag_value: str) -> Sequence[str]:
    """Return each number in an `addr:housenumber` such as "12A", "3;5" or "2-8"."""
    numbers = HOUSE_NUMBER_PATTERN.findall(tag_value.lower())
    if match := HOUSE_NUMBER_RANGE_PATTERN.fullmatch(tag_value):
        first, last = int(match[1]), int(match[2])
        if 0 < last - first <= MAX_HOUSE_NUMBER_RANGE:
            step = 1 if (last - first) % 2 else 2
            return [str(number) for number in range(first, last + 1, step)]
    return numbers


def get_postcode_district(postcode: str) -> str:
    return postcode.partition(" ")[0]
