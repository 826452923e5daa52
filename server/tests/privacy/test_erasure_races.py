"""Requests that authenticate before an erasure commits leave nothing behind."""

from contextlib import asynccontextmanager

import pytest

from kindpatch.core.idempotency import claim_write
from kindpatch.mural.models import Post
from kindpatch.privacy.erasure import anonymize_user
from kindpatch.users.models import User
from tests.media.samples import upload_file
from tests.support.locks import start_blocked_request


@asynccontextmanager
async def begin_erasure(database, user):
    async with database.begin_transaction() as session:
        anonymize_user(await session.get_one(User, user.id))
        await session.flush()
        yield


@pytest.mark.parametrize("headers", [{}, {"Idempotency-Key": "post-1"}])
async def test_write_that_waits_for_an_erasure_is_refused(
    database, student_client, student, school_class, headers
):
    body = {"classId": str(school_class.id), "text": "Hello"}

    async with begin_erasure(database, student):
        request = student_client.post("/posts", json=body, headers=headers)
        task = await start_blocked_request(database, request)

    assert (await task).status_code == 401


async def test_upload_that_waits_for_an_erasure_leaves_no_file(
    database, settings, student_client, student
):
    async with begin_erasure(database, student):
        task = await start_blocked_request(database, upload_file(student_client))

    assert (await task).status_code == 401
    assert list(settings.media_directory.glob("*/*")) == []


@pytest.mark.parametrize("key", [None, "post-1"])
async def test_erasure_waits_for_an_open_write_and_deletes_its_record(
    database, factory, coordinator_client, student, school_class, key
):
    async with database.begin_transaction() as session:
        await claim_write(session, student.id, key, "POST /posts")
        request = coordinator_client.post(f"/users/{student.id}/erase")
        task = await start_blocked_request(database, request)
        session.add(Post(class_id=school_class.id, author_id=student.id, text="Hello"))

    assert (await task).status_code == 204
    assert await factory.list_records(Post) == []
