from fastapi import APIRouter

from kindpatch.auth import service, sessions
from kindpatch.auth.dependencies import CurrentActor
from kindpatch.auth.schemas import Credentials, SignInResult
from kindpatch.core.dependencies import AppDatabase, AppSettings, Session

router = APIRouter(tags=["auth"])


@router.post("/auth/login")
async def sign_in(
    credentials: Credentials, database: AppDatabase, session: Session, settings: AppSettings
) -> SignInResult:
    user_id = await service.verify_credentials(database, credentials)
    return await service.sign_in_user(session, settings, user_id)


@router.post("/auth/logout", status_code=204)
async def sign_out(actor: CurrentActor, session: Session) -> None:
    await sessions.end_session(session, actor)
