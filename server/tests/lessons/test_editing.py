import pytest

from tests.support.responses import get_error


@pytest.fixture
def lesson_body(school_class):
    return {
        "classId": str(school_class.id),
        "startsAt": "2027-03-01T09:00:00Z",
        "durationMin": 50,
        "title": "Our garden",
    }


async def test_lesson_is_created_with_value_and_videos(
    coordinator_client, lesson_body, value, video_keys
):
    body = lesson_body | {"valueId": str(value.id), "videoKeys": video_keys, "steps": "Dig"}

    response = await coordinator_client.post("/lessons", json=body)

    assert response.status_code == 201
    assert response.json().items() >= body.items()


async def test_start_is_returned_in_utc(coordinator_client, lesson_body):
    response = await coordinator_client.post(
        "/lessons", json=lesson_body | {"startsAt": "2026-12-31T22:30:00-03:00"}
    )

    assert response.json()["startsAt"] == "2027-01-01T01:30:00Z"


@pytest.mark.parametrize(
    "changes",
    [
        {"durationMin": 0},
        {"startsAt": "2027-03-01T09:00:00"},
        {"steps": "x" * 10_001},
        {"valueId": "00000000-0000-4000-8000-000000000000"},
    ],
)
async def test_invalid_field_is_named(coordinator_client, lesson_body, changes):
    response = await coordinator_client.post("/lessons", json=lesson_body | changes)

    assert (response.status_code, list(response.json()["fieldErrors"])) == (422, list(changes))


async def test_student_video_cannot_be_attached(coordinator_client, factory, student, lesson_body):
    video = await factory.create_video(student)

    response = await coordinator_client.post(
        "/lessons", json=lesson_body | {"videoKeys": [str(video.key)]}
    )

    assert get_error(response) == (422, "unknown_media")
    assert (await coordinator_client.get("/lessons")).json()["items"] == []


async def test_another_coordinator_reorders_the_videos(create_client, factory, lesson, video_keys):
    client = await create_client(await factory.create_user("coordinator"))

    response = await client.patch(f"/lessons/{lesson.id}", json={"videoKeys": video_keys[::-1]})

    assert response.json()["videoKeys"] == video_keys[::-1]


async def test_edit_keeps_omitted_videos(coordinator_client, factory, lesson, video_keys):
    courage = await factory.create_value(name="Courage")

    response = await coordinator_client.patch(
        f"/lessons/{lesson.id}", json={"valueId": str(courage.id)}
    )

    assert (response.json()["value"]["name"], response.json()["videoKeys"]) == (
        "Courage",
        video_keys,
    )


async def test_value_and_videos_are_cleared(coordinator_client, lesson):
    response = await coordinator_client.patch(
        f"/lessons/{lesson.id}", json={"valueId": None, "videoKeys": []}
    )

    assert (response.json()["value"], response.json()["videos"]) == (None, [])


async def test_lesson_is_deleted(coordinator_client, lesson):
    await coordinator_client.delete(f"/lessons/{lesson.id}")

    assert (await coordinator_client.get(f"/lessons/{lesson.id}")).status_code == 404


async def test_lesson_cannot_move_to_an_archived_class(coordinator_client, lesson, archived_class):
    response = await coordinator_client.patch(
        f"/lessons/{lesson.id}", json={"classId": str(archived_class.id)}
    )

    assert get_error(response) == (403, "class_archived")
