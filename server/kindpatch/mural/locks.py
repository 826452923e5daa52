"""Loads the post or comment that a write targets, and locks it until the commit."""

from uuid import UUID

from sqlalchemy import bindparam, select
from sqlalchemy.ext.asyncio import AsyncSession

from kindpatch.auth.actor import Actor
from kindpatch.core.errors import NotFoundError
from kindpatch.mural.models import Comment, Post
from kindpatch.mural.permissions import IS_COMMENT_VISIBLE, IS_POST_VISIBLE
from kindpatch.users.locks import select_owner_lock

LOCK_POST = (
    select(Post, select_owner_lock(Post.author_id))
    .where(Post.id == bindparam("post_id"), IS_POST_VISIBLE)
    .with_for_update(key_share=True, of=Post)
)
# The post is locked first, in the same order as the cascade of its deletion.
LOCK_COMMENT = (
    select(Post, Comment, select_owner_lock(Comment.author_id))
    .join(Comment, Comment.post_id == Post.id)
    .where(Comment.id == bindparam("comment_id"), IS_COMMENT_VISIBLE)
    .with_for_update(key_share=True, of=[Post, Comment])
)


async def lock_visible_post(session: AsyncSession, actor: Actor, post_id: UUID) -> Post:
    post: Post | None = await session.scalar(LOCK_POST, actor.get_parameters(post_id=post_id))
    if post is None:
        raise NotFoundError("post")
    return post


async def lock_visible_comment(
    session: AsyncSession, actor: Actor, comment_id: UUID
) -> tuple[Post, Comment]:
    row = (await session.execute(LOCK_COMMENT, actor.get_parameters(comment_id=comment_id))).first()
    if row is None:
        raise NotFoundError("comment")
    post, comment, _ = row
    return post, comment
