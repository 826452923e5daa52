"""Who may see a submission."""

from sqlalchemy import or_

from kindpatch.auth.actor import ACTOR_ID
from kindpatch.classes.permissions import is_class_taught
from kindpatch.submissions.models import Submission

IS_SUBMISSION_VISIBLE = or_(Submission.student_id == ACTOR_ID, is_class_taught(Submission.class_id))
