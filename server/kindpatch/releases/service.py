"""Sends, reschedules and cancels missions."""

from datetime import datetime
from uuid import UUID

from sqlalchemy import any_, bindparam, exists, select
from sqlalchemy.ext.asyncio import AsyncSession

from kindpatch.auth.actor import ACTOR_CLASS_IDS, Actor
from kindpatch.classes.permissions import (
    require_class_reader,
    require_class_teacher,
    require_writable_class,
)
from kindpatch.core.errors import ConflictError, InvalidInputError, NotFoundError
from kindpatch.core.events import get_class_room, queue_event
from kindpatch.core.models import apply_changes, get_current_time
from kindpatch.core.references import require_unreferenced
from kindpatch.core.rows import fetch_rows
from kindpatch.journey.models import Mission
from kindpatch.releases.columns import RELEASE_COLUMNS
from kindpatch.releases.models import Release
from kindpatch.releases.notifications import notify_class, revoke_notifications
from kindpatch.releases.permissions import IS_RELEASE_VISIBLE
from kindpatch.releases.schemas import ReleaseCreate, ReleaseDetail, ReleaseUpdate
from kindpatch.submissions.models import Submission

IS_REQUESTED_RELEASE = (Release.id == bindparam("release_id")) & IS_RELEASE_VISIBLE
SELECT_RELEASE = select(*RELEASE_COLUMNS).where(IS_REQUESTED_RELEASE)
# A submission takes a key-share lock on its release, so none is created while this lock is held.
LOCK_RELEASE = select(Release).where(IS_REQUESTED_RELEASE).with_for_update()
SELECT_RELEASES = (
    select(*RELEASE_COLUMNS).where(IS_RELEASE_VISIBLE).order_by(Release.opens_at, Release.id)
)
SELECT_IS_MISSION_RELEASED = select(
    exists().where(Release.mission_id == Mission.id, Release.class_id == bindparam("class_id"))
).where(Mission.id == bindparam("mission_id"))
SELECT_HAS_SUBMISSIONS = select(exists().where(Submission.release_id == bindparam("release_id")))


async def get_release(session: AsyncSession, actor: Actor, release_id: UUID) -> ReleaseDetail:
    result = await session.execute(SELECT_RELEASE, actor.get_parameters(release_id=release_id))
    row = result.first()
    if row is None:
        raise NotFoundError("mission")
    return ReleaseDetail(**row._asdict())


async def list_releases(
    session: AsyncSession, actor: Actor, class_id: UUID | None, mission_id: UUID | None
) -> list[ReleaseDetail]:
    if class_id:
        require_class_reader(actor, class_id)
    statement = SELECT_RELEASES.where(Release.class_id == (class_id or any_(ACTOR_CLASS_IDS)))
    if mission_id:
        statement = statement.where(Release.mission_id == mission_id)
    rows = await fetch_rows(session, statement, actor.get_parameters())
    return [ReleaseDetail.model_validate(row) for row in rows]


async def create_release(
    session: AsyncSession, actor: Actor, release_id: UUID, body: ReleaseCreate
) -> None:
    require_class_teacher(actor, body.class_id)
    await require_writable_class(session, actor, body.class_id)
    opens_at = body.opens_at or get_current_time()
    validate_dates(opens_at, body.due_at)
    is_released = await session.scalar(
        SELECT_IS_MISSION_RELEASED, {"mission_id": body.mission_id, "class_id": body.class_id}
    )
    if is_released is None:
        raise NotFoundError("mission")
    if is_released:
        raise ConflictError("already_released", "This mission was already sent to this class")
    release = Release(
        id=release_id,
        mission_id=body.mission_id,
        class_id=body.class_id,
        opens_at=opens_at,
        due_at=body.due_at,
        sent_by=actor.id,
    )
    session.add(release)
    await publish_schedule(session, release)


async def update_release(
    session: AsyncSession, actor: Actor, release_id: UUID, body: ReleaseUpdate
) -> None:
    release = await lock_editable_release(session, actor, release_id)
    apply_changes(release, body.model_dump(exclude_unset=True))
    validate_dates(release.opens_at, release.due_at)
    if release.opens_at > get_current_time():
        if await session.scalar(SELECT_HAS_SUBMISSIONS, {"release_id": release_id}):
            message = "Students have already sent work, so this mission must stay open"
            raise ConflictError("release_has_submissions", message, {"opensAt": message})
        await revoke_notifications(session, release)
    await publish_schedule(session, release)


async def delete_release(session: AsyncSession, actor: Actor, release_id: UUID) -> None:
    release = await lock_editable_release(session, actor, release_id)
    await require_unreferenced(session, release_id, {"submission": Submission.release_id})
    await session.delete(release)
    queue_change_event(session, release.class_id)


async def lock_editable_release(session: AsyncSession, actor: Actor, release_id: UUID) -> Release:
    release = await session.scalar(LOCK_RELEASE, actor.get_parameters(release_id=release_id))
    if release is None:
        raise NotFoundError("mission")
    require_class_teacher(actor, release.class_id)
    await require_writable_class(session, actor, release.class_id)
    return release


def validate_dates(opens_at: datetime, due_at: datetime | None) -> None:
    if due_at and due_at <= opens_at:
        message = "The due date must be after the opening date"
        raise InvalidInputError("due_before_opening", message, {"dueAt": message})


async def publish_schedule(session: AsyncSession, release: Release) -> None:
    """Notify the class if `release` has just opened. Otherwise only invalidate its lists."""
    current_time = get_current_time()
    if release.notified_at is None and release.opens_at <= current_time:
        await notify_class(session, release, current_time)
    else:
        queue_change_event(session, release.class_id)


def queue_change_event(session: AsyncSession, class_id: UUID) -> None:
    # Students are in this room, so the payload does not identify a release that is not open.
    queue_event(session, "mission:changed", [get_class_room(class_id)], {"classId": class_id})
