from uuid import UUID

from fastapi import APIRouter

from kindpatch.auth.dependencies import CurrentActor, IdempotentWrite
from kindpatch.core.dependencies import Session
from kindpatch.core.pagination import Page, Pagination
from kindpatch.core.routing import SessionRoute
from kindpatch.mural import comments, moderation
from kindpatch.mural.schemas import CommentCreate, PostComment

router = APIRouter(tags=["mural"], route_class=SessionRoute)


@router.get("/posts/{post_id}/comments")
async def list_comments(
    post_id: UUID, actor: CurrentActor, session: Session, page: Pagination
) -> Page[PostComment]:
    return await comments.list_comments(session, actor, post_id, page)


@router.post("/posts/{post_id}/comments", status_code=201)
async def create_comment(
    post_id: UUID,
    body: CommentCreate,
    actor: CurrentActor,
    session: Session,
    write: IdempotentWrite,
) -> PostComment:
    if not write.is_replay:
        await comments.create_comment(
            session, actor, post_id, comment_id=write.record_id, text=body.text
        )
    return await comments.get_comment(session, actor, write.record_id)


@router.delete("/comments/{comment_id}", status_code=204)
async def delete_comment(
    comment_id: UUID, actor: CurrentActor, session: Session, write: IdempotentWrite
) -> None:
    if not write.is_replay:
        await comments.delete_comment(session, actor, comment_id)


@router.post("/comments/{comment_id}/hide")
async def hide_comment(
    comment_id: UUID, actor: CurrentActor, session: Session, write: IdempotentWrite
) -> PostComment:
    if not write.is_replay:
        await moderation.set_comment_hidden(session, actor, comment_id, hidden=True)
    return await comments.get_comment(session, actor, comment_id)


@router.delete("/comments/{comment_id}/hide")
async def unhide_comment(
    comment_id: UUID, actor: CurrentActor, session: Session, write: IdempotentWrite
) -> PostComment:
    if not write.is_replay:
        await moderation.set_comment_hidden(session, actor, comment_id, hidden=False)
    return await comments.get_comment(session, actor, comment_id)
