from datetime import datetime
from typing import Literal
from uuid import UUID

from sqlalchemy import CheckConstraint, ForeignKey, Index, text
from sqlalchemy.orm import Mapped, mapped_column

from kindpatch.core.email_indexes import create_email_indexes
from kindpatch.core.models import (
    Base,
    CreationTime,
    PrimaryKey,
    create_literal_check,
    create_search_index,
)

Role = Literal["student", "teacher", "coordinator"]


class User(Base):
    __tablename__ = "users"
    __table_args__ = (
        create_literal_check("role", Role),
        CheckConstraint("email = lower(btrim(email))", name="email_normalized"),
        Index(
            None, "erasure_requested_at", postgresql_where=text("erasure_requested_at IS NOT NULL")
        ),
        Index("ix_users_sort_name", text("lower(name)"), "id"),
        Index("ix_users_active_role", "role", postgresql_where=text("deactivated_at IS NULL")),
        create_search_index("users", "name"),
        create_search_index("users", "email"),
        *create_email_indexes("users"),
    )

    id: Mapped[PrimaryKey]
    email: Mapped[str] = mapped_column(unique=True)
    name: Mapped[str]
    phone: Mapped[str | None]
    photo_key: Mapped[UUID | None] = mapped_column(ForeignKey("media_files.key"), index=True)
    role: Mapped[Role] = mapped_column(index=True)
    password_hash: Mapped[str | None]
    deactivated_at: Mapped[datetime | None]
    erasure_requested_at: Mapped[datetime | None]
    erased_at: Mapped[datetime | None]
    created_at: Mapped[CreationTime]
