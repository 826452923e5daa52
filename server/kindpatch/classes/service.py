"""Reads, creates, edits and deletes classes."""

from uuid import UUID

from sqlalchemy import bindparam, delete, func, select
from sqlalchemy.ext.asyncio import AsyncSession

from kindpatch.auth.actor import Actor
from kindpatch.classes.directory import CLASS_COLUMNS, IS_ACTIVE_MEMBER
from kindpatch.classes.models import ClassMember, SchoolClass
from kindpatch.classes.permissions import require_class_reader
from kindpatch.classes.schemas import ClassCreate, ClassDetail, ClassUpdate
from kindpatch.content_reports.models import ContentReport
from kindpatch.core.errors import NotFoundError
from kindpatch.core.events import get_class_room, queue_event
from kindpatch.core.models import apply_changes
from kindpatch.core.records import lock_record
from kindpatch.core.references import require_unreferenced
from kindpatch.core.rows import fetch_rows
from kindpatch.invites.models import IS_INVITE_CLASS_ARCHIVED, IS_INVITE_OUTSTANDING, Invite
from kindpatch.lessons.models import Lesson
from kindpatch.mural.models import Post
from kindpatch.releases.models import Release
from kindpatch.users.models import User
from kindpatch.users.person_columns import PERSON_COLUMNS
from kindpatch.users.schemas import Person

SELECT_CLASS = select(*CLASS_COLUMNS).where(SchoolClass.id == bindparam("class_id"))
SELECT_MEMBERS = (
    select(*PERSON_COLUMNS)
    .join(ClassMember, IS_ACTIVE_MEMBER)
    .where(ClassMember.class_id == bindparam("class_id"))
    .order_by(User.role == "student", func.lower(User.name), User.id)
)

DELETE_DEACTIVATED_MEMBERS = delete(ClassMember).where(
    ClassMember.class_id == bindparam("class_id"),
    ClassMember.user_id == User.id,
    User.deactivated_at.is_not(None),
)
DELETE_CLOSED_INVITES = delete(Invite).where(
    Invite.class_id == bindparam("class_id"), ~IS_INVITE_OUTSTANDING | IS_INVITE_CLASS_ARCHIVED
)
DELETE_RESOLVED_REPORTS = delete(ContentReport).where(
    ContentReport.class_id == bindparam("class_id"), ContentReport.resolution.is_not(None)
)


async def get_class(session: AsyncSession, actor: Actor, class_id: UUID) -> ClassDetail:
    require_class_reader(actor, class_id)
    class_row = (await session.execute(SELECT_CLASS, {"class_id": class_id})).first()
    if class_row is None:
        raise NotFoundError("class")
    member_rows = await fetch_rows(session, SELECT_MEMBERS, {"class_id": class_id})
    members = [Person.model_validate(row) for row in member_rows]
    teacher_ids = [member.id for member in members if member.role != "student"]
    student_ids = [member.id for member in members if member.role == "student"]
    return ClassDetail(
        **class_row._asdict(),
        teacher_count=len(teacher_ids),
        student_count=len(student_ids),
        teacher_ids=teacher_ids,
        student_ids=student_ids,
        members=members,
    )


async def create_class(session: AsyncSession, class_id: UUID, body: ClassCreate) -> None:
    session.add(SchoolClass(id=class_id, **body.model_dump()))
    await session.flush()


async def update_class(session: AsyncSession, class_id: UUID, body: ClassUpdate) -> None:
    school_class = await lock_record(session, SchoolClass, class_id, "class")
    apply_changes(school_class, body.model_dump(exclude_unset=True))
    queue_event(session, "class:changed", [get_class_room(class_id)], {"classId": class_id})


async def delete_class(session: AsyncSession, class_id: UUID) -> None:
    school_class = await lock_record(session, SchoolClass, class_id, "class")
    # No user can remove these rows, so they must not block the deletion. A refusal below rolls
    # the statements back.
    await session.execute(DELETE_DEACTIVATED_MEMBERS, {"class_id": class_id})
    await session.execute(DELETE_CLOSED_INVITES, {"class_id": class_id})
    await session.execute(DELETE_RESOLVED_REPORTS, {"class_id": class_id})
    await require_unreferenced(
        session,
        class_id,
        {
            "member": ClassMember.class_id,
            "invite": Invite.class_id,
            "lesson": Lesson.class_id,
            "sent mission": Release.class_id,
            "post": Post.class_id,
        },
    )
    # A separate check, so that the refusal above does not count reports about its reader.
    await require_unreferenced(session, class_id, {"report": ContentReport.class_id})
    await session.delete(school_class)
