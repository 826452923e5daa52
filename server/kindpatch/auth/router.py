from fastapi import APIRouter

from kindpatch.auth import service, sessions
from kindpatch.auth.dependencies import CurrentActor
from kindpatch.auth.schemas import Credentials, SignInResult
from kindpatch.auth.throttling import ClientLimit
from kindpatch.core.dependencies import AppDatabase, AppSettings, Session
from kindpatch.core.routing import SessionRoute

router = APIRouter(tags=["auth"], route_class=SessionRoute)


@router.post("/auth/login")
async def sign_in(
    credentials: Credentials,
    client_limit: ClientLimit,
    database: AppDatabase,
    session: Session,
    settings: AppSettings,
) -> SignInResult:
    user = await service.verify_credentials(database, credentials, client_limit)
    await service.lock_verified_account(session, user)
    return await service.sign_in_user(session, settings, user.id)


@router.post("/auth/logout", status_code=204)
async def sign_out(actor: CurrentActor, session: Session) -> None:
    await sessions.end_session(session, actor)
