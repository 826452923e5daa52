"""Checks the services that this process depends on."""

import asyncio
import tempfile
from collections.abc import Awaitable
from pathlib import Path

from sqlalchemy import select
from sqlalchemy.exc import SQLAlchemyError

from kindpatch.core.database import Database
from kindpatch.core.errors import UnavailableError
from kindpatch.realtime.server import RealtimeServer
from kindpatch.settings import Settings

PROBE_TIMEOUT_SECONDS = 3


async def probe_database(database: Database) -> None:
    async with database.read_engine.connect() as connection:
        await connection.execute(select(1))


def probe_media_directory(media_directory: Path) -> None:
    with tempfile.TemporaryFile(dir=media_directory) as probe_file:
        probe_file.write(b"probe")


async def run_probe(probe: Awaitable[None]) -> bool:
    try:
        await asyncio.wait_for(probe, PROBE_TIMEOUT_SECONDS)
    except (SQLAlchemyError, OSError):  # TimeoutError is an OSError.
        return False
    return True


async def require_readiness(
    database: Database, settings: Settings, realtime: RealtimeServer
) -> None:
    results = {
        "database": await run_probe(probe_database(database)),
        "media directory": await run_probe(
            asyncio.to_thread(probe_media_directory, settings.media_directory)
        ),
        "Redis": realtime.receives_access_changes,
    }
    if failed_names := [name for name, is_ready in results.items() if not is_ready]:
        raise UnavailableError("not_ready", f"Unavailable: {', '.join(failed_names)}")
