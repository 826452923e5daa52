from datetime import datetime

import pytest

from kindpatch.core.models import get_current_time
from tests.support.responses import get_error


@pytest.fixture
def item_body(video):
    return {"section": "technical", "title": "Filming tips", "videoKey": str(video.key)}


async def test_new_item_is_a_draft_with_its_video_duration(coordinator_client, item_body):
    response = await coordinator_client.post("/media-items", json=item_body)

    assert response.status_code == 201
    assert response.json().items() >= (item_body | {"publishedAt": None, "durationSec": 10}).items()


async def test_future_publication_time_becomes_the_server_time(coordinator_client, item_body):
    start_time = get_current_time()

    response = await coordinator_client.post(
        "/media-items", json=item_body | {"publishedAt": "2100-01-01T00:00:00Z"}
    )

    assert (
        start_time <= datetime.fromisoformat(response.json()["publishedAt"]) <= get_current_time()
    )


async def test_edit_keeps_the_publication_time(coordinator_client, published_items):
    item = published_items[0]

    response = await coordinator_client.patch(f"/media-items/{item.id}", json={"title": "Hi"})

    assert datetime.fromisoformat(response.json()["publishedAt"]) == item.published_at


async def test_photo_is_not_a_library_video(coordinator_client, factory, coordinator, item_body):
    photo = await factory.create_photo(coordinator)

    response = await coordinator_client.post(
        "/media-items", json=item_body | {"videoKey": str(photo.key)}
    )

    assert get_error(response) == (422, "wrong_media_type")


async def test_another_coordinator_reuses_a_library_video(create_client, factory, draft, item_body):
    client = await create_client(await factory.create_user("coordinator"))

    assert (await client.post("/media-items", json=item_body)).status_code == 201


async def test_teacher_cannot_reuse_a_library_video(
    teacher_client, school_class, published_items, video
):
    body = {"classId": str(school_class.id), "mediaKey": str(video.key)}

    assert get_error(await teacher_client.post("/posts", json=body)) == (422, "unknown_media")


async def test_student_video_cannot_replace_a_library_video(
    coordinator_client, factory, student, draft
):
    body = {"videoKey": str((await factory.create_video(student)).key)}

    response = await coordinator_client.patch(f"/media-items/{draft.id}", json=body)

    assert get_error(response) == (422, "unknown_media")


async def test_unknown_value_is_refused(coordinator_client, item_body, video):
    response = await coordinator_client.post(
        "/media-items", json=item_body | {"valueId": str(video.key)}
    )

    assert get_error(response) == (422, "unknown_value")


async def test_item_is_deleted(coordinator_client, draft):
    await coordinator_client.delete(f"/media-items/{draft.id}")

    assert (await coordinator_client.get(f"/media-items/{draft.id}")).status_code == 404
