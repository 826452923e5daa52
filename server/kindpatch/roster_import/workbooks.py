"""Reads XLSX workbooks."""

import io
import re
import zlib
from zipfile import BadZipFile, ZipFile

from python_calamine import CalamineError, CalamineSheet, CalamineWorkbook, SheetVisibleEnum

from kindpatch.roster_import.columns import find_header
from kindpatch.roster_import.limits import (
    create_file_error,
    create_format_error,
    create_size_error,
)
from kindpatch.roster_import.tables import TableRow, collect_rows

ZIP_SIGNATURE = b"PK\x03\x04"
MAX_INFLATED_BYTES = 20 * 2**20
MAX_CELL_COUNT = 2_000_000
# The column and row of a cell element that is not self-closing, and therefore has a value.
CELL_REFERENCE_PATTERN = re.compile(rb' r="([A-Z]{1,3})([0-9]{1,9})"[^<>/]*>')


def get_column_number(letters: bytes) -> int:
    return sum((letter - ord("A") + 1) * 26**index for index, letter in enumerate(letters[::-1]))


def count_spanned_cells(sheet_xml: bytes) -> int:
    references = CELL_REFERENCE_PATTERN.findall(sheet_xml)
    column_numbers = map(get_column_number, {letters for letters, _ in references})
    row_numbers = map(int, {digits for _, digits in references})
    return max(column_numbers, default=0) * max(row_numbers, default=0)


def require_bounded_workbook(content: bytes) -> None:
    """Calamine allocates every cell from A1 to the last value, however small the file is."""
    with ZipFile(io.BytesIO(content)) as archive:
        if "xl/workbook.xml" not in archive.namelist():
            raise create_format_error()
        if sum(member.file_size for member in archive.infolist()) > MAX_INFLATED_BYTES:
            raise create_size_error("This workbook holds too much data")
        cell_count = 0
        for member in archive.infolist():
            # A member that understates `file_size` fails its checksum here.
            with archive.open(member) as member_file:
                cell_count += count_spanned_cells(member_file.read(member.file_size + 1))
    if cell_count > MAX_CELL_COUNT:
        raise create_size_error("This workbook has too many rows or columns")


def format_cell(value: object) -> str:
    """A workbook stores the class name 101 as the float 101.0."""
    return str(value).removesuffix(".0") if isinstance(value, float) else str(value)


def read_sheet_rows(sheet: CalamineSheet) -> list[TableRow]:
    return collect_rows(
        (line_number, [format_cell(value) for value in values])
        for line_number, values in enumerate(sheet.to_python(skip_empty_area=False), start=1)
    )


def read_workbook_rows(content: bytes) -> list[TableRow]:
    """Return the rows of the one visible sheet that holds a list of people."""
    try:
        require_bounded_workbook(content)
        with CalamineWorkbook.from_filelike(io.BytesIO(content)) as workbook:
            sheets = {
                sheet.name: read_sheet_rows(
                    workbook.get_sheet_by_name(sheet.name, load_merged_cells=False)
                )
                for sheet in workbook.sheets_metadata
                if sheet.visible == SheetVisibleEnum.Visible
            }
    # zipfile raises RuntimeError for an encrypted member or an unknown compression method.
    except (BadZipFile, CalamineError, EOFError, RuntimeError, ValueError, zlib.error) as error:
        raise create_format_error() from error
    sheet_names = [name for name, rows in sheets.items() if find_header(rows)]
    sheet_names = sheet_names or [name for name, rows in sheets.items() if rows]
    if len(sheet_names) > 1:
        raise create_file_error(
            "several_sheets",
            f"This workbook has lists on {len(sheet_names)} sheets. "
            "Put everyone on one sheet with a Class column, or paste one sheet at a time.",
        )
    return sheets[sheet_names[0]] if sheet_names else []
