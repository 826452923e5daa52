"""Changes to an account, by its user or by staff."""

from uuid import UUID

from sqlalchemy import delete, exists, select, update
from sqlalchemy.ext.asyncio import AsyncSession

from kindpatch.audit.models import AuditEntry
from kindpatch.audit.service import record_staff_action
from kindpatch.auth.actor import Actor
from kindpatch.auth.reset_codes import revoke_reset_codes
from kindpatch.auth.sessions import revoke_sessions
from kindpatch.classes.membership import queue_membership_event
from kindpatch.classes.models import ClassMember
from kindpatch.content_reports.models import ContentReport
from kindpatch.core.errors import ConflictError
from kindpatch.core.events import queue_access_change
from kindpatch.core.models import get_current_time
from kindpatch.core.references import require_unreferenced
from kindpatch.invites.models import Invite
from kindpatch.journey.models import PatchAward
from kindpatch.media.attachments import get_attachable_media
from kindpatch.mural.models import Comment, Post
from kindpatch.notifications.models import Notification
from kindpatch.releases.models import Release
from kindpatch.submissions.models import Submission
from kindpatch.users.admin_schemas import UserChanges
from kindpatch.users.models import Role, User
from kindpatch.users.permissions import (
    get_visible_user,
    lock_supervised_user,
    require_other_coordinator,
)
from kindpatch.users.schemas import ProfileChanges


async def update_profile(session: AsyncSession, actor: Actor, changes: ProfileChanges) -> None:
    values = {name: value or None for name, value in changes.model_dump(exclude_unset=True).items()}
    if changes.photo_key:
        await get_attachable_media(session, actor, changes.photo_key, "photo")
    if values:
        await session.execute(update(User).where(User.id == actor.id).values(values))


async def remove_photo(session: AsyncSession, actor: Actor, user_id: UUID) -> None:
    user = await lock_supervised_user(session, actor, user_id)
    if user.photo_key:
        user.photo_key = None
        record_staff_action(session, actor, "photo_removed", subject_id=user.id)


async def delete_invites(session: AsyncSession, user: User) -> None:
    """Invites refer to a user by address only, so they go when the user gives the address up."""
    await session.execute(delete(Invite).where(Invite.email == user.email))


async def change_email(session: AsyncSession, user: User, email: str) -> None:
    if await session.scalar(select(exists().where(User.email == email))):
        message = "Someone else already uses this e-mail"
        raise ConflictError("email_taken", message, {"email": message})
    await delete_invites(session, user)
    await revoke_reset_codes(session, user.id)
    user.email = email


async def change_role(session: AsyncSession, actor: Actor, user: User, role: Role) -> None:
    """A change from or to student ends all memberships: a staff membership means teaching."""
    if "student" in (user.role, role):
        class_ids = await session.scalars(
            delete(ClassMember)
            .where(ClassMember.user_id == user.id)
            .returning(ClassMember.class_id)
        )
        for class_id in class_ids:
            queue_membership_event(session, class_id, user.id)
    if role != "coordinator":
        is_about_own_class = exists().where(
            ClassMember.user_id == user.id, ClassMember.class_id == Notification.class_id
        )
        await session.execute(
            delete(Notification).where(Notification.user_id == user.id, ~is_about_own_class)
        )
    # A code that a teacher issued for a student must not open a staff account.
    await revoke_reset_codes(session, user.id)
    user.role = role
    queue_access_change(session, user.id)
    record_staff_action(session, actor, "role_changed", subject_id=user.id)


async def deactivate_user(session: AsyncSession, actor: Actor, user: User) -> None:
    user.deactivated_at = get_current_time()
    await revoke_sessions(session, user.id)
    await revoke_reset_codes(session, user.id)
    record_staff_action(session, actor, "user_deactivated", subject_id=user.id)


async def update_user(
    session: AsyncSession, actor: Actor, user_id: UUID, changes: UserChanges
) -> None:
    if changes.deactivated or changes.role in ("student", "teacher"):
        await require_other_coordinator(session, user_id)
    user = await get_visible_user(session, actor, user_id, lock=True)
    if changes.name:
        user.name = changes.name
    if changes.email and changes.email != user.email:
        await change_email(session, user, changes.email)
    if changes.role and changes.role != user.role:
        await change_role(session, actor, user, changes.role)
    if changes.deactivated and not user.deactivated_at:
        await deactivate_user(session, actor, user)
    if changes.deactivated is False and user.deactivated_at:
        user.deactivated_at = None
        record_staff_action(session, actor, "user_reactivated", subject_id=user.id)
    await session.flush()


async def delete_user(session: AsyncSession, actor: Actor, user_id: UUID) -> None:
    await require_other_coordinator(session, user_id)
    user = await get_visible_user(session, actor, user_id, lock=True)
    await require_unreferenced(
        session,
        user.id,
        {
            "class": ClassMember.user_id,
            "post": Post.author_id,
            "comment": Comment.author_id,
            "submission": Submission.student_id,
            "review": Submission.reviewed_by,
            "patch": PatchAward.student_id,
            "sent mission": Release.sent_by,
            "staff action": AuditEntry.staff_id,
        },
    )
    # A separate check, so that the refusal above does not count reports about its reader.
    await require_unreferenced(session, user.id, {"moderation record": ContentReport.author_id})
    await delete_invites(session, user)
    await session.delete(user)
    queue_access_change(session, user.id)
