from typing import Literal
from uuid import UUID

from sqlalchemy import ForeignKey, Index
from sqlalchemy.orm import Mapped, mapped_column

from kindpatch.core.models import Base, CreationTime, PrimaryKey, create_literal_check

AuditAction = Literal[
    "post_hidden",
    "post_unhidden",
    "comment_hidden",
    "comment_unhidden",
    "report_dismissed",
    "report_upheld",
    "student_muted",
    "student_unmuted",
    "photo_removed",
    "password_reset_issued",
    "role_changed",
    "user_deactivated",
    "user_reactivated",
    "roster_exported",
    "user_exported",
    "user_erased",
]


class AuditEntry(Base):
    """A staff action. It holds ids only, so an erasure leaves no personal data here."""

    __tablename__ = "audit_entries"
    __table_args__ = (create_literal_check("action", AuditAction), Index(None, "created_at", "id"))

    id: Mapped[PrimaryKey]
    action: Mapped[AuditAction]
    staff_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"), index=True)
    subject_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("users.id", ondelete="SET NULL"), index=True
    )
    class_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("classes.id", ondelete="SET NULL"), index=True
    )
    created_at: Mapped[CreationTime]
