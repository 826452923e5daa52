import sys
from pathlib import Path

from alembic import command
from alembic.config import Config
from alembic.script import ScriptDirectory

from kindpatch.migrations.runner import list_revisions


def test_migrations_match_the_models(settings, capsys):
    config = Config(stdout=sys.stdout, attributes={"database_url": settings.database_url})
    config.set_main_option("script_location", "kindpatch:migrations")

    command.check(config)

    assert "No new upgrade operations detected" in capsys.readouterr().out


def test_revisions_are_numbered_in_the_order_that_alembic_applies_them():
    scripts = ScriptDirectory.from_config(
        Config(toml_file=Path(__file__).parents[2] / "pyproject.toml")
    )

    newest_first = [script.revision for script in scripts.walk_revisions()]

    assert list_revisions() == newest_first[::-1], "Create revisions with --rev-id NNNN"
