"""The mural card that an approved submission gets when its student chose to share it."""

from uuid import UUID, uuid4

from sqlalchemy.ext.asyncio import AsyncSession

from kindpatch.core.events import get_class_room, queue_event
from kindpatch.mural.models import Post
from kindpatch.submissions.models import Submission


async def create_submission_card(session: AsyncSession, submission: Submission) -> UUID:
    """Insert the card in the caller's transaction, queue `post:new` and return the post id."""
    card = Post(
        id=uuid4(),
        class_id=submission.class_id,
        author_id=submission.student_id,
        kind="submission",
        submission_id=submission.id,
    )
    session.add(card)
    await session.flush()
    ids = {"classId": card.class_id, "postId": card.id}
    queue_event(session, "post:new", [get_class_room(card.class_id)], ids)
    return card.id
