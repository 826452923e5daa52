import asyncio
import errno
import os
from datetime import timedelta

import pytest
from PIL import Image

from kindpatch.core.models import get_current_time
from kindpatch.media import throttling
from kindpatch.media.formats import MEBIBYTE
from kindpatch.media.models import MediaFile
from tests.media.samples import (
    PHOTO,
    encode_image,
    encode_video,
    list_files,
    read_fixture,
    upload_file,
)
from tests.support.responses import get_error

MULTIPART_HEADERS = {"Content-Type": "multipart/form-data; boundary=boundary"}
PART_START = b'--boundary\r\nContent-Disposition: form-data; name="file"; filename="a"\r\n\r\n'
BODY_END = b"\r\n--boundary--\r\n"

REFUSED_FILES = {
    "HEIC": (read_fixture("heic-content.jpg"), "unsupported_format"),
    "GIF": (encode_image(Image.new("P", (8, 8)), "GIF"), "unsupported_format"),
    "playlist": (b"#EXTM3U\n#EXTINF:1,\nsegment.ts\n#EXT-X-ENDLIST\n", "unsupported_format"),
    "one byte": (b"a", "unsupported_format"),
    "empty": (read_fixture("empty.jpg"), "empty_file"),
    "truncated JPEG": (read_fixture("truncated.jpg"), "corrupt_file"),
    "truncated PNG": (read_fixture("transparent.png")[:2000], "corrupt_file"),
    "truncated MP4": (read_fixture("moov-last-with-gps.mp4")[:9000], "corrupt_file"),
    "audio": (read_fixture("audio-only.mp4"), "no_video_track"),
    "MPEG-2": (encode_video("mpeg2video", "mov"), "unsupported_codec"),
}


class StreamedBody:
    """A request body that counts the chunks that the server has read."""

    def __init__(self, chunks):
        self.chunks = chunks
        self.read_count = 0

    async def __aiter__(self):
        for chunk in self.chunks:
            self.read_count += 1
            yield chunk


@pytest.mark.parametrize(("content", "expected_code"), REFUSED_FILES.values(), ids=REFUSED_FILES)
async def test_refused_file_leaves_nothing(student_client, media_directory, content, expected_code):
    response = await upload_file(student_client, content)

    assert get_error(response) == (422, expected_code)
    assert list_files(media_directory) == []


async def test_heic_refusal_names_the_accepted_formats(student_client):
    response = await upload_file(student_client, read_fixture("heic-content.jpg"))

    assert "Photos must be JPEG or PNG" in response.json()["message"]


async def test_anonymous_upload_is_refused_before_the_body(anonymous_client):
    body = StreamedBody([PART_START, PHOTO, BODY_END])

    response = await anonymous_client.post("/media", content=body, headers=MULTIPART_HEADERS)

    assert (response.status_code, body.read_count) == (401, 0)


async def test_large_content_length_is_refused_before_the_body(student_client):
    body = StreamedBody([PART_START])
    headers = MULTIPART_HEADERS | {"Content-Length": str(101 * MEBIBYTE)}

    response = await student_client.post("/media", content=body, headers=headers)

    assert (response.status_code, body.read_count) == (413, 0)


@pytest.mark.parametrize(("signature", "limit"), [(PHOTO[:12], 10), (b"\0\0\0\x18ftypisom", 100)])
async def test_chunked_upload_stops_at_the_limit(student_client, media_directory, signature, limit):
    body = StreamedBody([PART_START + signature, *[bytes(MEBIBYTE)] * 200])

    response = await student_client.post("/media", content=body, headers=MULTIPART_HEADERS)

    assert (response.status_code, body.read_count) == (413, limit + 1)
    assert list_files(media_directory) == []


@pytest.mark.parametrize(("excess_byte_count", "expected_status"), [(0, 201), (1, 413)])
async def test_photo_limit_is_exact(student_client, excess_byte_count, expected_status):
    content = PHOTO.ljust(10 * MEBIBYTE + excess_byte_count, b"\0")

    response = await upload_file(student_client, content)

    assert response.status_code == expected_status


async def test_body_may_be_split_at_any_byte(student_client):
    body = StreamedBody([bytes([byte]) for byte in PART_START + PHOTO + BODY_END])

    response = await student_client.post("/media", content=body, headers=MULTIPART_HEADERS)

    assert response.json()["width"] == 40


async def test_other_fields_are_ignored(student_client):
    response = await student_client.post("/media", data={"note": "a"}, files={"file": PHOTO})

    assert response.status_code == 201


@pytest.mark.parametrize(
    "request_options",
    [
        {"json": {}},
        {"files": {"photo": PHOTO}},
        {"files": [("file", PHOTO), ("file", PHOTO)]},
        {"files": {"file": PHOTO, "padding": bytes(MEBIBYTE)}},
        {"content": PART_START + PHOTO, "headers": MULTIPART_HEADERS},
        {"content": b"--boundary\r\n\0: \r\n", "headers": MULTIPART_HEADERS},
    ],
    ids=["JSON", "wrong name", "two files", "large field", "incomplete", "malformed"],
)
async def test_invalid_body_is_refused(student_client, media_directory, request_options):
    response = await student_client.post("/media", **request_options)

    assert get_error(response) == (422, "invalid_multipart")
    assert list_files(media_directory) == []


async def test_no_connection_is_held_while_the_body_arrives(student_client, database):
    connection_counts = []

    async def stream_body():
        for chunk in (PART_START, PHOTO, BODY_END):
            engines = (database.read_engine, database.write_engine)
            connection_counts.append(sum(engine.pool.checkedout() for engine in engines))
            yield chunk

    await student_client.post("/media", content=stream_body(), headers=MULTIPART_HEADERS)

    assert connection_counts == [0, 0, 0]


async def test_stalled_upload_does_not_block_another(student_client, teacher_client):
    other_statuses = []

    async def stream_body():
        yield PART_START + PHOTO
        async with asyncio.timeout(30):
            other_statuses.append((await upload_file(teacher_client, PHOTO)).status_code)
        yield BODY_END

    await student_client.post("/media", content=stream_body(), headers=MULTIPART_HEADERS)

    assert other_statuses == [201]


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


@pytest.fixture
def single_file_quota(monkeypatch):
    monkeypatch.setattr(throttling, "STUDENT_QUOTA", throttling.UploadQuota(1, MEBIBYTE))


@pytest.mark.usefixtures("single_file_quota")
async def test_exhausted_quota_says_when_to_retry(student_client, factory, student):
    await factory.create_photo(student, created_at=get_current_time() - timedelta(minutes=50))

    response = await upload_file(student_client)

    assert response.status_code == 429
    assert int(response.headers["Retry-After"]) == pytest.approx(600, abs=30)


@pytest.mark.usefixtures("single_file_quota")
async def test_quota_ignores_old_uploads_and_other_users(
    student_client, factory, student, classmate
):
    await factory.create_photo(student, created_at=get_current_time() - timedelta(minutes=61))
    await factory.create_photo(classmate)

    assert (await upload_file(student_client)).status_code == 201


@pytest.mark.usefixtures("single_file_quota")
async def test_parallel_uploads_cannot_exceed_the_quota(student_client, media_directory):
    responses = await asyncio.gather(*(upload_file(student_client) for _ in range(4)))

    assert sorted(response.status_code for response in responses) == [201, 429, 429, 429]
    assert len(list_files(media_directory)) == 2


@pytest.mark.parametrize(("role", "expected_status"), [("student", 429), ("coordinator", 201)])
async def test_staff_have_a_larger_byte_quota(factory, create_client, role, expected_status):
    user = await factory.create_user(role)
    for _ in range(3):
        await factory.create_video(user, byte_count=throttling.GIBIBYTE)

    response = await upload_file(await create_client(user))

    assert response.status_code == expected_status
