from datetime import UTC

import icalendar

from hereabouts.core.time import get_current_time
from hereabouts.events.models import Event, EventStatus
from hereabouts.events.public_values import get_public_values, has_unapproved_changes
from hereabouts.events.service import build_share_url

CHANGES_IN_REVIEW_NOTE = "Changes in review: the organizer has asked to change these details."


def build_description(event: Event) -> str:
    is_in_review = has_unapproved_changes(event) and event.status != EventStatus.CANCELLED
    paragraphs = [
        CHANGES_IN_REVIEW_NOTE if is_in_review else None,
        event.description,
        build_share_url(event.id),
    ]
    return "\n\n".join(filter(None, paragraphs))


def build_calendar_file(event: Event) -> bytes:
    """Build an iCalendar file whose UID and SEQUENCE let a second import replace the first."""
    values = get_public_values(event)
    entry = icalendar.Event()
    entry.add("uid", str(event.id))
    entry.add("sequence", event.calendar_sequence)
    entry.add("dtstamp", get_current_time())
    entry.add("status", "CANCELLED" if event.status == EventStatus.CANCELLED else "CONFIRMED")
    entry.add("summary", values.title)
    entry.add("description", build_description(event))
    # UTC needs no VTIMEZONE, and is unambiguous in the hour that repeats when DST ends.
    entry.add("dtstart", values.start_at.astimezone(UTC))
    entry.add("dtend", values.end_at.astimezone(UTC))
    entry.add("location", ", ".join(filter(None, [values.venue_name, values.address])))
    entry.add("geo", (values.lat, values.lng))
    entry.add("url", build_share_url(event.id))

    calendar = icalendar.Calendar()
    calendar.add("prodid", "-//Hereabouts//Events//EN")
    calendar.add("version", "2.0")
    calendar.add_component(entry)
    return bytes(calendar.to_ical())
