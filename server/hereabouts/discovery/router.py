from typing import Annotated

from fastapi import APIRouter, Query, Response

from hereabouts.auth.dependencies import CurrentUser, OptionalUser
from hereabouts.core.dependencies import DatabaseSession
from hereabouts.core.errors import declare_errors
from hereabouts.core.pagination import Page, PageQuery
from hereabouts.core.path import PathId
from hereabouts.discovery import engagement, feed, lists, pins, schemas
from hereabouts.discovery.categories import CATEGORIES
from hereabouts.discovery.detail import load_event_detail
from hereabouts.discovery.queries import FeedQuery, NearbyQuery, ViewportQuery
from hereabouts.events.errors import EventNotFoundError

router = APIRouter(tags=["Discovery"])

NOT_FOUND = declare_errors(EventNotFoundError)


@router.get("/categories")
async def list_categories() -> schemas.CategoryList:
    return schemas.CategoryList(items=CATEGORIES)


@router.get("/events")
async def list_events(
    query: Annotated[FeedQuery, Query()], session: DatabaseSession, viewer: OptionalUser
) -> Page[schemas.EventCard]:
    """Published events within `radius` that have not ended, by start time. `q` searches them."""
    return await feed.list_nearby_events(session, query, viewer)


@router.get("/events/suggestion")
async def get_feed_suggestion(
    query: Annotated[NearbyQuery, Query()], session: DatabaseSession, viewer: OptionalUser
) -> schemas.FeedSuggestion:
    """What to offer when `GET /events` with the same filters is empty."""
    return await feed.suggest_for_empty_feed(session, query, viewer)


@router.get("/events/pins", response_model=schemas.EventPinList)
async def list_event_pins(
    query: Annotated[ViewportQuery, Query()], session: DatabaseSession, viewer: OptionalUser
) -> Response:
    """The 500 events in the viewport that start first."""
    return Response(await pins.render_pins(session, query, viewer), media_type="application/json")


@router.get("/events/{id}", responses=NOT_FOUND)
async def get_event(
    event_id: PathId, session: DatabaseSession, viewer: OptionalUser
) -> schemas.EventDetail:
    return await load_event_detail(session, event_id, viewer)


@router.post("/events/{id}/views", status_code=204, responses=NOT_FOUND)
async def record_event_view(
    event_id: PathId, session: DatabaseSession, viewer: OptionalUser
) -> None:
    """Counts once per user, event and day. A guest's view is accepted and not counted."""
    if viewer is not None:
        await engagement.record_view(session, viewer, event_id)
        await session.commit()


@router.post("/events/{id}/shares", status_code=204, responses=NOT_FOUND)
async def record_event_share(
    event_id: PathId, session: DatabaseSession, viewer: OptionalUser
) -> None:
    """Advances the share challenge. A guest's share is accepted and not counted."""
    if viewer is not None:
        await engagement.record_share(session, viewer, event_id)
        await session.commit()


@router.get("/me/favorites")
async def list_favorites(
    page: PageQuery, session: DatabaseSession, user: CurrentUser
) -> Page[schemas.EventCard]:
    """Upcoming events first, and then ended ones."""
    return await lists.list_saved_events(session, user, page)


@router.get("/me/participations")
async def list_participations(
    page: PageQuery,
    session: DatabaseSession,
    user: CurrentUser,
    include_waitlisted: Annotated[bool, Query(alias="includeWaitlisted")] = False,
) -> Page[schemas.JoinedEventCard]:
    """Upcoming events first, and then ended ones."""
    return await lists.list_joined_events(session, user, page, include_waitlisted)


@router.get("/organizers/{id}/events")
async def list_organizer_events(
    organizer_id: PathId,
    page: PageQuery,
    session: DatabaseSession,
    viewer: OptionalUser,
) -> Page[schemas.EventCard]:
    """The organizer's published events that have not ended."""
    return await lists.list_organizer_events(session, organizer_id, viewer, page)
