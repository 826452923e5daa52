from datetime import datetime
from uuid import UUID

from sqlalchemy import CheckConstraint, ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from kindpatch.core.models import Base, CreationTime, PrimaryKey, create_literal_check
from kindpatch.users.models import Role


class Invite(Base):
    __tablename__ = "invites"
    __table_args__ = (
        create_literal_check("role", Role),
        CheckConstraint("email = lower(btrim(email))", name="email_normalized"),
        CheckConstraint("role <> 'student' OR class_id IS NOT NULL", name="student_has_class"),
    )

    id: Mapped[PrimaryKey]
    email: Mapped[str] = mapped_column(index=True)
    name: Mapped[str | None]
    role: Mapped[Role]
    class_id: Mapped[UUID | None] = mapped_column(ForeignKey("classes.id"), index=True)
    code: Mapped[str] = mapped_column(unique=True)
    expires_at: Mapped[datetime]
    used_at: Mapped[datetime | None]
    revoked_at: Mapped[datetime | None]
    created_at: Mapped[CreationTime]
