"""The layout of the media directory.

    3f/3f2a…-….media      the photo or video, in a directory named after its key's first byte
    3f/3f2a…-….thumbnail
    temporary/            uploads in progress, on the same file system so that a rename is atomic

Every function that touches the disk blocks: call it in a worker thread.
"""

import errno
import os
import re
from collections.abc import Iterable
from pathlib import Path
from tempfile import TemporaryDirectory
from uuid import UUID

TEMPORARY_DIRECTORY_NAME = "temporary"
DISK_FULL_ERRNOS = (errno.ENOSPC, errno.EDQUOT)
STORED_FILE_PATTERN = re.compile(r"[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12}\.(media|thumbnail)")


def get_media_path(media_directory: Path, key: UUID) -> Path:
    return media_directory / key.hex[:2] / f"{key}.media"


def get_thumbnail_path(media_directory: Path, key: UUID) -> Path:
    return media_directory / key.hex[:2] / f"{key}.thumbnail"


def get_temporary_directory(media_directory: Path) -> Path:
    return media_directory / TEMPORARY_DIRECTORY_NAME


def list_shard_directories(media_directory: Path) -> list[Path]:
    return list(media_directory.glob("[0-9a-f][0-9a-f]/"))


def list_stored_files(shard_directory: Path) -> dict[Path, UUID]:
    """Map each file to its key, ignoring names that the server does not write."""
    paths = shard_directory.iterdir()
    return {path: UUID(path.stem) for path in paths if STORED_FILE_PATTERN.fullmatch(path.name)}


def create_work_directory(media_directory: Path) -> TemporaryDirectory[str]:
    temporary_directory = get_temporary_directory(media_directory)
    temporary_directory.mkdir(parents=True, exist_ok=True)
    return TemporaryDirectory(dir=temporary_directory)


def delete_media_files(media_directory: Path, keys: Iterable[UUID]) -> None:
    """Delete the file and the thumbnail of each key. A missing file is not an error."""
    for key in keys:
        get_media_path(media_directory, key).unlink(missing_ok=True)
        get_thumbnail_path(media_directory, key).unlink(missing_ok=True)


def flush_to_disk(path: Path) -> None:
    descriptor = os.open(path, os.O_RDONLY)
    try:
        os.fsync(descriptor)
    finally:
        os.close(descriptor)


def store_media_files(
    media_directory: Path, key: UUID, media_source: Path, thumbnail_source: Path
) -> None:
    """Move both files to the paths of `key`. They survive a power loss once this returns."""
    media_path = get_media_path(media_directory, key)
    media_path.parent.mkdir(exist_ok=True)
    flush_to_disk(media_source)
    flush_to_disk(thumbnail_source)
    try:
        media_source.rename(media_path)
        thumbnail_source.rename(get_thumbnail_path(media_directory, key))
        flush_to_disk(media_path.parent)
        flush_to_disk(media_directory)
    except OSError:
        delete_media_files(media_directory, [key])
        raise
