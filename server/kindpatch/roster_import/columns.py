"""Maps the columns of a table to fields. Unmapped columns, such as passwords, are never read."""

from collections import defaultdict
from dataclasses import dataclass
from itertools import dropwhile

from kindpatch.roster_import.headers import (
    FIELDS_BY_KEYWORD,
    Field,
    get_header_field,
    get_keyword,
)
from kindpatch.roster_import.limits import HEADER_SEARCH_ROW_COUNT, create_file_error
from kindpatch.roster_import.roles import parse_role
from kindpatch.roster_import.tables import TableRow
from kindpatch.users.models import Role

IDENTITY_FIELDS: set[Field] = {"name", "first_name", "last_name", "email", "username"}
KEYWORD_PRECEDENCE = {keyword: index for index, keyword in enumerate(FIELDS_BY_KEYWORD)}


@dataclass(frozen=True)
class Columns:
    indexes: dict[Field, list[int]]
    header: TableRow | None = None
    # Without a header, rows above this line are titles.
    first_line_number: int = 1
    default_role: Role = "student"

    def get_value(self, row: TableRow, field: Field) -> str:
        """Return the first non-empty cell among the columns of `field`."""
        indexes = self.indexes.get(field, [])
        return next(filter(None, (get_cell(row, index) for index in indexes)), "")


def get_cell(row: TableRow, index: int) -> str:
    return row.cells[index] if index < len(row.cells) else ""


def has_address(row: TableRow) -> bool:
    return any("@" in cell for cell in row.cells)


def map_header(row: TableRow) -> Columns:
    indexes: dict[Field, list[int]] = defaultdict(list)
    for index, header in sorted(
        enumerate(row.cells), key=lambda cell: KEYWORD_PRECEDENCE.get(get_keyword(cell[1]), 0)
    ):
        if field := get_header_field(header):
            indexes[field].append(index)
    # Clever's teachers.csv. In any other list, a teacher's address is not the row's own.
    is_teacher_list = {"teacher_id", "teacher_email"} <= indexes.keys() and not any(
        "student" in get_keyword(header) for header in row.cells
    )
    if is_teacher_list:
        return Columns({**indexes, "email": indexes["teacher_email"]}, row, default_role="teacher")
    return Columns(dict(indexes), row)


def is_header(columns: Columns, leading_rows: list[TableRow]) -> bool:
    """The cell "Student" heads a name column, unless the column holds other roles too."""
    if list(columns.indexes) == ["name"]:
        return sum(bool(parse_role(columns.get_value(row, "name"))) for row in leading_rows) < 2
    return bool(IDENTITY_FIELDS & columns.indexes.keys())


def find_header(rows: list[TableRow]) -> Columns | None:
    """Return the leading row with the most known headers, so a title "Students" is passed over."""
    leading_rows = rows[:HEADER_SEARCH_ROW_COUNT]
    candidates = [map_header(row) for row in leading_rows if not has_address(row)]
    headers = [columns for columns in candidates if is_header(columns, leading_rows)]
    return max(headers, key=lambda columns: len(columns.indexes), default=None)


def drop_titles(rows: list[TableRow]) -> list[TableRow]:
    """In a list with addresses but no header, a title is a leading row with a single value."""
    if not any(map(has_address, rows)):
        return rows
    return list(dropwhile(lambda row: not has_address(row) and sum(map(bool, row.cells)) < 2, rows))


def classify_column(values: list[str]) -> Field | None:
    """Classify the non-empty `values` of a column. Row numbers and ids have no field."""
    if any("@" in value for value in values):
        return "email"
    if not any(character.isalpha() for value in values for character in value):
        return None
    return "role" if all(map(parse_role, values)) else "name"


def infer_columns(rows: list[TableRow]) -> Columns:
    """Map a table without a header by its content, and refuse one that is ambiguous."""
    indexes: dict[Field, list[int]] = defaultdict(list)
    name_columns: list[list[str]] = []
    for index in range(max(len(row.cells) for row in rows)):
        values = [value for row in rows if (value := get_cell(row, index))]
        if field := classify_column(values):
            indexes[field].append(index)
        if field == "name":
            name_columns.append(values)
    is_adjacent_pair = len(name_columns) == 2 and indexes["name"][0] + 1 == indexes["name"][1]
    if is_adjacent_pair and is_split_name(*name_columns):
        first_index, last_index = indexes.pop("name")
        indexes.update({"first_name": [first_index], "last_name": [last_index]})
    if any(len(field_indexes) > 1 for field_indexes in indexes.values()) or not (
        IDENTITY_FIELDS & indexes.keys()
    ):
        raise create_file_error(
            "unknown_columns",
            "We can't tell what the columns are. Add a first row with Name, Email and Class.",
        )
    return Columns(dict(indexes), first_line_number=rows[0].line_number)


def is_split_name(first_values: list[str], last_values: list[str]) -> bool:
    """Tell first and last names from a full name beside a class."""
    has_digits = any(character.isdigit() for character in "".join(first_values + last_values))
    multiword_count = sum(" " in value for value in first_values)
    return not has_digits and multiword_count * 2 < len(first_values)


def map_columns(rows: list[TableRow]) -> tuple[Columns, list[TableRow]]:
    """Return the columns and the data rows. A header that repeats on each page is left out."""
    columns = find_header(rows)
    if columns is None or columns.header is None:
        return infer_columns(drop_titles(rows)), rows
    header = columns.header
    return columns, [
        row for row in rows if row.line_number > header.line_number and row.cells != header.cells
    ]
