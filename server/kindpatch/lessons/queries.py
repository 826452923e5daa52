"""Reads lessons with their value and videos."""

from collections import defaultdict
from uuid import UUID

from sqlalchemy import ARRAY, ColumnElement, Uuid, any_, bindparam, literal, select
from sqlalchemy.ext.asyncio import AsyncSession

from kindpatch.auth.actor import Actor
from kindpatch.classes.directory import class_name_contains
from kindpatch.classes.models import SchoolClass
from kindpatch.classes.permissions import require_class_reader
from kindpatch.core.errors import ForbiddenError, NotFoundError
from kindpatch.core.pagination import Page, PageRequest, apply_keyset, create_single_page
from kindpatch.core.rows import RowDict, fetch_rows
from kindpatch.core.search import apply_search, contains_word, plan_for_search
from kindpatch.journey.models import Value
from kindpatch.journey.value_references import NESTED_VALUE_COLUMNS
from kindpatch.lessons.models import Lesson, LessonVideo
from kindpatch.lessons.permissions import IS_LESSON_VISIBLE
from kindpatch.lessons.schemas import LessonRecord
from kindpatch.media.attachments import MEDIA_COLUMNS
from kindpatch.media.models import MediaFile
from kindpatch.media.schemas import Media

SELECT_LESSONS = (
    select(
        Lesson.id,
        Lesson.class_id,
        SchoolClass.name.label("class_name"),
        SchoolClass.archived.label("is_class_archived"),
        Lesson.starts_at,
        Lesson.duration_min,
        Lesson.title,
        Lesson.objectives,
        Lesson.steps,
        Lesson.value_id,
        *NESTED_VALUE_COLUMNS,
    )
    .join_from(Lesson, SchoolClass)
    .outerjoin(Value, Value.id == Lesson.value_id)
    .where(IS_LESSON_VISIBLE)
)
SELECT_LESSON = SELECT_LESSONS.where(Lesson.id == bindparam("lesson_id"))
SELECT_SCHEDULE = SELECT_LESSONS.where(Lesson.class_id == bindparam("class_id")).order_by(
    Lesson.starts_at, Lesson.id
)
SELECT_LESSON_PAGE = apply_keyset(SELECT_LESSONS, Lesson.starts_at, Lesson.id, "oldest_first")
SELECT_VIDEOS = (
    select(LessonVideo.lesson_id, *MEDIA_COLUMNS)
    .join_from(LessonVideo, MediaFile)
    .where(LessonVideo.lesson_id == any_(bindparam("lesson_ids", type_=ARRAY(Uuid))))
    .order_by(LessonVideo.position)
)


async def build_records(session: AsyncSession, rows: list[RowDict]) -> list[LessonRecord]:
    videos: defaultdict[UUID, list[Media]] = defaultdict(list)
    lesson_ids = [row["id"] for row in rows]
    for video_row in await fetch_rows(session, SELECT_VIDEOS, {"lesson_ids": lesson_ids}):
        videos[video_row["lesson_id"]].append(Media.model_validate(video_row))
    return [
        LessonRecord(
            **row,
            video_keys=[video.media_key for video in videos[row["id"]]],
            videos=videos[row["id"]],
        )
        for row in rows
    ]


async def get_lesson(session: AsyncSession, actor: Actor, lesson_id: UUID) -> LessonRecord:
    rows = await fetch_rows(session, SELECT_LESSON, actor.get_parameters(lesson_id=lesson_id))
    lessons = await build_records(session, rows)
    if not lessons:
        raise NotFoundError("lesson")
    return lessons[0]


async def list_class_lessons(
    session: AsyncSession, actor: Actor, class_id: UUID, search: str
) -> Page[LessonRecord]:
    require_class_reader(actor, class_id)
    statement = apply_search(SELECT_SCHEDULE, search, Lesson.title)
    parameters = actor.get_parameters(class_id=class_id)
    rows = await fetch_rows(session, statement, parameters)
    return create_single_page(await build_records(session, rows))


async def build_word_condition(session: AsyncSession, word: str) -> ColumnElement[bool]:
    """Match the title or the class name. An OR across the join could use no index."""
    class_ids = await session.scalars(select(SchoolClass.id).where(class_name_contains(word)))
    has_matching_class = Lesson.class_id == any_(literal(class_ids.all(), ARRAY(Uuid)))
    return contains_word(word, Lesson.title) | has_matching_class


async def list_school_lessons(
    session: AsyncSession, actor: Actor, search: str, page: PageRequest
) -> Page[LessonRecord]:
    if not actor.is_coordinator:
        raise ForbiddenError("coordinator_only", "classId is required unless role is coordinator")
    conditions = [await build_word_condition(session, word) for word in search.split()]
    statement = SELECT_LESSON_PAGE.where(*conditions) if conditions else SELECT_LESSON_PAGE
    parameters = actor.get_parameters(**page.get_parameters("oldest_first"))
    async with plan_for_search(session, search):
        rows = await fetch_rows(session, statement, parameters)
    lessons = await build_records(session, rows)
    return page.create_page(lessons, lambda lesson: (lesson.starts_at, lesson.id))
