"""Attaching a value to a record, and reading it back with that record."""

from typing import Any
from uuid import UUID

from sqlalchemy import Row, bindparam, select
from sqlalchemy.ext.asyncio import AsyncSession

from kindpatch.core.errors import InvalidInputError
from kindpatch.journey.models import Value
from kindpatch.journey.progress_schemas import ValueSummary

# Select these from a join on `Value`, and pass the row to `parse_value_summary`.
VALUE_COLUMNS = (
    Value.id.label("value_id"),
    Value.name.label("value_name"),
    Value.icon.label("value_icon"),
    Value.accent_color.label("value_accent_color"),
)
SELECT_VALUE_SUMMARY = select(*VALUE_COLUMNS).where(Value.id == bindparam("value_id"))


def parse_value_summary(row: Row[*tuple[Any, ...]]) -> ValueSummary:
    return ValueSummary(
        id=row.value_id,
        name=row.value_name,
        icon=row.value_icon,
        accent_color=row.value_accent_color,
    )


async def require_value(session: AsyncSession, value_id: UUID) -> ValueSummary:
    """Return the value that a request body's `valueId` names, or raise 422."""
    row = (await session.execute(SELECT_VALUE_SUMMARY, {"value_id": value_id})).first()
    if row is None:
        message = "This value no longer exists. Choose another."
        raise InvalidInputError("unknown_value", message, {"valueId": message})
    return parse_value_summary(row)
