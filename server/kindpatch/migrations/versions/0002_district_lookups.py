"""Add the columns, counts and indexes that keep lookups independent of the school's size"""

import sqlalchemy as sa
from alembic import op

from kindpatch.core.text import get_search_key

revision = "0002"
down_revision = "0001"


def upgrade() -> None:
    add_class_search_keys()
    create_approval_counts()
    for table_name in ("users", "invites"):
        create_email_indexes(table_name)


def add_class_search_keys() -> None:
    op.add_column("classes", sa.Column("search_key", sa.Text()))
    connection = op.get_bind()
    for class_id, name in connection.execute(sa.text("SELECT id, name FROM classes")).all():
        connection.execute(
            sa.text("UPDATE classes SET search_key = :search_key WHERE id = :class_id"),
            {"search_key": get_search_key(name), "class_id": class_id},
        )
    op.alter_column("classes", "search_key", nullable=False)
    op.create_index("ix_classes_search_key", "classes", ["search_key"])
    op.create_index(
        "ix_classes_archived_name_term_id", "classes", ["archived", "name", "term", "id"]
    )
    for column_name in ("search_key", "term"):
        op.create_index(
            f"ix_classes_{column_name}_trigrams",
            "classes",
            [column_name],
            postgresql_using="gin",
            postgresql_ops={column_name: "gin_trgm_ops"},
        )


def create_approval_counts() -> None:
    op.create_table(
        "approval_counts",
        sa.Column("student_id", sa.Uuid(), nullable=False),
        sa.Column("value_id", sa.Uuid(), nullable=False),
        sa.Column("approved_count", sa.Integer(), nullable=False),
        sa.ForeignKeyConstraint(
            ["student_id"], ["users.id"], name=op.f("fk_approval_counts_student_id")
        ),
        sa.ForeignKeyConstraint(
            ["value_id"],
            ["journey_values.id"],
            name=op.f("fk_approval_counts_value_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("student_id", "value_id", name=op.f("pk_approval_counts")),
    )
    op.execute(
        """
        INSERT INTO approval_counts (student_id, value_id, approved_count)
        SELECT student_id, value_id, count(*)
        FROM submissions JOIN missions ON missions.id = mission_id
        WHERE status = 'approved' GROUP BY student_id, value_id
        """
    )
    op.create_index(
        "ix_approval_counts_value_id_approved_count",
        "approval_counts",
        ["value_id", "approved_count"],
    )


def create_email_indexes(table_name: str) -> None:
    op.create_index(
        f"ix_{table_name}_email_reversed_local_part",
        table_name,
        [sa.text("reverse(split_part(email, '@', 1)) text_pattern_ops")],
    )
    op.create_index(
        f"ix_{table_name}_email_stem",
        table_name,
        [sa.text("rtrim(split_part(email, '@', 1), '0123456789')")],
    )
