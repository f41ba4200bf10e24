from fastapi import APIRouter

from hereabouts.auth.dependencies import CurrentUser
from hereabouts.core.dependencies import DatabaseSession
from hereabouts.core.errors import declare_errors
from hereabouts.core.path import PathId
from hereabouts.events import errors as event_errors
from hereabouts.participations import service
from hereabouts.participations.errors import EventFullError, EventNotFullError
from hereabouts.participations.schemas import ParticipationState

router = APIRouter(tags=["Participation"])

JOIN_ERRORS = (
    event_errors.OwnEventError,
    event_errors.EventNotFoundError,
    event_errors.EventCancelledError,
    event_errors.EventEndedError,
    event_errors.EventNotOpenError,
)


@router.post("/events/{id}/join", responses=declare_errors(*JOIN_ERRORS, EventFullError))
async def join_event(
    event_id: PathId, session: DatabaseSession, user: CurrentUser
) -> ParticipationState:
    state = await service.join_event(session, user, event_id)
    await session.commit()
    return state


@router.delete(
    "/events/{id}/join",
    responses=declare_errors(event_errors.EventNotFoundError, event_errors.EventEndedError),
)
async def leave_event(
    event_id: PathId, session: DatabaseSession, user: CurrentUser
) -> ParticipationState:
    state = await service.leave_event(session, user, event_id)
    await session.commit()
    return state


@router.post("/events/{id}/waitlist", responses=declare_errors(*JOIN_ERRORS, EventNotFullError))
async def join_waitlist(
    event_id: PathId, session: DatabaseSession, user: CurrentUser
) -> ParticipationState:
    state = await service.join_waitlist(session, user, event_id)
    await session.commit()
    return state


@router.delete("/events/{id}/waitlist", responses=declare_errors(event_errors.EventNotFoundError))
async def leave_waitlist(
    event_id: PathId, session: DatabaseSession, user: CurrentUser
) -> ParticipationState:
    state = await service.leave_waitlist(session, user, event_id)
    await session.commit()
    return state
