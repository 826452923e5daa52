"""Queries for the active members of a class."""

from uuid import UUID

from sqlalchemy import Label, SQLColumnExpression, bindparam, func, select
from sqlalchemy.ext.asyncio import AsyncSession

from kindpatch.classes.models import ClassMember
from kindpatch.core.rows import execute_statement
from kindpatch.users.models import User

IS_TEACHER = User.role != "student"
SELECT_ACTIVE_IDS = (
    select(User.id)
    .join(ClassMember, ClassMember.user_id == User.id)
    .where(User.deactivated_at.is_(None))
)
SELECT_MEMBER_IDS = SELECT_ACTIVE_IDS.where(ClassMember.class_id == bindparam("class_id"))
SELECT_TEACHER_IDS = SELECT_MEMBER_IDS.where(IS_TEACHER)
SELECT_STUDENT_IDS = SELECT_MEMBER_IDS.where(User.role == "student")


def select_teacher_ids(class_id: SQLColumnExpression[UUID]) -> Label[list[UUID]]:
    """The result of `list_teacher_ids` as a column, which saves a write one statement."""
    teacher_ids = SELECT_ACTIVE_IDS.where(ClassMember.class_id == class_id, IS_TEACHER)
    return func.array(teacher_ids.scalar_subquery()).label("teacher_ids")


async def list_teacher_ids(session: AsyncSession, class_id: UUID) -> list[UUID]:
    result = await execute_statement(session, SELECT_TEACHER_IDS, {"class_id": class_id})
    return list(result.scalars())


async def list_student_ids(session: AsyncSession, class_id: UUID) -> list[UUID]:
    return list(await session.scalars(SELECT_STUDENT_IDS, {"class_id": class_id}))
