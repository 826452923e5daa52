from typing import Annotated
from uuid import UUID

from kindpatch.core.schemas import Name, Schema, constrain_text, declare_omittable_field
from kindpatch.users.schemas import Person

Term = Annotated[str, constrain_text(max_length=100)]


class ClassSummary(Schema):
    """The counts leave out deactivated users."""

    id: UUID
    name: str
    term: str
    archived: bool
    student_count: int
    teacher_count: int


class ClassDetail(ClassSummary):
    teacher_ids: list[UUID]
    student_ids: list[UUID]
    members: list[Person]


class ClassCreate(Schema):
    name: Name
    term: Term
    archived: bool = False


class ClassUpdate(Schema):
    name: Name = declare_omittable_field()
    term: Term = declare_omittable_field()
    archived: bool = declare_omittable_field()


class MemberAddition(Schema):
    moved_from_class_id: UUID | None = None
