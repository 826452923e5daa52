from datetime import datetime
from typing import Annotated
from uuid import UUID

from pydantic import Field

from kindpatch.core.pagination import Page
from kindpatch.core.schemas import Instant, Schema
from kindpatch.notifications.models import NotificationKind
from kindpatch.users.schemas import Person


class InboxItem(Schema):
    """`points` is set for `mission_released` and `submission_approved`."""

    id: UUID
    kind: NotificationKind
    sender: Person | None
    class_id: UUID | None
    class_name: str | None
    release_id: UUID | None
    submission_id: UUID | None
    post_id: UUID | None
    comment_id: UUID | None
    report_id: UUID | None
    mission_id: UUID | None
    mission_title: str | None
    points: int | None
    comment_text: str | None
    read_at: datetime | None
    created_at: datetime


class Inbox(Page[InboxItem]):
    unread_count: int


class ReadSelection(Schema):
    """Each field narrows the selection. `upTo` includes notifications created at that instant."""

    ids: Annotated[list[UUID], Field(max_length=100)] | None = None
    up_to: Instant | None = None
