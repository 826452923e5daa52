"""Reads, creates, edits and deletes patches."""

from uuid import UUID

from sqlalchemy import bindparam, case, select
from sqlalchemy.ext.asyncio import AsyncSession

from kindpatch.auth.actor import ACTOR_IS_COORDINATOR, Actor
from kindpatch.core.counts import count_rows
from kindpatch.core.errors import NotFoundError
from kindpatch.core.models import apply_changes
from kindpatch.core.records import lock_record
from kindpatch.core.references import require_unreferenced
from kindpatch.core.rows import fetch_rows
from kindpatch.journey.awards import award_changed_patch
from kindpatch.journey.models import Patch, PatchAward, Value
from kindpatch.journey.progress import VALUE_ORDER
from kindpatch.journey.schemas import PatchCreate, PatchRecord, PatchUpdate
from kindpatch.journey.value_references import NESTED_VALUE_COLUMNS, require_value
from kindpatch.journey.values import VALUE_MISSION_COUNT
from kindpatch.media.attachments import get_attachable_media

AWARD_COUNT = count_rows(PatchAward, PatchAward.patch_id == Patch.id)

SELECT_PATCHES = (
    select(
        Patch.id,
        Patch.name,
        Patch.icon,
        Patch.image_key,
        Patch.rule_missions_approved,
        VALUE_MISSION_COUNT.label("value_mission_count"),
        case((ACTOR_IS_COORDINATOR, AWARD_COUNT)).label("award_count"),
        Patch.value_id,
        *NESTED_VALUE_COLUMNS,
    )
    .join_from(Patch, Value)
    .order_by(*VALUE_ORDER, Patch.rule_missions_approved, Patch.id)
)
SELECT_PATCH = SELECT_PATCHES.where(Patch.id == bindparam("patch_id"))


async def list_patches(session: AsyncSession, actor: Actor) -> list[PatchRecord]:
    rows = await fetch_rows(session, SELECT_PATCHES, actor.get_parameters())
    return [PatchRecord.model_validate(row) for row in rows]


async def get_patch(session: AsyncSession, actor: Actor, patch_id: UUID) -> PatchRecord:
    rows = await fetch_rows(session, SELECT_PATCH, actor.get_parameters(patch_id=patch_id))
    if not rows:
        raise NotFoundError("patch")
    return PatchRecord.model_validate(rows[0])


async def create_patch(
    session: AsyncSession, actor: Actor, patch_id: UUID, body: PatchCreate
) -> None:
    value = await require_value(session, body.value_id)
    if body.image_key:
        await get_attachable_media(session, actor, body.image_key, "photo")
    patch = Patch(id=patch_id, icon=value.icon)
    apply_changes(patch, body.model_dump(exclude_none=True))
    session.add(patch)
    await award_changed_patch(session, patch)


async def update_patch(
    session: AsyncSession, actor: Actor, patch_id: UUID, body: PatchUpdate
) -> None:
    patch = await lock_record(session, Patch, patch_id, "patch")
    if body.value_id:
        await require_value(session, body.value_id)
    # The current image stays valid for a coordinator who did not upload it.
    if body.image_key and body.image_key != patch.image_key:
        await get_attachable_media(session, actor, body.image_key, "photo")
    previous_value_id, previous_rule = patch.value_id, patch.rule_missions_approved
    apply_changes(patch, body.model_dump(exclude_unset=True))
    if patch.value_id != previous_value_id or patch.rule_missions_approved < previous_rule:
        await award_changed_patch(session, patch)


async def delete_patch(session: AsyncSession, patch_id: UUID) -> None:
    patch = await lock_record(session, Patch, patch_id, "patch")
    await require_unreferenced(session, patch_id, {"student": PatchAward.patch_id})
    await session.delete(patch)
