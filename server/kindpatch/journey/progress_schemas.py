from datetime import datetime
from uuid import UUID

from kindpatch.core.schemas import Schema
from kindpatch.journey.models import AccentColor, Icon


class ValueSummary(Schema):
    id: UUID
    name: str
    icon: Icon
    accent_color: AccentColor


class ValueProgress(Schema):
    value_id: UUID
    name: str
    icon: Icon
    accent_color: AccentColor
    approved_count: int
    mission_count: int
    points: int
    percent: int


class PatchProgress(Schema):
    """A patch as one student sees it. It is locked while `awarded_at` is null."""

    id: UUID
    value_id: UUID
    name: str
    icon: Icon
    accent_color: AccentColor
    image_key: UUID | None
    rule_missions_approved: int
    awarded_at: datetime | None
