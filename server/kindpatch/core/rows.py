"""Reads the rows of a column select as nested dicts, in the shape of a response schema.

This skips the ORM's row loading, and pydantic validates a dict several times faster than a `Row`.
"""

from collections.abc import Mapping, Sequence
from functools import cache
from itertools import groupby
from typing import Any, NamedTuple

from sqlalchemy import ColumnElement, CursorResult, Executable, Label, Select, func, select
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import Session

RowDict = dict[str, Any]


class RowShape(NamedTuple):
    """The fields of one object. A nested object's index is that of its first column."""

    column_indexes: dict[str, int]
    nested_shapes: dict[str, "RowShape"]


def nest_columns(name: str, *columns: Any) -> list[Label[Any]]:
    """Select `columns` as the object `name`, which is None if the first column is NULL."""
    return [column.label(f"{name}.{column.key}") for column in columns]


def nest_rows(statement: Select[*tuple[Any, ...]]) -> ColumnElement[Any]:
    """Select the rows of `statement`, in order, as one column that holds a list of JSON objects."""
    rows = statement.subquery().table_valued()
    return func.to_json(func.array(select(rows).scalar_subquery()))


@cache
def build_shape(labels: tuple[str, ...], column_index: int = 0) -> RowShape:
    """Group consecutive labels such as `author.id` and `author.name` by their first part."""
    shape = RowShape({}, {})
    for name, group in groupby(labels, lambda label: label.partition(".")[0]):
        child_labels = tuple(label.partition(".")[2] for label in group)
        shape.column_indexes[name] = column_index
        if child_labels[0]:
            shape.nested_shapes[name] = build_shape(child_labels, column_index)
        column_index += len(child_labels)
    return shape


def parse_row(shape: RowShape, row: Sequence[Any]) -> RowDict:
    fields = {name: row[index] for name, index in shape.column_indexes.items()}
    for name, nested_shape in shape.nested_shapes.items():
        if fields[name] is not None:
            fields[name] = parse_row(nested_shape, row)
    return fields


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
    shape = build_shape(tuple(result.keys()))
    return [parse_row(shape, tuple(row)) for row in result.all()]
