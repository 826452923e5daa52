from tests.support.responses import list_items
from tests.support.times import get_relative_time


async def test_release_lists_each_students_latest_attempt(
    teacher_client, factory, release, student, classmate, outsider
):
    await factory.save_record(release, due_at=get_relative_time(days=-1))
    await factory.create_submission(release, student, status="redo")
    await factory.create_submission(release, student, attempt=2)

    items = await list_items(teacher_client, f"/releases/{release.id}/students")

    assert [
        (item["student"]["name"], item["status"], item["attemptCount"], item["isLate"])
        for item in items
    ] == [("Maya Okafor", "submitted", 2, True), ("Theo Lima", None, 0, False)]


async def test_submission_of_another_class_is_not_linked(
    teacher_client, factory, release, other_release, other_class, student
):
    await factory.add_member(other_class, student)
    await factory.create_submission(other_release, student)

    [item] = await list_items(teacher_client, f"/releases/{release.id}/students")

    assert (item["status"], item["submissionId"]) == ("submitted", None)
