import pytest

from tests.support.responses import get_titles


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
