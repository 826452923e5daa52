"""Creates, edits and deletes library items."""

from uuid import UUID

from sqlalchemy.ext.asyncio import AsyncSession

from kindpatch.auth.actor import Actor
from kindpatch.core.models import apply_changes
from kindpatch.core.records import lock_record
from kindpatch.journey.value_references import require_value
from kindpatch.media.attachments import get_attachable_media
from kindpatch.media_items.models import MediaItem
from kindpatch.media_items.schemas import MediaItemCreate, MediaItemUpdate


async def check_references(
    session: AsyncSession, actor: Actor, body: MediaItemCreate | MediaItemUpdate
) -> None:
    if body.value_id:
        await require_value(session, body.value_id)
    if body.video_key:
        await get_attachable_media(session, actor, body.video_key, "video")


async def create_media_item(
    session: AsyncSession, actor: Actor, item_id: UUID, body: MediaItemCreate
) -> None:
    await check_references(session, actor, body)
    item = MediaItem(id=item_id, **body.model_dump())
    session.add(item)
    await session.flush()


async def update_media_item(
    session: AsyncSession, actor: Actor, item_id: UUID, body: MediaItemUpdate
) -> None:
    item = await lock_record(session, MediaItem, item_id, "media item")
    await check_references(session, actor, body)
    apply_changes(item, body.model_dump(exclude_unset=True))


async def delete_media_item(session: AsyncSession, item_id: UUID) -> None:
    await session.delete(await lock_record(session, MediaItem, item_id, "media item"))
