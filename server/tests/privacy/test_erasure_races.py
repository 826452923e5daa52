"""Requests that authenticate before an erasure commits leave nothing behind."""

from contextlib import asynccontextmanager

import pytest
from sqlalchemy import delete

from kindpatch.content_reports.models import ContentReport
from kindpatch.core.idempotency import claim_write
from kindpatch.mural.models import Comment, Post
from kindpatch.privacy.erasure import anonymize_user
from kindpatch.submissions.models import Submission
from kindpatch.users.models import User
from tests.media.samples import upload_file
from tests.support.locks import start_blocked_request
from tests.support.missions import post_review
from tests.support.reports import resolve_report
from tests.support.responses import get_error


@asynccontextmanager
async def begin_erasure(database, user):
    async with database.begin_transaction() as session:
        anonymize_user(await session.get_one(User, user.id))
        await session.flush()
        yield session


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


async def test_review_waits_for_an_erasure_without_a_deadlock(
    database, teacher_client, student, submission
):
    async with begin_erasure(database, student) as session:
        task = await start_blocked_request(database, post_review(teacher_client, submission.id))
        await session.execute(delete(Submission))

    assert (await task).status_code == 404


async def test_comment_waits_for_the_erasure_of_the_posts_author_without_a_deadlock(
    database, classmate_client, student, post
):
    async with begin_erasure(database, student) as session:
        request = classmate_client.post(f"/posts/{post.id}/comments", json={"text": "Hello"})
        task = await start_blocked_request(database, request)
        await session.execute(delete(Post))

    assert (await task).status_code == 404


async def test_hiding_a_comment_waits_for_the_erasure_of_its_author_without_a_deadlock(
    database, factory, teacher_client, classmate, post
):
    comment = await factory.create_comment(post, classmate)

    async with begin_erasure(database, classmate) as session:
        request = teacher_client.post(f"/comments/{comment.id}/hide")
        task = await start_blocked_request(database, request)
        await session.execute(delete(Comment))

    assert (await task).status_code == 404


async def test_resolution_waits_for_the_erasure_of_the_reported_author_without_a_deadlock(
    database, factory, teacher_client, student, classmate, post
):
    report = await factory.create_report(post, classmate)

    async with begin_erasure(database, student) as session:
        request = resolve_report(teacher_client, report.id, "hidden")
        task = await start_blocked_request(database, request)
        await session.execute(delete(ContentReport))
        await session.execute(delete(Post))

    assert get_error(await task) == (409, "already_resolved")
