"""Checks that the server of DATABASE_URL is reachable. `--create` also creates its database."""

import os
import sys

import psycopg
from psycopg import sql
from psycopg.conninfo import conninfo_to_dict


def check_database(database_url: str, *, should_create: bool) -> None:
    database_name = str(conninfo_to_dict(database_url).get("dbname", ""))
    if not database_url.startswith(("postgresql://", "postgres://")) or not database_name:
        sys.exit("DATABASE_URL must have the form postgresql://USER:PASSWORD@HOST:PORT/DATABASE.")
    with psycopg.connect(
        database_url, dbname="postgres", autocommit=True, connect_timeout=5
    ) as connection:
        rows = connection.execute("SELECT 1 FROM pg_database WHERE datname = %s", [database_name])
        if should_create and rows.fetchone() is None:
            connection.execute(sql.SQL("CREATE DATABASE {}").format(sql.Identifier(database_name)))


if __name__ == "__main__":
    try:
        check_database(os.environ["DATABASE_URL"], should_create="--create" in sys.argv)
    except psycopg.ProgrammingError as error:
        # The message of a parse error repeats the URL, which can hold a password.
        sys.exit(
            "DATABASE_URL must be a postgresql:// URL of a user who can create databases"
            f" ({type(error).__name__})."
        )
    except psycopg.OperationalError as error:
        reason = str(error).splitlines()[0]
        sys.exit(f"PostgreSQL is unreachable: start it or set DATABASE_URL ({reason}).")
