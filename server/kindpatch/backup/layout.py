"""The layout of a backup directory.

database.dump   pg_dump's custom format
media/          the files that the dump refers to, laid out as in the media directory
manifest.json   the checksum of every other file; written last, so it marks a complete backup
"""

import hashlib
import shutil
from collections.abc import Iterable
from datetime import datetime
from pathlib import Path

from pydantic import BaseModel

from kindpatch.media.storage import flush_to_disk

DUMP_NAME = "database.dump"
MEDIA_NAME = "media"
MANIFEST_NAME = "manifest.json"


class Manifest(BaseModel):
    kindpatch_version: str
    created_at: datetime
    sha256_checksums: dict[str, str]


def list_files(directory: Path) -> list[Path]:
    """Return the path of each file below `directory`, relative to it."""
    return sorted(path.relative_to(directory) for path in directory.rglob("*") if path.is_file())


def compute_checksums(backup_directory: Path) -> dict[str, str]:
    checksums = {}
    for relative_path in list_files(backup_directory):
        if relative_path != Path(MANIFEST_NAME):
            with (backup_directory / relative_path).open("rb") as file:
                digest = hashlib.file_digest(file, "sha256")
            checksums[relative_path.as_posix()] = digest.hexdigest()
    return checksums


def copy_file(source: Path, destination: Path) -> None:
    """Keeps the modification time, which Last-Modified and the clean-up job depend on."""
    destination.parent.mkdir(parents=True, exist_ok=True)
    shutil.copy2(source, destination)


def flush_files(directory: Path, relative_paths: Iterable[Path]) -> None:
    """Flush each file and the directories between it and `directory`."""
    entries = {entry for path in relative_paths for entry in (path, *path.parents)}
    for entry in entries:
        flush_to_disk(directory / entry)
