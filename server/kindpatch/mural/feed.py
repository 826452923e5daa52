"""Reads posts. One statement returns everything that a card shows."""

from typing import Any
from uuid import UUID

from sqlalchemy import Row, bindparam, case, exists, func, select
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import aliased

from kindpatch.auth.actor import ACTOR_ID, Actor
from kindpatch.classes.models import SchoolClass
from kindpatch.classes.permissions import require_class_reader
from kindpatch.core.bundles import NestedObject
from kindpatch.core.errors import NotFoundError
from kindpatch.core.pagination import Page, PageRequest, apply_keyset
from kindpatch.journey.models import Mission, Value
from kindpatch.media.attachments import MEDIA_COLUMNS, parse_media
from kindpatch.media.models import MediaFile
from kindpatch.mural.models import Comment, Like, Post
from kindpatch.mural.permissions import IS_POST_VISIBLE
from kindpatch.mural.schemas import MuralPost, PostMission, PostOrigin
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
ORIGINAL_AUTHOR_COLUMNS = NestedObject(
    "original_author",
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
        select_person("author", User),
        *MEDIA_COLUMNS,
        Mission.title.label("mission_title"),
        NestedObject("value", Value.id, Value.name, Value.icon, Value.accent_color),
        ORIGINAL_AUTHOR_COLUMNS,
        SchoolClass.name.label("original_class_name"),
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


def parse_post(row: Row[*tuple[Any, ...]]) -> MuralPost:
    mission = PostMission(title=row.mission_title, value=row.value) if row.submission_id else None
    origin = (
        PostOrigin(author=row.original_author, class_name=row.original_class_name)
        if row.shared_from_post_id
        else None
    )
    return MuralPost(
        id=row.id,
        class_id=row.class_id,
        author_id=row.author_id,
        author=row.author,
        kind=row.kind,
        text=row.text,
        media_key=row.media_key,
        media_type=row.media_type,
        media=parse_media(row),
        submission_id=row.submission_id,
        mission=mission,
        shared_from_post_id=row.shared_from_post_id,
        shared_from=origin,
        hidden=row.hidden,
        pinned=row.pinned,
        like_count=row.like_count,
        liked_by_me=row.liked_by_me,
        comment_count=row.comment_count,
        created_at=row.created_at,
        edited_at=row.edited_at,
    )


async def list_posts(
    session: AsyncSession, actor: Actor, class_id: UUID, page: PageRequest, *, pinned_only: bool
) -> Page[MuralPost]:
    require_class_reader(actor, class_id)
    rows = await session.execute(
        SELECT_PINNED_POSTS if pinned_only else SELECT_FEED,
        actor.get_parameters(class_id=class_id, **page.get_parameters("newest_first")),
    )
    posts = [parse_post(row) for row in rows]
    return page.create_page(posts, lambda post: (post.created_at, post.id))


async def get_post(session: AsyncSession, actor: Actor, post_id: UUID) -> MuralPost:
    row = (await session.execute(SELECT_POST, actor.get_parameters(post_id=post_id))).first()
    if row is None:
        raise NotFoundError("post")
    return parse_post(row)
