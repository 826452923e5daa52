from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query

from kindpatch.auth.dependencies import CoordinatorActor, IdempotentWrite, StaffActor
from kindpatch.core.dependencies import Session
from kindpatch.core.pagination import Page, Pagination
from kindpatch.core.routing import SessionRoute
from kindpatch.core.search import SearchText
from kindpatch.lessons import copying, queries, service
from kindpatch.lessons.schemas import (
    CopyResult,
    LessonCopyRequest,
    LessonCreate,
    LessonRecord,
    LessonUpdate,
    ScheduleCopyRequest,
)

router = APIRouter(tags=["lessons"], route_class=SessionRoute)


@router.get("/lessons")
async def list_lessons(
    actor: StaffActor,
    session: Session,
    page: Pagination,
    class_id: Annotated[UUID | None, Query(alias="classId")] = None,
    search: SearchText = "",
) -> Page[LessonRecord]:
    """With `classId`, the class's whole schedule. Without it, one page of the school's lessons."""
    if class_id:
        return await queries.list_class_lessons(session, actor, class_id, search)
    return await queries.list_school_lessons(session, actor, search, page)


@router.post("/lessons", status_code=201)
async def create_lesson(
    actor: CoordinatorActor, session: Session, write: IdempotentWrite, body: LessonCreate
) -> LessonRecord:
    if not write.is_replay:
        await service.create_lesson(session, actor, write.record_id, body)
    return await queries.get_lesson(session, actor, write.record_id)


@router.get("/lessons/{lesson_id}")
async def get_lesson(actor: StaffActor, session: Session, lesson_id: UUID) -> LessonRecord:
    return await queries.get_lesson(session, actor, lesson_id)


@router.patch("/lessons/{lesson_id}")
async def update_lesson(
    actor: CoordinatorActor, session: Session, lesson_id: UUID, body: LessonUpdate
) -> LessonRecord:
    await service.update_lesson(session, actor, lesson_id, body)
    return await queries.get_lesson(session, actor, lesson_id)


@router.delete("/lessons/{lesson_id}", status_code=204)
async def delete_lesson(actor: CoordinatorActor, session: Session, lesson_id: UUID) -> None:
    await service.delete_lesson(session, actor, lesson_id)


@router.post("/lessons/{lesson_id}/copy")
async def copy_lesson(
    _: CoordinatorActor, session: Session, lesson_id: UUID, body: LessonCopyRequest
) -> CopyResult:
    return await copying.copy_lesson(session, lesson_id, body.targets)


@router.post("/classes/{class_id}/lessons/copy")
async def copy_schedule(
    _: CoordinatorActor, session: Session, class_id: UUID, body: ScheduleCopyRequest
) -> CopyResult:
    return await copying.copy_schedule(session, class_id, set(body.class_ids))
