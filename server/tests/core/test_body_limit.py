import json

from kindpatch.core.body_limit import MAX_BODY_BYTES
from tests.media.samples import PHOTO, upload_file
from tests.support.responses import get_error
from tests.support.streams import StreamedBody

JSON_HEADERS = {"Content-Type": "application/json"}
CHUNK_BYTES = MAX_BODY_BYTES // 4


def create_chunked_body(content):
    offsets = range(0, len(content), CHUNK_BYTES)
    return StreamedBody([content[offset : offset + CHUNK_BYTES] for offset in offsets])


def encode_padded_post(school_class, byte_count):
    return json.dumps({"classId": str(school_class.id), "text": "Hi"}).encode().ljust(byte_count)


async def test_declared_oversized_body_is_refused_unread(anonymous_client):
    body = create_chunked_body(bytes(MAX_BODY_BYTES + 1))
    headers = {"Content-Length": str(MAX_BODY_BYTES + 1)}

    response = await anonymous_client.post("/auth/login", content=body, headers=headers)

    assert get_error(response) == (413, "body_too_large")
    assert body.read_count == 0


async def test_chunked_body_is_refused_once_it_passes_the_limit(anonymous_client):
    body = create_chunked_body(bytes(10 * MAX_BODY_BYTES))

    response = await anonymous_client.post("/auth/login", content=body)

    assert get_error(response) == (413, "body_too_large")
    assert body.read_count * CHUNK_BYTES == MAX_BODY_BYTES + CHUNK_BYTES


async def test_body_at_the_limit_is_accepted(student_client, school_class):
    body = encode_padded_post(school_class, MAX_BODY_BYTES)

    response = await student_client.post("/posts", content=body, headers=JSON_HEADERS)

    assert response.json()["text"] == "Hi"


async def test_chunked_body_at_the_limit_is_accepted(student_client, school_class):
    body = create_chunked_body(encode_padded_post(school_class, MAX_BODY_BYTES))

    response = await student_client.post("/posts", content=body, headers=JSON_HEADERS)

    assert response.json()["text"] == "Hi"


async def test_upload_can_exceed_the_json_limit(student_client):
    response = await upload_file(student_client, PHOTO + bytes(2 * MAX_BODY_BYTES))

    assert response.status_code == 201
