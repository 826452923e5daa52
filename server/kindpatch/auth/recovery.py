"""Changing a password, and resetting one with a code from staff or by mail."""

from datetime import timedelta
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from kindpatch.audit.service import record_staff_action
from kindpatch.auth.actor import Actor
from kindpatch.auth.passwords import hash_password, verify_password
from kindpatch.auth.reset_codes import create_reset_code, get_code_owner_id, revoke_reset_codes
from kindpatch.auth.schemas import IssuedResetCode, PasswordChange, PasswordResetAcceptance
from kindpatch.auth.sessions import revoke_sessions
from kindpatch.auth.throttling import (
    Limit,
    clear_attempts,
    count_attempt,
    create_account_limit,
    throttle_failures,
)
from kindpatch.core.database import Database
from kindpatch.core.errors import ConflictError, InvalidInputError
from kindpatch.core.mail import Mail, can_send_mail, send_mails
from kindpatch.core.records import lock_record
from kindpatch.settings import Settings
from kindpatch.users.models import User
from kindpatch.users.permissions import lock_supervised_user

RESET_MAIL_SUBJECT = "Your Kindpatch password reset code"
RESET_MAIL_TEXT = """\
Your reset code is {code}

Enter it in the Kindpatch app to choose a new password. It works once, within 24 hours.

If you did not ask for a code, ignore this message. Your password stays the same.
"""


def create_current_password_error() -> InvalidInputError:
    message = "That is not your current password"
    return InvalidInputError("wrong_password", message, {"currentPassword": message})


async def set_password(
    session: AsyncSession, user: User, password_hash: str, *, except_session_id: UUID | None = None
) -> None:
    """`user` is locked, so no concurrent sign-in can add a session that this misses."""
    user.password_hash = password_hash
    await revoke_sessions(session, user.id, except_session_id=except_session_id)
    await revoke_reset_codes(session, user.id)
    await clear_attempts(session, create_account_limit(user.email))


async def change_password(
    database: Database, session: AsyncSession, actor: Actor, change: PasswordChange
) -> None:
    """`session` connects only after the hashing. Wrong passwords count as failed sign-ins."""
    async with database.open_read_session() as read_session:
        verified_user = await read_session.get_one(User, actor.id)
    async with throttle_failures(database, create_account_limit(verified_user.email)):
        if not await verify_password(change.current_password, verified_user.password_hash):
            raise create_current_password_error()
    password_hash = await hash_password(change.new_password)
    user = await lock_record(session, User, actor.id, "user")
    if user.password_hash != verified_user.password_hash:
        raise create_current_password_error()
    await set_password(session, user, password_hash, except_session_id=actor.session_id)


async def issue_reset_code(
    session: AsyncSession, settings: Settings, actor: Actor, user_id: UUID
) -> IssuedResetCode:
    """The new code replaces the user's earlier codes."""
    user = await lock_supervised_user(session, actor, user_id)
    if user.deactivated_at:
        raise ConflictError("user_deactivated", "This account is turned off. Turn it on first.")
    await revoke_reset_codes(session, user.id)
    record_staff_action(session, actor, "password_reset_issued", subject_id=user.id)
    return create_reset_code(session, settings, user.id)


async def count_reset_request(database: Database, client_limit: Limit, email: str) -> None:
    """Every request counts, for unknown addresses too."""
    mail_limit = Limit("reset_mail", email, max_count=3, window=timedelta(hours=1))
    await count_attempt(database, [client_limit, mail_limit])


async def mail_reset_code(database: Database, settings: Settings, email: str) -> None:
    """Run this after the response, so that its duration does not reveal an account.

    Anyone can request a mail, so earlier codes stay valid.
    """
    if not can_send_mail(settings, email):
        return
    async with database.begin_transaction() as session:
        user_id = await session.scalar(
            select(User.id)
            .where(User.email == email, User.deactivated_at.is_(None))
            .with_for_update(read=True)
        )
        if user_id is None:
            return
        reset_code = create_reset_code(session, settings, user_id)
    text = RESET_MAIL_TEXT.format(code=reset_code.code)
    await send_mails(settings, [Mail(email, RESET_MAIL_SUBJECT, text)])


async def verify_reset_code(
    database: Database, settings: Settings, client_limit: Limit, code: str
) -> UUID:
    async with throttle_failures(database, client_limit), database.open_read_session() as session:
        return await get_code_owner_id(session, settings, code)


async def reset_password(
    session: AsyncSession, settings: Settings, user_id: UUID, acceptance: PasswordResetAcceptance
) -> None:
    password_hash = await hash_password(acceptance.password)
    user = await lock_record(session, User, user_id, "user")
    # Checked again under the lock: a concurrent request may have used or revoked the code.
    await get_code_owner_id(session, settings, acceptance.code)
    await set_password(session, user, password_hash)
