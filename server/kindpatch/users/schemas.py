from datetime import datetime
from typing import Annotated
from uuid import UUID

from pydantic import StringConstraints, computed_field

from kindpatch.core.schemas import Schema
from kindpatch.journey.progress_schemas import PatchProgress, ValueProgress
from kindpatch.users.models import Role

Phone = Annotated[
    str, StringConstraints(strip_whitespace=True, max_length=30, pattern=r"^[0-9+()./ -]*$")
]


class Person(Schema):
    """What classmates see of a user."""

    id: UUID
    name: str
    role: Role
    photo_key: UUID | None


class ProfileClass(Schema):
    id: UUID
    name: str
    term: str
    archived: bool
    is_teaching: bool
    is_muted: bool


class Profile(Person):
    """What the user, their teachers and coordinators see. Staff have no progress or patches."""

    email: str
    phone: str | None
    created_at: datetime
    deactivated_at: datetime | None
    erasure_requested_at: datetime | None
    classes: list[ProfileClass]
    total_points: int
    progress: list[ValueProgress]
    patches: list[PatchProgress]

    @computed_field  # type: ignore[prop-decorator]
    @property
    def photo_url(self) -> str | None:
        return f"/media/{self.photo_key}" if self.photo_key else None


class ProfileChanges(Schema):
    """Null clears a field, as does an empty `phone`."""

    phone: Phone | None = None
    photo_key: UUID | None = None
