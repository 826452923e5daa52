import pytest

from kindpatch.core.models import get_current_time


@pytest.fixture
def list_names(coordinator_client):
    async def list_names(**parameters):
        response = await coordinator_client.get("/invites", params=parameters)
        return [invite["name"] for invite in response.json()["items"]]

    return list_names


@pytest.mark.parametrize(
    ("status", "expected_names"),
    [("not_joined", ["Expired", "Open"]), ("open", ["Open"]), ("used", ["Used"])],
)
async def test_list_filters_by_status(list_names, factory, school_class, status, expected_names):
    await factory.create_invite(school_class, name="Open")
    await factory.create_invite(school_class, name="Expired", expires_at=get_current_time())
    await factory.create_invite(school_class, name="Used", used_at=get_current_time())

    assert await list_names(status=status) == expected_names


async def test_list_filters_by_class(list_names, invite, factory, other_class):
    await factory.create_invite(other_class, name="Ivy")

    assert await list_names(classId=str(other_class.id)) == ["Ivy"]


@pytest.mark.parametrize(("search", "expected_names"), [("REIS", ["Ana Reis"]), ("%", [])])
async def test_search_is_literal_and_ignores_case(list_names, invite, search, expected_names):
    assert await list_names(search=search) == expected_names


async def test_search_matches_words_in_any_order(list_names, invite):
    assert await list_names(search="reis ana") == ["Ana Reis"]


async def test_list_is_paged(coordinator_client, list_names, invite, factory, school_class):
    await factory.create_invite(school_class, name="Newer")

    first_page = (await coordinator_client.get("/invites", params={"limit": 1})).json()

    assert await list_names(cursor=first_page["nextCursor"]) == ["Ana Reis"]


async def test_list_takes_two_statements(
    coordinator_client, count_statements, invite, factory, other_class
):
    await factory.create_invite(other_class)

    assert await count_statements(coordinator_client.get("/invites")) == 2
