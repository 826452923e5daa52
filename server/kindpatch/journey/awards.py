"""Awards patches to the students who qualify. Awards are never revoked.

A value's row lock serialises the changes to its approval counts and awards, so each one sees the
approvals and patch rules that the previous one committed.
"""

from typing import Any
from uuid import UUID

from sqlalchemy import (
    ARRAY,
    ColumnElement,
    FromClause,
    Select,
    Uuid,
    any_,
    bindparam,
    exists,
    func,
    select,
)
from sqlalchemy.dialects.postgresql import Insert, insert
from sqlalchemy.ext.asyncio import AsyncSession

from kindpatch.core.pagination import SelectT
from kindpatch.core.rows import execute_statement
from kindpatch.journey.models import ApprovalCount, Mission, Patch, PatchAward, Value
from kindpatch.submissions.models import Submission
from kindpatch.users.models import User

IS_APPROVED = Submission.status == "approved"
COUNTED_VALUE_ID = bindparam("counted_value_id", type_=Uuid)


def exclude_erased_students(statement: SelectT) -> SelectT:
    """`statement` reads `users`. The lock waits for the outcome of a concurrent erasure."""
    return statement.where(User.erased_at.is_(None)).with_for_update(
        read=True, key_share=True, of=User
    )


def build_count_upsert(student_condition: ColumnElement[bool]) -> Insert:
    """Recount, in one value, the approvals of the students who meet `student_condition`."""
    approved_count = (
        select(func.count())
        .join_from(Submission, Mission)
        .where(Submission.student_id == User.id, IS_APPROVED, Mission.value_id == COUNTED_VALUE_ID)
    )
    counts = exclude_erased_students(
        select(User.id, COUNTED_VALUE_ID, approved_count.scalar_subquery()).where(student_condition)
    )
    upsert = insert(ApprovalCount).from_select(["student_id", "value_id", "approved_count"], counts)
    return upsert.on_conflict_do_update(
        index_elements=[ApprovalCount.student_id, ApprovalCount.value_id],
        set_={"approved_count": upsert.excluded.approved_count},
    )


def select_missing_awards(counts: FromClause) -> Select[*tuple[Any, ...]]:
    """Select the new awards that `counts`, which are rows of `approval_counts`, have earned."""
    return (
        select(
            func.gen_random_uuid(),
            Patch.id,
            counts.c.student_id,
            bindparam("approved_submission_id", None, type_=Uuid),
        )
        .join_from(counts, Patch, Patch.value_id == counts.c.value_id)
        .where(
            counts.c.approved_count >= Patch.rule_missions_approved,
            ~exists().where(
                PatchAward.patch_id == Patch.id, PatchAward.student_id == counts.c.student_id
            ),
        )
    )


def build_award_insert(awards: Select[*tuple[Any, ...]]) -> Insert:
    column_names = ["id", "patch_id", "student_id", "submission_id"]
    return (
        insert(PatchAward)
        .from_select(column_names, awards, include_defaults=False)
        .on_conflict_do_nothing()
    )


def build_recount_and_award(count_upsert: Insert) -> Insert:
    new_counts = count_upsert.returning(ApprovalCount).cte("new_counts")
    return build_award_insert(select_missing_awards(new_counts))


MISSION_STUDENT_IDS = select(Submission.student_id).where(
    Submission.mission_id == bindparam("moved_mission_id"), IS_APPROVED
)
UPSERT_MISSION_COUNTS = build_count_upsert(User.id.in_(MISSION_STUDENT_IDS))
UPSERT_STUDENT_COUNT = build_count_upsert(User.id == bindparam("awarded_student_id"))

INSERT_MISSION_AWARDS = build_recount_and_award(UPSERT_MISSION_COUNTS)
INSERT_STUDENT_AWARDS = build_recount_and_award(UPSERT_STUDENT_COUNT)
INSERT_PATCH_AWARDS = build_award_insert(
    exclude_erased_students(
        select_missing_awards(ApprovalCount.__table__)
        .join(User, User.id == ApprovalCount.student_id)
        .where(Patch.id == bindparam("awarded_patch_id"))
    )
)

# Two transactions that lock several values cannot deadlock, because both lock in id order.
LOCK_ALL_VALUES = select(Value.id).order_by(Value.id).with_for_update(key_share=True)
LOCK_VALUES = LOCK_ALL_VALUES.where(Value.id == any_(bindparam("value_ids", type_=ARRAY(Uuid))))

# The share lock keeps the mission in its value until the commit, so a concurrent move to another
# value counts the approval.
MISSION_VALUE_ID = (
    select(Mission.value_id)
    .where(Mission.id == bindparam("reviewed_mission_id"))
    .with_for_update(read=True)
    .scalar_subquery()
)
# Locks the mission, then its value. As a column of the review's UPDATE, it saves two statements.
LOCKED_VALUE_ID = LOCK_ALL_VALUES.where(Value.id == MISSION_VALUE_ID).scalar_subquery()


async def lock_values(session: AsyncSession, *value_ids: UUID) -> None:
    await execute_statement(session, LOCK_VALUES, {"value_ids": list(value_ids)})


async def award_patches(
    session: AsyncSession, locked_value_id: UUID, approved_submission: Submission
) -> None:
    """Count the approval, and award its author the patches of the value that they have earned.

    An earlier statement must have locked the value, as `LOCKED_VALUE_ID` does.
    """
    parameters = {
        "counted_value_id": locked_value_id,
        "approved_submission_id": approved_submission.id,
        "awarded_student_id": approved_submission.student_id,
    }
    await execute_statement(session, INSERT_STUDENT_AWARDS, parameters)


async def award_changed_patch(session: AsyncSession, patch: Patch) -> None:
    """Award a new, moved or easier patch to every student who qualifies."""
    await lock_values(session, patch.value_id)
    await execute_statement(session, INSERT_PATCH_AWARDS, {"awarded_patch_id": patch.id})


async def move_approvals(session: AsyncSession, mission: Mission, previous_value_id: UUID) -> None:
    """Recount both values for the students who finished `mission`, and award in its new value."""
    await lock_values(session, previous_value_id, mission.value_id)
    await execute_statement(
        session,
        UPSERT_MISSION_COUNTS,
        {"moved_mission_id": mission.id, "counted_value_id": previous_value_id},
    )
    await execute_statement(
        session,
        INSERT_MISSION_AWARDS,
        {"moved_mission_id": mission.id, "counted_value_id": mission.value_id},
    )
