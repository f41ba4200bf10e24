from dataclasses import asdict

from sqlalchemy import delete, select
from sqlalchemy.ext.asyncio import AsyncSession

from hereabouts.draws.closing import close_due_event_draw
from hereabouts.draws.service import cancel_event_draw
from hereabouts.events.models import Event
from hereabouts.events.public_values import clear_approved_values, get_public_values
from hereabouts.events.service import lock_counters
from hereabouts.participations.models import WaitlistEntry
from hereabouts.participations.queries import select_joined_user_ids
from hereabouts.publishing import notices
from hereabouts.publishing.editing import assign_columns
from hereabouts.publishing.state_machine import EventAction, apply_transition, is_allowed


def is_cancellable(event: Event) -> bool:
    return is_allowed(event, EventAction.CANCEL)


async def cancel_event(session: AsyncSession, event: Event) -> None:
    """Cancel the locked `event`, notify its participants and waitlist, and refund its open draw."""
    # Counters come before the draw in the lock order.
    counters = await lock_counters(session, event.id)
    await close_due_event_draw(session, event)
    apply_transition(event, EventAction.CANCEL)
    # An edit that awaits approval will never get it.
    values = get_public_values(event)
    assign_columns(event, asdict(values))
    clear_approved_values(event)

    is_waiting = WaitlistEntry.event_id == event.id
    for user_ids in (
        select_joined_user_ids(event.id),
        select(WaitlistEntry.user_id).where(is_waiting),
    ):
        await notices.notify_users(
            session,
            user_ids,
            event,
            title=f"Cancelled: {event.title}",
            body=notices.format_start_and_venue(values),
        )

    counters.waitlist_count = 0
    await session.execute(delete(WaitlistEntry).where(is_waiting))
    await cancel_event_draw(session, event.id)
