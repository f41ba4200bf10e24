from datetime import datetime
from uuid import UUID

from pydantic import Field

from hereabouts.core.categories import CategoryId
from hereabouts.core.schemas import Schema
from hereabouts.draws.models import DrawStatus
from hereabouts.events.models import EventStatus


class Category(Schema):
    id: CategoryId
    name: str
    icon: str


class CategoryList(Schema):
    items: list[Category]


class EventOrganizer(Schema):
    id: UUID
    display_name: str
    photo_url: str | None
    rating: float | None
    review_count: int


class EventSummary(Schema):
    id: UUID
    title: str
    status: EventStatus
    has_changes_in_review: bool
    time_zone: str
    venue_name: str
    price_text: str | None
    capacity: int | None
    cover_url: str
    thumbnail_url: str
    favorite_count: int
    join_count: int
    has_open_draw: bool
    is_organizer: bool
    is_favorite: bool
    is_joined: bool
    waitlist_position: int | None


class EventCard(EventSummary):
    category_id: CategoryId
    start_at: datetime
    end_at: datetime
    lat: float
    lng: float
    distance_km: float | None = Field(description="Set in the feed and in search only.")
    organizer: EventOrganizer


class JoinedEventCard(EventCard):
    reminder_times: list[datetime]
    can_review: bool


class EventDetailOrganizer(EventOrganizer):
    follower_count: int
    is_following: bool


class EventDraw(Schema):
    id: UUID
    prize: str
    prize_image_url: str | None
    entry_cost: int
    max_entries_per_user: int
    closes_at: datetime
    status: DrawStatus
    total_entries: int
    my_entry_count: int


class EventAnnouncement(Schema):
    id: UUID
    text: str
    created_at: datetime


class EventDetail(EventSummary):
    """The category, times and position are null only in an incomplete draft."""

    version: int
    category_id: CategoryId | None
    start_at: datetime | None
    end_at: datetime | None
    lat: float | None
    lng: float | None
    description: str
    address: str | None
    images: list[str]
    image_card_urls: list[str]
    view_count: int
    waitlist_count: int
    share_url: str
    can_review: bool
    organizer: EventDetailOrganizer
    draw: EventDraw | None
    announcements: list[EventAnnouncement] = Field(
        description="Newest first. Empty unless the viewer joined or organizes the event."
    )


class EventPin(Schema):
    id: UUID
    title: str
    category_id: CategoryId
    lat: float
    lng: float
    start_at: datetime
    end_at: datetime
    time_zone: str


class EventPinList(Schema):
    items: list[EventPin]
    is_truncated: bool


class FeedSuggestion(Schema):
    radius: int | None = Field(description="The smallest wider radius in km that has results.")
    has_skipped_events: bool = Field(description="Whether the user skipped an event of this feed.")
