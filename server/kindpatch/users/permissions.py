"""Who may see a user's name and photo, and who may see their contact data and progress."""

from sqlalchemy import any_, exists, or_

from kindpatch.auth.actor import ACTOR_CLASS_IDS, ACTOR_ID, ACTOR_IS_COORDINATOR
from kindpatch.classes.models import ClassMember
from kindpatch.classes.permissions import is_class_taught
from kindpatch.users.models import User

IS_PROFILE_VISIBLE = or_(
    User.id == ACTOR_ID,
    ACTOR_IS_COORDINATOR,
    (User.role == "student")
    & exists().where(ClassMember.user_id == User.id, is_class_taught(ClassMember.class_id)),
)

# Staff photos are visible to the whole school, because a coordinator can post in any class.
IS_PHOTO_VISIBLE = or_(
    User.id == ACTOR_ID,
    ACTOR_IS_COORDINATOR,
    User.role != "student",
    exists().where(ClassMember.user_id == User.id, ClassMember.class_id == any_(ACTOR_CLASS_IDS)),
)
