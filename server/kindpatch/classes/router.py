from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query

from kindpatch.auth.dependencies import CoordinatorActor, CurrentActor, IdempotentWrite
from kindpatch.classes import directory, membership, service
from kindpatch.classes.schemas import (
    ClassCreate,
    ClassDetail,
    ClassSummary,
    ClassUpdate,
    MemberAddition,
)
from kindpatch.core.cursors import SearchQuery
from kindpatch.core.dependencies import Session
from kindpatch.core.pagination import Page
from kindpatch.core.routing import SessionRoute

router = APIRouter(tags=["classes"], route_class=SessionRoute)


@router.get("/classes")
async def list_classes(
    actor: CurrentActor, session: Session, query: Annotated[SearchQuery, Query()]
) -> Page[ClassSummary]:
    """Each word of `search` is in the name or the term. Archived classes come last."""
    return await directory.list_classes(session, actor, query)


@router.post("/classes", status_code=201)
async def create_class(
    actor: CoordinatorActor, session: Session, write: IdempotentWrite, body: ClassCreate
) -> ClassDetail:
    if not write.is_replay:
        await service.create_class(session, write.record_id, body)
    return await service.get_class(session, actor, write.record_id)


@router.get("/classes/{class_id}")
async def get_class(actor: CurrentActor, session: Session, class_id: UUID) -> ClassDetail:
    return await service.get_class(session, actor, class_id)


@router.patch("/classes/{class_id}")
async def update_class(
    actor: CoordinatorActor, session: Session, class_id: UUID, body: ClassUpdate
) -> ClassDetail:
    await service.update_class(session, class_id, body)
    return await service.get_class(session, actor, class_id)


@router.delete("/classes/{class_id}", status_code=204)
async def delete_class(_: CoordinatorActor, session: Session, class_id: UUID) -> None:
    await service.delete_class(session, class_id)


@router.put("/classes/{class_id}/members/{user_id}")
async def add_class_member(
    actor: CoordinatorActor,
    session: Session,
    class_id: UUID,
    user_id: UUID,
    body: MemberAddition | None = None,
) -> ClassDetail:
    moved_from_class_id = body.moved_from_class_id if body else None
    await membership.add_member(session, actor, class_id, user_id, moved_from_class_id)
    return await service.get_class(session, actor, class_id)


@router.delete("/classes/{class_id}/members/{user_id}", status_code=204)
async def remove_class_member(
    actor: CoordinatorActor, session: Session, class_id: UUID, user_id: UUID
) -> None:
    await membership.remove_member(session, actor, class_id, user_id)
