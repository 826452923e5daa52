from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query

from kindpatch.auth.dependencies import CoordinatorActor, CurrentActor, IdempotentWrite
from kindpatch.core.dependencies import Session
from kindpatch.core.pagination import Pagination
from kindpatch.core.routing import SessionRoute
from kindpatch.core.search import SearchText
from kindpatch.media_items import queries, service
from kindpatch.media_items.models import MediaSection
from kindpatch.media_items.schemas import (
    MediaItemCreate,
    MediaItemFilter,
    MediaItemPage,
    MediaItemRecord,
    MediaItemUpdate,
)

router = APIRouter(tags=["media items"], route_class=SessionRoute)


@router.get("/media-items")
async def list_media_items(
    actor: CurrentActor,
    session: Session,
    page: Pagination,
    section: MediaSection | None = None,
    value_id: Annotated[UUID | None, Query(alias="valueId")] = None,
    published: bool | None = None,
    search: SearchText = "",
) -> MediaItemPage:
    """Newest first. Only coordinators get drafts."""
    item_filter = MediaItemFilter(
        section=section, value_id=value_id, published=published, search=search
    )
    return await queries.list_media_items(session, actor, item_filter, page)


@router.post("/media-items", status_code=201)
async def create_media_item(
    actor: CoordinatorActor, session: Session, write: IdempotentWrite, body: MediaItemCreate
) -> MediaItemRecord:
    if not write.is_replay:
        await service.create_media_item(session, actor, write.record_id, body)
    return await queries.get_media_item(session, actor, write.record_id)


@router.get("/media-items/{item_id}")
async def get_media_item(actor: CurrentActor, session: Session, item_id: UUID) -> MediaItemRecord:
    return await queries.get_media_item(session, actor, item_id)


@router.patch("/media-items/{item_id}")
async def update_media_item(
    actor: CoordinatorActor, session: Session, item_id: UUID, body: MediaItemUpdate
) -> MediaItemRecord:
    await service.update_media_item(session, actor, item_id, body)
    return await queries.get_media_item(session, actor, item_id)


@router.delete("/media-items/{item_id}", status_code=204)
async def delete_media_item(_: CoordinatorActor, session: Session, item_id: UUID) -> None:
    await service.delete_media_item(session, item_id)
