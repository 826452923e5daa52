"""Storing an upload, and authorizing a download."""

import asyncio
import logging
import os
from collections.abc import Awaitable, Callable
from concurrent.futures import ThreadPoolExecutor
from pathlib import Path
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from kindpatch.auth.actor import Actor
from kindpatch.core.database import Database
from kindpatch.core.errors import ApiError, NotFoundError
from kindpatch.core.idempotency import lock_account
from kindpatch.core.rows import execute_statement
from kindpatch.media.models import MediaFile
from kindpatch.media.permissions import IS_MEDIA_VISIBLE, MEDIA_KEY
from kindpatch.media.processing import import_media_file
from kindpatch.media.storage import DISK_FULL_ERRNOS, create_work_directory, delete_media_files
from kindpatch.media.throttling import claim_upload_quota, require_upload_quota

# Bounds the CPU and the memory that uploads take from other requests.
PROCESSING_EXECUTOR = ThreadPoolExecutor(
    min(4, max(1, (os.cpu_count() or 1) // 2)), "media-processing"
)

SELECT_VISIBLE_CONTENT_TYPE = select(MediaFile.content_type).where(
    MediaFile.key == MEDIA_KEY, IS_MEDIA_VISIBLE
)

FileReceiver = Callable[[Path], Awaitable[None]]

logger = logging.getLogger(__name__)


class StorageFullError(ApiError):
    status_code = 507

    def __init__(self) -> None:
        super().__init__("storage_full", "The school's storage is full. Try again later.")


async def store_upload(media_directory: Path, owner_id: UUID, receive: FileReceiver) -> MediaFile:
    work_directory = await asyncio.to_thread(create_work_directory, media_directory)
    try:
        source_path = Path(work_directory.name, "source")
        await receive(source_path)
        return await asyncio.get_running_loop().run_in_executor(
            PROCESSING_EXECUTOR, import_media_file, media_directory, source_path, owner_id
        )
    finally:
        await asyncio.to_thread(work_directory.cleanup)


async def create_media_file(
    database: Database, media_directory: Path, actor: Actor, receive: FileReceiver
) -> MediaFile:
    """`receive` writes the upload to a path. No connection is held while it or processing runs."""
    async with database.open_read_session() as session:
        await require_upload_quota(session, actor)
    try:
        media_file = await store_upload(media_directory, actor.id, receive)
    except OSError as error:
        if error.errno not in DISK_FULL_ERRNOS:
            raise
        logger.error("No space left in MEDIA_DIRECTORY %s", media_directory)
        raise StorageFullError from error
    try:
        async with database.begin_transaction() as session:
            await claim_upload_quota(session, actor)
            await lock_account(session, actor.id)
            session.add(media_file)
    except ApiError:
        # Only a refusal proves a rollback: a COMMIT whose connection drops can have succeeded.
        # After any other error the files stay, and clean-up deletes them if they have no row.
        await asyncio.to_thread(delete_media_files, media_directory, [media_file.key])
        raise
    return media_file


async def authorize_download(session: AsyncSession, actor: Actor, key: UUID) -> str:
    """Return the content type of the file. A refusal looks the same as an unknown `key`."""
    parameters = actor.get_parameters(media_key=key)
    result = await execute_statement(session, SELECT_VISIBLE_CONTENT_TYPE, parameters)
    # The connection is released before the file is read, because a disk can be slow.
    await session.close()
    content_type: str | None = result.scalar()
    if content_type is None:
        raise NotFoundError("file")
    return content_type
