from contextlib import suppress
from datetime import datetime, timedelta

from sqlalchemy.ext.asyncio import AsyncSession

from hereabouts.core.errors import InvalidFieldsError
from hereabouts.core.time import convert_to_zone, get_current_time, resolve_wall_clock_time
from hereabouts.events.models import Event, EventCounters

COPIED_COLUMNS = (
    *("organizer_id", "title", "description", "category_id", "time_zone", "venue_name"),
    *("address", "lat", "lng", "capacity", "price_text", "image_keys"),
)


def add_wall_clock_weeks(instant: datetime, time_zone: str, week_count: int) -> datetime:
    wall_clock = convert_to_zone(instant, time_zone).replace(tzinfo=None)
    return resolve_wall_clock_time(wall_clock + timedelta(weeks=week_count), time_zone, "startAt")


def find_next_occurrence(event: Event) -> dict[str, datetime]:
    """Move the event's times by the fewest whole weeks that put them in the future."""
    now = get_current_time()
    times = {name: value for name in ("start_at", "end_at") if (value := getattr(event, name))}
    week_count = 0
    while True:
        week_count += 1
        # A week in which a time falls into a DST gap is passed over.
        with suppress(InvalidFieldsError):
            shifted_times = {
                name: add_wall_clock_weeks(value, event.time_zone, week_count)
                for name, value in times.items()
            }
            if all(value > now for value in shifted_times.values()):
                return shifted_times


async def duplicate_event(session: AsyncSession, event: Event) -> Event:
    values = {name: getattr(event, name) for name in COPIED_COLUMNS}
    duplicate = Event(**values, **find_next_occurrence(event))
    session.add(duplicate)
    await session.flush()
    session.add(EventCounters(event_id=duplicate.id))
    return duplicate
