"""Reads the rows of a column select as nested dicts, in the shape of a response schema.

This skips the ORM's row loading, and pydantic validates a dict several times faster than a `Row`.
"""

from collections.abc import Mapping, Sequence
from functools import cache
from itertools import groupby
from typing import Any, NamedTuple

from sqlalchemy import CursorResult, Executable, Label
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import Session

RowDict = dict[str, Any]


class RowField(NamedTuple):
    """A nested object has `children`, and `column_index` is that of its first column."""

    name: str
    column_index: int
    children: Sequence["RowField"]


def nest_columns(name: str, *columns: Any) -> list[Label[Any]]:
    """Select `columns` as the object `name`, which is None if the first column is NULL."""
    return [column.label(f"{name}.{column.key}") for column in columns]


@cache
def build_fields(labels: tuple[str, ...], column_index: int = 0) -> list[RowField]:
    """Group consecutive labels such as `author.id` and `author.name` by their first part."""
    fields = []
    for name, group in groupby(labels, lambda label: label.partition(".")[0]):
        child_labels = tuple(label.partition(".")[2] for label in group)
        children = build_fields(child_labels, column_index) if child_labels[0] else []
        fields.append(RowField(name, column_index, children))
        column_index += len(child_labels)
    return fields


def parse_row(fields: Sequence[RowField], row: Sequence[Any]) -> RowDict:
    return {
        name: parse_row(children, row) if children and row[index] is not None else row[index]
        for name, index, children in fields
    }


async def execute_statement(
    session: AsyncSession, statement: Executable, parameters: Mapping[str, Any] | None = None
) -> CursorResult[*tuple[Any, ...]]:
    """Like `session.execute` without the ORM's work: no entity is loaded or synchronised."""

    def execute(sync_session: Session) -> CursorResult[*tuple[Any, ...]]:
        if sync_session.autoflush:
            sync_session.flush()
        return sync_session.connection().execute(statement, parameters)

    return await session.run_sync(execute)


async def fetch_rows(
    session: AsyncSession, statement: Executable, parameters: Mapping[str, Any] | None = None
) -> list[RowDict]:
    result = await execute_statement(session, statement, parameters)
    fields = build_fields(tuple(result.keys()))
    return [parse_row(fields, tuple(row)) for row in result.all()]
