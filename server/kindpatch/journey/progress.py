"""A student's points, progress per value and patches."""

from uuid import UUID

from sqlalchemy import ColumnElement, and_, bindparam, func, select
from sqlalchemy.ext.asyncio import AsyncSession

from kindpatch.core.rows import fetch_rows
from kindpatch.journey.models import Mission, Patch, PatchAward, Value
from kindpatch.journey.progress_schemas import PatchProgress, ValueProgress
from kindpatch.submissions.models import Submission

VALUE_ORDER = (Value.order, Value.created_at, Value.id)
MISSION_ORDER = (Mission.stage_order, Mission.created_at, Mission.id)

APPROVED_COUNT = func.count(Submission.mission_id)
MISSION_COUNT = func.count(Mission.id)


def compute_percent(
    approved_count: ColumnElement[int], mission_count: ColumnElement[int]
) -> ColumnElement[int]:
    """A value without missions is at 0%."""
    return func.round(100 * approved_count / func.greatest(mission_count, 1))


SELECT_VALUE_PROGRESS = (
    select(
        Value.id.label("value_id"),
        Value.name,
        Value.icon,
        Value.accent_color,
        APPROVED_COUNT.label("approved_count"),
        MISSION_COUNT.label("mission_count"),
        func.coalesce(func.sum(Mission.points).filter(Submission.mission_id.is_not(None)), 0).label(
            "points"
        ),
        compute_percent(APPROVED_COUNT, MISSION_COUNT).label("percent"),
    )
    .outerjoin_from(Value, Mission)
    .outerjoin(
        Submission,
        and_(
            Submission.mission_id == Mission.id,
            Submission.student_id == bindparam("user_id"),
            Submission.status == "approved",
        ),
    )
    .group_by(Value.id)
    .order_by(*VALUE_ORDER)
)

SELECT_PATCH_PROGRESS = (
    select(
        Patch.id,
        Patch.value_id,
        Patch.name,
        Patch.icon,
        Value.accent_color,
        Patch.image_key,
        Patch.rule_missions_approved,
        PatchAward.awarded_at,
    )
    .join_from(Patch, Value)
    .outerjoin(
        PatchAward,
        and_(PatchAward.patch_id == Patch.id, PatchAward.student_id == bindparam("user_id")),
    )
    .order_by(*VALUE_ORDER, Patch.rule_missions_approved, Patch.id)
)


async def list_value_progress(session: AsyncSession, student_id: UUID) -> list[ValueProgress]:
    rows = await fetch_rows(session, SELECT_VALUE_PROGRESS, {"user_id": student_id})
    return [ValueProgress.model_validate(row) for row in rows]


async def list_patch_progress(session: AsyncSession, student_id: UUID) -> list[PatchProgress]:
    rows = await fetch_rows(session, SELECT_PATCH_PROGRESS, {"user_id": student_id})
    return [PatchProgress.model_validate(row) for row in rows]
