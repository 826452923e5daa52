"""The layout of the media directory.

    3f/3f2a…-….media      the photo or video, in a directory named after its key's first byte
    3f/3f2a…-….thumbnail
    temporary/            uploads in progress, on the same file system so that a rename is atomic

Every function that touches the disk blocks: call it in a worker thread.
"""

import os
from collections.abc import Iterable
from pathlib import Path
from uuid import UUID

TEMPORARY_DIRECTORY_NAME = "temporary"


def get_media_path(media_directory: Path, key: UUID) -> Path:
    return media_directory / key.hex[:2] / f"{key}.media"


def get_thumbnail_path(media_directory: Path, key: UUID) -> Path:
    return media_directory / key.hex[:2] / f"{key}.thumbnail"


def get_temporary_directory(media_directory: Path) -> Path:
    return media_directory / TEMPORARY_DIRECTORY_NAME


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
    media_source.rename(media_path)
    thumbnail_source.rename(get_thumbnail_path(media_directory, key))
    flush_to_disk(media_path.parent)
    flush_to_disk(media_directory)
