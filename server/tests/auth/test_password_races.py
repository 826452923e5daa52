import pytest

from kindpatch.auth import recovery, service
from kindpatch.auth.passwords import verify_password
from tests.support.factory import PASSWORD
from tests.support.sign_in import (
    accept_reset_code,
    sign_in,
)


@pytest.fixture
def reset_during_verification(anonymous_client, code, monkeypatch):
    """Complete a reset after a request has verified the old password, and before it commits."""

    async def verify_then_reset(password, password_hash):
        is_valid = await verify_password(password, password_hash)
        assert (await accept_reset_code(anonymous_client, code)).status_code == 200
        return is_valid

    monkeypatch.setattr(service, "verify_password", verify_then_reset)
    monkeypatch.setattr(recovery, "verify_password", verify_then_reset)


@pytest.mark.usefixtures("reset_during_verification")
async def test_sign_in_that_races_a_reset_gets_no_session(anonymous_client, student):
    assert (await sign_in(anonymous_client, student.email)).status_code == 401


@pytest.mark.usefixtures("reset_during_verification")
async def test_password_change_that_races_a_reset_is_refused(student_client):
    body = {"currentPassword": PASSWORD, "newPassword": "another password"}

    assert (await student_client.post("/me/password", json=body)).status_code == 422
