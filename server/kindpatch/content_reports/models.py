from datetime import datetime
from typing import Literal
from uuid import UUID

from sqlalchemy import ForeignKey, Index, text
from sqlalchemy.orm import Mapped, mapped_column

from kindpatch.core.models import Base, CreationTime, PrimaryKey, create_literal_check

ContentType = Literal["post", "comment"]
ReportReason = Literal["unkind", "private_information", "unsafe", "other"]
ReportResolution = Literal["dismissed", "hidden"]


class ContentReport(Base):
    """`text` and `media_key` are a snapshot of the reported content, cleared on resolution."""

    __tablename__ = "content_reports"
    __table_args__ = (
        create_literal_check("content_type", ContentType),
        create_literal_check("reason", ReportReason),
        create_literal_check("resolution", ReportResolution),
        Index(None, "class_id", "created_at", "id"),
        Index(
            "ix_content_reports_open",
            "created_at",
            "id",
            postgresql_where=text("resolution IS NULL"),
        ),
        Index(
            "uq_content_reports_open_post",
            "post_id",
            "reporter_id",
            unique=True,
            postgresql_where=text("resolution IS NULL AND content_type = 'post'"),
        ),
        Index(
            "uq_content_reports_open_comment",
            "comment_id",
            "reporter_id",
            unique=True,
            postgresql_where=text("resolution IS NULL"),
        ),
    )

    id: Mapped[PrimaryKey]
    class_id: Mapped[UUID] = mapped_column(ForeignKey("classes.id"))
    content_type: Mapped[ContentType]
    post_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("posts.id", ondelete="SET NULL"), index=True
    )
    comment_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("comments.id", ondelete="SET NULL"), index=True
    )
    # A report does not block the deletion of its sender. The refusal would tell a coordinator
    # who reported them.
    reporter_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("users.id", ondelete="SET NULL"), index=True
    )
    author_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"), index=True)
    reason: Mapped[ReportReason]
    text: Mapped[str | None]
    media_key: Mapped[UUID | None] = mapped_column(ForeignKey("media_files.key"), index=True)
    resolution: Mapped[ReportResolution | None]
    resolved_at: Mapped[datetime | None]
    created_at: Mapped[CreationTime]
