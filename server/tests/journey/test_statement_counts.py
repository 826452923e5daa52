import pytest


@pytest.mark.parametrize("path", ["/values", "/missions", "/patches"])
async def test_list_takes_two_statements(coordinator_client, factory, count_statements, path):
    for _ in range(3):
        value = await factory.create_value()
        await factory.create_mission(value)
        await factory.create_patch(value)

    assert await count_statements(coordinator_client.get(path)) == 2
