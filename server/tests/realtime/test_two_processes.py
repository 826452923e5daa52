import asyncio
import signal

import pytest

from kindpatch.core.models import get_current_time
from kindpatch.notifications.models import Notification
from kindpatch.realtime.redis_manager import TIMEOUT_SECONDS
from tests.support.processes import RedisProcess, ServerProcess, create_environment
from tests.support.sockets import wait_until


@pytest.fixture(scope="module")
async def redis(tmp_path_factory):
    redis = RedisProcess(tmp_path_factory.mktemp("redis"))
    await redis.start()
    yield redis
    await redis.stop()


@pytest.fixture(scope="module")
async def servers(redis, settings):
    environment = create_environment(settings, REDIS_URL=redis.url)
    servers = [ServerProcess(redis.directory, environment) for _ in range(2)]
    try:
        await asyncio.gather(*(server.start() for server in servers))
        yield servers
    finally:
        await asyncio.gather(*(server.stop() for server in servers))


@pytest.fixture
def api_server(servers):
    return servers[0]


@pytest.fixture
def socket_server(servers):
    return servers[1]


@pytest.fixture
async def student_socket(connect_socket, student_client, school_class, socket_server):
    return await connect_socket(student_client, school_class, url=socket_server.url)


@pytest.fixture
async def classmate_socket(connect_socket, classmate_client, school_class, socket_server):
    return await connect_socket(classmate_client, school_class, url=socket_server.url)


@pytest.fixture
def create_post(teacher_client, school_class):
    async def create_post(server):
        body = {"classId": str(school_class.id), "text": "Hello"}
        return await server.create_client(teacher_client).post("/posts", json=body)

    return create_post


@pytest.fixture
def remove_student(api_server, coordinator_client, school_class, student):
    async def remove_student():
        client = api_server.create_client(coordinator_client)
        (await client.delete(f"/classes/{school_class.id}/members/{student.id}")).raise_for_status()

    return remove_student


async def restart_redis(redis, servers):
    if not redis.is_ready():
        await redis.start()
    for server in servers:
        await server.poll_until(server.is_ready)


@pytest.fixture
async def redis_outage(redis, servers):
    await redis.stop()
    for server in servers:
        await server.poll_until(lambda server=server: not server.is_ready())
    yield
    await restart_redis(redis, servers)


async def wait_for_event(socket, expected_name):
    await wait_until(lambda: any(name == expected_name for name, _ in socket.events), 30)


async def test_event_reaches_a_socket_on_the_other_process(student_socket, create_post, api_server):
    post = (await create_post(api_server)).json()

    await wait_for_event(student_socket, "post:new")

    assert student_socket.events == [
        ("post:new", {"classId": post["classId"], "postId": post["id"]})
    ]


async def test_removal_stops_the_events_of_a_socket_on_the_other_process(
    student_socket, classmate_socket, remove_student, create_post, api_server
):
    await remove_student()
    await create_post(api_server)

    await wait_for_event(classmate_socket, "post:new")
    assert "post:new" not in await student_socket.list_event_names()


async def test_sign_out_disconnects_a_socket_on_the_other_process(
    student_socket, student_client, api_server
):
    await api_server.create_client(student_client).post("/auth/logout")

    await wait_until(lambda: not student_socket.client.connected)


async def test_release_is_notified_once(student_socket, factory, release, create_post, servers):
    await factory.save_record(release, opens_at=get_current_time(), notified_at=None)

    await wait_for_event(student_socket, "mission:released")
    for server in servers:
        await create_post(server)
    await wait_until(lambda: [name for name, _ in student_socket.events].count("post:new") == 2)

    assert (await student_socket.list_event_names()).count("mission:released") == 1
    assert len(await factory.list_records(Notification)) == 1


@pytest.mark.usefixtures("redis_outage")
async def test_readiness_names_a_stopped_redis(api_server):
    response = await api_server.create_client().get("/health/ready")

    assert (response.status_code, response.json()["message"]) == (503, "Unavailable: Redis")


@pytest.mark.usefixtures("redis_outage")
async def test_removal_stops_the_events_of_a_socket_while_redis_is_down(
    student_socket, classmate_socket, remove_student, create_post, socket_server
):
    await remove_student()
    await create_post(socket_server)

    assert "post:new" in await classmate_socket.list_event_names()
    assert "post:new" not in await student_socket.list_event_names()


async def test_removal_during_an_outage_holds_after_redis_returns(
    student_socket, classmate_socket, redis_outage, redis, servers, remove_student, create_post
):
    await remove_student()

    await restart_redis(redis, servers)
    await create_post(servers[0])

    await wait_for_event(classmate_socket, "post:new")
    assert "post:new" not in await student_socket.list_event_names()


async def test_write_does_not_wait_for_an_unresponsive_redis(redis, create_post, api_server):
    redis.send_signal(signal.SIGSTOP)
    try:
        response = await asyncio.wait_for(create_post(api_server), TIMEOUT_SECONDS - 1)
    finally:
        redis.send_signal(signal.SIGCONT)

    assert response.status_code == 201


async def test_several_workers_start_with_redis(start_server, redis):
    server = await start_server("--workers=2", REDIS_URL=redis.url)

    await server.poll_until(lambda: server.log_path.read_text().count("Subscribed to Redis") == 2)
