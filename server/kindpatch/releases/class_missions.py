"""The teacher's view of a class's missions."""

from uuid import UUID

from sqlalchemy import and_, bindparam, case, exists, func, select
from sqlalchemy.ext.asyncio import AsyncSession

from kindpatch.auth.actor import Actor
from kindpatch.classes.members import SELECT_STUDENT_IDS
from kindpatch.classes.permissions import require_class_teacher
from kindpatch.core.rows import fetch_rows, nest_columns
from kindpatch.journey.models import Mission, Value
from kindpatch.journey.progress import MISSION_ORDER, VALUE_ORDER
from kindpatch.releases.columns import MISSION_CONTENT_COLUMNS, RELEASE_COLUMNS
from kindpatch.releases.models import Release
from kindpatch.releases.schemas import ClassMission, ReleaseStudent
from kindpatch.releases.service import get_release
from kindpatch.submissions.attempts import IS_LATE, IS_LATEST_ATTEMPT
from kindpatch.submissions.models import Submission
from kindpatch.submissions.permissions import IS_SUBMISSION_VISIBLE
from kindpatch.users.models import User
from kindpatch.users.person_columns import select_person

STUDENTS = SELECT_STUDENT_IDS.cte("students")

# A student who has submitted has exactly one first attempt, and at most one approved attempt.
STUDENT_COUNTS = (
    select(
        Submission.mission_id,
        func.count().filter(Submission.attempt == 1).label("submitted_count"),
        func.count().filter(Submission.status == "approved").label("approved_count"),
    )
    .join(STUDENTS, STUDENTS.c.id == Submission.student_id)
    .group_by(Submission.mission_id)
    .subquery()
)

PENDING_COUNTS = (
    select(Submission.mission_id, func.count().label("pending_count"))
    .where(Submission.class_id == bindparam("class_id"), Submission.status == "submitted")
    .group_by(Submission.mission_id)
    .subquery()
)

HAS_SUBMISSIONS = exists().where(Submission.release_id == Release.id)

SELECT_CLASS_MISSIONS = (
    select(
        Mission.id.label("mission_id"),
        *MISSION_CONTENT_COLUMNS,
        *nest_columns("release", *RELEASE_COLUMNS),
        (Release.id.is_not(None) & ~HAS_SUBMISSIONS).label("is_cancellable"),
        select(func.count()).select_from(STUDENTS).label("student_count"),
        func.coalesce(STUDENT_COUNTS.c.submitted_count, 0).label("submitted_count"),
        func.coalesce(STUDENT_COUNTS.c.approved_count, 0).label("approved_count"),
        func.coalesce(PENDING_COUNTS.c.pending_count, 0).label("pending_count"),
    )
    .join_from(Mission, Value)
    .outerjoin(
        Release, and_(Release.mission_id == Mission.id, Release.class_id == bindparam("class_id"))
    )
    .outerjoin(STUDENT_COUNTS, STUDENT_COUNTS.c.mission_id == Mission.id)
    .outerjoin(PENDING_COUNTS, PENDING_COUNTS.c.mission_id == Mission.id)
    .order_by(*VALUE_ORDER, *MISSION_ORDER)
)

SELECT_RELEASE_STUDENTS = (
    SELECT_STUDENT_IDS.with_only_columns(
        *select_person("student", User),
        Submission.status,
        func.coalesce(Submission.attempt, 0).label("attempt_count"),
        case((IS_SUBMISSION_VISIBLE, Submission.id)).label("submission_id"),
        Submission.submitted_at,
        IS_LATE.label("is_late"),
        maintain_column_froms=True,
    )
    .outerjoin(
        Submission,
        and_(
            Submission.student_id == User.id,
            Submission.mission_id == bindparam("mission_id"),
            IS_LATEST_ATTEMPT,
        ),
    )
    .order_by(func.lower(User.name), User.id)
)


async def list_class_missions(
    session: AsyncSession, actor: Actor, class_id: UUID
) -> list[ClassMission]:
    require_class_teacher(actor, class_id)
    rows = await fetch_rows(session, SELECT_CLASS_MISSIONS, {"class_id": class_id})
    return [ClassMission.model_validate(row) for row in rows]


async def list_release_students(
    session: AsyncSession, actor: Actor, release_id: UUID
) -> list[ReleaseStudent]:
    release = await get_release(session, actor, release_id)
    require_class_teacher(actor, release.class_id)
    parameters = actor.get_parameters(class_id=release.class_id, mission_id=release.mission_id)
    rows = await fetch_rows(session, SELECT_RELEASE_STUDENTS, parameters)
    return [ReleaseStudent.model_validate(row) for row in rows]
