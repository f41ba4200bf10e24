"""Create the tables of events."""

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects import postgresql

revision = "0002"
down_revision = "0001"


def upgrade() -> None:
    op.create_table(
        "events",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("organizer_id", sa.Uuid(), nullable=False),
        sa.Column(
            "status",
            sa.Enum(
                "draft",
                "submitted",
                "published",
                "rejected",
                "cancelled",
                name="eventstatus",
                native_enum=False,
                create_constraint=True,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("version", sa.Integer(), server_default="1", nullable=False),
        sa.Column("is_listed", sa.Boolean(), server_default="false", nullable=False),
        sa.Column("title", sa.Text(), nullable=False),
        sa.Column("description", sa.Text(), nullable=False),
        sa.Column(
            "category_id",
            sa.Enum(
                "music",
                "food",
                "arts",
                "nightlife",
                "sports",
                "outdoors",
                "wellness",
                "family",
                "stage",
                "learning",
                "markets",
                "community",
                name="categoryid",
                native_enum=False,
                create_constraint=True,
                length=32,
            ),
            nullable=True,
        ),
        sa.Column("start_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("end_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("time_zone", sa.Text(), nullable=False),
        sa.Column("venue_name", sa.Text(), nullable=False),
        sa.Column("address", sa.Text(), nullable=True),
        sa.Column("lat", sa.Double(), nullable=True),
        sa.Column("lng", sa.Double(), nullable=True),
        sa.Column("capacity", sa.Integer(), nullable=True),
        sa.Column("price_text", sa.Text(), nullable=True),
        sa.Column("image_keys", postgresql.ARRAY(sa.Text()), server_default="{}", nullable=False),
        sa.Column("approved_title", sa.Text(), nullable=True),
        sa.Column("approved_start_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("approved_end_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("approved_time_zone", sa.Text(), nullable=True),
        sa.Column("approved_venue_name", sa.Text(), nullable=True),
        sa.Column("approved_address", sa.Text(), nullable=True),
        sa.Column("approved_lat", sa.Double(), nullable=True),
        sa.Column("approved_lng", sa.Double(), nullable=True),
        sa.Column(
            "grid_cell",
            sa.Integer(),
            sa.Computed(
                "(floor((lat + 90) * 2) * 720 + floor((lng + 180) * 2))::integer", persisted=True
            ),
            nullable=True,
        ),
        sa.Column(
            "search_vector",
            postgresql.TSVECTOR(),
            sa.Computed(
                "build_search_vector(title || ' ' || description || ' ' || venue_name)",
                persisted=True,
            ),
            nullable=False,
        ),
        sa.Column("reject_reason", sa.Text(), nullable=True),
        sa.Column("calendar_sequence", sa.Integer(), server_default="0", nullable=False),
        sa.Column("is_fan_out_pending", sa.Boolean(), server_default="false", nullable=False),
        sa.Column("submitted_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("published_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("cancelled_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("updated_at", sa.DateTime(timezone=True), nullable=False),
        sa.CheckConstraint("NOT is_listed OR status = 'published'", name=op.f("ck_events_listed")),
        sa.CheckConstraint(
            "status IN ('draft', 'cancelled') OR (end_at > start_at"
            " AND num_nulls(category_id, start_at, end_at, lat, lng) = 0)",
            name=op.f("ck_events_complete"),
        ),
        sa.CheckConstraint("capacity > 0", name=op.f("ck_events_capacity")),
        sa.CheckConstraint(
            "lat BETWEEN -90 AND 90 AND lng BETWEEN -180 AND 180", name=op.f("ck_events_position")
        ),
        sa.CheckConstraint(
            "num_nulls(approved_title, approved_start_at, approved_end_at, approved_time_zone,"
            " approved_venue_name, approved_lat, approved_lng) IN (0, 7)",
            name=op.f("ck_events_approved_values"),
        ),
        sa.ForeignKeyConstraint(
            ["organizer_id"], ["users.id"], name=op.f("fk_events_organizer_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_events")),
    )
    op.create_index(
        op.f("ix_events_approved_start_at"),
        "events",
        ["approved_start_at"],
        postgresql_where=sa.text("approved_start_at IS NOT NULL"),
    )
    op.create_index(
        "ix_events_fan_out",
        "events",
        ["published_at"],
        unique=False,
        postgresql_where=sa.text("is_fan_out_pending"),
    )
    op.create_index(
        "ix_events_feed",
        "events",
        ["grid_cell", "start_at", "id", "lat", "lng", "end_at"],
        unique=False,
        postgresql_include=["category_id", "organizer_id"],
        postgresql_where=sa.text("is_listed"),
    )
    op.create_index(
        "ix_events_listed_organizer_id",
        "events",
        ["organizer_id", "start_at", "id"],
        unique=False,
        postgresql_where=sa.text("is_listed"),
    )
    op.create_index(
        "ix_events_listed_start_at",
        "events",
        ["start_at", "id", "lat", "lng", "end_at"],
        unique=False,
        postgresql_include=["category_id", "organizer_id"],
        postgresql_where=sa.text("is_listed"),
    )
    op.create_index(
        op.f("ix_events_organizer_id_created_at_id"),
        "events",
        ["organizer_id", "created_at", "id"],
        unique=False,
    )
    op.create_index(
        "ix_events_review_queue",
        "events",
        ["start_at", "id"],
        unique=False,
        postgresql_where="status = 'submitted'",
    )
    op.create_index(
        op.f("ix_events_search_vector"),
        "events",
        ["search_vector"],
        unique=False,
        postgresql_using="gin",
        postgresql_where=sa.text("is_listed"),
    )
    op.create_table(
        "announcements",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("event_id", sa.Uuid(), nullable=False),
        sa.Column("text", sa.Text(), nullable=False),
        sa.Column("recipient_count", sa.Integer(), server_default="0", nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["event_id"], ["events.id"], name=op.f("fk_announcements_event_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_announcements")),
    )
    op.create_index(
        op.f("ix_announcements_event_id_created_at_id"),
        "announcements",
        ["event_id", "created_at", "id"],
        unique=False,
    )
    op.create_table(
        "event_counters",
        sa.Column("event_id", sa.Uuid(), nullable=False),
        sa.Column("view_count", sa.Integer(), server_default="0", nullable=False),
        sa.Column("favorite_count", sa.Integer(), server_default="0", nullable=False),
        sa.Column("join_count", sa.Integer(), server_default="0", nullable=False),
        sa.Column("waitlist_count", sa.Integer(), server_default="0", nullable=False),
        sa.CheckConstraint(
            "least(view_count, favorite_count, join_count, waitlist_count) >= 0",
            name=op.f("ck_event_counters_non_negative"),
        ),
        sa.ForeignKeyConstraint(
            ["event_id"], ["events.id"], name=op.f("fk_event_counters_event_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("event_id", name=op.f("pk_event_counters")),
    )
    op.create_table(
        "event_views",
        sa.Column("event_id", sa.Uuid(), nullable=False),
        sa.Column("view_date", sa.Date(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["event_id"], ["events.id"], name=op.f("fk_event_views_event_id"), ondelete="CASCADE"
        ),
        sa.ForeignKeyConstraint(["user_id"], ["users.id"], name=op.f("fk_event_views_user_id")),
        sa.PrimaryKeyConstraint("event_id", "view_date", "user_id", name=op.f("pk_event_views")),
    )
    op.create_index(op.f("ix_event_views_user_id"), "event_views", ["user_id"], unique=False)


def downgrade() -> None:
    op.drop_table("event_views")
    op.drop_table("event_counters")
    op.drop_table("announcements")
    op.drop_table("events")
