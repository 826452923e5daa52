import asyncio
from uuid import uuid5

import pytest

from kindpatch.mural.models import Post
from tests.support.responses import get_error, list_items

HEADERS = {"Idempotency-Key": "key-1"}


@pytest.fixture
def send_post(school_class):
    async def send_post(client, text="Hello", headers=HEADERS):
        body = {"classId": str(school_class.id), "text": text}
        return await client.post("/posts", json=body, headers=headers)

    return send_post


@pytest.fixture
async def admin_bodies(factory, coordinator, school_class, value):
    in_class, in_value = {"classId": str(school_class.id)}, {"valueId": str(value.id)}
    video = await factory.create_video(coordinator)
    mission_fields = {"instructions": "Help at home", "points": 5, "proofTypes": ["text"]}
    lesson_fields = {"startsAt": "2100-01-04T09:00:00Z", "durationMin": 45}
    return {
        "/classes": {"name": "7A", "term": "Autumn"},
        "/values": {"name": "Honesty"},
        "/missions": {"title": "Help", **mission_fields, **in_value},
        "/patches": {"name": "Star", "ruleMissionsApproved": 1, **in_value},
        "/lessons": {"title": "Friends", **lesson_fields, **in_class},
        "/media-items": {"title": "Seeds", "section": "value", "videoKey": str(video.key)},
        "/invites": {"name": "Noor Haddad", "role": "student", **in_class},
    }


async def test_replay_returns_the_first_record(send_post, student_client, factory):
    first_response = await send_post(student_client)

    replay = await send_post(student_client)

    assert (replay.status_code, replay.json()) == (201, first_response.json())
    assert len(await factory.list_records(Post)) == 1


@pytest.mark.parametrize(
    "url", ["/classes", "/values", "/missions", "/patches", "/lessons", "/media-items", "/invites"]
)
async def test_replayed_admin_create_adds_no_record(coordinator_client, admin_bodies, url):
    first_response = await coordinator_client.post(url, json=admin_bodies[url], headers=HEADERS)
    expected_items = await list_items(coordinator_client, url)

    replay = await coordinator_client.post(url, json=admin_bodies[url], headers=HEADERS)

    assert (replay.status_code, replay.json()["id"]) == (201, first_response.json()["id"])
    assert await list_items(coordinator_client, url) == expected_items


async def test_record_id_is_derived_from_user_and_key(send_post, student_client, student):
    assert (await send_post(student_client)).json()["id"] == str(uuid5(student.id, "key-1"))


async def test_concurrent_replays_create_one_record(send_post, student_client, factory):
    responses = await asyncio.gather(*(send_post(student_client) for _ in range(15)))

    assert {response.status_code for response in responses} == {201}
    assert len(await factory.list_records(Post)) == 1


async def test_replay_after_deletion_is_gone(send_post, student_client, factory):
    post_id = (await send_post(student_client)).json()["id"]
    await student_client.delete(f"/posts/{post_id}")

    replay = await send_post(student_client)

    assert get_error(replay) == (410, "already_applied")
    assert await factory.list_records(Post) == []


async def test_key_is_scoped_to_the_user(send_post, student_client, classmate_client):
    (await send_post(student_client, "From Maya")).raise_for_status()

    assert (await send_post(classmate_client, "From Theo")).json()["text"] == "From Theo"


async def test_failed_write_does_not_consume_the_key(send_post, student_client):
    assert get_error(await send_post(student_client, "")) == (422, "empty_post")

    assert (await send_post(student_client)).status_code == 201


async def test_writes_without_a_key_are_independent(send_post, student_client, factory):
    await send_post(student_client, headers={})
    await send_post(student_client, headers={})

    assert len(await factory.list_records(Post)) == 2


async def test_key_cannot_be_reused_on_another_route(send_post, student_client, post):
    await send_post(student_client)

    response = await student_client.delete(f"/posts/{post.id}", headers=HEADERS)

    assert get_error(response) == (409, "idempotency_key_reused")


async def test_replayed_delete_succeeds(student_client, post):
    (await student_client.delete(f"/posts/{post.id}", headers=HEADERS)).raise_for_status()

    assert (await student_client.delete(f"/posts/{post.id}", headers=HEADERS)).status_code == 204


@pytest.mark.parametrize(
    ("action", "field"), [("like", "likedByMe"), ("hide", "hidden"), ("pin", "pinned")]
)
@pytest.mark.parametrize(("method", "later_method"), [("POST", "DELETE"), ("DELETE", "POST")])
async def test_replay_does_not_undo_a_later_write(
    teacher_client, post, action, field, method, later_method
):
    url = f"/posts/{post.id}/{action}"
    await teacher_client.request(method, url, headers=HEADERS)
    await teacher_client.request(later_method, url)

    replay = await teacher_client.request(method, url, headers=HEADERS)

    assert replay.json()[field] is (later_method == "POST")


async def test_replay_does_not_undo_a_later_edit(student_client, post):
    url = f"/posts/{post.id}"
    await student_client.patch(url, json={"text": "First"}, headers=HEADERS)
    await student_client.patch(url, json={"text": "Second"})

    replay = await student_client.patch(url, json={"text": "First"}, headers=HEADERS)

    assert replay.json()["text"] == "Second"


async def test_replay_sends_no_second_notification(student_client, classmate_client, post):
    for _ in range(2):
        url = f"/posts/{post.id}/comments"
        await classmate_client.post(url, json={"text": "Wow"}, headers=HEADERS)

    assert len(await list_items(student_client, "/notifications")) == 1
