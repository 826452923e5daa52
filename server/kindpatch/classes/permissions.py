"""Who may read, teach and write in a class."""

from typing import Any
from uuid import UUID

from sqlalchemy import ARRAY, ColumnElement, Uuid, any_, bindparam, or_, select
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import QueryableAttribute

from kindpatch.auth.actor import (
    ACTOR_CLASS_IDS,
    ACTOR_IS_COORDINATOR,
    ACTOR_TAUGHT_CLASS_IDS,
    Actor,
)
from kindpatch.classes.models import SchoolClass
from kindpatch.core.errors import ForbiddenError, NotFoundError

# Two transactions that lock several classes cannot deadlock, because both lock in id order.
LOCK_CLASSES = (
    select(SchoolClass.id, SchoolClass.archived)
    .where(SchoolClass.id == any_(bindparam("class_ids", type_=ARRAY(Uuid))))
    .order_by(SchoolClass.id)
    .with_for_update(key_share=True)
)


def is_class_readable(class_id: QueryableAttribute[Any]) -> ColumnElement[bool]:
    return or_(ACTOR_IS_COORDINATOR, class_id == any_(ACTOR_CLASS_IDS))


def is_class_taught(class_id: QueryableAttribute[Any]) -> ColumnElement[bool]:
    return class_id == any_(ACTOR_TAUGHT_CLASS_IDS)


def require_class_reader(actor: Actor, class_id: UUID) -> None:
    if not actor.can_read_class(class_id):
        raise ForbiddenError("not_class_member", "You are not in this class")


def require_class_teacher(actor: Actor, class_id: UUID) -> None:
    if not actor.teaches_class(class_id):
        raise ForbiddenError("not_class_teacher", "Only this class's teachers can do this")


async def require_writable_class(session: AsyncSession, actor: Actor, class_id: UUID) -> None:
    """Raise unless `actor` can read the class and it is not archived."""
    require_class_reader(actor, class_id)
    is_archived: bool | None
    if membership := actor.memberships.get(class_id):
        is_archived = membership.is_class_archived
    else:
        is_archived = await session.scalar(
            select(SchoolClass.archived).where(SchoolClass.id == class_id)
        )
    require_unarchived(is_archived)


async def lock_writable_classes(session: AsyncSession, class_ids: set[UUID]) -> None:
    """Serialise the caller with other writes that lock these classes. Raise if one is archived."""
    rows = await session.execute(LOCK_CLASSES, {"class_ids": list(class_ids)})
    archived_by_class_id = {row.id: row.archived for row in rows}
    for class_id in class_ids:
        require_unarchived(archived_by_class_id.get(class_id))


def require_unarchived(is_archived: bool | None) -> None:
    """`is_archived` is None for a class that does not exist."""
    if is_archived is None:
        raise NotFoundError("class")
    if is_archived:
        raise ForbiddenError("class_archived", "This class is archived, so it is read-only")
