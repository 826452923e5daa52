import pytest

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

    expected_ids = [*sorted(each.id for each in namesakes), last_class.id, archived_class.id]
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
