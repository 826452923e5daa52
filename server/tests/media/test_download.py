import os
from uuid import uuid4

import pytest

from kindpatch.media.responses import MAX_BUFFERED_BYTE_COUNT
from kindpatch.media.storage import delete_media_files, get_media_path
from tests.support.responses import get_error


@pytest.mark.parametrize(
    ("byte_range", "expected_slice"),
    [
        ("0-1", slice(0, 2)),
        ("10-", slice(10, None)),
        ("-5", slice(-5, None)),
        ("10-999999", slice(10, None)),
        ("7-7", slice(7, 8)),
    ],
)
async def test_range_returns_its_bytes(student_client, key, byte_range, expected_slice):
    content = (await student_client.get(f"/media/{key}")).content
    offsets = range(len(content))[expected_slice]

    response = await student_client.get(f"/media/{key}", headers={"Range": f"bytes={byte_range}"})

    assert (response.status_code, response.content) == (206, content[expected_slice])
    assert response.headers["Content-Range"] == f"bytes {offsets[0]}-{offsets[-1]}/{len(content)}"


async def test_stale_if_range_returns_the_whole_file(student_client, key):
    headers = {"Range": "bytes=0-1", "If-Range": '"stale"'}

    assert (await student_client.get(f"/media/{key}", headers=headers)).status_code == 200


async def test_large_file_is_streamed_whole(student_client, media_directory, key):
    content = os.urandom(3 * MAX_BUFFERED_BYTE_COUNT + 1)
    get_media_path(media_directory, key).write_bytes(content)

    assert (await student_client.get(f"/media/{key}")).content == content


@pytest.mark.parametrize("byte_range", ["999999-", "999998-999999"])
async def test_range_past_the_end_is_unsatisfiable(student_client, key, byte_range):
    content = (await student_client.get(f"/media/{key}")).content

    response = await student_client.get(f"/media/{key}", headers={"Range": f"bytes={byte_range}"})

    assert get_error(response) == (416, "range_not_satisfiable")
    assert response.headers["Content-Range"] == f"bytes */{len(content)}"


@pytest.mark.parametrize("header", ["bytes", "bytes=a-b", "bytes=9-2"])
async def test_malformed_range_is_refused_in_the_error_format(student_client, key, header):
    response = await student_client.get(f"/media/{key}", headers={"Range": header})

    assert get_error(response) == (422, "invalid_range")


async def test_head_describes_the_file(student_client, key):
    content = (await student_client.get(f"/media/{key}")).content

    response = await student_client.head(f"/media/{key}")

    assert response.headers["Content-Length"] == str(len(content))
    assert response.headers["Content-Type"] == "image/jpeg"
    assert response.headers["Accept-Ranges"] == "bytes"


@pytest.mark.parametrize("path_suffix", ["", "/thumbnail"])
async def test_response_is_private(student_client, key, path_suffix):
    response = await student_client.get(f"/media/{key}{path_suffix}")

    assert response.headers["Cache-Control"] == "private, no-cache"
    assert response.headers["Vary"] == "Authorization"
    assert response.headers["X-Content-Type-Options"] == "nosniff"


@pytest.mark.parametrize("path_suffix", ["", "/thumbnail"])
async def test_current_etag_is_not_modified(student_client, key, path_suffix):
    url = f"/media/{key}{path_suffix}"
    headers = {"If-None-Match": (await student_client.get(url)).headers["ETag"]}

    response = await student_client.get(url, headers=headers)

    assert (response.status_code, response.content) == (304, b"")


async def test_etag_does_not_bypass_authorization(student_client, outsider_client, key):
    headers = {"If-None-Match": (await student_client.get(f"/media/{key}")).headers["ETag"]}

    assert (await outsider_client.get(f"/media/{key}", headers=headers)).status_code == 404


async def test_refusal_equals_the_response_for_an_unknown_key(outsider_client, key):
    refusal = await outsider_client.get(f"/media/{key}")

    assert refusal.json() == (await outsider_client.get(f"/media/{uuid4()}")).json()


async def test_file_missing_from_disk_is_not_found(student_client, media_directory, key):
    delete_media_files(media_directory, [key])

    assert (await student_client.get(f"/media/{key}")).status_code == 404


async def test_download_takes_two_statements(student_client, count_statements, key):
    assert await count_statements(student_client.get(f"/media/{key}")) == 2
