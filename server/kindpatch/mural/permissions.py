"""Who may see and change posts and comments."""

from uuid import UUID

from sqlalchemy import and_, exists, or_
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import aliased

from kindpatch.auth.actor import Actor
from kindpatch.classes.permissions import (
    is_class_readable,
    is_class_taught,
    require_class_teacher,
    require_writable_class,
)
from kindpatch.core.errors import ForbiddenError
from kindpatch.mural.models import Comment, Post

SharedSource = aliased(Post, name="shared_source")

IS_SHARE_WITHDRAWN = and_(
    Post.shared_from_post_id.is_not(None),
    exists().where(SharedSource.id == Post.shared_from_post_id, SharedSource.hidden),
)

IS_POST_VISIBLE = and_(
    is_class_readable(Post.class_id),
    or_(~Post.hidden, is_class_taught(Post.class_id)),
    ~IS_SHARE_WITHDRAWN,
)

# For a statement that joins the comment's post.
IS_COMMENT_VISIBLE = and_(IS_POST_VISIBLE, or_(~Comment.hidden, is_class_taught(Post.class_id)))


def require_author(actor: Actor, author_id: UUID) -> None:
    if actor.id != author_id:
        raise ForbiddenError("not_author", "Only the person who wrote this can change it")


async def require_contributor(session: AsyncSession, actor: Actor, class_id: UUID) -> None:
    """Raise unless `actor` may post, edit and comment in the class."""
    await require_writable_class(session, actor, class_id)
    if not actor.is_staff and actor.memberships[class_id].is_muted:
        raise ForbiddenError("muted", "Your teacher has paused your posts and comments for now")


async def require_moderator(session: AsyncSession, actor: Actor, class_id: UUID) -> None:
    """Raise unless `actor` may hide, pin, mute and add shares in the class."""
    require_class_teacher(actor, class_id)
    await require_writable_class(session, actor, class_id)
