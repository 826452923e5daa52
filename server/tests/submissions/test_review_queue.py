import pytest

from tests.support.responses import list_items
from tests.support.times import get_relative_time


@pytest.fixture
async def two_class_submissions(factory, submission, other_release, outsider, other_class, teacher):
    await factory.add_member(other_class, teacher)
    return [submission, await factory.create_submission(other_release, outsider)]


@pytest.fixture
async def queue_pages(teacher_client, release_new_mission, factory, student):
    """Both pages of a queue of three. A submission's text is its age in hours."""
    for age_hours in (1, 3, 2):
        submitted_at = get_relative_time(hours=-age_hours)
        release = await release_new_mission()
        await factory.create_submission(
            release, student, text=str(age_hours), submitted_at=submitted_at
        )
    first_page = (await teacher_client.get("/submissions?limit=2")).json()
    last_page = (await teacher_client.get(f"/submissions?cursor={first_page['nextCursor']}")).json()
    return [first_page, last_page]


async def test_queue_is_paged_oldest_first(queue_pages):
    assert [item["text"] for page in queue_pages for item in page["items"]] == ["3", "2", "1"]


async def test_each_page_has_the_total(queue_pages):
    assert [page["totalCount"] for page in queue_pages] == [3, 3]


async def test_page_past_the_end_has_the_total(teacher_client, submission):
    response = await teacher_client.get(f"/submissions?cursor={'9' * 16}_{'f' * 32}")

    assert (response.json()["items"], response.json()["totalCount"]) == ([], 1)


async def test_status_filter_applies_to_items_and_total(
    teacher_client, submission, factory, release, classmate
):
    await factory.create_submission(release, classmate, status="approved")

    page = (await teacher_client.get("/submissions?status=submitted")).json()

    assert ([item["id"] for item in page["items"]], page["totalCount"]) == ([str(submission.id)], 1)


async def test_queue_covers_all_taught_classes(teacher_client, two_class_submissions):
    items = await list_items(teacher_client, "/submissions")

    assert [item["className"] for item in items] == ["Class 5A", "Class 5B"]


async def test_queue_omits_classes_of_other_teachers(other_teacher_client, submission):
    assert await list_items(other_teacher_client, "/submissions") == []


async def test_queue_omits_archived_classes(
    teacher_client, two_class_submissions, factory, other_class
):
    await factory.save_record(other_class, archived=True)

    items = await list_items(teacher_client, "/submissions")

    assert [item["className"] for item in items] == ["Class 5A"]


async def test_class_filter_selects_one_class(teacher_client, two_class_submissions, other_class):
    items = await list_items(teacher_client, "/submissions", classId=other_class.id)

    assert [item["className"] for item in items] == ["Class 5B"]


async def test_release_filter_selects_one_mission(
    teacher_client, submission, release_new_mission, factory, student
):
    await factory.create_submission(await release_new_mission(), student)

    items = await list_items(teacher_client, "/submissions", releaseId=submission.release_id)

    assert [item["id"] for item in items] == [str(submission.id)]


async def test_item_embeds_the_student_and_mission(teacher_client, submission, student, value):
    [item] = await list_items(teacher_client, "/submissions", status="submitted")

    assert (item["student"]["id"], item["reviewer"]) == (str(student.id), None)
    assert item["mission"]["id"] == str(submission.mission_id)
    assert item["mission"]["value"]["id"] == str(value.id)


async def test_item_embeds_the_earlier_attempts(teacher_client, factory, release, student, teacher):
    await factory.create_submission(release, student, status="redo", reviewed_by=teacher.id)
    await factory.create_submission(release, student, attempt=2)

    [item] = await list_items(teacher_client, "/submissions", status="submitted")

    [earlier_attempt] = item["earlierAttempts"]
    assert earlier_attempt["reviewer"]["name"] == "Helena Rocha"


async def test_attempts_in_another_teachers_class_are_not_shown(
    teacher_client, factory, release, other_release, student
):
    await factory.create_submission(other_release, student, status="redo")
    await factory.create_submission(release, student, attempt=2)

    [item] = await list_items(teacher_client, "/submissions")

    assert (item["attempt"], item["earlierAttempts"]) == (2, [])
