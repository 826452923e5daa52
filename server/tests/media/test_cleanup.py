import asyncio
import os
from uuid import uuid4

import pytest
from sqlalchemy import inspect, update

from kindpatch.auth.actor import Actor
from kindpatch.media.attachments import get_attachable_media
from kindpatch.media.cleanup import delete_expired_media
from kindpatch.media.models import MediaFile
from kindpatch.media.permissions import REFERRING_COLUMNS
from kindpatch.media.storage import get_media_path, get_temporary_directory
from tests.media.samples import list_files
from tests.support.times import get_relative_time


def set_file_age(path, age_hours):
    timestamp = (get_relative_time(hours=-age_hours)).timestamp()
    os.utime(path, (timestamp, timestamp))


def create_file(path, age_hours):
    path.parent.mkdir(parents=True, exist_ok=True)
    path.touch()
    set_file_age(path, age_hours)
    set_file_age(path.parent, age_hours)
    return path


@pytest.fixture
async def student(factory, school_class):
    created_at = get_relative_time(hours=-100)
    return await factory.create_user("student", school_class, created_at=created_at)


@pytest.fixture
async def expired_key(database, media_directory, key):
    async with database.begin_transaction() as session:
        created_at = get_relative_time(hours=-25)
        await session.execute(update(MediaFile).values(created_at=created_at))
    for path in list_files(media_directory):
        set_file_age(path, 25)
    return key


@pytest.mark.usefixtures("expired_key")
async def test_parallel_jobs_delete_an_expired_upload(database, media_directory, factory):
    await asyncio.gather(*(delete_expired_media(database, media_directory) for _ in range(3)))

    assert await factory.list_records(MediaFile) == list_files(media_directory) == []


@pytest.mark.usefixtures("key")
async def test_recent_upload_is_kept(database, media_directory):
    await delete_expired_media(database, media_directory)

    assert len(list_files(media_directory)) == 2


async def test_attached_file_is_kept(database, media_directory, factory, student, expired_key):
    await factory.save_record(student, photo_key=expired_key)

    await delete_expired_media(database, media_directory)

    assert len(list_files(media_directory)) == 2


async def test_file_being_attached_is_kept(database, media_directory, student, expired_key):
    async with database.begin_transaction() as session:
        await get_attachable_media(session, Actor(student.id, uuid4(), "student", {}), expired_key)

        await delete_expired_media(database, media_directory)

    assert len(list_files(media_directory)) == 2


async def test_every_foreign_key_counts_as_a_reference(database):
    async with database.read_engine.connect() as connection:
        foreign_keys = await connection.run_sync(
            lambda sync_connection: inspect(sync_connection).get_multi_foreign_keys()
        )

    assert {str(column) for column in REFERRING_COLUMNS} == {
        f"{table_name}.{foreign_key['constrained_columns'][0]}"
        for (_, table_name), table_keys in foreign_keys.items()
        for foreign_key in table_keys
        if foreign_key["referred_table"] == "media_files"
    }


@pytest.mark.usefixtures("student")
@pytest.mark.parametrize(
    ("age_hours", "is_kept"),
    [(23, True), (25, False), (101, True)],
    ids=["recent", "expired", "older than the first account"],
)
async def test_file_without_a_row_is_deleted_only_once_expired(
    database, media_directory, age_hours, is_kept
):
    path = create_file(get_media_path(media_directory, uuid4()), age_hours)

    await delete_expired_media(database, media_directory)

    assert path.exists() == is_kept


async def test_empty_database_deletes_no_file(database, media_directory):
    path = create_file(get_media_path(media_directory, uuid4()), 25)

    await delete_expired_media(database, media_directory)

    assert path.exists()


@pytest.mark.usefixtures("student")
async def test_file_with_an_unknown_name_is_kept(database, media_directory):
    path = create_file(media_directory / "ab" / "notes.txt", 25)

    await delete_expired_media(database, media_directory)

    assert path.exists()


@pytest.mark.parametrize(("age_hours", "is_kept"), [(23, True), (25, False)])
async def test_interrupted_upload_is_deleted_only_once_expired(
    database, media_directory, age_hours, is_kept
):
    path = create_file(get_temporary_directory(media_directory) / "upload" / "source", age_hours)

    await delete_expired_media(database, media_directory)

    assert path.exists() == is_kept
