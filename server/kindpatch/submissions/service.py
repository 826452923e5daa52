"""Creates and withdraws attempts."""

from datetime import datetime, timedelta
from uuid import UUID

from sqlalchemy import and_, bindparam, func, select
from sqlalchemy.ext.asyncio import AsyncSession

from kindpatch.auth.actor import ACTOR_ID, Actor
from kindpatch.classes.members import list_teacher_ids, select_teacher_ids
from kindpatch.classes.permissions import require_writable_class
from kindpatch.core.errors import ConflictError, ForbiddenError, NotFoundError
from kindpatch.core.events import get_user_room, queue_event
from kindpatch.core.models import get_current_time
from kindpatch.core.records import insert_record
from kindpatch.core.rows import execute_statement
from kindpatch.journey.models import Mission
from kindpatch.media.attachments import get_attachable_media
from kindpatch.notifications.delivery import notify_users
from kindpatch.releases.models import Release
from kindpatch.releases.permissions import IS_RELEASE_VISIBLE
from kindpatch.submissions.attempts import IS_LATEST_ATTEMPT, get_mission_status
from kindpatch.submissions.models import Submission
from kindpatch.submissions.permissions import IS_SUBMISSION_VISIBLE, require_student
from kindpatch.submissions.proof import validate_proof
from kindpatch.submissions.schemas import MissionStatus, SubmissionCreate

MAX_QUEUE_DELAY = timedelta(hours=72)

# The key-share lock keeps the release from being cancelled or rescheduled before the commit.
# Concurrent attempts by one student compute the same number, and a unique constraint refuses one.
SELECT_RELEASE_STATE = (
    select(
        Release.mission_id,
        Release.class_id,
        Release.opens_at,
        Mission.proof_types,
        Submission.status.label("latest_status"),
        func.coalesce(Submission.attempt, 0).label("attempt_count"),
        select_teacher_ids(Release.class_id),
    )
    .join_from(Release, Mission)
    .outerjoin(
        Submission,
        and_(
            Submission.mission_id == Release.mission_id,
            Submission.student_id == ACTOR_ID,
            IS_LATEST_ATTEMPT,
        ),
    )
    .where(Release.id == bindparam("release_id"), IS_RELEASE_VISIBLE)
    .with_for_update(read=True, key_share=True, of=Release)
)

LOCK_VISIBLE_SUBMISSION = (
    select(Submission)
    .where(Submission.id == bindparam("submission_id"), IS_SUBMISSION_VISIBLE)
    .with_for_update()
)


async def create_submission(
    session: AsyncSession, actor: Actor, submission_id: UUID, body: SubmissionCreate
) -> None:
    require_student(actor)
    parameters = actor.get_parameters(release_id=body.release_id)
    release = (await execute_statement(session, SELECT_RELEASE_STATE, parameters)).first()
    if release is None:
        raise NotFoundError("mission")
    await require_writable_class(session, actor, release.class_id)
    require_available(get_mission_status(release.latest_status, release.attempt_count))
    media = await get_attachable_media(session, actor, body.media_key) if body.media_key else None
    validate_proof(release.proof_types, body.text, media)

    received_at = get_current_time()
    submission = await insert_record(
        session,
        Submission,
        id=submission_id,
        release_id=body.release_id,
        mission_id=release.mission_id,
        class_id=release.class_id,
        student_id=actor.id,
        attempt=release.attempt_count + 1,
        text=body.text or None,
        media_key=body.media_key,
        share_on_mural=body.share_on_mural,
        status="submitted",
        queued_at=clamp_queued_at(body.queued_at or received_at, release.opens_at, received_at),
        submitted_at=received_at,
    )
    await notify_teachers(session, submission, release.teacher_ids)


async def delete_submission(session: AsyncSession, actor: Actor, submission_id: UUID) -> None:
    parameters = actor.get_parameters(submission_id=submission_id)
    submission = await session.scalar(LOCK_VISIBLE_SUBMISSION, parameters)
    if submission is None:
        raise NotFoundError("submission")
    if submission.student_id != actor.id:
        raise ForbiddenError("not_submission_author", "Only the student can withdraw their work")
    await require_writable_class(session, actor, submission.class_id)
    if submission.status != "submitted":
        raise ForbiddenError("already_reviewed", "Your teacher has already reviewed this")
    await session.delete(submission)
    teacher_ids = await list_teacher_ids(session, submission.class_id)
    invalidate_review_queues(session, submission.class_id, teacher_ids)


def require_available(status: MissionStatus) -> None:
    if status == "attempt_limit_reached":
        raise ForbiddenError("attempt_limit_reached", "Attempt limit reached")
    if status == "in_review":
        raise ConflictError("already_submitted", "You already sent this mission. It is in review.")
    if status == "done":
        raise ConflictError("already_approved", "You have already finished this mission")


def clamp_queued_at(queued_at: datetime, opens_at: datetime, received_at: datetime) -> datetime:
    """Limit the time that the phone reports, because its clock can be wrong."""
    return min(max(queued_at, opens_at, received_at - MAX_QUEUE_DELAY), received_at)


def get_event_ids(submission: Submission) -> dict[str, UUID]:
    return {
        "classId": submission.class_id,
        "missionId": submission.mission_id,
        "releaseId": submission.release_id,
        "submissionId": submission.id,
    }


async def notify_teachers(
    session: AsyncSession, submission: Submission, teacher_ids: list[UUID]
) -> None:
    await notify_users(
        session,
        "submission_received",
        teacher_ids,
        sender_id=submission.student_id,
        class_id=submission.class_id,
        release_id=submission.release_id,
        submission_id=submission.id,
    )
    rooms = map(get_user_room, teacher_ids)
    queue_event(session, "submission:new", rooms, get_event_ids(submission))


def invalidate_review_queues(
    session: AsyncSession, class_id: UUID, teacher_ids: list[UUID]
) -> None:
    rooms = map(get_user_room, teacher_ids)
    queue_event(session, "mission:changed", rooms, {"classId": class_id})
