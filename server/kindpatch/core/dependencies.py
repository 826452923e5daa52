"""FastAPI dependencies for settings and database access."""

from collections.abc import AsyncIterator
from typing import Annotated

from fastapi import Depends, Request
from sqlalchemy.ext.asyncio import AsyncSession

from kindpatch.core.database import Database
from kindpatch.settings import Settings


async def get_settings(request: Request) -> Settings:
    settings: Settings = request.app.state.settings
    return settings


async def get_database(request: Request) -> Database:
    database: Database = request.app.state.database
    return database


async def open_session(request: Request) -> AsyncIterator[AsyncSession]:
    """Yield a read session for GET and HEAD, and one transaction for any other method."""
    database = await get_database(request)
    is_read = request.method in ("GET", "HEAD")
    async with database.open_read_session() if is_read else database.begin_transaction() as session:
        yield session


AppSettings = Annotated[Settings, Depends(get_settings)]
AppDatabase = Annotated[Database, Depends(get_database)]
# The function scope commits before the response starts, so a failed commit is never a 200.
Session = Annotated[AsyncSession, Depends(open_session, scope="function")]
