"""File responses with private caching."""

import logging
from pathlib import Path

from fastapi import Request, Response
from fastapi.responses import FileResponse

from kindpatch.core.errors import NotFoundError

logger = logging.getLogger(__name__)


class MediaResponse(FileResponse):
    # Each chunk costs a round trip to a worker thread.
    chunk_size = 512 * 1024


def create_file_response(request: Request, path: Path, content_type: str) -> Response:
    # A stored file never changes, so its name identifies its content.
    entity_tag = f'"{path.name}"'
    headers = {
        # `no-cache` lets a client keep the file, and makes it ask for authorization on each use.
        "Cache-Control": "private, no-cache",
        "ETag": entity_tag,
        "Vary": "Authorization",
        "X-Content-Type-Options": "nosniff",
    }
    if entity_tag in request.headers.get("if-none-match", ""):
        return Response(status_code=304, headers=headers)
    try:
        stat_result = path.stat()
    except FileNotFoundError as error:
        logger.error("%s has a row in media_files but is missing from MEDIA_DIRECTORY", path.name)
        raise NotFoundError("file") from error
    return MediaResponse(path, headers=headers, media_type=content_type, stat_result=stat_result)
