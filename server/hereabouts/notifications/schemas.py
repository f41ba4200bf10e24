from datetime import datetime
from uuid import UUID

from hereabouts.core.schemas import Schema
from hereabouts.notifications.models import NotificationTarget, NotificationType


class NotificationResponse(Schema):
    id: UUID
    type: NotificationType
    target: NotificationTarget
    ref_id: UUID | None
    title: str
    body: str
    sent_at: datetime | None
    read_at: datetime | None
    created_at: datetime


class UnreadCount(Schema):
    unread_count: int


class DuePushList(Schema):
    items: list[NotificationResponse]
