"""Adds, moves and removes the members of a class."""

from uuid import UUID

from sqlalchemy import bindparam, delete
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from kindpatch.auth.actor import Actor
from kindpatch.classes.models import ClassMember
from kindpatch.classes.permissions import require_writable_class
from kindpatch.core.errors import ConflictError, InvalidInputError
from kindpatch.core.events import get_user_room, queue_access_change, queue_event
from kindpatch.core.records import lock_record
from kindpatch.users.models import User

INSERT_MEMBER = insert(ClassMember).on_conflict_do_nothing()
DELETE_MEMBER = delete(ClassMember).where(
    ClassMember.class_id == bindparam("class_id"), ClassMember.user_id == bindparam("user_id")
)


def queue_membership_event(session: AsyncSession, class_id: UUID, user_id: UUID) -> None:
    queue_event(session, "class:changed", [get_user_room(user_id)], {"classId": class_id})


async def add_member(
    session: AsyncSession,
    actor: Actor,
    class_id: UUID,
    user_id: UUID,
    moved_from_class_id: UUID | None,
) -> None:
    """Add the user to `class_id`, and remove them from `moved_from_class_id` if it is set."""
    if moved_from_class_id == class_id:
        message = "Choose a different class"
        raise InvalidInputError("same_class", message, {"movedFromClassId": message})
    await require_writable_class(session, actor, class_id)
    user = await lock_record(session, User, user_id, "user")
    if user.deactivated_at:
        raise ConflictError("user_deactivated", "Reactivate this account before adding it")
    if moved_from_class_id:
        await remove_member(session, actor, moved_from_class_id, user_id)
    await session.execute(INSERT_MEMBER, {"class_id": class_id, "user_id": user_id})
    queue_access_change(session, user_id)
    queue_membership_event(session, class_id, user_id)


async def remove_member(session: AsyncSession, actor: Actor, class_id: UUID, user_id: UUID) -> None:
    await require_writable_class(session, actor, class_id)
    await session.execute(DELETE_MEMBER, {"class_id": class_id, "user_id": user_id})
    queue_access_change(session, user_id)
    queue_membership_event(session, class_id, user_id)
