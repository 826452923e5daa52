import psycopg
import pytest


async def test_several_workers_without_redis_are_refused(run_command):
    result = await run_command("serve", "--workers=2")

    assert result.exit_code == 1
    assert result.stderr == "REDIS_URL is required when --workers is above 1, got 2.\n"


@pytest.mark.parametrize("arguments", [["serve"], ["invite-coordinator", "a@school.example"]])
async def test_unmigrated_database_is_refused(run_command, empty_database_url, arguments):
    result = await run_command(*arguments, DATABASE_URL=empty_database_url)

    assert result.exit_code == 1
    assert result.stderr == "The database has unapplied migrations: run `kindpatch migrate`.\n"


@pytest.mark.parametrize("command", ["serve", "migrate"])
async def test_database_of_a_newer_release_is_refused(run_command, empty_database_url, command):
    with psycopg.connect(empty_database_url) as connection:
        connection.execute("CREATE TABLE alembic_version AS SELECT '9999' AS version_num")

    result = await run_command(command, DATABASE_URL=empty_database_url)

    assert result.exit_code == 1
    assert "revision 9999, which this release does not know" in result.stderr


async def test_unavailable_database_is_reported_in_one_line(run_command, settings):
    result = await run_command("migrate", DATABASE_URL=f"{settings.database_url}_missing")

    [line] = result.stderr.splitlines()
    assert result.exit_code == 1
    assert line.startswith("The database of DATABASE_URL is unavailable")


async def test_migrated_server_has_no_account(run_command, empty_database_url):
    await run_command("migrate", DATABASE_URL=empty_database_url)

    with psycopg.connect(empty_database_url) as connection:
        assert connection.execute("SELECT id FROM users").fetchall() == []
