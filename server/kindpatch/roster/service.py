from uuid import UUID

from sqlalchemy import func, select
from sqlalchemy.ext.asyncio import AsyncSession

from kindpatch.auth.actor import Actor
from kindpatch.classes.members import SELECT_STUDENT_IDS
from kindpatch.classes.models import ClassMember
from kindpatch.classes.permissions import require_class_teacher
from kindpatch.core.rows import fetch_rows
from kindpatch.journey.models import Mission, PatchAward
from kindpatch.mural.models import Comment, Post
from kindpatch.roster.schemas import RosterStudent
from kindpatch.submissions.models import Submission
from kindpatch.users.models import User

STUDENTS = SELECT_STUDENT_IDS.add_columns(
    User.name, User.role, User.photo_key, ClassMember.muted
).cte("students")

# One pass for the class: a subquery for each student would join the missions each time.
SUBMISSION_TOTALS = (
    select(
        Submission.student_id,
        func.sum(Mission.points).filter(Submission.status == "approved").label("points"),
        func.max(Submission.submitted_at).label("last_submitted_at"),
    )
    .join_from(STUDENTS, Submission, Submission.student_id == STUDENTS.c.id)
    .join(Mission)
    .group_by(Submission.student_id)
    .subquery()
)

# A submission card is created by the teacher's approval, so it is not the student's activity.
LAST_POSTED_AT = select(func.max(Post.created_at)).where(
    Post.author_id == STUDENTS.c.id, Post.kind == "post"
)
LAST_COMMENTED_AT = select(func.max(Comment.created_at)).where(Comment.author_id == STUDENTS.c.id)

SELECT_ROSTER = (
    select(
        STUDENTS,
        func.coalesce(SUBMISSION_TOTALS.c.points, 0).label("total_points"),
        select(func.count()).where(PatchAward.student_id == STUDENTS.c.id).label("patch_count"),
        func.greatest(
            SUBMISSION_TOTALS.c.last_submitted_at,
            LAST_POSTED_AT.scalar_subquery(),
            LAST_COMMENTED_AT.scalar_subquery(),
        ).label("last_activity_at"),
    )
    .outerjoin_from(STUDENTS, SUBMISSION_TOTALS, SUBMISSION_TOTALS.c.student_id == STUDENTS.c.id)
    .order_by(func.lower(STUDENTS.c.name), STUDENTS.c.id)
)


async def list_roster(session: AsyncSession, actor: Actor, class_id: UUID) -> list[RosterStudent]:
    require_class_teacher(actor, class_id)
    rows = await fetch_rows(session, SELECT_ROSTER, {"class_id": class_id})
    return [RosterStudent.model_validate(row) for row in rows]
