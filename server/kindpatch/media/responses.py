"""File responses with private caching."""

import asyncio
import logging
import re
from pathlib import Path

from fastapi import Request, Response
from fastapi.responses import FileResponse
from starlette.datastructures import Headers
from starlette.types import Message, Receive, Scope, Send

from kindpatch.core.errors import ApiError, InvalidInputError, NotFoundError
from kindpatch.media.formats import MEBIBYTE

# `FileResponse` makes separate worker thread calls to open, seek, read and close, which cost more
# than the rest of the request. Bodies up to this size are read in one call instead.
MAX_BUFFERED_BYTE_COUNT = MEBIBYTE
CLOSED_RANGE_PATTERN = re.compile(r"bytes=([0-9]{1,12})-([0-9]{1,12})")

logger = logging.getLogger(__name__)


class UnsatisfiableRangeError(ApiError):
    status_code = 416

    def __init__(self, content_range: str) -> None:
        super().__init__("range_not_satisfiable", "Range must start before the end of the file")
        self.headers["Content-Range"] = content_range


class StreamedFileResponse(FileResponse):
    """Raises an `ApiError` where `FileResponse` would refuse a Range header in plain text."""

    chunk_size = 512 * 1024

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        async def send_unless_refused(message: Message) -> None:
            if message.get("status") == 400:
                raise InvalidInputError("invalid_range", "Range must be like bytes=0-1023")
            if message.get("status") == 416:
                raise UnsatisfiableRangeError(Headers(raw=message["headers"])["content-range"])
            await send(message)

        await super().__call__(scope, receive, send_unless_refused)


def get_buffered_range(request: Request, file_size: int) -> range | None:
    """Return the byte offsets of a simple, small GET. `FileResponse` handles any other request."""
    if request.method != "GET" or "if-range" in request.headers:
        return None
    if "range" not in request.headers:
        offsets = range(file_size)
    elif match := CLOSED_RANGE_PATTERN.fullmatch(request.headers["range"]):
        offsets = range(int(match[1]), min(int(match[2]) + 1, file_size))
    else:
        return None
    return offsets if 0 < len(offsets) <= MAX_BUFFERED_BYTE_COUNT else None


def read_range(path: Path, offsets: range) -> bytes:
    with path.open("rb") as file:
        file.seek(offsets.start)
        return file.read(len(offsets))


async def send_file(
    request: Request, path: Path, content_type: str, headers: dict[str, str]
) -> Response:
    stat_result = path.stat()  # noqa: ASYNC240 - cheaper than the thread call that would wrap it
    offsets = get_buffered_range(request, stat_result.st_size)
    if offsets is None:
        return StreamedFileResponse(path, 200, headers, content_type, stat_result=stat_result)
    content = await asyncio.to_thread(read_range, path, offsets)
    if "range" not in request.headers:
        return Response(content, 200, headers, content_type)
    content_range = f"bytes {offsets[0]}-{offsets[-1]}/{stat_result.st_size}"
    return Response(content, 206, headers | {"Content-Range": content_range}, content_type)


async def create_file_response(request: Request, path: Path, content_type: str) -> Response:
    # A stored file never changes, so its name identifies its content.
    entity_tag = f'"{path.name}"'
    headers = {
        "Accept-Ranges": "bytes",
        # `no-cache` lets a client keep the file, and makes it ask for authorization on each use.
        "Cache-Control": "private, no-cache",
        "ETag": entity_tag,
        "Vary": "Authorization",
        "X-Content-Type-Options": "nosniff",
    }
    if entity_tag in request.headers.get("if-none-match", ""):
        return Response(status_code=304, headers=headers)
    try:
        return await send_file(request, path, content_type, headers)
    except FileNotFoundError as error:
        logger.error("%s has a row in media_files but is missing from MEDIA_DIRECTORY", path.name)
        raise NotFoundError("file") from error
