"""Random codes for invites and password resets, made for a child to type."""

import re
import secrets

# No 0, O, 1, I or L.
CODE_ALPHABET = "23456789ABCDEFGHJKMNPQRSTUVWXYZ"
CODE_LENGTH = 12
GROUP_LENGTH = 4


def format_code(text: str) -> str:
    """Return the canonical `ABCD-EFGH-JKMN` form, ignoring case, spaces and punctuation."""
    characters = re.sub(r"[\W_]", "", text).upper()
    starts = range(0, len(characters), GROUP_LENGTH)
    return "-".join(characters[start : start + GROUP_LENGTH] for start in starts)


def generate_code() -> str:
    return format_code("".join(secrets.choice(CODE_ALPHABET) for _ in range(CODE_LENGTH)))
