from datetime import datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import CheckConstraint, ForeignKey, Index, UniqueConstraint, text
from sqlalchemy.orm import Mapped, mapped_column

from hereabouts.core.models import Base, Counter, CreationTime, UuidPrimaryKey


class DrawStatus(StrEnum):
    OPEN = "open"
    # Never stored: `get_draw_status` reports it for an open draw that is past `closes_at`.
    CLOSED = "closed"
    DRAWN = "drawn"
    CANCELLED = "cancelled"


class DrawCancelReason(StrEnum):
    EVENT_CANCELLED = "event_cancelled"
    EVENT_NOT_PUBLISHED = "event_not_published"
    NO_ENTRIES = "no_entries"
    MODERATION = "moderation"


class Draw(Base):
    __tablename__ = "draws"
    __table_args__ = (
        CheckConstraint("entry_cost > 0 AND max_entries_per_user > 0", name="terms"),
        CheckConstraint("total_entries >= 0", name="total_entries"),
        CheckConstraint("(status = 'drawn') = (winning_number IS NOT NULL)", name="result"),
        CheckConstraint("winning_number BETWEEN 1 AND total_entries", name="winning_number"),
        Index(None, "closes_at", postgresql_where=text("status = 'open'")),
        Index(None, "winner_user_id", postgresql_where=text("winner_user_id IS NOT NULL")),
    )

    id: Mapped[UuidPrimaryKey]
    event_id: Mapped[UUID] = mapped_column(ForeignKey("events.id", ondelete="CASCADE"), unique=True)
    status: Mapped[DrawStatus] = mapped_column(default=DrawStatus.OPEN)
    prize: Mapped[str]
    prize_image_key: Mapped[str | None]
    entry_cost: Mapped[int]
    max_entries_per_user: Mapped[int]
    closes_at: Mapped[datetime]
    redemption_instructions: Mapped[str]
    total_entries: Mapped[Counter]

    seed: Mapped[bytes]
    seed_hash: Mapped[str]
    winning_number: Mapped[int | None]
    winner_user_id: Mapped[UUID | None] = mapped_column(ForeignKey("users.id"))
    redemption_code: Mapped[str | None]
    redeemed_at: Mapped[datetime | None]
    cancel_reason: Mapped[str | None]
    resolved_at: Mapped[datetime | None]
    created_at: Mapped[CreationTime]


class DrawEntry(Base):
    """One purchase of `count` consecutive entry numbers, starting at `first_number`."""

    __tablename__ = "draw_entries"
    __table_args__ = (
        UniqueConstraint("draw_id", "first_number"),
        UniqueConstraint("user_id", "idempotency_key"),
        CheckConstraint("first_number > 0 AND count > 0", name="numbers"),
        Index(None, "user_id", "draw_id"),
        Index("ix_draw_entries_voided", "draw_id", postgresql_where=text("voided_at IS NOT NULL")),
    )

    id: Mapped[UuidPrimaryKey]
    draw_id: Mapped[UUID] = mapped_column(ForeignKey("draws.id"))
    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"))
    first_number: Mapped[int]
    count: Mapped[int]
    idempotency_key: Mapped[str]
    voided_at: Mapped[datetime | None]
    created_at: Mapped[CreationTime]
