"""The `search` query parameter of a list, and the SQL condition that applies it."""

from typing import Annotated

from fastapi import Query
from sqlalchemy import ColumnElement, Text, bindparam, func, or_
from sqlalchemy.orm import QueryableAttribute

from kindpatch.core.schemas import constrain_text

SearchText = Annotated[str, constrain_text(max_length=100), Query()]


def match_search(*columns: QueryableAttribute[str]) -> ColumnElement[bool]:
    """Match rows where a column contains the `search` parameter. An empty search matches all."""
    search = func.lower(bindparam("search", type_=Text))
    # `strpos` has no wildcards, so `%` and `_` in the search text are ordinary characters.
    return or_(*(func.strpos(func.lower(column), search) > 0 for column in columns))
