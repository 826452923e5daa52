"""Loads the record that a write changes."""

from typing import TypeVar
from uuid import UUID

from sqlalchemy.ext.asyncio import AsyncSession

from kindpatch.core.errors import NotFoundError
from kindpatch.core.models import Base

RecordT = TypeVar("RecordT", bound=Base)


async def lock_record(
    session: AsyncSession, model: type[RecordT], record_id: UUID, resource_name: str
) -> RecordT:
    """Return the record, locked against concurrent updates and deletion, or raise 404."""
    record = await session.get(model, record_id, with_for_update={"key_share": True})
    if record is None:
        raise NotFoundError(resource_name)
    return record
