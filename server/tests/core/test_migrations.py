import sys

from alembic import command
from alembic.config import Config


def test_migrations_match_the_models(settings, capsys):
    config = Config(stdout=sys.stdout, attributes={"database_url": settings.database_url})
    config.set_main_option("script_location", "kindpatch:migrations")

    command.check(config)

    assert "No new upgrade operations detected" in capsys.readouterr().out
