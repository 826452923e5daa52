import asyncio
from uuid import uuid4

import pytest

from kindpatch.jobs import create_scheduler
from kindpatch.notifications.models import Notification
from kindpatch.releases import notifications
from kindpatch.releases.models import Release
from kindpatch.releases.notifications import notify_opened_releases
from tests.support.missions import add_member, get_relative_time
from tests.support.responses import get_error, list_items


@pytest.fixture
def post_release(teacher_client, mission, school_class):
    async def post(client=teacher_client, headers=None, **fields):
        body = {"missionId": mission.id, "classId": school_class.id, **fields}
        json = {key: str(value) for key, value in body.items()}
        return await client.post("/releases", json=json, headers=headers)

    return post


@pytest.fixture
def patch_release(teacher_client, release):
    async def patch(**dates):
        json = {key: value and value.isoformat() for key, value in dates.items()}
        return await teacher_client.patch(f"/releases/{release.id}", json=json)

    return patch


@pytest.fixture
async def scheduled_release(factory, release):
    return await factory.save_record(release, opens_at=get_relative_time(days=1), notified_at=None)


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


async def test_archived_class_refuses_a_release(post_release, factory, school_class):
    await factory.save_record(school_class, archived=True)

    assert get_error(await post_release()) == (403, "class_archived")


async def test_archived_class_refuses_new_dates(patch_release, factory, school_class):
    await factory.save_record(school_class, archived=True)

    assert get_error(await patch_release(dueAt=None)) == (403, "class_archived")


async def test_mission_is_listed_only_once_it_opens(
    student_client, scheduled_release, school_class, factory
):
    assert await list_items(student_client, "/me/missions", classId=school_class.id) == []

    await factory.save_record(scheduled_release, opens_at=get_relative_time(seconds=-1))

    [item] = await list_items(student_client, "/me/missions", classId=school_class.id)
    assert (item["releaseId"], item["status"]) == (str(scheduled_release.id), "available")


async def test_scheduled_release_is_invisible_to_students(student_client, scheduled_release):
    response = await student_client.get(f"/releases/{scheduled_release.id}")

    assert response.status_code == 404
    assert await list_items(student_client, "/releases") == []


async def test_list_by_mission_covers_the_taught_classes(
    teacher_client, teacher, other_class, release, other_release, release_new_mission, factory
):
    await add_member(factory, other_class, teacher)
    await release_new_mission()

    items = await list_items(teacher_client, "/releases", missionId=release.mission_id)

    assert [item["id"] for item in items] == [str(release.id), str(other_release.id)]


async def test_list_by_class_omits_other_classes(coordinator_client, release, other_release):
    items = await list_items(coordinator_client, "/releases", classId=release.class_id)

    assert [item["id"] for item in items] == [str(release.id)]


async def test_due_date_stays_editable_after_a_submission(patch_release, submission, factory):
    due_at = get_relative_time(days=3)

    await patch_release(dueAt=due_at)

    assert [release.due_at for release in await factory.list_records(Release)] == [due_at]


async def test_due_date_can_be_cleared(patch_release, factory, release):
    await factory.save_record(release, due_at=get_relative_time(days=1))

    assert (await patch_release(dueAt=None)).json()["dueAt"] is None


async def test_opening_date_cannot_be_cleared(patch_release):
    assert get_error(await patch_release(opensAt=None)) == (422, "invalid_request")


async def test_opening_cannot_move_past_the_stored_due_date(patch_release, factory, release):
    await factory.save_record(release, due_at=get_relative_time(days=1))

    response = await patch_release(opensAt=get_relative_time(days=2))

    assert get_error(response) == (422, "due_before_opening")


async def test_opening_early_notifies(patch_release, scheduled_release, student, factory):
    await patch_release(opensAt=get_relative_time(seconds=-1))

    assert len(await factory.list_records(Notification)) == 1


async def test_editing_an_open_release_does_not_notify_again(patch_release, student, factory):
    await patch_release(opensAt=get_relative_time(hours=-1))

    assert await factory.list_records(Notification) == []


async def test_postponing_revokes_the_notification(
    patch_release, scheduled_release, student, factory
):
    await patch_release(opensAt=get_relative_time(seconds=-1))

    await patch_release(opensAt=get_relative_time(days=1))

    assert await factory.list_records(Notification) == []
    assert [release.notified_at for release in await factory.list_records(Release)] == [None]


async def test_release_with_a_submission_cannot_be_postponed(patch_release, submission):
    response = await patch_release(opensAt=get_relative_time(days=1))

    assert get_error(response) == (409, "release_has_submissions")


async def test_release_can_be_cancelled(teacher_client, release, factory):
    response = await teacher_client.delete(f"/releases/{release.id}")

    assert response.status_code == 204
    assert await factory.list_records(Release) == []


async def test_release_with_a_submission_cannot_be_cancelled(teacher_client, release, submission):
    response = await teacher_client.delete(f"/releases/{release.id}")

    assert (response.status_code, response.json()["message"]) == (409, "Used by 1 submission")


async def test_job_ignores_a_release_that_is_not_open(
    database, scheduled_release, student, factory
):
    await notify_opened_releases(database)

    assert await factory.list_records(Notification) == []


async def test_concurrent_jobs_notify_once_after_downtime(database, release, student, factory):
    await factory.save_record(release, notified_at=None)

    await asyncio.gather(*(notify_opened_releases(database) for _ in range(4)))
    await notify_opened_releases(database)

    assert [row.user_id for row in await factory.list_records(Notification)] == [student.id]


async def test_job_continues_past_one_batch(
    database, release_new_mission, student, factory, monkeypatch
):
    monkeypatch.setattr(notifications, "BATCH_SIZE", 2)
    for _ in range(3):
        await factory.save_record(await release_new_mission(), notified_at=None)

    await notify_opened_releases(database)

    assert len(await factory.list_records(Notification)) == 3


async def test_job_does_not_notify_an_archived_class(
    database, release, student, school_class, factory
):
    await factory.save_record(release, notified_at=None)
    await factory.save_record(school_class, archived=True)

    await notify_opened_releases(database)

    assert await factory.list_records(Notification) == []


async def test_job_is_scheduled_every_few_seconds(database, settings):
    jobs = create_scheduler(database, settings).get_jobs()

    [job] = [job for job in jobs if job.func is notify_opened_releases]

    assert job.trigger.interval.total_seconds() <= 5
