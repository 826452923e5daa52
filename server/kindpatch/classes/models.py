from uuid import UUID

from sqlalchemy import ForeignKey, false
from sqlalchemy.orm import Mapped, mapped_column

from kindpatch.core.models import Base, CreationTime, PrimaryKey


class SchoolClass(Base):
    __tablename__ = "classes"

    id: Mapped[PrimaryKey]
    name: Mapped[str]
    term: Mapped[str]
    archived: Mapped[bool] = mapped_column(default=False, server_default=false())
    created_at: Mapped[CreationTime]


class ClassMember(Base):
    """A member whose role is teacher or coordinator teaches the class."""

    __tablename__ = "class_members"

    class_id: Mapped[UUID] = mapped_column(ForeignKey("classes.id"), primary_key=True)
    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"), primary_key=True, index=True)
    muted: Mapped[bool] = mapped_column(default=False, server_default=false())
