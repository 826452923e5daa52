import asyncio

import pytest

from kindpatch.notifications.models import Notification
from kindpatch.submissions.models import Submission
from kindpatch.submissions.transfers import transfer_archived_submissions
from tests.support.missions import post_review
from tests.support.times import get_relative_time


@pytest.fixture
async def pending_submission(factory, shared_submission, school_class):
    await factory.save_record(school_class, archived=True)
    return shared_submission


@pytest.fixture
async def next_release(factory, other_release, other_class, student):
    await factory.add_member(other_class, student)
    return other_release


async def test_next_teacher_can_approve_work_left_in_an_archived_class(
    database, pending_submission, next_release, other_teacher_client, student_client
):
    await transfer_archived_submissions(database)

    await post_review(other_teacher_client, pending_submission.id)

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
    await factory.save_record(next_release, opens_at=get_relative_time(days=1))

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
