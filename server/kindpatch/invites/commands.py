"""The work behind `kindpatch invite-coordinator`."""

from uuid import uuid4

from kindpatch.core.database import Database
from kindpatch.core.errors import ConflictError
from kindpatch.invites.schemas import InviteResult, NewInvite
from kindpatch.invites.service import create_invite
from kindpatch.settings import Settings


async def create_coordinator_invite(settings: Settings, email: str) -> InviteResult:
    """Raise ValidationError for an invalid `email`, and ConflictError if it is in use."""
    new_invite = NewInvite(email=email, role="coordinator")
    database = Database(settings.database_url)
    try:
        async with database.begin_transaction() as session:
            invite = await create_invite(session, settings, uuid4(), new_invite)
            if invite.status == "used":
                raise ConflictError("account_exists", "This e-mail already has an account")
            return invite
    finally:
        await database.close()
