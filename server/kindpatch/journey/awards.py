"""Awards patches to the students who qualify. Awards are never revoked."""

from uuid import UUID

from sqlalchemy import ColumnElement, Uuid, bindparam, exists, func, select
from sqlalchemy.dialects.postgresql import Insert, insert
from sqlalchemy.ext.asyncio import AsyncSession

from kindpatch.journey.models import Mission, Patch, PatchAward, Value
from kindpatch.submissions.models import Submission


def build_award_insert(*submission_conditions: ColumnElement[bool]) -> Insert:
    """Insert the missing awards of the students whose submissions meet the conditions."""
    approvals = (
        select(Submission.student_id, func.count().label("approved_count"))
        .join_from(Submission, Mission)
        .where(Submission.status == "approved", Mission.value_id == bindparam("value_id"))
        .where(*submission_conditions)
        .group_by(Submission.student_id)
        .subquery()
    )
    earned_patches = (
        select(
            func.gen_random_uuid(),
            Patch.id,
            approvals.c.student_id,
            bindparam("approved_submission_id", type_=Uuid),
        )
        .join_from(approvals, Patch, Patch.rule_missions_approved <= approvals.c.approved_count)
        .where(
            Patch.value_id == bindparam("value_id"),
            ~exists().where(
                PatchAward.patch_id == Patch.id, PatchAward.student_id == approvals.c.student_id
            ),
        )
    )
    column_names = ["id", "patch_id", "student_id", "submission_id"]
    return (
        insert(PatchAward)
        .from_select(column_names, earned_patches, include_defaults=False)
        .on_conflict_do_nothing()
    )


INSERT_VALUE_AWARDS = build_award_insert()
INSERT_STUDENT_AWARDS = build_award_insert(Submission.student_id == bindparam("awarded_student_id"))
LOCK_VALUE = (
    select(Value.id).where(Value.id == bindparam("value_id")).with_for_update(key_share=True)
)


async def award_patches(
    session: AsyncSession, value_id: UUID, approved_submission: Submission | None = None
) -> None:
    """Award the value's patches to the author of `approved_submission`, or to every student.

    The row lock serialises awards within a value, so each one counts the approvals and patch
    rules that the previous one committed.
    """
    await session.flush()
    connection = await session.connection()
    await connection.execute(LOCK_VALUE, {"value_id": value_id})
    if approved_submission is None:
        await connection.execute(
            INSERT_VALUE_AWARDS, {"value_id": value_id, "approved_submission_id": None}
        )
        return
    await connection.execute(
        INSERT_STUDENT_AWARDS,
        {
            "value_id": value_id,
            "approved_submission_id": approved_submission.id,
            "awarded_student_id": approved_submission.student_id,
        },
    )
