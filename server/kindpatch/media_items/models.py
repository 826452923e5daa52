from datetime import datetime
from typing import Literal
from uuid import UUID

from sqlalchemy import ForeignKey, func
from sqlalchemy.orm import Mapped, column_property, mapped_column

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
    published_at: Mapped[datetime | None] = mapped_column()
    created_at: Mapped[CreationTime] = mapped_column()
    # The sort key of the library: publishing an old draft moves it to the top.
    listed_at: Mapped[datetime] = column_property(func.coalesce(published_at, created_at))
