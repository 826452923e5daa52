"""SQL expressions and rules over one student's attempts at one mission."""

from sqlalchemy import case, exists, func, select
from sqlalchemy.orm import aliased

from kindpatch.core.rows import nest_columns
from kindpatch.media.attachments import MEDIA_COLUMNS
from kindpatch.media.models import MediaFile
from kindpatch.mural.models import Post
from kindpatch.releases.models import Release
from kindpatch.submissions.models import MAX_ATTEMPT_COUNT, Submission, SubmissionStatus
from kindpatch.submissions.schemas import MissionStatus
from kindpatch.users.models import User
from kindpatch.users.person_columns import select_person

OtherAttempt = aliased(Submission, name="other_attempt")
OtherRelease = aliased(Release, name="other_release")
Reviewer = aliased(User, name="reviewer")

IS_SAME_STUDENT_AND_MISSION = (OtherAttempt.student_id == Submission.student_id) & (
    OtherAttempt.mission_id == Submission.mission_id
)

IS_LATEST_ATTEMPT = ~(
    exists()
    .where(IS_SAME_STUDENT_AND_MISSION, OtherAttempt.attempt > Submission.attempt)
    .correlate(Submission)
)

# The first attempt decides, against the current due date: an extension clears the flag.
IS_LATE = func.coalesce(
    select(OtherAttempt.queued_at > OtherRelease.due_at)
    .join_from(OtherAttempt, OtherRelease, OtherRelease.id == OtherAttempt.release_id)
    .where(IS_SAME_STUDENT_AND_MISSION, OtherAttempt.attempt == 1)
    .correlate(Submission)
    .scalar_subquery(),
    False,
)

# The condition saves an index lookup for each attempt that cannot have a card.
SHARED_POST_ID = case(
    (
        Submission.share_on_mural & (Submission.status == "approved"),
        select(Post.id).where(Post.submission_id == Submission.id).scalar_subquery(),
    )
)

# The fields of `Attempt`.
SELECT_ATTEMPTS = (
    select(
        Submission.id,
        Submission.release_id,
        Submission.mission_id,
        Submission.class_id,
        Submission.student_id,
        Submission.attempt,
        Submission.text,
        Submission.media_key,
        MediaFile.media_type,
        *nest_columns("media", *MEDIA_COLUMNS),
        Submission.share_on_mural,
        SHARED_POST_ID.label("shared_post_id"),
        Submission.status,
        Submission.feedback,
        Submission.reviewed_by,
        *select_person("reviewer", Reviewer),
        Submission.reviewed_at,
        Submission.queued_at,
        Submission.submitted_at,
        IS_LATE.label("is_late"),
    )
    .outerjoin_from(Submission, MediaFile, MediaFile.key == Submission.media_key)
    .outerjoin(Reviewer, Reviewer.id == Submission.reviewed_by)
)


def get_mission_status(latest_status: SubmissionStatus | None, attempt_count: int) -> MissionStatus:
    if latest_status == "approved":
        return "done"
    if latest_status == "submitted":
        return "in_review"
    return "attempt_limit_reached" if attempt_count >= MAX_ATTEMPT_COUNT else "available"
