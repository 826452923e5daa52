import pytest

from tests.support.times import get_relative_time


@pytest.fixture
async def scheduled_release(factory, release):
    return await factory.save_record(release, opens_at=get_relative_time(days=1), notified_at=None)
