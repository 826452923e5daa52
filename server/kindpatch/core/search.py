"""The `search` query parameter of a list, and the SQL conditions that apply it."""

from typing import Annotated

from sqlalchemy import or_
from sqlalchemy.orm import QueryableAttribute

from kindpatch.core.pagination import SelectT
from kindpatch.core.schemas import constrain_text

SearchText = Annotated[str, constrain_text(max_length=100)]


def apply_search(
    statement: SelectT, search: str, *columns: QueryableAttribute[str | None]
) -> SelectT:
    """Keep the rows where each word of `search` is in one of `columns`, ignoring case."""
    for word in search.split():
        matches = (column.icontains(word, autoescape=True) for column in columns)
        statement = statement.where(or_(*matches))
    return statement
