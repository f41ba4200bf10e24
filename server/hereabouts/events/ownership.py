"""An organizer's access to their own events."""

from datetime import datetime
from uuid import UUID

from sqlalchemy import ColumnElement, Double, case, cast, extract, func
from sqlalchemy.ext.asyncio import AsyncSession

from hereabouts.core.errors import ForbiddenError
from hereabouts.events.errors import EventNotFoundError
from hereabouts.events.models import Event
from hereabouts.events.public_values import PUBLIC_END_AT
from hereabouts.events.service import lock_event
from hereabouts.users.models import User


class NotEventOrganizerError(ForbiddenError):
    code = "not_event_organizer"
    message = "Only the event's organizer can do that."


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


def build_ended_condition(now: datetime) -> ColumnElement[bool]:
    """Build the SQL equivalent of `events.service.has_ended`."""
    return Event.published_at.is_not(None) & (now >= PUBLIC_END_AT)


def build_start_order(now: datetime) -> ColumnElement[float]:
    """Build a sort key that puts upcoming events soonest first and ended ones latest first."""
    start_seconds = cast(extract("epoch", func.coalesce(Event.start_at, Event.created_at)), Double)
    return case((build_ended_condition(now), -start_seconds), else_=start_seconds)
