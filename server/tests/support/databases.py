"""Temporary databases on the PostgreSQL server that DATABASE_URL names."""

import os
from collections.abc import Iterator
from contextlib import contextmanager
from uuid import uuid4

import psycopg
from sqlalchemy import make_url
from sqlalchemy.ext.asyncio import AsyncConnection

from kindpatch.core.models import Base


@contextmanager
def create_temporary_database() -> Iterator[str]:
    """Yield the URL of a new, empty database, and drop it on exit."""
    server_url = make_url(os.environ["DATABASE_URL"])
    maintenance_url = server_url.set(database="postgres").render_as_string(hide_password=False)
    database_name = f"kindpatch_test_{uuid4().hex}"
    with psycopg.connect(maintenance_url, autocommit=True) as connection:
        connection.execute(f"CREATE DATABASE {database_name}")
        # No test crashes PostgreSQL, so a commit need not wait for the disk.
        connection.execute(f"ALTER DATABASE {database_name} SET synchronous_commit = off")
    try:
        yield server_url.set(database=database_name).render_as_string(hide_password=False)
    finally:
        with psycopg.connect(maintenance_url, autocommit=True) as connection:
            connection.execute(f"DROP DATABASE {database_name} WITH (FORCE)")


async def delete_all_rows(connection: AsyncConnection) -> None:
    deletions = (f"DELETE FROM {table.name}" for table in reversed(Base.metadata.sorted_tables))
    await connection.exec_driver_sql("; ".join(deletions))
