from importlib.resources import files

from sqlalchemy import NullPool, create_engine, inspect, text

from kindpatch.core.database import get_driver_url
from kindpatch.core.errors import CommandError


def list_revisions() -> list[str]:
    """Oldest first. Revisions are numbered in sequence, and a file is named `REVISION_slug.py`."""
    paths = files("kindpatch.migrations").joinpath("versions").iterdir()
    return sorted(path.name.partition("_")[0] for path in paths if path.name[0].isdigit())


def read_database_revision(database_url: str) -> str | None:
    with create_engine(get_driver_url(database_url), poolclass=NullPool).connect() as connection:
        if not inspect(connection).has_table("alembic_version"):
            return None
        revision: str | None = connection.scalar(text("SELECT version_num FROM alembic_version"))
    return revision


def is_schema_current(database_url: str) -> bool:
    """Raise `CommandError` if a newer release has migrated the database."""
    revision, known_revisions = read_database_revision(database_url), list_revisions()
    if revision and revision not in known_revisions:
        raise CommandError(
            f"The database is at revision {revision}, which this release does not know:"
            " install the release that migrated it."
        )
    return revision == known_revisions[-1]


def apply_migrations(database_url: str) -> None:
    # Imported here, because Alembic would add 9 MB to every server process.
    from alembic import command
    from alembic.config import Config

    if not is_schema_current(database_url):
        config = Config(attributes={"database_url": database_url})
        config.set_main_option("script_location", "kindpatch:migrations")
        command.upgrade(config, "head")


def require_current_schema(database_url: str) -> None:
    if not is_schema_current(database_url):
        raise CommandError("The database has unapplied migrations: run `kindpatch migrate`.")
