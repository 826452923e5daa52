"""Copies lessons to other classes and dates. A copy refers to its source's video files."""

from collections.abc import Collection
from datetime import datetime
from typing import NamedTuple
from uuid import UUID

from sqlalchemy import ARRAY, DateTime, Uuid, bindparam, exists, func, insert, select
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import aliased

from kindpatch.classes.models import SchoolClass
from kindpatch.classes.permissions import lock_writable_classes
from kindpatch.core.errors import InvalidInputError, NotFoundError
from kindpatch.lessons.models import Lesson, LessonVideo
from kindpatch.lessons.schemas import CopyResult, CopyTarget

MAX_COPY_COUNT = 20_000

TARGETS = (
    func.unnest(
        bindparam("source_ids", type_=ARRAY(Uuid)),
        bindparam("class_ids", type_=ARRAY(Uuid)),
        bindparam("start_times", type_=ARRAY(DateTime(timezone=True))),
    )
    .table_valued("source_id", "class_id", "starts_at")
    .render_derived("targets")
)
ExistingLesson = aliased(Lesson)
COPIES = (
    select(
        func.gen_random_uuid().label("id"),
        TARGETS.c.source_id,
        TARGETS.c.class_id,
        TARGETS.c.starts_at,
        Lesson.value_id,
        Lesson.duration_min,
        Lesson.title,
        Lesson.objectives,
        Lesson.steps,
    )
    .join_from(TARGETS, Lesson, Lesson.id == TARGETS.c.source_id)
    .where(
        ~exists().where(
            ExistingLesson.class_id == TARGETS.c.class_id,
            ExistingLesson.starts_at == TARGETS.c.starts_at,
            ExistingLesson.title == Lesson.title,
        )
    )
    .cte("copies")
)
LESSON_COLUMNS = [column for column in COPIES.c if column.name != "source_id"]
INSERT_LESSONS = insert(Lesson).from_select(
    [column.name for column in LESSON_COLUMNS], select(*LESSON_COLUMNS), include_defaults=False
)
INSERT_VIDEOS = insert(LessonVideo).from_select(
    ["lesson_id", "position", "media_key"],
    select(COPIES.c.id, LessonVideo.position, LessonVideo.media_key).join_from(
        COPIES, LessonVideo, LessonVideo.lesson_id == COPIES.c.source_id
    ),
)
# PostgreSQL evaluates `copies` once, so both inserts see the same generated ids.
INSERT_AND_COUNT_COPIES = (
    select(func.count()).select_from(COPIES).add_cte(INSERT_LESSONS.cte(), INSERT_VIDEOS.cte())
)

SELECT_START_TIMES = select(Lesson.id, Lesson.starts_at).where(
    Lesson.class_id == bindparam("class_id")
)


class PlannedCopy(NamedTuple):
    source_id: UUID
    class_id: UUID
    starts_at: datetime


async def insert_copies(session: AsyncSession, copies: Collection[PlannedCopy]) -> CopyResult:
    parameters = {
        "source_ids": [copy.source_id for copy in copies],
        "class_ids": [copy.class_id for copy in copies],
        "start_times": [copy.starts_at for copy in copies],
    }
    created_count = (await session.execute(INSERT_AND_COUNT_COPIES, parameters)).scalar_one()
    return CopyResult(created_count=created_count, skipped_count=len(copies) - created_count)


async def copy_lesson(
    session: AsyncSession, lesson_id: UUID, targets: list[CopyTarget]
) -> CopyResult:
    if await session.get(Lesson, lesson_id) is None:
        raise NotFoundError("lesson")
    await lock_writable_classes(session, {target.class_id for target in targets})
    copies = {PlannedCopy(lesson_id, target.class_id, target.starts_at) for target in targets}
    return await insert_copies(session, copies)


async def copy_schedule(
    session: AsyncSession, source_class_id: UUID, class_ids: set[UUID]
) -> CopyResult:
    if await session.get(SchoolClass, source_class_id) is None:
        raise NotFoundError("class")
    await lock_writable_classes(session, class_ids)
    lessons = (await session.execute(SELECT_START_TIMES, {"class_id": source_class_id})).all()
    if len(lessons) * len(class_ids) > MAX_COPY_COUNT:
        message = f"You can copy up to {MAX_COPY_COUNT:,} lessons at once. Choose fewer classes."
        raise InvalidInputError("too_many_copies", message, {"classIds": message})
    copies = [
        PlannedCopy(lesson.id, class_id, lesson.starts_at)
        for class_id in class_ids
        for lesson in lessons
    ]
    return await insert_copies(session, copies)
