"""Reads a user's profile."""

from uuid import UUID

from sqlalchemy import bindparam, select
from sqlalchemy.ext.asyncio import AsyncSession

from kindpatch.classes.models import ClassMember, SchoolClass
from kindpatch.core.rows import fetch_rows, nest_rows
from kindpatch.journey.progress import SELECT_PATCH_PROGRESS, SELECT_VALUE_PROGRESS
from kindpatch.users.models import User
from kindpatch.users.person_columns import PERSON_COLUMNS
from kindpatch.users.schemas import Profile

SELECT_CLASSES = (
    select(
        SchoolClass.id,
        SchoolClass.name,
        SchoolClass.term,
        SchoolClass.archived,
        (User.role != "student").label("is_teaching"),
        ClassMember.muted.label("is_muted"),
    )
    .join_from(ClassMember, SchoolClass)
    .join(User)
    .where(User.id == bindparam("user_id"))
    .order_by(SchoolClass.archived, SchoolClass.name, SchoolClass.term)
)

SELECT_PROFILE = select(
    *PERSON_COLUMNS,
    User.email,
    User.phone,
    User.created_at,
    User.deactivated_at,
    User.erasure_requested_at,
    nest_rows(SELECT_CLASSES).label("classes"),
    nest_rows(SELECT_VALUE_PROGRESS).label("progress"),
    nest_rows(SELECT_PATCH_PROGRESS).label("patches"),
).where(User.id == bindparam("user_id"))


async def get_profile(session: AsyncSession, user_id: UUID) -> Profile:
    """The caller has checked that the user exists and that the actor may see the profile."""
    (row,) = await fetch_rows(session, SELECT_PROFILE, {"user_id": user_id})
    if row["role"] != "student":
        row.update(progress=[], patches=[])
    return Profile(**row, total_points=sum(value["points"] for value in row["progress"]))
