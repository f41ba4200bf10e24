"""An organizer's access to their own events."""

from uuid import UUID

from sqlalchemy import Double, Label, bindparam, case, func, select
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import InstrumentedAttribute

from hereabouts.core.errors import ForbiddenError
from hereabouts.events.errors import EventNotFoundError
from hereabouts.events.models import Event, EventCounters
from hereabouts.events.public_values import PUBLIC_END_AT
from hereabouts.events.service import lock_event
from hereabouts.users.models import User


class NotEventOrganizerError(ForbiddenError):
    code = "not_event_organizer"
    message = "Only the event's organizer can do that."


OWN_EVENT_ERRORS = (ForbiddenError, NotEventOrganizerError, EventNotFoundError)

# The SQL equivalent of events.service.has_ended. Statements that use it take `now`.
HAS_ENDED = Event.published_at.is_not(None) & (bindparam("now") >= PUBLIC_END_AT)
START_SECONDS = func.date_part(
    "epoch", func.coalesce(Event.start_at, Event.created_at), type_=Double
)
# Puts upcoming events soonest first and ended ones latest first.
START_ORDER = case((HAS_ENDED, -START_SECONDS), else_=START_SECONDS)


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


def build_counter_column(counter: InstrumentedAttribute[int]) -> Label[int]:
    """Unlike a join, a subquery is evaluated only for the rows that remain after LIMIT."""
    return select(counter).where(EventCounters.event_id == Event.id).label(counter.key)
