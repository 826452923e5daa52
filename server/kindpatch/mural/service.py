"""Creates, edits, deletes, shares and likes posts."""

from typing import Any
from uuid import UUID

from sqlalchemy import bindparam, delete, exists, select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from kindpatch.auth.actor import Actor
from kindpatch.classes.permissions import (
    lock_writable_classes,
    require_class_teacher,
    require_writable_class,
)
from kindpatch.core.errors import ConflictError, ForbiddenError, InvalidInputError, NotFoundError
from kindpatch.core.models import get_current_time
from kindpatch.core.records import insert_record
from kindpatch.core.rows import execute_statement
from kindpatch.media.attachments import get_attachable_media
from kindpatch.mural.events import queue_content_change, queue_post_event
from kindpatch.mural.locks import lock_visible_post
from kindpatch.mural.models import Like, Post
from kindpatch.mural.permissions import require_author, require_contributor, require_moderator
from kindpatch.mural.schemas import PostCreate, PostUpdate
from kindpatch.submissions.models import Submission

HAS_SHARE_IN_CLASS = select(
    exists().where(
        Post.shared_from_post_id == bindparam("post_id"), Post.class_id == bindparam("class_id")
    )
)
INSERT_LIKE = insert(Like).on_conflict_do_nothing()
DELETE_LIKE = delete(Like).where(
    Like.post_id == bindparam("post_id"), Like.user_id == bindparam("user_id")
)


async def validate_content(
    session: AsyncSession, actor: Actor, text: str, media_key: UUID | None
) -> None:
    if media_key:
        await get_attachable_media(session, actor, media_key)
    elif not text:
        message = "Write something, or add a photo or video"
        raise InvalidInputError("empty_post", message, {"text": message})


async def publish_post(session: AsyncSession, **values: Any) -> Post:
    post = await insert_record(session, Post, **values)
    await queue_post_event(session, "post:new", post)
    return post


async def create_post(session: AsyncSession, actor: Actor, post_id: UUID, body: PostCreate) -> None:
    await require_contributor(session, actor, body.class_id)
    await validate_content(session, actor, body.text, body.media_key)
    await publish_post(session, id=post_id, author_id=actor.id, **body.model_dump())


async def create_submission_card(session: AsyncSession, submission: Submission) -> UUID:
    """Post the card of an approved `submission`, and return the post id."""
    card = await publish_post(
        session,
        class_id=submission.class_id,
        author_id=submission.student_id,
        kind="submission",
        submission_id=submission.id,
    )
    return card.id


async def update_post(session: AsyncSession, actor: Actor, post_id: UUID, body: PostUpdate) -> None:
    post = await lock_visible_post(session, actor, post_id)
    require_author(actor, post.author_id)
    await require_contributor(session, actor, post.class_id)
    if post.submission_id or post.shared_from_post_id:
        raise ForbiddenError("post_not_editable", "Mission cards and shared posts can't be edited")
    text = body.text if "text" in body.model_fields_set else post.text
    media_key = body.media_key if "media_key" in body.model_fields_set else post.media_key
    if (text, media_key) == (post.text, post.media_key):
        return
    # A file that the post already shows stays allowed, whatever became of its other uses.
    if media_key is None or media_key != post.media_key:
        await validate_content(session, actor, text, media_key)
    post.text = text
    post.media_key = media_key
    post.edited_at = get_current_time()
    await queue_content_change(session, post)


async def delete_post(session: AsyncSession, actor: Actor, post_id: UUID) -> None:
    """Foreign keys delete the post's comments, likes, shares and notifications."""
    post = await lock_visible_post(session, actor, post_id)
    require_author(actor, post.author_id)
    await require_writable_class(session, actor, post.class_id)
    await queue_content_change(session, post)
    await session.delete(post)


async def share_post(
    session: AsyncSession, actor: Actor, post_id: UUID, *, share_id: UUID, class_id: UUID
) -> None:
    post = await lock_visible_post(session, actor, post_id)
    require_class_teacher(actor, post.class_id)
    await require_moderator(session, actor, class_id)
    if post.submission_id:
        raise ForbiddenError("post_not_shareable", "Mission cards stay in their own class")
    if post.hidden:
        raise ConflictError("post_hidden", "A hidden post can't be shared")
    original = await session.get(Post, post.shared_from_post_id or post.id)
    if original is None:
        raise NotFoundError("post")
    # The class lock serialises shares into the class, so the check stays valid until the commit.
    await lock_writable_classes(session, {class_id})
    parameters = {"post_id": original.id, "class_id": class_id}
    if class_id == original.class_id or await session.scalar(HAS_SHARE_IN_CLASS, parameters):
        message = "This post is already on that class's mural"
        raise InvalidInputError("same_class", message, {"classId": message})
    await publish_post(
        session, id=share_id, class_id=class_id, author_id=actor.id, shared_from_post_id=original.id
    )


async def set_post_liked(
    session: AsyncSession, actor: Actor, post_id: UUID, *, liked: bool
) -> None:
    post = await lock_visible_post(session, actor, post_id)
    await require_writable_class(session, actor, post.class_id)
    await execute_statement(
        session, INSERT_LIKE if liked else DELETE_LIKE, {"post_id": post_id, "user_id": actor.id}
    )
