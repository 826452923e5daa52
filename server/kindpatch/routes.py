"""Every router of the HTTP API."""

from kindpatch.audit.router import router as audit_router
from kindpatch.auth.password_router import router as password_router
from kindpatch.auth.router import router as auth_router
from kindpatch.classes.router import router as classes_router
from kindpatch.content_reports.router import router as content_reports_router
from kindpatch.health.router import router as health_router
from kindpatch.invites.public_router import router as public_invites_router
from kindpatch.invites.router import router as invites_router
from kindpatch.journey.router import router as journey_router
from kindpatch.lessons.router import router as lessons_router
from kindpatch.media.router import router as media_router
from kindpatch.media_items.router import router as media_items_router
from kindpatch.mural.comments_router import router as comments_router
from kindpatch.mural.mute_router import router as mute_router
from kindpatch.mural.router import router as posts_router
from kindpatch.notifications.router import router as notifications_router
from kindpatch.privacy.router import router as privacy_router
from kindpatch.releases.router import router as releases_router
from kindpatch.roster.router import router as roster_router
from kindpatch.roster_import.router import router as roster_import_router
from kindpatch.school_summary.router import router as school_summary_router
from kindpatch.submissions.router import router as submissions_router
from kindpatch.users.me_router import router as me_router
from kindpatch.users.router import router as users_router

# A request is matched against the routers in this order, so the busiest come first.
ROUTERS = [
    media_router,
    posts_router,
    submissions_router,
    me_router,
    notifications_router,
    comments_router,
    releases_router,
    roster_router,
    audit_router,
    auth_router,
    password_router,
    classes_router,
    content_reports_router,
    health_router,
    invites_router,
    mute_router,
    public_invites_router,
    roster_import_router,
    journey_router,
    lessons_router,
    media_items_router,
    school_summary_router,
    privacy_router,
    users_router,
]
