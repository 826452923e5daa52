"""Writes a backup whose rows and files belong to one instant, and blocks no write."""

import shutil
from importlib.metadata import version
from pathlib import Path

from sqlalchemy import Connection, Engine, NullPool, create_engine, func, inspect, select

from kindpatch.backup.client_programs import run_client_program
from kindpatch.backup.layout import (
    DUMP_NAME,
    MANIFEST_NAME,
    MEDIA_NAME,
    Manifest,
    compute_checksums,
    copy_file,
    flush_files,
    list_files,
)
from kindpatch.core.database import get_driver_url
from kindpatch.core.errors import CommandError
from kindpatch.core.models import get_current_time
from kindpatch.media.models import MediaFile
from kindpatch.media.storage import get_media_path, get_thumbnail_path
from kindpatch.settings import Settings

MAX_SNAPSHOT_COUNT = 10


def list_referenced_paths(connection: Connection) -> set[Path]:
    """Return the files that rows refer to, relative to the media directory."""
    return {
        get_path(Path(), key)
        for key in connection.scalars(select(MediaFile.key))
        for get_path in (get_media_path, get_thumbnail_path)
    }


def mirror_files(source: Path, destination: Path, relative_paths: set[Path]) -> set[Path]:
    """Make `destination` hold exactly `relative_paths`. Return those that `source` lacks."""
    copied_paths = set(list_files(destination))
    for relative_path in copied_paths - relative_paths:
        (destination / relative_path).unlink()
    missing_paths = set()
    for relative_path in relative_paths - copied_paths:
        try:
            copy_file(source / relative_path, destination / relative_path)
        except FileNotFoundError:
            missing_paths.add(relative_path)
    return missing_paths


def write_snapshot(engine: Engine, settings: Settings, backup_directory: Path) -> set[Path]:
    """Copy the files of a database snapshot, then dump it. Return the files that are lost.

    A stored file never changes, and is deleted only after its row. A file that is gone together
    with its row was therefore deleted after the snapshot, and a newer snapshot is consistent.
    """
    for _ in range(MAX_SNAPSHOT_COUNT):
        with engine.connect() as snapshot:
            snapshot_id = snapshot.scalar(select(func.pg_export_snapshot()))
            missing_paths = mirror_files(
                settings.media_directory,
                backup_directory / MEDIA_NAME,
                list_referenced_paths(snapshot),
            )
            with engine.connect() as connection:
                if not missing_paths <= list_referenced_paths(connection):
                    continue
            run_client_program(
                "pg_dump",
                settings.database_url,
                "--format=custom",
                f"--snapshot={snapshot_id}",
                f"--file={backup_directory / DUMP_NAME}",
            )
            return missing_paths
    raise CommandError(f"Media was deleted during each of {MAX_SNAPSHOT_COUNT} snapshots: retry.")


def write_manifest(backup_directory: Path) -> None:
    flush_files(backup_directory, list_files(backup_directory))
    manifest = Manifest(
        kindpatch_version=version("kindpatch"),
        created_at=get_current_time(),
        sha256_checksums=compute_checksums(backup_directory),
    )
    (backup_directory / MANIFEST_NAME).write_text(manifest.model_dump_json(indent=2))
    flush_files(backup_directory, [Path(MANIFEST_NAME)])


def create_backup(settings: Settings, backup_directory: Path) -> list[Path]:
    """Return the files that rows refer to and that the media directory has lost."""
    if backup_directory.exists() and any(backup_directory.iterdir()):
        raise CommandError(f"BACKUP_DIRECTORY must be new or empty, got {backup_directory}.")
    engine = create_engine(
        get_driver_url(settings.database_url), poolclass=NullPool, isolation_level="REPEATABLE READ"
    )
    if not inspect(engine).has_table(MediaFile.__tablename__):
        raise CommandError("The database of DATABASE_URL has no Kindpatch tables.")
    backup_directory.mkdir(parents=True, exist_ok=True)
    backup_directory.chmod(0o700)
    try:
        missing_paths = write_snapshot(engine, settings, backup_directory)
        write_manifest(backup_directory)
    except BaseException:
        shutil.rmtree(backup_directory, ignore_errors=True)
        raise
    return sorted(missing_paths)
