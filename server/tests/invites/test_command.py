from functools import partial

import pytest


@pytest.fixture
def invite_coordinator(app, run_command):
    return partial(run_command, "invite-coordinator")


async def test_last_line_is_a_coordinators_code(invite_coordinator, anonymous_client):
    result = await invite_coordinator("Grace@school.example")

    body = {"code": result.stdout.splitlines()[-1], "name": "Grace", "password": "new password"}
    response = await anonymous_client.post("/auth/invite/accept", json=body)
    assert response.json()["user"]["role"] == "coordinator"


async def test_invalid_address_is_a_usage_error(invite_coordinator):
    result = await invite_coordinator("grace")

    assert (result.exit_code, result.stdout) == (2, "")


async def test_existing_account_gets_no_code(invite_coordinator, coordinator):
    result = await invite_coordinator(coordinator.email)

    assert (result.exit_code, result.stdout) == (2, "")
