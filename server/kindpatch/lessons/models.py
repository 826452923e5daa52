from datetime import datetime
from uuid import UUID

from sqlalchemy import CheckConstraint, ForeignKey, Index
from sqlalchemy.orm import Mapped, mapped_column

from kindpatch.core.models import Base, CreationTime, PrimaryKey, create_search_index


class Lesson(Base):
    __tablename__ = "lessons"
    __table_args__ = (
        CheckConstraint("duration_min > 0", name="duration"),
        Index(None, "class_id", "starts_at", "id"),
        Index(None, "starts_at", "id"),
        create_search_index("lessons", "title"),
    )

    id: Mapped[PrimaryKey]
    class_id: Mapped[UUID] = mapped_column(ForeignKey("classes.id"))
    value_id: Mapped[UUID | None] = mapped_column(ForeignKey("journey_values.id"), index=True)
    starts_at: Mapped[datetime]
    duration_min: Mapped[int]
    title: Mapped[str]
    objectives: Mapped[str]
    steps: Mapped[str]
    created_at: Mapped[CreationTime]


class LessonVideo(Base):
    __tablename__ = "lesson_videos"

    lesson_id: Mapped[UUID] = mapped_column(
        ForeignKey("lessons.id", ondelete="CASCADE"), primary_key=True
    )
    position: Mapped[int] = mapped_column(primary_key=True)
    media_key: Mapped[UUID] = mapped_column(ForeignKey("media_files.key"), index=True)
