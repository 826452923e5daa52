import pytest

from kindpatch.submissions.models import Submission
from tests.support.missions import post_submission
from tests.support.responses import get_error, list_items


async def test_withdrawal_restores_the_previous_redo(student_client, release, factory, student):
    await factory.create_submission(release, student, status="redo", feedback="Add why")
    pending = await factory.create_submission(release, student, attempt=2)

    await student_client.delete(f"/submissions/{pending.id}")

    [item] = await list_items(student_client, "/me/missions", classId=release.class_id)
    assert item["status"] == "available"
    assert [attempt["feedback"] for attempt in item["attempts"]] == ["Add why"]


@pytest.mark.parametrize("status", ["approved", "redo"])
async def test_reviewed_attempt_cannot_be_withdrawn(student_client, submission, factory, status):
    await factory.save_record(submission, status=status)

    response = await student_client.delete(f"/submissions/{submission.id}")

    assert get_error(response) == (403, "already_reviewed")


async def test_teacher_cannot_withdraw_an_attempt(teacher_client, submission):
    response = await teacher_client.delete(f"/submissions/{submission.id}")

    assert get_error(response) == (403, "not_submission_author")


async def test_replay_does_not_restore_a_withdrawn_attempt(student_client, release, factory):
    headers = {"Idempotency-Key": "submit-1"}
    created = await post_submission(student_client, release, headers)
    await student_client.delete(f"/submissions/{created.json()['id']}")

    response = await post_submission(student_client, release, headers)

    assert get_error(response) == (410, "already_applied")
    assert await factory.list_records(Submission) == []
