import pytest

from tests.support.sign_in import (
    issue_reset_code,
)


@pytest.fixture
async def code(teacher_client, student):
    """A reset code that `teacher` issued for `student`."""
    return await issue_reset_code(teacher_client, student)
