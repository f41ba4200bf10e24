import math
from functools import cache

from sqlalchemy import func, select
from sqlalchemy.ext.asyncio import AsyncSession

from hereabouts.core.pagination import Page
from hereabouts.discovery import cards, listed_events
from hereabouts.discovery.queries import MAX_RADIUS_KM, FeedQuery, NearbyQuery
from hereabouts.discovery.schemas import EventCard, FeedSuggestion
from hereabouts.discovery.search import fetch_search_rows
from hereabouts.events.models import Event
from hereabouts.users.models import User

SELECT_HAS_SKIPPED_EVENTS = select(
    listed_events.filter_events(
        listed_events.SKIPPED_IDS.subquery(),
        *listed_events.IS_NOT_SAVED_JOINED_OR_OWN,
        *listed_events.list_nearby_conditions(exclude_interacted=False),
    ).exists()
)


@cache
def select_feed(exclude_interacted: bool) -> cards.AnySelect:
    conditions = listed_events.list_nearby_conditions(exclude_interacted)
    page = listed_events.scan_grid(*conditions, listed_events.IS_AFTER_CURSOR)
    return listed_events.select_nearby_cards(page)


@cache
def select_nearest_distance(exclude_interacted: bool) -> cards.AnySelect:
    conditions = listed_events.list_nearby_conditions(exclude_interacted)
    cell_distance = (
        select(func.min(listed_events.DISTANCE_KM))
        .where(Event.grid_cell == listed_events.CELLS.c.number, *conditions)
        .correlate(listed_events.CELLS)
    )
    return select(func.min(cell_distance.scalar_subquery())).select_from(listed_events.CELLS)


async def list_nearby_events(
    session: AsyncSession, query: FeedQuery, viewer: User | None
) -> Page[EventCard]:
    parameters = listed_events.build_nearby_parameters(query, query.radius, viewer)
    parameters |= listed_events.build_page_parameters(query.cursor, query.limit)
    if query.q:
        rows = await fetch_search_rows(session, query, parameters)
    else:
        rows = await cards.fetch_rows(session, select_feed(query.exclude_interacted), parameters)
    return cards.build_card_page(Page[EventCard], rows, query.limit)


async def suggest_for_empty_feed(
    session: AsyncSession, query: NearbyQuery, viewer: User | None
) -> FeedSuggestion:
    distance = await session.scalar(
        select_nearest_distance(query.exclude_interacted),
        listed_events.build_nearby_parameters(query, MAX_RADIUS_KM, viewer),
    )
    has_skipped_events = await session.scalar(
        SELECT_HAS_SKIPPED_EVENTS,
        listed_events.build_nearby_parameters(query, query.radius, viewer),
    )
    return FeedSuggestion(
        radius=math.ceil(distance) if distance and distance > query.radius else None,
        has_skipped_events=bool(has_skipped_events),
    )
