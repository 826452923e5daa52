from datetime import datetime
from typing import Literal
from uuid import UUID

from sqlalchemy import ForeignKey, Index, text
from sqlalchemy.orm import Mapped, mapped_column

from kindpatch.core.models import Base, CreationTime, PrimaryKey, create_literal_check

NotificationKind = Literal[
    "mission_released",
    "submission_received",
    "submission_approved",
    "submission_redo",
    "comment_added",
    "post_hidden",
    "content_reported",
    "erasure_requested",
]


class Notification(Base):
    """Holds ids only, and is deleted with any record that it refers to."""

    __tablename__ = "notifications"
    __table_args__ = (
        create_literal_check("kind", NotificationKind),
        Index(None, "user_id", "created_at", "id"),
        Index("ix_notifications_unread", "user_id", postgresql_where=text("read_at IS NULL")),
    )

    id: Mapped[PrimaryKey]
    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id", ondelete="CASCADE"))
    kind: Mapped[NotificationKind]
    sender_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("users.id", ondelete="CASCADE"), index=True
    )
    class_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("classes.id", ondelete="CASCADE"), index=True
    )
    release_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("releases.id", ondelete="CASCADE"), index=True
    )
    submission_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("submissions.id", ondelete="CASCADE"), index=True
    )
    post_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("posts.id", ondelete="CASCADE"), index=True
    )
    comment_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("comments.id", ondelete="CASCADE"), index=True
    )
    report_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("content_reports.id", ondelete="CASCADE"), index=True
    )
    read_at: Mapped[datetime | None]
    created_at: Mapped[CreationTime]
