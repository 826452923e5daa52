"""Who may see and resolve a report."""

from sqlalchemy import and_, or_

from kindpatch.auth.actor import ACTOR_ID, ACTOR_IS_COORDINATOR
from kindpatch.classes.permissions import is_class_taught
from kindpatch.content_reports.models import ContentReport

# The author of the reported content never learns of the report, even as a member of staff.
IS_REPORT_VISIBLE = and_(
    or_(ACTOR_IS_COORDINATOR, is_class_taught(ContentReport.class_id)),
    ContentReport.author_id != ACTOR_ID,
)
