"""The rows of a file, with normalised cell text."""

from collections.abc import Iterable, Sequence
from dataclasses import dataclass

from kindpatch.core.text import normalize_text
from kindpatch.roster_import.limits import (
    HEADER_SEARCH_ROW_COUNT,
    MAX_COLUMN_COUNT,
    MAX_ROW_COUNT,
    create_row_count_error,
)


@dataclass(frozen=True)
class TableRow:
    line_number: int
    cells: list[str]


def collect_rows(numbered_rows: Iterable[tuple[int, Sequence[str]]]) -> list[TableRow]:
    """Return the non-empty rows. Raise 413 without reading on once there are too many."""
    rows: list[TableRow] = []
    for line_number, raw_cells in numbered_rows:
        if not any(raw_cells):
            continue
        cells = [cell and normalize_text(cell) for cell in raw_cells[:MAX_COLUMN_COUNT]]
        if any(cells):
            rows.append(TableRow(line_number, cells))
        if len(rows) > MAX_ROW_COUNT + HEADER_SEARCH_ROW_COUNT:
            raise create_row_count_error()
    return rows
