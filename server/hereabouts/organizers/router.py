from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Depends, Path, Query
from fastapi.responses import StreamingResponse

from hereabouts.auth.dependencies import OptionalUser, OrganizerUser
from hereabouts.core.dependencies import AppSessionFactory, DatabaseSession
from hereabouts.core.errors import ForbiddenError, declare_errors
from hereabouts.core.pagination import Page, PageQuery
from hereabouts.core.path import PathId
from hereabouts.core.schemas import Text
from hereabouts.events.models import Event
from hereabouts.events.ownership import OWN_EVENT_ERRORS, get_own_event
from hereabouts.follows.errors import OrganizerNotFoundError
from hereabouts.organizers import participants
from hereabouts.organizers.dashboard import load_dashboard
from hereabouts.organizers.participants_csv import stream_participants_csv
from hereabouts.organizers.profile import get_organizer_profile
from hereabouts.organizers.schemas import CheckInState, Dashboard, OrganizerProfile, Participant
from hereabouts.participations.errors import ParticipantNotFoundError
from hereabouts.users.models import User

PARTICIPANTS_PATH = "/organizers/{id}/events/{eventId}/participants"
CHECK_IN_PATH = PARTICIPANTS_PATH + "/{userId}/check-in"
CHECK_IN_ERRORS = declare_errors(*OWN_EVENT_ERRORS, ParticipantNotFoundError)

router = APIRouter(tags=["Organizers"])


async def get_path_organizer(organizer_id: PathId, user: OrganizerUser) -> User:
    if organizer_id != user.id:
        raise ForbiddenError("Only that organizer can see this.")
    return user


PathOrganizer = Annotated[User, Depends(get_path_organizer)]


async def get_path_event(
    event_id: Annotated[UUID, Path(alias="eventId")],
    session: DatabaseSession,
    organizer: PathOrganizer,
) -> Event:
    return await get_own_event(session, organizer, event_id)


PathEvent = Annotated[Event, Depends(get_path_event)]
UserId = Annotated[UUID, Path(alias="userId")]


@router.get("/organizers/{id}", responses=declare_errors(OrganizerNotFoundError))
async def get_organizer(
    organizer_id: PathId, session: DatabaseSession, viewer: OptionalUser
) -> OrganizerProfile:
    return await get_organizer_profile(session, organizer_id, viewer)


@router.get("/organizers/{id}/dashboard", responses=declare_errors(ForbiddenError))
async def get_dashboard(
    session: DatabaseSession, organizer: PathOrganizer, page: PageQuery
) -> Dashboard:
    """`cursor` and `limit` page through `events`, which lists those that were ever published."""
    return await load_dashboard(session, organizer, page)


@router.get(PARTICIPANTS_PATH, responses=declare_errors(*OWN_EVENT_ERRORS))
async def list_participants(
    session: DatabaseSession,
    event: PathEvent,
    page: PageQuery,
    search_text: Annotated[Text, Query(alias="q", max_length=100)] = "",
) -> Page[Participant]:
    return await participants.list_participants(session, event, search_text, page)


@router.get(
    PARTICIPANTS_PATH + ".csv",
    response_class=StreamingResponse,
    responses={
        200: {"content": {"text/csv": {"schema": {"type": "string"}}}},
        **declare_errors(*OWN_EVENT_ERRORS),
    },
)
async def export_participants(
    session_factory: AppSessionFactory,
    event: PathEvent,
    include_left: Annotated[bool, Query(alias="includeLeft")] = False,
) -> StreamingResponse:
    """Columns: displayName, joinedAt (venue time), status. UTF-8 with a byte order mark."""
    return StreamingResponse(
        stream_participants_csv(session_factory, event, include_left=include_left),
        media_type="text/csv",
        headers={
            "Content-Disposition": 'attachment; filename="participants.csv"',
            "Cache-Control": "no-store",
        },
    )


@router.post(CHECK_IN_PATH, responses=CHECK_IN_ERRORS)
async def check_in_participant(
    session: DatabaseSession, event: PathEvent, user_id: UserId
) -> CheckInState:
    state = await participants.update_check_in(session, event.id, user_id, is_checked_in=True)
    await session.commit()
    return state


@router.delete(CHECK_IN_PATH, responses=CHECK_IN_ERRORS)
async def undo_check_in(
    session: DatabaseSession, event: PathEvent, user_id: UserId
) -> CheckInState:
    state = await participants.update_check_in(session, event.id, user_id, is_checked_in=False)
    await session.commit()
    return state
