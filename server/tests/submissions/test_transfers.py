import asyncio
from datetime import timedelta

import pytest

from kindpatch.classes.models import ClassMember
from kindpatch.core.models import get_current_time
from kindpatch.notifications.models import Notification
from kindpatch.submissions.models import Submission
from kindpatch.submissions.transfers import transfer_archived_submissions


@pytest.fixture
async def pending_submission(factory, release, student, school_class):
    await factory.save_record(school_class, archived=True)
    return await factory.create_submission(release, student, share_on_mural=True)


@pytest.fixture
async def next_release(factory, mission, student, other_class, other_teacher):
    await factory.save_record(ClassMember(class_id=other_class.id, user_id=student.id))
    return await factory.create_release(mission, other_class, other_teacher)


async def test_next_teacher_can_approve_work_left_in_an_archived_class(
    database, pending_submission, next_release, other_teacher_client, student_client
):
    await transfer_archived_submissions(database)

    await other_teacher_client.post(
        f"/submissions/{pending_submission.id}/review", json={"outcome": "approve"}
    )

    assert (await student_client.get("/me")).json()["totalPoints"] == 20


async def test_transfer_turns_mural_sharing_off(
    database, factory, pending_submission, next_release
):
    await transfer_archived_submissions(database)

    [submission] = await factory.list_records(Submission)
    assert not submission.share_on_mural


async def test_concurrent_runs_notify_the_next_teacher_once(
    database, factory, pending_submission, next_release, other_teacher
):
    await asyncio.gather(*(transfer_archived_submissions(database) for _ in range(3)))

    notifications = await factory.list_records(Notification)
    assert [notification.user_id for notification in notifications] == [other_teacher.id]


async def test_submission_stays_until_the_next_release_opens(
    database, factory, pending_submission, next_release, school_class
):
    await factory.save_record(next_release, opens_at=get_current_time() + timedelta(days=1))

    await transfer_archived_submissions(database)

    [submission] = await factory.list_records(Submission)
    assert submission.class_id == school_class.id


async def test_submission_in_an_active_class_stays(
    database, factory, pending_submission, next_release, school_class
):
    await factory.save_record(school_class, archived=False)

    await transfer_archived_submissions(database)

    [submission] = await factory.list_records(Submission)
    assert submission.class_id == school_class.id
