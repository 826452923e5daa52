from collections.abc import Iterator
from typing import Any
from uuid import UUID

from fastapi import APIRouter
from fastapi.responses import StreamingResponse

from kindpatch.auth.dependencies import (
    RELEASE_CONNECTION,
    CoordinatorActor,
    CurrentActor,
    IdempotentWrite,
)
from kindpatch.core.dependencies import AppDatabase, AppSettings, Session
from kindpatch.core.routing import SessionRoute
from kindpatch.privacy import erasure, export
from kindpatch.users.profile import get_profile
from kindpatch.users.schemas import Profile

ZIP_MEDIA_TYPE = "application/zip"
ZIP_RESPONSES: dict[int | str, dict[str, Any]] = {
    200: {"content": {ZIP_MEDIA_TYPE: {"schema": {"type": "string", "format": "binary"}}}}
}

router = APIRouter(tags=["privacy"], route_class=SessionRoute)


def create_export_response(chunks: Iterator[bytes]) -> StreamingResponse:
    headers = {"Content-Disposition": 'attachment; filename="kindpatch-export.zip"'}
    return StreamingResponse(chunks, media_type=ZIP_MEDIA_TYPE, headers=headers)


@router.get("/me/export", response_class=StreamingResponse, responses=ZIP_RESPONSES)
async def export_my_data(
    actor: CurrentActor, session: Session, settings: AppSettings
) -> StreamingResponse:
    chunks = await export.create_export(session, settings.media_directory, actor, actor.id)
    return create_export_response(chunks)


@router.get(
    "/users/{user_id}/export",
    response_class=StreamingResponse,
    responses=ZIP_RESPONSES,
    dependencies=[RELEASE_CONNECTION],
)
async def export_user_data(
    user_id: UUID, actor: CoordinatorActor, database: AppDatabase, settings: AppSettings
) -> StreamingResponse:
    chunks = await export.create_audited_export(database, settings.media_directory, actor, user_id)
    return create_export_response(chunks)


@router.post("/me/erasure-request")
async def request_my_erasure(
    actor: CurrentActor, session: Session, write: IdempotentWrite
) -> Profile:
    """Notifies the coordinators. Nothing is erased until one of them confirms."""
    if not write.is_replay:
        await erasure.request_erasure(session, actor)
    return await get_profile(session, actor.id)


@router.delete("/me/erasure-request", status_code=204)
async def withdraw_my_erasure_request(
    actor: CurrentActor, session: Session, write: IdempotentWrite
) -> None:
    if not write.is_replay:
        await erasure.clear_erasure_request(session, actor.id)


@router.post("/users/{user_id}/erase", status_code=204, dependencies=[RELEASE_CONNECTION])
async def erase_user(
    user_id: UUID, actor: CoordinatorActor, database: AppDatabase, settings: AppSettings
) -> None:
    """Permanent. It needs no request from the user, so a guardian can ask in person."""
    await erasure.erase_user(database, settings.media_directory, actor, user_id)
