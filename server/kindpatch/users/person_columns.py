from typing import Any

from sqlalchemy import Label

from kindpatch.core.rows import nest_columns
from kindpatch.users.models import User

# The fields of `Person`.
PERSON_COLUMNS = (User.id, User.name, User.role, User.photo_key)


def select_person(name: str, user: type[User]) -> list[Label[Any]]:
    """Select a `Person` as the field `name`. `user` is `User` or an alias of it."""
    return nest_columns(name, *(getattr(user, column.key) for column in PERSON_COLUMNS))
