import asyncio

import pytest

from kindpatch.audit.models import AuditEntry
from kindpatch.core.models import get_current_time
from tests.support.mural import list_posts
from tests.support.responses import get_error


@pytest.fixture
def mute_path(school_class, student):
    return f"/classes/{school_class.id}/members/{student.id}/mute"


async def test_hidden_post_is_visible_only_to_class_teachers(
    teacher_client, student_client, classmate_client, coordinator_client, post, school_class
):
    await teacher_client.post(f"/posts/{post.id}/hide")

    assert [item["hidden"] for item in await list_posts(teacher_client, school_class)] == [True]
    for client in (student_client, classmate_client, coordinator_client):
        assert await list_posts(client, school_class) == []


async def test_unhidden_post_returns(teacher_client, student_client, post, school_class, factory):
    await factory.save_record(post, hidden=True)

    await teacher_client.delete(f"/posts/{post.id}/hide")

    assert len(await list_posts(student_client, school_class)) == 1


async def test_editing_does_not_unhide(teacher_client, teacher, school_class, factory):
    post = await factory.create_post(school_class, teacher, hidden=True)

    response = await teacher_client.patch(f"/posts/{post.id}", json={"text": "A", "hidden": False})

    assert response.json()["hidden"] is True


@pytest.mark.parametrize(
    ("path", "expected_actions"),
    [
        ("/posts/{post.id}/hide", ["post_hidden", "post_unhidden"]),
        ("/comments/{comment.id}/hide", ["comment_hidden", "comment_unhidden"]),
        ("{mute_path}", ["student_muted", "student_unmuted"]),
    ],
)
async def test_each_change_is_audited_once(
    teacher_client, post, comment, mute_path, factory, path, expected_actions
):
    url = path.format(post=post, comment=comment, mute_path=mute_path)

    for method in ("POST", "POST", "DELETE", "DELETE"):
        await teacher_client.request(method, url)

    entries = await factory.list_records(AuditEntry)
    assert sorted(entry.action for entry in entries) == expected_actions


async def test_pinned_list_holds_only_pinned_posts(
    teacher_client, student_client, post, card_id, school_class
):
    await teacher_client.post(f"/posts/{post.id}/pin")

    pinned_posts = await list_posts(student_client, school_class, pinned=True)

    assert [(item["id"], item["pinned"]) for item in pinned_posts] == [(str(post.id), True)]


async def test_pinning_keeps_the_feed_newest_first(teacher_client, post, card_id, school_class):
    await teacher_client.post(f"/posts/{post.id}/pin")

    feed = await list_posts(teacher_client, school_class)

    assert [item["id"] for item in feed] == [str(card_id), str(post.id)]


async def test_unpin_clears_the_pin(teacher_client, post, factory):
    await factory.save_record(post, pinned_at=get_current_time())

    assert (await teacher_client.delete(f"/posts/{post.id}/pin")).json()["pinned"] is False


async def test_concurrent_pins_stop_at_three(teacher_client, school_class, student, factory):
    posts = [await factory.create_post(school_class, student) for _ in range(8)]

    responses = await asyncio.gather(*(teacher_client.post(f"/posts/{p.id}/pin") for p in posts))

    refusals = [get_error(response) for response in responses if response.is_error]
    assert refusals == [(409, "pin_limit_reached")] * 5


async def test_repeated_pin_at_the_limit_succeeds(teacher_client, school_class, student, factory):
    for _ in range(3):
        post = await factory.create_post(school_class, student, pinned_at=get_current_time())

    assert (await teacher_client.post(f"/posts/{post.id}/pin")).status_code == 200


async def test_hiding_unpins_the_post_and_its_shares(teacher_client, post, share):
    await teacher_client.post(f"/posts/{post.id}/pin")
    await teacher_client.post(f"/posts/{share.id}/pin")

    hidden_post = (await teacher_client.post(f"/posts/{post.id}/hide")).json()
    await teacher_client.delete(f"/posts/{post.id}/hide")

    assert hidden_post["pinned"] is False
    assert (await teacher_client.get(f"/posts/{share.id}")).json()["pinned"] is False


async def test_hidden_post_cannot_be_pinned(teacher_client, post, factory):
    await factory.save_record(post, hidden=True)

    assert get_error(await teacher_client.post(f"/posts/{post.id}/pin")) == (409, "post_hidden")


@pytest.mark.parametrize(
    ("method", "path"),
    [("POST", "/posts"), ("PATCH", "/posts/{post.id}"), ("POST", "/posts/{post.id}/comments")],
)
async def test_muted_student_cannot_write(
    teacher_client, student_client, mute_path, post, method, path
):
    await teacher_client.post(mute_path)
    body = {"classId": str(post.class_id), "text": "Again"}

    response = await student_client.request(method, path.format(post=post), json=body)

    assert get_error(response) == (403, "muted")


async def test_muted_student_can_delete_their_post(teacher_client, student_client, mute_path, post):
    await teacher_client.post(mute_path)

    assert (await student_client.delete(f"/posts/{post.id}")).status_code == 204


async def test_unmuted_student_can_comment(teacher_client, student_client, mute_path, post):
    await teacher_client.post(mute_path)
    await teacher_client.delete(mute_path)

    response = await student_client.post(f"/posts/{post.id}/comments", json={"text": "Sorry"})

    assert response.status_code == 201


async def test_only_students_of_the_class_can_be_muted(
    teacher_client, school_class, teacher, outsider
):
    for user in (teacher, outsider):
        response = await teacher_client.post(f"/classes/{school_class.id}/members/{user.id}/mute")

        assert get_error(response) == (404, "student_not_found")


async def test_muted_student_can_submit_a_mission(
    teacher_client, student_client, mute_path, release
):
    await teacher_client.post(mute_path)

    body = {"releaseId": str(release.id), "text": "Done"}

    assert (await student_client.post("/submissions", json=body)).status_code == 201


async def test_hiding_a_card_keeps_the_students_own_proof(
    teacher_client, student_client, card_id, submission
):
    await teacher_client.post(f"/posts/{card_id}/hide")

    response = await student_client.get(f"/submissions/{submission.id}")

    assert response.json()["mediaKey"] == str(submission.media_key)
