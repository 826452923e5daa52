import pytest
import socketio

from kindpatch.core.events import get_class_room, queue_event
from tests.support.sockets import wait_until


async def test_socket_without_a_token_is_refused(connect_socket, anonymous_client):
    with pytest.raises(socketio.exceptions.ConnectionError):
        await connect_socket(anonymous_client)


async def test_outsider_cannot_join_a_class(connect_socket, outsider_client, school_class):
    socket = await connect_socket(outsider_client)

    assert await socket.join_class(school_class.id) == {"ok": False}


async def test_sign_out_disconnects_the_socket(connect_socket, student_client):
    socket = await connect_socket(student_client)

    await student_client.post("/auth/logout")

    await wait_until(lambda: not socket.client.connected)


async def test_event_is_emitted_after_commit(
    connect_socket, student_client, school_class, database
):
    socket = await connect_socket(student_client, school_class)

    async with database.begin_transaction() as session:
        queue_event(session, "post:new", [get_class_room(school_class.id)], {})
        assert await socket.list_event_names() == []

    assert await socket.list_event_names() == ["post:new"]


async def test_event_without_rooms_reaches_nobody(connect_socket, student_client, database):
    socket = await connect_socket(student_client)

    async with database.begin_transaction() as session:
        queue_event(session, "submission:new", [], {})

    assert await socket.list_event_names() == []
