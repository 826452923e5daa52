"""Reads the media library."""

from uuid import UUID

from sqlalchemy import Boolean, Text, Uuid, bindparam, cast, exists, or_, select
from sqlalchemy.ext.asyncio import AsyncSession

from kindpatch.auth.actor import Actor
from kindpatch.core.errors import NotFoundError
from kindpatch.core.pagination import PageRequest, apply_keyset
from kindpatch.core.rows import fetch_rows, nest_columns
from kindpatch.core.search import apply_search
from kindpatch.journey.models import Value
from kindpatch.journey.progress import VALUE_ORDER
from kindpatch.journey.progress_schemas import ValueSummary
from kindpatch.journey.value_references import NESTED_VALUE_COLUMNS, VALUE_COLUMNS
from kindpatch.media.attachments import MEDIA_COLUMNS
from kindpatch.media.models import MediaFile
from kindpatch.media_items.models import MediaItem
from kindpatch.media_items.permissions import IS_MEDIA_ITEM_PUBLISHED, IS_MEDIA_ITEM_VISIBLE
from kindpatch.media_items.schemas import MediaItemFilter, MediaItemPage, MediaItemRecord

# A filter whose parameter is NULL matches every item.
SECTION = bindparam("section", type_=Text)
VALUE_ID = bindparam("value_id", type_=Uuid)
PUBLISHED = cast(bindparam("published"), Boolean)
MATCHES_SECTION = or_(SECTION.is_(None), MediaItem.section == SECTION)
MATCHES_VALUE = or_(VALUE_ID.is_(None), MediaItem.value_id == VALUE_ID)
MATCHES_PUBLISHED = or_(PUBLISHED.is_(None), IS_MEDIA_ITEM_PUBLISHED == PUBLISHED)

SELECT_ITEMS = (
    select(
        MediaItem.id,
        MediaItem.section,
        MediaItem.title,
        MediaItem.description,
        MediaItem.video_key,
        MediaItem.published_at,
        MediaItem.created_at,
        MediaFile.duration_sec,
        *nest_columns("video", *MEDIA_COLUMNS),
        MediaItem.value_id,
        *NESTED_VALUE_COLUMNS,
    )
    .join_from(MediaItem, MediaFile)
    .outerjoin(Value, Value.id == MediaItem.value_id)
    .where(IS_MEDIA_ITEM_VISIBLE)
)
SELECT_ITEM = SELECT_ITEMS.where(MediaItem.id == bindparam("item_id"))
SELECT_ITEM_PAGE = apply_keyset(
    SELECT_ITEMS.where(MATCHES_SECTION, MATCHES_VALUE, MATCHES_PUBLISHED),
    MediaItem.listed_at,
    MediaItem.id,
    "newest_first",
)
SELECT_FILTER_VALUES = (
    select(*VALUE_COLUMNS)
    .where(
        exists().where(
            MediaItem.value_id == Value.id,
            IS_MEDIA_ITEM_VISIBLE,
            MATCHES_SECTION,
            MATCHES_PUBLISHED,
        )
    )
    .order_by(*VALUE_ORDER)
)


async def get_media_item(session: AsyncSession, actor: Actor, item_id: UUID) -> MediaItemRecord:
    rows = await fetch_rows(session, SELECT_ITEM, actor.get_parameters(item_id=item_id))
    if not rows:
        raise NotFoundError("media item")
    return MediaItemRecord.model_validate(rows[0])


async def list_media_items(
    session: AsyncSession, actor: Actor, item_filter: MediaItemFilter, page: PageRequest
) -> MediaItemPage:
    parameters = actor.get_parameters(
        **item_filter.model_dump(), **page.get_parameters("newest_first")
    )
    statement = apply_search(
        SELECT_ITEM_PAGE, item_filter.search, MediaItem.title, MediaItem.description
    )
    rows = await fetch_rows(session, statement, parameters)
    items = [MediaItemRecord.model_validate(row) for row in rows]
    item_page = page.create_page(
        items, lambda item: (item.published_at or item.created_at, item.id)
    )
    value_rows = await fetch_rows(session, SELECT_FILTER_VALUES, parameters)
    return MediaItemPage(
        items=item_page.items,
        next_cursor=item_page.next_cursor,
        values=[ValueSummary.model_validate(row) for row in value_rows],
    )
