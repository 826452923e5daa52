"""The printable sheet of a class's invite cards."""

import asyncio
from uuid import UUID

from sqlalchemy import bindparam, func
from sqlalchemy.ext.asyncio import AsyncSession

from kindpatch.classes.models import SchoolClass
from kindpatch.core.errors import NotFoundError
from kindpatch.invites.models import IS_INVITE_OPEN, Invite
from kindpatch.invites.queries import SELECT_INVITES, build_invite_details
from kindpatch.invites.rendering import render_template
from kindpatch.invites.schemas import InviteCards
from kindpatch.settings import Settings

SELECT_OPEN_INVITES = SELECT_INVITES.where(
    Invite.class_id == bindparam("class_id"), IS_INVITE_OPEN
).order_by(func.lower(Invite.name), Invite.email)


async def render_cards(session: AsyncSession, settings: Settings, class_id: UUID) -> InviteCards:
    school_class = await session.get(SchoolClass, class_id)
    if school_class is None:
        raise NotFoundError("class")
    rows = await session.execute(SELECT_OPEN_INVITES, {"class_id": class_id})
    invites = [build_invite_details(settings, row) for row in rows]
    # Encoding a class's QR codes takes long enough to stall the event loop.
    html = await asyncio.to_thread(
        render_template, "invite_cards.html", class_name=school_class.name, invites=invites
    )
    return InviteCards(html=html, card_count=len(invites))
