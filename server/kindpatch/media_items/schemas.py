from datetime import datetime
from typing import Annotated
from uuid import UUID

from pydantic import AfterValidator

from kindpatch.core.models import get_current_time
from kindpatch.core.pagination import Page
from kindpatch.core.schemas import Instant, Name, Schema, constrain_text, declare_omittable_field
from kindpatch.journey.progress_schemas import ValueSummary
from kindpatch.media.schemas import Media
from kindpatch.media_items.models import MediaSection

Description = Annotated[str, constrain_text(max_length=2000)]
# A phone with a fast clock must not date an item in the future.
PublicationTime = Annotated[Instant, AfterValidator(lambda time: min(time, get_current_time()))]


class MediaItemRecord(Schema):
    id: UUID
    section: MediaSection
    value_id: UUID | None
    value: ValueSummary | None
    title: str
    description: str
    video_key: UUID
    video: Media
    duration_sec: int
    published_at: datetime | None
    created_at: datetime


class MediaItemPage(Page[MediaItemRecord]):
    """`values` holds the choices of the value filter: each value with an item in the section."""

    values: list[ValueSummary]


class MediaItemFilter(Schema):
    section: MediaSection | None
    value_id: UUID | None
    published: bool | None
    search: str


class MediaItemCreate(Schema):
    """Without `publishedAt` the item is a draft. A future time is stored as the server's time."""

    section: MediaSection
    value_id: UUID | None = None
    title: Name
    description: Description = ""
    video_key: UUID
    published_at: PublicationTime | None = None


class MediaItemUpdate(Schema):
    section: MediaSection = declare_omittable_field()
    value_id: UUID | None = declare_omittable_field()
    title: Name = declare_omittable_field()
    description: Description = declare_omittable_field()
    video_key: UUID = declare_omittable_field()
    published_at: PublicationTime | None = declare_omittable_field()
