"""Deletes files that no record refers to."""

import asyncio
import shutil
from datetime import UTC, datetime, timedelta
from pathlib import Path
from uuid import UUID

from sqlalchemy import ARRAY, ColumnElement, Uuid, any_, delete, func, literal, select
from sqlalchemy.ext.asyncio import AsyncSession

from kindpatch.core.database import Database
from kindpatch.core.models import get_current_time
from kindpatch.media.models import MediaFile
from kindpatch.media.permissions import IS_UNREFERENCED
from kindpatch.media.storage import (
    delete_media_files,
    get_temporary_directory,
    list_shard_directories,
    list_stored_files,
)
from kindpatch.users.models import User

RETENTION_PERIOD = timedelta(hours=24)


def has_key_in(keys: list[UUID]) -> ColumnElement[bool]:
    return MediaFile.key == any_(literal(keys, ARRAY(Uuid)))


async def delete_unreferenced_rows(
    session: AsyncSession, condition: ColumnElement[bool]
) -> list[UUID]:
    """Return the deleted keys. Pass them to `delete_media_files` after the commit."""
    # A row is locked while a request attaches it, or while another process deletes it.
    locked_keys = await session.scalars(
        select(MediaFile.key).where(condition, IS_UNREFERENCED).with_for_update(skip_locked=True)
    )
    # The second check sees an attachment that committed between the first one and the lock.
    deleted_keys = await session.scalars(
        delete(MediaFile)
        .where(has_key_in(list(locked_keys)), IS_UNREFERENCED)
        .returning(MediaFile.key)
        .execution_options(synchronize_session=False)
    )
    return list(deleted_keys)


def is_modified_between(path: Path, start: datetime, end: datetime) -> bool:
    try:
        return start <= datetime.fromtimestamp(path.stat().st_mtime, UTC) < end
    except FileNotFoundError:
        return False


def delete_stale_work_directories(media_directory: Path, cutoff: datetime) -> None:
    for path in get_temporary_directory(media_directory).glob("*"):
        if is_modified_between(path, datetime.min.replace(tzinfo=UTC), cutoff):
            # Another process may be deleting the same directory.
            shutil.rmtree(path, ignore_errors=True)


def delete_files_modified_between(paths: list[Path], start: datetime, end: datetime) -> None:
    for path in paths:
        if is_modified_between(path, start, end):
            path.unlink(missing_ok=True)


async def delete_files_without_row(
    database: Database, media_directory: Path, cutoff: datetime
) -> None:
    """Delete what a crash left between writing a file and committing its row, or the reverse.

    Files older than the first account are kept: they belong to a database that has not been
    restored yet, or `DATABASE_URL` names the wrong one.
    """
    async with database.read_engine.connect() as connection:
        first_account_time = await connection.scalar(select(func.min(User.created_at)))
    if first_account_time is None:
        return
    for shard_directory in await asyncio.to_thread(list_shard_directories, media_directory):
        keys_by_path = await asyncio.to_thread(list_stored_files, shard_directory)
        statement = select(MediaFile.key).where(has_key_in(list(set(keys_by_path.values()))))
        async with database.read_engine.connect() as connection:
            known_keys = set(await connection.scalars(statement))
        paths = [path for path, key in keys_by_path.items() if key not in known_keys]
        await asyncio.to_thread(delete_files_modified_between, paths, first_account_time, cutoff)


async def delete_expired_media(database: Database, media_directory: Path) -> None:
    cutoff = get_current_time() - RETENTION_PERIOD
    async with database.begin_transaction() as session:
        keys = await delete_unreferenced_rows(session, MediaFile.created_at < cutoff)
    await asyncio.to_thread(delete_media_files, media_directory, keys)
    await delete_files_without_row(database, media_directory, cutoff)
    await asyncio.to_thread(delete_stale_work_directories, media_directory, cutoff)
