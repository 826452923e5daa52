"""Hides posts and comments, pins posts and mutes students."""

from uuid import UUID

from sqlalchemy import bindparam, delete, func, or_, select, update
from sqlalchemy.ext.asyncio import AsyncSession

from kindpatch.audit.models import AuditAction
from kindpatch.audit.service import record_staff_action
from kindpatch.auth.actor import Actor
from kindpatch.classes.membership import queue_membership_event
from kindpatch.classes.models import ClassMember
from kindpatch.classes.permissions import lock_writable_classes
from kindpatch.core.errors import ConflictError, NotFoundError
from kindpatch.core.models import get_current_time
from kindpatch.mural.events import notify_post_author, queue_content_change, queue_post_event
from kindpatch.mural.locks import lock_visible_comment, lock_visible_post
from kindpatch.mural.models import Comment, Post
from kindpatch.mural.permissions import IS_SHARE_WITHDRAWN, require_moderator
from kindpatch.notifications.models import Notification
from kindpatch.users.models import User

MAX_PINNED_POST_COUNT = 3

COUNT_PINNED_POSTS = select(func.count()).where(
    Post.class_id == bindparam("class_id"), Post.pinned_at.is_not(None), ~IS_SHARE_WITHDRAWN
)
UNPIN_POST_AND_SHARES = (
    update(Post)
    .where(or_(Post.id == bindparam("post_id"), Post.shared_from_post_id == bindparam("post_id")))
    .values(pinned_at=None)
    .execution_options(synchronize_session=False)
)
DELETE_HIDDEN_POST_NOTIFICATIONS = (
    delete(Notification)
    .where(Notification.post_id == bindparam("post_id"), Notification.kind == "post_hidden")
    .execution_options(synchronize_session=False)
)
LOCK_STUDENT_MEMBER = (
    select(ClassMember)
    .join(User, User.id == ClassMember.user_id)
    .where(
        ClassMember.class_id == bindparam("class_id"),
        ClassMember.user_id == bindparam("user_id"),
        User.role == "student",
    )
    .with_for_update(key_share=True, of=ClassMember)
)


async def apply_post_hidden(
    session: AsyncSession, actor: Actor, post: Post, *, hidden: bool
) -> None:
    """Hide or unhide the locked `post`. The caller has authorised `actor`."""
    if post.hidden == hidden:
        return
    # The event is queued while the post is visible, so that it reaches students too.
    if hidden:
        await queue_content_change(session, post)
        post.hidden = True
        await notify_post_author(session, actor, "post_hidden", post)
    else:
        post.hidden = False
        await queue_content_change(session, post)
        await session.execute(DELETE_HIDDEN_POST_NOTIFICATIONS, {"post_id": post.id})
    # A post that returns with its pin could exceed the pin limit.
    await session.execute(UNPIN_POST_AND_SHARES, {"post_id": post.id})
    action: AuditAction = "post_hidden" if hidden else "post_unhidden"
    record_staff_action(session, actor, action, subject_id=post.author_id, class_id=post.class_id)


async def apply_comment_hidden(
    session: AsyncSession, actor: Actor, post: Post, comment: Comment, *, hidden: bool
) -> None:
    """Hide or unhide the locked `comment`. The caller has authorised `actor`."""
    if comment.hidden == hidden:
        return
    comment.hidden = hidden
    await queue_post_event(session, "post:changed", post, comment.id)
    action: AuditAction = "comment_hidden" if hidden else "comment_unhidden"
    record_staff_action(
        session, actor, action, subject_id=comment.author_id, class_id=post.class_id
    )


async def set_post_hidden(
    session: AsyncSession, actor: Actor, post_id: UUID, *, hidden: bool
) -> None:
    post = await lock_visible_post(session, actor, post_id)
    await require_moderator(session, actor, post.class_id)
    await apply_post_hidden(session, actor, post, hidden=hidden)


async def set_comment_hidden(
    session: AsyncSession, actor: Actor, comment_id: UUID, *, hidden: bool
) -> None:
    post, comment = await lock_visible_comment(session, actor, comment_id)
    await require_moderator(session, actor, post.class_id)
    await apply_comment_hidden(session, actor, post, comment, hidden=hidden)


async def require_pinnable(session: AsyncSession, post: Post) -> None:
    if post.hidden:
        raise ConflictError("post_hidden", "A hidden post can't be pinned")
    # The class lock serialises concurrent pins, so the count stays valid until the commit.
    await lock_writable_classes(session, {post.class_id})
    result = await session.execute(COUNT_PINNED_POSTS, {"class_id": post.class_id})
    if result.scalar_one() >= MAX_PINNED_POST_COUNT:
        raise ConflictError(
            "pin_limit_reached",
            f"You can pin up to {MAX_PINNED_POST_COUNT} posts. Unpin one first.",
        )


async def set_post_pinned(
    session: AsyncSession, actor: Actor, post_id: UUID, *, pinned: bool
) -> None:
    post = await lock_visible_post(session, actor, post_id)
    await require_moderator(session, actor, post.class_id)
    if (post.pinned_at is not None) == pinned:
        return
    if pinned:
        await require_pinnable(session, post)
    post.pinned_at = get_current_time() if pinned else None
    await queue_post_event(session, "post:changed", post)


async def set_student_muted(
    session: AsyncSession, actor: Actor, class_id: UUID, user_id: UUID, *, muted: bool
) -> None:
    await require_moderator(session, actor, class_id)
    member = await session.scalar(LOCK_STUDENT_MEMBER, {"class_id": class_id, "user_id": user_id})
    if member is None:
        raise NotFoundError("student", "This student is not in the class")
    if member.muted == muted:
        return
    member.muted = muted
    queue_membership_event(session, class_id, user_id)
    action: AuditAction = "student_muted" if muted else "student_unmuted"
    record_staff_action(session, actor, action, subject_id=user_id, class_id=class_id)
