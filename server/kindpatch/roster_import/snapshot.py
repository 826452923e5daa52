"""Loads the existing records that an import depends on, in a fixed number of statements."""

from collections import defaultdict
from dataclasses import dataclass
from uuid import UUID

from sqlalchemy import ARRAY, Executable, Text, Uuid, any_, bindparam, select, union_all
from sqlalchemy.ext.asyncio import AsyncSession

from kindpatch.classes.models import ClassMember, SchoolClass
from kindpatch.core.text import get_match_key, get_search_key
from kindpatch.invites.addresses import load_reserved_emails
from kindpatch.invites.models import IS_INVITE_ACCEPTABLE, IS_INVITE_OUTSTANDING, Invite
from kindpatch.roster_import.parsing import RosterEntry
from kindpatch.users.models import Role, User

EMAILS = bindparam("emails", type_=ARRAY(Text))
CLASS_IDS = bindparam("class_ids", type_=ARRAY(Uuid))

SELECT_CLASSES = select(
    SchoolClass.id, SchoolClass.name, SchoolClass.term, SchoolClass.archived
).where(
    (SchoolClass.search_key == any_(bindparam("search_keys", type_=ARRAY(Text))))
    | (SchoolClass.id == bindparam("default_class_id"))
)
# Used invites count too: a child can change the imported name when they accept.
SELECT_CLASS_PEOPLE: Executable = union_all(
    select(ClassMember.class_id, User.role, User.name, User.email)
    .join_from(ClassMember, User)
    .where(ClassMember.class_id == any_(CLASS_IDS)),
    select(Invite.class_id, Invite.role, Invite.name, Invite.email).where(
        Invite.class_id == any_(CLASS_IDS), Invite.name.is_not(None), Invite.revoked_at.is_(None)
    ),
).order_by("email")
SELECT_ACCOUNTS = (
    select(User.id, User.email, User.role, User.deactivated_at, ClassMember.class_id)
    .outerjoin_from(User, ClassMember)
    .where(User.email == any_(EMAILS))
)
SELECT_OUTSTANDING_INVITES = select(
    Invite.id,
    Invite.email,
    Invite.role,
    Invite.class_id,
    IS_INVITE_ACCEPTABLE.label("is_acceptable"),
).where(Invite.email == any_(EMAILS), IS_INVITE_OUTSTANDING)


@dataclass(frozen=True)
class TargetClass:
    id: UUID
    name: str
    term: str
    archived: bool = False
    is_new: bool = False


@dataclass(frozen=True)
class Account:
    id: UUID
    role: Role
    is_deactivated: bool
    class_ids: set[UUID]


@dataclass(frozen=True)
class OutstandingInvite:
    id: UUID
    role: Role
    class_id: UUID | None
    is_acceptable: bool


# Class id, role and the match key of the name.
PersonKey = tuple[UUID | None, Role | None, str]


@dataclass(frozen=True)
class SchoolSnapshot:
    default_class: TargetClass | None
    classes_by_name: dict[str, list[TargetClass]]
    emails_by_person: dict[PersonKey, str]
    accounts_by_email: dict[str, Account]
    invites_by_email: dict[str, list[OutstandingInvite]]
    reserved_emails: set[str]


async def load_classes(
    session: AsyncSession, names: set[str], default_class_id: UUID | None
) -> list[TargetClass]:
    """Load the default class, and those whose name equals one of `names` but for accents."""
    search_keys = [get_search_key(name) for name in names]
    rows = await session.execute(
        SELECT_CLASSES, {"search_keys": search_keys, "default_class_id": default_class_id}
    )
    return [TargetClass(*row) for row in rows]


async def load_accounts(session: AsyncSession, emails: list[str]) -> dict[str, Account]:
    accounts: dict[str, Account] = {}
    for row in await session.execute(SELECT_ACCOUNTS, {"emails": emails}):
        account = Account(row.id, row.role, row.deactivated_at is not None, set())
        accounts.setdefault(row.email, account).class_ids.add(row.class_id)
    return accounts


async def load_invites(
    session: AsyncSession, emails: list[str]
) -> dict[str, list[OutstandingInvite]]:
    invites = defaultdict(list)
    for row in await session.execute(SELECT_OUTSTANDING_INVITES, {"emails": emails}):
        invites[row.email].append(
            OutstandingInvite(row.id, row.role, row.class_id, row.is_acceptable)
        )
    return invites


async def load_snapshot(
    session: AsyncSession, entries: list[RosterEntry], default_class_id: UUID | None
) -> SchoolSnapshot:
    class_names = {entry.class_name for entry in entries}
    classes = await load_classes(session, class_names, default_class_id)
    classes_by_name = defaultdict(list)
    for school_class in classes:
        classes_by_name[get_match_key(school_class.name)].append(school_class)

    people = await session.execute(
        SELECT_CLASS_PEOPLE, {"class_ids": [school_class.id for school_class in classes]}
    )
    emails_by_person = {
        (row.class_id, row.role, get_match_key(row.name)): row.email for row in people
    }
    listed_emails = {entry.email for entry in entries if entry.rejection is None}
    emails = list(listed_emails.union(emails_by_person.values()))
    names_without_email = [entry.name for entry in entries if not entry.email]
    return SchoolSnapshot(
        default_class=next((match for match in classes if match.id == default_class_id), None),
        classes_by_name=classes_by_name,
        emails_by_person=emails_by_person,
        accounts_by_email=await load_accounts(session, emails),
        invites_by_email=await load_invites(session, emails),
        reserved_emails=listed_emails | await load_reserved_emails(session, names_without_email),
    )
