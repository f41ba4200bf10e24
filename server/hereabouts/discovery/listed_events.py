"""The conditions and the grid scan that the feed, search and the map share."""

from datetime import UTC, datetime
from uuid import UUID

from sqlalchemy import (
    ColumnElement,
    DateTime,
    Double,
    Integer,
    Subquery,
    Text,
    Uuid,
    any_,
    bindparam,
    func,
    select,
    true,
    tuple_,
)
from sqlalchemy.dialects.postgresql import ARRAY

from hereabouts.core.categories import CategoryId
from hereabouts.core.errors import InvalidFieldsError
from hereabouts.core.pagination import decode_cursor
from hereabouts.discovery import cards
from hereabouts.discovery.date_filters import compute_date_window
from hereabouts.discovery.grid import EARTH_RADIUS_KM, Bounds, compute_circle_bounds, list_cells
from hereabouts.discovery.queries import FilterQuery, NearbyQuery
from hereabouts.events.models import Event
from hereabouts.favorites.models import Skip
from hereabouts.users.models import User

FIRST_SORT_KEY = (datetime(1, 1, 2, tzinfo=UTC), UUID(int=0))
ALL_CATEGORIES = [category.value for category in CategoryId]

TIMESTAMP = DateTime(timezone=True)
CELLS = (
    func.unnest(bindparam("cells", type_=ARRAY(Integer))).table_valued("number").render_derived()
)
ORIGIN_LAT = bindparam("origin_lat", type_=Double)
ORIGIN_LNG = bindparam("origin_lng", type_=Double)

# Uses cosines, because PostgreSQL raises an error when the square of a tiny sine underflows.
HAVERSINE = 0.5 * (
    (1.0 - func.cosd(Event.lat - ORIGIN_LAT))
    + func.cosd(ORIGIN_LAT) * func.cosd(Event.lat) * (1.0 - func.cosd(Event.lng - ORIGIN_LNG))
)
DISTANCE_KM = func.asin(func.sqrt(func.least(HAVERSINE, 1.0)), type_=Double) * (2 * EARTH_RADIUS_KM)

MATCHES_FILTERS = (
    Event.is_listed.expression,
    Event.end_at > bindparam("window_start"),
    Event.start_at < bindparam("window_end"),
    Event.category_id == any_(bindparam("categories", type_=ARRAY(Text))),
    # The index tests these bounds itself, so most rows never reach the distance formula.
    Event.lat.between(bindparam("south"), bindparam("north")),
    Event.lng.between(bindparam("min_lng"), bindparam("max_lng")),
    cards.IS_NOT_BLOCKED,
)
IS_IN_RADIUS = bindparam("radius", type_=Double) >= DISTANCE_KM
IS_AFTER_CURSOR = tuple_(Event.start_at, Event.id) > tuple_(
    bindparam("after_start_at", type_=TIMESTAMP), bindparam("after_id", type_=Uuid)
)
SKIPPED_IDS = select(Skip.event_id).where(Skip.user_id == cards.USER_ID)
IS_NOT_SAVED_JOINED_OR_OWN = (
    Event.id.not_in(cards.SAVED_IDS),
    Event.id.not_in(cards.JOINED_IDS),
    ~cards.IS_ORGANIZER,
)


def list_nearby_conditions(exclude_interacted: bool) -> tuple[ColumnElement[bool], ...]:
    conditions = (*MATCHES_FILTERS, IS_IN_RADIUS)
    if not exclude_interacted:
        return conditions
    return (*conditions, Event.id.not_in(SKIPPED_IDS), *IS_NOT_SAVED_JOINED_OR_OWN)


def select_first_events(
    *conditions: ColumnElement[bool], limit: ColumnElement[int] | int = cards.ROW_LIMIT
) -> cards.AnySelect:
    return (
        select(Event.start_at, Event.id)
        .where(*conditions)
        .order_by(Event.start_at, Event.id)
        .limit(limit)
    )


def scan_grid(
    *conditions: ColumnElement[bool], limit: ColumnElement[int] | int = cards.ROW_LIMIT
) -> Subquery:
    """Merge the first `limit` events of each cell, which the index holds in order."""
    cell_events = (
        select_first_events(Event.grid_cell == CELLS.c.number, *conditions, limit=limit)
        .correlate(CELLS)
        .lateral()
    )
    return (
        select(cell_events)
        .join_from(CELLS, cell_events, true())
        .order_by(*cell_events.c)
        .limit(limit)
        .subquery()
    )


def filter_events(candidates: Subquery, *conditions: ColumnElement[bool]) -> cards.AnySelect:
    """Look up each of `candidates`, whose last column is the event id, and test `conditions`.

    With a plain join, the planner can start from `conditions` and read a whole city instead.
    """
    *_, event_id = candidates.c
    match = (
        select(Event.id)
        .where(Event.id == event_id, *conditions)
        .correlate(candidates)
        .limit(1)
        .lateral()
    )
    return select(candidates).join_from(candidates, match, true())


def build_filter_parameters(
    query: FilterQuery, bounds: Bounds, viewer: User | None
) -> cards.Parameters:
    parameters = cards.build_viewer_parameters(viewer)
    time_zone = query.time_zone or (viewer.time_zone if viewer else "UTC")
    window_start, window_end = compute_date_window(query.date, time_zone, parameters["now"])
    return parameters | {
        "window_start": window_start,
        "window_end": window_end,
        "categories": query.category or ALL_CATEGORIES,
        "south": bounds.south,
        "north": bounds.north,
        "min_lng": -180 if bounds.crosses_antimeridian else bounds.west,
        "max_lng": 180 if bounds.crosses_antimeridian else bounds.east,
    }


def build_nearby_parameters(
    query: NearbyQuery, radius: float, viewer: User | None
) -> cards.Parameters:
    lat, lng = get_origin(query, viewer)
    bounds = compute_circle_bounds(lat, lng, radius)
    return build_filter_parameters(query, bounds, viewer) | {
        "cells": list_cells(bounds),
        "origin_lat": lat,
        "origin_lng": lng,
        "radius": radius,
    }


def get_origin(query: NearbyQuery, viewer: User | None) -> tuple[float, float]:
    lat, lng = query.lat, query.lng
    if lat is None and lng is None and viewer is not None:
        lat, lng = viewer.last_lat, viewer.last_lng
    if lat is None or lng is None:
        message = "Share your location or choose a city."
        raise InvalidFieldsError({"lat" if lat is None else "lng": message})
    return lat, lng


def build_page_parameters(cursor: str | None, limit: int) -> cards.Parameters:
    start_at, event_id = decode_cursor(cursor, datetime, UUID) if cursor else FIRST_SORT_KEY
    return {"after_start_at": start_at, "after_id": event_id, "row_limit": limit + 1}


def select_nearby_cards(page: Subquery) -> cards.AnySelect:
    rounded_distance = func.round(DISTANCE_KM * 100, type_=Double) / 100
    return cards.select_cards(page).add_columns(rounded_distance.label("distance_km"))
