from datetime import datetime, timedelta

import pytest

from tests.support.missions import post_submission
from tests.support.responses import list_items
from tests.support.times import get_relative_time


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


async def test_extending_the_due_date_clears_the_flag(
    teacher_client, release_new_mission, factory, student
):
    release = await release_new_mission(due_at=get_relative_time(days=-1))
    submission = await factory.create_submission(release, student)
    due_at = get_relative_time(days=1).isoformat()

    await teacher_client.patch(f"/releases/{release.id}", json={"dueAt": due_at})

    assert (await teacher_client.get(f"/submissions/{submission.id}")).json()["isLate"] is False


async def test_teacher_gets_both_the_send_time_and_the_receipt_time(
    student_client, teacher_client, release
):
    queued_at, start_time = get_relative_time(hours=-3), get_relative_time()
    await post_submission(student_client, release, queuedAt=queued_at.isoformat())

    [item] = await list_items(teacher_client, "/submissions")

    assert datetime.fromisoformat(item["queuedAt"]) == queued_at
    assert datetime.fromisoformat(item["submittedAt"]) >= start_time


@pytest.mark.parametrize(
    ("send_time", "expected_is_late"),
    [("2025-03-10T23:30:00-03:00", False), ("2025-03-11T00:00:30-03:00", True)],
)
async def test_lateness_compares_instants_across_utc_offsets(
    teacher_client, student_client, release, monkeypatch, send_time, expected_is_late
):
    dates = {"opensAt": "2025-03-01T08:00:00-03:00", "dueAt": "2025-03-10T23:59:59-03:00"}
    await teacher_client.patch(f"/releases/{release.id}", json=dates)
    received_at = datetime.fromisoformat("2025-03-11T11:00:00Z")
    monkeypatch.setattr("kindpatch.submissions.service.get_current_time", lambda: received_at)

    body = (await post_submission(student_client, release, queuedAt=send_time)).json()

    assert (body["dueAt"], body["isLate"]) == ("2025-03-11T02:59:59Z", expected_is_late)
