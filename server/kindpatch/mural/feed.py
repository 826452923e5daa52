"""Reads posts. One statement returns everything that a card shows."""

from uuid import UUID

from sqlalchemy import bindparam, case, exists, func, select
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import aliased

from kindpatch.auth.actor import ACTOR_ID, Actor
from kindpatch.classes.models import SchoolClass
from kindpatch.classes.permissions import require_class_reader
from kindpatch.core.errors import NotFoundError
from kindpatch.core.pagination import Page, PageRequest, apply_keyset
from kindpatch.core.rows import fetch_rows, nest_columns
from kindpatch.journey.models import Mission, Value
from kindpatch.journey.value_references import NESTED_VALUE_COLUMNS
from kindpatch.media.attachments import MEDIA_COLUMNS
from kindpatch.media.models import MediaFile
from kindpatch.mural.models import Comment, Like, Post
from kindpatch.mural.permissions import IS_POST_VISIBLE
from kindpatch.mural.schemas import MuralPost
from kindpatch.submissions.models import Submission
from kindpatch.users.models import User
from kindpatch.users.person_columns import select_person

Original = aliased(Post, name="original")
OriginalAuthor = aliased(User, name="original_author")

LIKE_COUNT = select(func.count()).where(Like.post_id == Post.id).scalar_subquery()
COMMENT_COUNT = (
    select(func.count()).where(Comment.post_id == Post.id, ~Comment.hidden).scalar_subquery()
)
IS_LIKED_BY_ACTOR = exists().where(Like.post_id == Post.id, Like.user_id == ACTOR_ID)
CONTENT_MEDIA_KEY = func.coalesce(Original.media_key, Submission.media_key, Post.media_key)

# A share reaches another class, where a student's profile photo is not visible.
ORIGINAL_AUTHOR_COLUMNS = nest_columns(
    "author",
    OriginalAuthor.id,
    OriginalAuthor.name,
    OriginalAuthor.role,
    case((OriginalAuthor.role != "student", OriginalAuthor.photo_key)).label("photo_key"),
)

SELECT_VISIBLE_POSTS = (
    select(
        Post.id,
        Post.class_id,
        Post.author_id,
        Post.kind,
        Post.submission_id,
        Post.shared_from_post_id,
        Post.hidden,
        Post.created_at,
        Post.pinned_at.is_not(None).label("pinned"),
        func.coalesce(Original.text, Submission.text, Post.text).label("text"),
        func.coalesce(Original.edited_at, Post.edited_at).label("edited_at"),
        LIKE_COUNT.label("like_count"),
        IS_LIKED_BY_ACTOR.label("liked_by_me"),
        COMMENT_COUNT.label("comment_count"),
        *select_person("author", User),
        MediaFile.key.label("media_key"),
        MediaFile.media_type,
        *nest_columns("media", *MEDIA_COLUMNS),
        *nest_columns(
            "mission",
            Mission.title,
            *NESTED_VALUE_COLUMNS,
        ),
        *nest_columns(
            "shared_from", SchoolClass.name.label("class_name"), *ORIGINAL_AUTHOR_COLUMNS
        ),
    )
    .select_from(Post)
    .join(User, User.id == Post.author_id)
    .outerjoin(Original, Original.id == Post.shared_from_post_id)
    .outerjoin(OriginalAuthor, OriginalAuthor.id == Original.author_id)
    .outerjoin(SchoolClass, SchoolClass.id == Original.class_id)
    .outerjoin(Submission, Submission.id == Post.submission_id)
    .outerjoin(Mission, Mission.id == Submission.mission_id)
    .outerjoin(Value, Value.id == Mission.value_id)
    .outerjoin(MediaFile, MediaFile.key == CONTENT_MEDIA_KEY)
    .where(IS_POST_VISIBLE)
)
SELECT_POST = SELECT_VISIBLE_POSTS.where(Post.id == bindparam("post_id"))
SELECT_FEED = apply_keyset(
    SELECT_VISIBLE_POSTS.where(Post.class_id == bindparam("class_id")),
    Post.created_at,
    Post.id,
    "newest_first",
)
SELECT_PINNED_POSTS = SELECT_FEED.where(Post.pinned_at.is_not(None))


async def list_posts(
    session: AsyncSession, actor: Actor, class_id: UUID, page: PageRequest, *, pinned_only: bool
) -> Page[MuralPost]:
    require_class_reader(actor, class_id)
    rows = await fetch_rows(
        session,
        SELECT_PINNED_POSTS if pinned_only else SELECT_FEED,
        actor.get_parameters(class_id=class_id, **page.get_parameters("newest_first")),
    )
    posts = [MuralPost.model_validate(row) for row in rows]
    return page.create_page(posts, lambda post: (post.created_at, post.id))


async def get_post(session: AsyncSession, actor: Actor, post_id: UUID) -> MuralPost:
    rows = await fetch_rows(session, SELECT_POST, actor.get_parameters(post_id=post_id))
    if not rows:
        raise NotFoundError("post")
    return MuralPost.model_validate(rows[0])
