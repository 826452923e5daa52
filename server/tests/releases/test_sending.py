import asyncio
from uuid import uuid4

import pytest

from kindpatch.notifications.models import Notification
from tests.support.responses import get_error
from tests.support.times import get_relative_time


@pytest.fixture
def post_release(teacher_client, mission, school_class):
    async def post_release(client=teacher_client, headers=None, **fields):
        body = {"missionId": mission.id, "classId": school_class.id, **fields}
        json = {key: str(value) for key, value in body.items()}
        return await client.post("/releases", json=json, headers=headers)

    return post_release


async def test_open_release_notifies_the_students(post_release, student, outsider, factory):
    response = await post_release()

    [notification] = await factory.list_records(Notification)
    assert response.status_code == 201
    assert (notification.user_id, notification.kind) == (student.id, "mission_released")
    assert str(notification.release_id) == response.json()["id"]


async def test_open_release_emits_to_the_class(
    post_release, connect_socket, student_client, school_class
):
    socket = await connect_socket(student_client, school_class)

    await post_release()

    assert await socket.list_event_names() == ["notification:new", "mission:released"]


async def test_scheduled_release_is_not_identified_to_sockets(
    post_release, connect_socket, student_client, school_class
):
    socket = await connect_socket(student_client, school_class)

    await post_release(opensAt=get_relative_time(days=1))

    await socket.list_event_names()
    assert socket.events == [("mission:changed", {"classId": str(school_class.id)})]


async def test_mission_is_released_once_per_class(post_release, release):
    assert get_error(await post_release()) == (409, "already_released")


async def test_replayed_release_has_no_second_effect(post_release, student, factory):
    headers = {"Idempotency-Key": "send-1"}

    responses = await asyncio.gather(post_release(headers=headers), post_release(headers=headers))

    assert responses[0].json() == responses[1].json()
    assert len(await factory.list_records(Notification)) == 1


async def test_unknown_mission_cannot_be_released(post_release):
    assert get_error(await post_release(missionId=uuid4())) == (404, "mission_not_found")


async def test_due_date_must_follow_the_opening(post_release):
    instant = get_relative_time(days=1)

    response = await post_release(opensAt=instant, dueAt=instant)

    assert get_error(response) == (422, "due_before_opening")


async def test_coordinator_who_does_not_teach_cannot_release(post_release, coordinator_client):
    assert get_error(await post_release(coordinator_client)) == (403, "not_class_teacher")
