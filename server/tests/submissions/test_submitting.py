from datetime import datetime, timedelta

import pytest

from kindpatch.notifications.models import Notification
from kindpatch.submissions.models import Submission
from tests.support.missions import add_member, get_relative_time, mute_student, post_submission
from tests.support.responses import get_error, list_items


async def test_submission_starts_pending_and_unshared(student_client, release):
    response = await post_submission(student_client, release)

    body = response.json()
    assert response.status_code == 201
    assert (body["status"], body["attempt"], body["shareOnMural"]) == ("submitted", 1, False)


async def test_submission_notifies_the_teachers_only(
    student_client, release, teacher, classmate, coordinator, factory
):
    await post_submission(student_client, release)

    [notification] = await factory.list_records(Notification)
    assert (notification.user_id, notification.kind) == (teacher.id, "submission_received")


@pytest.mark.parametrize(
    ("proof_types", "text", "expected_message"),
    [
        (["photo"], "Done", "A photo is required"),
        (["video"], "Done", "A video is required"),
        (["video", "photo"], "Done", "A photo or video is required"),
        (["text"], " \n\u00a0\u3000", "Text is required"),
        (["text", "photo"], None, "A photo or text is required"),
        (["text", "video", "photo"], "", "A photo, video or text is required"),
    ],
)
async def test_missing_proof_is_named(
    student_client, release_new_mission, proof_types, text, expected_message
):
    release = await release_new_mission(proof_types=proof_types)

    response = await post_submission(student_client, release, text=text)

    assert (response.status_code, response.json()["message"]) == (422, expected_message)


async def test_any_one_proof_type_is_enough(student_client, release_new_mission, factory, student):
    release = await release_new_mission(proof_types=["text", "photo"])
    photo = await factory.create_photo(student)

    response = await post_submission(student_client, release, text=None, mediaKey=str(photo.key))

    assert (response.json()["mediaType"], response.json()["media"]["width"]) == ("photo", 400)


async def test_video_does_not_replace_a_photo(
    student_client, release_new_mission, factory, student
):
    release = await release_new_mission(proof_types=["photo"])
    video = await factory.create_video(student)

    response = await post_submission(student_client, release, mediaKey=str(video.key))

    assert get_error(response) == (422, "proof_required")


@pytest.mark.parametrize(("duration_sec", "expected_status"), [(180, 201), (181, 422)])
async def test_video_proof_is_limited_to_three_minutes(
    student_client, release_new_mission, factory, student, duration_sec, expected_status
):
    release = await release_new_mission(proof_types=["video"])
    video = await factory.create_video(student, duration_sec=duration_sec)

    response = await post_submission(student_client, release, mediaKey=str(video.key))

    assert response.status_code == expected_status


async def test_another_users_upload_is_refused(student_client, release, factory, classmate):
    photo = await factory.create_photo(classmate)

    response = await post_submission(student_client, release, mediaKey=str(photo.key))

    assert get_error(response) == (422, "unknown_media")


@pytest.mark.parametrize(("length", "expected_status"), [(2000, 201), (2001, 422)])
async def test_text_limit_counts_code_points(student_client, release, length, expected_status):
    response = await post_submission(student_client, release, text="💛" * length)

    assert response.status_code == expected_status


async def test_scheduled_release_refuses_a_submission(student_client, release, factory):
    await factory.save_record(release, opens_at=get_relative_time(days=1))

    assert get_error(await post_submission(student_client, release)) == (404, "mission_not_found")


async def test_archived_class_refuses_a_submission(student_client, release, factory, school_class):
    await factory.save_record(school_class, archived=True)

    assert get_error(await post_submission(student_client, release)) == (403, "class_archived")


async def test_muted_student_can_submit(student_client, release, factory, student):
    await mute_student(factory, student)

    assert (await post_submission(student_client, release)).status_code == 201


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
    await add_member(factory, other_class, student)
    await factory.create_submission(other_release, student, status="redo")

    assert (await post_submission(student_client, release)).json()["attempt"] == 2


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


async def test_archived_class_refuses_a_withdrawal(
    student_client, submission, factory, school_class
):
    await factory.save_record(school_class, archived=True)

    response = await student_client.delete(f"/submissions/{submission.id}")

    assert get_error(response) == (403, "class_archived")


async def test_replay_does_not_restore_a_withdrawn_attempt(student_client, release, factory):
    headers = {"Idempotency-Key": "submit-1"}
    created = await post_submission(student_client, release, headers)
    await student_client.delete(f"/submissions/{created.json()['id']}")

    response = await post_submission(student_client, release, headers)

    assert get_error(response) == (410, "already_applied")
    assert await factory.list_records(Submission) == []


@pytest.mark.parametrize(
    ("queued_hours", "due_hours", "expected_is_late"),
    [(-3, -2, False), (-1, -2, True), (-100, -73, True), (-100, -71, False), (5, 2, False)],
)
async def test_lateness_uses_the_clamped_send_time(
    student_client, release_new_mission, queued_hours, due_hours, expected_is_late
):
    release = await release_new_mission(due_at=get_relative_time(hours=due_hours))
    queued_at = get_relative_time(hours=queued_hours).isoformat()

    response = await post_submission(student_client, release, queuedAt=queued_at)

    assert response.json()["isLate"] is expected_is_late


async def test_send_time_is_never_before_the_opening(student_client, release, factory):
    await factory.save_record(release, opens_at=get_relative_time(hours=-1))
    queued_at = (release.opens_at - timedelta(hours=1)).isoformat()

    response = await post_submission(student_client, release, queuedAt=queued_at)

    assert datetime.fromisoformat(response.json()["queuedAt"]) == release.opens_at


async def test_first_attempt_decides_lateness(
    student_client, release_new_mission, factory, student
):
    release = await release_new_mission(due_at=get_relative_time(days=-1))
    queued_at = get_relative_time(days=-2)
    await factory.create_submission(release, student, status="redo", queued_at=queued_at)

    assert (await post_submission(student_client, release)).json()["isLate"] is False


@pytest.mark.parametrize(
    ("send_time", "expected_is_late"),
    [("2025-03-10T23:30:00-03:00", False), ("2025-03-11T00:00:30-03:00", True)],
)
async def test_due_date_is_the_end_of_the_day_in_sao_paulo(
    teacher_client, student_client, release, monkeypatch, send_time, expected_is_late
):
    dates = {"opensAt": "2025-03-01T08:00:00-03:00", "dueAt": "2025-03-10T23:59:59-03:00"}
    await teacher_client.patch(f"/releases/{release.id}", json=dates)
    received_at = datetime.fromisoformat("2025-03-11T11:00:00Z")
    monkeypatch.setattr("kindpatch.submissions.service.get_current_time", lambda: received_at)

    body = (await post_submission(student_client, release, queuedAt=send_time)).json()

    assert (body["dueAt"], body["isLate"]) == ("2025-03-11T02:59:59Z", expected_is_late)
