from uuid import UUID

from kindpatch.core.schemas import Schema
from kindpatch.media.models import MediaType


class Media(Schema):
    media_key: UUID
    media_type: MediaType
    width: int
    height: int
    duration_sec: int | None
