"""Fixtures that run the `kindpatch` command on the test database."""

import asyncio

import pytest
from typer.testing import CliRunner

from kindpatch.cli import cli
from tests.support.databases import create_temporary_database
from tests.support.processes import ServerProcess, create_environment


@pytest.fixture
def empty_database_url():
    with create_temporary_database() as database_url:
        yield database_url


@pytest.fixture
def run_command(settings):
    """Return a function that runs `kindpatch` in this process, with overridden settings."""

    async def run_command(*arguments, **overrides):
        environment = create_environment(settings, **overrides)
        return await asyncio.to_thread(
            CliRunner().invoke, cli, list(map(str, arguments)), env=environment
        )

    return run_command


@pytest.fixture
async def start_server(app, settings, tmp_path):
    """Return a function that starts `kindpatch serve`, with overridden settings."""
    servers = []

    async def start_server(*arguments, **overrides):
        server = ServerProcess(tmp_path, create_environment(settings, **overrides), *arguments)
        servers.append(server)
        await server.start()
        return server

    yield start_server
    for server in servers:
        await server.stop()
