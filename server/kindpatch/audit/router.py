from fastapi import APIRouter

from kindpatch.audit import log
from kindpatch.audit.schemas import AuditEntryDetail
from kindpatch.auth.dependencies import CoordinatorActor
from kindpatch.core.dependencies import Session
from kindpatch.core.pagination import Page, Pagination
from kindpatch.core.routing import SessionRoute

router = APIRouter(tags=["audit"], route_class=SessionRoute)


@router.get("/audit-entries")
async def list_audit_entries(
    _: CoordinatorActor, session: Session, page: Pagination
) -> Page[AuditEntryDetail]:
    return await log.list_entries(session, page)
