"""Queries for the active members of a class."""

from uuid import UUID

from sqlalchemy import bindparam, select
from sqlalchemy.ext.asyncio import AsyncSession

from kindpatch.classes.models import ClassMember
from kindpatch.users.models import User

SELECT_MEMBER_IDS = (
    select(User.id)
    .join(ClassMember, ClassMember.user_id == User.id)
    .where(ClassMember.class_id == bindparam("class_id"), User.deactivated_at.is_(None))
)
SELECT_TEACHER_IDS = SELECT_MEMBER_IDS.where(User.role != "student")
SELECT_STUDENT_IDS = SELECT_MEMBER_IDS.where(User.role == "student")


async def list_teacher_ids(session: AsyncSession, class_id: UUID) -> list[UUID]:
    return list(await session.scalars(SELECT_TEACHER_IDS, {"class_id": class_id}))


async def list_student_ids(session: AsyncSession, class_id: UUID) -> list[UUID]:
    return list(await session.scalars(SELECT_STUDENT_IDS, {"class_id": class_id}))
