import asyncio
import json
import signal

from tests.support.sockets import wait_until


async def test_shutdown_finishes_a_request_in_progress(start_server, student_client, school_class):
    server = await start_server()
    body = json.dumps({"classId": str(school_class.id), "text": "Hi"})
    reader, writer = await asyncio.open_connection("127.0.0.1", server.port)
    writer.write(
        f"POST /posts HTTP/1.1\r\nHost: test\r\nContent-Length: {len(body)}\r\n"
        f"Authorization: {student_client.headers['Authorization']}\r\n"
        "Content-Type: application/json\r\nExpect: 100-continue\r\n\r\n".encode()
    )
    await reader.readuntil(b"100 Continue\r\n\r\n")

    server.send_signal(signal.SIGTERM)
    await server.poll_until(lambda: not server.is_ready())
    writer.write(body.encode())

    assert await reader.readline() == b"HTTP/1.1 201 Created\r\n"
    writer.close()


async def test_shutdown_with_an_open_socket_is_clean(start_server, connect_socket, student_client):
    server = await start_server()
    socket = await connect_socket(student_client, url=server.url)

    await server.stop()

    await wait_until(lambda: not socket.client.connected)
    assert "Application shutdown complete" in server.log_path.read_text()
    assert '"level": "error"' not in server.log_path.read_text()
