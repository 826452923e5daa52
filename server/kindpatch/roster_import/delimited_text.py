"""Reads CSV, TSV and text pasted from a spreadsheet."""

import csv
import io
import re
from collections.abc import Iterator

from charset_normalizer import from_bytes

from kindpatch.roster_import.headers import get_header_field
from kindpatch.roster_import.limits import create_file_error, create_format_error
from kindpatch.roster_import.tables import TableRow, collect_rows

# Names give too little evidence to tell legacy code pages apart, so only one is a candidate.
ENCODINGS = ["utf_8", "utf_16", "utf_16_le", "utf_16_be", "cp1252"]
# In order of preference. With a tab first, a lone "Okafor, Maya" column stays one cell.
DELIMITERS = "\t;,|"
SAMPLE_LENGTH = 8192
EMAIL_CELL_PATTERN = re.compile(r"[^@\t;,|]+@[^@\t;,|]+")


def count_recognized_cells(sample: str, delimiter: str) -> int:
    reader = csv.reader(io.StringIO(sample, newline=""), delimiter=delimiter, skipinitialspace=True)
    return sum(
        bool(get_header_field(cell) or EMAIL_CELL_PATTERN.fullmatch(cell.strip()))
        for cells in reader
        if len(cells) > 1
        for cell in cells
    )


def detect_delimiter(text: str) -> str:
    """Return the delimiter that splits off the most headers and addresses."""
    sample = text.lstrip()[:SAMPLE_LENGTH]
    return max(DELIMITERS, key=lambda delimiter: count_recognized_cells(sample, delimiter))


def iterate_records(text: str) -> Iterator[tuple[int, list[str]]]:
    """Yield each record with the line that it starts on."""
    lines = io.StringIO(text, newline="").readlines()
    reader = csv.reader(lines, delimiter=detect_delimiter(text), skipinitialspace=True)
    line_number = 1
    try:
        for cells in reader:
            # An unclosed quote would merge the following people into one multi-line record.
            if reader.line_num > line_number:
                record_lines = lines[line_number - 1 : reader.line_num]
                next(csv.reader(record_lines, reader.dialect, strict=True))
            yield line_number, cells
            line_number = reader.line_num + 1
    except csv.Error as error:
        message = f"We can't read line {line_number}. Check its quotation marks."
        raise create_file_error("unreadable_file", message) from error


def read_text_rows(content: bytes) -> list[TableRow]:
    decoded_content = from_bytes(content, cp_isolation=ENCODINGS).best()
    if decoded_content is None:
        raise create_format_error()
    return collect_rows(iterate_records(str(decoded_content)))
