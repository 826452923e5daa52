"""Keep a report when the account that sent it is deleted"""

from alembic import op

revision = "0003"
down_revision = "0002"

FOREIGN_KEY_NAME = "fk_content_reports_reporter_id"


def upgrade() -> None:
    op.alter_column("content_reports", "reporter_id", nullable=True)
    op.drop_constraint(FOREIGN_KEY_NAME, "content_reports", type_="foreignkey")
    op.create_foreign_key(
        FOREIGN_KEY_NAME, "content_reports", "users", ["reporter_id"], ["id"], ondelete="SET NULL"
    )
