"""Creates, edits and deletes lessons."""

from uuid import UUID

from sqlalchemy import bindparam, delete
from sqlalchemy.ext.asyncio import AsyncSession

from kindpatch.auth.actor import Actor
from kindpatch.classes.permissions import require_writable_class
from kindpatch.core.models import apply_changes
from kindpatch.core.records import lock_record
from kindpatch.journey.value_references import require_value
from kindpatch.lessons.models import Lesson, LessonVideo
from kindpatch.lessons.schemas import LessonCreate, LessonUpdate
from kindpatch.media.attachments import get_attachable_media

DELETE_VIDEOS = delete(LessonVideo).where(LessonVideo.lesson_id == bindparam("lesson_id"))


async def replace_videos(
    session: AsyncSession, actor: Actor, lesson_id: UUID, video_keys: list[UUID]
) -> None:
    # The check precedes the deletion: another coordinator's upload is attachable only while a
    # lesson or library item refers to it.
    for video_key in video_keys:
        await get_attachable_media(session, actor, video_key, "video")
    await session.execute(DELETE_VIDEOS, {"lesson_id": lesson_id})
    session.add_all(
        LessonVideo(lesson_id=lesson_id, position=position, media_key=video_key)
        for position, video_key in enumerate(dict.fromkeys(video_keys))
    )


async def create_lesson(
    session: AsyncSession, actor: Actor, lesson_id: UUID, body: LessonCreate
) -> None:
    await require_writable_class(session, actor, body.class_id)
    if body.value_id:
        await require_value(session, body.value_id)
    session.add(Lesson(id=lesson_id, **body.model_dump(exclude={"video_keys"})))
    await session.flush()
    if body.video_keys:
        await replace_videos(session, actor, lesson_id, body.video_keys)


async def update_lesson(
    session: AsyncSession, actor: Actor, lesson_id: UUID, body: LessonUpdate
) -> None:
    lesson = await lock_record(session, Lesson, lesson_id, "lesson")
    await require_writable_class(session, actor, lesson.class_id)
    if body.class_id not in (None, lesson.class_id):
        await require_writable_class(session, actor, body.class_id)
    if body.value_id:
        await require_value(session, body.value_id)
    if "video_keys" in body.model_fields_set:
        await replace_videos(session, actor, lesson_id, body.video_keys)
    apply_changes(lesson, body.model_dump(exclude_unset=True, exclude={"video_keys"}))


async def delete_lesson(session: AsyncSession, actor: Actor, lesson_id: UUID) -> None:
    lesson = await lock_record(session, Lesson, lesson_id, "lesson")
    await require_writable_class(session, actor, lesson.class_id)
    await session.delete(lesson)
