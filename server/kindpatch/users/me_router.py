from fastapi import APIRouter

from kindpatch.auth.dependencies import CurrentActor
from kindpatch.core.dependencies import Session
from kindpatch.users import profile
from kindpatch.users.schemas import Profile

router = APIRouter(tags=["me"])


@router.get("/me")
async def get_my_profile(actor: CurrentActor, session: Session) -> Profile:
    return await profile.get_profile(session, actor.id)
