"""Creates, renews and revokes invites."""

from uuid import UUID

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from kindpatch.auth.actor import Actor
from kindpatch.classes.permissions import require_writable_class
from kindpatch.core.errors import ConflictError, InvalidInputError, NotFoundError
from kindpatch.core.models import apply_changes, get_current_time
from kindpatch.invites.addresses import EmailGenerator, load_reserved_emails
from kindpatch.invites.enrollment import enroll_users, generate_code_columns, lock_invites
from kindpatch.invites.models import IS_INVITE_ACCEPTABLE, IS_INVITE_OUTSTANDING, Invite
from kindpatch.invites.queries import get_invite
from kindpatch.invites.schemas import InviteOutcome, InviteResult, NewInvite
from kindpatch.settings import Settings
from kindpatch.users.models import User


async def resolve_email(session: AsyncSession, new_invite: NewInvite) -> str:
    if new_invite.email:
        return new_invite.email
    if new_invite.role != "student" or new_invite.name is None:
        message = "Enter a name or an e-mail" if new_invite.role == "student" else "Enter an e-mail"
        raise InvalidInputError("email_required", message, {"email": message})
    reserved_emails = await load_reserved_emails(session, [new_invite.name])
    return EmailGenerator(reserved_emails).generate_email(new_invite.name)


async def find_invitee(session: AsyncSession, invite: Invite) -> User | None:
    """Return the account with the invite's address. Raise 409 if the invite contradicts it."""
    user = await session.scalar(select(User).where(User.email == invite.email))
    if user and user.deactivated_at:
        message = "This account is deactivated. Reactivate it first."
        raise ConflictError("user_deactivated", message, {"email": message})
    if user and user.role != invite.role:
        message = f"This e-mail belongs to a {user.role}"
        raise ConflictError("role_mismatch", message, {"email": message})
    if user is None and (
        other_role := await session.scalar(
            select(Invite.role).where(
                Invite.email == invite.email, Invite.role != invite.role, IS_INVITE_ACCEPTABLE
            )
        )
    ):
        message = f"This e-mail is already invited as a {other_role}"
        raise ConflictError("role_mismatch", message, {"email": message})
    return user


async def issue_invite(session: AsyncSession, settings: Settings, invite: Invite) -> InviteOutcome:
    """Store `invite` with a new code. If its invitee has an account, enrol them instead."""
    user = await find_invitee(session, invite)
    apply_changes(invite, generate_code_columns(settings, invite.email))
    session.add(invite)
    if user is None:
        return "invite"
    invite.name = user.name
    invite.used_at = get_current_time()
    invite.mail_status = "not_sent"
    if invite.class_id and await enroll_users(session, [(invite.class_id, user.id)]):
        return "enroll"
    return "unchanged"


async def get_invite_result(
    session: AsyncSession, settings: Settings, invite: Invite, outcome: InviteOutcome
) -> InviteResult:
    await session.flush()
    details = await get_invite(session, settings, invite.id)
    return InviteResult(**details.model_dump(), outcome=outcome)


async def create_invite(
    session: AsyncSession, settings: Settings, invite_id: UUID, new_invite: NewInvite
) -> InviteResult:
    """Reuse the invite with `invite_id` or with the same address, role and class, if there is one.

    The caller has checked that the class is writable.
    """
    if new_invite.role == "student" and new_invite.class_id is None:
        message = "Choose a class for this student"
        raise InvalidInputError("class_required", message, {"classId": message})
    await lock_invites(session)
    if replayed_invite := await session.get(Invite, invite_id):
        return await get_invite_result(session, settings, replayed_invite, "unchanged")
    identity = {
        "email": await resolve_email(session, new_invite),
        "role": new_invite.role,
        "class_id": new_invite.class_id,
    }
    invite = await session.scalar(select(Invite).filter_by(**identity).where(IS_INVITE_OUTSTANDING))
    is_open = invite is not None and invite.expires_at > get_current_time()
    if invite and is_open and await find_invitee(session, invite) is None:
        return await get_invite_result(session, settings, invite, "unchanged")
    invite = invite or Invite(id=invite_id, **identity)
    invite.name = new_invite.name or invite.name
    outcome = await issue_invite(session, settings, invite)
    return await get_invite_result(session, settings, invite, outcome)


async def lock_unused_invite(session: AsyncSession, actor: Actor, invite_id: UUID) -> Invite:
    await lock_invites(session)
    invite = await session.get(Invite, invite_id)
    if invite is None:
        raise NotFoundError("invite")
    if invite.class_id:
        await require_writable_class(session, actor, invite.class_id)
    if invite.used_at:
        raise ConflictError("invite_used", "This person has already joined")
    return invite


async def renew_invite(
    session: AsyncSession, settings: Settings, actor: Actor, invite_id: UUID
) -> InviteResult:
    invite = await lock_unused_invite(session, actor, invite_id)
    if invite.revoked_at:
        raise ConflictError("invite_revoked", "This invite was revoked. Create a new one.")
    outcome = await issue_invite(session, settings, invite)
    return await get_invite_result(session, settings, invite, outcome)


async def revoke_invite(session: AsyncSession, actor: Actor, invite_id: UUID) -> None:
    invite = await lock_unused_invite(session, actor, invite_id)
    invite.revoked_at = invite.revoked_at or get_current_time()
