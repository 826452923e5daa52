from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query

from kindpatch.auth.dependencies import CoordinatorActor, CurrentActor, IdempotentWrite, StaffActor
from kindpatch.core.dependencies import Session
from kindpatch.core.pagination import Page, create_single_page
from kindpatch.core.routing import SessionRoute
from kindpatch.journey import missions, ordering, patches, values
from kindpatch.journey.schemas import (
    MissionCreate,
    MissionRecord,
    MissionUpdate,
    OrderUpdate,
    PatchCreate,
    PatchRecord,
    PatchUpdate,
    ValueCreate,
    ValueRecord,
    ValueUpdate,
)

router = APIRouter(tags=["journey"], route_class=SessionRoute)


@router.get("/values")
async def list_values(_: CurrentActor, session: Session) -> Page[ValueRecord]:
    return create_single_page(await values.list_values(session))


@router.post("/values", status_code=201)
async def create_value(
    _: CoordinatorActor, session: Session, write: IdempotentWrite, body: ValueCreate
) -> ValueRecord:
    if not write.is_replay:
        await values.create_value(session, write.record_id, body)
    return await values.get_value(session, write.record_id)


@router.put("/values/order")
async def reorder_values(
    _: CoordinatorActor, session: Session, body: OrderUpdate
) -> Page[ValueRecord]:
    await ordering.reorder_values(session, body.ids)
    return create_single_page(await values.list_values(session))


@router.get("/values/{value_id}")
async def get_value(_: CurrentActor, session: Session, value_id: UUID) -> ValueRecord:
    return await values.get_value(session, value_id)


@router.patch("/values/{value_id}")
async def update_value(
    _: CoordinatorActor, session: Session, value_id: UUID, body: ValueUpdate
) -> ValueRecord:
    await values.update_value(session, value_id, body)
    return await values.get_value(session, value_id)


@router.delete("/values/{value_id}", status_code=204)
async def delete_value(_: CoordinatorActor, session: Session, value_id: UUID) -> None:
    await values.delete_value(session, value_id)


@router.put("/values/{value_id}/mission-order")
async def reorder_missions(
    _: CoordinatorActor, session: Session, value_id: UUID, body: OrderUpdate
) -> Page[MissionRecord]:
    await ordering.reorder_missions(session, value_id, body.ids)
    return create_single_page(await missions.list_missions(session, value_id))


@router.get("/missions")
async def list_missions(
    _: StaffActor, session: Session, value_id: Annotated[UUID | None, Query(alias="valueId")] = None
) -> Page[MissionRecord]:
    return create_single_page(await missions.list_missions(session, value_id))


@router.post("/missions", status_code=201)
async def create_mission(
    _: CoordinatorActor, session: Session, write: IdempotentWrite, body: MissionCreate
) -> MissionRecord:
    if not write.is_replay:
        await missions.create_mission(session, write.record_id, body)
    return await missions.get_mission(session, write.record_id)


@router.get("/missions/{mission_id}")
async def get_mission(_: StaffActor, session: Session, mission_id: UUID) -> MissionRecord:
    return await missions.get_mission(session, mission_id)


@router.patch("/missions/{mission_id}")
async def update_mission(
    _: CoordinatorActor, session: Session, mission_id: UUID, body: MissionUpdate
) -> MissionRecord:
    await missions.update_mission(session, mission_id, body)
    return await missions.get_mission(session, mission_id)


@router.delete("/missions/{mission_id}", status_code=204)
async def delete_mission(_: CoordinatorActor, session: Session, mission_id: UUID) -> None:
    await missions.delete_mission(session, mission_id)


@router.get("/patches")
async def list_patches(actor: CurrentActor, session: Session) -> Page[PatchRecord]:
    return create_single_page(await patches.list_patches(session, actor))


@router.post("/patches", status_code=201)
async def create_patch(
    actor: CoordinatorActor, session: Session, write: IdempotentWrite, body: PatchCreate
) -> PatchRecord:
    if not write.is_replay:
        await patches.create_patch(session, actor, write.record_id, body)
    return await patches.get_patch(session, actor, write.record_id)


@router.get("/patches/{patch_id}")
async def get_patch(actor: CurrentActor, session: Session, patch_id: UUID) -> PatchRecord:
    return await patches.get_patch(session, actor, patch_id)


@router.patch("/patches/{patch_id}")
async def update_patch(
    actor: CoordinatorActor, session: Session, patch_id: UUID, body: PatchUpdate
) -> PatchRecord:
    await patches.update_patch(session, actor, patch_id, body)
    return await patches.get_patch(session, actor, patch_id)


@router.delete("/patches/{patch_id}", status_code=204)
async def delete_patch(_: CoordinatorActor, session: Session, patch_id: UUID) -> None:
    await patches.delete_patch(session, patch_id)
