"""Moves a pending submission out of an archived class, where nobody can review it.

It would otherwise keep its mission "in review" in the student's next class for ever.
"""

from sqlalchemy import func, update
from sqlalchemy.orm import aliased

from kindpatch.classes.members import list_teacher_ids
from kindpatch.classes.models import ClassMember, SchoolClass
from kindpatch.core.database import Database
from kindpatch.releases.models import Release
from kindpatch.submissions.models import Submission
from kindpatch.submissions.service import notify_teachers

ArchivedClass = aliased(SchoolClass, name="archived_class")

# A concurrent run waits for the row, finds its class no longer archived, and skips it.
TRANSFER_SUBMISSIONS = (
    update(Submission)
    .where(
        Submission.status == "submitted",
        ArchivedClass.id == Submission.class_id,
        ArchivedClass.archived,
        ClassMember.user_id == Submission.student_id,
        SchoolClass.id == ClassMember.class_id,
        ~SchoolClass.archived,
        Release.class_id == ClassMember.class_id,
        Release.mission_id == Submission.mission_id,
        Release.opens_at <= func.now(),
    )
    # The student agreed to share with the earlier class only.
    .values(class_id=Release.class_id, release_id=Release.id, share_on_mural=False)
    .returning(Submission)
    .execution_options(synchronize_session=False)
)


async def transfer_archived_submissions(database: Database) -> None:
    """Give each such submission to an active class of the student that has its mission open."""
    async with database.begin_transaction() as session:
        for submission in await session.scalars(TRANSFER_SUBMISSIONS):
            teacher_ids = await list_teacher_ids(session, submission.class_id)
            await notify_teachers(session, submission, teacher_ids)
