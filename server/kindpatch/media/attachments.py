"""Attaching an uploaded file to a record, and reading it back with that record."""

from uuid import UUID

from sqlalchemy import bindparam, exists, or_, select
from sqlalchemy.ext.asyncio import AsyncSession

from kindpatch.auth.actor import ACTOR_ID, ACTOR_IS_COORDINATOR, Actor
from kindpatch.core.errors import InvalidInputError
from kindpatch.lessons.models import LessonVideo
from kindpatch.media.models import MediaFile, MediaType
from kindpatch.media.schemas import Media
from kindpatch.media_items.models import MediaItem

# The fields of `Media`.
MEDIA_COLUMNS = (
    MediaFile.key.label("media_key"),
    MediaFile.media_type,
    MediaFile.width,
    MediaFile.height,
    MediaFile.duration_sec,
)

IS_SCHOOL_VIDEO = or_(
    exists().where(LessonVideo.media_key == MediaFile.key),
    exists().where(MediaItem.video_key == MediaFile.key),
)

# The key-share lock keeps the clean-up job from deleting the file before the commit.
SELECT_ATTACHABLE_MEDIA = (
    select(*MEDIA_COLUMNS)
    .where(
        MediaFile.key == bindparam("media_key"),
        or_(MediaFile.owner_id == ACTOR_ID, ACTOR_IS_COORDINATOR & IS_SCHOOL_VIDEO),
    )
    .with_for_update(read=True, key_share=True, of=MediaFile)
)


async def get_attachable_media(
    session: AsyncSession, actor: Actor, media_key: UUID, media_type: MediaType | None = None
) -> Media:
    """Return the file if `actor` may attach it. The app uploads again on `unknown_media`."""
    result = await session.execute(
        SELECT_ATTACHABLE_MEDIA, actor.get_parameters(media_key=media_key)
    )
    row = result.first()
    if row is None:
        raise InvalidInputError("unknown_media", f"mediaKey {media_key} is not one of your uploads")
    if media_type and row.media_type != media_type:
        raise InvalidInputError("wrong_media_type", f"Choose a {media_type}")
    return Media.model_validate(row._asdict())
