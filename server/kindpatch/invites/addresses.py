"""Validates e-mail addresses, and generates sign-in addresses for children without one."""

import re
import unicodedata
from collections.abc import Iterable
from itertools import count

from email_validator import validate_email
from sqlalchemy import ARRAY, Text, any_, bindparam, select, union
from sqlalchemy.ext.asyncio import AsyncSession

from kindpatch.core.email_indexes import extract_stem
from kindpatch.core.mail import GENERATED_EMAIL_DOMAIN
from kindpatch.invites.models import Invite
from kindpatch.users.models import User

GENERATED_EMAIL_PATTERN = re.compile(rf"[a-z0-9.]{{1,64}}@{re.escape(GENERATED_EMAIL_DOMAIN)}")
MAX_WORD_LENGTH = 12
# Latin letters that Unicode does not decompose into an ASCII letter and an accent.
ASCII_REPLACEMENTS = str.maketrans(
    {"æ": "ae", "œ": "oe", "ø": "o", "ł": "l", "đ": "d", "ð": "d", "þ": "th", "\u0131": "i"}
)

# Both conditions are indexed, so the planner can use the one that fewer addresses meet.
SELECT_RESERVED_EMAILS = union(
    *(
        select(email_column).where(
            email_column.endswith(f"@{GENERATED_EMAIL_DOMAIN}"),
            extract_stem(email_column) == any_(bindparam("local_parts", type_=ARRAY(Text))),
        )
        for email_column in (User.email, Invite.email)
    )
)


def normalize_email(text: str) -> str:
    """Return the stored form of an address. Raise ValueError if it is not valid."""
    email = text.strip().lower()
    if GENERATED_EMAIL_PATTERN.fullmatch(email):
        return email
    return validate_email(email, check_deliverability=False).normalized


def get_local_part(name: str) -> str:
    """Return the first and last word of `name` in ASCII letters: `joao.conceicao`."""
    decomposed_name = unicodedata.normalize("NFKD", name).casefold().translate(ASCII_REPLACEMENTS)
    words = re.sub(r"[^a-z\s]", "", decomposed_name).split() or ["student"]
    return ".".join(word[:MAX_WORD_LENGTH] for word in words[:1] + words[1:][-1:])


class EmailGenerator:
    """Generates addresses outside `reserved_emails`. A namesake gets a numeric suffix."""

    def __init__(self, reserved_emails: set[str]) -> None:
        self.reserved_emails = reserved_emails
        self.last_suffixes: dict[str, int] = {}

    def generate_email(self, name: str) -> str:
        local_part = get_local_part(name)
        for suffix in count(self.last_suffixes.get(local_part, 0) + 1):
            email = f"{local_part}{suffix if suffix > 1 else ''}@{GENERATED_EMAIL_DOMAIN}"
            if email not in self.reserved_emails:
                break
        self.last_suffixes[local_part] = suffix
        return email


async def load_reserved_emails(session: AsyncSession, names: Iterable[str]) -> set[str]:
    """Return the existing generated addresses that an address for `names` could collide with."""
    local_parts = list({get_local_part(name) for name in names})
    return set(await session.scalars(SELECT_RESERVED_EMAILS, {"local_parts": local_parts}))
