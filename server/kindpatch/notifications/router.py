from fastapi import APIRouter

from kindpatch.auth.dependencies import CurrentActor, IdempotentWrite
from kindpatch.core.dependencies import Session
from kindpatch.core.pagination import Pagination
from kindpatch.core.routing import SessionRoute
from kindpatch.notifications import service
from kindpatch.notifications.schemas import Inbox, ReadSelection

router = APIRouter(tags=["notifications"], route_class=SessionRoute)


@router.get("/notifications")
async def list_notifications(actor: CurrentActor, session: Session, page: Pagination) -> Inbox:
    return await service.get_inbox(session, actor, page)


@router.post("/notifications/read", status_code=204)
async def mark_notifications_read(
    actor: CurrentActor,
    session: Session,
    write: IdempotentWrite,
    selection: ReadSelection | None = None,
) -> None:
    """Without a body, mark every notification as read."""
    if not write.is_replay:
        await service.mark_as_read(session, actor, selection or ReadSelection())
