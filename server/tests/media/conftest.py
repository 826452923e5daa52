from uuid import UUID

import pytest

from tests.media.samples import upload_file


@pytest.fixture
async def key(student_client):
    """The key of a photo that the student uploaded and has not attached."""
    return UUID((await upload_file(student_client)).json()["mediaKey"])
