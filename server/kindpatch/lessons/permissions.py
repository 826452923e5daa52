"""Who may see a lesson."""

from sqlalchemy import or_

from kindpatch.auth.actor import ACTOR_IS_COORDINATOR
from kindpatch.classes.permissions import is_class_taught
from kindpatch.lessons.models import Lesson

IS_LESSON_VISIBLE = or_(ACTOR_IS_COORDINATOR, is_class_taught(Lesson.class_id))
