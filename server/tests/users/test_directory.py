import pytest

from kindpatch.core.models import get_current_time


async def list_names(client, **parameters):
    response = await client.get("/users", params=parameters)
    return [user["name"] for user in response.json()["items"]]


async def test_users_are_sorted_by_name_ignoring_case(coordinator_client, factory, student):
    await factory.create_user("teacher", name="ana")

    assert await list_names(coordinator_client) == ["ana", "Grace Bell", "Maya Okafor"]


async def test_pages_return_each_namesake_once(coordinator_client, factory):
    users = [await factory.create_user("student", name="Zoë") for _ in range(3)]
    query = {"role": "student", "limit": 2}

    first = (await coordinator_client.get("/users", params=query)).json()
    query["cursor"] = first["nextCursor"]
    second = (await coordinator_client.get("/users", params=query)).json()

    listed_ids = [user["id"] for user in first["items"] + second["items"]]
    assert (listed_ids, second["nextCursor"]) == (sorted(str(user.id) for user in users), None)


@pytest.mark.parametrize("cursor", ["nonsense", "é", "e30="])
async def test_malformed_cursor_is_422(coordinator_client, cursor):
    assert (await coordinator_client.get("/users", params={"cursor": cursor})).status_code == 422


@pytest.mark.parametrize(
    ("search", "expected_names"),
    [("OKAFOR maya", ["Maya Okafor"]), ("@home", ["Maya Okafor"]), ("%", []), ("_", [])],
)
async def test_search_matches_words_of_name_or_email_literally(
    coordinator_client, factory, student, search, expected_names
):
    await factory.save_record(student, email="maya@home.example")

    assert await list_names(coordinator_client, search=search) == expected_names


async def test_list_filters_by_class(coordinator_client, school_class, student, outsider):
    assert await list_names(coordinator_client, classId=str(school_class.id)) == ["Maya Okafor"]


async def test_list_filters_by_erasure_request(coordinator_client, factory, student):
    await factory.save_record(student, erasure_requested_at=get_current_time())

    assert await list_names(coordinator_client, erasureRequested=True) == ["Maya Okafor"]
    assert await list_names(coordinator_client, erasureRequested=False) == ["Grace Bell"]


async def test_row_names_the_unarchived_classes(coordinator_client, factory, school_class):
    await factory.create_user("student", school_class, await factory.create_class(archived=True))

    [user] = (await coordinator_client.get("/users?role=student")).json()["items"]

    assert user["classNames"] == ["Class 5A"]


async def test_list_takes_two_statements(coordinator_client, count_statements, student, teacher):
    assert await count_statements(coordinator_client.get("/users")) == 2
