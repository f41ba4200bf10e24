"""The notifications that a change of an event's status writes, and the parts of their text."""

from datetime import datetime
from uuid import UUID

from sqlalchemy import Select
from sqlalchemy.ext.asyncio import AsyncSession

from hereabouts.core.time import convert_to_zone
from hereabouts.core.time_formatting import format_clock, format_short_date
from hereabouts.events.models import Event
from hereabouts.events.public_values import ReviewedValues
from hereabouts.notifications.models import NotificationTarget, NotificationType
from hereabouts.notifications.service import NotificationContent, create_notifications


def format_venue_time(instant: datetime, time_zone: str) -> str:
    """Format as "Fri, Jun 11, 9:00 PM"."""
    time = convert_to_zone(instant, time_zone)
    return f"{format_short_date(time)}, {format_clock(time)}"


def format_start_and_venue(values: ReviewedValues) -> str:
    return f"{format_venue_time(values.start_at, values.time_zone)} · {values.venue_name}"


def format_schedule_and_venue(values: ReviewedValues) -> str:
    start = format_venue_time(values.start_at, values.time_zone)
    end = format_venue_time(values.end_at, values.time_zone)
    return f"Now starts {start} and ends {end} · {values.venue_name}"


async def notify_organizer(session: AsyncSession, event: Event, title: str, body: str) -> None:
    content = NotificationContent(
        type=NotificationType.EVENT_STATUS,
        target=NotificationTarget.EVENT_MANAGE,
        ref_id=event.id,
        title=title,
        body=body,
    )
    await create_notifications(session, [event.organizer_id], content)


async def notify_users(
    session: AsyncSession,
    user_ids: Select[UUID],
    event: Event,
    title: str,
    body: str,
) -> None:
    content = NotificationContent(
        type=NotificationType.EVENT_STATUS,
        target=NotificationTarget.EVENT_DETAIL,
        ref_id=event.id,
        title=title,
        body=body,
    )
    await create_notifications(session, user_ids, content)
