import pytest
import socketio

from kindpatch.auth.models import AuthSession
from tests.support.sockets import RecordingSocket, wait_until
from tests.support.times import get_relative_time


async def test_socket_without_a_token_is_refused(connect_socket, anonymous_client):
    with pytest.raises(socketio.exceptions.ConnectionError):
        await connect_socket(anonymous_client)


async def test_token_can_be_in_the_authorization_header(server_url, student_client, school_class):
    socket = RecordingSocket()
    headers = {"Authorization": student_client.headers["Authorization"]}
    await socket.client.connect(server_url, headers, transports=["websocket"], wait_timeout=10)

    acknowledgement = await socket.join_class(school_class.id)
    await socket.client.disconnect()

    assert acknowledgement == {"ok": True}


async def test_outsider_cannot_join_a_class(connect_socket, outsider_client, school_class):
    socket = await connect_socket(outsider_client)

    assert await socket.join_class(school_class.id) == {"ok": False}


async def test_sign_out_disconnects_the_socket(connect_socket, student_client):
    socket = await connect_socket(student_client)

    await student_client.post("/auth/logout")

    await wait_until(lambda: not socket.client.connected)


async def test_revalidation_disconnects_the_socket_of_an_expired_session(
    connect_socket, student_client, app, factory
):
    socket = await connect_socket(student_client)
    [auth_session] = await factory.list_records(AuthSession)
    await factory.save_record(auth_session, expires_at=get_relative_time(seconds=-1))

    await app.state.realtime.revalidate_sockets()

    await wait_until(lambda: not socket.client.connected)
