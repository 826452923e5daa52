from uuid import UUID

import psycopg

from kindpatch.backup import create
from kindpatch.backup.layout import MEDIA_NAME, list_files
from kindpatch.media.storage import delete_media_files, get_media_path


def count_rows(settings, table_name):
    with psycopg.connect(settings.database_url) as connection:
        return connection.execute(f"SELECT count(*) FROM {table_name}").fetchone()[0]


def run_before_copies(monkeypatch, action):
    """Run `action` after each snapshot is taken, as a concurrent request would."""
    mirror_files = create.mirror_files

    def run_action_and_mirror(*arguments):
        action()
        return mirror_files(*arguments)

    monkeypatch.setattr(create, "mirror_files", run_action_and_mirror)


async def test_media_deleted_during_a_backup_is_left_out_with_its_row(
    photo_key, settings, run_command, backup_directory, run_restore, target_settings, monkeypatch
):
    def delete_photo():
        with psycopg.connect(settings.database_url) as connection:
            connection.execute("DELETE FROM posts; DELETE FROM media_files")
        delete_media_files(settings.media_directory, [UUID(photo_key)])

    run_before_copies(monkeypatch, delete_photo)

    assert (await run_command("backup", backup_directory)).exit_code == 0
    assert (await run_restore()).exit_code == 0
    assert count_rows(target_settings, "media_files") == 0


async def test_write_after_the_snapshot_is_left_out(
    photo_key, settings, run_command, backup_directory, run_restore, target_settings, monkeypatch
):
    def insert_class():
        with psycopg.connect(settings.database_url) as connection:
            connection.execute(
                "INSERT INTO classes (id, name, search_key, term)"
                " VALUES (gen_random_uuid(), '6A', '6a', 'Spring')"
            )

    run_before_copies(monkeypatch, insert_class)

    await run_command("backup", backup_directory)
    assert (await run_restore()).exit_code == 0
    assert (count_rows(settings, "classes"), count_rows(target_settings, "classes")) == (2, 1)


async def test_lost_file_is_reported(photo_key, settings, run_command, backup_directory):
    get_media_path(settings.media_directory, UUID(photo_key)).unlink()

    result = await run_command("backup", backup_directory)

    assert result.exit_code == 1
    assert f"{photo_key}.media" in result.stderr


async def test_backup_with_a_lost_file_restores_the_rest(
    photo_key, settings, run_command, backup_directory, run_restore
):
    get_media_path(settings.media_directory, UUID(photo_key)).unlink()

    await run_command("backup", backup_directory)

    assert len(list_files(backup_directory / MEDIA_NAME)) == 1
    assert (await run_restore()).exit_code == 0


async def test_existing_backup_is_not_overwritten(app, run_command, backup_directory, run_restore):
    await run_command("backup", backup_directory)

    result = await run_command("backup", backup_directory)

    assert "must be new or empty" in result.stderr
    assert (await run_restore()).exit_code == 0


async def test_backup_is_readable_by_its_owner_only(app, run_command, backup_directory):
    await run_command("backup", backup_directory)

    assert backup_directory.stat().st_mode & 0o777 == 0o700


async def test_failed_backup_leaves_nothing(photo_key, run_command, backup_directory):
    result = await run_command("backup", backup_directory, PATH="")

    assert result.stderr.startswith("pg_dump is not on PATH")
    assert not backup_directory.exists()


async def test_database_without_tables_is_refused(
    run_command, backup_directory, empty_database_url
):
    result = await run_command("backup", backup_directory, DATABASE_URL=empty_database_url)

    assert result.stderr == "The database of DATABASE_URL has no Kindpatch tables.\n"
    assert (result.exit_code, backup_directory.exists()) == (1, False)
