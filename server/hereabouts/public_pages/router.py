from fastapi import APIRouter, Response

from hereabouts.auth.dependencies import OptionalUser
from hereabouts.core.dependencies import DatabaseSession
from hereabouts.core.errors import declare_errors
from hereabouts.core.path import PathId
from hereabouts.events.errors import EventNotFoundError
from hereabouts.public_pages import app_links_router, information_router, service, share_router
from hereabouts.public_pages.calendar_file import build_calendar_file

CALENDAR_MEDIA_TYPE = "text/calendar"

router = APIRouter(tags=["Public pages"])
router.include_router(app_links_router.router)
router.include_router(information_router.router)
router.include_router(share_router.router)


@router.get(
    "/events/{id}/calendar.ics",
    response_class=Response,
    responses={200: {"content": {CALENDAR_MEDIA_TYPE: {}}}} | declare_errors(EventNotFoundError),
)
async def get_calendar_file(
    event_id: PathId, session: DatabaseSession, viewer: OptionalUser
) -> Response:
    event = await service.get_shareable_event(session, event_id, viewer)
    return Response(
        build_calendar_file(event),
        media_type=CALENDAR_MEDIA_TYPE,
        headers={"Content-Disposition": 'inline; filename="event.ics"'},
    )
