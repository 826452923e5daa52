from datetime import datetime
from uuid import UUID

from kindpatch.audit.models import AuditAction
from kindpatch.core.schemas import Schema
from kindpatch.users.schemas import Person


class AuditEntryDetail(Schema):
    """`subject` and the class are null when the action has none, or after their deletion."""

    id: UUID
    action: AuditAction
    staff: Person
    subject: Person | None
    class_id: UUID | None
    class_name: str | None
    created_at: datetime
