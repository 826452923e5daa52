from contextlib import suppress
from unittest.mock import AsyncMock

from kindpatch.core.events import get_class_room, queue_event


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


async def test_event_of_a_rolled_back_transaction_is_not_emitted(
    connect_socket, student_client, school_class, database
):
    socket = await connect_socket(student_client, school_class)

    with suppress(RuntimeError):
        async with database.begin_transaction() as session:
            queue_event(session, "post:new", [get_class_room(school_class.id)], {})
            raise RuntimeError

    assert await socket.list_event_names() == []


async def test_failed_emit_does_not_fail_the_write(app, student_client, school_class, monkeypatch):
    monkeypatch.setattr(app.state.realtime.socket_server, "emit", AsyncMock(side_effect=OSError))
    body = {"classId": str(school_class.id), "text": "Hello"}

    assert (await student_client.post("/posts", json=body)).status_code == 201
