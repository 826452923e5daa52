"""Streams a ZIP archive. Memory use does not depend on the size of the files."""

from collections.abc import Iterator
from io import BufferedIOBase
from pathlib import Path
from typing import Any
from zipfile import ZIP_DEFLATED, ZipFile

from pydantic_core import to_json

CHUNK_BYTE_COUNT = 2**20
JSON_COMPRESSION_LEVEL = 6
MISSING_FILES_ENTRY_NAME = "missing-files.json"


class ChunkBuffer(BufferedIOBase):
    """Not seekable, so `ZipFile` never rewrites bytes that were already sent."""

    def __init__(self) -> None:
        self.pending_bytes = bytearray()

    def write(self, data: Any) -> int:
        self.pending_bytes += data
        return len(data)

    def take_bytes(self) -> bytes:
        chunk = bytes(self.pending_bytes)
        self.pending_bytes.clear()
        return chunk


def write_document(archive: ZipFile, entry_name: str, document: object) -> None:
    content = to_json(document, indent=2, by_alias=True)
    archive.writestr(entry_name, content, compresslevel=JSON_COMPRESSION_LEVEL)


def stream_archive(documents: dict[str, object], files: dict[str, Path]) -> Iterator[bytes]:
    """Both arguments are keyed by entry name. Iterate in a worker thread: it reads from disk."""
    buffer = ChunkBuffer()
    missing_names = []
    # Level 0, because photos and videos are already compressed.
    with ZipFile(buffer, "w", ZIP_DEFLATED, compresslevel=0) as archive:
        for entry_name, document in documents.items():
            write_document(archive, entry_name, document)
            yield buffer.take_bytes()
        for entry_name, path in files.items():
            try:
                source = path.open("rb")
            except FileNotFoundError:
                missing_names.append(entry_name)
                continue
            with source, archive.open(entry_name, "w") as entry:
                while chunk := source.read(CHUNK_BYTE_COUNT):
                    entry.write(chunk)
                    yield buffer.take_bytes()
        if missing_names:
            write_document(archive, MISSING_FILES_ENTRY_NAME, missing_names)
    yield buffer.take_bytes()
