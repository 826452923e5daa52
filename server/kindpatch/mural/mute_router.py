from uuid import UUID

from fastapi import APIRouter

from kindpatch.auth.dependencies import CurrentActor, IdempotentWrite
from kindpatch.core.dependencies import Session
from kindpatch.core.routing import SessionRoute
from kindpatch.mural import moderation

router = APIRouter(tags=["mural"], route_class=SessionRoute)


@router.post("/classes/{class_id}/members/{user_id}/mute", status_code=204)
async def mute_student(
    class_id: UUID,
    user_id: UUID,
    actor: CurrentActor,
    session: Session,
    write: IdempotentWrite,
) -> None:
    if not write.is_replay:
        await moderation.set_student_muted(session, actor, class_id, user_id, muted=True)


@router.delete("/classes/{class_id}/members/{user_id}/mute", status_code=204)
async def unmute_student(
    class_id: UUID,
    user_id: UUID,
    actor: CurrentActor,
    session: Session,
    write: IdempotentWrite,
) -> None:
    if not write.is_replay:
        await moderation.set_student_muted(session, actor, class_id, user_id, muted=False)
