"""Reads, creates and deletes comments."""

from uuid import UUID

from sqlalchemy import bindparam, select
from sqlalchemy.ext.asyncio import AsyncSession

from kindpatch.auth.actor import Actor
from kindpatch.classes.members import list_teacher_ids
from kindpatch.classes.permissions import require_writable_class
from kindpatch.core.errors import NotFoundError
from kindpatch.core.pagination import Page, PageRequest, apply_keyset
from kindpatch.core.records import insert_record
from kindpatch.core.rows import fetch_rows
from kindpatch.mural.events import notify_post_author, queue_post_event
from kindpatch.mural.locks import lock_visible_comment, lock_visible_post
from kindpatch.mural.models import Comment, Post
from kindpatch.mural.permissions import (
    IS_COMMENT_VISIBLE,
    IS_POST_VISIBLE,
    require_author,
    require_contributor,
)
from kindpatch.mural.schemas import PostComment
from kindpatch.users.models import User
from kindpatch.users.person_columns import select_person

SELECT_VISIBLE_COMMENTS = (
    select(
        Comment.id,
        Comment.post_id,
        Comment.author_id,
        Comment.text,
        Comment.hidden,
        Comment.created_at,
        *select_person("author", User),
    )
    .join(Post, Post.id == Comment.post_id)
    .join(User, User.id == Comment.author_id)
    .where(IS_COMMENT_VISIBLE)
)
SELECT_COMMENT = SELECT_VISIBLE_COMMENTS.where(Comment.id == bindparam("comment_id"))
SELECT_THREAD = apply_keyset(
    SELECT_VISIBLE_COMMENTS.where(Comment.post_id == bindparam("post_id")),
    Comment.created_at,
    Comment.id,
    "oldest_first",
)
SELECT_VISIBLE_POST_ID = select(Post.id).where(Post.id == bindparam("post_id"), IS_POST_VISIBLE)


async def list_comments(
    session: AsyncSession, actor: Actor, post_id: UUID, page: PageRequest
) -> Page[PostComment]:
    parameters = actor.get_parameters(post_id=post_id, **page.get_parameters("oldest_first"))
    rows = await fetch_rows(session, SELECT_THREAD, parameters)
    comments = [PostComment.model_validate(row) for row in rows]
    if not comments and await session.scalar(SELECT_VISIBLE_POST_ID, parameters) is None:
        raise NotFoundError("post")
    return page.create_page(comments, lambda comment: (comment.created_at, comment.id))


async def get_comment(session: AsyncSession, actor: Actor, comment_id: UUID) -> PostComment:
    parameters = actor.get_parameters(comment_id=comment_id)
    rows = await fetch_rows(session, SELECT_COMMENT, parameters)
    if not rows:
        raise NotFoundError("comment")
    return PostComment.model_validate(rows[0])


async def create_comment(
    session: AsyncSession, actor: Actor, post_id: UUID, *, comment_id: UUID, text: str
) -> None:
    post = await lock_visible_post(session, actor, post_id)
    await require_contributor(session, actor, post.class_id)
    await insert_record(
        session, Comment, id=comment_id, post_id=post_id, author_id=actor.id, text=text
    )
    await queue_post_event(session, "comment:new", post, comment_id)
    if not post.hidden or post.author_id in await list_teacher_ids(session, post.class_id):
        await notify_post_author(session, actor, "comment_added", post, comment_id)


async def delete_comment(session: AsyncSession, actor: Actor, comment_id: UUID) -> None:
    post, comment = await lock_visible_comment(session, actor, comment_id)
    require_author(actor, comment.author_id)
    await require_writable_class(session, actor, post.class_id)
    await queue_post_event(session, "post:changed", post, comment_id)
    await session.delete(comment)
