"""Record that a participant deleted a hidden review of the event."""

import sqlalchemy as sa
from alembic import op

revision = "0009"
down_revision = "0008"


def upgrade() -> None:
    op.add_column(
        "participations",
        sa.Column(
            "has_deleted_hidden_review", sa.Boolean(), server_default="false", nullable=False
        ),
    )


def downgrade() -> None:
    op.drop_column("participations", "has_deleted_hidden_review")
