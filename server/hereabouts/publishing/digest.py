"""Sends one push for the new events that exceeded a follower's cap on the day before."""

from collections import defaultdict
from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import exists, select, update
from sqlalchemy.ext.asyncio import AsyncSession

from hereabouts.core.time import get_current_time
from hereabouts.events.models import Event, EventStatus
from hereabouts.events.public_values import PUBLIC_END_AT, PUBLIC_START_AT, PUBLIC_TITLE
from hereabouts.follows.models import Follow
from hereabouts.notifications.models import (
    Notification,
    NotificationTarget,
    NotificationType,
    PushStatus,
)
from hereabouts.notifications.service import NotificationContent, create_notifications
from hereabouts.users.models import IS_ACTIVE_USER, User

USER_BATCH_SIZE = 1000
MAX_NAMED_EVENTS = 3


def build_digest_content(titles: Sequence[str]) -> NotificationContent:
    noun = "event" if len(titles) == 1 else "events"
    body = " · ".join(titles[:MAX_NAMED_EVENTS])
    if len(titles) > MAX_NAMED_EVENTS:
        body += f" and {len(titles) - MAX_NAMED_EVENTS} more"
    return NotificationContent(
        type=NotificationType.NEW_EVENT,
        target=NotificationTarget.NOTIFICATIONS,
        title=f"{len(titles)} more {noun} from organizers you follow",
        body=body,
    )


async def send_digest_batch(session: AsyncSession) -> bool:
    """Send the due digests of up to `USER_BATCH_SIZE` users. Return False if none was due."""
    now = get_current_time()
    is_due = (Notification.push_status == PushStatus.DEFERRED) & (Notification.digest_due_at <= now)
    user_ids = select(Notification.user_id).where(is_due).distinct().limit(USER_BATCH_SIZE)
    # A concurrent run waits for these rows and then no longer finds them deferred.
    claimed = (
        update(Notification)
        .where(is_due, Notification.user_id.in_(user_ids))
        .values(push_status=PushStatus.NONE)
        .returning(Notification.user_id, Notification.ref_id)
        .cte()
    )
    is_still_followed = exists().where(
        Follow.follower_id == claimed.c.user_id, Follow.organizer_id == Event.organizer_id
    )
    is_attendable = (Event.status != EventStatus.CANCELLED) & (now < PUBLIC_END_AT) & IS_ACTIVE_USER
    result = await session.execute(
        select(claimed.c.user_id, PUBLIC_TITLE, is_still_followed & is_attendable)
        .select_from(claimed)
        .join(Event, Event.id == claimed.c.ref_id)
        .join(User, User.id == Event.organizer_id)
        .order_by(PUBLIC_START_AT, Event.id)
    )
    rows = result.all()

    titles_by_user_id: defaultdict[UUID, tuple[str, ...]] = defaultdict(tuple)
    for user_id, title, is_included in rows:
        if is_included:
            titles_by_user_id[user_id] += (title,)
    user_ids_by_titles = defaultdict(list)
    for user_id, titles in titles_by_user_id.items():
        user_ids_by_titles[titles].append(user_id)
    for titles, recipient_ids in user_ids_by_titles.items():
        await create_notifications(session, recipient_ids, build_digest_content(titles))
    return bool(rows)
