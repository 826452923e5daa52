"""Reads the inbox and marks notifications as read."""

from sqlalchemy import case, func, select, update
from sqlalchemy.ext.asyncio import AsyncSession

from kindpatch.auth.actor import Actor
from kindpatch.classes.models import SchoolClass
from kindpatch.content_reports.models import ContentReport
from kindpatch.core.models import get_current_time
from kindpatch.core.pagination import PageRequest, apply_keyset
from kindpatch.core.rows import fetch_rows
from kindpatch.journey.models import Mission
from kindpatch.mural.models import Comment, Post
from kindpatch.notifications.models import Notification
from kindpatch.notifications.permissions import IS_NOTIFICATION_VISIBLE
from kindpatch.notifications.schemas import Inbox, InboxItem, ReadSelection
from kindpatch.releases.models import Release
from kindpatch.submissions.models import Submission
from kindpatch.users.models import User
from kindpatch.users.person_columns import select_person

# `coalesce` runs the subquery only for a notification that names no release.
RELEASE_ID = func.coalesce(
    Notification.release_id,
    select(Submission.release_id)
    .where(Submission.id == Notification.submission_id)
    .correlate(Notification)
    .scalar_subquery(),
)

# PostgreSQL inlines both uses. As a CTE it is written once, which keeps the statement under the
# 4,096 characters up to which psycopg caches its parsing.
VISIBLE_NOTIFICATIONS = (
    select(
        Notification.id,
        Notification.kind,
        Notification.sender_id,
        Notification.class_id,
        Notification.submission_id,
        Notification.post_id,
        Notification.comment_id,
        Notification.report_id,
        Notification.read_at,
        Notification.created_at,
        Release.id.label("release_id"),
        Release.mission_id,
        Comment.text.label("comment_text"),
    )
    .outerjoin_from(Notification, Release, Release.id == RELEASE_ID)
    .outerjoin(Comment, Comment.id == Notification.comment_id)
    .outerjoin(Post, Post.id == Comment.post_id)
    .outerjoin(ContentReport, ContentReport.id == Notification.report_id)
    .where(IS_NOTIFICATION_VISIBLE)
    .cte("visible")
    .prefix_with("NOT MATERIALIZED")
)
VISIBLE = VISIBLE_NOTIFICATIONS.c
HAS_POINTS = VISIBLE.kind.in_(["mission_released", "submission_approved"])

COUNT_UNREAD = select(func.count().label("unread_count")).where(VISIBLE.read_at.is_(None))
SELECT_INBOX = apply_keyset(
    select(
        VISIBLE_NOTIFICATIONS,
        *select_person("sender", User),
        SchoolClass.name.label("class_name"),
        Mission.title.label("mission_title"),
        case((HAS_POINTS, Mission.points)).label("points"),
        COUNT_UNREAD.correlate(None).label("unread_count"),
    )
    .outerjoin_from(VISIBLE_NOTIFICATIONS, User, User.id == VISIBLE.sender_id)
    .outerjoin(SchoolClass, SchoolClass.id == VISIBLE.class_id)
    .outerjoin(Mission, Mission.id == VISIBLE.mission_id),
    VISIBLE.created_at,
    VISIBLE.id,
    "newest_first",
)


async def get_inbox(session: AsyncSession, actor: Actor, page: PageRequest) -> Inbox:
    parameters = actor.get_parameters(**page.get_parameters("newest_first"))
    rows = await fetch_rows(session, SELECT_INBOX, parameters)
    items = [InboxItem.model_validate(row) for row in rows]
    item_page = page.create_page(items, lambda item: (item.created_at, item.id))
    count_rows = rows or await fetch_rows(session, COUNT_UNREAD, parameters)
    unread_count = count_rows[0]["unread_count"]
    return Inbox(
        items=item_page.items, next_cursor=item_page.next_cursor, unread_count=unread_count
    )


async def mark_as_read(session: AsyncSession, actor: Actor, selection: ReadSelection) -> None:
    statement = (
        update(Notification)
        .where(Notification.user_id == actor.id, Notification.read_at.is_(None))
        .values(read_at=get_current_time())
    )
    if selection.ids is not None:
        statement = statement.where(Notification.id.in_(selection.ids))
    if selection.up_to is not None:
        statement = statement.where(Notification.created_at <= selection.up_to)
    await session.execute(statement)
