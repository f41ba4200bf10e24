"""An organizer's access to their own events."""

from uuid import UUID

from sqlalchemy.ext.asyncio import AsyncSession

from hereabouts.core.errors import ForbiddenError
from hereabouts.events.errors import EventNotFoundError, NotEventOrganizerError
from hereabouts.events.models import Event
from hereabouts.events.service import lock_event
from hereabouts.users.models import User

OWN_EVENT_ERRORS = (ForbiddenError, NotEventOrganizerError, EventNotFoundError)


def check_ownership(event: Event, organizer: User) -> None:
    if event.organizer_id == organizer.id:
        return
    # A 403 would reveal that an unpublished event exists.
    raise NotEventOrganizerError if event.published_at else EventNotFoundError


async def get_own_event(session: AsyncSession, organizer: User, event_id: UUID) -> Event:
    event = await session.get(Event, event_id)
    if event is None:
        raise EventNotFoundError
    check_ownership(event, organizer)
    return event


async def lock_own_event(session: AsyncSession, organizer: User, event_id: UUID) -> Event:
    event = await lock_event(session, event_id)
    check_ownership(event, organizer)
    return event
