"""The routes for the holder of an invite code, who has no account yet."""

from fastapi import APIRouter
from fastapi.responses import HTMLResponse

from kindpatch.auth.schemas import SignInResult
from kindpatch.auth.service import sign_in_user
from kindpatch.auth.throttling import ClientLimit
from kindpatch.core.codes import format_code
from kindpatch.core.dependencies import AppDatabase, AppSettings, Session
from kindpatch.core.errors import ApiError
from kindpatch.core.routing import SessionRoute
from kindpatch.invites import acceptance
from kindpatch.invites.links import get_app_link
from kindpatch.invites.rendering import render_template
from kindpatch.invites.schemas import InviteAcceptance, InviteLookup, InvitePreview

# The page's URL is a secret: it is never cached, indexed or sent as a referrer.
PAGE_HEADERS = {
    "Content-Security-Policy": (
        "default-src 'none'; style-src 'unsafe-inline'; font-src data:; "
        "base-uri 'none'; form-action 'none'; frame-ancestors 'none'"
    ),
    "Cache-Control": "no-store",
    "Referrer-Policy": "no-referrer",
    "X-Robots-Tag": "noindex",
}

router = APIRouter(tags=["invites"], route_class=SessionRoute)


@router.post("/auth/invite/lookup")
async def look_up_invite(
    lookup: InviteLookup, client_limit: ClientLimit, database: AppDatabase
) -> InvitePreview:
    return await acceptance.verify_code(database, lookup.code, client_limit)


@router.post("/auth/invite/accept")
async def accept_invite(
    body: InviteAcceptance,
    client_limit: ClientLimit,
    database: AppDatabase,
    session: Session,
    settings: AppSettings,
) -> SignInResult:
    # A bad code is refused before it costs a password hash.
    await acceptance.verify_code(database, body.code, client_limit)
    user_id = await acceptance.create_invited_user(session, body)
    return await sign_in_user(session, settings, user_id)


@router.get("/invite/{code}", response_class=HTMLResponse)
async def get_invite_page(
    code: str, client_limit: ClientLimit, database: AppDatabase
) -> HTMLResponse:
    """The web page behind an invite link. It names the class, but not the invitee."""
    code = format_code(code)
    try:
        invite = await acceptance.verify_code(database, code, client_limit)
    except ApiError as error:
        html = render_template("invite_page.html", invite=None, message=error.message)
        return HTMLResponse(html, error.status_code, PAGE_HEADERS | error.headers)
    html = render_template(
        "invite_page.html", invite=invite, code=code, app_link=get_app_link(code)
    )
    return HTMLResponse(html, headers=PAGE_HEADERS)
