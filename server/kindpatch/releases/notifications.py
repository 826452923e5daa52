"""Notifies a class once when a release opens."""

from datetime import datetime

from sqlalchemy import bindparam, delete, select
from sqlalchemy.ext.asyncio import AsyncSession

from kindpatch.classes.members import list_student_ids
from kindpatch.classes.models import SchoolClass
from kindpatch.core.database import Database
from kindpatch.core.events import get_class_room, queue_event
from kindpatch.core.models import get_current_time
from kindpatch.notifications.delivery import notify_users
from kindpatch.notifications.models import Notification
from kindpatch.releases.models import Release

BATCH_SIZE = 50

# The row lock is the claim: another process skips the row, and later finds `notified_at` set.
CLAIM_OPENED_RELEASES = (
    select(Release, SchoolClass.archived)
    .join(SchoolClass)
    .where(Release.notified_at.is_(None), Release.opens_at <= bindparam("current_instant"))
    .order_by(Release.opens_at)
    .limit(BATCH_SIZE)
    .with_for_update(of=Release, key_share=True, skip_locked=True)
)


async def notify_class(session: AsyncSession, release: Release, current_time: datetime) -> None:
    """The caller has locked or inserted the row of `release`."""
    release.notified_at = current_time
    await session.flush()
    await notify_users(
        session,
        "mission_released",
        await list_student_ids(session, release.class_id),
        sender_id=release.sent_by,
        class_id=release.class_id,
        release_id=release.id,
    )
    ids = {"classId": release.class_id, "releaseId": release.id, "missionId": release.mission_id}
    queue_event(session, "mission:released", [get_class_room(release.class_id)], ids)


async def revoke_notifications(session: AsyncSession, release: Release) -> None:
    """Reset a release that is no longer open, so that the job notifies at its new `opens_at`."""
    release.notified_at = None
    await session.execute(delete(Notification).where(Notification.release_id == release.id))


async def notify_opened_releases(database: Database) -> None:
    claimed_count = BATCH_SIZE
    while claimed_count == BATCH_SIZE:
        current_time = get_current_time()
        async with database.begin_transaction() as session:
            result = await session.execute(CLAIM_OPENED_RELEASES, {"current_instant": current_time})
            rows = result.all()
            for release, is_class_archived in rows:
                if is_class_archived:
                    release.notified_at = current_time
                else:
                    await notify_class(session, release, current_time)
        claimed_count = len(rows)
