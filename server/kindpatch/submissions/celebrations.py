"""The approvals that a student has not seen yet."""

from uuid import UUID

from sqlalchemy import bindparam, func, select, update
from sqlalchemy.ext.asyncio import AsyncSession

from kindpatch.auth.actor import ACTOR_ID, Actor
from kindpatch.core.errors import NotFoundError
from kindpatch.core.rows import execute_statement, fetch_rows
from kindpatch.journey.models import Mission, PatchAward
from kindpatch.journey.progress import list_patch_progress, list_value_progress
from kindpatch.submissions.models import Submission
from kindpatch.submissions.schemas import Celebration
from kindpatch.users.models import User
from kindpatch.users.person_columns import select_person

IS_OWN_APPROVAL = (Submission.student_id == ACTOR_ID) & (Submission.status == "approved")

SELECT_UNSEEN_APPROVALS = (
    select(
        Submission.id.label("submission_id"),
        Submission.class_id,
        Submission.mission_id,
        Mission.title.label("mission_title"),
        Mission.points,
        Mission.value_id,
        Submission.feedback,
        *select_person("reviewer", User),
        Submission.reviewed_at,
        select(func.array_agg(PatchAward.patch_id))
        .where(PatchAward.submission_id == Submission.id)
        .label("patch_ids"),
    )
    .join_from(Submission, Mission)
    .outerjoin(User, User.id == Submission.reviewed_by)
    .where(IS_OWN_APPROVAL, Submission.celebrated_at.is_(None))
    .order_by(Submission.reviewed_at, Submission.id)
)

MARK_APPROVAL_SEEN = (
    update(Submission)
    .where(Submission.id == bindparam("submission_id"), IS_OWN_APPROVAL)
    .values(celebrated_at=func.coalesce(Submission.celebrated_at, func.now()))
    .returning(Submission.id)
)


async def list_celebrations(session: AsyncSession, actor: Actor) -> list[Celebration]:
    rows = await fetch_rows(session, SELECT_UNSEEN_APPROVALS, {"actor_id": actor.id})
    if not rows:
        return []
    values = {value.value_id: value for value in await list_value_progress(session, actor.id)}
    patches = await list_patch_progress(session, actor.id)
    return [
        Celebration(
            **row,
            value=values[row["value_id"]],
            new_patches=[patch for patch in patches if patch.id in (row["patch_ids"] or [])],
        )
        for row in rows
    ]


async def mark_celebration_seen(session: AsyncSession, actor: Actor, submission_id: UUID) -> None:
    """This changes no class content, so an archived class or a former member allows it."""
    parameters = {"actor_id": actor.id, "submission_id": submission_id}
    if (await execute_statement(session, MARK_APPROVAL_SEEN, parameters)).first() is None:
        raise NotFoundError("submission")
