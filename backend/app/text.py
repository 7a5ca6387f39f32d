"""Validation of text that a driver types. Lengths count code points after `normalize_text`."""

import unicodedata

from pydantic import BeforeValidator

# What JavaScript's `trim` removes, so that the app and the server count the same characters.
TRIMMED_CHARACTERS = (
    "\t\n\v\f\r \u00a0\u1680\u2000\u2001\u2002\u2003\u2004\u2005\u2006\u2007\u2008\u2009\u200a"
    "\u2028\u2029\u202f\u205f\u3000\ufeff"
)
# NFC takes quadratic time on a long run of combining marks.
MAX_RAW_TEXT_LENGTH = 4000


def normalize_text(value: object) -> object:
    """Trim a string and convert it to NFC. Other types are left for the field to refuse."""
    if not isinstance(value, str):
        return value
    text = value.strip(TRIMMED_CHARACTERS)
    if "\x00" in text:
        raise ValueError("text must not contain a NUL character")
    return text if len(text) > MAX_RAW_TEXT_LENGTH else unicodedata.normalize("NFC", text)


NormalizedText = BeforeValidator(normalize_text)
