from uuid import UUID

from sqlalchemy import ForeignKey, Index, false
from sqlalchemy.orm import Mapped, mapped_column, validates

from kindpatch.core.models import Base, CreationTime, PrimaryKey, create_search_index
from kindpatch.core.text import get_search_key


class SchoolClass(Base):
    __tablename__ = "classes"
    __table_args__ = (
        Index(None, "archived", "name", "term", "id"),
        create_search_index("classes", "search_key"),
        create_search_index("classes", "term"),
    )

    id: Mapped[PrimaryKey]
    name: Mapped[str]
    term: Mapped[str]
    archived: Mapped[bool] = mapped_column(default=False, server_default=false())
    created_at: Mapped[CreationTime]
    # `get_search_key(name)`. A search and a roster import find classes by it.
    search_key: Mapped[str] = mapped_column(index=True)

    @validates("name")
    def update_search_key(self, _: str, name: str) -> str:
        self.search_key = get_search_key(name)
        return name


class ClassMember(Base):
    """A member whose role is teacher or coordinator teaches the class."""

    __tablename__ = "class_members"

    class_id: Mapped[UUID] = mapped_column(ForeignKey("classes.id"), primary_key=True)
    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"), primary_key=True, index=True)
    muted: Mapped[bool] = mapped_column(default=False, server_default=false())
