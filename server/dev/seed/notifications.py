"""The notices that the seeded history would have sent to the test accounts."""

from datetime import datetime, timedelta
from typing import NamedTuple
from uuid import UUID

from dev.seed.catalog import EventSpec, OrganizerSpec
from dev.seed.context import SeedContext
from hereabouts.draws.models import Draw, DrawStatus
from hereabouts.events.models import Event, EventStatus
from hereabouts.events.public_values import get_public_values
from hereabouts.notifications.models import Notification, PushStatus
from hereabouts.notifications.models import NotificationTarget as Target
from hereabouts.notifications.models import NotificationType as Type
from hereabouts.publishing.notices import format_start_and_venue

UNREAD_PERIOD = timedelta(days=1)


class Notice(NamedTuple):
    user_id: UUID
    type: Type
    target: Target
    ref_id: UUID


def add_notice(
    context: SeedContext, notice: Notice, title: str, body: str, created_at: datetime
) -> None:
    is_read = context.now - created_at > UNREAD_PERIOD
    context.add_rows(
        Notification(
            **notice._asdict(),
            title=title,
            body=body,
            push_status=PushStatus.NONE,
            read_at=created_at if is_read else None,
            created_at=created_at,
        )
    )


def add_event_notices(
    context: SeedContext, organizer_spec: OrganizerSpec, spec: EventSpec, event: Event
) -> None:
    organizer_notice = Notice(event.organizer_id, Type.EVENT_STATUS, Target.EVENT_MANAGE, event.id)
    if event.status == EventStatus.REJECTED:
        title = f"Needs changes: {event.title}"
        add_notice(context, organizer_notice, title, event.reject_reason, event.submitted_at)
    elif event.is_listed:
        title = "Your event is published"
        add_notice(context, organizer_notice, title, event.title, event.published_at)

    notice = Notice(context.participant.id, Type.EVENT_STATUS, Target.EVENT_DETAIL, event.id)
    if organizer_spec.is_followed_by_participant and event.is_listed and spec.draw:
        title = f"New from {organizer_spec.name}"
        notice = notice._replace(type=Type.NEW_EVENT)
        add_notice(context, notice, title, event.title, event.published_at)
    if "joined" not in spec.participant:
        return
    if event.status == EventStatus.CANCELLED:
        body = format_start_and_venue(get_public_values(event))
        add_notice(context, notice, f"Cancelled: {event.title}", body, event.cancelled_at)
    for text in spec.announcements:
        notice = notice._replace(type=Type.ANNOUNCEMENT)
        add_notice(context, notice, event.title, text, context.now - timedelta(hours=3))


def add_draw_notice(context: SeedContext, draw: Draw) -> None:
    """Tell the participant the result of a resolved `draw` that they entered."""
    if draw.status == DrawStatus.CANCELLED:
        title = "Your coins are back"
        body = f"The draw for “{draw.prize}” is off because the event was cancelled."
    elif draw.winner_user_id == context.participant.id:
        title, body = "You won!", f"“{draw.prize}” is yours. Open it to see your code."
    else:
        title, body = "Not this time", f"Entry {draw.winning_number} won “{draw.prize}”."
    notice = Notice(context.participant.id, Type.DRAW_RESULT, Target.MY_ENTRIES, draw.event_id)
    add_notice(context, notice, title, body, draw.resolved_at)
