"""Index the order of the report queue, and the decisions that can be reversed."""

from alembic import op

revision = "0007"
down_revision = "0006"


def upgrade() -> None:
    op.create_index(
        "ix_reports_open", "reports", ["created_at", "id"], postgresql_where="resolved_at IS NULL"
    )
    op.create_index("ix_moderation_decisions_action", "moderation_decisions", ["action"])


def downgrade() -> None:
    op.drop_index("ix_moderation_decisions_action")
    op.drop_index("ix_reports_open")
