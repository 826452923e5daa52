import asyncio

from kindpatch.notifications.models import Notification
from kindpatch.releases import notifications
from kindpatch.releases.notifications import notify_opened_releases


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
