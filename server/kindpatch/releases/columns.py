"""Column groups that the release and submission responses share."""

from kindpatch.core.rows import nest_columns
from kindpatch.journey.models import Mission, Value
from kindpatch.releases.models import Release

RELEASE_COLUMNS = (
    Release.id,
    Release.mission_id,
    Release.class_id,
    Release.opens_at,
    Release.due_at,
    Release.sent_by,
)

MISSION_CONTENT_COLUMNS = (
    Mission.title,
    Mission.instructions,
    Mission.points,
    Mission.proof_types,
    *nest_columns("value", Value.id, Value.name, Value.icon, Value.accent_color),
)
