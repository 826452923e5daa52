from uuid import UUID

from fastapi import APIRouter

from kindpatch.auth.dependencies import CurrentActor, IdempotentWrite, StaffActor
from kindpatch.content_reports import resolution, service
from kindpatch.content_reports.schemas import (
    OpenReport,
    ReportCreate,
    ReportDecision,
    ReportReceipt,
)
from kindpatch.core.dependencies import Session
from kindpatch.core.pagination import Page, Pagination
from kindpatch.core.routing import SessionRoute

router = APIRouter(tags=["content reports"], route_class=SessionRoute)


@router.post("/content-reports", status_code=201)
async def create_content_report(
    body: ReportCreate, actor: CurrentActor, session: Session, write: IdempotentWrite
) -> ReportReceipt:
    if not write.is_replay:
        await service.create_report(session, actor, write.record_id, body)
    return await service.get_receipt(session, actor, write.record_id, body)


@router.get("/content-reports")
async def list_content_reports(
    actor: StaffActor, session: Session, page: Pagination
) -> Page[OpenReport]:
    return await resolution.list_open_reports(session, actor, page)


@router.post("/content-reports/{report_id}/resolve", status_code=204)
async def resolve_content_report(
    report_id: UUID,
    body: ReportDecision,
    actor: StaffActor,
    session: Session,
    write: IdempotentWrite,
) -> None:
    if not write.is_replay:
        await resolution.resolve_report(session, actor, report_id, body.resolution)
