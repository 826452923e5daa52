import pytest

from tests.support.missions import post_review


@pytest.fixture
async def other_value(factory):
    return await factory.create_value(name="Courage")


@pytest.fixture
async def approved_submission(teacher_client, submission):
    (await post_review(teacher_client, submission.id)).raise_for_status()
