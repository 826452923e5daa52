from typing import Literal
from uuid import UUID

from kindpatch.classes.schemas import Term
from kindpatch.core.schemas import Schema
from kindpatch.invites.schemas import InviteOutcome
from kindpatch.users.models import Role

RowOutcome = Literal[InviteOutcome, "skip", "error"]


class ImportOptions(Schema):
    """`classId` applies to rows that name no class, and `term` to the classes that are created."""

    class_id: UUID | None = None
    dry_run: bool = False
    term: Term = ""


class ImportedRow(Schema):
    line_number: int
    name: str | None
    email: str | None
    role: Role | None
    class_name: str | None
    outcome: RowOutcome
    message: str | None


class ImportedClass(Schema):
    """`id` is null for a new class in a dry run. `inviteCount` counts this import's invites."""

    id: UUID | None
    name: str
    is_new: bool
    invite_count: int


class OutcomeCounts(Schema):
    invite: int
    enroll: int
    unchanged: int
    skip: int
    error: int


class ImportResult(Schema):
    dry_run: bool
    rows: list[ImportedRow]
    classes: list[ImportedClass]
    counts: OutcomeCounts
