import pytest

from tests.support.responses import get_titles


async def test_schedule_holds_each_lesson_plan(teacher_client, lesson, video_keys):
    response = await teacher_client.get(f"/lessons?classId={lesson.class_id}")

    [listed] = response.json()["items"]
    assert (listed["objectives"], listed["steps"]) == ("Listen", "Sit in a circle")
    assert (listed["value"]["name"], listed["videoKeys"]) == ("Kindness", video_keys)
    assert [video["durationSec"] for video in listed["videos"]] == [10, 10]


async def test_schedule_comes_whole_in_start_order(
    teacher_client, factory, school_class, other_class, three_lessons
):
    await factory.create_lesson(other_class)

    response = await teacher_client.get(f"/lessons?classId={school_class.id}&limit=1")

    assert get_titles(response) == ["First", "100% effort", "Third"]


async def test_schedule_takes_three_statements(
    teacher_client, lesson, three_lessons, count_statements
):
    assert await count_statements(teacher_client.get(f"/lessons?classId={lesson.class_id}")) == 3


@pytest.mark.parametrize("path", ["/lessons?classId={lesson.class_id}", "/lessons/{lesson.id}"])
async def test_student_cannot_read_lessons(student_client, lesson, path):
    assert (await student_client.get(path.format(lesson=lesson))).status_code == 403


@pytest.mark.parametrize(
    ("path", "expected_status"),
    [("/lessons?classId={lesson.class_id}", 403), ("/lessons/{lesson.id}", 404)],
)
async def test_teacher_of_another_class_cannot_read_lessons(
    other_teacher_client, lesson, path, expected_status
):
    response = await other_teacher_client.get(path.format(lesson=lesson))

    assert response.status_code == expected_status
