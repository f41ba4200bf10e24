"""Store a push token for each signed-in device."""

import sqlalchemy as sa
from alembic import op

revision = "0008"
down_revision = "0007"

HAS_PUSH_TOKEN = "push_token IS NOT NULL"


def upgrade() -> None:
    op.add_column("token_families", sa.Column("push_token", sa.Text()))
    op.create_index(
        "ix_token_families_push_token",
        "token_families",
        ["push_token"],
        postgresql_where=HAS_PUSH_TOKEN,
    )
    op.drop_index("ix_users_push_token")


def downgrade() -> None:
    op.create_index("ix_users_push_token", "users", ["push_token"], postgresql_where=HAS_PUSH_TOKEN)
    op.drop_column("token_families", "push_token")
