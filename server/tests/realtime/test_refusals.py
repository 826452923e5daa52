from unittest.mock import AsyncMock

import pytest
from aiohttp import ClientSession, WSServerHandshakeError
from sqlalchemy import exc as database_errors

from kindpatch.realtime import server
from tests.support.responses import get_error
from tests.support.sockets import wait_until


@pytest.mark.parametrize("path", ["/unknown", "/health", "/socket.io/other", "/socket.io/"])
async def test_websocket_without_a_socket_io_handshake_is_403(server_url, path):
    async with ClientSession() as session:
        with pytest.raises(WSServerHandshakeError) as error:
            await session.ws_connect(server_url + path)

    assert error.value.status == 403


@pytest.mark.parametrize("method", ["GET", "POST"])
async def test_polling_transport_is_404_in_the_error_format(anonymous_client, method):
    response = await anonymous_client.request(method, "/socket.io/?EIO=4&transport=polling")

    assert get_error(response) == (404, "not_found")


async def test_socket_is_dropped_when_its_access_cannot_be_checked(
    connect_socket, student_client, app, monkeypatch
):
    socket = await connect_socket(student_client)
    monkeypatch.setattr(server, "load_actor", AsyncMock(side_effect=database_errors.TimeoutError))

    await app.state.realtime.revalidate_sockets()

    await wait_until(lambda: not socket.client.connected)


async def test_handshake_during_a_database_outage_closes_the_transport(server_url, monkeypatch):
    failure = AsyncMock(side_effect=database_errors.TimeoutError)
    monkeypatch.setattr(server, "authenticate_token", failure)
    url = f"{server_url}/socket.io/?EIO=4&transport=websocket"

    async with ClientSession() as session, session.ws_connect(url) as websocket:
        await websocket.receive_str()
        await websocket.send_str('40{"token": "any"}')

        # "1" is Engine.IO's close packet. A refusal ("44") would stop the client's retries.
        assert await websocket.receive_str() == "1"
