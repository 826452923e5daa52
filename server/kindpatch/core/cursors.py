"""Opaque cursors, for lists whose sort key is not a timestamp and an id."""

from base64 import urlsafe_b64decode, urlsafe_b64encode
from typing import Self

from kindpatch.core.errors import InvalidInputError
from kindpatch.core.schemas import Schema


class Cursor(Schema):
    """A subclass declares the fields of the sort key."""

    @classmethod
    def encode(cls, last_item: Schema) -> str:
        return urlsafe_b64encode(cls.model_validate(last_item).model_dump_json().encode()).decode()

    @classmethod
    def decode(cls, cursor: str) -> Self:
        try:
            return cls.model_validate_json(urlsafe_b64decode(cursor))
        except ValueError as error:
            message = "cursor must be the nextCursor of an earlier page"
            raise InvalidInputError("invalid_request", message, {"cursor": message}) from error
