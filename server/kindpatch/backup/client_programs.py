"""Runs PostgreSQL's client programs."""

import os
import shutil
import subprocess
from typing import Literal

from psycopg.conninfo import conninfo_to_dict, make_conninfo

from kindpatch.core.errors import CommandError


def run_client_program(
    name: Literal["pg_dump", "pg_restore"], database_url: str, *arguments: str
) -> None:
    program_path = shutil.which(name)
    if program_path is None:
        raise CommandError(f"{name} is not on PATH: install PostgreSQL's client programs.")
    parameters = conninfo_to_dict(database_url)
    environment = dict(os.environ)
    # Every user of the machine can read a command line.
    if password := parameters.pop("password", None):
        environment["PGPASSWORD"] = str(password)
    result = subprocess.run(  # noqa: S603
        [program_path, f"--dbname={make_conninfo('', **parameters)}", "--no-password", *arguments],
        env=environment,
        capture_output=True,
        text=True,
    )
    if result.returncode != 0:
        raise CommandError(
            f"{name} exited with status {result.returncode}: {result.stderr.strip()}"
        )
