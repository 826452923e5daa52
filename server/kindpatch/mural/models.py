from datetime import datetime
from typing import Literal
from uuid import UUID

from sqlalchemy import CheckConstraint, ForeignKey, Index, false, text
from sqlalchemy.orm import Mapped, mapped_column

from kindpatch.core.models import Base, CreationTime, PrimaryKey, create_literal_check

PostKind = Literal["post", "submission"]


class Post(Base):
    """A share and a submission card hold no content: they show their source's."""

    __tablename__ = "posts"
    __table_args__ = (
        create_literal_check("kind", PostKind),
        CheckConstraint("(kind = 'submission') = (submission_id IS NOT NULL)", name="submission"),
        Index(None, "class_id", "created_at", "id"),
        Index(None, "author_id", "created_at", postgresql_include=["kind"]),
        Index("ix_posts_pinned", "class_id", postgresql_where=text("pinned_at IS NOT NULL")),
    )

    id: Mapped[PrimaryKey]
    class_id: Mapped[UUID] = mapped_column(ForeignKey("classes.id"))
    author_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"))
    kind: Mapped[PostKind] = mapped_column(default="post")
    text: Mapped[str] = mapped_column(default="")
    media_key: Mapped[UUID | None] = mapped_column(ForeignKey("media_files.key"), index=True)
    submission_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("submissions.id", ondelete="CASCADE"), unique=True
    )
    shared_from_post_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("posts.id", ondelete="CASCADE"), index=True
    )
    hidden: Mapped[bool] = mapped_column(default=False, server_default=false())
    pinned_at: Mapped[datetime | None]
    edited_at: Mapped[datetime | None]
    created_at: Mapped[CreationTime]


class Comment(Base):
    __tablename__ = "comments"
    __table_args__ = (
        Index(None, "post_id", "created_at", "id", postgresql_include=["hidden"]),
        Index(None, "author_id", "created_at"),
    )

    id: Mapped[PrimaryKey]
    post_id: Mapped[UUID] = mapped_column(ForeignKey("posts.id", ondelete="CASCADE"))
    author_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"))
    text: Mapped[str]
    hidden: Mapped[bool] = mapped_column(default=False, server_default=false())
    created_at: Mapped[CreationTime]


class Like(Base):
    __tablename__ = "likes"

    post_id: Mapped[UUID] = mapped_column(
        ForeignKey("posts.id", ondelete="CASCADE"), primary_key=True
    )
    user_id: Mapped[UUID] = mapped_column(
        ForeignKey("users.id", ondelete="CASCADE"), primary_key=True, index=True
    )
