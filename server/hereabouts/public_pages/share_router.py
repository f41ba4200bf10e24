"""The pages behind shared links. Their ids are strings so that a truncated link gets a page."""

from uuid import UUID

from fastapi import APIRouter, Request
from fastapi.responses import HTMLResponse

from hereabouts.auth.dependencies import OptionalUser
from hereabouts.core.dependencies import DatabaseSession
from hereabouts.core.errors import NotFoundError
from hereabouts.events.models import EventCounters
from hereabouts.participations.seats import is_full
from hereabouts.public_pages import service
from hereabouts.public_pages.rendering import render_page
from hereabouts.public_pages.structured_data import build_structured_data
from hereabouts.public_pages.views import build_event_view, build_organizer_view
from hereabouts.users.models import User

router = APIRouter(include_in_schema=False)


def parse_id(text: str) -> UUID:
    try:
        return UUID(text)
    except ValueError as error:
        raise NotFoundError from error


@router.get("/e/{event_id}")
async def show_event_page(
    event_id: str, request: Request, session: DatabaseSession, viewer: OptionalUser
) -> HTMLResponse:
    try:
        event = await service.get_shareable_event(session, parse_id(event_id), viewer)
    except NotFoundError:
        return render_page(request, "not_found.html", status_code=404, subject="event")

    counters = await session.get_one(EventCounters, event.id)
    event_view = build_event_view(event)
    organizer_view = build_organizer_view(await session.get_one(User, event.organizer_id))
    return render_page(
        request,
        "event.html",
        event=event_view,
        organizer=organizer_view,
        is_listed=event.is_listed,
        join_count=counters.join_count,
        is_full=is_full(event, counters),
        structured_data=build_structured_data(event_view, organizer_view),
    )


@router.get("/o/{organizer_id}")
async def show_organizer_page(
    organizer_id: str, request: Request, session: DatabaseSession
) -> HTMLResponse:
    try:
        organizer = await service.get_public_organizer(session, parse_id(organizer_id))
    except NotFoundError:
        return render_page(request, "not_found.html", status_code=404, subject="organizer")

    events = await service.list_upcoming_events(session, organizer.id)
    return render_page(
        request,
        "organizer.html",
        organizer=build_organizer_view(organizer),
        events=[build_event_view(event) for event in events],
    )
