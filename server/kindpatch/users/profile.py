"""Reads a user's profile."""

from uuid import UUID

from sqlalchemy import bindparam, select
from sqlalchemy.ext.asyncio import AsyncSession

from kindpatch.classes.models import ClassMember, SchoolClass
from kindpatch.journey.progress import list_patch_progress, list_value_progress
from kindpatch.users.models import User
from kindpatch.users.person_columns import PERSON_COLUMNS
from kindpatch.users.schemas import Profile, ProfileClass

# One row per class of the user.
SELECT_PROFILE = (
    select(
        *PERSON_COLUMNS,
        User.email,
        User.phone,
        User.created_at,
        User.deactivated_at,
        User.erasure_requested_at,
        ClassMember.class_id,
        ClassMember.muted,
        SchoolClass.name.label("class_name"),
        SchoolClass.term,
        SchoolClass.archived,
    )
    .outerjoin_from(User, ClassMember)
    .outerjoin(SchoolClass)
    .where(User.id == bindparam("user_id"))
    .order_by(SchoolClass.archived, SchoolClass.name, SchoolClass.term)
)


async def get_profile(session: AsyncSession, user_id: UUID) -> Profile:
    """The caller has checked that the user exists and that the actor may see the profile."""
    rows = (await session.execute(SELECT_PROFILE, {"user_id": user_id})).all()
    is_student = rows[0].role == "student"
    progress = await list_value_progress(session, user_id) if is_student else []
    classes = [
        ProfileClass(
            id=row.class_id,
            name=row.class_name,
            term=row.term,
            archived=row.archived,
            is_teaching=not is_student,
            is_muted=row.muted,
        )
        for row in rows
        if row.class_id
    ]
    return Profile(
        **rows[0]._asdict(),
        classes=classes,
        total_points=sum(value.points for value in progress),
        progress=progress,
        patches=await list_patch_progress(session, user_id) if is_student else [],
    )
