from kindpatch.core.bundles import NestedObject
from kindpatch.users.models import User


def select_person(name: str, user: type[User]) -> NestedObject:
    """Select a `Person` as the field `name`. `user` is `User` or an alias of it."""
    return NestedObject(name, user.id, user.name, user.role, user.photo_key)
