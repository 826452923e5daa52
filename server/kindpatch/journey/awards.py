"""Awards patches to the students who qualify. Awards are never revoked."""

from typing import Any
from uuid import UUID

from sqlalchemy import Select, Uuid, bindparam, func, select
from sqlalchemy.dialects.postgresql import Insert, insert
from sqlalchemy.ext.asyncio import AsyncSession

from kindpatch.journey.models import Mission, Patch, PatchAward, Value
from kindpatch.submissions.models import Submission

SELECT_EARNED_PATCHES = (
    select(
        func.gen_random_uuid(),
        Patch.id,
        Submission.student_id,
        bindparam("approved_submission_id", type_=Uuid),
    )
    .join_from(Submission, Mission)
    .join(Patch, Patch.value_id == Mission.value_id)
    .where(Submission.status == "approved", Mission.value_id == bindparam("value_id"))
    .group_by(Patch.id, Submission.student_id)
    .having(func.count() >= Patch.rule_missions_approved)
)


def build_award_insert(earned_patches: Select[*tuple[Any, ...]]) -> Insert:
    column_names = ["id", "patch_id", "student_id", "submission_id"]
    return (
        insert(PatchAward)
        .from_select(column_names, earned_patches, include_defaults=False)
        .on_conflict_do_nothing()
    )


INSERT_VALUE_AWARDS = build_award_insert(SELECT_EARNED_PATCHES)
INSERT_STUDENT_AWARDS = build_award_insert(
    SELECT_EARNED_PATCHES.where(Submission.student_id == bindparam("awarded_student_id"))
)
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
