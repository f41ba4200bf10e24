"""Reads an organizer's own events."""

from typing import Any
from uuid import UUID

from sqlalchemy import Row, bindparam, case, func, select
from sqlalchemy.ext.asyncio import AsyncSession

from hereabouts.core.pagination import Page, PagedQuery, PageRequest
from hereabouts.core.time import convert_to_zone, get_current_time
from hereabouts.draws.models import Draw
from hereabouts.draws.status import get_draw_status
from hereabouts.events.list_columns import HAS_ENDED, START_ORDER, build_counter_column
from hereabouts.events.models import Event, EventCounters, EventStatus
from hereabouts.events.service import build_share_url
from hereabouts.media.posters import get_cover_key
from hereabouts.media.sizes import MediaSize
from hereabouts.media.urls import build_media_url
from hereabouts.participations.models import Participation
from hereabouts.publishing.schemas import (
    EventGroup,
    ManagedDrawSummary,
    ManagedEvent,
    ManagedEventSummary,
)
from hereabouts.publishing.state_machine import EventAction, is_allowed

ORGANIZER_ACTIONS = (
    *(EventAction.EDIT, EventAction.SUBMIT, EventAction.WITHDRAW),
    *(EventAction.CANCEL, EventAction.DELETE, EventAction.ANNOUNCE),
)
GROUPS = list(EventGroup)
GROUP_INDEX = case(
    ((Event.status != EventStatus.CANCELLED) & HAS_ENDED, GROUPS.index(EventGroup.ENDED)),
    *((Event.status == status, GROUPS.index(EventGroup(status))) for status in EventStatus),
)

SELECT_SUMMARIES = select(
    *(Event.id, Event.status, Event.version, Event.title, Event.category_id),
    *(Event.start_at, Event.end_at, Event.time_zone, Event.venue_name, Event.capacity),
    *(Event.image_keys[1].label("image_key"), Event.reject_reason, Event.published_at),
    GROUP_INDEX.label("group_index"),
    build_counter_column(EventCounters.join_count),
    build_counter_column(EventCounters.waitlist_count),
)
SUMMARIES_QUERY = PagedQuery(
    SELECT_SUMMARIES.where(Event.organizer_id == bindparam("organizer_id")),
    sort_key=(GROUP_INDEX, START_ORDER, Event.id),
)
SELECT_MANAGED_EVENT = (
    SELECT_SUMMARIES.add_columns(
        *(Event.organizer_id, Event.description, Event.address, Event.lat, Event.lng),
        *(Event.price_text, Event.image_keys, Event.created_at, Draw),
        build_counter_column(EventCounters.view_count),
        build_counter_column(EventCounters.favorite_count),
        select(func.count(Participation.checked_in_at))
        .where(Participation.event_id == Event.id)
        .label("checked_in_count"),
    )
    .outerjoin_from(Event, Draw)
    .where(Event.id == bindparam("event_id"))
)


def build_summary_values(row: Row[*tuple[Any, ...]]) -> dict[str, Any]:
    return row._asdict() | {
        "group": GROUPS[row.group_index],
        "start_at": row.start_at and convert_to_zone(row.start_at, row.time_zone),
        "end_at": row.end_at and convert_to_zone(row.end_at, row.time_zone),
        "thumbnail_url": build_media_url(
            get_cover_key(row.image_key, row.category_id), MediaSize.THUMBNAIL
        ),
    }


def build_draw_summary(draw: Draw) -> ManagedDrawSummary:
    status = get_draw_status(draw.status, draw.closes_at, get_current_time())
    return ManagedDrawSummary(id=draw.id, status=status)


async def load_managed_event(session: AsyncSession, event: Event) -> ManagedEvent:
    result = await session.execute(
        SELECT_MANAGED_EVENT, {"event_id": event.id, "now": get_current_time()}
    )
    row = result.one()
    return ManagedEvent(
        **build_summary_values(row),
        allowed_actions=[action for action in ORGANIZER_ACTIONS if is_allowed(event, action)],
        images=[build_media_url(key, MediaSize.FULL) for key in row.image_keys],
        image_thumbnail_urls=[build_media_url(key, MediaSize.THUMBNAIL) for key in row.image_keys],
        cover_url=build_media_url(get_cover_key(row.image_key, row.category_id), MediaSize.CARD),
        share_url=build_share_url(event.id),
        draw=row.Draw and build_draw_summary(row.Draw),
    )


async def list_managed_events(
    session: AsyncSession, organizer_id: UUID, page: PageRequest
) -> Page[ManagedEventSummary]:
    row_page = await SUMMARIES_QUERY.fetch_page(
        session, page, organizer_id=organizer_id, now=get_current_time()
    )
    items = [ManagedEventSummary(**build_summary_values(row)) for row in row_page.rows]
    return Page(items=items, next_cursor=row_page.next_cursor)
