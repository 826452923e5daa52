from datetime import datetime
from typing import Annotated
from uuid import UUID

from pydantic import Field

from kindpatch.core.schemas import Instant, Name, Schema, constrain_text, declare_omittable_field
from kindpatch.journey.progress_schemas import ValueSummary
from kindpatch.media.schemas import Media

MAX_COPY_TARGET_COUNT = 500

DurationMinutes = Annotated[int, Field(ge=1, le=24 * 60)]
Objectives = Annotated[str, constrain_text(max_length=2000)]
Steps = Annotated[str, constrain_text(max_length=10_000)]
VideoKeys = Annotated[list[UUID], Field(max_length=10)]


class LessonRecord(Schema):
    id: UUID
    class_id: UUID
    class_name: str
    is_class_archived: bool
    starts_at: datetime
    duration_min: int
    title: str
    value_id: UUID | None
    value: ValueSummary | None
    objectives: str
    steps: str
    video_keys: list[UUID]
    videos: list[Media]


class LessonCreate(Schema):
    class_id: UUID
    starts_at: Instant
    duration_min: DurationMinutes
    title: Name
    value_id: UUID | None = None
    objectives: Objectives = ""
    steps: Steps = ""
    video_keys: VideoKeys = Field(default_factory=list)


class LessonUpdate(Schema):
    class_id: UUID = declare_omittable_field()
    starts_at: Instant = declare_omittable_field()
    duration_min: DurationMinutes = declare_omittable_field()
    title: Name = declare_omittable_field()
    value_id: UUID | None = declare_omittable_field()
    objectives: Objectives = declare_omittable_field()
    steps: Steps = declare_omittable_field()
    video_keys: VideoKeys = declare_omittable_field()


class CopyTarget(Schema):
    class_id: UUID
    starts_at: Instant


class LessonCopyRequest(Schema):
    targets: Annotated[list[CopyTarget], Field(min_length=1, max_length=MAX_COPY_TARGET_COUNT)]


class ScheduleCopyRequest(Schema):
    class_ids: Annotated[list[UUID], Field(min_length=1, max_length=100)]


class CopyResult(Schema):
    """A copy is skipped where the class already has a lesson with the same title and start."""

    created_count: int
    skipped_count: int
