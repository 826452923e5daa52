"""The `kindpatch` command."""

import asyncio
import json

import typer
import uvicorn
from pydantic import ValidationError

from kindpatch.core.errors import ConflictError
from kindpatch.invites.commands import create_coordinator_invite
from kindpatch.main import create_api
from kindpatch.migrations.runner import apply_migrations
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


@cli.command("migrate")
def migrate_database() -> None:
    """Apply the database migrations."""
    apply_migrations(load_settings().database_url)


@cli.command("serve")
def run_server(host: str = "127.0.0.1", port: int = 8000, workers: int = 1) -> None:
    """Run the API, the socket server and the jobs."""
    settings = load_settings()
    uvicorn.run(
        "kindpatch.main:create_app",
        factory=True,
        host=host,
        port=port,
        workers=workers,
        forwarded_allow_ips=settings.forwarded_allow_ips,
        # Uvicorn's access log prints paths, and a path can hold an invite code.
        access_log=False,
        ws_per_message_deflate=False,
    )


@cli.command("invite-coordinator")
def invite_coordinator(email: str) -> None:
    """Print an invite code for a coordinator, alone on the last line."""
    try:
        invite = asyncio.run(create_coordinator_invite(load_settings(), email))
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
