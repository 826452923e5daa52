"""Fixtures for real Socket.IO connections to the application."""

import asyncio
import socket

import pytest
import socketio
import uvicorn


async def wait_until(condition, timeout_seconds=10):
    async with asyncio.timeout(timeout_seconds):
        while not condition():  # noqa: ASYNC110
            await asyncio.sleep(0.01)


class RecordingSocket:
    """A Socket.IO client that records the events that it receives."""

    def __init__(self):
        self.events = []
        self.client = socketio.AsyncClient(reconnection=False)
        self.client.on("*", self.record_event)

    async def record_event(self, name, payload):
        self.events.append((name, payload))

    async def connect(self, server_url, token):
        await self.client.connect(
            server_url, transports=["websocket"], auth={"token": token}, wait_timeout=10
        )

    async def join_class(self, class_id):
        return await self.client.call("class:join", {"classId": str(class_id)})

    async def list_event_names(self):
        """A round trip first flushes every event that the server has already emitted."""
        await self.client.call("class:join", {})
        return [name for name, _ in self.events]


@pytest.fixture(scope="session")
async def server_url(shared_app):
    """The application on a loopback port, without its background jobs."""
    listener = socket.create_server(("127.0.0.1", 0))
    # Without this, each response on a reused connection waits 40 ms for a delayed ACK.
    listener.setsockopt(socket.IPPROTO_TCP, socket.TCP_NODELAY, 1)
    server = uvicorn.Server(uvicorn.Config(shared_app, lifespan="off", log_config=None))
    task = asyncio.create_task(server.serve([listener]))
    await wait_until(lambda: server.started)
    yield f"http://127.0.0.1:{listener.getsockname()[1]}"
    server.should_exit = True
    await task


@pytest.fixture
async def connect_socket(server_url):
    """Return a function that opens a socket as an HTTP client's user and joins `classes`."""
    sockets = []

    async def connect_socket(http_client, *classes, url=server_url):
        recording_socket = RecordingSocket()
        sockets.append(recording_socket)
        token = http_client.headers.get("Authorization", "").removeprefix("Bearer ")
        await recording_socket.connect(url, token)
        for school_class in classes:
            assert await recording_socket.join_class(school_class.id) == {"ok": True}
        return recording_socket

    yield connect_socket
    for recording_socket in sockets:
        await recording_socket.client.disconnect()


@pytest.fixture
async def student_socket(connect_socket, student_client, school_class):
    return await connect_socket(student_client, school_class)
