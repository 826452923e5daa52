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

TOTAL_POINTS = (
    select(func.coalesce(func.sum(Mission.points), 0))
    .join_from(Submission, Mission)
    .where(Submission.student_id == User.id, Submission.status == "approved")
)

# A submission card is created by the teacher's approval, so it is not the student's activity.
ACTIVITY_TIMES = (
    select(func.max(Submission.submitted_at)).where(Submission.student_id == User.id),
    select(func.max(Post.created_at)).where(Post.author_id == User.id, Post.kind == "post"),
    select(func.max(Comment.created_at)).where(Comment.author_id == User.id),
)

SELECT_ROSTER = SELECT_STUDENT_IDS.add_columns(
    User.name,
    User.role,
    User.photo_key,
    ClassMember.muted,
    TOTAL_POINTS.label("total_points"),
    select(func.count()).where(PatchAward.student_id == User.id).label("patch_count"),
    func.greatest(*(query.scalar_subquery() for query in ACTIVITY_TIMES)).label("last_activity_at"),
).order_by(func.lower(User.name), User.id)


async def list_roster(session: AsyncSession, actor: Actor, class_id: UUID) -> list[RosterStudent]:
    require_class_teacher(actor, class_id)
    rows = await fetch_rows(session, SELECT_ROSTER, {"class_id": class_id})
    return [RosterStudent.model_validate(row) for row in rows]
