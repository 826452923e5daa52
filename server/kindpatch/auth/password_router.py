from uuid import UUID

from fastapi import APIRouter, BackgroundTasks

from kindpatch.auth import recovery, service
from kindpatch.auth.dependencies import RELEASE_CONNECTION, CurrentActor, StaffActor
from kindpatch.auth.schemas import (
    IssuedResetCode,
    PasswordChange,
    PasswordResetAcceptance,
    PasswordResetReceipt,
    PasswordResetRequest,
    SignInResult,
)
from kindpatch.auth.throttling import ClientLimit
from kindpatch.core.dependencies import AppDatabase, AppSettings, Session
from kindpatch.core.routing import SessionRoute

router = APIRouter(tags=["auth"], route_class=SessionRoute)


@router.post("/me/password", status_code=204, dependencies=[RELEASE_CONNECTION])
async def change_my_password(
    change: PasswordChange, actor: CurrentActor, database: AppDatabase, session: Session
) -> None:
    """Ends the user's other sessions."""
    await recovery.change_password(database, session, actor, change)


@router.post("/auth/password-reset/request", status_code=202)
async def request_password_reset(
    body: PasswordResetRequest,
    client_limit: ClientLimit,
    database: AppDatabase,
    settings: AppSettings,
    background_tasks: BackgroundTasks,
) -> PasswordResetReceipt:
    """Mails a code if the server sends mail and the address has an active account."""
    is_mail_enabled = settings.smtp_url is not None
    if is_mail_enabled:
        await recovery.count_reset_request(database, client_limit, body.email)
        background_tasks.add_task(recovery.mail_reset_code, database, settings, body.email)
    return PasswordResetReceipt(is_mail_enabled=is_mail_enabled)


@router.post("/auth/password-reset/accept")
async def accept_password_reset(
    acceptance: PasswordResetAcceptance,
    client_limit: ClientLimit,
    database: AppDatabase,
    session: Session,
    settings: AppSettings,
) -> SignInResult:
    """Sets the password, ends every session of the user and signs them in."""
    user_id = await recovery.verify_reset_code(database, settings, client_limit, acceptance.code)
    await recovery.reset_password(session, settings, user_id, acceptance)
    return await service.sign_in_user(session, settings, user_id)


@router.post("/users/{user_id}/password-reset")
async def issue_password_reset_code(
    user_id: UUID, actor: StaffActor, session: Session, settings: AppSettings
) -> IssuedResetCode:
    """The code is shown once, and replaces the user's earlier codes."""
    return await recovery.issue_reset_code(session, settings, actor, user_id)
