from tests.support.missions import post_review
from tests.support.responses import list_items


async def test_celebration_has_the_points_feedback_and_progress(
    student_client, teacher_client, submission
):
    await post_review(teacher_client, submission.id, feedback="So thoughtful")

    [item] = await list_items(student_client, "/me/celebrations")

    assert (item["points"], item["feedback"]) == (20, "So thoughtful")
    assert (item["reviewer"]["name"], item["value"]["percent"]) == ("Helena Rocha", 100)


async def test_patch_belongs_to_the_approval_that_earned_it(
    student_client, teacher_client, release_new_mission, factory, value, student
):
    await factory.create_patch(value, rule_missions_approved=2)
    for _ in range(3):
        submission = await factory.create_submission(await release_new_mission(), student)
        await post_review(teacher_client, submission.id)

    items = await list_items(student_client, "/me/celebrations")

    assert [len(item["newPatches"]) for item in items] == [0, 1, 0]


async def test_redo_is_not_celebrated(student_client, factory, submission):
    await factory.save_record(submission, status="redo")

    assert await list_items(student_client, "/me/celebrations") == []


async def test_classmate_does_not_see_the_celebration(classmate_client, factory, submission):
    await factory.save_record(submission, status="approved")

    assert await list_items(classmate_client, "/me/celebrations") == []


async def test_classmate_cannot_mark_it_as_seen(classmate_client, factory, submission):
    await factory.save_record(submission, status="approved")

    response = await classmate_client.post(f"/me/celebrations/{submission.id}/seen")

    assert response.status_code == 404


async def test_seen_celebration_is_not_listed(student_client, factory, submission):
    await factory.save_record(submission, status="approved")

    await student_client.post(f"/me/celebrations/{submission.id}/seen")

    assert await list_items(student_client, "/me/celebrations") == []


async def test_marking_as_seen_is_idempotent(student_client, factory, submission):
    await factory.save_record(submission, status="approved")
    url = f"/me/celebrations/{submission.id}/seen"

    assert [(await student_client.post(url)).status_code for _ in range(2)] == [204, 204]
