import asyncio

from kindpatch.journey.models import PatchAward
from kindpatch.mural.models import Post
from kindpatch.releases.models import Release
from kindpatch.submissions.models import Submission
from tests.support.missions import post_review, post_submission
from tests.support.responses import get_error, get_profile


async def gather_statuses(*requests):
    return [response.status_code for response in await asyncio.gather(*requests)]


async def test_two_teachers_approve_one_submission_once(
    teacher_client, student_client, create_client, factory, school_class, value, submission
):
    await factory.create_patch(value)
    await factory.save_record(submission, share_on_mural=True)
    second_client = await create_client(await factory.create_user("teacher", school_class))

    responses = await asyncio.gather(
        post_review(teacher_client, submission.id), post_review(second_client, submission.id)
    )

    refusals = [get_error(response) for response in responses if response.is_error]
    assert refusals == [(409, "already_reviewed")]
    assert (await get_profile(student_client))["totalPoints"] == 20
    assert len(await factory.list_records(PatchAward)) == 1
    assert len(await factory.list_records(Post)) == 1


async def test_concurrent_approvals_award_a_two_mission_patch(
    teacher_client, release_new_mission, factory, school_class, value
):
    await factory.create_patch(value, rule_missions_approved=2)
    releases = [await release_new_mission(), await release_new_mission()]
    students = [await factory.create_user("student", school_class) for _ in range(8)]

    for student in students:
        submissions = [await factory.create_submission(release, student) for release in releases]
        await asyncio.gather(*(post_review(teacher_client, item.id) for item in submissions))

    awarded_ids = [award.student_id for award in await factory.list_records(PatchAward)]
    assert sorted(awarded_ids) == sorted(student.id for student in students)


async def test_mission_released_to_two_classes_counts_once(
    student_client, teacher_client, factory, student, teacher, other_class, release, other_release
):
    await factory.add_member(other_class, student)
    await factory.add_member(other_class, teacher)

    statuses = await gather_statuses(
        post_submission(student_client, release), post_submission(student_client, other_release)
    )
    [submission] = await factory.list_records(Submission)
    await post_review(teacher_client, submission.id)

    assert sorted(statuses) == [201, 409]
    assert (await get_profile(student_client))["totalPoints"] == 20


async def test_review_of_a_withdrawn_attempt_leaves_its_replacement_pending(
    student_client, teacher_client, release, submission, factory
):
    await student_client.delete(f"/submissions/{submission.id}")

    _, review = await asyncio.gather(
        post_submission(student_client, release), post_review(teacher_client, submission.id)
    )

    assert get_error(review) == (404, "submission_not_found")
    assert [row.status for row in await factory.list_records(Submission)] == ["submitted"]


async def test_either_the_withdrawal_or_the_approval_applies(
    student_client, teacher_client, submission, factory
):
    statuses = await gather_statuses(
        student_client.delete(f"/submissions/{submission.id}"),
        post_review(teacher_client, submission.id),
    )

    stored_statuses = [row.status for row in await factory.list_records(Submission)]
    assert (statuses, stored_statuses) in [([204, 404], []), ([403, 200], ["approved"])]


async def test_either_the_cancellation_or_the_submission_applies(
    student_client, teacher_client, release, factory
):
    statuses = await gather_statuses(
        teacher_client.delete(f"/releases/{release.id}"), post_submission(student_client, release)
    )

    release_count = len(await factory.list_records(Release))
    assert (statuses, release_count) in [([204, 404], 0), ([409, 201], 1)]


async def test_concurrent_replays_create_one_submission(student_client, release):
    headers = {"Idempotency-Key": "submit-1"}

    responses = await asyncio.gather(
        *(post_submission(student_client, release, headers) for _ in range(4))
    )

    assert len({response.json()["id"] for response in responses}) == 1
