"""Column groups that the release and submission responses share."""

from kindpatch.core.bundles import NestedObject
from kindpatch.journey.models import Mission, Value
from kindpatch.releases.models import Release
from kindpatch.users.models import User

RELEASE_COLUMNS = (
    Release.id,
    Release.mission_id,
    Release.class_id,
    Release.opens_at,
    Release.due_at,
    Release.sent_by,
)

MISSION_CONTENT_COLUMNS = (
    Mission.title,
    Mission.instructions,
    Mission.points,
    Mission.proof_types,
    NestedObject("value", Value.id, Value.name, Value.icon, Value.accent_color),
)


def select_person(name: str, user: type[User]) -> NestedObject:
    """Select a `Person` as the field `name`. `user` is `User` or an alias of it."""
    return NestedObject(name, user.id, user.name, user.role, user.photo_key)
