"""The steps that single invites, acceptance and the roster import share."""

from collections.abc import Sequence
from datetime import timedelta
from typing import Any
from uuid import UUID

from sqlalchemy import ARRAY, Uuid, bindparam, func, select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from kindpatch.classes.membership import queue_membership_event
from kindpatch.classes.models import ClassMember
from kindpatch.core.codes import generate_code
from kindpatch.core.events import queue_access_change
from kindpatch.core.mail import can_send_mail
from kindpatch.core.models import get_current_time
from kindpatch.core.rows import execute_statement
from kindpatch.settings import Settings

INVITE_LIFETIME = timedelta(days=14)

LOCK_INVITES = select(func.pg_advisory_xact_lock(func.hashtext("kindpatch.invites")))
INSERT_MEMBERS = (
    insert(ClassMember)
    .from_select(
        ["class_id", "user_id"],
        select(
            func.unnest(bindparam("class_ids", type_=ARRAY(Uuid))),
            func.unnest(bindparam("user_ids", type_=ARRAY(Uuid))),
        ),
    )
    .on_conflict_do_nothing()
    .returning(ClassMember.class_id, ClassMember.user_id)
)


async def lock_invites(session: AsyncSession) -> None:
    """Serialise invite writes until the transaction ends.

    Each of them decides from rows that may not exist yet, which a row lock cannot cover.
    """
    await session.execute(LOCK_INVITES)


def generate_code_columns(settings: Settings, email: str) -> dict[str, Any]:
    """Return the column values that give an invite a new code and queue its mail."""
    return {
        "code": generate_code(),
        "expires_at": get_current_time() + INVITE_LIFETIME,
        "mail_status": "pending" if can_send_mail(settings, email) else "not_sent",
        "mail_claimed_at": None,
    }


async def enroll_users(session: AsyncSession, memberships: Sequence[tuple[UUID, UUID]]) -> bool:
    """Insert the missing `(class_id, user_id)` pairs, and return whether there was one."""
    parameters = {
        "class_ids": [class_id for class_id, _ in memberships],
        "user_ids": [user_id for _, user_id in memberships],
    }
    new_memberships = (await execute_statement(session, INSERT_MEMBERS, parameters)).all()
    for user_id in {membership.user_id for membership in new_memberships}:
        queue_access_change(session, user_id)
    for class_id, user_id in new_memberships:
        queue_membership_event(session, class_id, user_id)
    return bool(new_memberships)
