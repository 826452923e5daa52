import pytest

from kindpatch.journey.models import PatchAward
from kindpatch.mural.models import Post
from kindpatch.notifications.models import Notification
from kindpatch.submissions.models import Submission
from tests.support.missions import post_review
from tests.support.responses import get_error, get_profile, list_items


@pytest.mark.parametrize(("outcome", "expected_points"), [("approve", 20), ("redo", 0)])
async def test_only_an_approval_gives_points(
    teacher_client, student_client, submission, outcome, expected_points
):
    (await post_review(teacher_client, submission.id, outcome, "Add why")).raise_for_status()

    assert (await get_profile(student_client))["totalPoints"] == expected_points


async def test_approval_completes_the_mission(teacher_client, student_client, submission):
    await post_review(teacher_client, submission.id)

    [item] = await list_items(student_client, "/me/missions", classId=submission.class_id)
    assert item["status"] == "done"


@pytest.mark.parametrize(
    ("outcome", "expected_kind"), [("approve", "submission_approved"), ("redo", "submission_redo")]
)
async def test_review_notifies_the_student(
    teacher_client, submission, factory, outcome, expected_kind
):
    await post_review(teacher_client, submission.id, outcome, "Add why")

    [notification] = await factory.list_records(Notification)
    assert (notification.user_id, notification.kind) == (submission.student_id, expected_kind)


async def test_total_follows_the_missions_current_points(
    teacher_client, student_client, submission, mission, factory
):
    await post_review(teacher_client, submission.id)

    await factory.save_record(mission, points=35)

    assert (await get_profile(student_client))["totalPoints"] == 35


async def test_second_approval_in_a_value_unlocks_its_patch(
    teacher_client, student_client, submission, release_new_mission, factory, value, student
):
    await factory.create_patch(value, rule_missions_approved=2)
    second_submission = await factory.create_submission(await release_new_mission(), student)
    await post_review(teacher_client, submission.id)
    assert (await get_profile(student_client))["patches"][0]["awardedAt"] is None

    await post_review(teacher_client, second_submission.id)

    assert (await get_profile(student_client))["patches"][0]["awardedAt"] is not None


@pytest.mark.parametrize("feedback", [None, "  "])
async def test_redo_needs_feedback(teacher_client, submission, feedback):
    response = await post_review(teacher_client, submission.id, "redo", feedback)

    assert get_error(response) == (422, "feedback_required")


@pytest.mark.parametrize(("length", "expected_status"), [(500, 200), (501, 422)])
async def test_feedback_is_limited(teacher_client, submission, length, expected_status):
    response = await post_review(teacher_client, submission.id, feedback="💛" * length)

    assert response.status_code == expected_status


async def test_second_review_conflicts(teacher_client, submission):
    await post_review(teacher_client, submission.id)

    response = await post_review(teacher_client, submission.id, "redo", "Again")

    assert get_error(response) == (409, "already_reviewed")


async def test_replayed_review_has_no_second_effect(teacher_client, submission, factory):
    headers = {"Idempotency-Key": "review-1"}
    (await post_review(teacher_client, submission.id, headers=headers)).raise_for_status()

    response = await post_review(teacher_client, submission.id, headers=headers)

    assert response.json()["status"] == "approved"
    assert len(await factory.list_records(Notification)) == 1


async def test_coordinator_who_does_not_teach_cannot_review(coordinator_client, submission):
    response = await post_review(coordinator_client, submission.id)

    assert get_error(response) == (403, "not_class_teacher")


async def test_teaching_coordinator_can_review(create_client, factory, school_class, submission):
    client = await create_client(await factory.create_user("coordinator", school_class))

    assert (await post_review(client, submission.id)).status_code == 200


async def test_nobody_reviews_their_own_work(teacher_client, teacher, release, factory):
    submission = await factory.create_submission(release, teacher)

    assert get_error(await post_review(teacher_client, submission.id)) == (403, "own_submission")


async def test_former_students_pending_work_can_be_approved(
    teacher_client, student_client, submission, factory, student
):
    await factory.remove_memberships(student)

    await post_review(teacher_client, submission.id)

    assert (await get_profile(student_client))["totalPoints"] == 20


async def test_failed_notification_rolls_back_the_approval(
    teacher_client, shared_submission, factory, value, monkeypatch
):
    await factory.create_patch(value)

    async def raise_error(*_):
        raise RuntimeError("notification failed")

    monkeypatch.setattr("kindpatch.submissions.reviews.notify_student", raise_error)

    with pytest.raises(RuntimeError, match="notification failed"):
        await post_review(teacher_client, shared_submission.id)

    assert [row.status for row in await factory.list_records(Submission)] == ["submitted"]
    assert await factory.list_records(Post) == await factory.list_records(PatchAward) == []
