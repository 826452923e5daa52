import pytest
from sqlalchemy import update

from kindpatch.classes.models import SchoolClass
from tests.api.route_table import EVERYONE, ROUTES
from tests.api.routes import OPENAPI_DOCUMENT
from tests.support.responses import get_error

# A refusal is 404 where 403 would reveal that the record exists.
REFUSAL_STATUSES = (403, 404)
WRITE_ROUTES = [route for route in ROUTES if route.is_write]


def get_expected_outcome(route, actor_name):
    if actor_name in route.allowed_actors:
        return route.success_status
    return 401 if actor_name == "anonymous" else "refused"


async def get_outcome(scenario, route, actor_name):
    response = await route.send_request(scenario, actor_name)
    if route.is_write and response.is_success:
        await scenario.restore_records()
    return "refused" if response.status_code in REFUSAL_STATUSES else response.status_code


@pytest.fixture
async def archived_scenario(scenario):
    async with scenario.app.state.database.begin_transaction() as session:
        await session.execute(
            update(SchoolClass)
            .where(SchoolClass.id == scenario.values["class_id"])
            .values(archived=True)
        )
    return scenario


def test_route_table_lists_every_documented_route():
    documented_labels = [
        f"{method.upper()} {path}"
        for path, operations in OPENAPI_DOCUMENT["paths"].items()
        for method in operations
    ]

    assert {route.label for route in ROUTES} == set(documented_labels)


@pytest.mark.parametrize("route", ROUTES, ids=str)
async def test_only_the_allowed_actors_succeed(scenario, route):
    outcomes = {name: await get_outcome(scenario, route, name) for name in EVERYONE}

    assert outcomes == {name: get_expected_outcome(route, name) for name in EVERYONE}


@pytest.mark.parametrize(
    "route", [route for route in WRITE_ROUTES if not route.works_when_archived], ids=str
)
async def test_archived_class_refuses_the_write(archived_scenario, route):
    response = await route.send_request(archived_scenario, route.allowed_actors[0])

    assert get_error(response) == (403, "class_archived")


@pytest.mark.parametrize(
    "route", [route for route in WRITE_ROUTES if route.works_when_archived], ids=str
)
async def test_archived_class_leaves_the_write_available(archived_scenario, route):
    response = await route.send_request(archived_scenario, route.allowed_actors[0])

    assert response.status_code == route.success_status
