"""Who may see a user's name and photo, who may see their profile, and who may manage them."""

from uuid import UUID

from sqlalchemy import and_, any_, bindparam, exists, literal, or_, select
from sqlalchemy.ext.asyncio import AsyncSession

from kindpatch.auth.actor import ACTOR_CLASS_IDS, ACTOR_ID, ACTOR_IS_COORDINATOR, Actor
from kindpatch.classes.models import ClassMember
from kindpatch.classes.permissions import is_class_taught, require_unarchived
from kindpatch.core.errors import ConflictError, ForbiddenError, NotFoundError
from kindpatch.users.models import User

IS_PROFILE_VISIBLE = or_(
    User.id == ACTOR_ID,
    ACTOR_IS_COORDINATOR,
    (User.role == "student")
    & exists().where(ClassMember.user_id == User.id, is_class_taught(ClassMember.class_id)),
)

# Staff photos are visible to the whole school, because a coordinator can post in any class.
IS_PHOTO_VISIBLE = or_(
    User.id == ACTOR_ID,
    ACTOR_IS_COORDINATOR,
    User.role != "student",
    exists().where(ClassMember.user_id == User.id, ClassMember.class_id == any_(ACTOR_CLASS_IDS)),
)

SELECT_VISIBLE_USER = select(User).where(
    User.id == bindparam("user_id"), User.erased_at.is_(None), IS_PROFILE_VISIBLE
)
LOCK_VISIBLE_USER = SELECT_VISIBLE_USER.with_for_update(key_share=True)

IS_ACTIVE_COORDINATOR = and_(
    User.role == literal("coordinator", literal_execute=True), User.deactivated_at.is_(None)
)


async def get_visible_user(
    session: AsyncSession, actor: Actor, user_id: UUID, *, lock: bool = False
) -> User:
    statement = LOCK_VISIBLE_USER if lock else SELECT_VISIBLE_USER
    user = await session.scalar(statement, actor.get_parameters(user_id=user_id))
    if user is None:
        raise NotFoundError("user", "This person is no longer available")
    return user


async def lock_supervised_user(session: AsyncSession, actor: Actor, user_id: UUID) -> User:
    """A coordinator supervises anyone; a teacher, the students of their unarchived classes."""
    user = await get_visible_user(session, actor, user_id, lock=True)
    if actor.is_coordinator:
        return user
    if user.role != "student":
        raise ForbiddenError("coordinator_only", "Only coordinators can do this")
    class_ids = await session.scalars(
        select(ClassMember.class_id).where(
            ClassMember.user_id == user_id, ClassMember.class_id.in_(actor.memberships)
        )
    )
    require_unarchived(all(actor.memberships[class_id].is_class_archived for class_id in class_ids))
    return user


async def require_other_coordinator(session: AsyncSession, user_id: UUID) -> None:
    """Raise 409 if `user_id` is the last active coordinator. Call it before locking the user.

    The row locks order concurrent removals, so two coordinators cannot remove each other.
    """
    coordinator_ids = await session.scalars(
        select(User.id)
        .where(IS_ACTIVE_COORDINATOR)
        .order_by(User.id)
        .with_for_update(key_share=True)
    )
    if list(coordinator_ids) == [user_id]:
        raise ConflictError(
            "last_coordinator", "The school needs a coordinator. Add another one first."
        )
