from uuid import UUID

from kindpatch.core.schemas import Schema


class ClassSummary(Schema):
    id: UUID
    name: str
    term: str
    archived: bool
    student_count: int
    teacher_count: int
