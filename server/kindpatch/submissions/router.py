from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query

from kindpatch.auth.dependencies import CurrentActor, IdempotentWrite, StaffActor
from kindpatch.core.dependencies import Session
from kindpatch.core.pagination import Page, Pagination, create_single_page
from kindpatch.core.routing import SessionRoute
from kindpatch.submissions import celebrations, queries, reviews, service, student_missions
from kindpatch.submissions.models import SubmissionStatus
from kindpatch.submissions.schemas import (
    Celebration,
    FeedbackPhrase,
    JourneyValue,
    ReviewCreate,
    StudentMission,
    SubmissionCreate,
    SubmissionDetail,
    SubmissionPage,
)

router = APIRouter(tags=["submissions"], route_class=SessionRoute)


@router.get("/submissions")
async def list_submissions(
    actor: CurrentActor,
    session: Session,
    page_request: Pagination,
    class_id: Annotated[UUID | None, Query(alias="classId")] = None,
    release_id: Annotated[UUID | None, Query(alias="releaseId")] = None,
    status: SubmissionStatus | None = None,
) -> SubmissionPage:
    """List oldest first. A student gets only their own submissions.

    Without `classId`, the list covers all of the user's classes that are not archived.
    """
    filters = queries.SubmissionFilter(class_id, release_id, status)
    return await queries.list_submissions(session, actor, filters, page_request)


@router.post("/submissions", status_code=201)
async def create_submission(
    body: SubmissionCreate, actor: CurrentActor, session: Session, write: IdempotentWrite
) -> SubmissionDetail:
    if not write.is_replay:
        await service.create_submission(session, actor, write.record_id, body)
    return await queries.get_submission(session, actor, write.record_id)


@router.get("/submissions/{submission_id}")
async def get_submission(
    submission_id: UUID, actor: CurrentActor, session: Session
) -> SubmissionDetail:
    return await queries.get_submission(session, actor, submission_id)


@router.delete("/submissions/{submission_id}", status_code=204)
async def delete_submission(
    submission_id: UUID, actor: CurrentActor, session: Session, write: IdempotentWrite
) -> None:
    if not write.is_replay:
        await service.delete_submission(session, actor, submission_id)


@router.post("/submissions/{submission_id}/review")
async def review_submission(
    submission_id: UUID,
    body: ReviewCreate,
    actor: StaffActor,
    session: Session,
    write: IdempotentWrite,
) -> SubmissionDetail:
    if not write.is_replay:
        await reviews.review_submission(session, actor, submission_id, body)
    return await queries.get_submission(session, actor, submission_id)


@router.get("/me/feedback-phrases")
async def list_my_feedback_phrases(actor: StaffActor, session: Session) -> Page[FeedbackPhrase]:
    """List the teacher's distinct feedback, most recently used first."""
    return create_single_page(await reviews.list_feedback_phrases(session, actor))


@router.get("/me/missions")
async def list_my_missions(
    class_id: Annotated[UUID, Query(alias="classId")], actor: CurrentActor, session: Session
) -> Page[StudentMission]:
    missions = await student_missions.list_student_missions(session, actor, class_id)
    return create_single_page(missions)


@router.get("/me/journey")
async def get_my_journey(
    class_id: Annotated[UUID, Query(alias="classId")], actor: CurrentActor, session: Session
) -> Page[JourneyValue]:
    return create_single_page(await student_missions.list_journey_values(session, actor, class_id))


@router.get("/me/celebrations")
async def list_my_celebrations(actor: CurrentActor, session: Session) -> Page[Celebration]:
    """List the approvals that the student has not seen, oldest first."""
    return create_single_page(await celebrations.list_celebrations(session, actor))


@router.post("/me/celebrations/{submission_id}/seen", status_code=204)
async def mark_celebration_seen(
    submission_id: UUID, actor: CurrentActor, session: Session, write: IdempotentWrite
) -> None:
    if not write.is_replay:
        await celebrations.mark_celebration_seen(session, actor, submission_id)
