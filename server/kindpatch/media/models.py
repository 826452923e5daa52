from typing import Literal
from uuid import UUID

from sqlalchemy import Index
from sqlalchemy.orm import Mapped

from kindpatch.core.models import Base, CreationTime, PrimaryKey, create_literal_check

MediaType = Literal["photo", "video"]


class MediaFile(Base):
    __tablename__ = "media_files"
    __table_args__ = (
        create_literal_check("media_type", MediaType),
        Index(None, "owner_id", "created_at"),
    )

    key: Mapped[PrimaryKey]
    # No foreign key: `users.photo_key` refers to this table, and a school video outlives the
    # account that uploaded it.
    owner_id: Mapped[UUID]
    media_type: Mapped[MediaType]
    content_type: Mapped[str]
    byte_count: Mapped[int]
    width: Mapped[int]
    height: Mapped[int]
    duration_sec: Mapped[int | None]
    created_at: Mapped[CreationTime]
