"""Previews and applies a roster import."""

import asyncio
from collections import Counter
from typing import get_args

from sqlalchemy import ARRAY, Uuid, any_, bindparam, delete, insert
from sqlalchemy.ext.asyncio import AsyncSession

from kindpatch.auth.actor import Actor
from kindpatch.classes.models import SchoolClass
from kindpatch.classes.permissions import require_writable_class
from kindpatch.core.schemas import MAX_EMAIL_LENGTH, MAX_NAME_LENGTH
from kindpatch.core.text import get_search_key
from kindpatch.invites.enrollment import enroll_users, generate_code_columns, lock_invites
from kindpatch.invites.models import Invite
from kindpatch.roster_import.parsing import parse_roster
from kindpatch.roster_import.planning import PlannedRow, get_class_id, plan_import
from kindpatch.roster_import.schemas import (
    ImportedClass,
    ImportedRow,
    ImportOptions,
    ImportResult,
    OutcomeCounts,
    RowOutcome,
)
from kindpatch.roster_import.snapshot import TargetClass, load_snapshot
from kindpatch.settings import Settings

DELETE_INVITES = delete(Invite).where(Invite.id == any_(bindparam("ids", type_=ARRAY(Uuid))))


def list_target_classes(rows: list[PlannedRow]) -> list[TargetClass]:
    """A rejected row has no target, so it never creates a class."""
    return list(dict.fromkeys(row.target_class for row in rows if row.target_class))


async def apply_plan(session: AsyncSession, settings: Settings, rows: list[PlannedRow]) -> None:
    new_classes = [
        {
            "id": target.id,
            "name": target.name,
            "term": target.term,
            "search_key": get_search_key(target.name),
        }
        for target in list_target_classes(rows)
        if target.is_new
    ]
    new_invites = [
        {
            "email": row.entry.email,
            "name": row.entry.name or None,
            "role": row.entry.role,
            "class_id": get_class_id(row.target_class),
            **generate_code_columns(settings, row.entry.email),
        }
        for row in rows
        if row.outcome == "invite"
    ]
    replaced_invite_ids = [row.replaced_invite_id for row in rows if row.replaced_invite_id]
    memberships = [
        (row.target_class.id, row.enrolled_user_id)
        for row in rows
        if row.target_class and row.enrolled_user_id
    ]
    connection = await session.connection()
    if new_classes:
        await connection.execute(insert(SchoolClass), new_classes)
    if replaced_invite_ids:
        await connection.execute(DELETE_INVITES, {"ids": replaced_invite_ids})
    if new_invites:
        await connection.execute(insert(Invite), new_invites)
    if memberships:
        await enroll_users(session, memberships)


def build_imported_row(row: PlannedRow) -> ImportedRow:
    """The cells of a rejected row can have any length."""
    return ImportedRow(
        line_number=row.entry.line_number,
        name=row.entry.name[:MAX_NAME_LENGTH] or None,
        email=row.entry.email[:MAX_EMAIL_LENGTH] or None,
        role=row.entry.role,
        class_name=row.entry.class_name[:MAX_NAME_LENGTH] or None,
        outcome=row.outcome,
        message=row.message,
    )


def build_result(rows: list[PlannedRow], *, is_dry_run: bool) -> ImportResult:
    outcome_counts = Counter(row.outcome for row in rows)
    invite_counts = Counter(row.target_class for row in rows if row.outcome == "invite")
    classes = [
        ImportedClass(
            id=None if is_dry_run and target.is_new else target.id,
            name=target.name,
            is_new=target.is_new,
            invite_count=invite_counts[target],
        )
        for target in list_target_classes(rows)
    ]
    return ImportResult(
        dry_run=is_dry_run,
        rows=[build_imported_row(row) for row in rows],
        classes=classes,
        counts=OutcomeCounts(**{name: outcome_counts[name] for name in get_args(RowOutcome)}),
    )


async def import_roster(
    session: AsyncSession, settings: Settings, actor: Actor, content: bytes, options: ImportOptions
) -> ImportResult:
    """Import the valid rows and report the others. `session` connects after the file is parsed."""
    entries = await asyncio.to_thread(parse_roster, content)
    if not options.dry_run:
        await lock_invites(session)
    if options.class_id:
        await require_writable_class(session, actor, options.class_id)
    snapshot = await load_snapshot(session, entries, options.class_id)
    rows = await asyncio.to_thread(plan_import, entries, snapshot, options.term)
    if not options.dry_run:
        await apply_plan(session, settings, rows)
    return build_result(rows, is_dry_run=options.dry_run)
