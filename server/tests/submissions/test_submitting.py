import pytest

from kindpatch.notifications.models import Notification
from tests.support.missions import post_submission
from tests.support.responses import get_error
from tests.support.times import get_relative_time


async def test_first_submission_is_pending_attempt_one(student_client, release):
    response = await post_submission(student_client, release)

    assert response.status_code == 201
    assert (response.json()["status"], response.json()["attempt"]) == ("submitted", 1)


async def test_mural_sharing_is_off_by_default(student_client, release):
    assert (await post_submission(student_client, release)).json()["shareOnMural"] is False


async def test_submission_notifies_the_teachers_only(
    student_client, release, teacher, classmate, coordinator, factory
):
    await post_submission(student_client, release)

    [notification] = await factory.list_records(Notification)
    assert (notification.user_id, notification.kind) == (teacher.id, "submission_received")


async def test_scheduled_release_refuses_a_submission(student_client, release, factory):
    await factory.save_record(release, opens_at=get_relative_time(days=1))

    assert get_error(await post_submission(student_client, release)) == (404, "mission_not_found")


@pytest.mark.parametrize(
    ("status", "expected_code"),
    [("submitted", "already_submitted"), ("approved", "already_approved")],
)
async def test_only_a_redo_allows_another_attempt(
    student_client, release, factory, student, status, expected_code
):
    await factory.create_submission(release, student, status=status)

    assert get_error(await post_submission(student_client, release)) == (409, expected_code)


async def test_third_redo_blocks_resubmission(student_client, release, factory, student):
    await factory.create_submission(release, student, attempt=3, status="redo")

    response = await post_submission(student_client, release)

    assert (response.status_code, response.json()["message"]) == (403, "Attempt limit reached")


async def test_attempts_count_across_classes(
    student_client, release, other_release, other_class, factory, student
):
    await factory.add_member(other_class, student)
    await factory.create_submission(other_release, student, status="redo")

    assert (await post_submission(student_client, release)).json()["attempt"] == 2
