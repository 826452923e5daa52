import json

import psycopg
import pytest
from aiohttp import ClientSession, WSServerHandshakeError

from tests.support.factory import PASSWORD
from tests.support.processes import ServerProcess, create_environment

SECRET = "K7QM-2XPD-9RTW"


@pytest.fixture(scope="module")
async def server(settings, tmp_path_factory):
    server = ServerProcess(tmp_path_factory.mktemp("log"), create_environment(settings))
    await server.start()
    yield server
    await server.stop()


@pytest.fixture
def failing_posts_table(app, settings):
    """Make each insert fail with an error that quotes the post's text."""
    with psycopg.connect(settings.database_url, autocommit=True) as connection:
        connection.execute("ALTER TABLE posts ADD CONSTRAINT fails CHECK (text::integer > 0)")
        yield
        connection.execute("ALTER TABLE posts DROP CONSTRAINT fails")


async def read_request_lines(server, response, expected_count=1):
    """Wait for the lines of the request behind `response`. A line that is not JSON raises."""

    def list_lines():
        lines = map(json.loads, server.log_path.read_text().splitlines())
        return [line for line in lines if line.get("requestId") == response.headers["X-Request-ID"]]

    await server.poll_until(lambda: len(list_lines()) >= expected_count)
    return list_lines()


async def test_request_is_logged_by_its_route_template(app, server):
    response = await server.create_client().get(f"/invite/{SECRET}", params={"query": SECRET})

    [line] = await read_request_lines(server, response)
    assert (line["method"], line["route"], line["status"]) == ("GET", "/invite/{code}", 404)
    assert SECRET not in server.log_path.read_text()


async def test_unknown_path_is_not_logged(server):
    response = await server.create_client().get(f"/unknown/{SECRET}")

    [line] = await read_request_lines(server, response)
    assert line["route"] is None
    assert SECRET not in server.log_path.read_text()


async def test_sign_in_logs_no_credentials(server, student):
    credentials = {"email": student.email, "password": PASSWORD}

    response = await server.create_client().post("/auth/login", json=credentials)

    await read_request_lines(server, response)
    secrets = [student.email, PASSWORD, response.json()["accessToken"]]
    assert [secret for secret in secrets if secret in server.log_path.read_text()] == []


@pytest.mark.usefixtures("failing_posts_table")
async def test_database_error_is_logged_without_its_text(server, student_client, school_class):
    body = {"classId": str(school_class.id), "text": SECRET}

    response = await server.create_client(student_client).post("/posts", json=body)

    request_line, error_line = await read_request_lines(server, response, expected_count=2)
    assert request_line["status"] == 500
    assert error_line["exception"][0]["type"] == "sqlalchemy.exc.DataError"
    assert SECRET not in server.log_path.read_text()


@pytest.mark.parametrize("path", [f"/{SECRET}", f"/socket.io/?transport=websocket&sid={SECRET}"])
async def test_websocket_url_is_not_logged(server, path):
    async with ClientSession() as session:
        with pytest.raises(WSServerHandshakeError):
            await session.ws_connect(server.url + path)

    # The handshake's lines precede those of a later request.
    await read_request_lines(server, await server.create_client().get("/unknown"))

    assert SECRET not in server.log_path.read_text()
