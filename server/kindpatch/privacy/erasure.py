"""Erasure requests, and the erasure of a user's contact data, content and files."""

import asyncio
from pathlib import Path
from uuid import UUID

from sqlalchemy import delete, func, select, update
from sqlalchemy.ext.asyncio import AsyncSession

from kindpatch.audit.service import record_staff_action
from kindpatch.auth.actor import Actor
from kindpatch.auth.models import PasswordResetCode
from kindpatch.auth.sessions import revoke_sessions
from kindpatch.classes.models import ClassMember
from kindpatch.content_reports.models import ContentReport
from kindpatch.core.database import Database
from kindpatch.core.idempotency import IdempotencyKey
from kindpatch.core.mail import GENERATED_EMAIL_DOMAIN
from kindpatch.core.models import get_current_time
from kindpatch.journey.models import ApprovalCount, PatchAward
from kindpatch.media.cleanup import delete_unreferenced_rows
from kindpatch.media.models import MediaFile
from kindpatch.media.storage import delete_media_files
from kindpatch.mural.events import queue_content_change, queue_post_event
from kindpatch.mural.models import Comment, Like, Post
from kindpatch.notifications.delivery import notify_users
from kindpatch.notifications.models import Notification
from kindpatch.submissions.models import Submission
from kindpatch.users.models import User
from kindpatch.users.permissions import (
    IS_ACTIVE_COORDINATOR,
    get_visible_user,
    require_other_coordinator,
)
from kindpatch.users.service import delete_invites

ERASED_USER_NAME = "Former member"

# A row goes when its column holds the erased user's id. Foreign keys cascade to the shares,
# comments, likes and notifications of that row.
OWNER_COLUMNS = (
    ContentReport.author_id,
    Post.author_id,
    Comment.author_id,
    Like.user_id,
    PatchAward.student_id,
    ApprovalCount.student_id,
    Submission.student_id,
    Notification.user_id,
    ClassMember.user_id,
    IdempotencyKey.user_id,
    PasswordResetCode.user_id,
)


async def request_erasure(session: AsyncSession, actor: Actor) -> None:
    """A repeated request keeps its first date and notifies nobody."""
    updated_id = await session.scalar(
        update(User)
        .where(User.id == actor.id, User.erasure_requested_at.is_(None))
        .values(erasure_requested_at=func.now())
        .returning(User.id)
    )
    if updated_id:
        coordinator_ids = await session.scalars(select(User.id).where(IS_ACTIVE_COORDINATOR))
        await notify_users(session, "erasure_requested", coordinator_ids, sender_id=actor.id)


async def clear_erasure_request(session: AsyncSession, user_id: UUID) -> None:
    await session.execute(update(User).where(User.id == user_id).values(erasure_requested_at=None))
    await session.execute(
        delete(Notification).where(
            Notification.sender_id == user_id, Notification.kind == "erasure_requested"
        )
    )


async def queue_post_removals(session: AsyncSession, user_id: UUID) -> None:
    for post in await session.scalars(select(Post).where(Post.author_id == user_id)):
        await queue_content_change(session, post)


async def queue_comment_removals(session: AsyncSession, user_id: UUID) -> None:
    """For the user's comments on other people's posts, which stay."""
    comments = await session.execute(
        select(Post, Comment.id)
        .join(Comment, Comment.post_id == Post.id)
        .where(Comment.author_id == user_id, Post.author_id != user_id)
    )
    for post, comment_id in comments:
        await queue_post_event(session, "post:changed", post, comment_id)


def anonymize_user(user: User) -> None:
    """The row stays, because reviews, sent missions and audit entries refer to it."""
    user.name = ERASED_USER_NAME
    user.email = f"{user.id.hex}@{GENERATED_EMAIL_DOMAIN}"
    user.phone = user.photo_key = user.password_hash = None
    user.erased_at = user.deactivated_at = get_current_time()


async def erase_user(
    database: Database, media_directory: Path, actor: Actor, user_id: UUID
) -> None:
    """Files that the school still uses, such as lesson videos and patch images, stay."""
    async with database.begin_transaction() as session:
        await require_other_coordinator(session, user_id)
        user = await get_visible_user(session, actor, user_id, lock=True)
        await delete_invites(session, user)
        anonymize_user(user)
        # Changing the unique `email` waits for each write that holds `lock_account`.
        await session.flush()
        await queue_post_removals(session, user.id)
        await queue_comment_removals(session, user.id)
        for owner_column in OWNER_COLUMNS:
            await session.execute(delete(owner_column.class_).where(owner_column == user.id))
        await clear_erasure_request(session, user.id)
        await revoke_sessions(session, user.id)
        record_staff_action(session, actor, "user_erased", subject_id=user.id)
        media_keys = await delete_unreferenced_rows(session, MediaFile.owner_id == user.id)
    await asyncio.to_thread(delete_media_files, media_directory, media_keys)
