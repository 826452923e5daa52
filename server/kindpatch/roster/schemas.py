from datetime import datetime

from kindpatch.users.schemas import Person


class RosterStudent(Person):
    """Points, patches and activity belong to the student, so they cover all of their classes."""

    muted: bool
    total_points: int
    patch_count: int
    last_activity_at: datetime | None
