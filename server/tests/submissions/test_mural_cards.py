from kindpatch.mural.models import Post
from tests.support.missions import post_review
from tests.support.responses import list_items


async def test_approval_of_shared_work_creates_a_card(teacher_client, shared_submission, factory):
    response = await post_review(teacher_client, shared_submission.id)

    [card] = await factory.list_records(Post)
    assert (card.kind, card.submission_id) == ("submission", shared_submission.id)
    assert response.json()["sharedPostId"] == str(card.id)


async def test_classmates_see_the_card_only_after_approval(
    teacher_client, classmate_client, shared_submission, school_class
):
    assert await list_items(classmate_client, "/posts", classId=school_class.id) == []

    await post_review(teacher_client, shared_submission.id)

    posts = await list_items(classmate_client, "/posts", classId=school_class.id)
    assert [post["kind"] for post in posts] == ["submission"]


async def test_unshared_work_gets_no_card(teacher_client, submission, factory):
    (await post_review(teacher_client, submission.id)).raise_for_status()

    assert await factory.list_records(Post) == []


async def test_redo_creates_no_card(teacher_client, shared_submission, factory):
    (await post_review(teacher_client, shared_submission.id, "redo", "Add why")).raise_for_status()

    assert await factory.list_records(Post) == []


async def test_muted_student_gets_no_card(teacher_client, shared_submission, factory, student):
    await factory.mute_student(student)

    assert (await post_review(teacher_client, shared_submission.id)).json()["sharedPostId"] is None


async def test_former_student_gets_no_card(teacher_client, shared_submission, factory, student):
    await factory.remove_memberships(student)

    assert (await post_review(teacher_client, shared_submission.id)).json()["sharedPostId"] is None
