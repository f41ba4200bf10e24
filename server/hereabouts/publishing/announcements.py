from sqlalchemy import func, select
from sqlalchemy.ext.asyncio import AsyncSession

from hereabouts.core.time import get_local_midnight
from hereabouts.events.models import Announcement, Event
from hereabouts.events.public_values import get_public_values
from hereabouts.events.service import lock_counters
from hereabouts.notifications.models import NotificationTarget, NotificationType
from hereabouts.notifications.service import NotificationContent, create_notifications
from hereabouts.participations.queries import select_joined_user_ids
from hereabouts.publishing.errors import AnnouncementLimitError
from hereabouts.publishing.state_machine import EventAction, check_action

MAX_ANNOUNCEMENTS_PER_DAY = 3


async def send_announcement(session: AsyncSession, event: Event, text: str) -> Announcement:
    """Send `text` to the users who are joined to the locked `event`. The day is the venue's."""
    check_action(event, EventAction.ANNOUNCE)
    values = get_public_values(event)
    sent_today = await session.execute(
        select(func.count()).where(
            Announcement.event_id == event.id,
            Announcement.created_at >= get_local_midnight(values.time_zone),
        )
    )
    if sent_today.scalar_one() >= MAX_ANNOUNCEMENTS_PER_DAY:
        raise AnnouncementLimitError(
            f"You can send {MAX_ANNOUNCEMENTS_PER_DAY} announcements a day for an event. "
            "Try again tomorrow."
        )

    counters = await lock_counters(session, event.id)
    announcement = Announcement(event_id=event.id, text=text, recipient_count=counters.join_count)
    session.add(announcement)
    content = NotificationContent(
        type=NotificationType.ANNOUNCEMENT,
        target=NotificationTarget.EVENT_DETAIL,
        ref_id=event.id,
        title=values.title,
        body=text,
    )
    await create_notifications(session, select_joined_user_ids(event.id), content)
    return announcement
