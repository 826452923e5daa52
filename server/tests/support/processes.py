"""Real `kindpatch` and `redis-server` processes on free loopback ports."""

import asyncio
import os
import signal
import socket
import subprocess
import sys
from collections.abc import Callable, Mapping, Sequence
from contextlib import suppress
from pathlib import Path

import httpx

from kindpatch.settings import Settings

KINDPATCH_COMMAND = (sys.executable, "-m", "kindpatch")
PROCESS_TIMEOUT_SECONDS = 90
POLL_INTERVAL_SECONDS = 0.05


def find_free_port() -> int:
    with socket.create_server(("127.0.0.1", 0)) as listener:
        port: int = listener.getsockname()[1]
        return port


def create_environment(settings: Settings, **overrides: str) -> dict[str, str]:
    return {
        **os.environ,
        "DATABASE_URL": settings.database_url,
        "JWT_SECRET": settings.jwt_secret.get_secret_value(),
        "MEDIA_DIRECTORY": str(settings.media_directory),
        "REDIS_URL": settings.redis_url or "",
        "SMTP_URL": "",
        **overrides,
    }


class ChildProcess:
    """A restartable process that listens on `port` and appends its output to `log_path`."""

    def __init__(
        self,
        command: Sequence[str | Path],
        port: int,
        directory: Path,
        environment: Mapping[str, str] | None = None,
    ) -> None:
        self.command = command
        self.port = port
        self.directory = directory
        self.environment = environment
        self.log_path = directory / f"{port}.log"
        self.process: subprocess.Popen[bytes] | None = None

    def is_ready(self) -> bool:
        with suppress(OSError), socket.create_connection(("127.0.0.1", self.port)):
            return True
        return False

    def spawn_process(self) -> subprocess.Popen[bytes]:
        with self.log_path.open("ab") as log_file:
            return subprocess.Popen(
                self.command,
                cwd=self.directory,
                env=self.environment,
                stdout=log_file,
                stderr=log_file,
            )

    async def poll_until(self, condition: Callable[[], bool]) -> None:
        async with asyncio.timeout(PROCESS_TIMEOUT_SECONDS):
            while not await asyncio.to_thread(condition):
                if self.process is None or self.process.poll() is not None:
                    raise RuntimeError(f"{self.command} exited: {self.log_path.read_text()}")
                await asyncio.sleep(POLL_INTERVAL_SECONDS)

    async def start(self) -> None:
        self.process = self.spawn_process()
        await self.poll_until(self.is_ready)

    def send_signal(self, signal_number: int) -> None:
        if self.process:
            self.process.send_signal(signal_number)

    async def stop(self, signal_number: int = signal.SIGTERM) -> None:
        self.send_signal(signal_number)
        if self.process:
            await asyncio.to_thread(self.process.wait, PROCESS_TIMEOUT_SECONDS)


class RedisProcess(ChildProcess):
    def __init__(self, directory: Path) -> None:
        port = find_free_port()
        command = ["redis-server", "--bind", "127.0.0.1", "--port", str(port), "--save", ""]
        super().__init__(command, port, directory)
        self.url = f"redis://127.0.0.1:{port}"


class ServerProcess(ChildProcess):
    def __init__(
        self,
        directory: Path,
        environment: Mapping[str, str],
        *arguments: str,
        program: Sequence[str | Path] = KINDPATCH_COMMAND,
    ) -> None:
        port = find_free_port()
        command = [*program, "serve", f"--port={port}", *arguments]
        super().__init__(command, port, directory, environment)
        self.url = f"http://127.0.0.1:{port}"

    def is_ready(self) -> bool:
        with suppress(httpx.TransportError):
            return httpx.get(f"{self.url}/health/ready").is_success
        return False

    def create_client(self, client: httpx.AsyncClient | None = None) -> httpx.AsyncClient:
        """Return a client of this process, signed in as the user of `client`."""
        headers = {"Authorization": client.headers["Authorization"]} if client else {}
        return httpx.AsyncClient(base_url=self.url, headers=headers, timeout=30)
