"""Tells followers about an event's first publication, within their daily push cap."""

from dataclasses import replace
from uuid import UUID

from sqlalchemy import Select, func, select, update
from sqlalchemy.ext.asyncio import AsyncSession

from hereabouts.core.time import build_local_time, get_local_date
from hereabouts.events.models import Event, EventStatus
from hereabouts.events.public_values import get_public_values
from hereabouts.events.service import has_ended
from hereabouts.follows.models import Follow
from hereabouts.notifications.models import (
    Notification,
    NotificationTarget,
    NotificationType,
    PushStatus,
)
from hereabouts.notifications.service import NotificationContent, create_notifications
from hereabouts.publishing.notices import format_start_and_venue
from hereabouts.users.models import User

MAX_PUSHES_PER_DAY = 3
DIGEST_HOUR = 9
FAN_OUT_LOCK_KEY = 1001


def select_followers(organizer_id: UUID) -> Select[UUID]:
    return (
        select(User.id)
        .join(Follow, Follow.follower_id == User.id)
        .where(Follow.organizer_id == organizer_id)
    )


async def notify_followers_in_zone(
    session: AsyncSession, organizer_id: UUID, time_zone: str, content: NotificationContent
) -> None:
    today = get_local_date(time_zone)
    followers = select_followers(organizer_id).where(User.time_zone == time_zone)
    notified_today_count = (
        select(func.count())
        .where(
            Notification.user_id == User.id,
            Notification.created_at >= build_local_time(today, time_zone),
            Notification.type == NotificationType.NEW_EVENT,
            Notification.target == NotificationTarget.EVENT_DETAIL,
        )
        .scalar_subquery()
    )
    digest_due_at = build_local_time(today, time_zone, day_offset=1, hour=DIGEST_HOUR)
    await create_notifications(
        session,
        followers.where(notified_today_count >= MAX_PUSHES_PER_DAY),
        replace(content, digest_due_at=digest_due_at),
        PushStatus.DEFERRED,
    )
    # The deduplication key skips the followers who were just deferred.
    await create_notifications(session, followers, content)


async def notify_followers(session: AsyncSession, event: Event) -> None:
    organizer = await session.get_one(User, event.organizer_id)
    if event.status == EventStatus.CANCELLED or has_ended(event) or not organizer.is_active:
        return
    values = get_public_values(event)
    content = NotificationContent(
        type=NotificationType.NEW_EVENT,
        target=NotificationTarget.EVENT_DETAIL,
        ref_id=event.id,
        title=f"New from {organizer.display_name}",
        body=f"{values.title} · {format_start_and_venue(values)}",
        deduplication_key=f"new_event:{event.id}",
    )
    time_zones = select_followers(organizer.id).with_only_columns(User.time_zone).distinct()
    for time_zone in (await session.scalars(time_zones)).all():
        await notify_followers_in_zone(session, organizer.id, time_zone, content)


async def fan_out_next_event(session: AsyncSession) -> bool:
    """Fan out the earliest pending event. Return False if there is none for this worker."""
    # Two concurrent fan-outs could both take a follower's last push of the day. An advisory lock
    # serializes them without a lock on the event, which would block joins for the duration.
    if not await session.scalar(select(func.pg_try_advisory_xact_lock(FAN_OUT_LOCK_KEY))):
        return False
    event = await session.scalar(
        select(Event).where(Event.is_fan_out_pending).order_by(Event.published_at).limit(1)
    )
    if event is None:
        return False
    await notify_followers(session, event)
    await session.execute(
        update(Event).where(Event.id == event.id).values(is_fan_out_pending=False)
    )
    return True
