"""Who may see a release."""

from sqlalchemy import and_, or_

from kindpatch.auth.actor import ACTOR_IS_STAFF, CURRENT_TIME
from kindpatch.classes.permissions import is_class_readable
from kindpatch.releases.models import Release

IS_RELEASE_VISIBLE = and_(
    is_class_readable(Release.class_id), or_(ACTOR_IS_STAFF, Release.opens_at <= CURRENT_TIME)
)
