"""Restores a backup. It overwrites nothing, and a failure leaves the target empty."""

from pathlib import Path

import psycopg
from pydantic import ValidationError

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
from kindpatch.core.errors import CommandError
from kindpatch.settings import Settings

SELECT_TABLE_NAME = """
    SELECT tablename FROM pg_tables WHERE schemaname NOT IN ('pg_catalog', 'information_schema')
"""


def require_empty_target(settings: Settings) -> None:
    with psycopg.connect(settings.database_url) as connection:
        if row := connection.execute(SELECT_TABLE_NAME).fetchone():
            raise CommandError(
                f"The database of DATABASE_URL must be empty, but has the table {row[0]}:"
                " create a new database, and do not migrate it first."
            )
    if file_paths := list_files(settings.media_directory):
        raise CommandError(f"MEDIA_DIRECTORY must be empty, but holds {file_paths[0]}.")


def verify_backup(backup_directory: Path) -> None:
    try:
        manifest = Manifest.model_validate_json((backup_directory / MANIFEST_NAME).read_bytes())
    except (FileNotFoundError, ValidationError) as error:
        raise CommandError(
            f"{backup_directory} is not a complete backup: {MANIFEST_NAME} is missing or invalid."
        ) from error
    checksums = compute_checksums(backup_directory)
    for name, expected_checksum in manifest.sha256_checksums.items():
        if checksums.get(name) != expected_checksum:
            raise CommandError(f"The backup is corrupt: {name} is missing or fails its checksum.")


def restore_backup(settings: Settings, backup_directory: Path) -> None:
    require_empty_target(settings)
    verify_backup(backup_directory)
    media_directory = settings.media_directory
    media_directory.mkdir(mode=0o700, parents=True, exist_ok=True)
    relative_paths = list_files(backup_directory / MEDIA_NAME)
    try:
        for relative_path in relative_paths:
            copy_file(
                backup_directory / MEDIA_NAME / relative_path, media_directory / relative_path
            )
        flush_files(media_directory, relative_paths)
        run_client_program(
            "pg_restore",
            settings.database_url,
            "--single-transaction",
            # The target can belong to another role, which cannot own or annotate these objects.
            "--no-owner",
            "--no-privileges",
            "--no-comments",
            str((backup_directory / DUMP_NAME).absolute()),
        )
    except BaseException:
        for relative_path in relative_paths:
            (media_directory / relative_path).unlink(missing_ok=True)
        raise
    with psycopg.connect(settings.database_url, autocommit=True) as connection:
        # A dump holds no planner statistics.
        connection.execute("ANALYZE")
