from typing import Annotated

from fastapi import APIRouter, Depends
from sqlalchemy.ext.asyncio import AsyncSession

from hereabouts.auth.dependencies import OrganizerUser
from hereabouts.core.dependencies import DatabaseSession
from hereabouts.core.errors import ForbiddenError, RateLimitedError, declare_errors
from hereabouts.core.pagination import Page, PageQuery
from hereabouts.core.path import PathId
from hereabouts.events.models import Event
from hereabouts.events.ownership import OWN_EVENT_ERRORS, get_own_event, lock_own_event
from hereabouts.publishing import announcements, cancellation, duplication, editing, submission
from hereabouts.publishing.errors import (
    AnnouncementLimitError,
    EventIdTakenError,
    VersionConflictError,
)
from hereabouts.publishing.managed_events import list_managed_events, load_managed_event
from hereabouts.publishing.schemas import (
    AnnouncementCreate,
    EventCreate,
    EventUpdate,
    ManagedEvent,
    ManagedEventSummary,
    SentAnnouncement,
)
from hereabouts.publishing.state_machine import TRANSITION_ERRORS

ACTION_ERRORS = (*OWN_EVENT_ERRORS, *TRANSITION_ERRORS)

router = APIRouter(tags=["Publishing"])


async def lock_path_event(
    event_id: PathId, session: DatabaseSession, organizer: OrganizerUser
) -> Event:
    return await lock_own_event(session, organizer, event_id)


LockedEvent = Annotated[Event, Depends(lock_path_event)]


async def commit_event(session: AsyncSession, event: Event) -> ManagedEvent:
    managed_event = await load_managed_event(session, event)
    await session.commit()
    return managed_event


@router.get("/me/events", responses=declare_errors(ForbiddenError))
async def list_own_events(
    session: DatabaseSession, organizer: OrganizerUser, page: PageQuery
) -> Page[ManagedEventSummary]:
    """List the organizer's events, ordered by `group`."""
    return await list_managed_events(session, organizer.id, page)


@router.get("/me/events/{id}", responses=declare_errors(*OWN_EVENT_ERRORS))
async def get_managed_event(
    event_id: PathId, session: DatabaseSession, organizer: OrganizerUser
) -> ManagedEvent:
    event = await get_own_event(session, organizer, event_id)
    return await load_managed_event(session, event)


@router.post(
    "/events",
    status_code=201,
    responses=declare_errors(ForbiddenError, EventIdTakenError),
)
async def create_event(
    body: EventCreate, session: DatabaseSession, organizer: OrganizerUser
) -> ManagedEvent:
    """Create a draft. Repeating the request with the same `id` returns the stored event."""
    return await commit_event(session, await editing.create_draft(session, organizer, body))


@router.patch("/events/{id}", responses=declare_errors(*ACTION_ERRORS, VersionConflictError))
async def update_event(
    event: LockedEvent, body: EventUpdate, session: DatabaseSession
) -> ManagedEvent:
    """Edit an event. A new title, time or venue returns a published event to review."""
    await editing.update_event(session, event, body)
    return await commit_event(session, event)


@router.delete("/events/{id}", status_code=204, responses=declare_errors(*ACTION_ERRORS))
async def delete_event(event: LockedEvent, session: DatabaseSession) -> None:
    """Delete an event that was never published."""
    await editing.delete_event(session, event)
    await session.commit()


@router.post("/events/{id}/submit", responses=declare_errors(*ACTION_ERRORS))
async def submit_event(event: LockedEvent, session: DatabaseSession) -> ManagedEvent:
    submission.submit_event(event)
    return await commit_event(session, event)


@router.post("/events/{id}/withdraw", responses=declare_errors(*ACTION_ERRORS))
async def withdraw_event(event: LockedEvent, session: DatabaseSession) -> ManagedEvent:
    submission.withdraw_event(event)
    return await commit_event(session, event)


@router.post("/events/{id}/cancel", responses=declare_errors(*ACTION_ERRORS))
async def cancel_event(event: LockedEvent, session: DatabaseSession) -> ManagedEvent:
    await cancellation.cancel_event(session, event)
    return await commit_event(session, event)


@router.post(
    "/events/{id}/duplicate",
    status_code=201,
    responses=declare_errors(*OWN_EVENT_ERRORS),
)
async def duplicate_event(event: LockedEvent, session: DatabaseSession) -> ManagedEvent:
    """Copy an event to a draft at the same wall-clock time in the next future week."""
    return await commit_event(session, await duplication.duplicate_event(session, event))


@router.post(
    "/events/{id}/announcements",
    status_code=201,
    responses=declare_errors(*ACTION_ERRORS, AnnouncementLimitError, RateLimitedError),
)
async def create_announcement(
    event: LockedEvent, body: AnnouncementCreate, session: DatabaseSession
) -> SentAnnouncement:
    announcement = await announcements.send_announcement(session, event, body.text)
    await session.commit()
    return SentAnnouncement.model_validate(announcement)
