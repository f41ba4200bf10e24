from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from hereabouts.core.errors import NotFoundError
from hereabouts.core.time import get_current_time
from hereabouts.events.errors import EventNotFoundError
from hereabouts.events.models import Event, EventStatus
from hereabouts.events.service import get_visible_event
from hereabouts.users.models import User, UserRole

MAX_LISTED_EVENTS = 10


async def get_shareable_event(session: AsyncSession, event_id: UUID, viewer: User | None) -> Event:
    event = await get_visible_event(session, event_id, viewer)
    # A first draft can lack the time and venue that a page or a calendar entry needs.
    if event.status == EventStatus.DRAFT and event.published_at is None:
        raise EventNotFoundError
    return event


async def get_public_organizer(session: AsyncSession, organizer_id: UUID) -> User:
    user = await session.get(User, organizer_id)
    if user is None or user.role != UserRole.ORGANIZER or not user.is_active:
        raise NotFoundError
    return user


async def list_upcoming_events(session: AsyncSession, organizer_id: UUID) -> Sequence[Event]:
    events = await session.scalars(
        select(Event)
        .where(Event.organizer_id == organizer_id, Event.is_listed)
        .where(Event.end_at > get_current_time())
        .order_by(Event.start_at, Event.id)
        .limit(MAX_LISTED_EVENTS)
    )
    return events.all()
