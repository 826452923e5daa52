from sqlalchemy import func, select
from sqlalchemy.ext.asyncio import AsyncSession

from kindpatch.auth.actor import Actor
from kindpatch.classes.models import ClassMember, SchoolClass
from kindpatch.classes.permissions import is_class_readable
from kindpatch.classes.schemas import ClassSummary
from kindpatch.users.models import User

SELECT_CLASSES = (
    select(
        SchoolClass.id,
        SchoolClass.name,
        SchoolClass.term,
        SchoolClass.archived,
        func.count().filter(User.role == "student").label("student_count"),
        func.count().filter(User.role != "student").label("teacher_count"),
    )
    .outerjoin_from(SchoolClass, ClassMember)
    .outerjoin(User)
    .where(is_class_readable(SchoolClass.id))
    .group_by(SchoolClass.id)
    .order_by(SchoolClass.archived, SchoolClass.name, SchoolClass.term)
)


async def list_classes(session: AsyncSession, actor: Actor) -> list[ClassSummary]:
    rows = await session.execute(SELECT_CLASSES, actor.get_parameters())
    return [ClassSummary.model_validate(row) for row in rows]
