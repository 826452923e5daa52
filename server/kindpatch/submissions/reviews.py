"""Reviews a submission. An approval and all of its effects share one transaction."""

from uuid import UUID

from sqlalchemy import bindparam, case, func, select, update
from sqlalchemy.ext.asyncio import AsyncSession

from kindpatch.auth.actor import Actor
from kindpatch.classes.members import SELECT_ACTIVE_IDS, select_teacher_ids
from kindpatch.classes.models import ClassMember
from kindpatch.classes.permissions import require_writable_class
from kindpatch.core.errors import ConflictError, InvalidInputError, NotFoundError
from kindpatch.core.events import get_user_room, queue_event
from kindpatch.core.models import get_current_time
from kindpatch.core.rows import execute_statement, fetch_rows, nest_columns
from kindpatch.journey.awards import LOCKED_VALUE_ID, award_patches
from kindpatch.mural.service import create_submission_card
from kindpatch.notifications.delivery import notify_users
from kindpatch.notifications.models import NotificationKind
from kindpatch.submissions.models import Submission, SubmissionStatus
from kindpatch.submissions.permissions import require_reviewer
from kindpatch.submissions.schemas import FeedbackPhrase, ReviewCreate
from kindpatch.submissions.service import get_event_ids, invalidate_review_queues
from kindpatch.users.locks import select_owner_lock

RECENT_REVIEW_COUNT = 200
PHRASE_COUNT = 12

CAN_STUDENT_POST = SELECT_ACTIVE_IDS.where(
    ClassMember.class_id == Submission.class_id,
    ClassMember.user_id == Submission.student_id,
    ~ClassMember.muted,
).exists()

LOCK_SUBMISSION = (
    select(
        *nest_columns("submission", *Submission.__table__.c),
        select_teacher_ids(Submission.class_id),
        CAN_STUDENT_POST.label("can_student_post"),
        select_owner_lock(Submission.student_id).label("locked_student_id"),
    )
    .where(Submission.id == bindparam("submission_id"))
    .with_for_update(key_share=True, of=Submission)
)

# The other parameters name the columns to set.
STORE_REVIEW = (
    update(Submission).where(Submission.id == bindparam("submission_id")).returning(LOCKED_VALUE_ID)
)

RECENT_FEEDBACK = (
    select(
        Submission.feedback.label("text"),
        case((Submission.status == "approved", "approve"), else_="redo").label("outcome"),
        Submission.reviewed_at,
    )
    .where(Submission.reviewed_by == bindparam("teacher_id"), Submission.feedback.is_not(None))
    .order_by(Submission.reviewed_at.desc())
    .limit(RECENT_REVIEW_COUNT)
    .subquery()
)

SELECT_FEEDBACK_PHRASES = (
    select(RECENT_FEEDBACK.c.text, func.mode().within_group(RECENT_FEEDBACK.c.outcome))
    .group_by(RECENT_FEEDBACK.c.text)
    .order_by(func.max(RECENT_FEEDBACK.c.reviewed_at).desc())
    .limit(PHRASE_COUNT)
)


async def review_submission(
    session: AsyncSession, actor: Actor, submission_id: UUID, body: ReviewCreate
) -> None:
    rows = await fetch_rows(session, LOCK_SUBMISSION, {"submission_id": submission_id})
    if not rows:
        raise NotFoundError("submission")
    (row,) = rows
    submission = Submission(**row["submission"])
    require_reviewer(actor, submission)
    await require_writable_class(session, actor, submission.class_id)
    if submission.status != "submitted":
        raise ConflictError("already_reviewed", "This work has already been reviewed")
    is_approval = body.outcome == "approve"
    if not is_approval and not body.feedback:
        message = "Tell the student what to change"
        raise InvalidInputError("feedback_required", message, {"feedback": message})

    status: SubmissionStatus = "approved" if is_approval else "redo"
    await store_review(session, submission, status, actor.id, body.feedback or None)
    if is_approval and submission.share_on_mural and row["can_student_post"]:
        await create_submission_card(session, submission)
    kind: NotificationKind = "submission_approved" if is_approval else "submission_redo"
    await notify_student(session, actor, kind, submission)
    invalidate_review_queues(session, submission.class_id, row["teacher_ids"])


async def store_review(
    session: AsyncSession,
    submission: Submission,
    status: SubmissionStatus,
    reviewer_id: UUID,
    feedback: str | None,
) -> None:
    """Update the row, not the `submission` object. An approval also awards its patches."""
    parameters = {
        "submission_id": submission.id,
        "reviewed_mission_id": submission.mission_id,
        "status": status,
        "feedback": feedback,
        "reviewed_by": reviewer_id,
        "reviewed_at": get_current_time(),
    }
    locked_value_id = (await execute_statement(session, STORE_REVIEW, parameters)).scalar_one()
    if status == "approved":
        await award_patches(session, locked_value_id, submission)


async def notify_student(
    session: AsyncSession, actor: Actor, kind: NotificationKind, submission: Submission
) -> None:
    await notify_users(
        session,
        kind,
        [submission.student_id],
        sender_id=actor.id,
        class_id=submission.class_id,
        release_id=submission.release_id,
        submission_id=submission.id,
    )
    rooms = [get_user_room(submission.student_id)]
    queue_event(session, "review:done", rooms, get_event_ids(submission))


async def list_feedback_phrases(session: AsyncSession, actor: Actor) -> list[FeedbackPhrase]:
    rows = await session.execute(SELECT_FEEDBACK_PHRASES, {"teacher_id": actor.id})
    return [FeedbackPhrase(text=text, outcome=outcome) for text, outcome in rows]
