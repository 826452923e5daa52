"""Collects one user's data. No query reads another person's name, text or files."""

from collections.abc import Iterator
from mimetypes import guess_extension
from pathlib import Path
from typing import Any
from uuid import UUID

from pydantic.alias_generators import to_camel
from sqlalchemy import Row, Select, Uuid, bindparam, select, union
from sqlalchemy.ext.asyncio import AsyncSession

from kindpatch.audit.service import record_staff_action
from kindpatch.auth.actor import ACTOR_ID, Actor
from kindpatch.classes.models import SchoolClass
from kindpatch.content_reports.models import ContentReport
from kindpatch.core.database import Database
from kindpatch.journey.models import Mission
from kindpatch.media.models import MediaFile
from kindpatch.media.storage import get_media_path
from kindpatch.mural.models import Comment, Like, Post
from kindpatch.notifications.models import Notification
from kindpatch.privacy.archive import stream_archive
from kindpatch.submissions.models import Submission
from kindpatch.users.models import User
from kindpatch.users.permissions import get_visible_user
from kindpatch.users.profile import get_profile

USER_ID = bindparam("user_id", type_=Uuid)
CLASS_NAME = SchoolClass.name.label("class_name")
# A coordinator must not learn from another user's export that their own content was reported.
IS_REPORT_ABOUT_ACTOR = ContentReport.author_id.is_not_distinct_from(ACTOR_ID)

DOCUMENT_QUERIES: dict[str, Select[*tuple[Any, ...]]] = {
    "posts.json": select(
        Post.id,
        CLASS_NAME,
        Post.text,
        Post.media_key,
        Post.submission_id,
        Post.shared_from_post_id,
        Post.hidden,
        Post.created_at,
        Post.edited_at,
    )
    .join_from(Post, SchoolClass)
    .where(Post.author_id == USER_ID)
    .order_by(Post.created_at),
    "comments.json": select(
        Comment.post_id, CLASS_NAME, Comment.text, Comment.hidden, Comment.created_at
    )
    .join_from(Comment, Post)
    .join(SchoolClass)
    .where(Comment.author_id == USER_ID)
    .order_by(Comment.created_at),
    "likes.json": select(Like.post_id, CLASS_NAME)
    .join_from(Like, Post)
    .join(SchoolClass)
    .where(Like.user_id == USER_ID)
    .order_by(Post.created_at),
    "submissions.json": select(
        Submission.id,
        CLASS_NAME,
        Mission.title.label("mission_title"),
        Submission.attempt,
        Submission.text,
        Submission.media_key,
        Submission.share_on_mural,
        Submission.status,
        Submission.feedback,
        Submission.submitted_at,
        Submission.reviewed_at,
    )
    .join_from(Submission, Mission)
    .join(SchoolClass, SchoolClass.id == Submission.class_id)
    .where(Submission.student_id == USER_ID)
    .order_by(Submission.submitted_at),
    "reports.json": select(
        CLASS_NAME, ContentReport.content_type, ContentReport.reason, ContentReport.created_at
    )
    .join_from(ContentReport, SchoolClass)
    .where(ContentReport.reporter_id == USER_ID, ~IS_REPORT_ABOUT_ACTOR)
    .order_by(ContentReport.created_at),
    "notifications.json": select(Notification.kind, Notification.created_at, Notification.read_at)
    .outerjoin_from(Notification, ContentReport)
    .where(Notification.user_id == USER_ID, ~IS_REPORT_ABOUT_ACTOR)
    .order_by(Notification.created_at),
}

SELECT_ATTACHED_MEDIA = select(MediaFile.key, MediaFile.content_type).where(
    MediaFile.key.in_(
        union(
            select(User.photo_key).where(User.id == USER_ID),
            select(Post.media_key).where(Post.author_id == USER_ID),
            select(Submission.media_key).where(Submission.student_id == USER_ID),
        )
    )
)


def format_record(row: Row[*tuple[Any, ...]], entry_names: dict[UUID, str]) -> dict[str, Any]:
    """Replace `media_key` with `mediaFile`, the name of the file in the archive."""
    record = row._asdict()
    if "media_key" in record:
        record["media_file"] = entry_names.get(record.pop("media_key"))
    return {to_camel(name): value for name, value in record.items()}


async def create_export(
    session: AsyncSession, media_directory: Path, actor: Actor, user_id: UUID
) -> Iterator[bytes]:
    """Return the archive's chunks. Iterating over them needs no database connection."""
    parameters = actor.get_parameters(user_id=user_id)
    rows_by_document = {
        name: (await session.execute(statement, parameters)).all()
        for name, statement in DOCUMENT_QUERIES.items()
    }
    profile = await get_profile(session, user_id)
    entry_names = {
        key: f"media/{key}{guess_extension(content_type)}"
        for key, content_type in await session.execute(SELECT_ATTACHED_MEDIA, parameters)
    }
    documents: dict[str, object] = {
        name: [format_record(row, entry_names) for row in rows]
        for name, rows in rows_by_document.items()
    }
    files = {name: get_media_path(media_directory, key) for key, name in entry_names.items()}
    return stream_archive({"profile.json": profile, **documents}, files)


async def create_audited_export(
    database: Database, media_directory: Path, actor: Actor, user_id: UUID
) -> Iterator[bytes]:
    """The audit entry commits before the first byte is sent."""
    async with database.begin_transaction() as session:
        await get_visible_user(session, actor, user_id)
        record_staff_action(session, actor, "user_exported", subject_id=user_id)
        return await create_export(session, media_directory, actor, user_id)
