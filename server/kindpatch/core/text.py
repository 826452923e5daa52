"""Normal forms of text, for comparing names."""

import re
import unicodedata

# Control characters, soft hyphen, zero-width space, direction marks and byte order mark.
INVISIBLE_CHARACTERS = re.compile(
    r"[\x00-\x08\x0e-\x1b\x7f\xad\u200b\u200e\u200f\u202a-\u202e\ufeff]"
)
COMBINING_ACCENTS = re.compile(r"[\u0300-\u036f]")


def normalize_text(text: str) -> str:
    return unicodedata.normalize("NFC", " ".join(INVISIBLE_CHARACTERS.sub("", text).split()))


def get_match_key(name: str) -> str:
    """Names of people and classes match regardless of case, spacing and apostrophe style."""
    return normalize_text(name).casefold().replace("\u2019", "'")


def get_search_key(name: str) -> str:
    """The match key without accents. `classes.search_key` stores it: a change needs a migration."""
    return COMBINING_ACCENTS.sub("", unicodedata.normalize("NFD", get_match_key(name)))
