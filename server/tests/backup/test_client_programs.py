import pytest

from kindpatch.backup.client_programs import run_client_program
from kindpatch.core.errors import CommandError


@pytest.fixture
def install_pg_dump(tmp_path, monkeypatch):
    """Return a function that makes a shell command the only `pg_dump` on PATH."""

    def install_pg_dump(shell_command):
        program_path = tmp_path / "pg_dump"
        program_path.write_text(f"#!/bin/sh\n{shell_command}\n")
        program_path.chmod(0o700)
        monkeypatch.setenv("PATH", str(tmp_path))

    return install_pg_dump


def test_password_is_passed_in_the_environment_only(install_pg_dump, tmp_path):
    install_pg_dump(f'printf "%s\\n" "$PGPASSWORD" "$*" > "{tmp_path}/received"')

    run_client_program("pg_dump", "postgresql://office:p%40ss@/school")

    password, arguments = (tmp_path / "received").read_text().splitlines()
    assert password == "p@ss"
    assert "p@ss" not in arguments


def test_failure_reports_the_exit_status_and_the_error_output(install_pg_dump):
    install_pg_dump("echo version mismatch >&2; exit 3")

    with pytest.raises(CommandError, match="pg_dump exited with status 3: version mismatch"):
        run_client_program("pg_dump", "postgresql:///school")
