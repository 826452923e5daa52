"""Decides the outcome of each entry. A dry run and a real import share this plan."""

from dataclasses import dataclass, replace
from uuid import UUID, uuid4

from kindpatch.core.mail import is_generated_email
from kindpatch.core.text import get_match_key
from kindpatch.invites.addresses import EmailGenerator
from kindpatch.roster_import.parsing import RosterEntry, RowRejectedError
from kindpatch.roster_import.schemas import RowOutcome
from kindpatch.roster_import.snapshot import Account, SchoolSnapshot, TargetClass


@dataclass(frozen=True)
class PlannedRow:
    entry: RosterEntry
    outcome: RowOutcome
    message: str | None = None
    target_class: TargetClass | None = None
    enrolled_user_id: UUID | None = None
    replaced_invite_id: UUID | None = None


def get_class_id(target_class: TargetClass | None) -> UUID | None:
    return target_class.id if target_class else None


class ImportPlanner:
    """Plans entries in file order, remembering the earlier ones."""

    def __init__(self, snapshot: SchoolSnapshot, term: str) -> None:
        self.snapshot = snapshot
        self.term = term
        self.email_generator = EmailGenerator(snapshot.reserved_emails)
        self.emails_by_person = dict(snapshot.emails_by_person)
        self.new_classes_by_name: dict[str, TargetClass] = {}
        self.first_entries_by_email: dict[str, RosterEntry] = {}
        self.line_numbers_by_membership: dict[tuple[str, UUID | None], int] = {}

    def plan_entry(self, entry: RosterEntry) -> PlannedRow:
        if entry.rejection:
            return PlannedRow(entry, entry.rejection.outcome, entry.rejection.message)
        try:
            target_class = self.resolve_class(entry)
            entry = replace(entry, class_name=target_class.name if target_class else "")
            entry = replace(entry, email=self.resolve_email(entry, target_class))
            self.register_entry(entry, target_class)
            if account := self.snapshot.accounts_by_email.get(entry.email):
                return plan_enrollment(entry, target_class, account)
            return self.plan_invite(entry, target_class)
        except RowRejectedError as rejection:
            return PlannedRow(entry, rejection.outcome, rejection.message)

    def resolve_class(self, entry: RosterEntry) -> TargetClass | None:
        """An archived class of another term leaves its name free for a new class."""
        if not entry.class_name:
            if entry.role == "student" and self.snapshot.default_class is None:
                raise RowRejectedError("error", "Choose a class, or add a Class column")
            return self.snapshot.default_class
        name_key = get_match_key(entry.class_name)
        namesakes = self.snapshot.classes_by_name.get(name_key, [])
        if self.snapshot.default_class in namesakes:
            return self.snapshot.default_class
        same_term = [match for match in namesakes if match.term.casefold() == self.term.casefold()]
        active = [match for match in namesakes if not match.archived]
        matches = [match for match in active if match in same_term] or active
        if len(matches) > 1:
            raise RowRejectedError("error", "Several classes have this name. Enter the term.")
        if matches:
            return matches[0]
        if same_term:
            raise RowRejectedError("error", "This class is archived. Enter a new term.")
        new_class = TargetClass(uuid4(), entry.class_name, self.term, is_new=True)
        return self.new_classes_by_name.setdefault(name_key, new_class)

    def resolve_email(self, entry: RosterEntry, target_class: TargetClass | None) -> str:
        """Match an entry without an address by name within its class, or generate one."""
        person_key = (get_class_id(target_class), entry.role, get_match_key(entry.name))
        email = entry.email or self.emails_by_person.get(person_key)
        if not email and entry.role != "student":
            raise RowRejectedError("error", f"A {entry.role} needs an e-mail address")
        email = email or self.email_generator.generate_email(entry.name)
        self.emails_by_person.setdefault(person_key, email)
        return email

    def register_entry(self, entry: RosterEntry, target_class: TargetClass | None) -> None:
        """Raise if `entry` repeats or contradicts an earlier line."""
        first_entry = self.first_entries_by_email.setdefault(entry.email, entry)
        names = {get_match_key(name) for name in (first_entry.name, entry.name) if name}
        if len(names) > 1 or first_entry.role != entry.role:
            raise RowRejectedError(
                "error",
                f"Line {first_entry.line_number} gives this e-mail another name or role. "
                "Each person needs their own. A student's can be left empty.",
            )
        membership = (entry.email, get_class_id(target_class))
        line_number = self.line_numbers_by_membership.setdefault(membership, entry.line_number)
        if line_number != entry.line_number:
            raise RowRejectedError("skip", f"Duplicate of line {line_number}")

    def plan_invite(self, entry: RosterEntry, target_class: TargetClass | None) -> PlannedRow:
        invites = self.snapshot.invites_by_email.get(entry.email, [])
        for invite in invites:
            if invite.is_acceptable and invite.role != entry.role:
                raise RowRejectedError("error", f"Already invited as a {invite.role}")
        for invite in invites:
            if (invite.role, invite.class_id) != (entry.role, get_class_id(target_class)):
                continue
            if invite.is_acceptable:
                return PlannedRow(entry, "unchanged", "Already invited", target_class)
            message = "Replaces an expired invite"
            return PlannedRow(entry, "invite", message, target_class, replaced_invite_id=invite.id)
        is_generated = is_generated_email(entry.email)
        note = "No e-mail: the sign-in address is on their invite card" if is_generated else None
        return PlannedRow(entry, "invite", note, target_class)


def plan_enrollment(
    entry: RosterEntry, target_class: TargetClass | None, account: Account
) -> PlannedRow:
    if account.is_deactivated:
        raise RowRejectedError("skip", "This account is deactivated")
    if account.role != entry.role:
        raise RowRejectedError("error", f"This e-mail belongs to a {account.role}")
    if target_class is None or target_class.id in account.class_ids:
        return PlannedRow(entry, "unchanged", "Already joined", target_class)
    message = "Has an account, so joins the class at once"
    return PlannedRow(entry, "enroll", message, target_class, enrolled_user_id=account.id)


def plan_import(
    entries: list[RosterEntry], snapshot: SchoolSnapshot, term: str
) -> list[PlannedRow]:
    planner = ImportPlanner(snapshot, term)
    return [planner.plan_entry(entry) for entry in entries]
