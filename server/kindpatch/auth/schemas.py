from datetime import datetime
from typing import Annotated

from pydantic import AfterValidator, StringConstraints

from kindpatch.core.schemas import (
    MAX_CODE_LENGTH,
    MAX_EMAIL_LENGTH,
    STORABLE_TEXT_PATTERN,
    Schema,
    constrain_text,
)
from kindpatch.invites.addresses import normalize_email
from kindpatch.users.schemas import Profile

NewPassword = Annotated[
    str, StringConstraints(min_length=8, max_length=128, pattern=STORABLE_TEXT_PATTERN)
]
ExistingPassword = Annotated[str, StringConstraints(max_length=128, pattern=STORABLE_TEXT_PATTERN)]


def normalize_sign_in_address(text: str) -> str:
    """An invalid address is not refused, so that it fails like any other unknown one."""
    try:
        return normalize_email(text)
    except ValueError:
        return text.lower()


SignInAddress = Annotated[
    str, constrain_text(max_length=MAX_EMAIL_LENGTH), AfterValidator(normalize_sign_in_address)
]


class Credentials(Schema):
    email: SignInAddress
    password: ExistingPassword


class SignInResult(Schema):
    access_token: str
    user: Profile


class PasswordChange(Schema):
    current_password: ExistingPassword
    new_password: NewPassword


class PasswordResetRequest(Schema):
    email: SignInAddress


class PasswordResetReceipt(Schema):
    """The same for every address. Without mail, a user asks staff for a code."""

    is_mail_enabled: bool


class PasswordResetAcceptance(Schema):
    code: Annotated[str, constrain_text(min_length=1, max_length=MAX_CODE_LENGTH)]
    password: NewPassword


class IssuedResetCode(Schema):
    code: str
    expires_at: datetime
