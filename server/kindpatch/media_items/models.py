from datetime import datetime
from typing import Literal
from uuid import UUID

from sqlalchemy import ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from kindpatch.core.models import Base, CreationTime, PrimaryKey, create_literal_check

MediaSection = Literal["value", "technical"]


class MediaItem(Base):
    __tablename__ = "media_items"
    __table_args__ = (create_literal_check("section", MediaSection),)

    id: Mapped[PrimaryKey]
    section: Mapped[MediaSection]
    value_id: Mapped[UUID | None] = mapped_column(ForeignKey("journey_values.id"), index=True)
    title: Mapped[str]
    description: Mapped[str]
    video_key: Mapped[UUID] = mapped_column(ForeignKey("media_files.key"), index=True)
    published_at: Mapped[datetime | None]
    created_at: Mapped[CreationTime]
