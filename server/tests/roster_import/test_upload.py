from uuid import uuid4

import pytest

from kindpatch.roster_import.limits import MAX_FILE_BYTES, MAX_ROW_COUNT
from tests.support.responses import get_error

MULTIPART_HEADERS = {"Content-Type": "multipart/form-data; boundary=b"}


async def stream_endless_file():
    yield b'--b\r\nContent-Disposition: form-data; name="file"; filename="a.csv"\r\n\r\n'
    while True:
        yield b"a" * 2**16


async def test_body_is_not_read_before_authorisation(anonymous_client, teacher_client):
    responses = [
        await client.post(
            "/invites/import", content=stream_endless_file(), headers=MULTIPART_HEADERS
        )
        for client in (anonymous_client, teacher_client)
    ]

    assert [response.status_code for response in responses] == [401, 403]


async def test_endless_body_is_refused(coordinator_client):
    response = await coordinator_client.post(
        "/invites/import", content=stream_endless_file(), headers=MULTIPART_HEADERS
    )

    assert get_error(response) == (413, "file_too_large")


async def test_file_one_byte_over_the_limit_is_refused(import_file):
    assert (await import_file(b"a" * (MAX_FILE_BYTES + 1))).json()["code"] == "file_too_large"


@pytest.mark.parametrize(
    ("row_count", "expected_status"),
    [(MAX_ROW_COUNT, 200), (MAX_ROW_COUNT + 1, 413), (MAX_ROW_COUNT * 20, 413)],
)
async def test_list_past_the_row_limit_is_refused(import_file, row_count, expected_status):
    response = await import_file("name\n" + "Ana Reis\n" * row_count, dryRun="true")

    assert response.status_code == expected_status


async def test_pasted_rows_can_be_a_text_part(coordinator_client, school_class):
    parts = {"file": (None, "João\tjoao@school.example"), "classId": (None, str(school_class.id))}

    response = await coordinator_client.post("/invites/import", files=parts)

    assert response.json()["rows"][0]["name"] == "João"


async def test_missing_file_is_refused(coordinator_client):
    response = await coordinator_client.post("/invites/import", json={})

    assert get_error(response) == (422, "file_required")


async def test_malformed_body_is_refused(coordinator_client):
    response = await coordinator_client.post(
        "/invites/import", content=b"not multipart", headers=MULTIPART_HEADERS
    )

    assert response.status_code == 400


@pytest.mark.parametrize(
    ("name", "value"), [("classId", "5A"), ("dryRun", "maybe"), ("term", "\0")]
)
async def test_invalid_option_is_named(import_file, name, value):
    response = await import_file("name\nAna", **{name: value})

    assert list(response.json()["fieldErrors"]) == [name]


async def test_unknown_class_is_not_found(import_file):
    assert (await import_file("name\nAna", classId=str(uuid4()))).status_code == 404
