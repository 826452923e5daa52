"""Reads, creates, edits and deletes missions."""

from uuid import UUID

from sqlalchemy import bindparam, func, select
from sqlalchemy.ext.asyncio import AsyncSession

from kindpatch.core.counts import count_rows
from kindpatch.core.errors import NotFoundError
from kindpatch.core.models import apply_changes
from kindpatch.core.records import lock_record
from kindpatch.core.references import require_unreferenced
from kindpatch.core.rows import fetch_rows
from kindpatch.journey.awards import move_approvals
from kindpatch.journey.models import Mission, Value
from kindpatch.journey.progress import MISSION_ORDER, VALUE_ORDER
from kindpatch.journey.schemas import MissionCreate, MissionRecord, MissionUpdate
from kindpatch.journey.value_references import NESTED_VALUE_COLUMNS, require_value
from kindpatch.releases.models import Release

# The list has a count for each of up to hundreds of missions, so its limit is lower.
RELEASE_COUNT = count_rows(Release, Release.mission_id == Mission.id, limit=100)

SELECT_MISSIONS = (
    select(
        Mission.id,
        Mission.title,
        Mission.instructions,
        Mission.points,
        Mission.proof_types,
        Mission.stage_order,
        RELEASE_COUNT.label("release_count"),
        Mission.value_id,
        *NESTED_VALUE_COLUMNS,
    )
    .join_from(Mission, Value)
    .order_by(*VALUE_ORDER, *MISSION_ORDER)
)
SELECT_VALUE_MISSIONS = SELECT_MISSIONS.where(Mission.value_id == bindparam("value_id"))
SELECT_MISSION = SELECT_MISSIONS.where(Mission.id == bindparam("mission_id"))
SELECT_NEXT_STAGE_ORDER = select(func.coalesce(func.max(Mission.stage_order) + 1, 0)).where(
    Mission.value_id == bindparam("value_id")
)


async def list_missions(session: AsyncSession, value_id: UUID | None) -> list[MissionRecord]:
    statement = SELECT_VALUE_MISSIONS if value_id else SELECT_MISSIONS
    rows = await fetch_rows(session, statement, {"value_id": value_id})
    return [MissionRecord.model_validate(row) for row in rows]


async def get_mission(session: AsyncSession, mission_id: UUID) -> MissionRecord:
    rows = await fetch_rows(session, SELECT_MISSION, {"mission_id": mission_id})
    if not rows:
        raise NotFoundError("mission")
    return MissionRecord.model_validate(rows[0])


async def append_to_value(session: AsyncSession, mission: Mission, value_id: UUID) -> None:
    await require_value(session, value_id)
    result = await session.execute(SELECT_NEXT_STAGE_ORDER, {"value_id": value_id})
    mission.stage_order = result.scalar_one()
    mission.value_id = value_id


async def create_mission(session: AsyncSession, mission_id: UUID, body: MissionCreate) -> None:
    mission = Mission(id=mission_id)
    await append_to_value(session, mission, body.value_id)
    apply_changes(mission, body.model_dump(exclude_none=True))
    session.add(mission)
    await session.flush()


async def update_mission(session: AsyncSession, mission_id: UUID, body: MissionUpdate) -> None:
    mission = await lock_record(session, Mission, mission_id, "mission")
    previous_value_id = mission.value_id
    is_moved = body.value_id not in (None, previous_value_id)
    if is_moved:
        await append_to_value(session, mission, body.value_id)
    apply_changes(mission, body.model_dump(exclude_unset=True))
    if is_moved:
        await move_approvals(session, mission, previous_value_id)


async def delete_mission(session: AsyncSession, mission_id: UUID) -> None:
    mission = await lock_record(session, Mission, mission_id, "mission")
    # A mission has at most one release per class, and every submission has a release.
    await require_unreferenced(session, mission_id, {"class": Release.mission_id})
    await session.delete(mission)
