"""Streams the `file` part of a multipart request to disk, refusing it as early as possible.

`Request.form` would spool the whole body to the system's temporary directory first.
"""

from collections.abc import AsyncIterator
from pathlib import Path

import aiofiles
from fastapi import Request
from python_multipart import MultipartParser
from python_multipart.exceptions import FormParserError
from python_multipart.multipart import parse_options_header
from starlette.requests import ClientDisconnect

from kindpatch.core.errors import InvalidInputError
from kindpatch.media.formats import (
    MAX_BYTE_COUNTS,
    SIGNATURE_LENGTH,
    create_size_error,
    detect_media_type,
)

FIELD_NAME = b"file"
MAX_ENVELOPE_BYTE_COUNT = 64 * 1024
MAX_BODY_BYTE_COUNT = MAX_BYTE_COUNTS["video"] + MAX_ENVELOPE_BYTE_COUNT


def create_body_error(reason: str) -> InvalidInputError:
    return InvalidInputError(
        "invalid_multipart",
        f"The body must be multipart/form-data with one part named file: {reason}",
    )


class FilePartReader:
    """Collects the data of the `file` part from the parser's callbacks."""

    def __init__(self, boundary: bytes) -> None:
        self.header_name = b""
        self.header_value = b""
        self.is_in_file_part = False
        self.file_part_count = 0
        self.file_chunks: list[bytes] = []
        self.parser = MultipartParser(
            boundary,
            {
                "on_header_field": self.append_header_name,
                "on_header_value": self.append_header_value,
                "on_header_end": self.finish_header,
                "on_part_data": self.append_part_data,
                "on_part_end": self.finish_part,
            },
        )

    def append_header_name(self, data: bytes, start: int, end: int) -> None:
        self.header_name += data[start:end]

    def append_header_value(self, data: bytes, start: int, end: int) -> None:
        self.header_value += data[start:end]

    def finish_header(self) -> None:
        if self.header_name.lower() == b"content-disposition":
            _, options = parse_options_header(self.header_value)
            self.is_in_file_part = options.get(b"name") == FIELD_NAME
        self.header_name = self.header_value = b""

    def append_part_data(self, data: bytes, start: int, end: int) -> None:
        if self.is_in_file_part:
            self.file_chunks.append(data[start:end])

    def finish_part(self) -> None:
        self.file_part_count += self.is_in_file_part
        self.is_in_file_part = False

    def parse_chunk(self, body_chunk: bytes) -> bytes:
        """Return the bytes of `body_chunk` that belong to the file."""
        self.file_chunks.clear()
        self.parser.write(body_chunk)
        return b"".join(self.file_chunks)


async def stream_file_part(request: Request) -> AsyncIterator[bytes]:
    content_type, options = parse_options_header(request.headers.get("content-type"))
    if content_type != b"multipart/form-data" or not options.get(b"boundary"):
        raise create_body_error("Content-Type has another type or no boundary")
    envelope_byte_count = 0
    try:
        reader = FilePartReader(options[b"boundary"])
        async for body_chunk in request.stream():
            file_chunk = reader.parse_chunk(body_chunk)
            envelope_byte_count += len(body_chunk) - len(file_chunk)
            if envelope_byte_count > MAX_ENVELOPE_BYTE_COUNT:
                raise create_body_error(f"other content exceeds {MAX_ENVELOPE_BYTE_COUNT} bytes")
            yield file_chunk
    except (FormParserError, ClientDisconnect) as error:
        raise create_body_error("it is malformed or incomplete") from error
    if reader.file_part_count != 1:
        raise create_body_error(f"got {reader.file_part_count} complete parts with that name")


async def receive_file(request: Request, destination_path: Path) -> None:
    if int(request.headers.get("content-length", 0)) > MAX_BODY_BYTE_COUNT:
        raise create_size_error("video")
    signature = b""
    byte_count = 0
    async with aiofiles.open(destination_path, "wb") as destination:
        async for chunk in stream_file_part(request):
            signature += chunk[: SIGNATURE_LENGTH - len(signature)]
            byte_count += len(chunk)
            if len(signature) == SIGNATURE_LENGTH:
                media_type = detect_media_type(signature)
                if byte_count > MAX_BYTE_COUNTS[media_type]:
                    raise create_size_error(media_type)
            # Uploads write one at a time. Otherwise every iteration of the event loop would
            # parse a chunk of each upload, and another request needs many iterations.
            async with request.app.state.upload_write_lock:
                await destination.write(chunk)
