from collections.abc import Iterable
from dataclasses import asdict, dataclass
from datetime import datetime
from uuid import UUID

from sqlalchemy import Select, Uuid, any_, bindparam, func, literal, select, update
from sqlalchemy.dialects.postgresql import ARRAY, insert
from sqlalchemy.ext.asyncio import AsyncSession

from hereabouts.core.pagination import Page, PagedQuery, PageRequest
from hereabouts.core.time import get_current_time
from hereabouts.notifications.models import (
    Notification,
    NotificationTarget,
    NotificationType,
    PushStatus,
)
from hereabouts.notifications.schemas import NotificationResponse
from hereabouts.users.models import User

NOTIFICATIONS_QUERY = PagedQuery(
    select(Notification).where(Notification.user_id == bindparam("user_id")),
    sort_key=(Notification.created_at, Notification.id),
    descending=True,
)


@dataclass(frozen=True, kw_only=True)
class NotificationContent:
    type: NotificationType
    target: NotificationTarget
    title: str
    body: str
    ref_id: UUID | None = None
    deduplication_key: str | None = None
    digest_due_at: datetime | None = None


async def create_notifications(
    session: AsyncSession,
    user_ids: Iterable[UUID] | Select[UUID],
    content: NotificationContent,
    push_status: PushStatus = PushStatus.PENDING,
) -> None:
    """Add `content` to the notice list of each user, in one statement.

    Skips users who requested deletion, and users who already have `content.deduplication_key`.
    """
    is_recipient = (
        User.id.in_(user_ids)
        if isinstance(user_ids, Select)
        else User.id == any_(literal(list(user_ids), ARRAY(Uuid)))
    )
    values = asdict(content) | {"push_status": push_status, "created_at": get_current_time()}
    columns = Notification.__table__.columns
    rows = select(
        func.gen_random_uuid(),
        User.id,
        *(literal(value, columns[name].type) for name, value in values.items()),
    ).where(is_recipient, User.deletion_requested_at.is_(None))
    await session.execute(
        insert(Notification)
        .from_select(["id", "user_id", *values], rows)
        .on_conflict_do_nothing(index_elements=["user_id", "deduplication_key"])
    )


async def list_notifications(
    session: AsyncSession, user_id: UUID, page: PageRequest
) -> Page[NotificationResponse]:
    row_page = await NOTIFICATIONS_QUERY.fetch_page(session, page, user_id=user_id)
    items = [NotificationResponse.model_validate(row.Notification) for row in row_page.rows]
    return Page(items=items, next_cursor=row_page.next_cursor)


async def count_unread_notifications(session: AsyncSession, user_id: UUID) -> int:
    result = await session.execute(
        select(func.count()).where(Notification.user_id == user_id, Notification.read_at.is_(None))
    )
    return result.scalar_one()


async def mark_notifications_read(
    session: AsyncSession, user_id: UUID, notification_id: UUID | None = None
) -> None:
    """Mark one notification as read, or all of the user's when `notification_id` is None."""
    statement = (
        update(Notification)
        .where(Notification.user_id == user_id, Notification.read_at.is_(None))
        .values(read_at=get_current_time())
    )
    if notification_id is not None:
        statement = statement.where(Notification.id == notification_id)
    await session.execute(statement)
