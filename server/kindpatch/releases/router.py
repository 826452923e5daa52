from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query

from kindpatch.auth.dependencies import CurrentActor, IdempotentWrite
from kindpatch.core.dependencies import Session
from kindpatch.core.pagination import Page, create_single_page
from kindpatch.core.routing import SessionRoute
from kindpatch.releases import class_missions, service
from kindpatch.releases.schemas import (
    ClassMission,
    ReleaseCreate,
    ReleaseDetail,
    ReleaseStudent,
    ReleaseUpdate,
)

router = APIRouter(tags=["releases"], route_class=SessionRoute)


@router.get("/releases")
async def list_releases(
    actor: CurrentActor,
    session: Session,
    class_id: Annotated[UUID | None, Query(alias="classId")] = None,
    mission_id: Annotated[UUID | None, Query(alias="missionId")] = None,
) -> Page[ReleaseDetail]:
    """Without `classId`, list the releases of all of the user's classes."""
    return create_single_page(await service.list_releases(session, actor, class_id, mission_id))


@router.post("/releases", status_code=201)
async def create_release(
    body: ReleaseCreate, actor: CurrentActor, session: Session, write: IdempotentWrite
) -> ReleaseDetail:
    if not write.is_replay:
        await service.create_release(session, actor, write.record_id, body)
    return await service.get_release(session, actor, write.record_id)


@router.get("/releases/{release_id}")
async def get_release(release_id: UUID, actor: CurrentActor, session: Session) -> ReleaseDetail:
    return await service.get_release(session, actor, release_id)


@router.patch("/releases/{release_id}")
async def update_release(
    release_id: UUID,
    body: ReleaseUpdate,
    actor: CurrentActor,
    session: Session,
    write: IdempotentWrite,
) -> ReleaseDetail:
    if not write.is_replay:
        await service.update_release(session, actor, release_id, body)
    return await service.get_release(session, actor, release_id)


@router.delete("/releases/{release_id}", status_code=204)
async def delete_release(
    release_id: UUID, actor: CurrentActor, session: Session, write: IdempotentWrite
) -> None:
    if not write.is_replay:
        await service.delete_release(session, actor, release_id)


@router.get("/releases/{release_id}/students")
async def list_release_students(
    release_id: UUID, actor: CurrentActor, session: Session
) -> Page[ReleaseStudent]:
    students = await class_missions.list_release_students(session, actor, release_id)
    return create_single_page(students)


@router.get("/classes/{class_id}/missions")
async def list_class_missions(
    class_id: UUID, actor: CurrentActor, session: Session
) -> Page[ClassMission]:
    """List every mission of the journey, released or not, in journey order."""
    return create_single_page(await class_missions.list_class_missions(session, actor, class_id))
