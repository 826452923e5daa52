"""Who may see a notification: its recipient, while they can see what it refers to."""

from sqlalchemy import ColumnElement, and_, case, exists, true

from kindpatch.auth.actor import ACTOR_ID, ACTOR_IS_COORDINATOR
from kindpatch.classes.permissions import is_class_readable
from kindpatch.content_reports.permissions import IS_REPORT_VISIBLE
from kindpatch.mural.permissions import IS_COMMENT_VISIBLE
from kindpatch.notifications.models import Notification, NotificationKind
from kindpatch.releases.permissions import IS_RELEASE_VISIBLE
from kindpatch.submissions.models import Submission
from kindpatch.submissions.permissions import IS_SUBMISSION_VISIBLE

CONDITIONS_BY_KIND: dict[NotificationKind, ColumnElement[bool]] = {
    "mission_released": IS_RELEASE_VISIBLE,
    "submission_received": exists().where(
        Submission.id == Notification.submission_id, IS_SUBMISSION_VISIBLE
    ),
    # These go to the submission's student, who can always see it.
    "submission_approved": true(),
    "submission_redo": true(),
    "comment_added": IS_COMMENT_VISIBLE,
    "post_hidden": is_class_readable(Notification.class_id),
    "content_reported": IS_REPORT_VISIBLE,
    "erasure_requested": ACTOR_IS_COORDINATOR,
}

# For a statement that outer-joins the notification's release, post, comment and report.
IS_NOTIFICATION_VISIBLE = and_(
    Notification.user_id == ACTOR_ID, case(CONDITIONS_BY_KIND, value=Notification.kind)
)
