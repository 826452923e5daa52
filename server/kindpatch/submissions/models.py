from datetime import datetime
from typing import Literal
from uuid import UUID

from sqlalchemy import CheckConstraint, ForeignKey, Index, UniqueConstraint, text
from sqlalchemy.orm import Mapped, mapped_column

from kindpatch.core.models import Base, CreationTime, PrimaryKey, create_literal_check

SubmissionStatus = Literal["submitted", "approved", "redo"]

MAX_ATTEMPT_COUNT = 3


class Submission(Base):
    """One attempt. `mission_id` and `class_id` repeat the release's, for indexes."""

    __tablename__ = "submissions"
    __table_args__ = (
        create_literal_check("status", SubmissionStatus),
        CheckConstraint(f"attempt BETWEEN 1 AND {MAX_ATTEMPT_COUNT}", name="attempt"),
        # With these columns, a class's points, counts and activity are read from the index alone.
        UniqueConstraint(
            "student_id", "mission_id", "attempt", postgresql_include=["status", "submitted_at"]
        ),
        Index(
            "uq_submissions_pending_or_approved",
            "student_id",
            "mission_id",
            unique=True,
            postgresql_where=text("status <> 'redo'"),
        ),
        Index(None, "class_id", "status", "submitted_at", "id"),
        Index(None, "reviewed_by", "reviewed_at"),
    )

    id: Mapped[PrimaryKey]
    release_id: Mapped[UUID] = mapped_column(ForeignKey("releases.id"), index=True)
    mission_id: Mapped[UUID] = mapped_column(ForeignKey("missions.id"), index=True)
    class_id: Mapped[UUID] = mapped_column(ForeignKey("classes.id"))
    student_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"))
    attempt: Mapped[int]
    text: Mapped[str | None]
    media_key: Mapped[UUID | None] = mapped_column(ForeignKey("media_files.key"), index=True)
    share_on_mural: Mapped[bool]
    status: Mapped[SubmissionStatus]
    feedback: Mapped[str | None]
    reviewed_by: Mapped[UUID | None] = mapped_column(ForeignKey("users.id"))
    reviewed_at: Mapped[datetime | None]
    # When the student pressed Send. `submitted_at` is when the server received the attempt.
    queued_at: Mapped[datetime]
    submitted_at: Mapped[CreationTime]
    # When the student saw the approval celebration.
    celebrated_at: Mapped[datetime | None]
