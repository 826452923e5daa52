"""Mails invites. The `pending` rows are the queue, so a crash loses no mail."""

from datetime import timedelta

from sqlalchemy import case, func, literal, or_, select, update
from sqlalchemy.ext.asyncio import AsyncSession

from kindpatch.core.database import Database
from kindpatch.core.mail import Mail, send_mails
from kindpatch.invites.models import IS_INVITE_ACCEPTABLE, Invite
from kindpatch.invites.queries import SELECT_INVITES, build_invite_details
from kindpatch.invites.rendering import render_template
from kindpatch.invites.schemas import InviteDetails
from kindpatch.settings import Settings

BATCH_SIZE = 50
# A claim this old belongs to a process that stopped before it recorded the result.
CLAIM_TIMEOUT = timedelta(minutes=10)

CLAIMABLE_INVITES = (
    select(Invite.id)
    .where(
        Invite.mail_status == literal("pending", literal_execute=True),
        or_(Invite.mail_claimed_at.is_(None), Invite.mail_claimed_at < func.now() - CLAIM_TIMEOUT),
    )
    .limit(BATCH_SIZE)
    .with_for_update(skip_locked=True)
    .cte()
)
CLAIM_BATCH = (
    update(Invite)
    .where(Invite.id == CLAIMABLE_INVITES.c.id)
    .values(mail_claimed_at=func.now())
    .returning(Invite.id)
)
REQUEUE_FAILED_MAILS = (
    update(Invite)
    .where(Invite.mail_status == literal("failed", literal_execute=True), IS_INVITE_ACCEPTABLE)
    .values(mail_status="pending", mail_claimed_at=None)
    .returning(Invite.id)
)


def build_invite_mail(invite: InviteDetails) -> Mail:
    subject = f"Join {invite.class_name or 'your school'} on Kindpatch"
    return Mail(invite.email, subject, render_template("invite_mail.txt", invite=invite))


async def claim_pending_invites(database: Database, settings: Settings) -> list[InviteDetails]:
    async with database.begin_transaction() as session:
        invite_ids = (await session.scalars(CLAIM_BATCH)).all()
        rows = await session.execute(SELECT_INVITES.where(Invite.id.in_(invite_ids)))
        return [build_invite_details(settings, row) for row in rows]


async def send_pending_invite_mails(database: Database, settings: Settings) -> None:
    """Drain the queue. No database connection is held while the SMTP server responds."""
    while invites := await claim_pending_invites(database, settings):
        open_invites = [
            invite for invite in invites if invite.status == "open" and not invite.is_class_archived
        ]
        results = await send_mails(settings, [build_invite_mail(invite) for invite in open_invites])
        statuses = dict.fromkeys((invite.code for invite in invites), "not_sent")
        for invite, is_sent in zip(open_invites, results, strict=True):
            statuses[invite.code] = "sent" if is_sent else "failed"
        # Matching by code leaves an invite pending if it was renewed during the batch.
        async with database.begin_transaction() as session:
            await session.execute(
                update(Invite)
                .where(Invite.code.in_(statuses))
                .values(mail_status=case(statuses, value=Invite.code))
            )


async def requeue_failed_mails(session: AsyncSession) -> int:
    return len((await session.scalars(REQUEUE_FAILED_MAILS)).all())
