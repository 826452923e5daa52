from functools import partial
from typing import Any
from uuid import UUID

from fastapi import APIRouter, Request, Response

from kindpatch.auth.dependencies import RELEASE_CONNECTION, CurrentActor
from kindpatch.core.dependencies import AppDatabase, AppSettings, Session
from kindpatch.core.routing import SessionRoute
from kindpatch.media import service
from kindpatch.media.multipart import receive_file
from kindpatch.media.photos import THUMBNAIL_CONTENT_TYPE
from kindpatch.media.responses import create_file_response
from kindpatch.media.schemas import Media
from kindpatch.media.storage import get_media_path, get_thumbnail_path

router = APIRouter(prefix="/media", tags=["media"], route_class=SessionRoute)

BINARY_SCHEMA = {"type": "string", "format": "binary"}
# Declared by hand: with an `UploadFile` parameter, FastAPI reads the body before authentication.
UPLOAD_BODY = {
    "required": True,
    "content": {
        "multipart/form-data": {
            "schema": {
                "type": "object",
                "required": ["file"],
                "properties": {"file": BINARY_SCHEMA},
            }
        }
    },
}
FILE_CONTENT = {"image/*": {"schema": BINARY_SCHEMA}, "video/mp4": {"schema": BINARY_SCHEMA}}
DOWNLOAD_OPTIONS: dict[str, Any] = {
    "response_class": Response,
    "responses": {
        200: {"description": "The file", "content": FILE_CONTENT},
        206: {"description": "The part that the Range header names", "content": FILE_CONTENT},
        304: {"description": "If-None-Match holds the current ETag"},
    },
}


@router.post(
    "",
    status_code=201,
    openapi_extra={"requestBody": UPLOAD_BODY},
    dependencies=[RELEASE_CONNECTION],
)
async def upload_media(
    request: Request, actor: CurrentActor, database: AppDatabase, settings: AppSettings
) -> Media:
    """Upload a JPEG or PNG photo of up to 10 MB, or an MP4 or MOV video of up to 100 MB."""
    media_file = await service.create_media_file(
        database, settings.media_directory, actor, partial(receive_file, request)
    )
    return Media(
        media_key=media_file.key,
        media_type=media_file.media_type,
        width=media_file.width,
        height=media_file.height,
        duration_sec=media_file.duration_sec,
    )


@router.head("/{key}", name="get_media_headers", **DOWNLOAD_OPTIONS)
@router.get("/{key}", **DOWNLOAD_OPTIONS)
async def download_media(
    key: UUID, request: Request, actor: CurrentActor, session: Session, settings: AppSettings
) -> Response:
    content_type = await service.authorize_download(session, actor, key)
    path = get_media_path(settings.media_directory, key)
    return await create_file_response(request, path, content_type)


@router.head("/{key}/thumbnail", name="get_thumbnail_headers", **DOWNLOAD_OPTIONS)
@router.get("/{key}/thumbnail", **DOWNLOAD_OPTIONS)
async def download_thumbnail(
    key: UUID, request: Request, actor: CurrentActor, session: Session, settings: AppSettings
) -> Response:
    """A WebP picture of up to 800 pixels on its long edge, for a photo or a video."""
    await service.authorize_download(session, actor, key)
    path = get_thumbnail_path(settings.media_directory, key)
    return await create_file_response(request, path, THUMBNAIL_CONTENT_TYPE)
