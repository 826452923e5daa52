"""The schedule of background jobs. Every process runs them, so each job claims its rows."""

from apscheduler.schedulers.asyncio import AsyncIOScheduler

from kindpatch.auth.reset_codes import delete_expired_reset_codes
from kindpatch.auth.sessions import delete_expired_sessions
from kindpatch.auth.throttling import delete_expired_counters
from kindpatch.core.database import Database
from kindpatch.core.models import get_current_time
from kindpatch.invites.mailing import send_pending_invite_mails
from kindpatch.media.cleanup import delete_expired_media
from kindpatch.releases.notifications import notify_opened_releases
from kindpatch.settings import Settings
from kindpatch.submissions.transfers import transfer_archived_submissions


def create_scheduler(database: Database, settings: Settings) -> AsyncIOScheduler:
    """Each job also runs at start-up, which covers any downtime."""
    scheduler = AsyncIOScheduler(timezone="UTC", job_defaults={"misfire_grace_time": None})
    options = {"trigger": "interval", "next_run_time": get_current_time()}
    scheduler.add_job(delete_expired_sessions, args=[database], hours=24, **options)
    scheduler.add_job(delete_expired_reset_codes, args=[database], hours=24, **options)
    scheduler.add_job(delete_expired_counters, args=[database], minutes=10, **options)
    scheduler.add_job(send_pending_invite_mails, args=[database, settings], minutes=1, **options)
    scheduler.add_job(
        delete_expired_media, args=[database, settings.media_directory], hours=1, **options
    )
    scheduler.add_job(notify_opened_releases, args=[database], seconds=3, **options)
    scheduler.add_job(transfer_archived_submissions, args=[database], minutes=1, **options)
    return scheduler
