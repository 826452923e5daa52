from datetime import datetime
from typing import Annotated, Literal
from uuid import UUID

from kindpatch.core.pagination import Page
from kindpatch.core.schemas import Instant, Schema, constrain_text
from kindpatch.journey.progress_schemas import PatchProgress, ValueProgress
from kindpatch.media.models import MediaType
from kindpatch.media.schemas import Media
from kindpatch.releases.schemas import MissionContent
from kindpatch.submissions.models import SubmissionStatus
from kindpatch.users.schemas import Person

ReviewOutcome = Literal["approve", "redo"]
MissionStatus = Literal["available", "in_review", "done", "attempt_limit_reached"]


class SubmissionCreate(Schema):
    release_id: UUID
    text: Annotated[str, constrain_text(max_length=2000)] | None = None
    media_key: UUID | None = None
    share_on_mural: bool = False
    queued_at: Instant | None = None


class ReviewCreate(Schema):
    outcome: ReviewOutcome
    feedback: Annotated[str, constrain_text(max_length=500)] | None = None


class Attempt(Schema):
    """`queuedAt` is when the student pressed Send, and `submittedAt` is the time of receipt."""

    id: UUID
    release_id: UUID
    mission_id: UUID
    class_id: UUID
    student_id: UUID
    attempt: int
    text: str | None
    media_key: UUID | None
    media_type: MediaType | None
    media: Media | None
    share_on_mural: bool
    shared_post_id: UUID | None
    status: SubmissionStatus
    feedback: str | None
    reviewed_by: UUID | None
    reviewer: Person | None
    reviewed_at: datetime | None
    queued_at: datetime
    submitted_at: datetime
    is_late: bool


class SubmissionMission(MissionContent):
    id: UUID


class SubmissionDetail(Attempt):
    """`earlierAttempts` is oldest first, and holds only the attempts that the user may see."""

    student: Person
    mission: SubmissionMission
    class_name: str
    due_at: datetime | None
    earlier_attempts: list[Attempt]


class SubmissionPage(Page[SubmissionDetail]):
    total_count: int


class FeedbackPhrase(Schema):
    text: str
    outcome: ReviewOutcome


class StudentMission(MissionContent):
    """`attempts` is oldest first, and includes the attempts made in other classes."""

    mission_id: UUID
    release_id: UUID
    class_id: UUID
    opens_at: datetime
    due_at: datetime | None
    status: MissionStatus
    is_overdue: bool
    attempts: list[Attempt]


class JourneyMission(Schema):
    """`releaseId` is null if the student submitted in another class and it is not open here."""

    id: UUID
    release_id: UUID | None
    title: str
    points: int
    due_at: datetime | None


class JourneyNode(Schema):
    """`mission` is null exactly when `status` is `coming_soon`."""

    status: Literal[MissionStatus, "coming_soon"]
    mission: JourneyMission | None


class JourneyValue(ValueProgress):
    nodes: list[JourneyNode]
    patches: list[PatchProgress]


class Celebration(Schema):
    """`value` is the student's current progress. `newPatches` are those this approval earned."""

    submission_id: UUID
    class_id: UUID
    mission_id: UUID
    mission_title: str
    points: int
    value: ValueProgress
    feedback: str | None
    reviewer: Person | None
    reviewed_at: datetime | None
    new_patches: list[PatchProgress]
