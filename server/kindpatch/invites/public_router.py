"""The routes for the holder of an invite code, who has no account yet."""

from fastapi import APIRouter

from kindpatch.auth.schemas import SignInResult
from kindpatch.auth.service import sign_in_user
from kindpatch.core.dependencies import AppDatabase, AppSettings, Session
from kindpatch.invites import acceptance
from kindpatch.invites.schemas import InviteAcceptance, InviteLookup, InvitePreview

router = APIRouter(tags=["invites"])


@router.post("/auth/invite/lookup")
async def look_up_invite(lookup: InviteLookup, database: AppDatabase) -> InvitePreview:
    return await acceptance.look_up_invite(database, lookup.code)


@router.post("/auth/invite/accept")
async def accept_invite(
    body: InviteAcceptance, database: AppDatabase, session: Session, settings: AppSettings
) -> SignInResult:
    # A bad code is refused before it costs a password hash.
    await acceptance.look_up_invite(database, body.code)
    user_id = await acceptance.create_invited_user(session, body)
    return await sign_in_user(session, settings, user_id)
