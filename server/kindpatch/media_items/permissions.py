"""Who may see a library item."""

from sqlalchemy import or_

from kindpatch.auth.actor import ACTOR_IS_COORDINATOR
from kindpatch.media_items.models import MediaItem

IS_MEDIA_ITEM_PUBLISHED = MediaItem.published_at.is_not(None)
IS_MEDIA_ITEM_VISIBLE = or_(ACTOR_IS_COORDINATOR, IS_MEDIA_ITEM_PUBLISHED)
