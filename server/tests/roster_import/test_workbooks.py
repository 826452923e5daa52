import io
from zipfile import ZIP_DEFLATED, ZipFile

import pytest
from openpyxl import Workbook

from kindpatch.core.errors import InvalidInputError, TooLargeError
from kindpatch.roster_import.parsing import parse_roster
from kindpatch.roster_import.workbooks import MAX_INFLATED_BYTES

ROWS = [["Name", "Email", "Class"], ["João Conceição", "joao@school.example", 101]]


def create_workbook(*sheets):
    workbook = Workbook()
    for rows in sheets:
        sheet = workbook.create_sheet()
        for row in rows:
            sheet.append(row)
    return workbook


def save_workbook(workbook):
    buffer = io.BytesIO()
    workbook.save(buffer)
    return buffer.getvalue()


def append_member(content, name, member_content):
    buffer = io.BytesIO(content)
    with ZipFile(buffer, "a", ZIP_DEFLATED) as archive:
        archive.writestr(name, member_content)
    return buffer.getvalue()


def test_workbook_gives_row_numbers_and_integer_class_names():
    [entry] = parse_roster(save_workbook(create_workbook([[], [], *ROWS])))

    assert (entry.line_number, entry.name, entry.class_name) == (4, "João Conceição", "101")


def test_notes_sheet_is_skipped():
    [entry] = parse_roster(save_workbook(create_workbook([["Fill in the next sheet"]], ROWS)))

    assert entry.email == "joao@school.example"


def test_lists_on_several_sheets_are_refused():
    with pytest.raises(InvalidInputError, match="2 sheets"):
        parse_roster(save_workbook(create_workbook(ROWS, ROWS)))


def test_workbook_past_the_inflated_size_limit_is_refused():
    content = save_workbook(create_workbook(ROWS))

    with pytest.raises(TooLargeError, match="too much data"):
        parse_roster(append_member(content, "xl/padding.xml", b" " * MAX_INFLATED_BYTES))


def test_distant_cell_is_refused():
    workbook = create_workbook(ROWS)
    workbook.worksheets[1]["CV1000000"] = "stray"

    with pytest.raises(TooLargeError, match="rows or columns"):
        parse_roster(save_workbook(workbook))


def test_other_archive_is_refused():
    with pytest.raises(InvalidInputError, match="XLSX"):
        parse_roster(append_member(b"", "word/document.xml", b"<document/>"))
