from datetime import datetime
from typing import Annotated, Literal
from uuid import UUID

from pydantic import AfterValidator

from kindpatch.auth.schemas import NewPassword
from kindpatch.core.codes import format_code
from kindpatch.core.schemas import MAX_CODE_LENGTH, MAX_EMAIL_LENGTH, Name, Schema, constrain_text
from kindpatch.invites.addresses import normalize_email
from kindpatch.invites.models import InviteStatus, MailStatus
from kindpatch.users.models import Role

Email = Annotated[str, constrain_text(max_length=MAX_EMAIL_LENGTH), AfterValidator(normalize_email)]
InviteCode = Annotated[str, constrain_text(max_length=MAX_CODE_LENGTH), AfterValidator(format_code)]
StatusFilter = Literal[InviteStatus, "not_joined"]
InviteOutcome = Literal["invite", "enroll", "unchanged"]


class NewInvite(Schema):
    """A student with a `name` needs no `email`: the server generates a sign-in address."""

    email: Email | None = None
    name: Name | None = None
    role: Role
    class_id: UUID | None = None


class InviteFilter(Schema):
    class_id: UUID | None
    status: StatusFilter | None
    search: str


class InvitePreview(Schema):
    """What the holder of a code sees. `email` is the address to sign in with."""

    name: str | None
    email: str
    role: Role
    class_name: str | None


class InviteDetails(InvitePreview):
    id: UUID
    class_id: UUID | None
    is_class_archived: bool
    code: str
    link: str
    status: InviteStatus
    mail_status: MailStatus
    is_email_generated: bool
    expires_at: datetime
    used_at: datetime | None
    created_at: datetime


class InviteResult(InviteDetails):
    """`outcome` is `enroll` when the address has an account, which joined the class at once.

    It is `unchanged` when that account was already a member, or an open invite already existed.
    """

    outcome: InviteOutcome


class InviteLookup(Schema):
    code: InviteCode


class InviteAcceptance(InviteLookup):
    name: Name
    password: NewPassword


class InviteCards(Schema):
    html: str
    card_count: int


class MailRetryResult(Schema):
    invite_count: int
