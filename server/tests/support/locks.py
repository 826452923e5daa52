"""Orders a request against an open transaction, without a fixed delay."""

import asyncio

from sqlalchemy import text

COUNT_BLOCKED_CONNECTIONS = text(
    "SELECT count(*) FROM pg_stat_activity"
    " WHERE datname = current_database() AND wait_event_type = 'Lock'"
)


async def start_blocked_request(database, request):
    """Start `request`, and return its task once it waits for a database lock."""
    task = asyncio.create_task(request)
    async with asyncio.timeout(10), database.read_engine.connect() as connection:
        while not await connection.scalar(COUNT_BLOCKED_CONNECTIONS):
            assert not task.done(), "The request finished without waiting for a lock"
    return task
