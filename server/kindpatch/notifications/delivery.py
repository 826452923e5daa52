"""Stores notifications in the caller's transaction."""

from collections.abc import Iterable
from uuid import UUID

from sqlalchemy import (
    ARRAY,
    ColumnElement,
    Executable,
    Text,
    Uuid,
    any_,
    bindparam,
    exists,
    func,
    insert,
    or_,
    select,
)
from sqlalchemy.ext.asyncio import AsyncSession

from kindpatch.auth.actor import CURRENT_TIME
from kindpatch.classes.models import ClassMember
from kindpatch.core.events import get_user_room, queue_event
from kindpatch.core.models import get_current_time
from kindpatch.core.rows import execute_statement
from kindpatch.notifications.models import Notification, NotificationKind
from kindpatch.users.models import User

REFERENCE_NAMES = (
    "sender_id",
    "class_id",
    "release_id",
    "submission_id",
    "post_id",
    "comment_id",
    "report_id",
)
REFERENCES = {name: bindparam(f"new_{name}", type_=Uuid) for name in REFERENCE_NAMES}

CAN_READ_CLASS = or_(
    User.role == "coordinator",
    exists().where(ClassMember.user_id == User.id, ClassMember.class_id == REFERENCES["class_id"]),
)


def build_notification_insert(*recipient_conditions: ColumnElement[bool]) -> Executable:
    rows = select(
        func.gen_random_uuid(),
        User.id,
        bindparam("new_kind", type_=Text),
        CURRENT_TIME,
        *REFERENCES.values(),
    ).where(User.id == any_(bindparam("recipient_ids", type_=ARRAY(Uuid))), *recipient_conditions)
    return (
        insert(Notification)
        .from_select(["id", "user_id", "kind", "created_at", *REFERENCES], rows)
        .returning(Notification.id, Notification.user_id)
    )


INSERT_FOR_USERS = build_notification_insert()
INSERT_FOR_CLASS_READERS = build_notification_insert(CAN_READ_CLASS)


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
    class_readers_only: bool = False,
) -> None:
    """Notify each of `user_ids` except `sender_id`.

    `class_readers_only` also leaves out the users who cannot read `class_id`.
    """
    recipient_ids = list(set(user_ids) - {sender_id})
    if not recipient_ids:
        return
    parameters = {
        "recipient_ids": recipient_ids,
        "current_instant": get_current_time(),
        "new_kind": kind,
        "new_sender_id": sender_id,
        "new_class_id": class_id,
        "new_release_id": release_id,
        "new_submission_id": submission_id,
        "new_post_id": post_id,
        "new_comment_id": comment_id,
        "new_report_id": report_id,
    }
    statement = INSERT_FOR_CLASS_READERS if class_readers_only else INSERT_FOR_USERS
    class_ids = {"classId": class_id} if class_id else {}
    for notification_id, user_id in await execute_statement(session, statement, parameters):
        ids = {"notificationId": notification_id, **class_ids}
        queue_event(session, "notification:new", [get_user_room(user_id)], ids)
