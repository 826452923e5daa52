import asyncio
from uuid import uuid4

from kindpatch.lessons import copying
from tests.support.lessons import list_lessons
from tests.support.responses import get_error


async def copy_schedule(client, source_class, *classes):
    body = {"classIds": [str(school_class.id) for school_class in classes]}
    return await client.post(f"/classes/{source_class.id}/lessons/copy", json=body)


async def test_schedule_is_copied_to_each_class(
    coordinator_client, factory, lesson, school_class, other_class, video_keys
):
    await factory.create_lesson(school_class, title="Later")
    third_class = await factory.create_class()

    response = await copy_schedule(coordinator_client, school_class, other_class, third_class)

    assert response.json() == {"createdCount": 4, "skippedCount": 0}
    copies = await list_lessons(coordinator_client, third_class)
    assert [copy["videoKeys"] for copy in copies] == [video_keys, []]


async def test_schedule_copy_skips_only_the_same_title_and_start(
    coordinator_client, factory, lesson, school_class, other_class
):
    await factory.create_lesson(school_class)
    await factory.create_lesson(school_class, starts_at=lesson.starts_at, title="Other title")
    await factory.create_lesson(other_class, starts_at=lesson.starts_at)

    response = await copy_schedule(coordinator_client, school_class, other_class)

    assert response.json() == {"createdCount": 2, "skippedCount": 1}


async def test_concurrent_schedule_copies_create_no_duplicate(
    coordinator_client, lesson, school_class, other_class
):
    await asyncio.gather(
        *(copy_schedule(coordinator_client, school_class, other_class) for _ in range(5))
    )

    assert len(await list_lessons(coordinator_client, other_class)) == 1


async def test_archived_schedule_can_be_copied(
    coordinator_client, factory, archived_class, other_class
):
    await factory.create_lesson(archived_class)

    response = await copy_schedule(coordinator_client, archived_class, other_class)

    assert response.json()["createdCount"] == 1


async def test_empty_schedule_copies_nothing(coordinator_client, school_class, other_class):
    response = await copy_schedule(coordinator_client, school_class, other_class)

    assert response.json() == {"createdCount": 0, "skippedCount": 0}


async def test_unknown_source_class_is_not_found(coordinator_client, other_class):
    response = await coordinator_client.post(
        f"/classes/{uuid4()}/lessons/copy", json={"classIds": [str(other_class.id)]}
    )

    assert get_error(response) == (404, "class_not_found")


async def test_schedule_copy_over_the_limit_is_refused(
    coordinator_client, factory, lesson, school_class, other_class, monkeypatch
):
    monkeypatch.setattr(copying, "MAX_COPY_COUNT", 1)
    await factory.create_lesson(school_class)

    response = await copy_schedule(coordinator_client, school_class, other_class)

    assert get_error(response) == (422, "too_many_copies")
