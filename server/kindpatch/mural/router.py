from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query

from kindpatch.auth.dependencies import CurrentActor, IdempotentWrite
from kindpatch.core.dependencies import Session
from kindpatch.core.pagination import Page, Pagination
from kindpatch.core.routing import SessionRoute
from kindpatch.mural import feed, moderation, service
from kindpatch.mural.schemas import MuralPost, PostCreate, PostUpdate, ShareCreate

router = APIRouter(tags=["mural"], route_class=SessionRoute)


@router.get("/posts")
async def list_posts(
    class_id: Annotated[UUID, Query(alias="classId")],
    actor: CurrentActor,
    session: Session,
    page: Pagination,
    pinned: Annotated[bool, Query(description="Return pinned posts only")] = False,
) -> Page[MuralPost]:
    return await feed.list_posts(session, actor, class_id, page, pinned_only=pinned)


@router.post("/posts", status_code=201)
async def create_post(
    body: PostCreate, actor: CurrentActor, session: Session, write: IdempotentWrite
) -> MuralPost:
    if not write.is_replay:
        await service.create_post(session, actor, write.record_id, body)
    return await feed.get_post(session, actor, write.record_id)


@router.get("/posts/{post_id}")
async def get_post(post_id: UUID, actor: CurrentActor, session: Session) -> MuralPost:
    return await feed.get_post(session, actor, post_id)


@router.patch("/posts/{post_id}")
async def update_post(
    post_id: UUID, body: PostUpdate, actor: CurrentActor, session: Session, write: IdempotentWrite
) -> MuralPost:
    if not write.is_replay:
        await service.update_post(session, actor, post_id, body)
    return await feed.get_post(session, actor, post_id)


@router.delete("/posts/{post_id}", status_code=204)
async def delete_post(
    post_id: UUID, actor: CurrentActor, session: Session, write: IdempotentWrite
) -> None:
    if not write.is_replay:
        await service.delete_post(session, actor, post_id)


@router.post("/posts/{post_id}/share", status_code=201)
async def share_post(
    post_id: UUID,
    body: ShareCreate,
    actor: CurrentActor,
    session: Session,
    write: IdempotentWrite,
) -> MuralPost:
    if not write.is_replay:
        await service.share_post(
            session, actor, post_id, share_id=write.record_id, class_id=body.class_id
        )
    return await feed.get_post(session, actor, write.record_id)


@router.post("/posts/{post_id}/like")
async def like_post(
    post_id: UUID, actor: CurrentActor, session: Session, write: IdempotentWrite
) -> MuralPost:
    if not write.is_replay:
        await service.set_post_liked(session, actor, post_id, liked=True)
    return await feed.get_post(session, actor, post_id)


@router.delete("/posts/{post_id}/like")
async def unlike_post(
    post_id: UUID, actor: CurrentActor, session: Session, write: IdempotentWrite
) -> MuralPost:
    if not write.is_replay:
        await service.set_post_liked(session, actor, post_id, liked=False)
    return await feed.get_post(session, actor, post_id)


@router.post("/posts/{post_id}/hide")
async def hide_post(
    post_id: UUID, actor: CurrentActor, session: Session, write: IdempotentWrite
) -> MuralPost:
    if not write.is_replay:
        await moderation.set_post_hidden(session, actor, post_id, hidden=True)
    return await feed.get_post(session, actor, post_id)


@router.delete("/posts/{post_id}/hide")
async def unhide_post(
    post_id: UUID, actor: CurrentActor, session: Session, write: IdempotentWrite
) -> MuralPost:
    if not write.is_replay:
        await moderation.set_post_hidden(session, actor, post_id, hidden=False)
    return await feed.get_post(session, actor, post_id)


@router.post("/posts/{post_id}/pin")
async def pin_post(
    post_id: UUID, actor: CurrentActor, session: Session, write: IdempotentWrite
) -> MuralPost:
    if not write.is_replay:
        await moderation.set_post_pinned(session, actor, post_id, pinned=True)
    return await feed.get_post(session, actor, post_id)


@router.delete("/posts/{post_id}/pin")
async def unpin_post(
    post_id: UUID, actor: CurrentActor, session: Session, write: IdempotentWrite
) -> MuralPost:
    if not write.is_replay:
        await moderation.set_post_pinned(session, actor, post_id, pinned=False)
    return await feed.get_post(session, actor, post_id)
