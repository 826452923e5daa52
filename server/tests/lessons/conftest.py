from datetime import UTC, datetime

import pytest

from kindpatch.lessons.models import LessonVideo


@pytest.fixture
async def video_keys(factory, coordinator):
    return [str((await factory.create_video(coordinator)).key) for _ in range(2)]


@pytest.fixture
async def lesson(factory, school_class, value, video_keys):
    """A lesson with a value and two videos."""
    lesson = await factory.create_lesson(school_class, value_id=value.id)
    for position, video_key in enumerate(video_keys):
        await factory.save_record(
            LessonVideo(lesson_id=lesson.id, position=position, media_key=video_key)
        )
    return lesson


@pytest.fixture
async def archived_class(factory):
    return await factory.create_class(archived=True)


@pytest.fixture
async def three_lessons(factory, school_class):
    for day, title in [(3, "Third"), (1, "First"), (2, "100% effort")]:
        starts_at = datetime(2027, 1, day, tzinfo=UTC)
        await factory.create_lesson(school_class, title=title, starts_at=starts_at)
