"""The size limits of an import, and the errors for a file that cannot be imported at all."""

from kindpatch.core.errors import InvalidInputError, TooLargeError

MAX_FILE_BYTES = 5 * 2**20
MAX_ROW_COUNT = 5000
# The header is one of the first non-empty rows; titles and notes may precede it.
HEADER_SEARCH_ROW_COUNT = 20
MAX_COLUMN_COUNT = 200


def create_size_error(message: str = "This file is over 5 MB") -> TooLargeError:
    return TooLargeError("file_too_large", f"{message}. Split it into smaller files.")


def create_row_count_error() -> TooLargeError:
    message = f"This list has more than {MAX_ROW_COUNT:,} rows. Split it into smaller files."
    return TooLargeError("too_many_rows", message)


def create_file_error(code: str, message: str) -> InvalidInputError:
    return InvalidInputError(code, message, {"file": message})


def create_format_error() -> InvalidInputError:
    message = "We can't read this file. Save it as XLSX or CSV UTF-8."
    return create_file_error("unreadable_file", message)
