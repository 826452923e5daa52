from alembic import command
from alembic.config import Config
from alembic.runtime.migration import MigrationContext
from alembic.script import ScriptDirectory
from sqlalchemy import NullPool, create_engine

from kindpatch.core.database import get_driver_url
from kindpatch.core.errors import CommandError


def create_config(database_url: str) -> Config:
    config = Config(attributes={"database_url": database_url})
    config.set_main_option("script_location", "kindpatch:migrations")
    return config


def is_schema_current(database_url: str) -> bool:
    """Raise `CommandError` if a newer release has migrated the database."""
    with create_engine(get_driver_url(database_url), poolclass=NullPool).connect() as connection:
        revision = MigrationContext.configure(connection).get_current_revision()
    scripts = ScriptDirectory.from_config(create_config(database_url))
    if revision and revision not in {script.revision for script in scripts.walk_revisions()}:
        raise CommandError(
            f"The database is at revision {revision}, which this release does not know:"
            " install the release that migrated it."
        )
    return revision == scripts.get_current_head()


def apply_migrations(database_url: str) -> None:
    if not is_schema_current(database_url):
        command.upgrade(create_config(database_url), "head")


def require_current_schema(database_url: str) -> None:
    if not is_schema_current(database_url):
        raise CommandError("The database has unapplied migrations: run `kindpatch migrate`.")
