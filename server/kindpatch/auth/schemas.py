from typing import Annotated

from pydantic import StringConstraints

from kindpatch.core.schemas import STORABLE_TEXT_PATTERN, Schema, constrain_text
from kindpatch.users.schemas import Profile

NewPassword = Annotated[
    str, StringConstraints(min_length=8, max_length=128, pattern=STORABLE_TEXT_PATTERN)
]
ExistingPassword = Annotated[str, StringConstraints(max_length=128, pattern=STORABLE_TEXT_PATTERN)]


class Credentials(Schema):
    email: Annotated[str, constrain_text(max_length=254), StringConstraints(to_lower=True)]
    password: ExistingPassword


class SignInResult(Schema):
    access_token: str
    user: Profile
