from uuid import uuid4

import pytest

from tests.support.responses import get_error, list_items


async def test_missions_are_reordered(coordinator_client, factory, value, mission):
    ids = [str((await factory.create_mission(value, stage_order=1)).id), str(mission.id)]

    response = await coordinator_client.put(f"/values/{value.id}/mission-order", json={"ids": ids})

    assert [item["id"] for item in response.json()["items"]] == ids


async def test_order_refuses_a_mission_of_another_value(coordinator_client, factory, mission):
    path = f"/values/{(await factory.create_value()).id}/mission-order"

    response = await coordinator_client.put(path, json={"ids": [str(mission.id)]})

    assert get_error(response) == (409, "stale_order")


async def test_order_of_an_unknown_value_is_not_found(coordinator_client):
    response = await coordinator_client.put(f"/values/{uuid4()}/mission-order", json={"ids": []})

    assert response.status_code == 404


async def test_values_are_reordered(coordinator_client, factory, value):
    courage = await factory.create_value(name="Courage", order=1)

    await coordinator_client.put("/values/order", json={"ids": [str(courage.id), str(value.id)]})

    items = await list_items(coordinator_client, "/values")
    assert [item["name"] for item in items] == ["Courage", "Kindness"]


@pytest.mark.parametrize("indexes", [[], [0, 0], [0, 1], [1]])
async def test_order_must_hold_each_value_once(coordinator_client, value, indexes):
    ids = [str(value.id), str(uuid4())]

    response = await coordinator_client.put(
        "/values/order", json={"ids": [ids[index] for index in indexes]}
    )

    assert get_error(response) == (409, "stale_order")
