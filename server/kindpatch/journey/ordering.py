"""Stores the order of values, and of the missions within a value."""

from collections.abc import Iterable
from uuid import UUID

from sqlalchemy import ARRAY, Uuid, any_, bindparam, func, select, update
from sqlalchemy.ext.asyncio import AsyncSession

from kindpatch.core.errors import ConflictError, NotFoundError
from kindpatch.journey.awards import LOCK_ALL_VALUES
from kindpatch.journey.models import Mission, Value

ORDERED_IDS = bindparam("ordered_ids", type_=ARRAY(Uuid))

SELECT_MISSION_IDS = select(Mission.id).where(Mission.value_id == bindparam("value_id"))
UPDATE_VALUE_ORDER = (
    update(Value)
    .where(Value.id == any_(ORDERED_IDS))
    .values(order=func.array_position(ORDERED_IDS, Value.id) - 1)
    .execution_options(synchronize_session=False)
)
UPDATE_MISSION_ORDER = (
    update(Mission)
    .where(Mission.id == any_(ORDERED_IDS))
    .values(stage_order=func.array_position(ORDERED_IDS, Mission.id) - 1)
    .execution_options(synchronize_session=False)
)


def require_permutation(ordered_ids: list[UUID], stored_ids: Iterable[UUID]) -> None:
    if sorted(ordered_ids) != sorted(stored_ids):
        raise ConflictError("stale_order", "This list has changed. Refresh it and try again.")


async def reorder_values(session: AsyncSession, ordered_ids: list[UUID]) -> None:
    require_permutation(ordered_ids, await session.scalars(LOCK_ALL_VALUES))
    await session.execute(UPDATE_VALUE_ORDER, {"ordered_ids": ordered_ids})


async def reorder_missions(session: AsyncSession, value_id: UUID, ordered_ids: list[UUID]) -> None:
    if await session.get(Value, value_id) is None:
        raise NotFoundError("value")
    stored_ids = await session.scalars(SELECT_MISSION_IDS, {"value_id": value_id})
    require_permutation(ordered_ids, stored_ids)
    await session.execute(UPDATE_MISSION_ORDER, {"ordered_ids": ordered_ids})
