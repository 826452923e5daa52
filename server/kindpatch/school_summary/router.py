from fastapi import APIRouter

from kindpatch.auth.dependencies import CoordinatorActor
from kindpatch.core.dependencies import Session
from kindpatch.core.routing import SessionRoute
from kindpatch.school_summary import service
from kindpatch.school_summary.schemas import SchoolSummary

router = APIRouter(tags=["school"], route_class=SessionRoute)


@router.get("/school/summary")
async def get_school_summary(actor: CoordinatorActor, session: Session) -> SchoolSummary:
    return await service.get_school_summary(session, actor)
