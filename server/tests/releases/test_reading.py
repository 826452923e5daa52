from tests.support.responses import list_items
from tests.support.times import get_relative_time


async def test_mission_is_listed_only_once_it_opens(
    student_client, scheduled_release, school_class, factory
):
    assert await list_items(student_client, "/me/missions", classId=school_class.id) == []

    await factory.save_record(scheduled_release, opens_at=get_relative_time(seconds=-1))

    [item] = await list_items(student_client, "/me/missions", classId=school_class.id)
    assert (item["releaseId"], item["status"]) == (str(scheduled_release.id), "available")


async def test_scheduled_release_is_invisible_to_students(student_client, scheduled_release):
    response = await student_client.get(f"/releases/{scheduled_release.id}")

    assert response.status_code == 404
    assert await list_items(student_client, "/releases") == []


async def test_list_by_mission_covers_the_taught_classes(
    teacher_client, teacher, other_class, release, other_release, release_new_mission, factory
):
    await factory.add_member(other_class, teacher)
    await release_new_mission()

    items = await list_items(teacher_client, "/releases", missionId=release.mission_id)

    assert [item["id"] for item in items] == [str(release.id), str(other_release.id)]


async def test_list_by_class_omits_other_classes(coordinator_client, release, other_release):
    items = await list_items(coordinator_client, "/releases", classId=release.class_id)

    assert [item["id"] for item in items] == [str(release.id)]
