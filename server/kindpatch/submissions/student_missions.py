"""A student's mission list and journey in one class."""

from collections import defaultdict
from uuid import UUID

from sqlalchemy import and_, bindparam, func, select
from sqlalchemy.ext.asyncio import AsyncSession

from kindpatch.auth.actor import ACTOR_ID, Actor
from kindpatch.classes.permissions import require_class_reader
from kindpatch.core.models import get_current_time
from kindpatch.core.rows import RowDict, fetch_rows
from kindpatch.journey.models import Mission, Value
from kindpatch.journey.progress import (
    MISSION_ORDER,
    VALUE_ORDER,
    list_patch_progress,
    list_value_progress,
)
from kindpatch.releases.columns import MISSION_CONTENT_COLUMNS
from kindpatch.releases.models import Release
from kindpatch.releases.permissions import IS_RELEASE_VISIBLE
from kindpatch.submissions.attempts import IS_LATEST_ATTEMPT, SELECT_ATTEMPTS, get_mission_status
from kindpatch.submissions.models import Submission
from kindpatch.submissions.permissions import require_student
from kindpatch.submissions.schemas import (
    Attempt,
    JourneyMission,
    JourneyNode,
    JourneyValue,
    StudentMission,
)

IS_OPEN_IN_CLASS = and_(Release.class_id == bindparam("class_id"), IS_RELEASE_VISIBLE)

SELECT_OPEN_MISSIONS = (
    select(
        Release.id.label("release_id"),
        Release.mission_id,
        Release.class_id,
        Release.opens_at,
        Release.due_at,
        *MISSION_CONTENT_COLUMNS,
    )
    .join_from(Release, Mission)
    .join(Value)
    .where(IS_OPEN_IN_CLASS)
    .order_by(Release.due_at.nulls_last(), *VALUE_ORDER, *MISSION_ORDER)
)

SELECT_OWN_ATTEMPTS = (
    SELECT_ATTEMPTS.join(Release, Release.mission_id == Submission.mission_id)
    .where(Submission.student_id == ACTOR_ID, IS_OPEN_IN_CLASS)
    .order_by(Submission.attempt)
)

SELECT_JOURNEY_NODES = (
    select(
        Mission.id,
        Mission.value_id,
        Mission.title,
        Mission.points,
        Release.id.label("release_id"),
        Release.due_at,
        Submission.status.label("latest_status"),
        func.coalesce(Submission.attempt, 0).label("attempt_count"),
    )
    .outerjoin_from(Mission, Release, and_(Release.mission_id == Mission.id, IS_OPEN_IN_CLASS))
    .outerjoin(
        Submission,
        and_(
            Submission.mission_id == Mission.id,
            Submission.student_id == ACTOR_ID,
            IS_LATEST_ATTEMPT,
        ),
    )
    .order_by(*MISSION_ORDER)
)


async def list_student_missions(
    session: AsyncSession, actor: Actor, class_id: UUID
) -> list[StudentMission]:
    """Order by due date, with the missions that have no attempts left at the end."""
    require_student(actor)
    require_class_reader(actor, class_id)
    parameters = actor.get_parameters(class_id=class_id)
    attempts: defaultdict[UUID, list[Attempt]] = defaultdict(list)
    for row in await fetch_rows(session, SELECT_OWN_ATTEMPTS, parameters):
        attempts[row["mission_id"]].append(Attempt.model_validate(row))
    rows = await fetch_rows(session, SELECT_OPEN_MISSIONS, parameters)
    missions = [create_student_mission(row, attempts[row["mission_id"]]) for row in rows]
    return sorted(missions, key=lambda mission: mission.status == "attempt_limit_reached")


def create_student_mission(row: RowDict, attempts: list[Attempt]) -> StudentMission:
    status = (
        get_mission_status(attempts[-1].status, attempts[-1].attempt) if attempts else "available"
    )
    is_past_due = row["due_at"] is not None and row["due_at"] < get_current_time()
    return StudentMission(
        **row,
        status=status,
        is_overdue=is_past_due and status == "available",
        attempts=attempts,
    )


async def list_journey_values(
    session: AsyncSession, actor: Actor, class_id: UUID
) -> list[JourneyValue]:
    require_student(actor)
    require_class_reader(actor, class_id)
    nodes: defaultdict[UUID, list[JourneyNode]] = defaultdict(list)
    for row in await fetch_rows(
        session, SELECT_JOURNEY_NODES, actor.get_parameters(class_id=class_id)
    ):
        nodes[row["value_id"]].append(create_journey_node(row))
    patches = await list_patch_progress(session, actor.id)
    return [
        JourneyValue(
            **dict(value),
            nodes=nodes[value.value_id],
            patches=[patch for patch in patches if patch.value_id == value.value_id],
        )
        for value in await list_value_progress(session, actor.id)
    ]


def create_journey_node(row: RowDict) -> JourneyNode:
    status = get_mission_status(row["latest_status"], row["attempt_count"])
    if row["release_id"] is None and status == "available":
        return JourneyNode(status="coming_soon", mission=None)
    return JourneyNode(status=status, mission=JourneyMission.model_validate(row))
