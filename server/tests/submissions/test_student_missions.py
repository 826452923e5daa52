import pytest

from tests.support.missions import get_relative_time
from tests.support.responses import list_items


@pytest.fixture
def list_missions(student_client, school_class):
    return lambda: list_items(student_client, "/me/missions", classId=school_class.id)


@pytest.fixture
def list_journey(student_client, school_class):
    return lambda: list_items(student_client, "/me/journey", classId=school_class.id)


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


async def test_mission_is_overdue_until_it_is_submitted(
    list_missions, release_new_mission, factory, student
):
    release = await release_new_mission(get_relative_time(days=-1))
    assert (await list_missions())[0]["isOverdue"] is True

    await factory.create_submission(release, student)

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


async def test_journey_reveals_nothing_of_missions_that_are_not_open(
    list_journey, factory, value, release
):
    await factory.save_record(release, opens_at=get_relative_time(days=1))
    await factory.create_mission(value)

    [journey_value] = await list_journey()

    assert journey_value["nodes"] == [{"status": "coming_soon", "mission": None}] * 2


async def test_stage_order_sorts_and_never_locks(list_journey, release_new_mission):
    await release_new_mission(title="Second", stage_order=2)
    await release_new_mission(title="First", stage_order=1)

    [value] = await list_journey()

    nodes = [(node["mission"]["title"], node["status"]) for node in value["nodes"]]
    assert nodes == [("First", "available"), ("Second", "available")]


async def test_journey_names_a_mission_approved_in_a_former_class(
    list_journey, factory, other_release, student
):
    await factory.create_submission(other_release, student, status="approved")

    [node] = (await list_journey())[0]["nodes"]

    assert (node["status"], node["mission"]["releaseId"]) == ("done", None)


async def test_progress_divides_by_all_missions_of_the_value(
    list_journey, factory, value, submission
):
    await factory.save_record(submission, status="approved")
    await factory.create_mission(value)
    await factory.create_value(order=1)

    assert [item["percent"] for item in await list_journey()] == [50, 0]


async def test_patches_are_grouped_by_value(list_journey, factory, value):
    await factory.create_patch(await factory.create_value(order=1))

    assert [len(item["patches"]) for item in await list_journey()] == [0, 1]
