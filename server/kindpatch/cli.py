"""The `kindpatch` command."""

import asyncio
import json
from collections.abc import Iterator
from contextlib import contextmanager
from pathlib import Path
from typing import Annotated

import psycopg
import typer
from pydantic import ValidationError
from sqlalchemy.exc import OperationalError

from kindpatch.backup.create import create_backup
from kindpatch.backup.restore import restore_backup
from kindpatch.core.errors import CommandError, ConflictError
from kindpatch.invites.commands import create_coordinator_invite
from kindpatch.main import create_api
from kindpatch.migrations.runner import apply_migrations, require_current_schema
from kindpatch.serve import run_server
from kindpatch.settings import Settings

cli = typer.Typer(no_args_is_help=True, add_completion=False, pretty_exceptions_enable=False)


def load_settings() -> Settings:
    """Exit with one line for each missing or invalid setting."""
    try:
        return Settings()
    except ValidationError as error:
        for problem in error.errors():
            setting_name = ".".join(map(str, problem["loc"])).upper() or "Settings"
            typer.echo(f"{setting_name}: {problem['msg']}", err=True)
        raise typer.Exit(1) from error


@contextmanager
def report_failure() -> Iterator[None]:
    """Exit with one sentence, not a traceback, for a fault that an administrator can fix."""
    try:
        yield
    except (CommandError, OSError) as error:
        typer.echo(error, err=True)
        raise typer.Exit(1) from error
    except (psycopg.OperationalError, OperationalError) as error:
        reason = str(getattr(error, "orig", error)).splitlines()[0]
        typer.echo(f"The database of DATABASE_URL is unavailable: {reason}", err=True)
        raise typer.Exit(1) from error


@cli.command("migrate")
@report_failure()
def migrate_database() -> None:
    """Apply the database migrations."""
    apply_migrations(load_settings().database_url)


@cli.command("serve")
@report_failure()
def start_server(
    host: str = "127.0.0.1",
    port: Annotated[int, typer.Option(min=0, max=65535)] = 8000,
    workers: Annotated[int, typer.Option(min=1)] = 1,
) -> None:
    """Run the API, the socket server and the jobs."""
    run_server(load_settings(), host, port, workers)


@cli.command("backup")
@report_failure()
def back_up_school(backup_directory: Path) -> None:
    """Write the database and the media to a new directory. The server can keep running."""
    missing_paths = create_backup(load_settings(), backup_directory)
    typer.echo(f"Wrote the backup to {backup_directory}")
    if missing_paths:
        path_lines = "\n".join(map(str, missing_paths))
        raise CommandError(f"The backup lacks files that MEDIA_DIRECTORY has lost:\n{path_lines}")


@cli.command("restore")
@report_failure()
def restore_school(backup_directory: Path) -> None:
    """Restore a backup into an empty database and an empty media directory."""
    restore_backup(load_settings(), backup_directory)
    typer.echo(f"Restored the backup from {backup_directory}")


@cli.command("invite-coordinator")
@report_failure()
def invite_coordinator(email: str) -> None:
    """Print an invite code for a coordinator, alone on the last line."""
    settings = load_settings()
    require_current_schema(settings.database_url)
    try:
        invite = asyncio.run(create_coordinator_invite(settings, email))
    except ValidationError as error:
        raise typer.BadParameter(f"EMAIL must be an e-mail address, got {email!r}") from error
    except ConflictError as error:
        raise typer.BadParameter(f"{email}: {error.message}") from error
    typer.echo(f"Open {invite.link} on your phone, or type this code in the app:")
    typer.echo(invite.code)


@cli.command("export-openapi")
def export_openapi() -> None:
    """Print the OpenAPI document."""
    typer.echo(json.dumps(create_api().openapi(), indent=2))
