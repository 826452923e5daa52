"""Who may see and resolve a report."""

from sqlalchemy import all_, and_, any_, func, or_, select

from kindpatch.auth.actor import ACTOR_ID, ACTOR_IS_COORDINATOR, ACTOR_IS_STAFF
from kindpatch.classes.members import IS_TEACHER, SELECT_ACTIVE_IDS
from kindpatch.classes.models import ClassMember
from kindpatch.classes.permissions import is_class_taught
from kindpatch.content_reports.models import ContentReport
from kindpatch.users.models import User
from kindpatch.users.permissions import IS_ACTIVE_COORDINATOR

SELECT_COORDINATOR_IDS = select(User.id).where(IS_ACTIVE_COORDINATOR)
SELECT_CLASS_TEACHER_IDS = SELECT_ACTIVE_IDS.where(
    ClassMember.class_id == ContentReport.class_id, IS_TEACHER
)

# The report has no coordinator or class teacher besides its content's author, so it goes to all
# staff. This is evaluated on each read, and therefore follows later changes of roles and classes.
IS_REPORT_ESCALATED = and_(
    # An index can answer this condition, so a teacher's list does not read every open report.
    ContentReport.author_id == any_(func.array(SELECT_COORDINATOR_IDS.scalar_subquery())),
    *(
        ContentReport.author_id == all_(staff_ids.correlate(ContentReport).scalar_subquery())
        for staff_ids in (SELECT_COORDINATOR_IDS, SELECT_CLASS_TEACHER_IDS)
    ),
)

# The author of the reported content never learns of the report, even as a member of staff.
IS_REPORT_VISIBLE = and_(
    or_(
        ACTOR_IS_COORDINATOR,
        is_class_taught(ContentReport.class_id),
        and_(ACTOR_IS_STAFF, IS_REPORT_ESCALATED),
    ),
    ContentReport.author_id != ACTOR_ID,
)
