"""The Alembic environment."""

import os
from importlib import import_module
from pathlib import Path

from alembic import context
from sqlalchemy import NullPool, create_engine

import kindpatch
from kindpatch.core.database import get_driver_url
from kindpatch.core.models import Base

# Importing a module registers its tables on `Base.metadata`.
import_module("kindpatch.core.idempotency")
for models_path in Path(kindpatch.__file__).parent.glob("*/models.py"):
    import_module(f"kindpatch.{models_path.parent.name}.models")

database_url = context.config.attributes.get("database_url") or os.environ["DATABASE_URL"]

with create_engine(get_driver_url(database_url), poolclass=NullPool).connect() as connection:
    context.configure(connection=connection, target_metadata=Base.metadata)
    with context.begin_transaction():
        # For the search indexes. Alembic does not detect extensions, so no revision creates it.
        context.execute("CREATE EXTENSION IF NOT EXISTS pg_trgm")
        context.run_migrations()
