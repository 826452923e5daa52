import pytest

from tests.api.route_table import ROUTES
from tests.api.scenario import dump_all_rows

KEYED_ROUTES = [route for route in ROUTES if "Idempotency-Key" in route.list_parameters("header")]


@pytest.mark.parametrize("route", KEYED_ROUTES, ids=str)
async def test_replay_succeeds_and_changes_no_row(scenario, route):
    actor_name, headers = route.allowed_actors[0], {"Idempotency-Key": "key-1"}
    (await route.send_request(scenario, actor_name, headers=headers)).raise_for_status()
    expected_rows = await dump_all_rows(scenario.app.state.database)

    replay = await route.send_request(scenario, actor_name, headers=headers)

    assert replay.status_code == route.success_status
    assert await dump_all_rows(scenario.app.state.database) == expected_rows
