"""Rules between an event's fields. Each finder maps a camelCase field name to its error."""

from datetime import timedelta

from sqlalchemy.ext.asyncio import AsyncSession

from hereabouts.core.errors import InvalidFieldsError
from hereabouts.core.time import get_current_time
from hereabouts.draws.service import get_open_draw_close_time
from hereabouts.events.models import Event
from hereabouts.publishing.notices import format_venue_time

MIN_TITLE_LENGTH = 3
MAX_DURATION = timedelta(days=31)

FieldErrors = dict[str, str]


def raise_field_errors(field_errors: FieldErrors) -> None:
    if field_errors:
        raise InvalidFieldsError(field_errors)


def find_inconsistent_fields(event: Event) -> FieldErrors:
    """Find the errors that even a draft must not have."""
    errors = {}
    if event.start_at and event.end_at:
        if event.end_at <= event.start_at:
            errors["endAt"] = "The end must be after the start."
        elif event.end_at - event.start_at > MAX_DURATION:
            errors["endAt"] = f"An event can last at most {MAX_DURATION.days} days."
    if (event.lat is None) != (event.lng is None):
        errors["lat"] = "A pin needs both a latitude and a longitude."
    return errors


def find_missing_fields(event: Event) -> FieldErrors:
    errors = {}
    if len(event.title) < MIN_TITLE_LENGTH:
        errors["title"] = f"Give your event a title of at least {MIN_TITLE_LENGTH} characters."
    if event.category_id is None:
        errors["categoryId"] = "Choose a category."
    if event.start_at is None:
        errors["startAt"] = "Choose when it starts."
    if event.end_at is None:
        errors["endAt"] = "Choose when it ends."
    if not event.venue_name:
        errors["venueName"] = "Name the venue."
    if event.lat is None:
        errors["lat"] = "Drop a pin on the venue."
    return errors


def find_past_times(event: Event, *, is_start_new: bool) -> FieldErrors:
    """An approved start may be in the past, so that a running event can be extended."""
    now = get_current_time()
    is_start_unapproved = is_start_new and event.start_at != event.approved_start_at
    if is_start_unapproved and event.start_at and event.start_at < now:
        return {"startAt": "The start is in the past. Choose a later time."}
    if event.end_at and event.end_at <= now:
        return {"endAt": "The end is in the past. Choose a later time."}
    return {}


def check_draft(event: Event) -> None:
    raise_field_errors(find_inconsistent_fields(event))


def check_publishable(event: Event, *, is_start_new: bool) -> None:
    raise_field_errors(
        find_missing_fields(event)
        | find_past_times(event, is_start_new=is_start_new)
        | find_inconsistent_fields(event)
    )


async def check_seats_and_draw(session: AsyncSession, event: Event, join_count: int) -> None:
    """Refuse values that conflict with the seats taken or with the event's open draw."""
    errors = {}
    if event.capacity is not None and event.capacity < join_count:
        errors["capacity"] = f"{join_count} people have joined, so enter {join_count} or more."
    draw_close_time = await get_open_draw_close_time(session, event.id)
    if draw_close_time and (event.end_at is None or event.end_at < draw_close_time):
        close_text = format_venue_time(draw_close_time, event.time_zone)
        errors["endAt"] = f"Its prize draw closes {close_text}. End the event then or later."
    raise_field_errors(errors)
