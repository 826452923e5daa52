"""The coordinator's invite routes."""

from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Depends, Query

from kindpatch.auth.dependencies import CoordinatorActor, IdempotentWrite, require_coordinator
from kindpatch.classes.permissions import require_writable_class
from kindpatch.core.dependencies import AppSettings, Session
from kindpatch.core.pagination import Page, Pagination
from kindpatch.core.routing import SessionRoute
from kindpatch.core.search import SearchText
from kindpatch.invites import cards, mailing, queries, service
from kindpatch.invites.dependencies import SEND_MAIL_AFTER_COMMIT
from kindpatch.invites.schemas import (
    InviteCards,
    InviteDetails,
    InviteFilter,
    InviteResult,
    MailRetryResult,
    NewInvite,
    StatusFilter,
)

router = APIRouter(
    tags=["invites"], dependencies=[Depends(require_coordinator)], route_class=SessionRoute
)


@router.get("/invites")
async def list_invites(
    session: Session,
    settings: AppSettings,
    page: Pagination,
    class_id: Annotated[UUID | None, Query(alias="classId")] = None,
    status: StatusFilter | None = None,
    search: SearchText = "",
) -> Page[InviteDetails]:
    """`status=not_joined` selects the open and the expired invites."""
    invite_filter = InviteFilter(class_id=class_id, status=status, search=search)
    return await queries.list_invites(session, settings, invite_filter, page)


@router.post("/invites", status_code=201, dependencies=[SEND_MAIL_AFTER_COMMIT])
async def create_invite(
    new_invite: NewInvite,
    actor: CoordinatorActor,
    session: Session,
    settings: AppSettings,
    write: IdempotentWrite,
) -> InviteResult:
    if new_invite.class_id:
        await require_writable_class(session, actor, new_invite.class_id)
    return await service.create_invite(session, settings, write.record_id, new_invite)


@router.post("/invites/retry-mail", dependencies=[SEND_MAIL_AFTER_COMMIT])
async def retry_invite_mails(session: Session) -> MailRetryResult:
    """Mail every open invite whose mail failed again, with its code unchanged."""
    return MailRetryResult(invite_count=await mailing.requeue_failed_mails(session))


@router.get("/invites/cards")
async def get_invite_cards(
    class_id: Annotated[UUID, Query(alias="classId")], session: Session, settings: AppSettings
) -> InviteCards:
    """A self-contained HTML document with one card for each open invite of the class."""
    return await cards.render_cards(session, settings, class_id)


@router.get("/invites/{invite_id}")
async def get_invite(invite_id: UUID, session: Session, settings: AppSettings) -> InviteDetails:
    return await queries.get_invite(session, settings, invite_id)


@router.patch("/invites/{invite_id}", dependencies=[SEND_MAIL_AFTER_COMMIT])
async def renew_invite(
    invite_id: UUID, actor: CoordinatorActor, session: Session, settings: AppSettings
) -> InviteResult:
    """Replace the code, restart the 14 days and mail the invite again."""
    return await service.renew_invite(session, settings, actor, invite_id)


@router.delete("/invites/{invite_id}", status_code=204)
async def revoke_invite(invite_id: UUID, actor: CoordinatorActor, session: Session) -> None:
    await service.revoke_invite(session, actor, invite_id)
