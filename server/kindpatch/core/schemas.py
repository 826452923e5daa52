"""Base classes and field types of the request and response schemas."""

from datetime import UTC, datetime
from typing import Annotated, Any

from pydantic import AfterValidator, AwareDatetime, BaseModel, ConfigDict, Field, StringConstraints
from pydantic.alias_generators import to_camel

MAX_NAME_LENGTH = 100
MAX_EMAIL_LENGTH = 254
MAX_CODE_LENGTH = 100
# PostgreSQL text cannot hold NUL. Matching a pattern also makes pydantic refuse lone surrogates.
STORABLE_TEXT_PATTERN = r"^[^\x00]*$"


class Schema(BaseModel):
    """camelCase in JSON, snake_case in Python."""

    model_config = ConfigDict(alias_generator=to_camel, validate_by_name=True, from_attributes=True)


class ErrorResponse(Schema):
    code: str
    message: str
    field_errors: dict[str, str] | None = None


def constrain_text(*, min_length: int = 0, max_length: int) -> StringConstraints:
    """Constrain a trimmed, storable string. Lengths count Unicode code points."""
    return StringConstraints(
        strip_whitespace=True,
        min_length=min_length,
        max_length=max_length,
        pattern=STORABLE_TEXT_PATTERN,
    )


def declare_omittable_field() -> Any:
    """Declare a PATCH field that may be omitted. Read it with `model_dump(exclude_unset=True)`."""
    return Field(default_factory=lambda: None)


Name = Annotated[str, constrain_text(min_length=1, max_length=MAX_NAME_LENGTH)]
# Converted to UTC, because PostgreSQL refuses a timestamp literal with an offset over 15:59.
Instant = Annotated[
    AwareDatetime,
    Field(ge=datetime(1970, 1, 1, tzinfo=UTC), lt=datetime(2200, 1, 1, tzinfo=UTC)),
    AfterValidator(lambda instant: instant.astimezone(UTC)),
]
