"""FastAPI dependencies for settings and database access."""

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


async def get_session(request: Request) -> AsyncSession:
    """`SessionRoute` opens and closes the session."""
    session: AsyncSession = request.state.session
    return session


AppSettings = Annotated[Settings, Depends(get_settings)]
AppDatabase = Annotated[Database, Depends(get_database)]
Session = Annotated[AsyncSession, Depends(get_session)]
