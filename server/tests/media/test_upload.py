import asyncio

import pytest

from kindpatch.media.formats import MEBIBYTE
from tests.media.samples import (
    PHOTO,
    list_files,
    upload_file,
)
from tests.support.responses import get_error
from tests.support.streams import StreamedBody

MULTIPART_HEADERS = {"Content-Type": "multipart/form-data; boundary=boundary"}
PART_START = b'--boundary\r\nContent-Disposition: form-data; name="file"; filename="a"\r\n\r\n'
BODY_END = b"\r\n--boundary--\r\n"


async def test_anonymous_upload_is_refused_before_the_body(anonymous_client):
    body = StreamedBody([PART_START, PHOTO, BODY_END])

    response = await anonymous_client.post("/media", content=body, headers=MULTIPART_HEADERS)

    assert (response.status_code, body.read_count) == (401, 0)


async def test_large_content_length_is_refused_before_the_body(student_client):
    body = StreamedBody([PART_START])
    headers = MULTIPART_HEADERS | {"Content-Length": str(101 * MEBIBYTE)}

    response = await student_client.post("/media", content=body, headers=headers)

    assert (response.status_code, body.read_count) == (413, 0)


@pytest.mark.parametrize(
    ("signature", "limit_mebibytes"), [(PHOTO[:12], 10), (b"\0\0\0\x18ftypisom", 100)]
)
async def test_chunked_upload_stops_at_the_limit(
    student_client, media_directory, signature, limit_mebibytes
):
    body = StreamedBody([PART_START + signature, *[bytes(MEBIBYTE)] * 200])

    response = await student_client.post("/media", content=body, headers=MULTIPART_HEADERS)

    assert (response.status_code, body.read_count) == (413, limit_mebibytes + 1)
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
