"""Lists open reports for staff, and resolves them."""

from uuid import UUID

from sqlalchemy import Integer, and_, bindparam, case, or_, select, update
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import aliased

from kindpatch.audit.models import AuditAction
from kindpatch.audit.service import record_staff_action
from kindpatch.auth.actor import Actor
from kindpatch.classes.models import SchoolClass
from kindpatch.content_reports.models import ContentReport, ReportResolution
from kindpatch.content_reports.permissions import IS_REPORT_VISIBLE
from kindpatch.content_reports.schemas import OpenReport
from kindpatch.core.errors import ConflictError, NotFoundError
from kindpatch.core.models import get_current_time
from kindpatch.core.pagination import Page, PageRequest, apply_keyset
from kindpatch.core.rows import fetch_rows, nest_columns
from kindpatch.media.attachments import MEDIA_COLUMNS
from kindpatch.media.models import MediaFile
from kindpatch.mural.models import Comment, Post
from kindpatch.mural.moderation import apply_comment_hidden, apply_post_hidden
from kindpatch.users.locks import select_owner_lock
from kindpatch.users.models import User
from kindpatch.users.person_columns import select_person

Reporter = aliased(User, name="reporter")

CONTENT_ID = case(
    (ContentReport.content_type == "post", ContentReport.post_id), else_=ContentReport.comment_id
)
SELECT_OPEN_REPORTS = apply_keyset(
    select(
        ContentReport.id,
        ContentReport.class_id,
        ContentReport.content_type,
        ContentReport.post_id,
        ContentReport.comment_id,
        ContentReport.reason,
        ContentReport.text,
        ContentReport.created_at,
        CONTENT_ID.is_(None).label("is_content_deleted"),
        SchoolClass.name.label("class_name"),
        *select_person("author", User),
        *select_person("reporter", Reporter),
        *nest_columns("media", *MEDIA_COLUMNS),
    )
    .select_from(ContentReport)
    .join(SchoolClass, SchoolClass.id == ContentReport.class_id)
    .join(User, User.id == ContentReport.author_id)
    .outerjoin(Reporter, Reporter.id == ContentReport.reporter_id)
    .outerjoin(MediaFile, MediaFile.key == ContentReport.media_key)
    .where(ContentReport.resolution.is_(None), IS_REPORT_VISIBLE),
    ContentReport.created_at,
    ContentReport.id,
    "oldest_first",
).limit(
    # Without the limit's value, the planner reads a teacher's page from the whole school's reports.
    bindparam("row_limit", type_=Integer, literal_execute=True)
)
SELECT_REPORT = select(ContentReport, select_owner_lock(ContentReport.author_id)).where(
    ContentReport.id == bindparam("report_id"), IS_REPORT_VISIBLE
)


async def list_open_reports(
    session: AsyncSession, actor: Actor, page: PageRequest
) -> Page[OpenReport]:
    parameters = actor.get_parameters(**page.get_parameters("oldest_first"))
    rows = await fetch_rows(session, SELECT_OPEN_REPORTS, parameters)
    reports = [OpenReport.model_validate(row) for row in rows]
    return page.create_page(reports, lambda report: (report.created_at, report.id))


async def hide_reported_content(session: AsyncSession, actor: Actor, report: ContentReport) -> None:
    """Hide the post or comment, unless its author has deleted it."""
    post = await session.scalar(select(Post).where(Post.id == report.post_id).with_for_update())
    if post is None:
        return
    if report.content_type == "post":
        await apply_post_hidden(session, actor, post, hidden=True)
    elif comment := await session.scalar(select(Comment).where(Comment.id == report.comment_id)):
        await apply_comment_hidden(session, actor, post, comment, hidden=True)


async def close_matching_reports(
    session: AsyncSession, report: ContentReport, resolution: ReportResolution
) -> list[UUID]:
    """Close `report` and the other reports of the same snapshot. Return the closed ids."""
    has_same_snapshot = and_(
        CONTENT_ID.is_not(None),
        ContentReport.content_type == report.content_type,
        ContentReport.post_id == report.post_id,
        ContentReport.comment_id == report.comment_id,
        ContentReport.text == report.text,
        ContentReport.media_key == report.media_key,
    )
    closed_ids = await session.scalars(
        update(ContentReport)
        .where(
            ContentReport.resolution.is_(None),
            or_(ContentReport.id == report.id, has_same_snapshot),
        )
        .values(resolution=resolution, resolved_at=get_current_time(), text=None, media_key=None)
        .returning(ContentReport.id)
    )
    return list(closed_ids)


async def resolve_report(
    session: AsyncSession, actor: Actor, report_id: UUID, resolution: ReportResolution
) -> None:
    report = await session.scalar(SELECT_REPORT, actor.get_parameters(report_id=report_id))
    if report is None:
        raise NotFoundError("report")
    if resolution == "hidden":
        await hide_reported_content(session, actor, report)
    if report_id not in await close_matching_reports(session, report, resolution):
        raise ConflictError("already_resolved", "This report has already been handled")
    # The entry has no subject: a coordinator who wrote the content can read the audit log.
    action: AuditAction = "report_upheld" if resolution == "hidden" else "report_dismissed"
    record_staff_action(session, actor, action, class_id=report.class_id)
