import pytest

from tests.support.responses import list_items
from tests.support.times import get_relative_time


@pytest.fixture
def list_missions(student_client, school_class):
    return lambda: list_items(student_client, "/me/missions", classId=school_class.id)


@pytest.mark.parametrize(
    ("attempt", "submission_status", "expected_status"),
    [
        (1, "submitted", "in_review"),
        (2, "redo", "available"),
        (3, "redo", "attempt_limit_reached"),
        (3, "approved", "done"),
    ],
)
async def test_latest_attempt_decides_the_status(
    list_missions,
    list_journey,
    factory,
    release,
    student,
    attempt,
    submission_status,
    expected_status,
):
    for earlier_attempt in range(1, attempt):
        await factory.create_submission(release, student, attempt=earlier_attempt, status="redo")
    await factory.create_submission(release, student, attempt=attempt, status=submission_status)

    [item], [value] = await list_missions(), await list_journey()

    assert item["status"] == expected_status
    assert [node["status"] for node in value["nodes"]] == [expected_status]


async def test_missions_sort_by_due_date_with_exhausted_ones_last(
    list_missions, release_new_mission, factory, student
):
    exhausted_release = await release_new_mission(get_relative_time(days=1), title="Exhausted")
    await factory.create_submission(exhausted_release, student, attempt=3, status="redo")
    await release_new_mission(title="Undated")
    await release_new_mission(get_relative_time(days=2), title="Dated")

    assert [item["title"] for item in await list_missions()] == ["Dated", "Undated", "Exhausted"]


async def test_unsubmitted_mission_past_its_due_date_is_overdue(list_missions, release_new_mission):
    await release_new_mission(get_relative_time(days=-1))

    assert (await list_missions())[0]["isOverdue"] is True


async def test_mission_submitted_past_its_due_date_is_late_instead_of_overdue(
    list_missions, release_new_mission, factory, student
):
    await factory.create_submission(await release_new_mission(get_relative_time(days=-1)), student)

    [item] = await list_missions()

    assert (item["isOverdue"], item["attempts"][0]["isLate"]) == (False, True)


async def test_classmates_attempts_are_not_listed(list_missions, factory, release, classmate):
    await factory.create_submission(release, classmate)

    [item] = await list_missions()

    assert (item["status"], item["attempts"]) == ("available", [])


async def test_approval_in_another_class_completes_the_mission(
    list_missions, factory, release, other_release, student
):
    await factory.create_submission(other_release, student, status="approved")

    assert [item["status"] for item in await list_missions()] == ["done"]
