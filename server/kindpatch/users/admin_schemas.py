"""Schemas of the coordinator's user administration."""

from datetime import datetime
from uuid import UUID

from kindpatch.core.cursors import SearchQuery
from kindpatch.core.schemas import Name, Schema, declare_omittable_field
from kindpatch.invites.schemas import Email
from kindpatch.users.models import Role
from kindpatch.users.schemas import Person


class UserChanges(Schema):
    name: Name = declare_omittable_field()
    email: Email = declare_omittable_field()
    role: Role = declare_omittable_field()
    deactivated: bool = declare_omittable_field()


class UserSummary(Person):
    email: str
    class_names: list[str]
    deactivated_at: datetime | None
    erasure_requested_at: datetime | None


class UserQuery(SearchQuery):
    role: Role | None = None
    class_id: UUID | None = None
    erasure_requested: bool | None = None
