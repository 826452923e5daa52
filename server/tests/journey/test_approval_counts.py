"""A new patch is awarded from the stored counts, so each test ends by creating one."""

import pytest

from kindpatch.journey.models import ApprovalCount
from kindpatch.privacy.erasure import anonymize_user
from kindpatch.submissions.reviews import store_review
from kindpatch.users.models import User
from tests.support.locks import start_blocked_request
from tests.support.missions import post_review


@pytest.fixture
async def second_submission(factory, release_new_mission, student):
    return await factory.create_submission(await release_new_mission(), student)


def post_patch(client, value, rule):
    body = {"valueId": str(value.id), "name": "Kind Heart", "ruleMissionsApproved": rule}
    return client.post("/patches", json=body)


async def count_new_awards(client, value, rule):
    return (await post_patch(client, value, rule)).json()["awardCount"]


def move_mission(client, mission, value):
    return client.patch(f"/missions/{mission.id}", json={"valueId": str(value.id)})


async def test_each_approval_counts(
    coordinator_client, teacher_client, value, approved_submission, second_submission
):
    await post_review(teacher_client, second_submission.id)

    assert await count_new_awards(coordinator_client, value, rule=2) == 1


async def test_redo_does_not_count(coordinator_client, teacher_client, value, submission):
    (await post_review(teacher_client, submission.id, "redo", "Say why")).raise_for_status()

    assert await count_new_awards(coordinator_client, value, rule=1) == 0


async def test_moved_mission_counts_only_in_its_new_value(
    coordinator_client, mission, value, other_value, approved_submission
):
    await move_mission(coordinator_client, mission, other_value)

    assert await count_new_awards(coordinator_client, value, rule=1) == 0
    assert await count_new_awards(coordinator_client, other_value, rule=1) == 1


async def test_value_can_be_deleted_once_its_missions_have_moved(
    coordinator_client, mission, value, other_value, approved_submission
):
    await move_mission(coordinator_client, mission, other_value)

    assert (await coordinator_client.delete(f"/values/{value.id}")).status_code == 204


async def test_erased_student_does_not_qualify(
    coordinator_client, value, student, approved_submission
):
    (await coordinator_client.post(f"/users/{student.id}/erase")).raise_for_status()

    assert await count_new_awards(coordinator_client, value, rule=1) == 0


async def test_new_patch_counts_a_concurrent_approval(
    coordinator_client, database, value, submission, teacher
):
    async with database.begin_transaction() as session:
        await store_review(session, submission, "approved", teacher.id, None)
        creation = await start_blocked_request(database, post_patch(coordinator_client, value, 1))

    assert (await creation).json()["awardCount"] == 1


async def test_move_keeps_a_concurrent_approval_in_the_previous_value(
    coordinator_client,
    database,
    mission,
    value,
    other_value,
    approved_submission,
    second_submission,
    teacher,
):
    async with database.begin_transaction() as session:
        await store_review(session, second_submission, "approved", teacher.id, None)
        request = move_mission(coordinator_client, mission, other_value)
        move = await start_blocked_request(database, request)
    (await move).raise_for_status()

    assert await count_new_awards(coordinator_client, value, rule=1) == 1
    assert await count_new_awards(coordinator_client, value, rule=2) == 0


async def test_move_skips_a_student_who_is_being_erased(
    coordinator_client, database, factory, mission, other_value, student, approved_submission
):
    async with database.begin_transaction() as session:
        anonymize_user(await session.get_one(User, student.id))
        await session.flush()
        request = move_mission(coordinator_client, mission, other_value)
        move = await start_blocked_request(database, request)
    (await move).raise_for_status()

    assert await factory.list_records(ApprovalCount, ApprovalCount.value_id == other_value.id) == []


async def test_new_patch_skips_a_student_who_is_being_erased(
    coordinator_client, database, value, student, approved_submission
):
    async with database.begin_transaction() as session:
        anonymize_user(await session.get_one(User, student.id))
        await session.flush()
        creation = await start_blocked_request(database, post_patch(coordinator_client, value, 1))

    assert (await creation).json()["awardCount"] == 0
