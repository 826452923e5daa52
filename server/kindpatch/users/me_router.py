from fastapi import APIRouter

from kindpatch.auth.dependencies import CurrentActor, IdempotentWrite
from kindpatch.core.dependencies import Session
from kindpatch.core.routing import SessionRoute
from kindpatch.users import profile, service
from kindpatch.users.schemas import Profile, ProfileChanges

router = APIRouter(tags=["me"], route_class=SessionRoute)


@router.get("/me")
async def get_my_profile(actor: CurrentActor, session: Session) -> Profile:
    return await profile.get_profile(session, actor.id)


@router.patch("/me")
async def update_my_profile(
    changes: ProfileChanges, actor: CurrentActor, session: Session, write: IdempotentWrite
) -> Profile:
    if not write.is_replay:
        await service.update_profile(session, actor, changes)
    return await profile.get_profile(session, actor.id)
