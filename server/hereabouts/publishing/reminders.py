"""Adds the notice-list rows that match the reminders which the app shows by local trigger."""

from datetime import timedelta

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from hereabouts.core.time import get_current_time
from hereabouts.events.models import Event, EventCounters
from hereabouts.events.public_values import get_public_values
from hereabouts.notifications.models import NotificationTarget, NotificationType, PushStatus
from hereabouts.notifications.service import NotificationContent, create_notifications
from hereabouts.participations.models import Participation
from hereabouts.participations.queries import select_joined_user_ids
from hereabouts.publishing.notices import format_start_and_venue
from hereabouts.users.models import IS_ACTIVE_USER, User

# Covers an outage of the worker. A reminder any later than this would misstate the time left.
MAX_DELAY = timedelta(minutes=30)


async def create_due_reminders(session: AsyncSession, lead_time: timedelta) -> None:
    """Remind of the events whose approved start is `lead_time` away."""
    latest_start = get_current_time() + lead_time
    window = (latest_start - MAX_DELAY, latest_start)
    is_due = (Event.is_listed & Event.start_at.between(*window)) | (
        Event.approved_start_at.between(*window)
    )
    events = await session.scalars(
        select(Event)
        .join(EventCounters)
        .join(User)
        .where(is_due, EventCounters.join_count > 0, IS_ACTIVE_USER)
    )
    hour_count = lead_time // timedelta(hours=1)
    for event in events.all():
        values = get_public_values(event)
        reminder_time = values.start_at - lead_time
        content = NotificationContent(
            type=NotificationType.REMINDER,
            target=NotificationTarget.EVENT_DETAIL,
            ref_id=event.id,
            title=f"In {hour_count} hours: {values.title}",
            body=format_start_and_venue(values),
            # Includes the time, so that a rescheduled event reminds again.
            deduplication_key=f"reminder:{event.id}:{hour_count}:{reminder_time.isoformat()}",
        )
        user_ids = select_joined_user_ids(event.id).where(Participation.joined_at <= reminder_time)
        await create_notifications(session, user_ids, content, PushStatus.NONE)
