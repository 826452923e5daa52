"""The hourly upload quota. It is counted in the database, so it holds across processes."""

from dataclasses import dataclass
from datetime import timedelta
from math import ceil

from sqlalchemy import bindparam, func, select
from sqlalchemy.ext.asyncio import AsyncSession

from kindpatch.auth.actor import Actor
from kindpatch.core.errors import ThrottledError
from kindpatch.core.models import get_current_time
from kindpatch.media.models import MediaFile
from kindpatch.users.models import User

GIBIBYTE = 2**30
QUOTA_WINDOW = timedelta(hours=1)


@dataclass(frozen=True)
class UploadQuota:
    file_count: int
    byte_count: int


STUDENT_QUOTA = UploadQuota(file_count=200, byte_count=3 * GIBIBYTE)
STAFF_QUOTA = UploadQuota(file_count=1000, byte_count=30 * GIBIBYTE)

SELECT_RECENT_USAGE = select(
    func.count(), func.coalesce(func.sum(MediaFile.byte_count), 0), func.min(MediaFile.created_at)
).where(
    MediaFile.owner_id == bindparam("owner_id"), MediaFile.created_at > bindparam("window_start")
)
# FOR NO KEY UPDATE, which does not block rows that refer to the user.
LOCK_OWNER = select(User.id).where(User.id == bindparam("owner_id")).with_for_update(key_share=True)


async def require_upload_quota(session: AsyncSession, actor: Actor) -> None:
    quota = STAFF_QUOTA if actor.is_staff else STUDENT_QUOTA
    window_start = get_current_time() - QUOTA_WINDOW
    result = await session.execute(
        SELECT_RECENT_USAGE, {"owner_id": actor.id, "window_start": window_start}
    )
    file_count, byte_count, oldest_upload_time = result.one()
    if file_count >= quota.file_count or byte_count >= quota.byte_count:
        raise ThrottledError(
            "That is a lot of uploads. Try again a little later.",
            ceil((oldest_upload_time - window_start).total_seconds()),
        )


async def claim_upload_quota(session: AsyncSession, actor: Actor) -> None:
    """Check the quota under a lock, so that parallel uploads cannot all take its last slot."""
    await session.execute(LOCK_OWNER, {"owner_id": actor.id})
    await require_upload_quota(session, actor)
