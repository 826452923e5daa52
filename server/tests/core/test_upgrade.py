"""Upgrades a database that has rows at revision 0001."""

import psycopg
import pytest
from alembic import command
from alembic.config import Config
from psycopg.sql import SQL, Identifier

from tests.support.databases import create_temporary_database

# Maya has two approvals in Kindness, one of them after a redo, and one in Courage. Theo has none.
INSERT_ROWS = """
    INSERT INTO classes (id, name, term) VALUES (md5('class')::uuid, 'Música  5A', 'Spring');
    INSERT INTO users (id, email, name, role)
    SELECT md5(name)::uuid, lower(name) || '@school.example', name, role
    FROM (VALUES ('Maya', 'student'), ('Theo', 'student'), ('Helena', 'teacher')) AS t (name, role);
    INSERT INTO invites (id, email, role, code, expires_at)
    VALUES (gen_random_uuid(), 'new@school.example', 'teacher', 'CODE', now());
    INSERT INTO journey_values (id, name, description, "order", icon, accent_color)
    SELECT md5(name)::uuid, name, '', 0, 'heart', 'rose'
    FROM unnest('{Kindness,Courage}'::text[]) name;
    INSERT INTO missions (id, value_id, title, instructions, points, proof_types, stage_order)
    SELECT md5(title)::uuid, md5(value)::uuid, title, '', 10, '{text}', 0
    FROM (VALUES ('A', 'Kindness'), ('B', 'Kindness'), ('C', 'Courage')) AS t (title, value);
    INSERT INTO releases (id, mission_id, class_id, opens_at, sent_by)
    SELECT id, id, md5('class')::uuid, now(), md5('Helena')::uuid FROM missions;
    INSERT INTO submissions (
        id, release_id, mission_id, class_id, student_id, attempt, share_on_mural, status, queued_at
    )
    SELECT gen_random_uuid(), md5(title)::uuid, md5(title)::uuid, md5('class')::uuid,
           md5(student)::uuid, attempt, false, status, now()
    FROM (VALUES
        ('Maya', 'A', 1, 'redo'), ('Maya', 'A', 2, 'approved'), ('Maya', 'B', 1, 'approved'),
        ('Maya', 'C', 1, 'approved'), ('Theo', 'A', 1, 'submitted')
    ) AS t (student, title, attempt, status);
    INSERT INTO content_reports (id, class_id, content_type, reporter_id, author_id, reason)
    VALUES (gen_random_uuid(), md5('class')::uuid, 'post', md5('Maya')::uuid, md5('Theo')::uuid,
            'other');
"""
TABLE_NAMES = (
    "classes",
    "users",
    "invites",
    "journey_values",
    "missions",
    "releases",
    "submissions",
    "content_reports",
)


def upgrade_database(database_url, revision):
    config = Config(attributes={"database_url": database_url})
    config.set_main_option("script_location", "kindpatch:migrations")
    command.upgrade(config, revision)


@pytest.fixture
def database_url():
    with create_temporary_database() as database_url:
        upgrade_database(database_url, "0001")
        yield database_url


@pytest.fixture
def connection(database_url):
    with psycopg.connect(database_url, autocommit=True) as connection:
        connection.execute(INSERT_ROWS)
        yield connection


def read_tables(connection):
    return [
        connection.execute(
            SQL("SELECT to_jsonb(t) - 'search_key' FROM {} t ORDER BY id").format(Identifier(name))
        ).fetchall()
        for name in TABLE_NAMES
    ]


def test_upgrade_keeps_every_row(database_url, connection):
    expected_rows = read_tables(connection)

    upgrade_database(database_url, "head")

    assert read_tables(connection) == expected_rows


def test_upgrade_stores_the_search_key_of_a_class(database_url, connection):
    upgrade_database(database_url, "head")

    assert connection.execute("SELECT search_key FROM classes").fetchall() == [("musica 5a",)]


def test_upgrade_counts_the_approvals_in_each_value(database_url, connection):
    upgrade_database(database_url, "head")

    counts = connection.execute(
        "SELECT users.name, journey_values.name, approved_count FROM approval_counts"
        " JOIN users ON users.id = student_id JOIN journey_values ON journey_values.id = value_id"
    )
    assert set(counts) == {("Maya", "Kindness", 2), ("Maya", "Courage", 1)}
