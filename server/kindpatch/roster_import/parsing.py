"""Turns an uploaded file into roster entries, without the database."""

import re
from dataclasses import dataclass
from typing import Literal

from kindpatch.core.schemas import MAX_EMAIL_LENGTH, MAX_NAME_LENGTH
from kindpatch.invites.addresses import normalize_email
from kindpatch.roster_import.columns import Columns, map_columns
from kindpatch.roster_import.delimited_text import read_text_rows
from kindpatch.roster_import.headers import get_keyword
from kindpatch.roster_import.limits import MAX_ROW_COUNT, create_file_error, create_row_count_error
from kindpatch.roster_import.roles import is_skipped_role, parse_role
from kindpatch.roster_import.tables import TableRow
from kindpatch.roster_import.workbooks import ZIP_SIGNATURE, read_workbook_rows
from kindpatch.users.models import Role

INACTIVE_STATUSES = {"tobedeleted", "inactive", "suspended", "archived", "deleted", "withdrawn"}
TRUE_VALUES = {"true", "yes", "1"}
FALSE_VALUES = {"false", "no", "0"}
NULL_VALUES = {"", "na", "none", "null", "noemail"}
MAILBOX_PATTERN = re.compile(r"(?P<name>[^<>@]*)<(?P<email>[^<>]+)>")
# A comment, a total or a caption in the name column.
NOTE_PATTERN = re.compile(r"^[#`]|^(sub|grand )?total\b|[:@]|^[\W\d]*$", re.IGNORECASE)


class RowRejectedError(Exception):
    """The row is not imported. `message` is shown beside it in the preview."""

    def __init__(self, outcome: Literal["skip", "error"], message: str) -> None:
        super().__init__(message)
        self.outcome = outcome
        self.message = message


@dataclass
class RosterEntry:
    line_number: int
    name: str
    email: str
    role: Role | None
    class_name: str
    rejection: RowRejectedError | None = None


def contains_name_part(name: str, part: str) -> bool:
    """`part` must be whole words, unless its script has no case and so may have no spaces."""
    if part.lower() == part.upper():
        return part in name
    return re.search(rf"(?<!\w){re.escape(part)}(?!\w)", name) is not None


def read_name(columns: Columns, row: TableRow) -> str:
    name, first_name = columns.get_value(row, "name"), columns.get_value(row, "first_name")
    last_name = columns.get_value(row, "last_name")
    # "Name" holds one part of the name when the only other name column holds the other.
    if "first_name" not in columns.indexes and not contains_name_part(name, last_name):
        return f"{name} {last_name}".strip()
    if "last_name" not in columns.indexes and not contains_name_part(name, first_name):
        return f"{first_name} {name}".strip()
    return name or f"{first_name} {last_name}".strip()


def read_email(columns: Columns, row: TableRow) -> str:
    email, username = columns.get_value(row, "email"), columns.get_value(row, "username")
    if "@" not in email and email.isascii() and get_keyword(email) in NULL_VALUES:
        return username if "@" in username else ""
    return email.removeprefix("mailto:")


def read_role(columns: Columns, row: TableRow) -> Role | None:
    if role_text := columns.get_value(row, "role"):
        return parse_role(role_text)
    # Google Workspace has no role column, but schools name their units /Students and /Teachers.
    unit_roles = map(parse_role, columns.get_value(row, "org_unit").split("/"))
    return next(filter(None, unit_roles), columns.default_role)


def is_inactive(columns: Columns, row: TableRow) -> bool:
    return (
        get_keyword(columns.get_value(row, "status")) in INACTIVE_STATUSES
        or get_keyword(columns.get_value(row, "enabled")) in FALSE_VALUES
        or get_keyword(columns.get_value(row, "disabled")) in TRUE_VALUES
    )


def validate_entry(entry: RosterEntry, role_text: str) -> None:
    """Normalise the address of `entry`, or raise RowRejectedError."""
    is_name = any(map(str.isalnum, entry.name)) and not NOTE_PATTERN.search(entry.name)
    if not (entry.email or is_name):
        raise RowRejectedError("skip", "This row has no person's name or e-mail")
    if is_skipped_role(role_text):
        raise RowRejectedError("skip", f"The role “{role_text:.30}” is not imported")
    if entry.role is None:
        raise RowRejectedError(
            "error", f"Unknown role “{role_text:.30}”. Use student, teacher or coordinator."
        )
    if max(len(entry.name), len(entry.class_name)) > MAX_NAME_LENGTH:
        raise RowRejectedError("error", f"A name can have up to {MAX_NAME_LENGTH} characters")
    try:
        entry.email = entry.email and normalize_email(entry.email[: MAX_EMAIL_LENGTH + 1])
    except ValueError as error:
        raise RowRejectedError("error", "This e-mail address is not valid") from error


def parse_row(columns: Columns, row: TableRow) -> RosterEntry:
    name, email = read_name(columns, row), read_email(columns, row)
    if mailbox := MAILBOX_PATTERN.fullmatch(email):
        name, email = name or mailbox["name"].strip(' "'), mailbox["email"]
    class_name = columns.get_value(row, "class_name")
    entry = RosterEntry(row.line_number, name, email, read_role(columns, row), class_name)
    try:
        if row.line_number < columns.first_line_number:
            raise RowRejectedError("skip", "This looks like a title. For a name, add a header row.")
        if is_inactive(columns, row):
            raise RowRejectedError("skip", "The list marks this person as inactive")
        validate_entry(entry, columns.get_value(row, "role"))
    except RowRejectedError as rejection:
        entry.rejection = rejection
    return entry


def parse_roster(content: bytes) -> list[RosterEntry]:
    """CPU-bound: call it off the event loop."""
    is_workbook = content.startswith(ZIP_SIGNATURE)
    rows = read_workbook_rows(content) if is_workbook else read_text_rows(content)
    columns, data_rows = map_columns(rows) if rows else (None, [])
    if columns is None or not data_rows:
        raise create_file_error("empty_file", "There are no people in this list")
    if len(data_rows) > MAX_ROW_COUNT:
        raise create_row_count_error()
    return [parse_row(columns, row) for row in data_rows]
