import errno
import os

import av
import pytest
from sqlalchemy.exc import OperationalError
from sqlalchemy.ext.asyncio import AsyncSession

from kindpatch.media import videos
from kindpatch.media.models import MediaFile
from kindpatch.media.storage import get_media_path
from tests.media.samples import (
    encode_video,
    list_files,
    upload_file,
)
from tests.support.responses import get_error


async def test_file_is_kept_when_the_reply_to_commit_is_lost(
    student_client, factory, media_directory, monkeypatch
):
    commit = AsyncSession.commit

    async def commit_and_lose_connection(session):
        await commit(session)
        raise OperationalError("COMMIT", None, ConnectionResetError())

    monkeypatch.setattr(AsyncSession, "commit", commit_and_lose_connection)

    response = await upload_file(student_client)

    [media_file] = await factory.list_records(MediaFile)
    assert response.status_code == 503
    assert get_media_path(media_directory, media_file.key).exists()


@pytest.mark.parametrize("successful_flush_count", range(4))
async def test_full_disk_stores_nothing(
    student_client, factory, media_directory, monkeypatch, successful_flush_count
):
    flushed_descriptors = []

    def flush_until_full(descriptor):
        if len(flushed_descriptors) == successful_flush_count:
            raise OSError(errno.ENOSPC, "No space left on device")
        flushed_descriptors.append(descriptor)

    monkeypatch.setattr(os, "fsync", flush_until_full)

    response = await upload_file(student_client)

    assert get_error(response) == (507, "storage_full")
    assert list_files(media_directory) == await factory.list_records(MediaFile) == []


async def test_full_disk_is_not_reported_as_a_corrupt_video(student_client, monkeypatch):
    def raise_disk_full(*_):
        av.error.err_check(-errno.ENOSPC)

    monkeypatch.setattr(videos, "remux_video", raise_disk_full)

    assert (await upload_file(student_client, encode_video())).status_code == 507
