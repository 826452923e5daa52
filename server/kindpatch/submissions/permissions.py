"""Who may see, create and review a submission."""

from sqlalchemy import or_

from kindpatch.auth.actor import ACTOR_ID, Actor
from kindpatch.classes.permissions import is_class_taught, require_class_teacher
from kindpatch.core.errors import ForbiddenError
from kindpatch.submissions.models import Submission

IS_SUBMISSION_VISIBLE = or_(Submission.student_id == ACTOR_ID, is_class_taught(Submission.class_id))


def require_student(actor: Actor) -> None:
    if actor.is_staff:
        raise ForbiddenError("student_only", "Only students can do this")


def require_reviewer(actor: Actor, submission: Submission) -> None:
    require_class_teacher(actor, submission.class_id)
    if submission.student_id == actor.id:
        raise ForbiddenError("own_submission", "You cannot review your own work")
