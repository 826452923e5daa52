import asyncio

import pytest
from typer.testing import CliRunner

from kindpatch.cli import cli


@pytest.fixture
def invite_coordinator(app, settings):
    environment = {
        "DATABASE_URL": settings.database_url,
        "JWT_SECRET": settings.jwt_secret.get_secret_value(),
        "MEDIA_DIRECTORY": str(settings.media_directory),
    }

    def invoke(email):
        arguments = ["invite-coordinator", email]
        return asyncio.to_thread(CliRunner().invoke, cli, arguments, env=environment)

    return invoke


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
