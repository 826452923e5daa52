"""Turns an invite code into an account."""

from uuid import UUID, uuid4

from sqlalchemy import bindparam, func, select, update
from sqlalchemy.ext.asyncio import AsyncSession

from kindpatch.auth.passwords import hash_password
from kindpatch.auth.throttling import Limit, throttle_failures
from kindpatch.core.database import Database
from kindpatch.core.errors import ConflictError, ForbiddenError, GoneError, NotFoundError
from kindpatch.invites.enrollment import enroll_users, lock_invites
from kindpatch.invites.models import IS_INVITE_ACCEPTABLE, Invite
from kindpatch.invites.queries import SELECT_INVITES
from kindpatch.invites.schemas import InviteAcceptance, InvitePreview
from kindpatch.users.models import User

GONE_MESSAGES = {
    "expired": "This is an expired invite. Ask your school for a new one.",
    "used": "This invite was already used. Sign in instead.",
    "revoked": "This invite was cancelled. Ask your school for a new one.",
}

SELECT_INVITE_BY_CODE = SELECT_INVITES.add_columns(
    select(User.id).where(User.email == Invite.email).exists().label("has_account")
).where(Invite.code == bindparam("code"))
USE_OPEN_INVITES = (
    update(Invite)
    .where(
        Invite.email == bindparam("invitee_email"),
        Invite.role == bindparam("invitee_role"),
        IS_INVITE_ACCEPTABLE,
    )
    .values(used_at=func.now())
    .returning(Invite.class_id)
)


async def get_acceptable_invite(session: AsyncSession, code: str) -> InvitePreview:
    row = (await session.execute(SELECT_INVITE_BY_CODE, {"code": code})).first()
    if row is None:
        raise NotFoundError("invite", "We don't know this code. Check it and try again.")
    if row.status != "open":
        raise GoneError(f"invite_{row.status}", GONE_MESSAGES[row.status])
    if row.is_class_archived:
        raise ForbiddenError("class_archived", "This class has ended. Ask your school for help.")
    if row.has_account:
        raise ConflictError("account_exists", "You already have an account. Sign in instead.")
    return InvitePreview.model_validate(row)


async def verify_code(database: Database, code: str, client_limit: Limit) -> InvitePreview:
    async with throttle_failures(database, client_limit), database.open_read_session() as session:
        return await get_acceptable_invite(session, code)


async def create_invited_user(session: AsyncSession, acceptance: InviteAcceptance) -> UUID:
    """Create the account and enrol it through every open invite for its address and role.

    `session` has not connected yet, so no connection is held while the password is hashed.
    """
    password_hash = await hash_password(acceptance.password)
    await lock_invites(session)
    invite = await get_acceptable_invite(session, acceptance.code)
    user = User(
        id=uuid4(),
        email=invite.email,
        name=acceptance.name,
        role=invite.role,
        password_hash=password_hash,
    )
    session.add(user)
    await session.flush()
    connection = await session.connection()
    class_ids = await connection.scalars(
        USE_OPEN_INVITES, {"invitee_email": invite.email, "invitee_role": invite.role}
    )
    await enroll_users(session, [(class_id, user.id) for class_id in class_ids if class_id])
    return user.id
