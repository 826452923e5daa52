from typing import get_args

from kindpatch.notifications.models import NotificationKind
from kindpatch.notifications.permissions import CONDITIONS_BY_KIND
from tests.support.inbox import EMPTY_INBOX, get_inbox
from tests.support.mural import send_comment
from tests.support.times import get_relative_time


def test_every_kind_has_a_visibility_condition():
    assert set(CONDITIONS_BY_KIND) == set(get_args(NotificationKind))


async def test_unhiding_withdraws_the_notification(student_client, teacher_client, post):
    (await teacher_client.post(f"/posts/{post.id}/hide")).raise_for_status()
    await teacher_client.delete(f"/posts/{post.id}/hide")

    assert await get_inbox(student_client) == EMPTY_INBOX


async def test_hidden_comment_is_not_listed(student_client, classmate_client, teacher_client, post):
    comment = await send_comment(classmate_client, post)

    await teacher_client.post(f"/comments/{comment['id']}/hide")

    assert await get_inbox(student_client) == EMPTY_INBOX


async def test_comment_on_a_hidden_post_is_not_listed(
    student_client, classmate_client, post, factory
):
    await send_comment(classmate_client, post)

    await factory.save_record(post, hidden=True)

    assert await get_inbox(student_client) == EMPTY_INBOX


async def test_postponed_release_is_not_listed(
    student_client, create_notification, release, factory
):
    await create_notification()

    await factory.save_record(release, opens_at=get_relative_time(days=1))

    assert await get_inbox(student_client) == EMPTY_INBOX


async def test_removal_from_the_class_empties_the_inbox(
    student_client, classmate_client, create_notification, factory, student, post
):
    await create_notification()
    await create_notification(kind="post_hidden", post_id=post.id, release_id=None)
    await send_comment(classmate_client, post)

    await factory.remove_memberships(student)

    assert await get_inbox(student_client) == EMPTY_INBOX


async def test_removed_student_keeps_their_review_result(
    student_client, create_notification, factory, release, student
):
    submission = await factory.create_submission(release, student)
    await create_notification(kind="submission_approved", submission_id=submission.id)

    await factory.remove_memberships(student)

    assert (await get_inbox(student_client))["unreadCount"] == 1


async def test_inbox_is_private(coordinator_client, classmate_client, create_notification):
    await create_notification()

    assert await get_inbox(coordinator_client) == await get_inbox(classmate_client) == EMPTY_INBOX
