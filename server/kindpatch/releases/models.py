from datetime import datetime
from uuid import UUID

from sqlalchemy import CheckConstraint, ForeignKey, Index, UniqueConstraint, text
from sqlalchemy.orm import Mapped, mapped_column

from kindpatch.core.models import Base, CreationTime, PrimaryKey


class Release(Base):
    __tablename__ = "releases"
    __table_args__ = (
        UniqueConstraint("class_id", "mission_id"),
        CheckConstraint("due_at > opens_at", name="due_after_opening"),
        Index("ix_releases_unnotified", "opens_at", postgresql_where=text("notified_at IS NULL")),
    )

    id: Mapped[PrimaryKey]
    mission_id: Mapped[UUID] = mapped_column(ForeignKey("missions.id"), index=True)
    class_id: Mapped[UUID] = mapped_column(ForeignKey("classes.id"))
    opens_at: Mapped[datetime]
    due_at: Mapped[datetime | None]
    sent_by: Mapped[UUID] = mapped_column(ForeignKey("users.id"), index=True)
    notified_at: Mapped[datetime | None]
    created_at: Mapped[CreationTime]
