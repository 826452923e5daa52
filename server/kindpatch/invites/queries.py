"""Reads invites."""

from typing import Any
from uuid import UUID

from sqlalchemy import Row, bindparam, select
from sqlalchemy.ext.asyncio import AsyncSession

from kindpatch.classes.models import SchoolClass
from kindpatch.core.errors import NotFoundError
from kindpatch.core.mail import is_generated_email
from kindpatch.core.pagination import Page, PageRequest, apply_keyset
from kindpatch.core.search import apply_person_search, plan_for_search
from kindpatch.invites.links import get_invite_link
from kindpatch.invites.models import INVITE_STATUS, IS_INVITE_OUTSTANDING, Invite
from kindpatch.invites.schemas import InviteDetails, InviteFilter
from kindpatch.settings import Settings

SELECT_INVITES = select(
    *Invite.__table__.columns,
    INVITE_STATUS.label("status"),
    SchoolClass.name.label("class_name"),
    SchoolClass.archived.is_(True).label("is_class_archived"),
).outerjoin_from(Invite, SchoolClass)
SELECT_INVITE = SELECT_INVITES.where(Invite.id == bindparam("invite_id"))
SELECT_INVITE_PAGE = apply_keyset(SELECT_INVITES, Invite.created_at, Invite.id, "newest_first")


def build_invite_details(settings: Settings, row: Row[*tuple[Any, ...]]) -> InviteDetails:
    """`row` comes from `SELECT_INVITES`."""
    return InviteDetails(
        **row._asdict(),
        link=get_invite_link(settings, row.code),
        is_email_generated=is_generated_email(row.email),
    )


async def get_invite(session: AsyncSession, settings: Settings, invite_id: UUID) -> InviteDetails:
    row = (await session.execute(SELECT_INVITE, {"invite_id": invite_id})).first()
    if row is None:
        raise NotFoundError("invite")
    return build_invite_details(settings, row)


async def list_invites(
    session: AsyncSession, settings: Settings, invite_filter: InviteFilter, page: PageRequest
) -> Page[InviteDetails]:
    statement = SELECT_INVITE_PAGE
    if invite_filter.class_id:
        statement = statement.where(Invite.class_id == invite_filter.class_id)
    if invite_filter.status == "not_joined":
        statement = statement.where(IS_INVITE_OUTSTANDING)
    elif invite_filter.status:
        statement = statement.where(INVITE_STATUS.in_([invite_filter.status]))
    statement = apply_person_search(statement, invite_filter.search, Invite.name, Invite.email)
    async with plan_for_search(session, invite_filter.search):
        rows = await session.execute(statement, page.get_parameters("newest_first"))
    invites = [build_invite_details(settings, row) for row in rows]
    return page.create_page(invites, lambda invite: (invite.created_at, invite.id))
