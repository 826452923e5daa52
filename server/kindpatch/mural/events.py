"""Decides who receives the socket events and notifications about a post."""

from uuid import UUID

from sqlalchemy import bindparam, select
from sqlalchemy.ext.asyncio import AsyncSession

from kindpatch.auth.actor import Actor
from kindpatch.classes.members import list_teacher_ids
from kindpatch.core.events import EventName, get_class_room, get_user_room, queue_event
from kindpatch.mural.models import Post
from kindpatch.notifications.delivery import notify_users
from kindpatch.notifications.models import NotificationKind

SELECT_SHARES = select(Post).where(Post.shared_from_post_id == bindparam("post_id"))


async def queue_post_event(
    session: AsyncSession, name: EventName, post: Post, comment_id: UUID | None = None
) -> None:
    """Emit `name` to the post's class, or only to its teachers while the post is hidden."""
    if post.hidden:
        teacher_ids = await list_teacher_ids(session, post.class_id)
        rooms = [get_user_room(teacher_id) for teacher_id in teacher_ids]
    else:
        rooms = [get_class_room(post.class_id)]
    comment_ids = {"commentId": comment_id} if comment_id else {}
    queue_event(session, name, rooms, {"classId": post.class_id, "postId": post.id, **comment_ids})


async def queue_content_change(session: AsyncSession, post: Post) -> None:
    """Emit `post:changed` for `post` and for each share that shows its content."""
    await queue_post_event(session, "post:changed", post)
    if not post.hidden:
        for share in await session.scalars(SELECT_SHARES, {"post_id": post.id}):
            await queue_post_event(session, "post:changed", share)


async def notify_post_author(
    session: AsyncSession,
    actor: Actor,
    kind: NotificationKind,
    post: Post,
    comment_id: UUID | None = None,
) -> None:
    """Notify the author, unless they have left the post's class."""
    await notify_users(
        session,
        kind,
        [post.author_id],
        sender_id=actor.id,
        class_id=post.class_id,
        post_id=post.id,
        comment_id=comment_id,
        class_readers_only=True,
    )
