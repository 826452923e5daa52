"""Reads submissions with everything that the review screen shows."""

from collections import defaultdict
from collections.abc import Sequence
from dataclasses import dataclass
from functools import cache
from typing import Any
from uuid import UUID

from sqlalchemy import ARRAY, Select, Uuid, any_, bindparam, func, select
from sqlalchemy.ext.asyncio import AsyncSession

from kindpatch.auth.actor import ACTOR_ID, Actor
from kindpatch.classes.models import SchoolClass
from kindpatch.classes.permissions import require_class_reader, require_class_teacher
from kindpatch.core.errors import NotFoundError
from kindpatch.core.pagination import PageRequest, apply_keyset
from kindpatch.core.rows import RowDict, fetch_rows, nest_columns
from kindpatch.journey.models import Mission, Value
from kindpatch.releases.columns import MISSION_CONTENT_COLUMNS
from kindpatch.releases.models import Release
from kindpatch.submissions.attempts import (
    IS_SAME_STUDENT_AND_MISSION,
    SELECT_ATTEMPTS,
    OtherAttempt,
)
from kindpatch.submissions.models import Submission, SubmissionStatus
from kindpatch.submissions.permissions import IS_SUBMISSION_VISIBLE
from kindpatch.submissions.schemas import Attempt, SubmissionDetail, SubmissionPage
from kindpatch.users.models import User
from kindpatch.users.person_columns import select_person

AnySelect = Select[*tuple[Any, ...]]

SELECT_DETAILS = (
    SELECT_ATTEMPTS.add_columns(
        *select_person("student", User),
        *nest_columns("mission", Mission.id, *MISSION_CONTENT_COLUMNS),
        SchoolClass.name.label("class_name"),
        Release.due_at,
    )
    .join(User, User.id == Submission.student_id)
    .join(Mission, Mission.id == Submission.mission_id)
    .join(Value, Value.id == Mission.value_id)
    .join(SchoolClass, SchoolClass.id == Submission.class_id)
    .join(Release, Release.id == Submission.release_id)
)

SELECT_SUBMISSION = SELECT_DETAILS.where(
    Submission.id == bindparam("submission_id"), IS_SUBMISSION_VISIBLE
)

ATTEMPT_PAIRS = (
    select(OtherAttempt.id.label("later_attempt_id"), Submission.id)
    .join_from(OtherAttempt, Submission, IS_SAME_STUDENT_AND_MISSION)
    .where(
        OtherAttempt.id == any_(bindparam("submission_ids", type_=ARRAY(Uuid))),
        Submission.attempt < OtherAttempt.attempt,
    )
    .subquery()
)

SELECT_EARLIER_ATTEMPTS = (
    SELECT_ATTEMPTS.add_columns(ATTEMPT_PAIRS.c.later_attempt_id)
    .join(ATTEMPT_PAIRS, ATTEMPT_PAIRS.c.id == Submission.id)
    .where(IS_SUBMISSION_VISIBLE)
    .order_by(Submission.attempt)
)


@dataclass(frozen=True)
class SubmissionFilter:
    class_id: UUID | None
    release_id: UUID | None
    status: SubmissionStatus | None


@cache
def build_list_statements(
    is_staff: bool, has_release: bool, has_status: bool
) -> tuple[AnySelect, AnySelect]:
    """Return the page and count statements. Each set of filters gets its own query plan."""
    conditions = [
        IS_SUBMISSION_VISIBLE if is_staff else Submission.student_id == ACTOR_ID,
        Submission.class_id == any_(bindparam("class_ids", type_=ARRAY(Uuid))),
    ]
    if has_release:
        conditions.append(Submission.release_id == bindparam("release_id"))
    if has_status:
        conditions.append(Submission.status == bindparam("status"))
    count_statement = select(func.count()).select_from(Submission).where(*conditions)
    page_ids = apply_keyset(
        select(Submission.id).where(*conditions).correlate(None),
        Submission.submitted_at,
        Submission.id,
        "oldest_first",
    )
    # An array is evaluated first. A ninth join would exceed PostgreSQL's `join_collapse_limit`,
    # and would be applied only after the other tables were joined to every submission.
    page_statement = (
        SELECT_DETAILS.add_columns(count_statement.correlate(None).label("total_count"))
        .where(Submission.id == any_(func.array(page_ids.scalar_subquery())))
        .order_by(Submission.submitted_at, Submission.id)
    )
    return page_statement, count_statement


async def get_submission(
    session: AsyncSession, actor: Actor, submission_id: UUID
) -> SubmissionDetail:
    parameters = actor.get_parameters(submission_id=submission_id)
    rows = await fetch_rows(session, SELECT_SUBMISSION, parameters)
    if not rows:
        raise NotFoundError("submission")
    return (await load_details(session, actor, rows))[0]


async def list_submissions(
    session: AsyncSession, actor: Actor, filters: SubmissionFilter, page_request: PageRequest
) -> SubmissionPage:
    page_statement, count_statement = build_list_statements(
        actor.is_staff, filters.release_id is not None, filters.status is not None
    )
    parameters = actor.get_parameters(
        class_ids=get_listed_class_ids(actor, filters.class_id),
        release_id=filters.release_id,
        status=filters.status,
        **page_request.get_parameters("oldest_first"),
    )
    rows = await fetch_rows(session, page_statement, parameters)
    details = await load_details(session, actor, rows)
    page = page_request.create_page(details, lambda item: (item.submitted_at, item.id))
    total_count = rows[0]["total_count"] if rows else 0
    if page_request.cursor_key and not rows:
        total_count = (await session.execute(count_statement, parameters)).scalar_one()
    return SubmissionPage(items=page.items, next_cursor=page.next_cursor, total_count=total_count)


def get_listed_class_ids(actor: Actor, class_id: UUID | None) -> list[UUID]:
    """Without `class_id`, omit the archived classes: their submissions cannot be reviewed."""
    if class_id is None:
        return [
            member_class_id
            for member_class_id, membership in actor.memberships.items()
            if not membership.is_class_archived
        ]
    if actor.is_staff:
        require_class_teacher(actor, class_id)
    else:
        require_class_reader(actor, class_id)
    return [class_id]


async def load_details(
    session: AsyncSession, actor: Actor, rows: Sequence[RowDict]
) -> list[SubmissionDetail]:
    earlier_attempts: defaultdict[UUID, list[Attempt]] = defaultdict(list)
    if resubmission_ids := [row["id"] for row in rows if row["attempt"] > 1]:
        parameters = actor.get_parameters(submission_ids=resubmission_ids)
        for row in await fetch_rows(session, SELECT_EARLIER_ATTEMPTS, parameters):
            earlier_attempts[row["later_attempt_id"]].append(Attempt.model_validate(row))
    return [SubmissionDetail(**row, earlier_attempts=earlier_attempts[row["id"]]) for row in rows]
