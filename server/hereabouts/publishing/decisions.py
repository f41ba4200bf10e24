"""The effects of a moderator's decision. The caller locks the event and checks its version."""

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from hereabouts.core.time import get_current_time
from hereabouts.draws.closing import close_due_event_draw
from hereabouts.events.models import Event
from hereabouts.events.public_values import (
    ReviewedValues,
    clear_approved_values,
    get_latest_values,
    get_public_values,
)
from hereabouts.favorites.models import Favorite
from hereabouts.notifications.mail import MailTemplate, queue_mail
from hereabouts.participations.queries import select_joined_user_ids
from hereabouts.publishing import notices
from hereabouts.publishing.state_machine import EventAction, apply_transition
from hereabouts.users.models import Block, User


def describe_change(old: ReviewedValues, new: ReviewedValues) -> str | None:
    """Name what changed for someone who plans to attend, or None if only the title did."""
    is_time_changed = (old.start_at, old.end_at) != (new.start_at, new.end_at)
    is_venue_changed = any(
        getattr(old, name) != getattr(new, name) for name in ("venue_name", "address", "lat", "lng")
    )
    if is_time_changed:
        return "New time and venue" if is_venue_changed else "New time"
    return "New venue" if is_venue_changed else None


async def notify_change(session: AsyncSession, event: Event, old_values: ReviewedValues) -> None:
    new_values = get_latest_values(event)
    change = describe_change(old_values, new_values)
    if change is None:
        return
    blocker_ids = select(Block.blocker_id).where(Block.blocked_id == event.organizer_id)
    saving_user_ids = select(Favorite.user_id).where(
        Favorite.event_id == event.id,
        Favorite.user_id != event.organizer_id,
        Favorite.user_id.not_in(blocker_ids),
    )
    user_ids = select_joined_user_ids(event.id).union(saving_user_ids).subquery()
    await notices.notify_users(
        session,
        select(user_ids.c.user_id),
        event,
        title=f"{change}: {event.title}",
        body=notices.format_schedule_and_venue(new_values),
    )


async def approve_event(session: AsyncSession, event: Event) -> None:
    organizer = await session.get_one(User, event.organizer_id, populate_existing=True)
    old_values = get_public_values(event)
    await close_due_event_draw(session, event)
    apply_transition(event, EventAction.APPROVE)
    clear_approved_values(event)
    event.is_listed = organizer.is_active

    if event.published_at is None:
        event.published_at = get_current_time()
        event.is_fan_out_pending = True
        title = "Your event is published"
    else:
        await notify_change(session, event, old_values)
        title = "Your changes are published"

    await notices.notify_organizer(session, event, title, f"{event.title} is now on Discover.")
    await queue_mail(session, organizer, MailTemplate.EVENT_APPROVED, {"event_title": event.title})


async def reject_event(session: AsyncSession, event: Event, reason: str) -> None:
    organizer = await session.get_one(User, event.organizer_id)
    apply_transition(event, EventAction.REJECT)
    event.reject_reason = reason

    await notices.notify_organizer(session, event, f"Needs changes: {event.title}", reason)
    await queue_mail(
        session,
        organizer,
        MailTemplate.EVENT_REJECTED,
        {"event_title": event.title, "reason": reason},
    )
