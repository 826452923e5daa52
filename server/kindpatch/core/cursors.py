"""Opaque cursors, for lists whose sort key is not a timestamp and an id."""

from base64 import urlsafe_b64decode, urlsafe_b64encode
from typing import Annotated, Self

from pydantic import Field

from kindpatch.core.errors import InvalidInputError
from kindpatch.core.pagination import DEFAULT_PAGE_SIZE, PageSize
from kindpatch.core.schemas import Schema
from kindpatch.core.search import SearchText


class SearchQuery(Schema):
    """The query parameters of a list that is searched, and paged with a `Cursor`."""

    search: SearchText = ""
    cursor: Annotated[str, Field(max_length=2000)] | None = None
    limit: PageSize = DEFAULT_PAGE_SIZE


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
