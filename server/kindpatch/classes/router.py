from fastapi import APIRouter

from kindpatch.auth.dependencies import CurrentActor
from kindpatch.classes import service
from kindpatch.classes.schemas import ClassSummary
from kindpatch.core.dependencies import Session
from kindpatch.core.pagination import Page, create_single_page

router = APIRouter(tags=["classes"])


@router.get("/classes")
async def list_classes(actor: CurrentActor, session: Session) -> Page[ClassSummary]:
    return create_single_page(await service.list_classes(session, actor))
