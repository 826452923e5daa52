"""Stores notifications in the caller's transaction."""

from collections.abc import Iterable
from uuid import UUID

from sqlalchemy import insert
from sqlalchemy.ext.asyncio import AsyncSession

from kindpatch.core.events import get_user_room, queue_event
from kindpatch.notifications.models import Notification, NotificationKind

INSERT_NOTIFICATIONS = insert(Notification).returning(Notification.id, Notification.user_id)


async def notify_users(
    session: AsyncSession,
    kind: NotificationKind,
    user_ids: Iterable[UUID],
    *,
    sender_id: UUID | None,
    class_id: UUID | None = None,
    release_id: UUID | None = None,
    submission_id: UUID | None = None,
    post_id: UUID | None = None,
    comment_id: UUID | None = None,
    report_id: UUID | None = None,
) -> None:
    """Notify each of `user_ids` except `sender_id`. The referenced rows must be flushed."""
    rows = [
        {
            "user_id": user_id,
            "kind": kind,
            "sender_id": sender_id,
            "class_id": class_id,
            "release_id": release_id,
            "submission_id": submission_id,
            "post_id": post_id,
            "comment_id": comment_id,
            "report_id": report_id,
        }
        for user_id in set(user_ids) - {sender_id}
    ]
    if not rows:
        return
    class_ids = {"classId": class_id} if class_id else {}
    connection = await session.connection()
    for notification_id, user_id in await connection.execute(INSERT_NOTIFICATIONS, rows):
        ids = {"notificationId": notification_id, **class_ids}
        queue_event(session, "notification:new", [get_user_room(user_id)], ids)
