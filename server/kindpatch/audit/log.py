"""Reads the audit log."""

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import aliased

from kindpatch.audit.models import AuditEntry
from kindpatch.audit.schemas import AuditEntryDetail
from kindpatch.classes.models import SchoolClass
from kindpatch.core.pagination import Page, PageRequest, apply_keyset
from kindpatch.core.rows import fetch_rows
from kindpatch.users.models import User
from kindpatch.users.person_columns import select_person

Staff = aliased(User, name="staff")
Subject = aliased(User, name="subject")

SELECT_ENTRIES = apply_keyset(
    select(
        AuditEntry.id,
        AuditEntry.action,
        AuditEntry.class_id,
        AuditEntry.created_at,
        SchoolClass.name.label("class_name"),
        *select_person("staff", Staff),
        *select_person("subject", Subject),
    )
    .join_from(AuditEntry, Staff, Staff.id == AuditEntry.staff_id)
    .outerjoin(Subject, Subject.id == AuditEntry.subject_id)
    .outerjoin(SchoolClass, SchoolClass.id == AuditEntry.class_id),
    AuditEntry.created_at,
    AuditEntry.id,
    "newest_first",
)


async def list_entries(session: AsyncSession, page: PageRequest) -> Page[AuditEntryDetail]:
    rows = await fetch_rows(session, SELECT_ENTRIES, page.get_parameters("newest_first"))
    entries = [AuditEntryDetail.model_validate(row) for row in rows]
    return page.create_page(entries, lambda entry: (entry.created_at, entry.id))
