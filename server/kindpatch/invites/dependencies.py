from fastapi import BackgroundTasks, Depends

from kindpatch.core.dependencies import AppDatabase, AppSettings
from kindpatch.invites.mailing import send_pending_invite_mails


async def schedule_invite_mails(
    background_tasks: BackgroundTasks, database: AppDatabase, settings: AppSettings
) -> None:
    """Background tasks run after a successful response, and therefore after the commit."""
    if settings.smtp_url:
        background_tasks.add_task(send_pending_invite_mails, database, settings)


SEND_MAIL_AFTER_COMMIT = Depends(schedule_invite_mails)
