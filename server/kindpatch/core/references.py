"""The "in use" check that precedes a deletion."""

from typing import Any
from uuid import UUID

from sqlalchemy import func, select
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import QueryableAttribute

from kindpatch.core.errors import ConflictError


def format_count(count: int, noun: str) -> str:
    plural_suffix = "es" if noun.endswith(("s", "ch")) else "s"
    return f"{count} {noun}{'' if count == 1 else plural_suffix}"


async def require_unreferenced(
    session: AsyncSession, record_id: UUID, foreign_keys: dict[str, QueryableAttribute[Any]]
) -> None:
    """Raise 409 if a column of `foreign_keys`, keyed by singular noun, holds `record_id`."""
    count_queries = [
        select(func.count()).where(column == record_id).scalar_subquery()
        for column in foreign_keys.values()
    ]
    counts = (await session.execute(select(*count_queries))).one()
    usages = [
        format_count(count, noun) for noun, count in zip(foreign_keys, counts, strict=True) if count
    ]
    if usages:
        raise ConflictError("in_use", f"Used by {', '.join(usages)}")
