"""Reads, creates, edits and deletes values."""

from uuid import UUID

from sqlalchemy import bindparam, func, select
from sqlalchemy.ext.asyncio import AsyncSession

from kindpatch.core.errors import NotFoundError
from kindpatch.core.models import apply_changes
from kindpatch.core.records import lock_record
from kindpatch.core.references import require_unreferenced
from kindpatch.core.rows import fetch_rows
from kindpatch.journey.models import AccentColor, Icon, Mission, Patch, Value
from kindpatch.journey.progress import VALUE_ORDER
from kindpatch.journey.schemas import ValueCreate, ValueRecord, ValueUpdate
from kindpatch.journey.value_references import VALUE_COLUMNS
from kindpatch.lessons.models import Lesson
from kindpatch.media_items.models import MediaItem

DEFAULT_STYLES: list[tuple[Icon, AccentColor]] = [
    ("heart", "rose"),
    ("leaf", "mint"),
    ("flame", "violet"),
    ("people", "sky"),
    ("sunny", "amber"),
    ("earth", "green"),
]

VALUE_MISSION_COUNT = select(func.count()).where(Mission.value_id == Value.id).scalar_subquery()
VALUE_PATCH_COUNT = select(func.count()).where(Patch.value_id == Value.id).scalar_subquery()

SELECT_VALUES = select(
    *VALUE_COLUMNS,
    Value.description,
    Value.order,
    VALUE_MISSION_COUNT.label("mission_count"),
    VALUE_PATCH_COUNT.label("patch_count"),
).order_by(*VALUE_ORDER)
SELECT_VALUE = SELECT_VALUES.where(Value.id == bindparam("value_id"))
SELECT_COUNT_AND_NEXT_ORDER = select(func.count(), func.coalesce(func.max(Value.order) + 1, 0))


async def list_values(session: AsyncSession) -> list[ValueRecord]:
    return [ValueRecord.model_validate(row) for row in await fetch_rows(session, SELECT_VALUES)]


async def get_value(session: AsyncSession, value_id: UUID) -> ValueRecord:
    row = (await session.execute(SELECT_VALUE, {"value_id": value_id})).first()
    if row is None:
        raise NotFoundError("value")
    return ValueRecord.model_validate(row)


async def create_value(session: AsyncSession, value_id: UUID, body: ValueCreate) -> None:
    value_count, next_order = (await session.execute(SELECT_COUNT_AND_NEXT_ORDER)).one()
    icon, accent_color = DEFAULT_STYLES[value_count % len(DEFAULT_STYLES)]
    value = Value(id=value_id, order=next_order, icon=icon, accent_color=accent_color)
    apply_changes(value, body.model_dump(exclude_none=True))
    session.add(value)
    await session.flush()


async def update_value(session: AsyncSession, value_id: UUID, body: ValueUpdate) -> None:
    value = await lock_record(session, Value, value_id, "value")
    apply_changes(value, body.model_dump(exclude_unset=True))


async def delete_value(session: AsyncSession, value_id: UUID) -> None:
    value = await lock_record(session, Value, value_id, "value")
    await require_unreferenced(
        session,
        value_id,
        {
            "mission": Mission.value_id,
            "patch": Patch.value_id,
            "lesson": Lesson.value_id,
            "media item": MediaItem.value_id,
        },
    )
    await session.delete(value)
