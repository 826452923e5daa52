from datetime import UTC, datetime

import pytest


def get_titles(response):
    return [item["title"] for item in response.json()["items"]]


@pytest.fixture
async def three_lessons(factory, school_class):
    for day, title in [(3, "Third"), (1, "First"), (2, "100% effort")]:
        starts_at = datetime(2027, 1, day, tzinfo=UTC)
        await factory.create_lesson(school_class, title=title, starts_at=starts_at)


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


async def test_student_cannot_read_lessons(student_client, lesson):
    assert (await student_client.get(f"/lessons?classId={lesson.class_id}")).status_code == 403
    assert (await student_client.get(f"/lessons/{lesson.id}")).status_code == 403


async def test_teacher_of_another_class_cannot_read_lessons(other_teacher_client, lesson):
    assert (
        await other_teacher_client.get(f"/lessons?classId={lesson.class_id}")
    ).status_code == 403
    assert (await other_teacher_client.get(f"/lessons/{lesson.id}")).status_code == 404


async def test_teacher_cannot_list_the_whole_school(teacher_client):
    assert (await teacher_client.get("/lessons")).status_code == 403


async def test_school_list_is_paged(coordinator_client, three_lessons):
    first_page = await coordinator_client.get("/lessons?limit=2")

    second_page = await coordinator_client.get(
        "/lessons", params={"cursor": first_page.json()["nextCursor"]}
    )

    assert (get_titles(first_page), get_titles(second_page)) == (
        ["First", "100% effort"],
        ["Third"],
    )


@pytest.mark.parametrize(
    ("search", "expected_titles"),
    [(" FIRST ", ["First"]), ("%", ["100% effort"]), ("5b", ["Friendship"]), ("_", [])],
)
async def test_search_matches_title_or_class_name(
    coordinator_client, factory, other_class, three_lessons, search, expected_titles
):
    await factory.create_lesson(other_class)

    response = await coordinator_client.get("/lessons", params={"search": search})

    assert get_titles(response) == expected_titles


async def test_search_words_can_match_title_and_class_name(
    coordinator_client, factory, other_class, three_lessons
):
    await factory.create_lesson(other_class)

    matching_response = await coordinator_client.get("/lessons", params={"search": "5b friend"})
    other_response = await coordinator_client.get("/lessons", params={"search": "5b first"})

    assert (get_titles(matching_response), get_titles(other_response)) == (["Friendship"], [])


@pytest.mark.parametrize("search", ["\x00", "x" * 101])
async def test_invalid_search_is_refused(coordinator_client, search):
    assert (await coordinator_client.get("/lessons", params={"search": search})).status_code == 422
