from datetime import datetime
from enum import StrEnum
from typing import Any
from uuid import UUID

from sqlalchemy import ForeignKey, Index, UniqueConstraint
from sqlalchemy.dialects.postgresql import JSONB
from sqlalchemy.orm import Mapped, mapped_column

from hereabouts.core.models import Base, Counter, CreationTime, UuidPrimaryKey


class NotificationType(StrEnum):
    NEW_EVENT = "new_event"
    DRAW_RESULT = "draw_result"
    EVENT_STATUS = "event_status"
    REMINDER = "reminder"
    ANNOUNCEMENT = "announcement"
    MODERATION = "moderation"


class NotificationTarget(StrEnum):
    EVENT_DETAIL = "event_detail"
    EVENT_MANAGE = "event_manage"
    MY_ENTRIES = "my_entries"
    NOTIFICATIONS = "notifications"


class PushStatus(StrEnum):
    NONE = "none"
    PENDING = "pending"
    SENT = "sent"
    DELIVERED = "delivered"
    # Over the daily cap, and waiting for the digest.
    DEFERRED = "deferred"


class Notification(Base):
    __tablename__ = "notifications"
    __table_args__ = (
        UniqueConstraint("user_id", "deduplication_key"),
        Index(None, "user_id", "created_at", "id"),
        Index("ix_notifications_unread", "user_id", postgresql_where="read_at IS NULL"),
        Index("ix_notifications_pending", "created_at", postgresql_where="push_status = 'pending'"),
        Index("ix_notifications_sent", "user_id", postgresql_where="push_status = 'sent'"),
        Index("ix_notifications_deferred", "user_id", postgresql_where="push_status = 'deferred'"),
    )

    id: Mapped[UuidPrimaryKey]
    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"))
    type: Mapped[NotificationType]
    target: Mapped[NotificationTarget]
    ref_id: Mapped[UUID | None]
    title: Mapped[str]
    body: Mapped[str]
    deduplication_key: Mapped[str | None]
    push_status: Mapped[PushStatus] = mapped_column(default=PushStatus.PENDING)
    digest_due_at: Mapped[datetime | None]
    sent_at: Mapped[datetime | None]
    read_at: Mapped[datetime | None]
    created_at: Mapped[CreationTime]


class OutboxMail(Base):
    __tablename__ = "outbox_mails"

    id: Mapped[UuidPrimaryKey]
    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"), index=True)
    recipient: Mapped[str]
    template_name: Mapped[str]
    context: Mapped[dict[str, Any]] = mapped_column(JSONB)
    attempt_count: Mapped[Counter]
    next_attempt_at: Mapped[CreationTime] = mapped_column(index=True)
    created_at: Mapped[CreationTime]
