import pytest

from kindpatch.core.models import get_current_time
from tests.support.inbox import EMPTY_INBOX, get_inbox
from tests.support.mural import send_comment


async def test_comment_notifies_the_post_author(student_client, classmate_client, post):
    await send_comment(classmate_client, post)

    [item] = (await get_inbox(student_client))["items"]

    assert (item["kind"], item["postId"]) == ("comment_added", str(post.id))
    assert (item["sender"]["name"], item["commentText"]) == ("Theo Lima", "Wow")
    assert (item["className"], item["readAt"]) == ("Class 5A", None)


async def test_notification_event_carries_ids_only(
    connect_socket, student_client, classmate_client, post
):
    socket = await connect_socket(student_client)

    await send_comment(classmate_client, post)

    [item] = (await get_inbox(student_client))["items"]
    assert await socket.list_event_names() == ["notification:new"]
    assert socket.events[0][1] == {"notificationId": item["id"], "classId": item["classId"]}


async def test_own_action_does_not_notify(student_client, post):
    await send_comment(student_client, post)

    assert await get_inbox(student_client) == EMPTY_INBOX


async def test_release_notification_names_the_mission(student_client, create_notification):
    await create_notification()

    [item] = (await get_inbox(student_client))["items"]

    assert (item["missionTitle"], item["points"], item["sender"]) == ("Write a card", 20, None)


@pytest.mark.parametrize(
    ("kind", "expected_points"), [("submission_approved", 20), ("submission_redo", None)]
)
async def test_review_notification_has_points_only_on_approval(
    student_client, create_notification, factory, release, student, kind, expected_points
):
    submission = await factory.create_submission(release, student)
    await create_notification(kind=kind, submission_id=submission.id, release_id=None)

    [item] = (await get_inbox(student_client))["items"]

    assert (item["releaseId"], item["points"]) == (str(release.id), expected_points)


async def test_inbox_covers_all_classes(
    student_client, outsider_client, create_notification, factory, other_class, student
):
    await factory.add_member(other_class, student)
    await create_notification()
    await send_comment(outsider_client, await factory.create_post(other_class, student))

    inbox = await get_inbox(student_client)

    assert [item["className"] for item in inbox["items"]] == ["Class 5B", "Class 5A"]


async def test_hiding_notifies_the_author(student_client, teacher_client, post):
    await teacher_client.post(f"/posts/{post.id}/hide")

    [item] = (await get_inbox(student_client))["items"]
    assert (item["kind"], item["postId"]) == ("post_hidden", str(post.id))


async def test_hidden_post_notification_holds_no_content(student_client, teacher_client, post):
    await teacher_client.post(f"/posts/{post.id}/hide")

    [item] = (await get_inbox(student_client))["items"]
    assert post.text not in str(item)


async def test_unread_count_covers_all_pages(student_client, create_notification):
    for read_at in (None, None, get_current_time()):
        await create_notification(read_at=read_at)

    inbox = await get_inbox(student_client, limit=1)

    assert (len(inbox["items"]), inbox["unreadCount"]) == (1, 2)


async def test_inbox_is_one_statement_after_authentication(
    student_client, classmate_client, create_notification, post, count_statements
):
    await create_notification()
    await send_comment(classmate_client, post)

    assert await count_statements(student_client.get("/notifications")) == 2
