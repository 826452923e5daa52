import pytest

from kindpatch.backup.layout import DUMP_NAME, MANIFEST_NAME, list_files
from tests.support.clients import open_app_client
from tests.support.missions import post_review, post_submission


@pytest.fixture
async def backup(photo_key, run_command, backup_directory, student_client, teacher_client, release):
    submission = (await post_submission(student_client, release, shareOnMural=True)).json()
    (await post_review(teacher_client, submission["id"])).raise_for_status()
    assert (await run_command("backup", backup_directory)).exit_code == 0


@pytest.fixture
async def restored_client(backup, run_restore, target_settings, teacher_client):
    """The teacher's session, on a server of the restored backup."""
    assert (await run_restore()).exit_code == 0
    async with open_app_client(target_settings, teacher_client.headers) as client:
        yield client


def read_files(directory):
    return {path: (directory / path).read_bytes() for path in list_files(directory)}


async def test_restored_server_gives_identical_responses(
    restored_client, teacher_client, school_class, photo_key
):
    class_paths = ["/posts", "/roster", "/submissions", "/releases"]
    paths = [f"{path}?classId={school_class.id}" for path in class_paths]
    paths += ["/me", "/notifications", f"/media/{photo_key}", f"/media/{photo_key}/thumbnail"]

    for path in paths:
        expected = (await teacher_client.get(path)).raise_for_status()
        actual = await restored_client.get(path)
        assert (actual.content, actual.headers) == (expected.content, expected.headers), path


@pytest.mark.usefixtures("restored_client")
async def test_restored_files_are_identical(settings, target_settings):
    restored_files = read_files(target_settings.media_directory)

    assert len(restored_files) == 2
    assert restored_files == read_files(settings.media_directory)


@pytest.mark.usefixtures("backup")
async def test_database_with_tables_is_refused(run_restore, settings, target_settings):
    result = await run_restore(DATABASE_URL=settings.database_url)

    assert "The database of DATABASE_URL must be empty" in result.stderr
    assert list_files(target_settings.media_directory) == []


@pytest.mark.usefixtures("backup")
async def test_media_directory_with_files_is_refused(run_restore, settings):
    result = await run_restore(MEDIA_DIRECTORY=str(settings.media_directory))

    assert "MEDIA_DIRECTORY must be empty" in result.stderr
    assert len(list_files(settings.media_directory)) == 2


@pytest.mark.usefixtures("backup")
@pytest.mark.parametrize("pattern", [DUMP_NAME, MANIFEST_NAME, "*.media"])
async def test_truncated_backup_is_refused(run_restore, backup_directory, target_settings, pattern):
    [path] = backup_directory.rglob(pattern)
    path.write_bytes(path.read_bytes()[:-1])

    result = await run_restore()

    assert (result.exit_code, path.name in result.stderr) == (1, True)
    assert list_files(target_settings.media_directory) == []


@pytest.mark.usefixtures("backup")
async def test_failed_restore_can_be_repeated(run_restore):
    assert (await run_restore(PATH="")).stderr.startswith("pg_restore is not on PATH")

    assert (await run_restore()).exit_code == 0
