"""The push channel. A row goes from `pending` to `sent` here, and to `delivered` by the app."""

from collections import defaultdict
from collections.abc import Iterable
from datetime import timedelta
from uuid import UUID

from sqlalchemy import ColumnElement, Uuid, and_, any_, case, func, literal, select, true, update
from sqlalchemy.dialects.postgresql import ARRAY
from sqlalchemy.ext.asyncio import AsyncSession

from hereabouts.core.time import get_current_time
from hereabouts.notifications.models import Notification, NotificationType, PushStatus
from hereabouts.notifications.schemas import NotificationResponse
from hereabouts.users.models import User

DISPATCH_BATCH_SIZE = 5000
# A phone that returns after a week gets the notice list, not a week of banners.
PUSH_TIME_TO_LIVE = timedelta(hours=24)

IS_PUSH_ENABLED = and_(
    User.push_token.is_not(None),
    case(
        (Notification.type == NotificationType.NEW_EVENT, User.notify_new_events),
        (Notification.type == NotificationType.DRAW_RESULT, User.notify_draws),
        (Notification.type == NotificationType.REMINDER, User.notify_reminders),
        else_=true(),
    ),
)


def build_has_push_status(status: PushStatus) -> ColumnElement[bool]:
    # A generic plan uses a partial index only when the status is a literal in the SQL.
    return Notification.push_status == literal(status.value, literal_execute=True)


async def dispatch_push_batch(session: AsyncSession) -> int:
    """Apply the recipients' toggles to the oldest pending rows, and return the row count."""
    batch = (
        select(Notification.id)
        .where(build_has_push_status(PushStatus.PENDING))
        .order_by(Notification.created_at)
        .limit(DISPATCH_BATCH_SIZE)
        .with_for_update(key_share=True, skip_locked=True)
        .cte("batch")
    )
    dispatched = (
        update(Notification)
        .where(Notification.id == batch.c.id, Notification.user_id == User.id)
        .values(
            push_status=case((IS_PUSH_ENABLED, PushStatus.SENT), else_=PushStatus.NONE),
            sent_at=case((IS_PUSH_ENABLED, get_current_time())),
        )
        .returning(Notification.id)
        .cte("dispatched")
    )
    result = await session.execute(select(func.count()).select_from(dispatched))
    return result.scalar_one()


async def expire_pushes(session: AsyncSession) -> None:
    expired_ids = (
        select(Notification.id)
        .where(
            build_has_push_status(PushStatus.SENT),
            Notification.sent_at < get_current_time() - PUSH_TIME_TO_LIVE,
        )
        .with_for_update(key_share=True, skip_locked=True)
    )
    await session.execute(
        update(Notification)
        .where(Notification.id.in_(expired_ids))
        .values(push_status=PushStatus.NONE)
    )


async def list_due_pushes(
    session: AsyncSession, user_ids: Iterable[UUID]
) -> dict[UUID, list[NotificationResponse]]:
    """Return each user's sent, unacknowledged and unread notifications, oldest first."""
    notifications = await session.scalars(
        select(Notification)
        .where(
            Notification.user_id == any_(literal(list(user_ids), ARRAY(Uuid))),
            build_has_push_status(PushStatus.SENT),
            Notification.read_at.is_(None),
        )
        .order_by(Notification.created_at)
    )
    pushes_by_user_id = defaultdict(list)
    for notification in notifications:
        pushes_by_user_id[notification.user_id].append(
            NotificationResponse.model_validate(notification)
        )
    return dict(pushes_by_user_id)


async def acknowledge_push(session: AsyncSession, user_id: UUID, notification_id: UUID) -> None:
    await session.execute(
        update(Notification)
        .where(
            Notification.id == notification_id,
            Notification.user_id == user_id,
            build_has_push_status(PushStatus.SENT),
        )
        .values(push_status=PushStatus.DELIVERED)
    )
