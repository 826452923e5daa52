from typing import Any

from sqlalchemy.orm import Bundle

from kindpatch.users.models import User


def create_person_bundle(name: str, user: type[User] = User) -> Bundle[Any]:
    """Select the `Person` fields of `user`, which may be an alias, as the row attribute `name`."""
    return Bundle(name, user.id, user.name, user.role, user.photo_key)
