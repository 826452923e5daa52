from datetime import datetime
from typing import Annotated
from uuid import UUID

from kindpatch.core.schemas import Schema, constrain_text, declare_omittable_field
from kindpatch.journey.progress_schemas import ValueSummary
from kindpatch.media.models import MediaType
from kindpatch.media.schemas import Media
from kindpatch.mural.models import PostKind
from kindpatch.users.schemas import Person

PostText = Annotated[str, constrain_text(max_length=1000)]
CommentText = Annotated[str, constrain_text(min_length=1, max_length=500)]


class PostCreate(Schema):
    class_id: UUID
    text: PostText = ""
    media_key: UUID | None = None


class PostUpdate(Schema):
    """A null `mediaKey` removes the photo or video."""

    text: PostText = declare_omittable_field()
    media_key: UUID | None = declare_omittable_field()


class ShareCreate(Schema):
    class_id: UUID


class CommentCreate(Schema):
    text: CommentText


class PostMission(Schema):
    title: str
    value: ValueSummary


class PostOrigin(Schema):
    """The source of a share. A student's `photoKey` is null outside their own class."""

    author: Person
    class_name: str


class MuralPost(Schema):
    """On a share, `author` is the teacher who shared, and the content is the original's."""

    id: UUID
    class_id: UUID
    author_id: UUID
    author: Person
    kind: PostKind
    text: str
    media_key: UUID | None
    media_type: MediaType | None
    media: Media | None
    submission_id: UUID | None
    mission: PostMission | None
    shared_from_post_id: UUID | None
    shared_from: PostOrigin | None
    hidden: bool
    pinned: bool
    like_count: int
    liked_by_me: bool
    comment_count: int
    created_at: datetime
    edited_at: datetime | None


class PostComment(Schema):
    id: UUID
    post_id: UUID
    author_id: UUID
    author: Person
    text: str
    hidden: bool
    created_at: datetime
