"""Schemas of the coordinator's user administration."""

from datetime import datetime
from typing import Annotated
from uuid import UUID

from pydantic import Field

from kindpatch.core.schemas import Name, Schema, declare_omittable_field
from kindpatch.core.search import SearchText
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


class UserQuery(Schema):
    search: SearchText = ""
    role: Role | None = None
    class_id: UUID | None = None
    erasure_requested: bool | None = None
    cursor: Annotated[str, Field(max_length=1000)] | None = None
    limit: Annotated[int, Field(ge=1, le=100)] = 20
