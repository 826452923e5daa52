from typing import Any

from sqlalchemy import Label

from kindpatch.core.rows import nest_columns
from kindpatch.users.models import User


def select_person(name: str, user: type[User]) -> list[Label[Any]]:
    """Select a `Person` as the field `name`. `user` is `User` or an alias of it."""
    return nest_columns(name, user.id, user.name, user.role, user.photo_key)
