from tests.support.missions import post_review
from tests.support.responses import list_items


async def test_feedback_phrases_are_distinct_and_newest_first(
    teacher_client, release_new_mission, factory, student
):
    reviews = [("approve", "Great"), ("redo", "Add why"), ("approve", None), ("approve", "Great")]
    for outcome, feedback in reviews:
        submission = await factory.create_submission(await release_new_mission(), student)
        await post_review(teacher_client, submission.id, outcome, feedback)

    assert await list_items(teacher_client, "/me/feedback-phrases") == [
        {"text": "Great", "outcome": "approve"},
        {"text": "Add why", "outcome": "redo"},
    ]


async def test_feedback_phrases_are_private(teacher_client, other_teacher_client, submission):
    (await post_review(teacher_client, submission.id, feedback="Great")).raise_for_status()

    assert await list_items(other_teacher_client, "/me/feedback-phrases") == []
