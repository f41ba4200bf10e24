"""Reads an organizer's own events."""

from datetime import datetime
from uuid import UUID

from sqlalchemy import ColumnElement, case, func, select
from sqlalchemy.ext.asyncio import AsyncSession

from hereabouts.core.pagination import Page, PageRequest, fetch_page
from hereabouts.core.time import convert_to_zone, get_current_time
from hereabouts.draws.models import Draw
from hereabouts.events.models import Event, EventCounters, EventStatus
from hereabouts.events.ownership import build_ended_condition, build_start_order
from hereabouts.events.service import build_share_url, has_ended
from hereabouts.media.posters import get_default_poster_key
from hereabouts.media.sizes import MediaSize
from hereabouts.media.urls import build_media_url, build_optional_media_url
from hereabouts.participations.models import Participation
from hereabouts.publishing.schemas import EventGroup, ManagedDrawSummary, ManagedEvent
from hereabouts.publishing.state_machine import EventAction, is_allowed

ORGANIZER_ACTIONS = (
    *(EventAction.EDIT, EventAction.SUBMIT, EventAction.WITHDRAW),
    *(EventAction.CANCEL, EventAction.DELETE, EventAction.ANNOUNCE),
)
GROUPS = list(EventGroup)
COPIED_FIELD_NAMES = ManagedEvent.model_fields.keys() & Event.__table__.columns.keys()

CHECKED_IN_COUNT = (
    select(func.count())
    .where(Participation.event_id == Event.id, Participation.checked_in_at.is_not(None))
    .scalar_subquery()
)
SELECT_MANAGED_EVENTS = (
    select(Event, EventCounters, Draw, CHECKED_IN_COUNT)
    .select_from(Event)
    .join(EventCounters)
    .outerjoin(Draw)
)


def get_group(event: Event) -> EventGroup:
    is_ended = event.status != EventStatus.CANCELLED and has_ended(event)
    return EventGroup.ENDED if is_ended else EventGroup(event.status)


def build_group_index(now: datetime) -> ColumnElement[int]:
    """Build the SQL equivalent of `GROUPS.index(get_group(event))`."""
    is_ended = (Event.status != EventStatus.CANCELLED) & build_ended_condition(now)
    return case(
        (is_ended, GROUPS.index(EventGroup.ENDED)),
        *((Event.status == status, GROUPS.index(EventGroup(status))) for status in EventStatus),
    )


def get_cover_key(event: Event) -> str | None:
    if event.image_keys:
        return event.image_keys[0]
    return get_default_poster_key(event.category_id) if event.category_id else None


def build_managed_event(
    event: Event, counters: EventCounters, draw: Draw | None, checked_in_count: int
) -> ManagedEvent:
    values = {name: getattr(event, name) for name in COPIED_FIELD_NAMES}
    for name in ("start_at", "end_at"):
        values[name] = values[name] and convert_to_zone(values[name], event.time_zone)
    cover_key = get_cover_key(event)
    return ManagedEvent(
        **values,
        group=get_group(event),
        allowed_actions=[action for action in ORGANIZER_ACTIONS if is_allowed(event, action)],
        images=[build_media_url(key, MediaSize.FULL) for key in event.image_keys],
        image_thumbnail_urls=[
            build_media_url(key, MediaSize.THUMBNAIL) for key in event.image_keys
        ],
        cover_url=build_optional_media_url(cover_key, MediaSize.CARD),
        thumbnail_url=build_optional_media_url(cover_key, MediaSize.THUMBNAIL),
        share_url=build_share_url(event.id),
        view_count=counters.view_count,
        favorite_count=counters.favorite_count,
        join_count=counters.join_count,
        waitlist_count=counters.waitlist_count,
        checked_in_count=checked_in_count,
        draw=ManagedDrawSummary.model_validate(draw) if draw else None,
    )


async def load_managed_event(session: AsyncSession, event_id: UUID) -> ManagedEvent:
    result = await session.execute(SELECT_MANAGED_EVENTS.where(Event.id == event_id))
    return build_managed_event(*result.one())


async def list_managed_events(
    session: AsyncSession, organizer_id: UUID, page: PageRequest
) -> Page[ManagedEvent]:
    now = get_current_time()
    row_page = await fetch_page(
        session,
        SELECT_MANAGED_EVENTS.where(Event.organizer_id == organizer_id),
        page,
        sort_key=(build_group_index(now), build_start_order(now), Event.id),
    )
    items = [build_managed_event(*row) for row in row_page.rows]
    return Page(items=items, next_cursor=row_page.next_cursor)
