"""Column groups that the release and submission responses share."""

from kindpatch.journey.models import Mission
from kindpatch.journey.value_references import NESTED_VALUE_COLUMNS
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
    *NESTED_VALUE_COLUMNS,
)
