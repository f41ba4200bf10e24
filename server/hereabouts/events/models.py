from datetime import date, datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import CheckConstraint, Computed, ForeignKey, Index, Text, text
from sqlalchemy.dialects.postgresql import ARRAY, TSVECTOR
from sqlalchemy.orm import Mapped, mapped_column

from hereabouts.core.categories import CategoryId
from hereabouts.core.models import Base, Counter, CreationTime, Flag, UuidPrimaryKey

# Half-degree cells, numbered by row and then column. discovery.grid computes the same numbers.
GRID_CELL_SQL = "(floor((lat + 90) * 2) * 720 + floor((lng + 180) * 2))::integer"
SEARCH_VECTOR_SQL = "build_search_vector(title || ' ' || description || ' ' || venue_name)"


class EventStatus(StrEnum):
    DRAFT = "draft"
    SUBMITTED = "submitted"
    PUBLISHED = "published"
    REJECTED = "rejected"
    CANCELLED = "cancelled"


class Event(Base):
    """Holds the organizer's latest values. Others read through `events.public_values`."""

    __tablename__ = "events"
    __table_args__ = (
        CheckConstraint(
            "status IN ('draft', 'cancelled') OR (end_at > start_at"
            " AND num_nulls(category_id, start_at, end_at, lat, lng) = 0)",
            name="complete",
        ),
        CheckConstraint("capacity > 0", name="capacity"),
        CheckConstraint("lat BETWEEN -90 AND 90 AND lng BETWEEN -180 AND 180", name="position"),
        CheckConstraint("NOT is_listed OR status = 'published'", name="listed"),
        CheckConstraint(
            "num_nulls(approved_title, approved_start_at, approved_end_at, approved_time_zone,"
            " approved_venue_name, approved_lat, approved_lng) IN (0, 7)",
            name="approved_values",
        ),
        Index(
            "ix_events_feed",
            *("grid_cell", "start_at", "id", "lat", "lng", "end_at"),
            postgresql_include=["category_id", "organizer_id"],
            postgresql_where=text("is_listed"),
        ),
        Index(
            "ix_events_listed_start_at",
            *("start_at", "id", "lat", "lng", "end_at"),
            postgresql_include=["category_id", "organizer_id"],
            postgresql_where=text("is_listed"),
        ),
        Index(
            "ix_events_listed_organizer_id",
            *("organizer_id", "start_at", "id"),
            postgresql_where=text("is_listed"),
        ),
        Index(
            "ix_events_search",
            text("add_cell_lexeme(search_vector, grid_cell)"),
            postgresql_using="gin",
            postgresql_where=text("is_listed"),
        ),
        Index(None, "organizer_id", "created_at", "id"),
        Index("ix_events_review_queue", "start_at", "id", postgresql_where="status = 'submitted'"),
        Index(None, "approved_start_at", postgresql_where=text("approved_start_at IS NOT NULL")),
        Index("ix_events_fan_out", "published_at", postgresql_where=text("is_fan_out_pending")),
    )

    id: Mapped[UuidPrimaryKey]
    organizer_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"))
    status: Mapped[EventStatus] = mapped_column(default=EventStatus.DRAFT)
    version: Mapped[int] = mapped_column(default=1, server_default="1")
    # True while the event is published, has not ended, and its organizer is active.
    is_listed: Mapped[Flag]

    # A draft may be incomplete: its text is then empty and its other values are null.
    title: Mapped[str] = mapped_column(default="")
    description: Mapped[str] = mapped_column(default="")
    category_id: Mapped[CategoryId | None]
    start_at: Mapped[datetime | None]
    end_at: Mapped[datetime | None]
    time_zone: Mapped[str] = mapped_column(default="UTC")
    venue_name: Mapped[str] = mapped_column(default="")
    address: Mapped[str | None]
    lat: Mapped[float | None]
    lng: Mapped[float | None]
    capacity: Mapped[int | None]
    price_text: Mapped[str | None]
    image_keys: Mapped[list[str]] = mapped_column(ARRAY(Text), default=list, server_default="{}")

    # The last approved values, set only while an edit of them awaits approval.
    approved_title: Mapped[str | None]
    approved_start_at: Mapped[datetime | None]
    approved_end_at: Mapped[datetime | None]
    approved_time_zone: Mapped[str | None]
    approved_venue_name: Mapped[str | None]
    approved_address: Mapped[str | None]
    approved_lat: Mapped[float | None]
    approved_lng: Mapped[float | None]

    grid_cell: Mapped[int | None] = mapped_column(
        Computed(GRID_CELL_SQL, persisted=True), deferred=True
    )
    search_vector: Mapped[str] = mapped_column(
        TSVECTOR, Computed(SEARCH_VECTOR_SQL, persisted=True), deferred=True
    )

    reject_reason: Mapped[str | None]
    calendar_sequence: Mapped[Counter]
    is_fan_out_pending: Mapped[Flag]
    submitted_at: Mapped[datetime | None]
    # The first publication.
    published_at: Mapped[datetime | None]
    cancelled_at: Mapped[datetime | None]
    created_at: Mapped[CreationTime]
    updated_at: Mapped[CreationTime]


class EventCounters(Base):
    """One row for every event. Updating counters in `events` would bloat the feed's indexes."""

    __tablename__ = "event_counters"
    __table_args__ = (
        CheckConstraint(
            "least(view_count, favorite_count, join_count, waitlist_count) >= 0",
            name="non_negative",
        ),
    )

    event_id: Mapped[UUID] = mapped_column(
        ForeignKey("events.id", ondelete="CASCADE"), primary_key=True
    )
    view_count: Mapped[Counter]
    favorite_count: Mapped[Counter]
    join_count: Mapped[Counter]
    waitlist_count: Mapped[Counter]


class EventView(Base):
    __tablename__ = "event_views"

    event_id: Mapped[UUID] = mapped_column(
        ForeignKey("events.id", ondelete="CASCADE"), primary_key=True
    )
    # The date in the viewer's time zone.
    view_date: Mapped[date] = mapped_column(primary_key=True)
    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"), primary_key=True, index=True)
    created_at: Mapped[CreationTime]


class Announcement(Base):
    __tablename__ = "announcements"
    __table_args__ = (Index(None, "event_id", "created_at", "id"),)

    id: Mapped[UuidPrimaryKey]
    event_id: Mapped[UUID] = mapped_column(ForeignKey("events.id", ondelete="CASCADE"))
    text: Mapped[str]
    recipient_count: Mapped[Counter]
    created_at: Mapped[CreationTime]
