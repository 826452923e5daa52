"""Loads the record that a write changes, and inserts the one that it creates."""

from functools import cache
from typing import Any, TypeVar, cast
from uuid import UUID

from sqlalchemy import Insert, insert
from sqlalchemy.ext.asyncio import AsyncSession

from kindpatch.core.errors import NotFoundError
from kindpatch.core.models import Base
from kindpatch.core.rows import execute_statement

RecordT = TypeVar("RecordT", bound=Base)


async def lock_record(
    session: AsyncSession, model: type[RecordT], record_id: UUID, resource_name: str
) -> RecordT:
    """Return the record, locked against concurrent updates and deletion, or raise 404."""
    record = await session.get(model, record_id, with_for_update={"key_share": True})
    if record is None:
        raise NotFoundError(resource_name)
    return record


@cache
def build_insert(model: type[Base]) -> Insert:
    return insert(model)


async def insert_record(session: AsyncSession, model: type[RecordT], **values: Any) -> RecordT:
    """Insert a row at less cost than `session.add`. The session does not track the result."""
    result = await execute_statement(session, build_insert(model), values)
    return model(**cast("dict[str, Any]", result.last_inserted_params()))
