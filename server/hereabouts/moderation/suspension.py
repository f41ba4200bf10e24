from uuid import UUID

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from hereabouts.core.time import get_current_time
from hereabouts.draws.service import void_user_entries
from hereabouts.events.models import Event, EventStatus
from hereabouts.publishing.listing import relist_organizer_events, unlist_organizer_events
from hereabouts.users.service import lock_user


async def lock_unfinished_events(session: AsyncSession, organizer_id: UUID) -> None:
    """Includes submitted events, because an approval reads the organizer's state to list one."""
    await session.execute(
        select(Event.id)
        .where(
            Event.organizer_id == organizer_id,
            Event.status.in_([EventStatus.SUBMITTED, EventStatus.PUBLISHED]),
            Event.end_at > get_current_time(),
        )
        .order_by(Event.id)
        .with_for_update(key_share=True)
    )


async def suspend_user(session: AsyncSession, user_id: UUID) -> bool:
    """Return False if the user was already suspended."""
    await unlist_organizer_events(session, user_id)
    await void_user_entries(session, user_id)
    user = await lock_user(session, user_id)
    if user.suspended_at is not None:
        return False
    user.suspended_at = get_current_time()
    return True


async def reinstate_user(session: AsyncSession, user_id: UUID) -> bool:
    """Return False if the user was not suspended. Voided entries stay void: they are public."""
    await lock_unfinished_events(session, user_id)
    user = await lock_user(session, user_id)
    if user.suspended_at is None:
        return False
    user.suspended_at = None
    if user.is_active:
        await relist_organizer_events(session, user_id)
    return True
