from datetime import datetime
from uuid import UUID

from kindpatch.core.schemas import Instant, Schema, declare_omittable_field
from kindpatch.journey.models import ProofType
from kindpatch.journey.progress_schemas import ValueSummary
from kindpatch.submissions.models import SubmissionStatus
from kindpatch.users.schemas import Person


class ReleaseCreate(Schema):
    """Without `opensAt`, the mission opens on receipt, whatever the phone's clock shows."""

    mission_id: UUID
    class_id: UUID
    opens_at: Instant | None = None
    due_at: Instant | None = None


class ReleaseUpdate(Schema):
    opens_at: Instant = declare_omittable_field()
    due_at: Instant | None = declare_omittable_field()


class ReleaseDetail(Schema):
    id: UUID
    mission_id: UUID
    class_id: UUID
    opens_at: datetime
    due_at: datetime | None
    sent_by: UUID


class MissionContent(Schema):
    title: str
    instructions: str
    points: int
    proof_types: list[ProofType]
    value: ValueSummary


class ClassMission(MissionContent):
    """`submittedCount` and `approvedCount` count the current students, whichever class they
    submitted in. `pendingCount` is the length of this release's review queue."""

    mission_id: UUID
    release: ReleaseDetail | None
    is_cancellable: bool
    student_count: int
    submitted_count: int
    pending_count: int
    approved_count: int


class ReleaseStudent(Schema):
    """A student's latest attempt. `status` is null if there is none. `submissionId` is also
    null if the attempt belongs to a class that the user does not teach."""

    student: Person
    status: SubmissionStatus | None
    attempt_count: int
    submission_id: UUID | None
    submitted_at: datetime | None
    is_late: bool
