"""The records that the loading steps share, and the writes that they have in common."""

from collections.abc import Callable
from dataclasses import dataclass, field
from datetime import datetime, timedelta
from pathlib import Path
from typing import TypeVar
from uuid import UUID

from sqlalchemy.ext.asyncio import AsyncSession

from dev.demo_school.canvas import Scene
from dev.demo_school.rendering import render_photo
from kindpatch.classes.models import SchoolClass
from kindpatch.core.models import Base, get_current_time
from kindpatch.journey.models import Value
from kindpatch.media.processing import import_media_file
from kindpatch.media.storage import create_work_directory
from kindpatch.notifications.models import Notification, NotificationKind
from kindpatch.releases.models import Release
from kindpatch.users.models import User

RecordT = TypeVar("RecordT", bound=Base)
Renderer = Callable[[Scene, int, Path], None]

UNREAD_PERIOD = timedelta(hours=6)


@dataclass
class School:
    session: AsyncSession
    media_directory: Path
    current_time: datetime = field(default_factory=get_current_time)
    # Keyed by first name.
    users: dict[str, User] = field(default_factory=dict)
    # Both are keyed by class name.
    classes: dict[str, SchoolClass] = field(default_factory=dict)
    students: dict[str, list[User]] = field(default_factory=dict)
    # Keyed by value name.
    values: dict[str, Value] = field(default_factory=dict)
    # Keyed by class name and mission title.
    releases: dict[tuple[str, str], Release] = field(default_factory=dict)

    def get_past_time(self, *, days: float = 0, hours: float = 0) -> datetime:
        return self.current_time - timedelta(days=days, hours=hours)

    def get_local_midnight(self, day_offset: int) -> datetime:
        today = self.current_time.astimezone().replace(hour=0, minute=0, second=0, microsecond=0)
        return today + timedelta(days=day_offset)

    async def insert_record(self, record: RecordT) -> RecordT:
        self.session.add(record)
        await self.session.flush()
        return record

    async def upload_media(
        self, owner: User, scene: Scene, render: Renderer = render_photo, variant: int = 0
    ) -> UUID:
        with create_work_directory(self.media_directory) as work_directory:
            source_path = Path(work_directory, "source")
            render(scene, variant, source_path)
            media_file = import_media_file(self.media_directory, source_path, owner.id)
        return (await self.insert_record(media_file)).key

    def add_notification(
        self, user_id: UUID, kind: NotificationKind, created_at: datetime, **ids: UUID | None
    ) -> None:
        read_at = created_at if self.current_time - created_at > UNREAD_PERIOD else None
        self.session.add(
            Notification(user_id=user_id, kind=kind, created_at=created_at, read_at=read_at, **ids)
        )
