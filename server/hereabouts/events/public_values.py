"""The title, time and venue that the public sees: the last approved ones, during a re-review."""

from dataclasses import dataclass, fields
from datetime import datetime
from typing import Any

from sqlalchemy import Case, case

from hereabouts.events.models import Event


@dataclass(frozen=True)
class ReviewedValues:
    title: str
    start_at: datetime
    end_at: datetime
    time_zone: str
    venue_name: str
    address: str | None
    lat: float
    lng: float


REVIEWED_FIELD_NAMES = tuple(field.name for field in fields(ReviewedValues))


def has_unapproved_changes(event: Event) -> bool:
    return event.approved_title is not None


def get_latest_values(event: Event) -> ReviewedValues:
    """Return the organizer's values. `event` must be complete, as it is once submitted."""
    return ReviewedValues(*(getattr(event, name) for name in REVIEWED_FIELD_NAMES))


def get_public_values(event: Event) -> ReviewedValues:
    """Return the last approved values of `event`, or its latest if it was never published."""
    if not has_unapproved_changes(event):
        return get_latest_values(event)
    return ReviewedValues(*(getattr(event, f"approved_{name}") for name in REVIEWED_FIELD_NAMES))


def store_approved_values(event: Event, values: ReviewedValues) -> None:
    for name in REVIEWED_FIELD_NAMES:
        setattr(event, f"approved_{name}", getattr(values, name))


def clear_approved_values(event: Event) -> None:
    for name in REVIEWED_FIELD_NAMES:
        setattr(event, f"approved_{name}", None)


def build_public_column(name: str) -> Case[Any]:
    """Build the SQL equivalent of `get_public_values(event).<name>`."""
    return case(
        (Event.approved_title.is_(None), getattr(Event, name)),
        else_=getattr(Event, f"approved_{name}"),
    )


PUBLIC_TITLE = build_public_column("title")
PUBLIC_START_AT = build_public_column("start_at")
PUBLIC_END_AT = build_public_column("end_at")
PUBLIC_TIME_ZONE = build_public_column("time_zone")
