from uuid import uuid4

from tests.support.lessons import list_lessons
from tests.support.responses import get_error

STARTS_AT = "2027-03-01T09:00:00Z"


def create_target(school_class, starts_at=STARTS_AT):
    return {"classId": str(school_class.id), "startsAt": starts_at}


async def copy_lesson(client, lesson, *targets):
    return await client.post(f"/lessons/{lesson.id}/copy", json={"targets": targets})


async def test_copy_has_the_plan_and_videos_of_its_source(
    coordinator_client, lesson, school_class, other_class
):
    await copy_lesson(coordinator_client, lesson, create_target(other_class))

    [source] = await list_lessons(coordinator_client, school_class)
    [copy] = await list_lessons(coordinator_client, other_class)
    assert copy == source | create_target(other_class) | {"id": copy["id"], "className": "Class 5B"}


async def test_copy_keeps_its_videos_when_the_source_is_deleted(
    coordinator_client, lesson, other_class, video_keys
):
    await copy_lesson(coordinator_client, lesson, create_target(other_class))

    (await coordinator_client.delete(f"/lessons/{lesson.id}")).raise_for_status()

    [copy] = await list_lessons(coordinator_client, other_class)
    assert copy["videoKeys"] == video_keys


async def test_same_instant_in_two_offsets_is_copied_once(coordinator_client, lesson, other_class):
    targets = [create_target(other_class), create_target(other_class, "2027-03-01T10:00:00+01:00")]

    response = await copy_lesson(coordinator_client, lesson, *targets)

    assert response.json()["createdCount"] == 1


async def test_archived_target_refuses_the_whole_copy(
    coordinator_client, lesson, other_class, archived_class
):
    response = await copy_lesson(
        coordinator_client, lesson, create_target(other_class), create_target(archived_class)
    )

    assert get_error(response) == (403, "class_archived")
    assert await list_lessons(coordinator_client, other_class) == []


async def test_unknown_target_class_is_not_found(coordinator_client, lesson):
    response = await copy_lesson(
        coordinator_client, lesson, {"classId": str(uuid4()), "startsAt": STARTS_AT}
    )

    assert get_error(response) == (404, "class_not_found")


async def test_unknown_source_lesson_is_not_found(coordinator_client, other_class):
    response = await coordinator_client.post(
        f"/lessons/{uuid4()}/copy", json={"targets": [create_target(other_class)]}
    )

    assert get_error(response) == (404, "lesson_not_found")


async def test_more_than_500_targets_are_refused(coordinator_client, lesson, other_class):
    response = await copy_lesson(coordinator_client, lesson, *[create_target(other_class)] * 501)

    assert response.status_code == 422


async def test_copy_to_500_targets_takes_four_statements(
    coordinator_client, lesson, other_class, count_statements
):
    targets = [
        create_target(other_class, f"2027-03-01T09:00:00.{index:03}Z") for index in range(500)
    ]

    assert await count_statements(copy_lesson(coordinator_client, lesson, *targets)) == 4
    assert len(await list_lessons(coordinator_client, other_class)) == 500


async def test_target_accepts_any_utc_offset(coordinator_client, lesson, other_class):
    await copy_lesson(
        coordinator_client, lesson, create_target(other_class, "2027-03-02T08:00:00+23:00")
    )

    [copy] = await list_lessons(coordinator_client, other_class)
    assert copy["startsAt"] == STARTS_AT
