from uuid import UUID

from sqlalchemy import bindparam, select, update
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import InstrumentedAttribute

from hereabouts.core.public_url import get_public_base_url
from hereabouts.core.time import get_current_time
from hereabouts.events.errors import EventNotFoundError
from hereabouts.events.models import Event, EventCounters, EventStatus
from hereabouts.events.public_values import get_public_values
from hereabouts.users.models import User, UserRole

SELECT_EVENT = (
    select(Event)
    .join(User)
    .where(Event.id == bindparam("event_id"), User.deletion_requested_at.is_(None))
)
SELECT_EVENT_FOR_UPDATE = (
    select(Event)
    .where(Event.id == bindparam("event_id"))
    .with_for_update(key_share=True)
    .execution_options(populate_existing=True)
)
SELECT_COUNTERS_FOR_UPDATE = (
    select(EventCounters)
    .where(EventCounters.event_id == bindparam("event_id"))
    .with_for_update(key_share=True)
    .execution_options(populate_existing=True)
)


async def lock_event(session: AsyncSession, event_id: UUID) -> Event:
    """Lock and reload an event. Lock order: event, counters, draw, users by id, progress."""
    event = await session.scalar(SELECT_EVENT_FOR_UPDATE, {"event_id": event_id})
    if event is None:
        raise EventNotFoundError
    return event


async def lock_counters(session: AsyncSession, event_id: UUID) -> EventCounters:
    return (await session.scalars(SELECT_COUNTERS_FOR_UPDATE, {"event_id": event_id})).one()


def is_visible_to(event: Event, viewer: User | None) -> bool:
    if event.published_at is not None:
        return True
    if viewer is None:
        return False
    if viewer.role == UserRole.MODERATOR:
        return event.status != EventStatus.DRAFT
    return viewer.id == event.organizer_id


async def get_visible_event(session: AsyncSession, event_id: UUID, viewer: User | None) -> Event:
    """Load an event for `viewer`, or for a guest if None. A deleted organizer's is not found."""
    event = await session.scalar(SELECT_EVENT, {"event_id": event_id})
    if event is None or not is_visible_to(event, viewer):
        raise EventNotFoundError
    return event


def has_ended(event: Event) -> bool:
    """Tell whether a published event is over. An event that was never published is not."""
    return event.published_at is not None and get_public_values(event).end_at <= get_current_time()


def build_share_url(event_id: UUID) -> str:
    return f"{get_public_base_url()}/e/{event_id}"


async def add_to_counter(
    session: AsyncSession, event_id: UUID, counter: InstrumentedAttribute[int], amount: int
) -> int:
    """Add `amount` to a column of `EventCounters` and return its new value."""
    result = await session.scalars(
        update(EventCounters)
        .where(EventCounters.event_id == event_id)
        .values({counter: counter + amount})
        .returning(counter)
    )
    return result.one()


async def get_published_event(session: AsyncSession, event_id: UUID) -> Event:
    """Load an event that has been published, whatever its status is now."""
    return await get_visible_event(session, event_id, viewer=None)
