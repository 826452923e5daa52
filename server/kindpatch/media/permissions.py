"""Who may download a file: whoever may see a record that it is attached to."""

from sqlalchemy import Uuid, and_, bindparam, exists, or_
from sqlalchemy.orm import aliased

from kindpatch.auth.actor import ACTOR_ID
from kindpatch.content_reports.models import ContentReport
from kindpatch.content_reports.permissions import IS_REPORT_VISIBLE
from kindpatch.core.models import Base
from kindpatch.journey.models import Patch
from kindpatch.lessons.models import Lesson, LessonVideo
from kindpatch.lessons.permissions import IS_LESSON_VISIBLE
from kindpatch.media.models import MediaFile
from kindpatch.media_items.models import MediaItem
from kindpatch.media_items.permissions import IS_MEDIA_ITEM_VISIBLE
from kindpatch.mural.models import Post
from kindpatch.mural.permissions import IS_POST_VISIBLE
from kindpatch.submissions.models import Submission
from kindpatch.submissions.permissions import IS_SUBMISSION_VISIBLE
from kindpatch.users.models import User
from kindpatch.users.permissions import IS_PHOTO_VISIBLE

MEDIA_KEY = bindparam("media_key", type_=Uuid)

SourcePost = aliased(Post, name="source_post")

# Every foreign key to `media_files`. A test compares the list with the migrated database.
REFERRING_COLUMNS = [
    foreign_key.parent
    for table in Base.metadata.tables.values()
    for foreign_key in table.foreign_keys
    if foreign_key.target_fullname == "media_files.key"
]

IS_UNREFERENCED = and_(*(~exists().where(column == MediaFile.key) for column in REFERRING_COLUMNS))

# The subqueries compare with the parameter and not with the outer row, so PostgreSQL runs each
# at most once, on an index, and stops at the first match.
IS_MEDIA_VISIBLE = or_(
    exists().where(Post.media_key == MEDIA_KEY, IS_POST_VISIBLE),
    exists().where(User.photo_key == MEDIA_KEY, IS_PHOTO_VISIBLE),
    exists().where(MediaItem.video_key == MEDIA_KEY, IS_MEDIA_ITEM_VISIBLE),
    exists().where(Submission.media_key == MEDIA_KEY, IS_SUBMISSION_VISIBLE),
    exists().where(
        Submission.media_key == MEDIA_KEY, Post.submission_id == Submission.id, IS_POST_VISIBLE
    ),
    exists().where(
        SourcePost.media_key == MEDIA_KEY,
        Post.shared_from_post_id == SourcePost.id,
        IS_POST_VISIBLE,
    ),
    exists().where(Patch.image_key == MEDIA_KEY),
    exists().where(
        LessonVideo.media_key == MEDIA_KEY, Lesson.id == LessonVideo.lesson_id, IS_LESSON_VISIBLE
    ),
    exists().where(
        ContentReport.media_key == MEDIA_KEY, ContentReport.resolution.is_(None), IS_REPORT_VISIBLE
    ),
    # Once the file is attached, its record decides for the uploader too.
    and_(MediaFile.owner_id == ACTOR_ID, IS_UNREFERENCED),
)
