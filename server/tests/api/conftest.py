import pytest

from tests.api.scenario import create_scenario


@pytest.fixture(scope="session")
async def recorded_scenario(shared_app):
    return await create_scenario(shared_app)


@pytest.fixture
async def scenario(recorded_scenario):
    await recorded_scenario.restore_records()
    return recorded_scenario
