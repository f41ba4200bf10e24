from pydantic_core import to_json
from sqlalchemy import Double, Subquery, Text, bindparam, cast, select
from sqlalchemy.ext.asyncio import AsyncSession

from hereabouts.core.errors import InvalidFieldsError
from hereabouts.core.time import convert_to_zone
from hereabouts.discovery import cards, listed_events
from hereabouts.discovery.grid import Bounds, count_cells, list_cells
from hereabouts.discovery.queries import ViewportQuery
from hereabouts.events.models import Event
from hereabouts.users.models import User

MAX_PIN_COUNT = 500
# A wider view holds so many events that reading all of them in start order finds 500 sooner.
MAX_GRID_CELL_COUNT = 1000

WEST = bindparam("west", type_=Double)
EAST = bindparam("east", type_=Double)
# The filters bound the longitude unless the view crosses the antimeridian.
IS_IN_VIEW = (*listed_events.MATCHES_FILTERS, (Event.lng >= WEST) | (Event.lng <= EAST))


def select_pins(page: Subquery) -> cards.AnySelect:
    return (
        select(
            cast(Event.id, Text),
            Event.title,
            cast(Event.category_id, Text),
            Event.lat,
            Event.lng,
            Event.start_at,
            Event.end_at,
            Event.time_zone,
        )
        .join(page, page.c.id == Event.id)
        .order_by(*page.c)
    )


SELECT_PINS_BY_CELL = select_pins(listed_events.scan_grid(*IS_IN_VIEW))
SELECT_PINS_BY_START = select_pins(listed_events.select_first_events(*IS_IN_VIEW).subquery())


async def render_pins(session: AsyncSession, query: ViewportQuery, viewer: User | None) -> bytes:
    """Return the JSON of an `EventPinList`. Building 500 models would double the route's time."""
    if query.south > query.north:
        raise InvalidFieldsError({"south": "South must not be greater than north."})

    bounds = Bounds(query.west, query.south, query.east, query.north)
    parameters = listed_events.build_filter_parameters(query, bounds, viewer)
    parameters |= {"west": query.west, "east": query.east, "row_limit": MAX_PIN_COUNT + 1}
    if count_cells(bounds) <= MAX_GRID_CELL_COUNT:
        parameters["cells"] = list_cells(bounds)
        rows = await session.execute(SELECT_PINS_BY_CELL, parameters)
    else:
        rows = await session.execute(SELECT_PINS_BY_START, parameters)

    pins = [
        {
            "id": event_id,
            "title": title,
            "categoryId": category_id,
            "lat": lat,
            "lng": lng,
            "startAt": convert_to_zone(start_at, time_zone),
            "endAt": convert_to_zone(end_at, time_zone),
            "timeZone": time_zone,
        }
        for event_id, title, category_id, lat, lng, start_at, end_at, time_zone in rows
    ]
    return to_json({"items": pins[:MAX_PIN_COUNT], "isTruncated": len(pins) > MAX_PIN_COUNT})
