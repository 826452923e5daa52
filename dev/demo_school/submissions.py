"""Attempts in every state, with the awards, mural cards and notifications that follow them."""

from datetime import timedelta

from sqlalchemy import update

from dev.demo_school.attempt_samples import RECENT_ATTEMPTS, AttemptSample, list_earlier_attempts
from dev.demo_school.school import School
from kindpatch.journey.awards import award_patches
from kindpatch.journey.models import Mission, PatchAward
from kindpatch.mural.models import Post
from kindpatch.submissions.models import Submission

REVIEW_DELAY = timedelta(hours=2)


async def apply_approval(school: School, submission: Submission) -> None:
    # An approval that is not celebrated would cover the first screen after sign-in.
    submission.celebrated_at = submission.reviewed_at
    mission = await school.session.get_one(Mission, submission.mission_id)
    await award_patches(school.session, mission.value_id, submission)
    if submission.share_on_mural:
        card = Post(
            kind="submission",
            class_id=submission.class_id,
            author_id=submission.student_id,
            submission_id=submission.id,
            created_at=submission.reviewed_at,
        )
        await school.insert_record(card)


async def create_submission(school: School, sample: AttemptSample, variant: int) -> None:
    student, teacher = school.users[sample.first_name], school.users["Helena"]
    release = school.releases[sample.class_name, sample.title]
    submitted_at = school.get_past_time(hours=sample.age_hours)
    submission = Submission(
        release_id=release.id,
        mission_id=release.mission_id,
        class_id=release.class_id,
        student_id=student.id,
        attempt=sample.attempt,
        text=sample.text,
        share_on_mural=sample.share_on_mural,
        status=sample.status,
        feedback=sample.feedback,
        queued_at=submitted_at,
        submitted_at=submitted_at,
    )
    if sample.scene:
        submission.media_key = await school.upload_media(
            student, sample.scene, sample.render, variant
        )
    await school.insert_record(submission)
    ids = {"class_id": release.class_id, "release_id": release.id, "submission_id": submission.id}
    if sample.status == "submitted":
        school.add_notification(
            teacher.id, "submission_received", submitted_at, sender_id=student.id, **ids
        )
        return
    submission.reviewed_by = teacher.id
    submission.reviewed_at = submitted_at + REVIEW_DELAY
    school.add_notification(
        student.id,
        "submission_approved" if sample.status == "approved" else "submission_redo",
        submission.reviewed_at,
        sender_id=teacher.id,
        **ids,
    )
    if sample.status == "approved":
        await apply_approval(school, submission)


async def create_submissions(school: School) -> None:
    samples = list_earlier_attempts(school) + RECENT_ATTEMPTS
    for variant, sample in enumerate(sorted(samples, key=lambda sample: -sample.age_hours)):
        await create_submission(school, sample, variant)
    await school.session.execute(
        update(PatchAward)
        .where(PatchAward.submission_id == Submission.id)
        .values(awarded_at=Submission.reviewed_at)
    )
