"""Counts the school's records for the Admin screen and its set-up checklist."""

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from kindpatch.auth.actor import Actor
from kindpatch.classes.models import SchoolClass
from kindpatch.content_reports.models import ContentReport
from kindpatch.content_reports.permissions import IS_REPORT_VISIBLE
from kindpatch.core.counts import count_rows
from kindpatch.invites.models import IS_INVITE_ACCEPTABLE, Invite
from kindpatch.journey.models import Mission, Patch, Value
from kindpatch.lessons.models import Lesson
from kindpatch.media_items.models import MediaItem
from kindpatch.school_summary.schemas import SchoolSummary
from kindpatch.users.models import User

IS_USER_ACTIVE = User.deactivated_at.is_(None)

COUNTS = {
    "active_class_count": count_rows(SchoolClass, ~SchoolClass.archived),
    "teacher_count": count_rows(User, User.role == "teacher", IS_USER_ACTIVE),
    "student_count": count_rows(User, User.role == "student", IS_USER_ACTIVE),
    "open_invite_count": count_rows(Invite, IS_INVITE_ACCEPTABLE),
    "value_count": count_rows(Value),
    "mission_count": count_rows(Mission),
    "patch_count": count_rows(Patch),
    "lesson_count": count_rows(Lesson),
    "media_item_count": count_rows(MediaItem),
    "open_report_count": count_rows(
        ContentReport, ContentReport.resolution.is_(None), IS_REPORT_VISIBLE
    ),
    "erasure_request_count": count_rows(
        User, User.erasure_requested_at.is_not(None), User.erased_at.is_(None)
    ),
}
SELECT_SUMMARY = select(*(count.label(name) for name, count in COUNTS.items()))


async def get_school_summary(session: AsyncSession, actor: Actor) -> SchoolSummary:
    result = await session.execute(SELECT_SUMMARY, actor.get_parameters())
    return SchoolSummary.model_validate(result.one())
