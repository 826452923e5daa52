"""Files a report, with a snapshot of the reported content."""

from dataclasses import asdict, dataclass
from uuid import UUID

from sqlalchemy import and_, bindparam, or_, select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from kindpatch.auth.actor import ACTOR_ID, Actor
from kindpatch.classes.members import list_teacher_ids
from kindpatch.content_reports.models import ContentReport, ContentType
from kindpatch.content_reports.permissions import SELECT_COORDINATOR_IDS
from kindpatch.content_reports.schemas import ReportCreate, ReportReceipt
from kindpatch.core.errors import InvalidInputError, NotFoundError
from kindpatch.mural.feed import get_post
from kindpatch.mural.locks import lock_visible_comment, lock_visible_post
from kindpatch.notifications.delivery import notify_users
from kindpatch.users.models import User

# Unique indexes allow one open report per reporter and content.
INSERT_REPORT = insert(ContentReport).on_conflict_do_nothing().returning(ContentReport.id)
SELECT_SCHOOL_TEACHER_IDS = select(User.id).where(
    User.role == "teacher", User.deactivated_at.is_(None)
)
# A repeated report inserts no row, so its receipt is the earlier report of the same content.
SELECT_OWN_REPORT = (
    select(ContentReport)
    .where(
        ContentReport.reporter_id == ACTOR_ID,
        or_(
            ContentReport.id == bindparam("report_id"),
            ContentReport.comment_id == bindparam("comment_id"),
            and_(
                ContentReport.post_id == bindparam("post_id"), ContentReport.content_type == "post"
            ),
        ),
    )
    .order_by(ContentReport.created_at.desc())
    .limit(1)
)


@dataclass(frozen=True)
class ContentSnapshot:
    content_type: ContentType
    class_id: UUID
    post_id: UUID
    author_id: UUID
    text: str
    comment_id: UUID | None = None
    media_key: UUID | None = None


async def capture_post(session: AsyncSession, actor: Actor, post_id: UUID) -> ContentSnapshot:
    """The snapshot of a share belongs to the original's author, so their erasure removes it."""
    await lock_visible_post(session, actor, post_id)
    post = await get_post(session, actor, post_id)
    author = post.shared_from.author if post.shared_from else post.author
    return ContentSnapshot(
        "post", post.class_id, post.id, author.id, post.text, media_key=post.media_key
    )


async def capture_comment(session: AsyncSession, actor: Actor, comment_id: UUID) -> ContentSnapshot:
    post, comment = await lock_visible_comment(session, actor, comment_id)
    return ContentSnapshot(
        "comment", post.class_id, post.id, comment.author_id, comment.text, comment_id=comment.id
    )


async def capture_content(
    session: AsyncSession, actor: Actor, body: ReportCreate
) -> ContentSnapshot:
    if body.post_id and not body.comment_id:
        return await capture_post(session, actor, body.post_id)
    if body.comment_id and not body.post_id:
        return await capture_comment(session, actor, body.comment_id)
    raise InvalidInputError("invalid_request", "Exactly one of postId and commentId is required")


async def list_recipient_ids(session: AsyncSession, snapshot: ContentSnapshot) -> set[UUID]:
    """Return the staff for whom `IS_REPORT_VISIBLE` holds, escalation included."""
    teacher_ids = await list_teacher_ids(session, snapshot.class_id)
    coordinator_ids = await session.scalars(SELECT_COORDINATOR_IDS)
    if recipient_ids := {*teacher_ids, *coordinator_ids} - {snapshot.author_id}:
        return recipient_ids
    return set(await session.scalars(SELECT_SCHOOL_TEACHER_IDS)) - {snapshot.author_id}


async def create_report(
    session: AsyncSession, actor: Actor, report_id: UUID, body: ReportCreate
) -> None:
    snapshot = await capture_content(session, actor, body)
    values = {"id": report_id, "reporter_id": actor.id, "reason": body.reason, **asdict(snapshot)}
    connection = await session.connection()
    if await connection.scalar(INSERT_REPORT, values) is None:
        return
    await notify_users(
        session,
        "content_reported",
        await list_recipient_ids(session, snapshot),
        sender_id=actor.id,
        class_id=snapshot.class_id,
        report_id=report_id,
    )


async def get_receipt(
    session: AsyncSession, actor: Actor, report_id: UUID, body: ReportCreate
) -> ReportReceipt:
    report = await session.scalar(
        SELECT_OWN_REPORT,
        actor.get_parameters(report_id=report_id, post_id=body.post_id, comment_id=body.comment_id),
    )
    if report is None:
        raise NotFoundError("report")
    return ReportReceipt.model_validate(report)
