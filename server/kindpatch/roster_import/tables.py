"""The rows of a file, with normalised cell text."""

import re
import unicodedata
from collections.abc import Iterable, Sequence
from dataclasses import dataclass

from kindpatch.roster_import.limits import (
    HEADER_SEARCH_ROW_COUNT,
    MAX_COLUMN_COUNT,
    MAX_ROW_COUNT,
    create_row_count_error,
)

# Control characters, soft hyphen, zero-width space, direction marks and byte order mark.
INVISIBLE_CHARACTERS = re.compile(
    r"[\x00-\x08\x0e-\x1b\x7f\xad\u200b\u200e\u200f\u202a-\u202e\ufeff]"
)


@dataclass(frozen=True)
class TableRow:
    line_number: int
    cells: list[str]


def normalize_cell(text: str) -> str:
    return unicodedata.normalize("NFC", " ".join(INVISIBLE_CHARACTERS.sub("", text).split()))


def get_match_key(name: str) -> str:
    """Names of people and classes match regardless of case, spacing and apostrophe style."""
    return normalize_cell(name).casefold().replace("\u2019", "'")


def collect_rows(numbered_rows: Iterable[tuple[int, Sequence[str]]]) -> list[TableRow]:
    """Return the non-empty rows. Raise 413 without reading on once there are too many."""
    rows: list[TableRow] = []
    for line_number, raw_cells in numbered_rows:
        if not any(raw_cells):
            continue
        cells = [cell and normalize_cell(cell) for cell in raw_cells[:MAX_COLUMN_COUNT]]
        if any(cells):
            rows.append(TableRow(line_number, cells))
        if len(rows) > MAX_ROW_COUNT + HEADER_SEARCH_ROW_COUNT:
            raise create_row_count_error()
    return rows
