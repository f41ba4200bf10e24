"""What the templates show of an event and an organizer."""

from dataclasses import dataclass
from datetime import datetime
from typing import Literal
from uuid import UUID

from hereabouts.core.time import convert_to_zone, get_current_time
from hereabouts.events.models import Event, EventStatus
from hereabouts.events.public_values import (
    ReviewedValues,
    get_public_values,
    has_unapproved_changes,
)
from hereabouts.media.posters import get_cover_key
from hereabouts.media.sizes import MediaSize
from hereabouts.media.urls import build_media_url, build_optional_media_url
from hereabouts.public_pages.formatting import format_date_range, format_time_range
from hereabouts.users.models import User
from hereabouts.users.rating import compute_average_rating

EventPhase = Literal["upcoming", "live", "ended", "cancelled"]


@dataclass(frozen=True)
class EventPageView:
    id: UUID
    phase: EventPhase
    has_changes_in_review: bool
    details: ReviewedValues
    local_start: datetime
    local_end: datetime
    date_range: str
    time_range: str
    description: str
    price_text: str | None
    cover_url: str
    thumbnail_url: str


@dataclass(frozen=True)
class OrganizerPageView:
    id: UUID
    name: str
    bio: str | None
    photo_url: str | None
    rating: float | None
    review_count: int
    follower_count: int


def get_event_phase(event: Event) -> EventPhase:
    values = get_public_values(event)
    now = get_current_time()
    if event.status == EventStatus.CANCELLED:
        return "cancelled"
    if values.end_at <= now:
        return "ended"
    return "live" if values.start_at <= now else "upcoming"


def build_event_view(event: Event) -> EventPageView:
    values = get_public_values(event)
    local_start = convert_to_zone(values.start_at, values.time_zone)
    local_end = convert_to_zone(values.end_at, values.time_zone)
    cover_key = get_cover_key(next(iter(event.image_keys), None), event.category_id)
    return EventPageView(
        id=event.id,
        phase=get_event_phase(event),
        has_changes_in_review=has_unapproved_changes(event),
        details=values,
        local_start=local_start,
        local_end=local_end,
        date_range=format_date_range(local_start, local_end),
        time_range=format_time_range(local_start, local_end, values.time_zone),
        description=event.description,
        price_text=event.price_text,
        cover_url=build_media_url(cover_key, MediaSize.CARD),
        thumbnail_url=build_media_url(cover_key, MediaSize.THUMBNAIL),
    )


def build_organizer_view(organizer: User) -> OrganizerPageView:
    return OrganizerPageView(
        id=organizer.id,
        name=organizer.display_name,
        bio=organizer.bio,
        photo_url=build_optional_media_url(organizer.photo_key, MediaSize.THUMBNAIL),
        rating=compute_average_rating(organizer.rating_sum, organizer.review_count),
        review_count=organizer.review_count,
        follower_count=organizer.follower_count,
    )
