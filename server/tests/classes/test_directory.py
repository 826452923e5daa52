import pytest

from kindpatch.core.models import get_current_time
from tests.support.responses import get_error, list_items


async def search_names(client, search):
    return [item["name"] for item in await list_items(client, "/classes", search=search)]


async def test_pages_hold_each_class_once_with_archived_classes_last(coordinator_client, factory):
    archived_class = await factory.create_class(name="1A", archived=True)
    last_class = await factory.create_class(name="3A")
    namesakes = [await factory.create_class(name="2A") for _ in range(3)]

    listed_ids, parameters = [], {"limit": 2}
    for _ in range(3):
        page = (await coordinator_client.get("/classes", params=parameters)).json()
        listed_ids += [item["id"] for item in page["items"]]
        parameters["cursor"] = page["nextCursor"]

    expected_ids = [
        *sorted(namesake.id for namesake in namesakes),
        last_class.id,
        archived_class.id,
    ]
    assert listed_ids == [str(class_id) for class_id in expected_ids]
    assert parameters["cursor"] is None


async def test_cursor_holds_the_longest_name_and_term(coordinator_client, factory):
    for _ in range(2):
        await factory.create_class(name="\x01" * 100, term="\x01" * 100)
    cursor = (await coordinator_client.get("/classes", params={"limit": 1})).json()["nextCursor"]

    assert len(await list_items(coordinator_client, "/classes", cursor=cursor)) == 1


async def test_malformed_cursor_is_refused(coordinator_client):
    response = await coordinator_client.get("/classes", params={"cursor": "abc"})

    assert get_error(response) == (422, "invalid_request")


@pytest.mark.parametrize(
    ("search", "expected_names"),
    [
        ("MUSICA", ["Música 5"]),
        ("música", ["Música 5"]),
        ("fall 5", ["Art 5"]),
        ("%", []),
    ],
)
async def test_search_matches_each_word_in_the_name_or_term(
    coordinator_client, factory, search, expected_names
):
    await factory.create_class(name="Música 5", term="Spring")
    await factory.create_class(name="Art 5", term="Fall")

    assert await search_names(coordinator_client, search) == expected_names


async def test_search_finds_a_renamed_class(coordinator_client, school_class):
    await coordinator_client.patch(f"/classes/{school_class.id}", json={"name": "Otters"})

    assert await search_names(coordinator_client, "otter") == ["Otters"]


async def test_member_finds_only_their_classes(student_client, school_class, other_class):
    assert await search_names(student_client, "class") == [school_class.name]


async def test_member_lists_only_their_classes(student_client, school_class, other_class):
    response = await student_client.get("/classes")

    assert [item["id"] for item in response.json()["items"]] == [str(school_class.id)]


async def test_list_counts_active_members(
    coordinator_client, factory, school_class, student, teacher
):
    await factory.create_user("student", school_class, deactivated_at=get_current_time())

    [listed] = (await coordinator_client.get("/classes")).json()["items"]

    assert (listed["studentCount"], listed["teacherCount"]) == (1, 1)


async def test_list_takes_two_statements(coordinator_client, student, outsider, count_statements):
    assert await count_statements(coordinator_client.get("/classes")) == 2
