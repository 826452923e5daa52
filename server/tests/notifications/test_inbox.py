from datetime import timedelta
from typing import get_args

import pytest

from kindpatch.classes.models import ClassMember
from kindpatch.core.models import get_current_time
from kindpatch.notifications.models import Notification, NotificationKind
from kindpatch.notifications.permissions import CONDITIONS_BY_KIND

EMPTY_INBOX = {"items": [], "nextCursor": None, "unreadCount": 0}


async def get_inbox(client, **parameters):
    return (await client.get("/notifications", params=parameters)).raise_for_status().json()


async def send_comment(client, post):
    response = await client.post(f"/posts/{post.id}/comments", json={"text": "Wow"})
    return response.raise_for_status().json()


@pytest.fixture
def create_notification(factory, student, release):
    async def create(**overrides):
        notification = Notification(
            user_id=student.id,
            kind="mission_released",
            class_id=release.class_id,
            release_id=release.id,
        )
        return await factory.save_record(notification, **overrides)

    return create


@pytest.fixture
def remove_student(coordinator_client, school_class, student):
    async def remove():
        url = f"/classes/{school_class.id}/members/{student.id}"
        (await coordinator_client.delete(url)).raise_for_status()

    return remove


def test_every_kind_has_a_visibility_condition():
    assert set(CONDITIONS_BY_KIND) == set(get_args(NotificationKind))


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
    await factory.save_record(ClassMember(class_id=other_class.id, user_id=student.id))
    await create_notification()
    await send_comment(outsider_client, await factory.create_post(other_class, student))

    inbox = await get_inbox(student_client)

    assert [item["className"] for item in inbox["items"]] == ["Class 5B", "Class 5A"]


async def test_hidden_post_notification_shows_no_content(student_client, teacher_client, post):
    await teacher_client.post(f"/posts/{post.id}/hide")

    [item] = (await get_inbox(student_client))["items"]

    assert item["kind"] == "post_hidden"
    assert post.text not in item.values()


async def test_unhiding_withdraws_the_notification(student_client, teacher_client, post):
    await teacher_client.post(f"/posts/{post.id}/hide")
    await teacher_client.delete(f"/posts/{post.id}/hide")

    assert await get_inbox(student_client) == EMPTY_INBOX


async def test_hidden_comment_leaves_the_inbox(
    student_client, classmate_client, teacher_client, post
):
    comment = await send_comment(classmate_client, post)

    await teacher_client.post(f"/comments/{comment['id']}/hide")

    assert await get_inbox(student_client) == EMPTY_INBOX


async def test_comment_on_a_hidden_post_leaves_the_inbox(
    student_client, classmate_client, post, factory
):
    await send_comment(classmate_client, post)

    await factory.save_record(post, hidden=True)

    assert await get_inbox(student_client) == EMPTY_INBOX


async def test_postponed_release_leaves_the_inbox(
    student_client, create_notification, release, factory
):
    await create_notification()

    await factory.save_record(release, opens_at=get_current_time() + timedelta(days=1))

    assert await get_inbox(student_client) == EMPTY_INBOX


async def test_removal_from_the_class_empties_the_inbox(
    student_client, classmate_client, create_notification, remove_student, post
):
    await create_notification()
    await create_notification(kind="post_hidden", post_id=post.id, release_id=None)
    await send_comment(classmate_client, post)

    await remove_student()

    assert await get_inbox(student_client) == EMPTY_INBOX


async def test_removed_student_keeps_their_review_result(
    student_client, create_notification, remove_student, factory, release, student
):
    submission = await factory.create_submission(release, student)
    await create_notification(kind="submission_approved", submission_id=submission.id)

    await remove_student()

    assert (await get_inbox(student_client))["unreadCount"] == 1


async def test_inbox_is_private(coordinator_client, classmate_client, create_notification):
    await create_notification()

    assert await get_inbox(coordinator_client) == await get_inbox(classmate_client) == EMPTY_INBOX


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


@pytest.mark.parametrize(
    "create_selection",
    [lambda item: {"ids": [item["id"]]}, lambda item: {"upTo": item["createdAt"]}],
    ids=["ids", "upTo"],
)
async def test_only_the_selection_is_marked_read(
    student_client, create_notification, create_selection
):
    await create_notification()
    [older_item] = (await get_inbox(student_client))["items"]
    await create_notification()

    await student_client.post("/notifications/read", json=create_selection(older_item))

    items = (await get_inbox(student_client))["items"]
    assert [item["readAt"] is None for item in items] == [True, False]


@pytest.mark.parametrize(("body", "expected_unread_count"), [(None, 0), ({"ids": []}, 1)])
async def test_omitted_selection_differs_from_an_empty_one(
    student_client, create_notification, body, expected_unread_count
):
    await create_notification()

    await student_client.post("/notifications/read", json=body)

    assert (await get_inbox(student_client))["unreadCount"] == expected_unread_count


async def test_another_users_notification_stays_unread(
    student_client, classmate_client, create_notification
):
    notification = await create_notification()

    await classmate_client.post("/notifications/read", json={"ids": [str(notification.id)]})

    assert (await get_inbox(student_client))["unreadCount"] == 1


@pytest.mark.parametrize(
    ("method", "path"), [("GET", "/notifications"), ("POST", "/notifications/read")]
)
async def test_anonymous_request_is_refused(anonymous_client, method, path):
    assert (await anonymous_client.request(method, path)).status_code == 401
