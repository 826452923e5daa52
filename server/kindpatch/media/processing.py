"""Turns a received file into a stored file, a thumbnail and their row."""

from pathlib import Path
from uuid import UUID, uuid4

from kindpatch.media.formats import SIGNATURE_LENGTH, detect_media_type
from kindpatch.media.models import MediaFile
from kindpatch.media.photos import process_photo
from kindpatch.media.storage import create_work_directory, store_media_files
from kindpatch.media.videos import process_video


def import_media_file(media_directory: Path, source_path: Path, owner_id: UUID) -> MediaFile:
    """Store `source_path` durably and return the row, which the caller inserts. This blocks."""
    with source_path.open("rb") as source:
        media_type = detect_media_type(source.read(SIGNATURE_LENGTH))
    process_file = process_photo if media_type == "photo" else process_video
    with create_work_directory(media_directory) as work_directory:
        media_path = Path(work_directory, "media")
        thumbnail_path = Path(work_directory, "thumbnail")
        properties = process_file(source_path, media_path, thumbnail_path)
        media_file = MediaFile(
            key=uuid4(), owner_id=owner_id, byte_count=media_path.stat().st_size, **vars(properties)
        )
        store_media_files(media_directory, media_file.key, media_path, thumbnail_path)
    return media_file
