"""Create the tables of rewards."""

import sqlalchemy as sa
from alembic import op

revision = "0004"
down_revision = "0003"


def upgrade() -> None:
    op.create_table(
        "challenges",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("title", sa.Text(), nullable=False),
        sa.Column(
            "action",
            sa.Enum(
                "open_app",
                "view_events",
                "favorite",
                "join",
                "share_event",
                name="challengeaction",
                native_enum=False,
                create_constraint=True,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("target", sa.Integer(), nullable=False),
        sa.Column("reward", sa.Integer(), nullable=False),
        sa.Column("active_date", sa.Date(), nullable=False),
        sa.CheckConstraint("target > 0 AND reward > 0", name=op.f("ck_challenges_positive")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_challenges")),
        sa.UniqueConstraint("active_date", "action", name=op.f("uq_challenges_active_date_action")),
    )
    op.create_table(
        "challenge_days",
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("active_date", sa.Date(), nullable=False),
        sa.Column("ends_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(["user_id"], ["users.id"], name=op.f("fk_challenge_days_user_id")),
        sa.PrimaryKeyConstraint("user_id", name=op.f("pk_challenge_days")),
    )
    op.create_table(
        "challenge_progress",
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("challenge_id", sa.Uuid(), nullable=False),
        sa.Column("count", sa.Integer(), server_default="0", nullable=False),
        sa.Column("claimed_at", sa.DateTime(timezone=True), nullable=True),
        sa.ForeignKeyConstraint(
            ["challenge_id"], ["challenges.id"], name=op.f("fk_challenge_progress_challenge_id")
        ),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_challenge_progress_user_id")
        ),
        sa.PrimaryKeyConstraint("user_id", "challenge_id", name=op.f("pk_challenge_progress")),
    )
    op.create_table(
        "coin_transactions",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("amount", sa.Integer(), nullable=False),
        sa.Column(
            "reason",
            sa.Enum(
                "challenge",
                "profile",
                "share_app",
                "draw_entry",
                "refund",
                name="coinreason",
                native_enum=False,
                create_constraint=True,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("ref_id", sa.Text(), nullable=False),
        sa.Column("description", sa.Text(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.CheckConstraint("amount <> 0", name=op.f("ck_coin_transactions_amount")),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_coin_transactions_user_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_coin_transactions")),
        sa.UniqueConstraint(
            "user_id", "reason", "ref_id", name=op.f("uq_coin_transactions_user_id_reason_ref_id")
        ),
    )
    op.create_index(
        op.f("ix_coin_transactions_user_id_created_at_id"),
        "coin_transactions",
        ["user_id", "created_at", "id"],
        unique=False,
    )
    op.create_table(
        "counted_actions",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column(
            "action",
            sa.Enum(
                "open_app",
                "view_events",
                "favorite",
                "join",
                "share_event",
                name="challengeaction",
                native_enum=False,
                create_constraint=True,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("event_id", sa.Uuid(), nullable=False),
        sa.Column("active_date", sa.Date(), nullable=True),
        sa.ForeignKeyConstraint(
            ["event_id"],
            ["events.id"],
            name=op.f("fk_counted_actions_event_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(["user_id"], ["users.id"], name=op.f("fk_counted_actions_user_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_counted_actions")),
        sa.UniqueConstraint(
            "user_id",
            "action",
            "event_id",
            "active_date",
            name=op.f("uq_counted_actions_user_id_action_event_id_active_date"),
            postgresql_nulls_not_distinct=True,
        ),
    )
    op.create_index(
        op.f("ix_counted_actions_event_id"), "counted_actions", ["event_id"], unique=False
    )
    op.create_table(
        "draws",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("event_id", sa.Uuid(), nullable=False),
        sa.Column(
            "status",
            sa.Enum(
                "open",
                "closed",
                "drawn",
                "cancelled",
                name="drawstatus",
                native_enum=False,
                create_constraint=True,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("prize", sa.Text(), nullable=False),
        sa.Column("prize_image_key", sa.Text(), nullable=True),
        sa.Column("entry_cost", sa.Integer(), nullable=False),
        sa.Column("max_entries_per_user", sa.Integer(), nullable=False),
        sa.Column("closes_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("redemption_instructions", sa.Text(), nullable=False),
        sa.Column("total_entries", sa.Integer(), server_default="0", nullable=False),
        sa.Column("seed", sa.LargeBinary(), nullable=False),
        sa.Column("seed_hash", sa.Text(), nullable=False),
        sa.Column("winning_number", sa.Integer(), nullable=True),
        sa.Column("winner_user_id", sa.Uuid(), nullable=True),
        sa.Column("redemption_code", sa.Text(), nullable=True),
        sa.Column("redeemed_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("cancel_reason", sa.Text(), nullable=True),
        sa.Column("resolved_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.CheckConstraint(
            "(status = 'drawn') = (winning_number IS NOT NULL)", name=op.f("ck_draws_result")
        ),
        sa.CheckConstraint(
            "entry_cost > 0 AND max_entries_per_user > 0", name=op.f("ck_draws_terms")
        ),
        sa.CheckConstraint("total_entries >= 0", name=op.f("ck_draws_total_entries")),
        sa.CheckConstraint(
            "winning_number BETWEEN 1 AND total_entries", name=op.f("ck_draws_winning_number")
        ),
        sa.ForeignKeyConstraint(
            ["event_id"], ["events.id"], name=op.f("fk_draws_event_id"), ondelete="CASCADE"
        ),
        sa.ForeignKeyConstraint(
            ["winner_user_id"], ["users.id"], name=op.f("fk_draws_winner_user_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_draws")),
        sa.UniqueConstraint("event_id", name=op.f("uq_draws_event_id")),
    )
    op.create_index(
        op.f("ix_draws_closes_at"),
        "draws",
        ["closes_at"],
        unique=False,
        postgresql_where=sa.text("status = 'open'"),
    )
    op.create_index(
        op.f("ix_draws_winner_user_id"),
        "draws",
        ["winner_user_id"],
        unique=False,
        postgresql_where=sa.text("winner_user_id IS NOT NULL"),
    )
    op.create_table(
        "draw_entries",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("draw_id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("first_number", sa.Integer(), nullable=False),
        sa.Column("count", sa.Integer(), nullable=False),
        sa.Column("idempotency_key", sa.Text(), nullable=False),
        sa.Column("voided_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.CheckConstraint("first_number > 0 AND count > 0", name=op.f("ck_draw_entries_numbers")),
        sa.ForeignKeyConstraint(["draw_id"], ["draws.id"], name=op.f("fk_draw_entries_draw_id")),
        sa.ForeignKeyConstraint(["user_id"], ["users.id"], name=op.f("fk_draw_entries_user_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_draw_entries")),
        sa.UniqueConstraint(
            "draw_id", "first_number", name=op.f("uq_draw_entries_draw_id_first_number")
        ),
        sa.UniqueConstraint(
            "user_id", "idempotency_key", name=op.f("uq_draw_entries_user_id_idempotency_key")
        ),
    )
    op.create_index(
        op.f("ix_draw_entries_user_id_draw_id"),
        "draw_entries",
        ["user_id", "draw_id"],
        unique=False,
    )
    op.create_index(
        "ix_draw_entries_voided",
        "draw_entries",
        ["draw_id"],
        unique=False,
        postgresql_where=sa.text("voided_at IS NOT NULL"),
    )


def downgrade() -> None:
    op.drop_table("draw_entries")
    op.drop_table("draws")
    op.drop_table("counted_actions")
    op.drop_table("coin_transactions")
    op.drop_table("challenge_progress")
    op.drop_table("challenge_days")
    op.drop_table("challenges")
