from uuid import UUID

from sqlalchemy.ext.asyncio import AsyncSession

from kindpatch.audit.models import AuditAction, AuditEntry
from kindpatch.auth.actor import Actor


def record_staff_action(
    session: AsyncSession,
    actor: Actor,
    action: AuditAction,
    *,
    subject_id: UUID | None = None,
    class_id: UUID | None = None,
) -> None:
    """Add an audit entry to the transaction. `subject_id` is the user whom the action affects."""
    session.add(
        AuditEntry(action=action, staff_id=actor.id, subject_id=subject_id, class_id=class_id)
    )
