import pytest

from kindpatch.mural.models import Post
from kindpatch.notifications.models import Notification
from kindpatch.submissions.models import Submission
from tests.support.missions import (
    get_profile,
    mute_student,
    post_review,
    post_submission,
    remove_memberships,
)
from tests.support.responses import get_error, list_items


@pytest.fixture
async def shared_submission(factory, submission):
    return await factory.save_record(submission, share_on_mural=True)


async def test_approval_gives_points_completes_the_mission_and_notifies(
    teacher_client, student_client, submission, factory
):
    await post_review(teacher_client, submission.id)

    [item] = await list_items(student_client, "/me/missions", classId=submission.class_id)
    [notification] = await factory.list_records(Notification)
    assert (await get_profile(student_client))["totalPoints"] == 20
    assert item["status"] == "done"
    assert (notification.user_id, notification.kind) == (
        submission.student_id,
        "submission_approved",
    )


async def test_redo_notifies_and_gives_no_points(
    teacher_client, student_client, submission, factory
):
    await post_review(teacher_client, submission.id, "redo", "Add why")

    assert [row.kind for row in await factory.list_records(Notification)] == ["submission_redo"]
    assert (await get_profile(student_client))["totalPoints"] == 0


async def test_points_follow_the_missions_current_value(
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
    await post_review(teacher_client, submission.id, headers=headers)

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


async def test_archived_class_refuses_a_review(teacher_client, submission, factory, school_class):
    await factory.save_record(school_class, archived=True)

    assert get_error(await post_review(teacher_client, submission.id)) == (403, "class_archived")


async def test_approval_of_shared_work_creates_a_card(teacher_client, shared_submission, factory):
    response = await post_review(teacher_client, shared_submission.id)

    [card] = await factory.list_records(Post)
    assert (card.kind, card.submission_id) == ("submission", shared_submission.id)
    assert response.json()["sharedPostId"] == str(card.id)


async def test_classmates_see_the_card_only_after_approval(
    teacher_client, classmate_client, shared_submission, school_class
):
    assert await list_items(classmate_client, "/posts", classId=school_class.id) == []

    await post_review(teacher_client, shared_submission.id)

    posts = await list_items(classmate_client, "/posts", classId=school_class.id)
    assert [post["kind"] for post in posts] == ["submission"]


async def test_unshared_work_gets_no_card(teacher_client, submission, factory):
    (await post_review(teacher_client, submission.id)).raise_for_status()

    assert await factory.list_records(Post) == []


async def test_redo_creates_no_card(teacher_client, shared_submission, factory):
    (await post_review(teacher_client, shared_submission.id, "redo", "Add why")).raise_for_status()

    assert await factory.list_records(Post) == []


async def test_muted_student_gets_no_card(teacher_client, shared_submission, factory, student):
    await mute_student(factory, student)

    assert (await post_review(teacher_client, shared_submission.id)).json()["sharedPostId"] is None


async def test_former_student_gets_points_but_no_card(
    teacher_client, student_client, shared_submission, database, student
):
    await remove_memberships(database, student)

    response = await post_review(teacher_client, shared_submission.id)

    assert response.json()["sharedPostId"] is None
    assert (await get_profile(student_client))["totalPoints"] == 20


async def test_failed_notification_rolls_back_the_approval(
    teacher_client, shared_submission, factory, monkeypatch
):
    async def raise_error(*_):
        raise RuntimeError("notification failed")

    monkeypatch.setattr("kindpatch.submissions.reviews.notify_student", raise_error)

    with pytest.raises(RuntimeError, match="notification failed"):
        await post_review(teacher_client, shared_submission.id)

    assert [row.status for row in await factory.list_records(Submission)] == ["submitted"]
    assert await factory.list_records(Post) == []


async def test_events_reach_the_student_and_teacher_but_no_classmate(
    connect_socket, student_client, teacher_client, classmate_client, school_class, release
):
    clients = (student_client, teacher_client, classmate_client)
    sockets = [await connect_socket(client, school_class) for client in clients]

    response = await post_submission(student_client, release)
    await post_review(teacher_client, response.json()["id"])

    assert [await socket.list_event_names() for socket in sockets] == [
        ["notification:new", "review:done"],
        ["notification:new", "submission:new", "mission:changed"],
        [],
    ]


async def test_feedback_phrases_are_distinct_and_newest_first(
    teacher_client, release_new_mission, factory, student
):
    reviews = [("approve", "Great"), ("redo", "Add why"), ("approve", None), ("approve", "Great")]
    for outcome, feedback in reviews:
        submission = await factory.create_submission(await release_new_mission(), student)
        await post_review(teacher_client, submission.id, outcome, feedback)

    assert await list_items(teacher_client, "/me/feedback-phrases") == [
        {"text": "Great", "outcome": "approve"},
        {"text": "Add why", "outcome": "redo"},
    ]


async def test_feedback_phrases_are_private(teacher_client, other_teacher_client, submission):
    await post_review(teacher_client, submission.id, feedback="Great")

    assert await list_items(other_teacher_client, "/me/feedback-phrases") == []
