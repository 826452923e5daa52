"""Fixtures for files in the media directory."""

import pytest

from kindpatch.media.storage import get_media_path, get_thumbnail_path


def write_media_files(media_directory, key, content):
    for get_path in (get_media_path, get_thumbnail_path):
        path = get_path(media_directory, key)
        path.parent.mkdir(exist_ok=True)
        path.write_bytes(content)


@pytest.fixture
def media_directory(app, settings):
    return settings.media_directory


@pytest.fixture
def store_file(media_directory):
    """Return a function that writes the file and thumbnail of `key`, and returns `key`."""

    def store_file(key, content=b"pixels"):
        write_media_files(media_directory, key, content)
        return key

    return store_file
