"""Attaching a value to a record, and reading it back with that record."""

from uuid import UUID

from sqlalchemy import bindparam, select
from sqlalchemy.ext.asyncio import AsyncSession

from kindpatch.core.errors import InvalidInputError
from kindpatch.core.rows import nest_columns
from kindpatch.journey.models import Value
from kindpatch.journey.progress_schemas import ValueSummary

# The fields of `ValueSummary`, and the same as the `value` field of another record.
VALUE_COLUMNS = (Value.id, Value.name, Value.icon, Value.accent_color)
NESTED_VALUE_COLUMNS = nest_columns("value", *VALUE_COLUMNS)
SELECT_VALUE_SUMMARY = select(*VALUE_COLUMNS).where(Value.id == bindparam("value_id"))


async def require_value(session: AsyncSession, value_id: UUID) -> ValueSummary:
    """Return the value that a request body's `valueId` names, or raise 422."""
    row = (await session.execute(SELECT_VALUE_SUMMARY, {"value_id": value_id})).first()
    if row is None:
        message = "This value no longer exists. Choose another."
        raise InvalidInputError("unknown_value", message, {"valueId": message})
    return ValueSummary.model_validate(row)
