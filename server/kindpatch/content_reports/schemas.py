from datetime import datetime
from uuid import UUID

from kindpatch.content_reports.models import ContentType, ReportReason, ReportResolution
from kindpatch.core.schemas import Schema
from kindpatch.media.schemas import Media
from kindpatch.users.schemas import Person


class ReportCreate(Schema):
    """Set exactly one of `postId` and `commentId`."""

    post_id: UUID | None = None
    comment_id: UUID | None = None
    reason: ReportReason


class ReportDecision(Schema):
    resolution: ReportResolution


class ReportReceipt(Schema):
    """What the reporter sees. The id of content that was deleted since is null."""

    id: UUID
    class_id: UUID
    content_type: ContentType
    post_id: UUID | None
    comment_id: UUID | None
    reason: ReportReason
    created_at: datetime


class OpenReport(ReportReceipt):
    """What staff see. `text` and `media` are the content as it was when reported."""

    class_name: str
    author: Person
    reporter: Person | None
    text: str
    media: Media | None
    is_content_deleted: bool
