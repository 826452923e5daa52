import pytest

from tests.support.responses import list_items

COUNT_FIELDS = ("studentCount", "submittedCount", "pendingCount", "approvedCount")


@pytest.fixture
def missions_path(school_class):
    return f"/classes/{school_class.id}/missions"


@pytest.fixture
def get_counts(teacher_client, missions_path):
    async def get_counts():
        [item] = await list_items(teacher_client, missions_path)
        return tuple(item[field] for field in COUNT_FIELDS)

    return get_counts


async def test_missions_are_in_journey_order(teacher_client, missions_path, factory, value):
    await factory.create_mission(await factory.create_value(order=1), title="Third")
    await factory.create_mission(value, title="Second", stage_order=2)
    await factory.create_mission(value, title="First", stage_order=1)

    items = await list_items(teacher_client, missions_path)

    assert [item["title"] for item in items] == ["First", "Second", "Third"]


async def test_release_of_another_class_is_not_shown(teacher_client, missions_path, other_release):
    [item] = await list_items(teacher_client, missions_path)

    assert (item["release"], item["isCancellable"]) == (None, False)


async def test_mission_embeds_its_release_and_value(teacher_client, missions_path, release, value):
    [item] = await list_items(teacher_client, missions_path)

    assert (item["release"]["id"], item["value"]["id"]) == (str(release.id), str(value.id))
    assert item["isCancellable"] is True


async def test_counts_are_per_student(
    get_counts, factory, release, student, classmate, school_class
):
    await factory.create_user("student", school_class)
    await factory.create_submission(release, student, status="redo")
    await factory.create_submission(release, student, attempt=2)
    await factory.create_submission(release, classmate, status="approved")

    assert await get_counts() == (3, 2, 1, 1)


async def test_former_student_counts_as_pending_only(get_counts, factory, submission, student):
    await factory.remove_memberships(student)

    assert await get_counts() == (0, 0, 1, 0)


async def test_approval_in_another_class_counts(get_counts, factory, other_release, student):
    await factory.create_submission(other_release, student, status="approved")

    assert await get_counts() == (1, 1, 0, 1)
