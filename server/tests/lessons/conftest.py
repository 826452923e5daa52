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
