from uuid import uuid4

import pytest

from kindpatch.auth.sessions import authenticate_token
from kindpatch.classes.schemas import ClassUpdate
from kindpatch.classes.service import update_class
from kindpatch.submissions.schemas import SubmissionCreate
from kindpatch.submissions.service import create_submission
from tests.support.locks import start_blocked_request
from tests.support.missions import add_member, get_error, post_review, post_submission


@pytest.fixture
def archive_class(coordinator_client, school_class):
    return lambda: coordinator_client.patch(f"/classes/{school_class.id}", json={"archived": True})


@pytest.mark.parametrize("archived", [True, False])
async def test_archiving_is_reversible(coordinator_client, factory, archived):
    school_class = await factory.create_class(archived=not archived)

    response = await coordinator_client.patch(
        f"/classes/{school_class.id}", json={"archived": archived}
    )

    assert (response.json()["archived"], response.json()["name"]) == (archived, "Class 5A")


async def test_archiving_keeps_earned_points(
    archive_class, student_client, factory, release, student
):
    await factory.create_submission(release, student, status="approved")

    (await archive_class()).raise_for_status()

    assert (await student_client.get("/me")).json()["totalPoints"] == 20


async def test_refusal_counts_the_pending_submissions(
    archive_class, factory, release, submission, classmate
):
    await factory.create_submission(release, classmate)

    response = await archive_class()

    assert get_error(response) == (409, "reviews_pending")
    assert response.json()["message"].startswith("This class has 2 submissions waiting")


async def test_pending_submission_of_another_class_does_not_block_archiving(
    archive_class, factory, other_release, outsider
):
    await factory.create_submission(other_release, outsider)

    assert (await archive_class()).json()["archived"] is True


async def test_redo_from_an_archived_class_continues_in_the_next_class(
    archive_class, teacher_client, student_client, factory, student, submission, other_class,
    other_release,
):  # fmt: skip
    await post_review(teacher_client, submission.id, "redo", "Add a picture")
    (await archive_class()).raise_for_status()
    await add_member(factory, other_class, student)

    assert (await post_submission(student_client, other_release)).json()["attempt"] == 2


async def test_submission_that_waits_for_archiving_is_refused(database, student_client, release):
    async with database.begin_transaction() as session:
        await update_class(session, release.class_id, ClassUpdate(archived=True))
        task = await start_blocked_request(database, post_submission(student_client, release))

    assert get_error(await task) == (403, "class_archived")


async def test_archiving_that_waits_for_a_submission_is_refused(
    archive_class, database, settings, student_client, release
):
    token = student_client.headers["Authorization"].removeprefix("Bearer ")
    actor = await authenticate_token(database, settings, token)
    body = SubmissionCreate(release_id=release.id, text="Done")

    async with database.begin_transaction() as session:
        await create_submission(session, actor, uuid4(), body)
        task = await start_blocked_request(database, archive_class())

    assert get_error(await task) == (409, "reviews_pending")
