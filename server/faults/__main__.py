"""Injects faults under write load, then checks that no acknowledged write is lost or repeated.

It starts its own PostgreSQL, Redis and two servers on loopback. It needs root on Linux, to mount
a small media file system.
"""

import asyncio
import os
import secrets
import signal
import sys
import tempfile
import time
from collections.abc import Awaitable
from contextlib import AsyncExitStack
from pathlib import Path

import httpx
from pydantic import SecretStr

from faults.load import WriteLoad, create_school
from faults.services import PostgresProcess, fill_file_system, mount_media_directory
from faults.verification import count_defects
from kindpatch.auth.passwords import PASSWORD_CONTEXT
from kindpatch.core.database import Database
from kindpatch.migrations.runner import apply_migrations
from kindpatch.settings import Settings
from tests.support.processes import RedisProcess, ServerProcess, create_environment

KILL_COUNT = 20
WRITES_PER_PHASE = 10
TOTAL_TIMEOUT_SECONDS = 900
# Equal to the app's request timeout.
REQUEST_TIMEOUT_SECONDS = 15


async def wait_for_recovery(load: WriteLoad, servers: list[ServerProcess]) -> float:
    """Return the seconds until both servers are ready and each kind of write succeeds."""
    start_time = time.monotonic()
    for server in servers:
        await server.poll_until(server.is_ready)
    await load.wait_for_writes(1)
    recovery_seconds = time.monotonic() - start_time
    await load.wait_for_writes(WRITES_PER_PHASE)
    return recovery_seconds


async def kill_servers(load: WriteLoad, servers: list[ServerProcess]) -> None:
    for index in range(KILL_COUNT):
        await load.wait_for_writes(WRITES_PER_PHASE)
        server = servers[index % len(servers)]
        await server.stop(signal.SIGKILL)
        await server.start()


async def restart_postgres(postgres: PostgresProcess, shutdown_signal: signal.Signals) -> None:
    await postgres.stop(shutdown_signal)
    await postgres.start()


async def stop_redis(load: WriteLoad, redis: RedisProcess) -> None:
    await redis.stop(signal.SIGKILL)
    await load.wait_for_writes(5 * WRITES_PER_PHASE)
    await redis.start()


async def fill_media_directory(load: WriteLoad, media_directory: Path) -> None:
    with fill_file_system(media_directory):
        while load.retry_counts["507"] < WRITES_PER_PHASE:
            await load.wait_for_writes(WRITES_PER_PHASE, ["post", "comment", "approval"])


async def inject_faults(
    load: WriteLoad,
    servers: list[ServerProcess],
    postgres: PostgresProcess,
    redis: RedisProcess,
    media_directory: Path,
) -> None:
    """Run the writers through each fault in turn, and print each recovery time."""

    async def inject_fault(name: str, fault: Awaitable[None]) -> None:
        await fault
        print(f"{name}: resumed in {await wait_for_recovery(load, servers):.1f} s", flush=True)

    async with asyncio.TaskGroup() as task_group:
        load.start_writers(task_group)
        await inject_fault(f"{KILL_COUNT} server kills", kill_servers(load, servers))
        await inject_fault("PostgreSQL restart", restart_postgres(postgres, signal.SIGINT))
        await inject_fault("PostgreSQL crash", restart_postgres(postgres, signal.SIGQUIT))
        await inject_fault("Redis outage", stop_redis(load, redis))
        await inject_fault("Full disk", fill_media_directory(load, media_directory))
        load.is_running = False


async def run_scenario(directory: Path, stack: AsyncExitStack) -> dict[str, int]:
    postgres, redis = PostgresProcess(directory), RedisProcess(directory)
    stack.push_async_callback(postgres.stop, signal.SIGINT)
    stack.push_async_callback(redis.stop)
    await asyncio.gather(postgres.start(), redis.start())
    settings = Settings(
        database_url=postgres.url,
        jwt_secret=SecretStr(secrets.token_hex(32)),
        media_directory=directory / "media",
        redis_url=redis.url,
        smtp_url=None,
    )
    stack.enter_context(mount_media_directory(settings.media_directory))
    apply_migrations(postgres.url)
    database = Database(postgres.url)
    school = await create_school(database, settings)
    await database.close()

    servers = [ServerProcess(directory, create_environment(settings)) for _ in range(2)]
    for server in servers:
        stack.push_async_callback(server.stop)
        await server.start()
    client = await stack.enter_async_context(httpx.AsyncClient(timeout=REQUEST_TIMEOUT_SECONDS))
    load = WriteLoad(client, [server.url for server in servers], school)

    await inject_faults(load, servers, postgres, redis, settings.media_directory)

    print("Acknowledged:", {kind: len(texts) for kind, texts in load.acknowledged_texts.items()})
    print("Retries:", dict(load.retry_counts))
    return count_defects(settings, load.acknowledged_texts)


async def run_fault_test() -> bool:
    async with AsyncExitStack() as stack, asyncio.timeout(TOTAL_TIMEOUT_SECONDS):
        directory = Path(stack.enter_context(tempfile.TemporaryDirectory(prefix="kindpatch-")))
        # PostgreSQL's user needs search permission on the parent of its data directory.
        await asyncio.to_thread(directory.chmod, 0o711)
        defect_counts = await run_scenario(directory, stack)
    print("Defects:", defect_counts)
    return not any(defect_counts.values())


if __name__ == "__main__":
    if sys.platform != "linux" or os.geteuid() != 0:
        sys.exit("The fault script mounts a small file system, so it needs root on Linux.")
    PASSWORD_CONTEXT.update(bcrypt_sha256__rounds=4)
    sys.exit(0 if asyncio.run(run_fault_test()) else 1)
